import type { TimetableKey } from '@/domain/timetable';

import { useSchedule } from './useSchedule';

/** For a row without a live estimate: "Every 8 min · until 23:10" or "Resumes at 05:00". */
export function useScheduleText(key: TimetableKey): string | undefined {
  return useSchedule(key)?.text;
}
