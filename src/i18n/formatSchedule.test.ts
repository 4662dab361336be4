import { getWeeklyServiceHours } from '@/domain/serviceHours';

import { buildTimetableDay, buildTimetableWeek } from '../../test/builders/timetable';
import { formatWeekdays } from './formatSchedule';
import { getI18n } from './i18n';

function describeWeek(days, isNightLine) {
  return getWeeklyServiceHours(days, isNightLine).map(
    ({ weekdays, firstTime, lastTime, headwayMinutes }) =>
      `${formatWeekdays(getI18n('en').t, weekdays, isNightLine)} ${firstTime}-${lastTime} /${headwayMinutes}`,
  );
}

test('consecutive days with the same hours are one row', () => {
  const days = buildTimetableWeek();
  days[3] = buildTimetableDay({ dayOffset: 2, first: '07:00', hours: 15, headway: 20 });
  expect(describeWeek(days, false)).toEqual(['Monday to Saturday 05:00-23:00 /10', 'Sunday 07:00-22:00 /20']);
});

test('a night line that runs early on Saturday and Sunday runs on Friday and Saturday nights', () => {
  const days = [1, 2].map((dayOffset) =>
    buildTimetableDay({ dayOffset, first: '01:00', hours: 5, headway: 30 }),
  );
  expect(describeWeek(days, true)).toEqual(['Friday and Saturday nights 01:00-06:00 /30']);
});
