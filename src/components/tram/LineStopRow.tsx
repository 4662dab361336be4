import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { MinutesFigure } from '@/components/common/MinutesFigure';
import { RouteSegment } from '@/components/common/RouteSegment';
import { summarizeDepartures } from '@/domain/departureSummary';
import { getTramDepartures, TRAM_DIRECTIONS, TRAM_LINE_CODE } from '@/domain/tramLine';
import { useClockSelector } from '@/hooks/useClockSelector';
import { formatAsOf, formatSpokenCountdown, formatSpokenVehicle } from '@/i18n/formatDepartures';
import { CARD_PADDING } from '@/theme/layout';
import { useColors } from '@/theme/theme';
import type { TramArrivals, TramStop } from '@/types/models';

export const DIRECTION_ARROWS = { A: '↓', B: '↑' } as const;

interface LineStopRowProps {
  stop: TramStop;
  arrivals: TramArrivals | undefined;
  /** "Nearest" or the pin's label. */
  note: string;
  isNearest: boolean;
  isFirst: boolean;
  isLast: boolean;
  onPress: () => void;
  onLayout?: (event: LayoutChangeEvent) => void;
}

export function LineStopRow(props: LineStopRowProps): ReactElement {
  const { stop, arrivals, note, isNearest, isFirst, isLast, onPress, onLayout } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const columns = useClockSelector((nowMs) =>
    TRAM_DIRECTIONS.map((direction) => {
      const summary =
        arrivals && summarizeDepartures(getTramDepartures(arrivals, stop.id, direction), null, nowMs);
      return {
        direction,
        next: summary?.countdowns[0],
        isStale: summary?.isStale ?? false,
        asOfText: summary && formatAsOf(t, summary),
      };
    }),
  );

  const otherPlatform = stop.platforms.find(
    ({ name, direction }) => name !== stop.name && TRAM_DIRECTIONS.includes(direction),
  );
  const spokenArrivals = columns.flatMap(({ next }) => {
    if (!next) return [];
    const vehicle = formatSpokenVehicle(t, {
      mode: 'tram',
      lineCode: TRAM_LINE_CODE,
      destination: next.destination,
    });
    return `${vehicle} ${formatSpokenCountdown(t, next)}`;
  });

  return (
    <Pressable
      role="button"
      aria-label={[stop.name, otherPlatform?.name, note, ...spokenArrivals, columns[0]?.asOfText]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      onLayout={onLayout}
      style={({ pressed }) => [styles.row, (pressed || isNearest) && { backgroundColor: colors.highlight }]}
    >
      <RouteSegment color={colors.accent} isFirst={isFirst} isLast={isLast} isMarked={isNearest} />
      <View style={styles.content}>
        <View style={styles.names}>
          <AppText variant="rowTitle">{stop.name}</AppText>
          {otherPlatform && (
            <AppText variant="secondary">{`${DIRECTION_ARROWS[otherPlatform.direction]} ${otherPlatform.name}`}</AppText>
          )}
          {note ? <AppText variant="secondary">{note}</AppText> : null}
        </View>
        <View style={styles.columns}>
          {columns.map(({ direction, next, isStale }) => (
            <View key={direction} style={styles.column}>
              {next ? (
                <MinutesFigure countdown={next} size="small" isStale={isStale} />
              ) : (
                <AppText color={colors.secondaryText}>–</AppText>
              )}
            </View>
          ))}
        </View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: CARD_PADDING, gap: 12 },
  content: {
    flex: 1,
    minHeight: 56,
    paddingVertical: 7,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
  },
  names: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
  columns: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  column: { minWidth: 60, alignItems: 'flex-end' },
});
