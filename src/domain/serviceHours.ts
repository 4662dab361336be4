import type { TimetableDay } from '@/types/models';
import { DAY_MS } from '@/utils/duration';
import { formatClockTime, getCityWeekday } from '@/utils/formatTime';

/** Consecutive weekdays with the same first and last departure. */
export interface ServiceHours {
  /** 0 is Monday. For a night line, the evening on which the night starts. */
  weekdays: number[];
  firstTime: string;
  lastTime: string;
  /** The median of the hourly headways. */
  headwayMinutes: number | null;
}

function getMedian(values: number[]): number | null {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? null;
}

/** The coming week from Monday to Sunday. Weekdays without service are absent. */
export function getWeeklyServiceHours(days: readonly TimetableDay[], isNightLine: boolean): ServiceHours[] {
  // A night starts on one date and its departures are mostly on the next.
  const offsetMs = isNightLine ? DAY_MS / 2 : 0;
  // `days` starts yesterday, so the later of two dates on one weekday replaces the earlier.
  const daysByWeekday = new Map(
    days.map((day) => [getCityWeekday(Date.parse(day.firstDeparture) - offsetMs), day]),
  );

  const groups: ServiceHours[] = [];
  for (const [weekday, day] of [...daysByWeekday].sort(([a], [b]) => a - b)) {
    const firstTime = formatClockTime(Date.parse(day.firstDeparture));
    const lastTime = formatClockTime(Date.parse(day.lastDeparture));
    const group = groups.at(-1);
    if (
      group?.weekdays.at(-1) === weekday - 1 &&
      group.firstTime === firstTime &&
      group.lastTime === lastTime
    ) {
      group.weekdays.push(weekday);
    } else {
      const headwayMinutes = getMedian(day.hourlyHeadways_min.filter((minutes) => minutes !== null));
      groups.push({ weekdays: [weekday], firstTime, lastTime, headwayMinutes });
    }
  }
  return groups;
}
