import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { DoubleUnitBadge } from '@/components/common/DoubleUnitBadge';
import { MinutesFigure } from '@/components/common/MinutesFigure';
import { VERDICT_STYLES } from '@/components/common/VerdictStrip';
import { summarizeDepartures, type DepartureList } from '@/domain/departureSummary';
import type { TimetableKey } from '@/domain/timetable';
import { TRAM_LINE_CODE, type TramRoute } from '@/domain/tramLine';
import type { Walk } from '@/domain/walk';
import { useClockSelector } from '@/hooks/useClockSelector';
import { useSchedule } from '@/hooks/useSchedule';
import {
  formatDepartureTime,
  formatEmptySummary,
  formatSpokenSummary,
  formatVerdict,
} from '@/i18n/formatDepartures';
import { labelSchedule } from '@/i18n/formatSchedule';
import { formatWalkTime } from '@/i18n/formatWalk';
import { CARD_PADDING } from '@/theme/layout';
import { useColors } from '@/theme/theme';

interface OtherDirectionCardProps {
  route: TramRoute;
  list: DepartureList | null;
  timetableKey: TimetableKey;
  walk: Walk | null;
  /** True at the stops where each direction has its own name and street. */
  hasOwnPlatformName: boolean;
  onPress: (() => void) | undefined;
}

export function OtherDirectionCard(props: OtherDirectionCardProps): ReactElement {
  const { route, list, timetableKey, walk, hasOwnPlatformName, onPress } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const summary = useClockSelector((nowMs) => summarizeDepartures(list, walk, nowMs));
  const { countdowns, verdict, isStale } = summary;
  const [next] = countdowns;
  const schedule = useSchedule(timetableKey);
  const fallbackSchedule = next ? null : schedule;

  const platformText = hasOwnPlatformName ? t('tram.fromPlatform', { platform: route.platform.name }) : null;
  const subject = { mode: 'tram', lineCode: TRAM_LINE_CODE, destination: route.terminusName } as const;
  const detail = next
    ? [formatDepartureTime(next), verdict && formatVerdict(t, verdict)].filter(Boolean).join(' · ')
    : formatEmptySummary(t, 'tram', isStale);

  return (
    <Card>
      <Pressable
        role="button"
        aria-label={[
          formatSpokenSummary(t, subject, summary),
          fallbackSchedule && labelSchedule(t, fallbackSchedule, fallbackSchedule.spokenText),
          platformText,
        ]
          .filter(Boolean)
          .join('. ')}
        accessibilityHint={t('departures.switchDirection')}
        onPress={onPress}
        style={({ pressed }) => [styles.row, pressed && { backgroundColor: colors.highlight }]}
      >
        <View style={styles.text}>
          <AppText variant="rowTitle" color={isStale ? colors.secondaryText : colors.text}>
            {t('departures.to', { destination: next?.destination ?? route.terminusName })}
          </AppText>
          {platformText && (
            <AppText variant="secondary">
              {[platformText, walk && formatWalkTime(t, walk)].filter(Boolean).join(' · ')}
            </AppText>
          )}
          <AppText
            variant="label"
            color={verdict ? colors.tones[VERDICT_STYLES[verdict.kind].tone].text : colors.secondaryText}
          >
            {detail}
          </AppText>
          {fallbackSchedule && (
            <AppText variant="secondary">{labelSchedule(t, fallbackSchedule, fallbackSchedule.text)}</AppText>
          )}
          {next?.isDoubleUnit && <DoubleUnitBadge />}
        </View>
        {next && <MinutesFigure countdown={next} size="row" isStale={isStale} />}
      </Pressable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 62,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 12,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 180, alignItems: 'flex-start', gap: 1 },
});
