import * as fc from 'fast-check';

import { buildDeparture, buildWalk } from '../../test/builders/departures';
import { getVerdict } from './verdict';

function buildCountdowns(...minuteCounts) {
  return minuteCounts.map((minutes) => ({ ...buildDeparture('08:30'), minutes }));
}

test('the rider makes it with exactly one minute to spare', () => {
  expect(getVerdict(buildCountdowns(4), buildWalk(3), false)).toEqual({ kind: 'onTime', leaveInMinutes: 0 });
});

test('the rider misses a vehicle that arrives as they do', () => {
  expect(getVerdict(buildCountdowns(3), buildWalk(3), false)).toEqual({ kind: 'unreachable' });
});

test('names the first later departure that the rider reaches', () => {
  expect(getVerdict(buildCountdowns(1, 3, 12, 17), buildWalk(3), false)).toMatchObject({
    kind: 'later',
    leaveInMinutes: 8,
    departure: { minutes: 12 },
  });
});

test.each([
  [30, 'later'],
  [31, 'unreachable'],
])('a later departure in %i minutes gives "%s"', (minutes, kind) => {
  expect(getVerdict(buildCountdowns(1, minutes), buildWalk(3), false).kind).toBe(kind);
});

test('a truncated list that ends before the horizon says that later vehicles are unlisted', () => {
  expect(getVerdict(buildCountdowns(1, 3), buildWalk(8), true)).toEqual({ kind: 'unlisted' });
});

test('there is no verdict without a vehicle', () => {
  expect(getVerdict([], buildWalk(3), false)).toBeNull();
});

test('a rider who leaves when told arrives one minute before the named vehicle', () => {
  const minuteLists = fc.array(fc.nat(30), { minLength: 1 }).map((values) => values.sort((a, b) => a - b));
  fc.assert(
    fc.property(minuteLists, fc.nat(40), (minuteCounts, walkMinutes) => {
      const verdict = getVerdict(buildCountdowns(...minuteCounts), buildWalk(walkMinutes), false);
      const firstReachable = minuteCounts.find((minutes) => minutes > walkMinutes);
      const arrivalMinutes =
        'leaveInMinutes' in verdict ? verdict.leaveInMinutes + walkMinutes + 1 : undefined;
      expect(arrivalMinutes).toBe(firstReachable);
    }),
    { seed: 1 },
  );
});
