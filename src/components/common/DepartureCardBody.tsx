import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DepartureSummary } from '@/domain/departureSummary';
import type { DescribedSchedule } from '@/hooks/useSchedule';
import {
  formatDepartureTime,
  formatEmptySummary,
  formatSpokenSummary,
  formatSpokenVehicle,
  type DepartureSubject,
} from '@/i18n/formatDepartures';
import { formatLastDeparture, labelSchedule } from '@/i18n/formatSchedule';
import { CARD_PADDING } from '@/theme/layout';
import { useColors } from '@/theme/theme';

import { AppText } from './AppText';
import { DepartureFigures } from './DepartureFigures';
import { DepartureHeading } from './DepartureHeading';
import { Icon } from './Icon';
import { getScheduleLines, ScheduleFigures } from './ScheduleFigures';

interface DepartureCardBodyProps {
  subject: DepartureSubject;
  lineColor: string;
  summary: DepartureSummary;
  schedule: DescribedSchedule | null;
}

/** The upper part of a `DepartureCard`: live figures, else the timetable, else the reason for neither. */
export function DepartureCardBody({
  subject,
  lineColor,
  summary,
  schedule,
}: DepartureCardBodyProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { countdowns, isStale } = summary;
  const [next, ...later] = countdowns;

  const renderBody = (sentences: (string | null)[], content: ReactElement): ReactElement => (
    <View accessible aria-label={sentences.filter(Boolean).join('. ')} style={styles.body}>
      <DepartureHeading
        lineCode={subject.lineCode}
        lineColor={lineColor}
        destination={next?.destination ?? subject.destination}
        isStale={isStale && !!next}
      />
      {content}
    </View>
  );

  if (next) {
    const laterTimes = later.map(formatDepartureTime).join(' · ');
    const lastDeparture = schedule?.isLastDepartureSoon
      ? formatLastDeparture(t, subject.mode, schedule)
      : null;
    return renderBody(
      [formatSpokenSummary(t, subject, summary), lastDeparture],
      <>
        <DepartureFigures
          next={next}
          caption={laterTimes && t('departures.then', { times: laterTimes })}
          isStale={isStale}
        />
        {lastDeparture && (
          <View style={styles.note}>
            <Icon name="weather-night" color={colors.tones.warning.text} size={17} />
            <AppText variant="label" color={colors.tones.warning.text} style={styles.text}>
              {lastDeparture}
            </AppText>
          </View>
        )}
      </>,
    );
  }

  if (isStale && schedule) {
    const { label, headline, details } = getScheduleLines(t, schedule, true);
    return renderBody(
      [formatSpokenVehicle(t, subject), label, headline, ...details],
      <ScheduleFigures schedule={schedule} />,
    );
  }

  return renderBody(
    [formatSpokenSummary(t, subject, summary), schedule && labelSchedule(t, schedule, schedule.spokenText)],
    <View style={styles.empty}>
      <Icon
        name={isStale || schedule?.isRunning ? 'clock-alert-outline' : 'weather-night'}
        color={colors.secondaryText}
        size={40}
      />
      <View style={styles.text}>
        <AppText variant="heading">{formatEmptySummary(t, subject.mode, isStale)}</AppText>
        {schedule && (
          <AppText color={colors.secondaryText}>{labelSchedule(t, schedule, schedule.text)}</AppText>
        )}
      </View>
    </View>,
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: CARD_PADDING, paddingTop: 10, paddingBottom: 2 },
  note: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingBottom: 12 },
  empty: { minHeight: 112, paddingBottom: 8, flexDirection: 'row', alignItems: 'center', gap: 14 },
  text: { flex: 1 },
});
