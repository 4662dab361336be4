import { HOUR_MS } from './duration';

/** Clock times match the displays at the stops, whatever the device's time zone. */
export const CITY_TIME_ZONE = 'Europe/Madrid';

const clockTimeFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: CITY_TIME_ZONE,
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
});

const dayAndMonthFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: CITY_TIME_ZONE,
  day: '2-digit',
  month: '2-digit',
});

/** "08:42" */
export function formatClockTime(instantMs: number): string {
  return clockTimeFormat.format(instantMs);
}

/** "08:42", or "15/01 08:42" when the time alone could be mistaken for today's. */
export function formatPastInstant(instantMs: number, nowMs: number): string {
  const clockTime = formatClockTime(instantMs);
  return nowMs - instantMs < 12 * HOUR_MS ? clockTime : `${dayAndMonthFormat.format(instantMs)} ${clockTime}`;
}

const weekdayFormat = new Intl.DateTimeFormat('en-GB', { timeZone: CITY_TIME_ZONE, weekday: 'short' });
const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** 0 is Monday. */
export function getCityWeekday(instantMs: number): number {
  return WEEKDAY_NAMES.indexOf(weekdayFormat.format(instantMs));
}

/** "05/10/2026" from "2026-10-05" */
export function formatDate(isoDate: string): string {
  return isoDate.split('-').reverse().join('/');
}
