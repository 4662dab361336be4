import type { TFunction } from 'i18next';

import type { Schedule, TimetableKey } from '@/domain/timetable';
import { HOUR_MS } from '@/utils/duration';
import { formatClockTime, getCityWeekday } from '@/utils/formatTime';

import { formatSpokenMinutes } from './formatWalk';

/** Beyond this, a clock time alone would not say which day is meant. */
const MAX_UNDATED_WAIT_MS = 20 * HOUR_MS;

function formatWeekday(t: TFunction, weekday: number | undefined): string {
  return t('timetable.weekdays', { returnObjects: true })[weekday ?? 0] ?? '';
}

/** "Saturday", "Monday to Friday" or "Friday and Saturday nights" */
export function formatWeekdays(t: TFunction, weekdays: readonly number[], isNight: boolean): string {
  const names = { first: formatWeekday(t, weekdays[0]), last: formatWeekday(t, weekdays.at(-1)) };
  const joinKey = weekdays.length === 2 ? 'timetable.weekdayPair' : 'timetable.weekdayRange';
  const days = weekdays.length === 1 ? names.first : t(joinKey, names);
  const text = isNight ? t('timetable.nights', { count: weekdays.length, weekdays: days }) : days;
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatHeadway(t: TFunction, minutes: number, isSpoken = false): string {
  return isSpoken
    ? t('timetable.spokenEvery', { minutes: formatSpokenMinutes(t, minutes) })
    : t('timetable.every', { minutes });
}

/** "Every 8 min · until 23:10" while the line runs; otherwise "Resumes at 05:00". */
export function formatSchedule(t: TFunction, schedule: Schedule, nowMs: number, isSpoken = false): string {
  const { resumption, lastDepartureMs, headwayMinutes } = schedule;
  if (!resumption) {
    const time = formatClockTime(lastDepartureMs);
    if (headwayMinutes === null) return t('timetable.runsUntil', { time });
    return [formatHeadway(t, headwayMinutes, isSpoken), t('timetable.until', { time })].join(
      isSpoken ? ' ' : ' · ',
    );
  }

  const time = `${resumption.isApproximate ? '~' : ''}${formatClockTime(resumption.atMs)}`;
  if (resumption.atMs - nowMs <= MAX_UNDATED_WAIT_MS) return t('timetable.resumesAt', { time });
  return t('timetable.resumesOn', { time, weekday: formatWeekday(t, getCityWeekday(resumption.atMs)) });
}

/** "Timetable: every 8 min · until 23:10", so that a frequency is not taken for live data. */
export function labelSchedule(t: TFunction, { isRunning }: Schedule, scheduleText: string): string {
  return isRunning ? t('timetable.scheduled', { schedule: scheduleText.toLowerCase() }) : scheduleText;
}

export function formatLastDeparture(t: TFunction, mode: TimetableKey['mode'], schedule: Schedule): string {
  const key = schedule.referenceDate ? 'usualLastDeparture' : 'lastDeparture';
  return t(`timetable.${key}.${mode}`, { time: formatClockTime(schedule.lastDepartureMs) });
}
