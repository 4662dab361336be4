import { BUS_LINES, BUS_NETWORK, buildSavedLines, getPole } from '../../test/builders/bus';
import { CITY_CENTER, offsetBy } from '../../test/builders/geo';
import { toInstantMs } from '../../test/builders/time';
import {
  findOppositeRoute,
  getBusCandidates,
  getDirectionName,
  getNearbySavedLines,
  indexBusNetwork,
  isNightTime,
} from './busLines';

const network = indexBusNetwork(BUS_NETWORK);

test.each([
  ['23:59', false],
  ['00:00', true],
  ['04:59', true],
  ['05:00', false],
])('at %s in the city, night time is %s', (cityTime, isNight) => {
  expect(isNightTime(toInstantMs(cityTime))).toBe(isNight);
});

describe('the candidates for the nearest pole', () => {
  test('include a night-only pole only at night', () => {
    expect(getBusCandidates(network, false)).not.toContain(getPole('12'));
    expect(getBusCandidates(network, true)).toContain(getPole('12'));
  });

  test('leave out a pole where buses only arrive', () => {
    expect(getBusCandidates(network, true)).not.toContain(getPole('13'));
  });
});

describe('the opposite route', () => {
  test('is at the pole nearest to a rider close by', () => {
    const position = offsetBy(getPole('10'), { north: -450 });
    expect(findOppositeRoute(network, { poleId: '10', lineId: '35', dir: 0 }, position).poleId).toBe('5070');
  });

  test('is next to the pole when the rider is elsewhere', () => {
    expect(findOppositeRoute(network, { poleId: '10', lineId: '35', dir: 0 }, getPole('20')).poleId).toBe(
      '11',
    );
  });

  test('is never at the terminus, where that direction ends', () => {
    expect(findOppositeRoute(network, { poleId: '507', lineId: '35', dir: 0 }, null)).toEqual({
      poleId: '5070',
      lineId: '35',
      dir: 1,
    });
  });

  test.each([
    ['a loop', { lineId: 'Ci3', dir: 0 }],
    ['an unknown direction', { lineId: '35', dir: null }],
    ['a code outside the network', { lineId: 'EM3', dir: 0 }],
  ])('does not exist for %s', (_description, route) => {
    expect(findOppositeRoute(network, { poleId: '10', ...route }, null)).toBeNull();
  });
});

describe('the saved lines nearby', () => {
  function getLineIds(savedLines, { origin = CITY_CENTER, isNight = false } = {}) {
    return getNearbySavedLines(network, savedLines, origin, isNight).map(({ line }) => line.id);
  }

  test('are the three closest, in the saved order', () => {
    expect(getLineIds(buildSavedLines('Ci3', '35', 'N1', '21'), { isNight: true })).toEqual([
      '35',
      'N1',
      '21',
    ]);
  });

  test('leave out a withdrawn line, and a night line by day', () => {
    expect(getLineIds(buildSavedLines('24', 'N1', '21'))).toEqual(['21']);
  });

  test('leave out a line beyond walking range', () => {
    expect(getLineIds(buildSavedLines('21'), { origin: offsetBy(CITY_CENTER, { north: 6000 }) })).toEqual([]);
  });

  test('fall back to the first direction when the remembered one is gone', () => {
    const [{ direction }] = getNearbySavedLines(
      network,
      [{ lineId: 'Ci3', lastDir: 1, order: 0 }],
      CITY_CENTER,
      false,
    );
    expect(direction.dir).toBe(0);
  });
});

test('directions that share a headsign are named after their last pole', () => {
  const directions = BUS_LINES[0].directions.map((direction) => ({ ...direction, headsign: 'Búho' }));
  const line = { ...BUS_LINES[0], directions };
  expect(directions.map((direction) => getDirectionName(network, line, direction))).toEqual([
    'Las Fuentes',
    'Bombarda',
  ]);
});
