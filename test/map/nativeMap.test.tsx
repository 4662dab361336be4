import { fireEvent, screen } from '@testing-library/react-native';

import { NativeMapView } from '@/services/device/map/NativeMapView';
import { REDRAW_DURATION_MS } from '@/services/device/map/NativeMarker';
import { MAP_COLORS } from '@/theme/mapColors';
import { MINUTE_MS } from '@/utils/duration';

import { renderBikeTab } from '../bike/renderBikeTab';
import { buildStation } from '../builders/bike';
import { CITY_CENTER } from '../builders/geo';
import { advanceTime, pressButton, seedStore } from '../renderApp';

const mockAnimateToRegion = jest.fn();
const mockRenderMarker = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: function MockMapView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
      return <View testID="native-map" {...props} />;
    },
    Marker(props) {
      mockRenderMarker(props);
      return <View testID="native-marker" {...props} />;
    },
    Polyline: View,
  };
});

/** 23 rows of 12 stations, 400 m apart, with one at the city centre. */
const STATIONS = Array.from({ length: 276 }, (_, index) =>
  buildStation(index + 1, `Station ${index + 1}`, {
    north: 400 * (Math.floor(index / 12) - 11),
    east: 400 * ((index % 12) - 6),
    bikes: 3,
  }),
);
const CENTRAL_STATION = STATIONS[11 * 12 + 6];

async function renderNativeMap() {
  const app = await renderBikeTab({
    path: '/bike/map',
    stations: STATIONS,
    services: { MapView: NativeMapView },
  });
  await fireEvent(screen.getByTestId('native-map'), 'mapReady');
  await advanceTime(REDRAW_DURATION_MS);
  mockAnimateToRegion.mockClear();
  mockRenderMarker.mockClear();
  return app;
}

function getMarkers() {
  return screen.getAllByTestId('native-marker').map(({ props }) => props);
}

function getTrackedIds() {
  return getMarkers()
    .filter(({ tracksViewChanges }) => tracksViewChanges)
    .map(({ identifier }) => identifier);
}

async function panTo(region) {
  await fireEvent(screen.getByTestId('native-map'), 'regionChangeComplete', {
    latitude: CITY_CENTER.lat,
    longitude: CITY_CENTER.lon,
    latitudeDelta: 0.03,
    longitudeDelta: 0.02,
    ...region,
  });
}

test('only the markers around the viewport mount', async () => {
  await renderNativeMap();
  const ids = getMarkers().map(({ identifier }) => identifier);
  expect(ids).toContain(CENTRAL_STATION.id);
  expect(ids.length).toBeLessThan(STATIONS.length / 2);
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
  const renderedIds = mockRenderMarker.mock.calls.map(([{ identifier }]) => identifier);
  expect(new Set(renderedIds)).toEqual(new Set([CENTRAL_STATION.id]));
});

test('a pan mounts the markers of the new viewport and is not echoed to the map', async () => {
  await renderNativeMap();
  await panTo({ latitude: STATIONS[6].lat });
  expect(getMarkers().map(({ identifier }) => identifier)).toContain(STATIONS[6].id);
  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});

test('an empty region does not move the camera', async () => {
  await renderNativeMap();
  await panTo({ latitude: 0, longitude: 0, latitudeDelta: 0, longitudeDelta: 0 });
  expect(getMarkers().map(({ identifier }) => identifier)).toContain(CENTRAL_STATION.id);
});

test('the recentre button animates the map to the rider', async () => {
  await renderNativeMap();
  await panTo({ latitude: STATIONS[6].lat });
  await pressButton('Centre on my location');
  expect(mockAnimateToRegion.mock.calls).toMatchObject([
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
  expect(screen.getByTestId('native-map')).toHaveProp('showsUserLocation', false);
});

test('the dark theme applies to both providers', async () => {
  await seedStore('settings', { theme: 'dark' });
  await renderNativeMap();
  const { userInterfaceStyle, customMapStyle } = screen.getByTestId('native-map').props;
  expect(userInterfaceStyle).toBe('dark');
  expect(customMapStyle[0].stylers).toEqual([{ color: MAP_COLORS.dark.land }]);
});
