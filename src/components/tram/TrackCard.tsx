import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import type { DepartureList } from '@/domain/departureSummary';
import { getTrackWindowMeters, TRACK_WINDOW_MINUTES } from '@/domain/trackPositions';
import type { TramRoute } from '@/domain/tramLine';
import { CARD_PADDING, SCREEN_MARGIN } from '@/theme/layout';
import { useColors } from '@/theme/theme';

import { LANE_RESERVED_WIDTH, TrackLane } from './TrackLane';

interface TrackCardProps {
  /** `list` is null while the arrivals load. */
  lanes: { route: TramRoute; list: DepartureList | null }[];
}

/** The trams on their way to the stop. Both directions share one scale. */
export function TrackCard({ lanes }: TrackCardProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const laneWidth = useWindowDimensions().width - 2 * (SCREEN_MARGIN + CARD_PADDING);
  const windowMeters = Math.max(...lanes.map(({ route }) => getTrackWindowMeters(route.approachPlatforms)));
  const pointsPerMeter = (laneWidth - LANE_RESERVED_WIDTH) / windowMeters;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="section" role="heading" style={styles.title}>
          {t('tram.track.title', { count: TRACK_WINDOW_MINUTES })}
        </AppText>
        <View aria-hidden style={styles.scale}>
          <AppText variant="caption">1 km</AppText>
          <View
            style={[styles.scaleBar, { width: 1000 * pointsPerMeter, borderColor: colors.secondaryText }]}
          />
        </View>
      </View>
      {lanes.map(({ route, list }) => (
        <TrackLane
          key={route.direction}
          route={route}
          list={list}
          width={laneWidth}
          pointsPerMeter={pointsPerMeter}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: CARD_PADDING, paddingTop: 12, paddingBottom: 8, gap: 3 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  title: { flexShrink: 1 },
  scale: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  scaleBar: { height: 6, borderWidth: 1.5, borderTopWidth: 0 },
});
