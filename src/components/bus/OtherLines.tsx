import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ListCard } from '@/components/common/ListCard';
import { SectionLabel } from '@/components/common/SectionLabel';
import type { BoardEntry } from '@/domain/busBoard';
import { getCountdowns } from '@/domain/departures';
import { useClockSelector } from '@/hooks/useClockSelector';
import { setManualBusRoute } from '@/stores/selectionStore';
import { CARD_GAP, SCREEN_MARGIN } from '@/theme/layout';

import { BoardRow } from './BoardRow';
import { LineChip } from './LineChip';

interface OtherLinesProps {
  entries: BoardEntry[];
  isLoading: boolean;
}

/** The pole's other lines as chips; as rows when none has an estimate, since a timetable needs the width. */
export function OtherLines({ entries, isLoading }: OtherLinesProps): ReactElement | null {
  const { t } = useTranslation();
  const hasCountdown = useClockSelector((nowMs) =>
    entries.some(({ list }) => list && getCountdowns(list.departures, nowMs).length > 0),
  );
  if (entries.length === 0) return null;

  const hasChips = hasCountdown || isLoading;
  const Item = hasChips ? LineChip : BoardRow;
  const items = entries.map((entry) => (
    <Item key={entry.key} entry={entry} isLoading={isLoading} onPress={() => setManualBusRoute(entry)} />
  ));
  return (
    <>
      <SectionLabel>{t('bus.alsoHere')}</SectionLabel>
      {hasChips ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scrollView}
          contentContainerStyle={styles.chips}
        >
          {items}
        </ScrollView>
      ) : (
        <ListCard>{items}</ListCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The row scrolls to the edges of the screen and leaves room for the chips' shadows.
  scrollView: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN, marginVertical: -CARD_GAP },
  chips: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: CARD_GAP, gap: 8 },
});
