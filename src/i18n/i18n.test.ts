import { getI18n } from './i18n';

test.each([
  ['01:15', 'Vuelve a pasar a la 01:15'],
  ['02:15', 'Vuelve a pasar a las 02:15'],
])('the Spanish article agrees with the hour %s', (time, expected) => {
  expect(getI18n('es').t('timetable.resumesAt', { time })).toBe(expected);
});
