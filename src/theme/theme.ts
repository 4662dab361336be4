import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';

import {
  ACCENT_COLORS,
  BASE_COLORS,
  type AccentColors,
  type AccentName,
  type BaseColors,
  type ColorScheme,
} from './colors';
import { FONTS } from './typography';

export type Colors = BaseColors & AccentColors;

export interface AppTheme extends MD3Theme {
  tokens: Colors;
}

// Each weight is a font family of its own, so a numeric weight would be synthesised on Android.
const PAPER_FONTS = configureFonts({
  config: { fontFamily: FONTS.medium, fontWeight: 'normal', letterSpacing: 0 },
});

export function createTheme(scheme: ColorScheme, accentName: AccentName): AppTheme {
  const tokens = { ...BASE_COLORS[scheme], ...ACCENT_COLORS[accentName][scheme] };
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const { card } = tokens;
  return {
    ...base,
    tokens,
    fonts: PAPER_FONTS,
    colors: {
      ...base.colors,
      primary: tokens.accent,
      onPrimary: tokens.inverseText,
      primaryContainer: tokens.highlight,
      onPrimaryContainer: tokens.accent,
      secondaryContainer: tokens.highlight,
      onSecondaryContainer: tokens.accent,
      background: tokens.background,
      onBackground: tokens.text,
      surface: card,
      onSurface: tokens.text,
      surfaceVariant: tokens.background,
      onSurfaceVariant: tokens.secondaryText,
      outline: tokens.secondaryText,
      outlineVariant: tokens.divider,
      error: tokens.tones.error.text,
      backdrop: 'rgba(0, 0, 0, 0.6)',
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}

/** The colours of the current scheme and accent. */
export function useColors(): Colors {
  return useTheme<AppTheme>().tokens;
}
