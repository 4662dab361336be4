import { buildPosition, CITY_CENTER, offsetBy } from '../../test/builders/geo';
import { estimateWalk, roundToGrid } from './walk';

function estimateTestWalk({ east = 200, accuracyMeters = 10, samples = [], pace = 'normal' } = {}) {
  const position = buildPosition(CITY_CENTER, { east, accuracyMeters });
  return estimateWalk({ position, destination: CITY_CENTER, samples, pace });
}

const buildSample = (east, distance_m) => ({ ...offsetBy(CITY_CENTER, { east }), distance_m });

test('adds the straight line to the nearest sample to the walk from that sample', () => {
  expect(estimateTestWalk({ samples: [buildSample(150, 900), buildSample(210, 300)] })).toMatchObject({
    distanceMeters: 310,
    isApproximate: false,
  });
});

test('without a route, the walk is 1.3 times the straight line and approximate', () => {
  expect(estimateTestWalk()).toMatchObject({ distanceMeters: 260, isApproximate: true });
});

test.each([
  [240, 'normal', 3],
  [241, 'normal', 4],
  [300, 'slow', 5],
  [300, 'fast', 3],
])('%i m at a %s pace takes %i minutes', (distanceMeters, pace, minutes) => {
  expect(estimateTestWalk({ samples: [buildSample(200, distanceMeters)], pace }).minutes).toBe(minutes);
});

test.each([
  [39, true],
  [41, false],
])('%i m from the platform, being at the stop is %s', (east, isAtStop) => {
  expect(estimateTestWalk({ east }).isAtStop).toBe(isAtStop);
});

test('there is no walk from a position less accurate than 200 m', () => {
  expect(estimateTestWalk({ accuracyMeters: 201 })).toBeNull();
});

test('there is no walk beyond 5 km', () => {
  expect(estimateTestWalk({ east: 5010 })).toBeNull();
});

test('the grid point has three decimals', () => {
  expect(roundToGrid({ lat: 41.651498, lon: -0.881594 })).toEqual({ lat: 41.651, lon: -0.882 });
});
