import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { FeedErrorState, type DatedFeed } from '@/components/common/FeedStatus';
import { ListCard } from '@/components/common/ListCard';
import { Skeleton } from '@/components/common/Skeleton';
import { SummaryCard } from '@/components/common/SummaryCard';
import { MAP_PREVIEW_HEIGHT } from '@/components/map/MapPreviewCard';
import { BIKE_RESOURCES, LISTED_STATION_COUNT } from '@/domain/bikeStations';
import { CARD_PADDING } from '@/theme/layout';
import { MAP_COLORS, useMapScheme } from '@/theme/mapColors';

import { COUNTS_HEIGHT } from './StationCounts';

function RowSkeleton({ height }: { height: number }): ReactElement {
  return (
    <View style={[styles.row, { height }]}>
      <Skeleton width="55%" height={16} />
      <Skeleton width="30%" height={12} />
    </View>
  );
}

function ListSkeleton(): ReactElement {
  return (
    <ListCard>
      {Array.from({ length: LISTED_STATION_COUNT }, (_, index) => (
        <RowSkeleton key={index} height={57} />
      ))}
    </ListCard>
  );
}

/** The Bike tab's cards at their final heights. */
function StationSkeleton(): ReactElement {
  const { t } = useTranslation();
  const { land } = MAP_COLORS[useMapScheme()];
  return (
    <>
      <SummaryCard footer={<RowSkeleton height={64} />}>
        <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.counts}>
          {BIKE_RESOURCES.map((resource) => (
            <View key={resource} style={styles.count}>
              <Skeleton width={84} height={72} />
              <Skeleton width={104} height={16} />
            </View>
          ))}
        </View>
      </SummaryCard>
      <ListSkeleton />
      <Card style={{ height: MAP_PREVIEW_HEIGHT, backgroundColor: land }} />
    </>
  );
}

interface StationsPlaceholderProps {
  feed: DatedFeed;
  layout: 'tab' | 'list';
}

/** The content of a screen that is waiting for the stations or for a position. */
export function StationsPlaceholder({ feed, layout }: StationsPlaceholderProps): ReactElement {
  if (feed.problem && !feed.data) return <FeedErrorState problem={feed.problem} onRetry={feed.refresh} />;
  return layout === 'tab' ? <StationSkeleton /> : <ListSkeleton />;
}

const styles = StyleSheet.create({
  counts: { height: COUNTS_HEIGHT, flexDirection: 'row', padding: CARD_PADDING + 2 },
  count: { flex: 1, gap: 10 },
  row: { paddingHorizontal: CARD_PADDING, justifyContent: 'center', gap: 7 },
});
