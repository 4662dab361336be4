import { CITY_CENTER, offsetBy } from '../../test/builders/geo';
import { getBounds } from './mapCamera';
import { createClusterIndex, getVisibleGroups } from './mapClusters';

const SIZE = { width: 390, height: 844 };
const POLE_ZOOM = 16;

/** A spiral that is densest at the centre, like the city's poles. */
const POLES = Array.from({ length: 1000 }, (_, index) => ({
  id: String(index),
  ...offsetBy(CITY_CENTER, {
    north: 6 * index * Math.sin(index * 2.4),
    east: 6 * index * Math.cos(index * 2.4),
  }),
}));
const index = createClusterIndex(POLES, POLE_ZOOM);

const getGroups = (zoom) => getVisibleGroups(index, { ...CITY_CENTER, zoom }, SIZE);
const getKeys = (groups) => groups.map((group) => (group.kind === 'item' ? group.item.id : group.id));
const getItems = (group) => (group.kind === 'item' ? [group.item] : group.items);

describe.each([10, 12.4, 13.5, 14.49, 15, 16, 18])('at zoom %d', (zoom) => {
  test('each visible pole is in exactly one marker', () => {
    const { west, south, east, north } = getBounds({ ...CITY_CENTER, zoom }, SIZE);
    const isVisible = ({ lat, lon }) => lat > south && lat < north && lon > west && lon < east;
    const shownIds = getGroups(zoom)
      .flatMap(getItems)
      .filter(isVisible)
      .map(({ id }) => id);
    expect(shownIds.sort((a, b) => a - b)).toEqual(POLES.filter(isVisible).map(({ id }) => id));
  });

  test('the keys are unique and their number is bounded', () => {
    const keys = getKeys(getGroups(zoom));
    expect(new Set(keys).size).toBe(keys.length);
    expect(keys.length).toBeLessThan(200);
  });
});

test('alternating two zoom levels gives the same keys each time', () => {
  const firstKeys = [getKeys(getGroups(13)), getKeys(getGroups(15))];
  for (let count = 0; count < 20; count += 1) {
    expect([getKeys(getGroups(13)), getKeys(getGroups(15))]).toEqual(firstKeys);
  }
});

test('a cluster is gone at its expansion zoom', () => {
  const cluster = getGroups(13).find(({ kind }) => kind === 'cluster');
  const groups = getVisibleGroups(index, { ...cluster, zoom: cluster.expansionZoom }, SIZE);
  expect(getKeys(groups)).not.toContain(cluster.id);
});

test('a zoom reported just below the pole zoom has no clusters', () => {
  expect(getGroups(POLE_ZOOM - 0.01).filter(({ kind }) => kind === 'cluster')).toEqual([]);
});

test('no items give no markers', () => {
  expect(getVisibleGroups(createClusterIndex([], POLE_ZOOM), { ...CITY_CENTER, zoom: 13 }, SIZE)).toEqual([]);
});
