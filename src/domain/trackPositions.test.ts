import * as fc from 'fast-check';

import { getTrackDistance, separateMarkers } from './trackPositions';

/** A fast section of 1,000 m in 100 s, then a slow one of 200 m in 100 s. */
const platforms = [
  { trackPos_m: 0, runningTime_s: 0 },
  { trackPos_m: 1000, runningTime_s: 100 },
  { trackPos_m: 1200, runningTime_s: 200 },
];

test.each([
  [0, 0],
  [50, 100],
  [100, 200],
  [150, 700],
  [200, 1200],
])('a tram %i s away is %i m up the track', (secondsAway, meters) => {
  expect(getTrackDistance(platforms, secondsAway)).toBe(meters);
});

test('a tram that has not left is beyond the origin', () => {
  expect(getTrackDistance(platforms, 260)).toBeGreaterThan(1200);
});

test('a later tram is never ahead of an earlier one', () => {
  fc.assert(
    fc.property(fc.integer({ min: -60, max: 1200 }), fc.nat(600), (secondsAway, gapSeconds) => {
      expect(getTrackDistance(platforms, secondsAway + gapSeconds)).toBeGreaterThanOrEqual(
        getTrackDistance(platforms, secondsAway),
      );
    }),
    { seed: 1 },
  );
});

describe('separateMarkers', () => {
  const separateOffsets = (...offsets) =>
    separateMarkers(
      offsets.map((offset) => ({ offset, width: 40 })),
      300,
    ).map(({ offset }) => offset);

  test('keeps markers that do not overlap to scale', () => {
    expect(separateOffsets(10, 100)).toEqual([10, 100]);
  });

  test('moves a bunched marker behind the one ahead', () => {
    expect(separateOffsets(10, 15)).toEqual([10, 50]);
  });

  test('keeps bunched markers at the far end inside the track', () => {
    expect(separateOffsets(250, 255)).toEqual([220, 260]);
  });
});
