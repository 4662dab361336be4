import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { BRAND_MARK } from '@/theme/brandMark';

interface BrandMarkProps {
  color: string;
  size: number;
}

/** Decorative: the app's name accompanies it. */
export function BrandMark({ color, size }: BrandMarkProps): ReactElement {
  const { viewBoxSize, strokeWidth, paths } = BRAND_MARK;
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${viewBoxSize} ${viewBoxSize}`} aria-hidden>
      <Path d={paths.join('')} fill="none" stroke={color} strokeWidth={strokeWidth} strokeLinecap="round" />
    </Svg>
  );
}
