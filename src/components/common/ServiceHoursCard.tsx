import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getWeeklyServiceHours } from '@/domain/serviceHours';
import type { TimetableKey } from '@/domain/timetable';
import { useNetwork } from '@/hooks/useNetwork';
import { useTimetableDays } from '@/hooks/useTimetableDays';
import { formatHeadway, formatWeekdays } from '@/i18n/formatSchedule';
import { formatDate } from '@/utils/formatTime';

import { AppText } from './AppText';
import { ListCard } from './ListCard';
import { ListRow } from './ListRow';
import { SectionLabel } from './SectionLabel';

interface ServiceHoursCardProps {
  timetableKey: TimetableKey;
}

/** A line's first and last departure and its frequency on each day, or night, that it runs. */
export function ServiceHoursCard({ timetableKey }: ServiceHoursCardProps): ReactElement | null {
  const { t } = useTranslation();
  const days = useTimetableDays(timetableKey);
  const isNightLine =
    useNetwork().data?.busLines.find(({ id }) => id === timetableKey.lineId)?.kind === 'night';
  const referenceDate = days
    .filter(({ isExpired }) => isExpired)
    .map((day) => day.referenceDate)
    .sort()
    .at(-1);
  if (days.length === 0) return null;

  return (
    <>
      <SectionLabel>{t('timetable.serviceHours')}</SectionLabel>
      <ListCard>
        {getWeeklyServiceHours(days, isNightLine).map(({ weekdays, firstTime, lastTime, headwayMinutes }) => {
          const title = formatWeekdays(t, weekdays, isNightLine);
          const spokenHours = t('timetable.hours', { first: firstTime, last: lastTime });
          const spokenHeadway = headwayMinutes && formatHeadway(t, headwayMinutes, true);
          return (
            <ListRow
              key={title}
              title={title}
              subtitle={headwayMinutes ? formatHeadway(t, headwayMinutes) : undefined}
              spokenLabel={[title, spokenHours, spokenHeadway].filter(Boolean).join(', ')}
              trailing={<AppText variant="rowTitle">{`${firstTime} – ${lastTime}`}</AppText>}
            />
          );
        })}
      </ListCard>
      {referenceDate && (
        <AppText variant="secondary" style={styles.reference}>
          {t('timetable.reference', { date: formatDate(referenceDate) })}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  reference: { textAlign: 'center' },
});
