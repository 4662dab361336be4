import { MINUTE_MS } from '@/utils/duration';
import { formatClockTime } from '@/utils/formatTime';

import { buildDeparture, buildWalk } from '../../test/builders/departures';
import { toInstantMs } from '../../test/builders/time';
import { summarizeDepartures } from './departureSummary';

function summarizeTestDepartures(departures, { nowMs = toInstantMs('08:00'), fetchedAtMs = nowMs } = {}) {
  return summarizeDepartures({ departures, fetchedAtMs, isTruncated: false }, buildWalk(3), nowMs);
}

function describeCountdowns({ countdowns }) {
  return countdowns.map(({ minutes, etaMs }) => `${minutes} min ${formatClockTime(etaMs)}`);
}

test('a vehicle is due for a minute after its ETA and then removed', () => {
  expect(
    describeCountdowns(summarizeTestDepartures([buildDeparture('07:59:00'), buildDeparture('07:59:01')])),
  ).toEqual(['0 min 07:59']);
});

test('the figure, the clock time and the verdict all ignore the seconds', () => {
  const summary = summarizeTestDepartures([buildDeparture('07:58:30'), buildDeparture('08:03:50')]);
  expect(describeCountdowns(summary)).toEqual(['3 min 08:03']);
  expect(summary.verdict).toEqual({ kind: 'unreachable' });
});

test('a departure after midnight sorts after those of the evening', () => {
  const nowMs = toInstantMs('23:58');
  const departures = [buildDeparture('23:58', { etaMs: nowMs + 5 * MINUTE_MS }), buildDeparture('23:59')];
  expect(describeCountdowns(summarizeTestDepartures(departures, { nowMs }))).toEqual([
    '1 min 23:59',
    '5 min 00:03',
  ]);
});

test.each([
  ['2027-03-28T00:58:00Z', '5 min 03:03'],
  ['2027-10-31T00:58:00Z', '5 min 02:03'],
])('five minutes after %s, across a DST transition, is "%s"', (instant, expected) => {
  const nowMs = Date.parse(instant);
  const departure = buildDeparture('08:00', { etaMs: nowMs + 5 * MINUTE_MS });
  expect(describeCountdowns(summarizeTestDepartures([departure], { nowMs }))).toEqual([expected]);
});

test('data exactly 2 minutes old has a verdict', () => {
  expect(
    summarizeTestDepartures([buildDeparture('08:06')], { fetchedAtMs: toInstantMs('07:58') }).verdict.kind,
  ).toBe('onTime');
});

test('data over 2 minutes old is stale and has no verdict', () => {
  expect(
    summarizeTestDepartures([buildDeparture('08:06')], { fetchedAtMs: toInstantMs('07:57:59') }),
  ).toMatchObject({
    isStale: true,
    verdict: null,
  });
});
