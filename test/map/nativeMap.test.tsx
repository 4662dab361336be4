import { fireEvent, screen } from '@testing-library/react-native';

import { NativeMapView } from '@/services/device/map/NativeMapView';
import { REDRAW_DURATION_MS } from '@/services/device/map/NativeMarker';
import { MAP_COLORS } from '@/theme/mapColors';
import { MINUTE_MS } from '@/utils/duration';

import { renderBikeTab, SAN_MIGUEL, SITIOS, VALDESPARTERA } from '../bike/renderBikeTab';
import { buildStation } from '../builders/bike';
import { buildPosition, CITY_CENTER } from '../builders/geo';
import { advanceTime, pressButton, seedStore } from '../renderApp';
import {
  animateToRegion,
  getMarkerIds,
  getMarkers,
  getNativeMap,
  getViewportBounds,
  onMarkerMount,
  onMarkerRender,
  reportCamera,
  reportRegion,
} from './mockMaps';

jest.mock('react-native-maps', () => jest.requireActual('./mockMaps'));

/** 23 rows of 12 stations, 400 m apart, with one at the city centre. */
const STATIONS = Array.from({ length: 276 }, (_, index) =>
  buildStation(index + 1, `Station ${index + 1}`, {
    north: 400 * (Math.floor(index / 12) - 11),
    east: 400 * ((index % 12) - 6),
    bikes: 3,
  }),
);
const CENTRAL_STATION = STATIONS[11 * 12 + 6];

async function renderNativeMap({ camera = { ...CITY_CENTER, zoom: 15.5 }, ...options } = {}) {
  const app = await renderBikeTab({
    path: '/bike/map',
    stations: STATIONS,
    services: { MapView: NativeMapView },
    ...options,
  });
  await fireEvent(getNativeMap(), 'mapReady');
  if (camera) await reportCamera(camera);
  await advanceTime(REDRAW_DURATION_MS);
  animateToRegion.mockClear();
  onMarkerRender.mockClear();
  return app;
}

function getTrackedIds() {
  return getMarkers()
    .filter(({ tracksViewChanges }) => tracksViewChanges)
    .map(({ identifier }) => identifier);
}

test('only the markers within half a viewport of the edges mount', async () => {
  await renderNativeMap();
  await reportCamera({ ...CITY_CENTER, zoom: 16 });
  const { west, south, east, north } = getViewportBounds({ ...CITY_CENTER, zoom: 15 });
  const expectedIds = STATIONS.filter(
    ({ lat, lon }) => lat > south && lat < north && lon > west && lon < east,
  ).map(({ id }) => id);
  expect(getMarkerIds().sort()).toEqual([...expectedIds, 'rider'].sort());
});

test('a changed count redraws that marker only, and then it stops tracking', async () => {
  const { server } = await renderNativeMap();
  server.bikeStations = STATIONS.map((station) =>
    station === CENTRAL_STATION ? { ...station, bikes: 0 } : station,
  );

  await advanceTime(MINUTE_MS - REDRAW_DURATION_MS + 10);
  expect(getTrackedIds()).toEqual([CENTRAL_STATION.id]);

  await advanceTime(REDRAW_DURATION_MS);
  expect(getTrackedIds()).toEqual([]);
  const renderedIds = onMarkerRender.mock.calls.flat();
  expect(new Set(renderedIds)).toEqual(new Set([CENTRAL_STATION.id]));
});

test('a pan mounts the markers of the new viewport and is not echoed to the map', async () => {
  await renderNativeMap();
  await reportCamera({ ...CITY_CENTER, lat: STATIONS[6].lat, zoom: 16 });
  expect(getMarkerIds()).toContain(STATIONS[6].id);
  expect(animateToRegion).not.toHaveBeenCalled();
});

test('an empty region does not become the camera', async () => {
  const app = await renderNativeMap({ camera: null });
  await reportRegion({ latitude: 0, longitude: 0, latitudeDelta: 0, longitudeDelta: 0 });
  const position = buildPosition(CITY_CENTER, { north: 50 });
  await app.moveTo(position);
  expect(animateToRegion.mock.lastCall[0]).toMatchObject({ latitude: position.lat });
});

test('selecting a station mounts no other marker', async () => {
  await renderNativeMap();
  onMarkerMount.mockClear();
  await pressButton(`${CENTRAL_STATION.name}, 3 bikes`);
  expect(onMarkerMount.mock.calls).toEqual([[CENTRAL_STATION.id]]);
});

test('a preview shows its stations without clusters', async () => {
  await renderNativeMap({ path: '/bike', stations: [SAN_MIGUEL, SITIOS, VALDESPARTERA] });
  expect(getMarkerIds().sort()).toEqual([SAN_MIGUEL.id, SITIOS.id, VALDESPARTERA.id, 'rider'].sort());
});

test('a refresh of the counts does not move a preview', async () => {
  const { server } = await renderNativeMap({ path: '/bike' });
  server.bikeStations = STATIONS.map((station) => ({ ...station, bikes: 4 }));
  await advanceTime(MINUTE_MS);
  expect(animateToRegion).not.toHaveBeenCalled();
});

test('the recentre button animates the map to the rider', async () => {
  await renderNativeMap();
  await reportCamera({ ...CITY_CENTER, lat: STATIONS[6].lat, zoom: 16 });
  await pressButton('Centre on my location');
  expect(animateToRegion.mock.calls).toMatchObject([
    [{ latitude: CITY_CENTER.lat, longitude: CITY_CENTER.lon }, expect.any(Number)],
  ]);
});

test('a marker is a labelled button that selects its station', async () => {
  await renderNativeMap();
  await pressButton(`${CENTRAL_STATION.name}, 3 bikes`);
  expect(screen.getByText(CENTRAL_STATION.name)).toBeOnTheScreen();
});

test("the provider's own location service stays off", async () => {
  await renderNativeMap();
  expect(getNativeMap()).toHaveProp('showsUserLocation', false);
});

test('the dark theme applies to both providers', async () => {
  await seedStore('settings', { theme: 'dark' });
  await renderNativeMap();
  const { userInterfaceStyle, customMapStyle } = getNativeMap().props;
  expect(userInterfaceStyle).toBe('dark');
  expect(customMapStyle[0].stylers).toEqual([{ color: MAP_COLORS.dark.land }]);
});
