import type { TransportMode } from '@/types/models';

export type ColorScheme = 'light' | 'dark';
/** Each tab has its own accent. Screens outside the tabs use the brand's. */
export type AccentName = TransportMode | 'brand';
export type Tone = 'success' | 'warning' | 'error' | 'neutral';

export interface AccentColors {
  accent: string;
  gradient: readonly [string, string];
  /** Background of the selected row. */
  highlight: string;
}

export interface BaseColors {
  background: string;
  card: string;
  divider: string;
  text: string;
  secondaryText: string;
  /** Text and icons on `accent`, `text` or `secondaryText`. */
  inverseText: string;
  star: string;
  tones: Record<Tone, { text: string; fill: string }>;
}

export const WHITE = '#FFFFFF';
export const BLACK = '#000000';
/** Chips and pressed states over a gradient. */
export const GRADIENT_SHADE = 'rgba(0, 0, 0, 0.22)';
export const CARD_SHADOW = '0 2px 10px rgba(18, 24, 31, 0.08)';

export const BASE_COLORS: Record<ColorScheme, BaseColors> = {
  light: {
    background: '#F2F4F7',
    card: WHITE,
    divider: '#DDE2E8',
    text: '#12181F',
    secondaryText: '#566270',
    inverseText: WHITE,
    star: '#B07400',
    tones: {
      success: { text: '#0B5D33', fill: '#DDF5E5' },
      warning: { text: '#6E4500', fill: '#FFF0CC' },
      error: { text: '#9B1420', fill: '#FDE3E3' },
      neutral: { text: '#12181F', fill: WHITE },
    },
  },
  dark: {
    background: '#0C1117',
    card: '#19212B',
    divider: '#2C3744',
    text: '#F2F5F8',
    secondaryText: '#9BA8B6',
    inverseText: '#0C1117',
    star: '#FFD27A',
    tones: {
      success: { text: '#86E5AB', fill: '#10351F' },
      warning: { text: '#FFD27A', fill: '#3B2C08' },
      error: { text: '#FFA9AE', fill: '#43161A' },
      neutral: { text: '#F2F5F8', fill: '#19212B' },
    },
  },
};

const BLUE: Record<ColorScheme, AccentColors> = {
  light: { accent: '#0769A8', gradient: ['#0874B8', '#04497A'], highlight: '#EAF3F9' },
  dark: { accent: '#6CC0FA', gradient: ['#0A4570', '#07243B'], highlight: '#1F3040' },
};

export const ACCENT_COLORS: Record<AccentName, Record<ColorScheme, AccentColors>> = {
  brand: BLUE,
  bus: BLUE,
  tram: {
    light: { accent: '#C01B34', gradient: ['#CF2239', '#8F0F2B'], highlight: '#FAEDEF' },
    dark: { accent: '#FF8793', gradient: ['#7D1424', '#3C0A16'], highlight: '#302B35' },
  },
  bike: {
    light: { accent: '#08744D', gradient: ['#0A7F55', '#05503B'], highlight: '#EAF4F0' },
    dark: { accent: '#63D9A6', gradient: ['#08462F', '#04261B'], highlight: '#203337' },
  },
};

export const TRAM_LINE_COLOR = ACCENT_COLORS.tram.light.accent;
