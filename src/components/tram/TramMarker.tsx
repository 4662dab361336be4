import type { ReactElement } from 'react';
import { G, Path, Text } from 'react-native-svg';

import type { Countdown } from '@/domain/departures';
import { useColors } from '@/theme/theme';
import { FONTS } from '@/theme/typography';

export const SINGLE_MARKER_WIDTH = 41;
const DOUBLE_MARKER_WIDTH = 64;
const HALF_HEIGHT = 11;
const NOSE_LENGTH = 10;
const CORNER_RADIUS = 5;
const STROKE_WIDTH = 2;

export function getMarkerWidth({ isDoubleUnit }: Countdown): number {
  return isDoubleUnit ? DOUBLE_MARKER_WIDTH : SINGLE_MARKER_WIDTH;
}

/** A rounded box from x = 0 that ends in a point at x = `length`. */
function getOutlinePath(length: number): string {
  const top = -HALF_HEIGHT;
  const bottom = HALF_HEIGHT;
  const noseX = length - NOSE_LENGTH;
  return [
    `M${CORNER_RADIUS} ${top} H${noseX} L${length} 0 L${noseX} ${bottom} H${CORNER_RADIUS}`,
    `Q0 ${bottom} 0 ${bottom - CORNER_RADIUS} V${top + CORNER_RADIUS} Q0 ${top} ${CORNER_RADIUS} ${top} Z`,
  ].join(' ');
}

interface TramMarkerProps {
  countdown: Countdown;
  frontX: number;
  y: number;
  isStale: boolean;
}

/** A tram on the track: filled when live, outlined when projected. */
export function TramMarker({ countdown, frontX, y, isStale }: TramMarkerProps): ReactElement {
  const colors = useColors();
  const { minutes, isProjected, isDoubleUnit } = countdown;
  const color = isStale ? colors.secondaryText : colors.accent;
  const length = getMarkerWidth(countdown) - 2 * STROKE_WIDTH;
  return (
    <G transform={`translate(${frontX - length - STROKE_WIDTH} ${y})`}>
      <Path
        d={getOutlinePath(length)}
        fill={isProjected ? colors.card : color}
        stroke={color}
        strokeWidth={STROKE_WIDTH}
        strokeLinejoin="round"
      />
      <Text
        x={(length - NOSE_LENGTH / 2) / 2}
        y={4.5}
        textAnchor="middle"
        fontFamily={FONTS.bold}
        fontSize={13}
        fill={isProjected ? color : colors.inverseText}
      >
        {`${isProjected ? '~' : ''}${minutes}${isDoubleUnit ? ' · ×2' : ''}`}
      </Text>
    </G>
  );
}
