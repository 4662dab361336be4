import { formatSpokenCountdown } from './formatDepartures';
import { formatDistance, formatSpokenDistance } from './formatWalk';
import { getI18n } from './i18n';

test.each([
  ['en', ['now', 'in 1 minute', 'in 4 minutes']],
  ['es', ['ahora', 'en 1 minuto', 'en 4 minutos']],
])('spoken minutes in %s are whole words with the right plural', (language, expected) => {
  const { t } = getI18n(language);
  expect([0, 1, 4].map((minutes) => formatSpokenCountdown(t, { minutes, isProjected: false }))).toEqual(
    expected,
  );
});

test.each([
  ['en', '200 metres'],
  ['es', '200 metros'],
])('a spoken distance in %s is "%s"', (language, expected) => {
  expect(formatSpokenDistance(getI18n(language).t, 200)).toBe(expected);
});

test('kilometres in Spanish have a decimal comma', () => {
  expect(formatDistance(getI18n('es').t, 1240)).toBe('1,2\u00a0km');
});
