import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { CITY_CAMERA } from '@/domain/mapCamera';

import { buildPosition, CITY_CENTER, offsetBy } from '../builders/geo';
import { createFakeServer } from '../fakes/fakeServer';
import { getHeading } from '../queries';
import { pressButton, pressElement, renderApp, seedStore } from '../renderApp';
import { getMapProps, getMarkerLabels, moveCamera } from './mapActions';

const POLES = [
  { number: 1, street: 'Coso 10', lineIds: ['22'], ...offsetBy(CITY_CENTER, { north: 300 }) },
  { number: 2, street: 'Coso 11', lineIds: ['35'], ...offsetBy(CITY_CENTER, { north: 300, east: 25 }) },
  { number: 3, street: 'Don Jaime I', lineIds: ['22', '35'], ...offsetBy(CITY_CENTER, { north: -400 }) },
].map((pole) => ({ id: String(pole.number), ...pole }));

const LINES = Object.entries({ 22: '#006F45', 35: '#1F4E9E' }).map(([code, color]) => {
  const poles = POLES.filter(({ lineIds }) => lineIds.includes(code));
  const shape = poles.map(({ lat, lon }) => [lat, lon]);
  const direction = { dir: 0, headsign: 'Centro', poleIds: poles.map(({ id }) => id), shape };
  return { id: code, code, name: `Route ${code}`, kind: 'day', color, directions: [direction] };
});

function renderBusMap({ query = '', ...options } = {}) {
  const server = createFakeServer({ network: { busLines: LINES, busPoles: POLES } });
  return renderApp({ path: `/bus/map${query}`, server, position: buildPosition(CITY_CENTER), ...options });
}

function getRouteColors() {
  return getMapProps().routes.map(({ color }) => color);
}

test('every line is drawn in its colour', async () => {
  await renderBusMap();
  expect(getRouteColors().sort()).toEqual(['#006F45', '#1F4E9E']);
});

test('pressing a cluster zooms in to its poles', async () => {
  await renderBusMap();
  await pressButton('2 poles. Zoom in');
  expect(getMarkerLabels()).toEqual(expect.arrayContaining(['Pole 1, Coso 10', 'Pole 2, Coso 11']));
});

test('pressing a pole opens its board', async () => {
  await renderBusMap();
  await pressButton('Pole 3, Don Jaime I');
  expect(getHeading(/Pole 3/)).toBeOnTheScreen();
});

test('a double tap on a pole opens one board', async () => {
  await renderBusMap();
  const { markers, onMarkerPress } = getMapProps();
  const marker = markers.find(({ id }) => id === '3');
  await act(() => onMarkerPress(marker));
  await act(() => onMarkerPress(marker));
  await act(() => router.back());
  expect(screen.getByRole('radio', { name: 'All lines' })).toBeOnTheScreen();
});

test('a line chip leaves only the route and the poles of that line', async () => {
  await renderBusMap();
  await pressElement(screen.getByRole('radio', { name: /^Line 35/ }));
  expect(getRouteColors()).toEqual(['#1F4E9E']);
  expect(getMarkerLabels().sort()).toEqual(['Pole 2, Coso 11', 'Pole 3, Don Jaime I', 'Your location']);
});

test('"All lines" clears the filter of a linked line', async () => {
  await renderBusMap({ query: '?lineId=35' });
  expect(screen.getByRole('radio', { name: /^Line 35/ })).toBeChecked();
  await pressElement(screen.getByRole('radio', { name: 'All lines' }));
  expect(getRouteColors()).toHaveLength(2);
});

test('saved lines lead the chips', async () => {
  await seedStore('savedLines', { lines: [{ lineId: '35', lastDir: 0, order: 1 }] });
  await renderBusMap();
  expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName(/^Line 35/);
});

test('a linked pole is centred and marked', async () => {
  await renderBusMap({ query: '?poleId=2' });
  const { camera, markers } = getMapProps();
  expect(camera).toMatchObject({ lat: POLES[1].lat, lon: POLES[1].lon });
  expect(markers.filter(({ isSelected }) => isSelected)).toMatchObject([{ id: '2' }]);
});

test('an unknown line or pole in a link shows the whole network', async () => {
  await renderBusMap({ query: '?lineId=99&poleId=9999' });
  expect(screen.getByRole('radio', { name: 'All lines' })).toBeChecked();
});

test('the recentre button returns to the rider', async () => {
  await renderBusMap();
  await moveCamera({ lat: 41.7 });
  await pressButton('Centre on my location');
  expect(getMapProps().camera).toMatchObject(CITY_CENTER);
});

test('a rider far from the city gets the city', async () => {
  await renderBusMap({ position: buildPosition(CITY_CENTER, { north: 70_000 }) });
  expect(getMapProps().camera).toEqual(CITY_CAMERA);
});
