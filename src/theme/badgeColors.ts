import { getContrastRatio } from '@/utils/contrast';

import { BLACK, WHITE } from './colors';

/** WCAG's minimum for a graphic against its surroundings. */
const MIN_SURFACE_CONTRAST = 3;

export interface BadgeColors {
  textColor: string;
  needsOutline: boolean;
}

export function getBadgeColors(lineColor: string, surfaceColor: string): BadgeColors {
  return {
    textColor: getContrastRatio(lineColor, WHITE) >= getContrastRatio(lineColor, BLACK) ? WHITE : BLACK,
    needsOutline: getContrastRatio(lineColor, surfaceColor) < MIN_SURFACE_CONTRAST,
  };
}
