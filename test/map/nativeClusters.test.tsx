import { act, fireEvent, screen } from '@testing-library/react-native';

import { NativeMapView } from '@/services/device/map/NativeMapView';
import { MAP_COLORS } from '@/theme/mapColors';

import { buildPosition, CITY_CENTER, offsetBy } from '../builders/geo';
import { createFakeServer } from '../fakes/fakeServer';
import { pressElement, renderApp } from '../renderApp';
import {
  finishAnimation,
  getMarkerIds,
  getMarkers,
  getNativeMap,
  getViewportBounds,
  onMarkerMount,
  onMarkerRender,
  onPolylineMount,
  reportCamera,
} from './mockMaps';

jest.mock('react-native-maps', () => jest.requireActual('./mockMaps'));

/** The clustering library's own copy, which is not the one that the preview uses. */
const { default: Supercluster } = jest.requireActual(
  require.resolve('supercluster', { paths: [require.resolve('react-native-map-clustering')] }),
);

const POLE_ZOOM = 16;
/** The test window has three times the area of a phone. */
const MAX_MARKER_COUNT = 400;

/** A spiral that is densest at the centre, like the city's poles. */
const POLES = Array.from({ length: 1000 }, (_, index) => ({
  id: String(index),
  number: index,
  street: 'Coso',
  lineIds: [index % 50 === 0 ? '22' : '35'],
  ...offsetBy(CITY_CENTER, {
    north: 6 * index * Math.sin(index * 2.4),
    east: 6 * index * Math.cos(index * 2.4),
  }),
}));

const LINES = Object.entries({ 22: '#002F6C', 35: '#FFDD00' }).map(([code, color]) => {
  const poles = POLES.filter(({ lineIds }) => lineIds.includes(code));
  const shape = poles.map(({ lat, lon }) => [lat, lon]);
  const direction = { dir: 0, headsign: 'Centro', poleIds: poles.map(({ id }) => id), shape };
  return { id: code, code, name: `Route ${code}`, kind: 'day', color, directions: [direction] };
});

async function renderBusMap(query = '') {
  const app = await renderApp({
    path: `/bus/map${query}`,
    server: createFakeServer({ network: { busLines: LINES, busPoles: POLES } }),
    position: buildPosition(CITY_CENTER),
    services: { MapView: NativeMapView },
  });
  await fireEvent(getNativeMap(), 'mapReady');
  return app;
}

function zoomTo(zoom) {
  return reportCamera({ ...CITY_CENTER, zoom });
}

function getClusterIds() {
  return getMarkerIds().filter((id) => id.startsWith('cluster:'));
}

afterEach(() => jest.restoreAllMocks());

test.each([10, 12.4, 13.5, 14.9, 15.1, 16.1, 18])(
  'at zoom %d, each visible pole is in exactly one marker',
  async (zoom) => {
    await renderBusMap();
    const getLeaves = jest.spyOn(Supercluster.prototype, 'getLeaves');
    await zoomTo(zoom);

    const leafIds = getLeaves.mock.results.map(({ value }) => value.map((leaf) => leaf.properties.marker.id));
    const poleIdsByClusterId = new Map(leafIds.map((ids) => [`cluster:${ids[0]}:${ids.length}`, ids]));
    const shownIds = getMarkerIds().flatMap((id) => poleIdsByClusterId.get(id) ?? id);
    const { west, south, east, north } = getViewportBounds({ ...CITY_CENTER, zoom });
    const visibleIds = POLES.filter(
      ({ lat, lon }) => lat > south && lat < north && lon > west && lon < east,
    ).map(({ id }) => id);
    expect(shownIds.filter((id) => visibleIds.includes(id)).sort((a, b) => a - b)).toEqual(visibleIds);
  },
);

test('alternating two zoom levels gives a bounded set of the same unique keys each time', async () => {
  await renderBusMap();
  const idLists = [];
  for (let count = 0; count < 40; count += 1) {
    await zoomTo(count % 2 === 0 ? 13.5 : 16.1);
    idLists.push(getMarkerIds());
  }
  idLists.forEach((ids, index) => {
    expect(ids).toEqual(idLists[index % 2]);
    expect(new Set(ids).size).toBe(ids.length);
    expect(ids.length).toBeLessThan(MAX_MARKER_COUNT);
  });
});

test('a pan does not remount the clusters that stay in view', async () => {
  await renderBusMap();
  await zoomTo(14.5);
  const previousIds = getMarkerIds();
  onMarkerMount.mockClear();
  await reportCamera({ ...offsetBy(CITY_CENTER, { east: 500 }), zoom: 14.5 });
  expect(getClusterIds().some((id) => previousIds.includes(id))).toBe(true);
  expect(onMarkerMount.mock.calls.flat().filter((id) => previousIds.includes(id))).toEqual([]);
});

test('clusters end at the pole zoom', async () => {
  await renderBusMap();
  await zoomTo(POLE_ZOOM - 0.1);
  expect(getClusterIds()).not.toEqual([]);
  await zoomTo(POLE_ZOOM + 0.01);
  expect(getClusterIds()).toEqual([]);
});

test('a linked pole opens without clusters', async () => {
  await renderBusMap('?poleId=3');
  expect(getClusterIds()).toEqual([]);
});

test('a cluster is a labelled button that zooms in until it splits', async () => {
  await renderBusMap();
  await zoomTo(12.5);
  const [cluster] = screen.getAllByRole('button', { name: /^\d+ poles\. Zoom in$/ });
  const { identifier } = cluster.props;
  await pressElement(cluster);
  await finishAnimation();
  expect(getMarkerIds()).not.toContain(identifier);
});

test('the rider and the selected pole are never clustered', async () => {
  await renderBusMap('?poleId=3');
  await zoomTo(8.5);
  expect(
    getMarkers()
      .map(({ accessibilityLabel }) => accessibilityLabel)
      .sort(),
  ).toEqual(['999 poles. Zoom in', 'Pole 3, Coso', 'Your location']);
});

test('camera moves and position fixes do not rebuild the index', async () => {
  const load = jest.spyOn(Supercluster.prototype, 'load');
  const app = await renderBusMap();
  await zoomTo(13.5);
  await app.moveTo(buildPosition(CITY_CENTER, { north: 50 }));
  await zoomTo(16.5);
  expect(load).toHaveBeenCalledTimes(1);
});

test('a position fix renders only the rider', async () => {
  const app = await renderBusMap();
  await zoomTo(13.5);
  onMarkerRender.mockClear();
  await app.moveTo(buildPosition(CITY_CENTER, { north: 50 }));
  expect(onMarkerRender.mock.calls).toEqual([['rider']]);
});

test('a line filter replaces the clusters with the poles of that line', async () => {
  await renderBusMap();
  await pressElement(screen.getByRole('radio', { name: /^Line 22/ }));
  await finishAnimation();
  expect(getMarkerIds().sort()).toEqual([...LINES[0].directions[0].poleIds, 'rider'].sort());
});

test('a camera move that ends while the index is replaced mounts no invalid cluster', async () => {
  await renderBusMap();
  const { onRegionChangeComplete } = getNativeMap().props;
  await pressElement(screen.getByRole('radio', { name: /^Line 22/ }));
  await act(() =>
    onRegionChangeComplete({
      latitude: CITY_CENTER.lat,
      longitude: CITY_CENTER.lon,
      latitudeDelta: 0.1,
      longitudeDelta: 0.1,
    }),
  );
  expect(getClusterIds()).toEqual([]);
});

test('an outline is mounted before its route, because Apple Maps draws in that order', async () => {
  await renderBusMap('?lineId=22');
  onPolylineMount.mockClear();
  await pressElement(screen.getByRole('radio', { name: /^Line 35/ }));
  expect(onPolylineMount.mock.calls.flat()).toEqual([MAP_COLORS.light.label, '#FFDD00']);
});
