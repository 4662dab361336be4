import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent, type ScrollViewInstance } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { FeedStatusBanner } from '@/components/common/FeedStatus';
import { findNearest } from '@/domain/geo';
import { getTramCandidates } from '@/domain/tramLine';
import { isWithinWalkingRange } from '@/domain/walk';
import { useOpenItem } from '@/hooks/useOpenItem';
import { usePrecisePosition } from '@/hooks/usePrecisePosition';
import { useTramArrivals } from '@/hooks/useTramArrivals';
import { usePinStore } from '@/stores/pinStore';
import { CARD_GAP, CARD_PADDING, SCREEN_MARGIN } from '@/theme/layout';
import type { TramStop } from '@/types/models';

import { DIRECTION_ARROWS, LineStopRow } from './LineStopRow';

/** Leaves a few stops visible above the nearest one. */
const SCROLL_CONTEXT_HEIGHT = 220;

interface LineStopListProps {
  stops: TramStop[];
}

/** Every stop from north to south, with the next tram in each direction. Opens at the nearest stop. */
export function LineStopList({ stops }: LineStopListProps): ReactElement {
  const { t } = useTranslation();
  const feed = useTramArrivals();
  const openItem = useOpenItem();
  const position = usePrecisePosition();
  const pins = usePinStore((state) => state.pins);
  const scrollView = useRef<ScrollViewInstance>(null);
  const hasScrolled = useRef(false);

  const nearestId = useMemo(() => {
    const nearest = position && findNearest(position, getTramCandidates(stops));
    return nearest && isWithinWalkingRange(position, nearest) ? nearest.id : null;
  }, [position, stops]);

  const getNote = (stopId: string): string => {
    const pin = pins.find((candidate) => candidate.stopId === stopId);
    const pinNote = pin && t('location.pinned', { label: t(`location.pinLabels.${pin.label}`) });
    return [stopId === nearestId && t('tram.nearest'), pinNote].filter(Boolean).join(' · ');
  };

  const scrollToRow = ({ nativeEvent }: LayoutChangeEvent): void => {
    if (hasScrolled.current) return;
    hasScrolled.current = true;
    scrollView.current?.scrollTo({
      y: Math.max(0, nativeEvent.layout.y - SCROLL_CONTEXT_HEIGHT),
      animated: false,
    });
  };

  return (
    <>
      <View style={styles.header}>
        <FeedStatusBanner feed={feed} />
        <View aria-hidden style={styles.legend}>
          <AppText variant="caption">{`${DIRECTION_ARROWS.A} ${stops.at(-1)?.name}`}</AppText>
          <AppText variant="caption">{`${DIRECTION_ARROWS.B} ${stops[0]?.name}`}</AppText>
        </View>
      </View>
      <ScrollView ref={scrollView} contentContainerStyle={styles.content}>
        <Card>
          {stops.map((stop, index) => (
            <LineStopRow
              key={stop.id}
              stop={stop}
              arrivals={feed.data}
              note={getNote(stop.id)}
              isNearest={stop.id === nearestId}
              isFirst={index === 0}
              isLast={index === stops.length - 1}
              onPress={() => openItem({ mode: 'tram', id: stop.id, name: stop.name })}
              onLayout={stop.id === nearestId ? scrollToRow : undefined}
            />
          ))}
        </Card>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 12, paddingBottom: 8, gap: CARD_GAP },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 16,
    paddingHorizontal: CARD_PADDING,
  },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
});
