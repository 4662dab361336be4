import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import type { MapColors } from '@/theme/mapColors';

import { AVENUE_PATH, GRID_ROTATION_DEGREES, PARKS, RIVER_PATH, STREET_PATH } from './drawing';

const RIVER_WIDTH = 75;

interface StubBackgroundProps {
  colors: MapColors;
  /** Screen points per drawing unit. */
  scale: number;
}

/** Invented streets, with the river and some parks, in drawing units. */
export function StubBackground({ colors, scale }: StubBackgroundProps): ReactElement {
  // Streets narrow more slowly than the map shrinks, as on a real map.
  const streetWidth = 3.2 / Math.sqrt(scale);
  return (
    <>
      <G transform={`rotate(${GRID_ROTATION_DEGREES})`} fill="none">
        <Path
          d={STREET_PATH}
          stroke={colors.street}
          strokeWidth={streetWidth}
          opacity={Math.min(1, 3 * scale)}
        />
        <Path d={AVENUE_PATH} stroke={colors.avenue} strokeWidth={2.3 * streetWidth} />
      </G>
      {PARKS.map(({ center, width, height }) => (
        <G key={center.x} transform={`translate(${center.x} ${center.y}) rotate(${GRID_ROTATION_DEGREES})`}>
          <Rect x={-width / 2} y={-height / 2} width={width} height={height} rx={12} fill={colors.park} />
        </G>
      ))}
      <Path d={RIVER_PATH} fill="none" stroke={colors.park} strokeWidth={1.5 * RIVER_WIDTH} />
      <Path d={RIVER_PATH} fill="none" stroke={colors.water} strokeWidth={RIVER_WIDTH} />
    </>
  );
}
