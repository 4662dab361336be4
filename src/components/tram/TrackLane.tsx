import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { AppText } from '@/components/common/AppText';
import type { DepartureList } from '@/domain/departureSummary';
import { isStale } from '@/domain/freshness';
import { getTrackTrams, separateMarkers } from '@/domain/trackPositions';
import type { TramRoute } from '@/domain/tramLine';
import { useClockSelector } from '@/hooks/useClockSelector';
import { formatSpokenCountdown } from '@/i18n/formatDepartures';
import { useColors } from '@/theme/theme';

import { getMarkerWidth, SINGLE_MARKER_WIDTH, TramMarker } from './TramMarker';

const HEIGHT = 38;
const CENTER_Y = HEIGHT / 2;
const RAIL_WIDTH = 6;
const STOP_RADIUS = 9;
const STOP_WIDTH = 2 * STOP_RADIUS + 5;

/** The part of a lane's width that is not to scale: the stop, and the body of the farthest tram. */
export const LANE_RESERVED_WIDTH = STOP_WIDTH + SINGLE_MARKER_WIDTH;

interface TrackLaneProps {
  route: TramRoute;
  list: DepartureList | null;
  width: number;
  pointsPerMeter: number;
}

/** One direction of the track, with the rider's stop on the right. */
export function TrackLane({ route, list, width, pointsPerMeter }: TrackLaneProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { approachPlatforms, platform, terminusName } = route;
  const stopX = width - STOP_WIDTH;

  const isListStale = useClockSelector((nowMs) => !!list && isStale(list.fetchedAtMs, nowMs));
  // Offsets are whole points, so the lane renders when a marker moves and not on every tick.
  const markers = useClockSelector((nowMs) =>
    separateMarkers(
      getTrackTrams(approachPlatforms, list?.departures ?? [], nowMs).map(
        ({ distanceMeters, ...countdown }) => ({
          countdown,
          offset: Math.round(distanceMeters * pointsPerMeter),
          width: getMarkerWidth(countdown),
        }),
      ),
      stopX,
    ),
  );

  const platformXs = approachPlatforms
    .slice(0, -1)
    .map(({ trackPos_m }) => stopX - (platform.trackPos_m - trackPos_m) * pointsPerMeter);
  const originX = Math.max(RAIL_WIDTH / 2, platformXs[0] ?? stopX);

  const title = t('departures.to', { destination: terminusName });
  const spokenTrams = markers.map(({ countdown }) =>
    [formatSpokenCountdown(t, countdown), countdown.isDoubleUnit && t('departures.doubleUnit')]
      .filter(Boolean)
      .join(', '),
  );
  const rail = { y1: CENTER_Y, y2: CENTER_Y, stroke: colors.divider, strokeLinecap: 'round' } as const;

  return (
    <View accessible role="img" aria-label={`${title}: ${spokenTrams.join('; ') || t('tram.track.empty')}`}>
      <AppText variant="caption">{title}</AppText>
      <Svg width={width} height={HEIGHT}>
        {/* The dashed part is before the start of the line: its trams have not left yet. */}
        <Line {...rail} x1={RAIL_WIDTH / 2} x2={originX} strokeWidth={2.5} strokeDasharray="2 6" />
        <Line {...rail} x1={originX} x2={stopX + STOP_RADIUS} strokeWidth={RAIL_WIDTH} />
        {platformXs
          .filter((x) => x >= RAIL_WIDTH / 2)
          .map((x) => (
            <Circle key={x} cx={x} cy={CENTER_Y} r={2} fill={colors.secondaryText} />
          ))}
        <Circle
          cx={width - STOP_RADIUS - 2}
          cy={CENTER_Y}
          r={STOP_RADIUS}
          fill={colors.card}
          stroke={colors.text}
          strokeWidth={4}
        />
        {markers.map(({ countdown, offset }, index) => (
          <TramMarker
            key={index}
            countdown={countdown}
            frontX={stopX - offset}
            y={CENTER_Y}
            isStale={isListStale}
          />
        ))}
      </Svg>
    </View>
  );
}
