import AsyncStorage from '@react-native-async-storage/async-storage';

import { SNAPSHOT_KEY } from '@/widgets/snapshotTypes';

import { buildStation, serveStations } from '../builders/bike';
import { buildPosition, CITY_CENTER, offsetBy } from '../builders/geo';
import { toIsoInstant } from '../builders/time';
import { createFakeServer } from '../fakes/fakeServer';
import { renderApp, seedStore } from '../renderApp';

export const [SAN_MIGUEL, LOS_SITIOS] = [
  buildStation(16, 'Plaza San Miguel', { east: 100, bikes: 1 }),
  buildStation(17, 'Los Sitios', { east: 900, bikes: 5, docks: 14 }),
];

export const [DON_JAIME, HERNAN_CORTES, LAST_POLE] = ['Don Jaime I', 'Hernán Cortés', 'Parque Goya'].map(
  (street, index) => ({
    id: String(501 + index),
    number: 501 + index,
    street,
    lineIds: ['21', '35'],
    ...offsetBy(CITY_CENTER, { east: 50 + index * 700 }),
  }),
);

const BUS_POLES = [DON_JAIME, HERNAN_CORTES, LAST_POLE];
const BUS_LINES = ['21', '35'].map((code) => ({
  id: code,
  code,
  name: `Line ${code}`,
  kind: 'day',
  color: '#002F6C',
  directions: [{ dir: 0, headsign: LAST_POLE.street, poleIds: BUS_POLES.map(({ id }) => id), shape: [] }],
}));

/** At every pole, line 21 arrives at 08:32 and line 35 at 08:34 and 08:45. */
export function createWidgetServer(options = {}) {
  const server = createFakeServer({ network: { busLines: BUS_LINES, busPoles: BUS_POLES }, ...options });
  server.handlers['GET /bus/estimates'] = ({ query }) => ({
    fetchedAt: server.getIsoTime(),
    hasSourceError: false,
    estimates: Object.entries({ 21: ['08:32'], 35: ['08:34', '08:45'] }).map(([lineId, times]) => ({
      poleId: query.poleId,
      lineId,
      dir: 0,
      destination: LAST_POLE.street,
      etas: times.map(toIsoInstant),
      source: 'live',
      fetchedAt: server.getIsoTime(),
    })),
  });
  return serveStations(server, [SAN_MIGUEL, LOS_SITIOS]);
}

/** Nearest to Plaza España, Don Jaime I and Plaza San Miguel. */
export const POSITION = buildPosition(CITY_CENTER, { east: 123, north: 17 });

export function renderWidgetApp(options = {}) {
  return renderApp({ server: createWidgetServer(), position: POSITION, ...options });
}

export async function seedTarget(mode, { id, name }, widgetId = mode) {
  await seedStore('widgets', { configs: [{ mode, widgetId, target: id, name }] });
}

export async function readDocument(key) {
  return JSON.parse(await AsyncStorage.getItem(key));
}

export async function readModeSnapshot(mode) {
  return (await readDocument(SNAPSHOT_KEY)).modes.find((candidate) => candidate.mode === mode);
}
