import { DAY_MS } from '@/utils/duration';
import { formatClockTime } from '@/utils/formatTime';

import { toInstantMs } from '../../test/builders/time';
import { buildTimetableDay, buildTimetableWeek } from '../../test/builders/timetable';
import { getSchedule } from './timetable';

test('lists the next three departures', () => {
  const schedule = getSchedule(buildTimetableWeek(), toInstantMs('08:31'));
  expect(schedule.nextDeparturesMs.map(formatClockTime)).toEqual(['08:40', '08:50', '09:00']);
});

test('a Friday trip after midnight is listed on Saturday morning', () => {
  const days = buildTimetableWeek({ hours: 20.5, headway: 30 });
  const schedule = getSchedule(days, toInstantMs('01:05') + DAY_MS);
  expect(schedule.nextDeparturesMs.map(formatClockTime)).toEqual(['01:30']);
});

test('the headway is that of the current hour', () => {
  const day = { ...buildTimetableDay(), hourlyHeadways_min: [20, 12, 5] };
  expect(getSchedule([day], toInstantMs('06:59')).headwayMinutes).toBe(12);
});

test("after the last departure, the schedule is the next day's and is not running", () => {
  expect(getSchedule(buildTimetableWeek(), toInstantMs('23:01'))).toMatchObject({
    isRunning: false,
    firstDepartureMs: toInstantMs('05:00') + DAY_MS,
  });
});

test.each([
  ['22:14', false],
  ['22:15', true],
])('at %s, the 23:00 last departure being soon is %s', (time, expected) => {
  expect(getSchedule(buildTimetableWeek(), toInstantMs(time)).isLastDepartureSoon).toBe(expected);
});

test('a stored timetable whose days have all passed gives no schedule', () => {
  expect(getSchedule(buildTimetableWeek(), toInstantMs('08:00') + 30 * DAY_MS)).toBeNull();
});

test('during a break in service, the line is not running and resumes in the next served hour', () => {
  const day = { ...buildTimetableDay({ isExpired: true }), hourlyHeadways_min: [20, null, null, 30] };
  expect(getSchedule([day], toInstantMs('06:30'))).toMatchObject({
    isRunning: false,
    resumption: { atMs: toInstantMs('08:00'), isApproximate: true },
  });
});
