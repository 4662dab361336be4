import { buildPosition, CITY_CENTER, offsetBy } from '../../test/builders/geo';
import { buildPin } from '../../test/builders/tram';
import { chooseItem, findNearestId } from './selection';

function buildCandidates(metersToA, metersToB) {
  return [
    { id: 'A', ...offsetBy(CITY_CENTER, { north: metersToA }) },
    { id: 'B', ...offsetBy(CITY_CENTER, { north: -metersToB }) },
  ];
}

function chooseTestItem(overrides) {
  return chooseItem({
    manualId: null,
    position: buildPosition(CITY_CENTER),
    candidates: buildCandidates(100, 140),
    pins: [],
    currentNearestId: null,
    previousId: null,
    ...overrides,
  });
}

const buildPinAt = (id, east) => buildPin({ id }, offsetBy(CITY_CENTER, { east }));

test('the nearest item changes only when another is 20 m closer', () => {
  let nearestId = null;
  const sequence = [
    [100, 104],
    [105, 99],
    [101, 103],
    [160, 44],
  ].map((distances) => (nearestId = findNearestId(CITY_CENTER, buildCandidates(...distances), nearestId)));
  expect(sequence).toEqual(['A', 'A', 'A', 'B']);
});

test('a manual pick wins over a pin', () => {
  expect(chooseTestItem({ manualId: 'A', pins: [buildPinAt('B', 0)] }).reason.kind).toBe('manual');
});

test.each([
  [249, 'B'],
  [251, 'A'],
])('with a pin for B %i m away, the choice is %s', (east, expectedId) => {
  expect(chooseTestItem({ pins: [buildPinAt('B', east)] }).id).toBe(expectedId);
});

test('the closest of two pins wins', () => {
  expect(chooseTestItem({ pins: [buildPinAt('A', 200), buildPinAt('B', 90)] }).id).toBe('B');
});

test('a pin whose stop left the network is skipped', () => {
  expect(chooseTestItem({ pins: [buildPinAt('removed', 0)] })).toEqual({
    id: 'A',
    reason: { kind: 'nearest' },
  });
});

test('an imprecise position does not activate a pin', () => {
  const position = buildPosition(CITY_CENTER, { accuracyMeters: 2500 });
  expect(chooseTestItem({ position, pins: [buildPinAt('B', 0)] }).reason.kind).toBe('nearest');
});
