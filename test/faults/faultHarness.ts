import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { createApiClient } from '@/services/apiClient';
import { createRouteService } from '@/services/routeService';

import { STATIONS } from '../bike/renderBikeTab';
import { serveStations } from '../builders/bike';
import { buildSavedLines, BUS_RIDER_POSITION, createBusServer } from '../builders/bus';
import { buildPin, buildTramArrival, PLAZA_ESPANA } from '../builders/tram';
import { ESTIMATES } from '../bus/renderBus';
import { pressElement, renderApp, seedStore } from '../renderApp';

export const RIDER_DATA = {
  pins: [buildPin(PLAZA_ESPANA, BUS_RIDER_POSITION)],
  lines: buildSavedLines('35'),
};

/** What `readTabs` finds when every tab has its figures. */
export const TABS_WITH_FIGURES = { Tram: true, Bus: true, Bike: true };

const FIGURE_LABELS = {
  Tram: /to Mago de Oz in \d+ minutes/,
  Bus: /^Bus 35 to Parque Goya in \d+ minutes/,
  Bike: /8 bikes/,
};

/** A fake server with all three modes, timetables and walks. */
export function createCityServer() {
  const server = serveStations(createBusServer(ESTIMATES), STATIONS);
  server.tramArrivals = [buildTramArrival('08:39')];
  server.handlers['GET /walk'] = ({ query }) => ({
    distance_m: 150,
    samples: [{ lat: Number(query.fromLat), lon: Number(query.fromLon), distance_m: 150 }],
  });
  return server;
}

/** Launches the app for a rider with a pin and a saved line. Walks go through the API client too. */
export async function renderCity({ server = createCityServer(), services, ...options } = {}) {
  await seedStore('pins', { pins: RIDER_DATA.pins });
  await seedStore('savedLines', { lines: RIDER_DATA.lines });
  const route = createRouteService(createApiClient({ baseUrl: 'http://127.0.0.1', fetch: server.fetch }));
  return renderApp({ server, position: BUS_RIDER_POSITION, services: { route, ...services }, ...options });
}

export async function openTab(name) {
  // The tab bar is last in the tree. Its buttons have a label of their own only on iOS.
  await pressElement(screen.getAllByText(name).at(-1));
}

/** Opens each tab and reports whether it shows figures. Throws when the app has crashed. */
export async function readTabs() {
  const hasFiguresByTab = {};
  for (const [name, label] of Object.entries(FIGURE_LABELS)) {
    await openTab(name);
    hasFiguresByTab[name] = screen.queryAllByLabelText(label).length > 0;
  }
  return hasFiguresByTab;
}

export async function readStoredRiderData() {
  const entries = await AsyncStorage.multiGet(['cierzo.pins', 'cierzo.savedLines']);
  return Object.assign({}, ...entries.map(([, json]) => JSON.parse(json).state));
}

export async function getCacheKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('cierzo.cache'));
}
