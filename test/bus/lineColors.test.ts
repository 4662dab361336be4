import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getBadgeColors } from '@/theme/badgeColors';
import { BASE_COLORS } from '@/theme/colors';
import { getContrastRatio } from '@/utils/contrast';

const CAPTURE_DIRECTORY = process.env.CAPTURE_DIRECTORY;
const COLOR_COLUMN_INDEX = 2;

function readLineColors() {
  const table = readFileSync(path.join(CAPTURE_DIRECTORY, 'derived/bus_line_directions.csv'), 'utf8');
  const [, ...rows] = table.trim().split('\n');
  return rows.map((row) => `#${row.split(',')[COLOR_COLUMN_INDEX]}`);
}

function getTextContrast(lineColor, scheme) {
  return getContrastRatio(lineColor, getBadgeColors(lineColor, BASE_COLORS[scheme].card).textColor);
}

describe.each(['light', 'dark'])('in the %s theme', (scheme) => {
  (CAPTURE_DIRECTORY ? test : test.skip)('the badge of every real line has a contrast of 4.5', () => {
    const contrasts = readLineColors().map((lineColor) => getTextContrast(lineColor, scheme));
    expect(contrasts.length).toBeGreaterThan(0);
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  });

  test('the neutral badge has a contrast of 4.5', () => {
    expect(getTextContrast(BASE_COLORS[scheme].secondaryText, scheme)).toBeGreaterThanOrEqual(4.5);
  });
});
