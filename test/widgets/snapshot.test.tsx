import { getCatalogKey, SNAPSHOT_KEY } from '@/widgets/snapshotTypes';

import { buildPosition } from '../builders/geo';
import { toInstantMs } from '../builders/time';
import { buildPin, buildTramArrival, GRAN_VIA, MAGO_DE_OZ, PLAZA_ESPANA } from '../builders/tram';
import { createFakeLocation } from '../fakes/fakeDevice';
import { advanceTime, seedStore, setAppState } from '../renderApp';
import {
  createWidgetServer,
  DON_JAIME,
  LOS_SITIOS,
  POSITION,
  readDocument,
  readModeSnapshot,
  renderWidgetApp,
  SAN_MIGUEL,
  seedTarget,
} from './widgetFixtures';

const FIVE_MINUTES_MS = 5 * 60_000;

function toTramShortcut({ id, name }) {
  return { mode: 'tram', id, name };
}

test('every mode has a nearest item although only the Tram tab was opened', async () => {
  await renderWidgetApp();
  const { modes } = await readDocument(SNAPSHOT_KEY);
  expect(modes.map(({ nearestId }) => nearestId)).toEqual([PLAZA_ESPANA.id, DON_JAIME.id, SAN_MIGUEL.id]);
});

test('the nearest follows the rider', async () => {
  const app = await renderWidgetApp();
  await app.moveTo(buildPosition(LOS_SITIOS));
  expect((await readModeSnapshot('bike')).nearestId).toBe(LOS_SITIOS.id);
});

test('the nearest survives the loss of the position in the background', async () => {
  await renderWidgetApp();
  await setAppState('background');
  expect((await readModeSnapshot('bike')).nearestId).toBe(SAN_MIGUEL.id);
});

test('a station that is out of service is never the nearest', async () => {
  const server = createWidgetServer();
  server.bikeStations = [{ ...SAN_MIGUEL, status: 'out_of_service' }, LOS_SITIOS];
  await renderWidgetApp({ server });
  expect((await readModeSnapshot('bike')).nearestId).toBe(LOS_SITIOS.id);
});

test('a pinned stop replaces the nearest', async () => {
  await seedStore('pins', { pins: [buildPin(GRAN_VIA, POSITION)] });
  await renderWidgetApp();
  expect((await readModeSnapshot('tram')).nearestId).toBe(GRAN_VIA.id);
});

test('without location the last pick replaces the nearest', async () => {
  await seedStore('shortcuts', { recents: [toTramShortcut(MAGO_DE_OZ)] });
  await renderWidgetApp({ location: createFakeLocation({ permission: 'denied' }) });
  expect((await readModeSnapshot('tram')).nearestId).toBe(MAGO_DE_OZ.id);
});

test("no document holds the rider's position or a pin's", async () => {
  await seedStore('pins', { pins: [buildPin(GRAN_VIA, POSITION)] });
  const { services } = await renderWidgetApp();
  const written = services.widgets.writeDocument.mock.calls.join();
  expect(written).not.toContain(POSITION.lat.toFixed(5));
  expect(written).not.toContain(POSITION.lon.toFixed(5));
});

test('favourites come before recents, then pinned targets', async () => {
  await seedStore('shortcuts', {
    favorites: [toTramShortcut(GRAN_VIA)],
    recents: [toTramShortcut(MAGO_DE_OZ)],
  });
  await seedTarget('tram', PLAZA_ESPANA);
  await renderWidgetApp();
  const { shortcuts } = await readModeSnapshot('tram');
  expect(shortcuts.map(({ name }) => name)).toEqual(['Gran Vía', 'Mago de Oz', 'Plaza España']);
});

test('polling the arrivals writes and reloads nothing', async () => {
  const { widgets } = (await renderWidgetApp()).services;
  widgets.writeDocument.mockClear();
  widgets.reloadWidgets.mockClear();
  await advanceTime(FIVE_MINUTES_MS);
  expect(widgets.writeDocument).not.toHaveBeenCalled();
  expect(widgets.reloadWidgets).not.toHaveBeenCalled();
});

test('a change of bike counts does not serialise the catalog again', async () => {
  const { server, services } = await renderWidgetApp({ path: '/bike' });
  const readSpy = jest.spyOn(services.widgets, 'readDocument');
  server.bikeStations = [{ ...SAN_MIGUEL, bikes: 9 }, LOS_SITIOS];
  await advanceTime(FIVE_MINUTES_MS);
  expect(readSpy).not.toHaveBeenCalled();
});

test('a restart does not rewrite an unchanged catalog', async () => {
  const app = await renderWidgetApp();
  app.services.widgets.writeDocument.mockClear();
  await app.restart();
  expect(app.services.widgets.writeDocument).not.toHaveBeenCalledWith(
    getCatalogKey('bus'),
    expect.anything(),
  );
});

test('the widgets cause one request for the station list and no polling', async () => {
  const { server } = await renderWidgetApp();
  await advanceTime(FIVE_MINUTES_MS);
  expect(server.getRequests('/bike/stations')).toHaveLength(1);
  expect(server.getRequests('/bus/estimates')).toHaveLength(0);
});

test('leaving the app publishes the last figures with absolute times', async () => {
  await renderWidgetApp({ server: createWidgetServer({ tramArrivals: [buildTramArrival('08:36')] }) });
  await advanceTime(60_000);
  await setAppState('background');
  expect((await readModeSnapshot('tram')).figures).toMatchObject([
    {
      itemId: PLAZA_ESPANA.id,
      fetchedAtMs: toInstantMs('08:31'),
      departures: [{ etaMs: toInstantMs('08:36') }],
    },
  ]);
});

test('the labels keep their placeholders in the chosen language', async () => {
  await seedStore('settings', { language: 'es' });
  await renderWidgetApp();
  expect((await readModeSnapshot('bus')).labels).toMatchObject({
    asOf: 'datos: {{time}}',
    spokenVehicle: 'Autobús {{line}} a {{destination}}',
    spokenMinutes: { one: 'en {{count}} minuto', other: 'en {{count}} minutos' },
    spokenProjectedMinutes: { other: 'en aproximadamente {{count}} minutos' },
  });
});
