import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';
import { BarlowSemiCondensed_700Bold } from '@expo-google-fonts/barlow-semi-condensed/700Bold';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = {
  Barlow_500Medium,
  Barlow_600SemiBold,
  Barlow_700Bold,
  BarlowSemiCondensed_700Bold,
};

export const FONTS = {
  medium: 'Barlow_500Medium',
  semiBold: 'Barlow_600SemiBold',
  bold: 'Barlow_700Bold',
  figure: 'BarlowSemiCondensed_700Bold',
} as const satisfies Record<string, keyof typeof FONT_ASSETS>;

function createFigureStyle(fontSize: number, lineHeight: number): TextStyle {
  return { fontFamily: FONTS.figure, fontSize, lineHeight, fontVariant: ['tabular-nums'] };
}

export const TEXT_STYLES = {
  mainFigure: createFigureStyle(108, 112),
  countFigure: createFigureStyle(88, 94),
  rowFigure: createFigureStyle(36, 42),
  clockTime: createFigureStyle(30, 36),
  smallFigure: createFigureStyle(23, 28),
  mainUnit: { fontFamily: FONTS.semiBold, fontSize: 27, lineHeight: 33 },
  display: { fontFamily: FONTS.bold, fontSize: 38, lineHeight: 42 },
  screenTitle: { fontFamily: FONTS.bold, fontSize: 31, lineHeight: 37 },
  heading: { fontFamily: FONTS.semiBold, fontSize: 22, lineHeight: 28 },
  cardTitle: { fontFamily: FONTS.semiBold, fontSize: 19, lineHeight: 24 },
  verdict: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 23 },
  rowTitle: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
  badge: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 20 },
  secondary: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 18 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: FONTS.semiBold, fontSize: 12.5, lineHeight: 16 },
  section: {
    fontFamily: FONTS.semiBold,
    fontSize: 13,
    lineHeight: 17,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
