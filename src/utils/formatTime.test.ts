import { HOUR_MS } from './duration';
import { formatClockTime, formatPastInstant } from './formatTime';

const instantMs = Date.parse('2027-01-15T07:42:00Z');

test('the test device is outside the time zone of the city', () => {
  expect(new Date(instantMs).getHours()).toBe(7);
});

test('a clock time is in the time zone of the city', () => {
  expect(formatClockTime(instantMs)).toBe('08:42');
});

test('an instant from earlier today is a clock time', () => {
  expect(formatPastInstant(instantMs, instantMs + HOUR_MS)).toBe('08:42');
});

test('an instant from yesterday includes its date', () => {
  expect(formatPastInstant(instantMs, instantMs + 24 * HOUR_MS)).toBe('15/01 08:42');
});
