import { getContrastRatio } from '@/utils/contrast';

import { getBadgeColors } from './badgeColors';
import { ACCENT_COLORS, BLACK, WHITE } from './colors';
import { createTheme } from './theme';

const themeNames = ['light', 'dark'].flatMap((scheme) =>
  Object.keys(ACCENT_COLORS).map((name) => [scheme, name]),
);

test.each(themeNames)('all text in the %s %s theme has a contrast of 4.5', (scheme, accentName) => {
  const colors = createTheme(scheme, accentName).tokens;
  const pairs = [
    ...[colors.text, colors.secondaryText, colors.accent].flatMap((text) =>
      [colors.background, colors.card, colors.highlight, colors.inverseText].map((surface) => [
        text,
        surface,
      ]),
    ),
    ...colors.gradient.map((surface) => [WHITE, surface]),
    ...Object.values(colors.tones).flatMap(({ text, fill }) => [
      [text, fill],
      [text, colors.card],
    ]),
  ];
  expect(pairs.filter(([text, surface]) => getContrastRatio(text, surface) < 4.5)).toEqual([]);
});

test.each([
  ['#FFDD00', BLACK],
  ['#002F6C', WHITE],
  ['#FFFFFF', BLACK],
])('a %s badge has %s text', (lineColor, textColor) => {
  expect(getBadgeColors(lineColor, WHITE).textColor).toBe(textColor);
});

test.each([
  ['#FFDD00', true],
  ['#002F6C', false],
])('for a %s badge on a white card, needing an outline is %s', (lineColor, needsOutline) => {
  expect(getBadgeColors(lineColor, WHITE).needsOutline).toBe(needsOutline);
});
