import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DescribedSchedule } from '@/hooks/useSchedule';
import { formatHeadway } from '@/i18n/formatSchedule';
import { useColors } from '@/theme/theme';
import { formatClockTime, formatDate } from '@/utils/formatTime';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface ScheduleLines {
  label: string;
  headline: string;
  details: string[];
}

/** A valid timetable leads with the next departure, an expired one with the usual frequency. */
export function getScheduleLines(t: TFunction, schedule: DescribedSchedule, isSpoken = false): ScheduleLines {
  const { isRunning, headwayMinutes, referenceDate } = schedule;
  const label = referenceDate ? t('timetable.usualTitle') : t('timetable.title');
  const text = isSpoken ? schedule.spokenText : schedule.text;
  const reference = referenceDate ? [t('timetable.reference', { date: formatDate(referenceDate) })] : [];

  const [nextTime, ...laterTimes] = schedule.nextDeparturesMs.map(formatClockTime);
  if (isRunning && nextTime) {
    const later = laterTimes.length > 0 ? [t('departures.then', { times: laterTimes.join(' · ') })] : [];
    return { label, headline: nextTime, details: [...later, text] };
  }
  if (isRunning && headwayMinutes !== null) {
    const hours = t('timetable.hours', {
      first: formatClockTime(schedule.firstDepartureMs),
      last: formatClockTime(schedule.lastDepartureMs),
    });
    return { label, headline: formatHeadway(t, headwayMinutes, isSpoken), details: [hours, ...reference] };
  }
  return { label, headline: text, details: reference };
}

interface ScheduleFiguresProps {
  schedule: DescribedSchedule;
}

/** Takes the position of the main figure when there is no live data. It never counts down. */
export function ScheduleFigures({ schedule }: ScheduleFiguresProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { label, headline, details } = getScheduleLines(t, schedule);
  return (
    <View style={styles.container}>
      <View style={styles.label}>
        <Icon name="calendar-clock" color={colors.secondaryText} size={16} />
        <AppText variant="section" style={styles.labelText}>
          {label}
        </AppText>
      </View>
      <AppText variant={schedule.isRunning ? 'rowFigure' : 'heading'}>{headline}</AppText>
      {details.map((detail) => (
        <AppText key={detail} variant="secondary">
          {detail}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: 112, paddingTop: 4, paddingBottom: 12, justifyContent: 'center' },
  label: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  labelText: { flexShrink: 1 },
});
