import { useTheme } from 'react-native-paper';

import { ACCENT_COLORS, BASE_COLORS, type ColorScheme } from './colors';

export interface MapColors {
  land: string;
  street: string;
  avenue: string;
  park: string;
  water: string;
  label: string;
}

export const MAP_COLORS: Record<ColorScheme, MapColors> = {
  light: {
    land: '#E9ECE5',
    street: '#F9FAF7',
    avenue: '#FFFFFF',
    park: '#D3E6CB',
    water: '#B4D7F1',
    label: '#566270',
  },
  // Lighter than a card, so that the floating controls and the clusters stand out.
  dark: {
    land: '#2A3441',
    street: '#333F4D',
    avenue: '#404D5D',
    park: '#29443B',
    water: '#173B5A',
    label: '#B9C4D0',
  },
};

/** The same in both schemes: every marker has white text and a white outline. */
export const MARKER_COLORS = {
  cluster: BASE_COLORS.light.text,
  pole: ACCENT_COLORS.bus.light.accent,
  available: ACCENT_COLORS.bike.light.accent,
  empty: BASE_COLORS.light.tones.error.text,
  muted: BASE_COLORS.light.secondaryText,
  rider: '#1A73E8',
} as const;

export const CLUSTER_HALO_COLOR = 'rgba(120, 130, 142, 0.35)';
export const RIDER_HALO_COLOR = 'rgba(26, 115, 232, 0.22)';
export const MAP_CONTROL_SHADOW = '0 2px 8px rgba(18, 24, 31, 0.2)';

export function useMapScheme(): ColorScheme {
  return useTheme().dark ? 'dark' : 'light';
}
