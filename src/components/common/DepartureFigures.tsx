import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Countdown } from '@/domain/departures';
import { formatDepartureTime } from '@/i18n/formatDepartures';
import { useColors } from '@/theme/theme';

import { AppText } from './AppText';
import { DoubleUnitBadge } from './DoubleUnitBadge';
import { MinutesFigure } from './MinutesFigure';

interface DepartureFiguresProps {
  next: Countdown;
  /** The line under the clock time. */
  caption: string | undefined;
  isStale: boolean;
}

/** The main figure and the clock time of the next vehicle. */
export function DepartureFigures({ next, caption, isStale }: DepartureFiguresProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.row}>
      <MinutesFigure countdown={next} size="main" isStale={isStale} />
      <View style={styles.times}>
        {next.isDoubleUnit && <DoubleUnitBadge />}
        <AppText variant="clockTime" color={isStale ? colors.secondaryText : colors.text}>
          {formatDepartureTime(next)}
        </AppText>
        {caption ? (
          <AppText variant="secondary" style={styles.caption}>
            {caption}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: 8 },
  times: { flexGrow: 1, maxWidth: '100%', alignItems: 'flex-end', paddingBottom: 14 },
  caption: { textAlign: 'right' },
});
