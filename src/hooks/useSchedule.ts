import { useTranslation } from 'react-i18next';

import { getSchedule, type Schedule, type TimetableKey } from '@/domain/timetable';
import { formatSchedule } from '@/i18n/formatSchedule';
import { MINUTE_MS } from '@/utils/duration';

import { useClockSelector } from './useClockSelector';
import { useTimetableDays } from './useTimetableDays';

export interface DescribedSchedule extends Schedule {
  /** "Every 8 min · until 23:10" or "Resumes at 05:00" */
  text: string;
  spokenText: string;
}

/** Null until the timetable has loaded, and for a line that it does not list at the stop. */
export function useSchedule(key: TimetableKey): DescribedSchedule | null {
  const { t } = useTranslation();
  const days = useTimetableDays(key);
  const minuteMs = useClockSelector((nowMs) => nowMs - (nowMs % MINUTE_MS));
  const schedule = getSchedule(days, minuteMs);
  if (!schedule) return null;
  return {
    ...schedule,
    text: formatSchedule(t, schedule, minuteMs),
    spokenText: formatSchedule(t, schedule, minuteMs, true),
  };
}
