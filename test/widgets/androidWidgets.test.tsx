import { act, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { WidgetConfigurationRoot } from '@/components/widgets/WidgetConfigurationRoot';
import { setWidgetTarget, useWidgetStore } from '@/stores/widgetStore';
import { handleWidgetTask } from '@/widgets/android/handleWidgetTask';

import { toInstantMs, toIsoInstant } from '../builders/time';
import { buildTramArrival, MAGO_DE_OZ } from '../builders/tram';
import { createFakeLocation } from '../fakes/fakeDevice';
import { flushPendingWork, pressButton, seedStore, setAppState } from '../renderApp';
import { buildWidgetInfo, drawAndroidWidget } from './androidWidget';
import { createWidgetServer, LOS_SITIOS, renderWidgetApp, SAN_MIGUEL, seedTarget } from './widgetFixtures';

const WIDE = { width: 350 };

/** Opens the app at 08:00 and leaves it. */
async function publishTramArrivals(tramArrivals) {
  const { server } = await renderWidgetApp({ now: '08:00', server: createWidgetServer({ tramArrivals }) });
  await setAppState('background');
  return server;
}

async function drawOfflineAt(cityTime, server) {
  server.isReachable = false;
  jest.setSystemTime(toInstantMs(cityTime));
  return drawAndroidWidget(server, 'tram');
}

describe('departures', () => {
  test('the clock time leads and the minutes are dated', async () => {
    const server = await publishTramArrivals([buildTramArrival('08:06')]);
    expect(await drawAndroidWidget(server, 'tram')).toMatchObject({
      texts: ['Plaza España', 'To Mago de Oz', '08:06', '6 min at 08:00', 'as of 08:00'],
      hasRefreshAction: true,
    });
  });

  test('the spoken label has the arrival time and no undated minutes', async () => {
    const server = await publishTramArrivals([buildTramArrival('08:06')]);
    expect((await drawAndroidWidget(server, 'tram')).spokenLabel).toBe(
      'Plaza España. Tram to Mago de Oz. Arrives at 08:06. as of 08:00',
    );
  });

  test("the server's figures replace the snapshot's", async () => {
    const server = await publishTramArrivals([buildTramArrival('08:06')]);
    server.tramArrivals = [buildTramArrival('08:09', { source: 'projected' })];
    expect((await drawAndroidWidget(server, 'tram')).texts).toContain('~08:09');
  });

  test('the request names the stop and nothing else', async () => {
    const server = await publishTramArrivals([]);
    server.requests = [];
    await drawAndroidWidget(server, 'tram');
    expect(server.requests.map(({ url }) => url)).toEqual(['http://127.0.0.1/tram/arrivals?stopId=1301']);
  });

  test("offline, a departed tram is dropped and the next keeps the snapshot's time", async () => {
    const server = await publishTramArrivals([buildTramArrival('08:03'), buildTramArrival('08:10')]);
    const { texts } = await drawOfflineAt('08:05', server);
    expect(texts).toEqual(['Plaza España', 'To Mago de Oz', '08:10', '5 min at 08:05', 'as of 08:00']);
  });

  test('offline, a refresh prompt replaces the figures after the last listed tram', async () => {
    const server = await publishTramArrivals([buildTramArrival('08:03'), buildTramArrival('08:10')]);
    const { texts } = await drawOfflineAt('08:20', server);
    expect(texts).toEqual(['Plaza España', 'Refresh for current data', 'Refresh']);
  });

  test('an empty list means no service for an hour', async () => {
    const server = await publishTramArrivals([]);
    expect((await drawOfflineAt('09:00', server)).texts).toContain('No trams expected');
    expect((await drawOfflineAt('09:01', server)).texts).toContain('Refresh for current data');
  });

  test('a wide widget shows both directions, the remembered one first', async () => {
    const history = [{ stopId: '1301', direction: 'B', count: 3, lastUsed: '2027-01-14T08:00:00Z' }];
    await seedStore('directions', { history });
    const server = await publishTramArrivals([
      buildTramArrival('08:02'),
      buildTramArrival('08:07', { direction: 'B' }),
    ]);
    const { texts } = await drawAndroidWidget(server, 'tram', WIDE);
    expect(texts.filter((text) => text.startsWith('To '))).toEqual([
      'To Avenida de la Academia',
      'To Mago de Oz',
    ]);
  });

  test('a tram that ends its trip at the stop is not shown', async () => {
    await seedTarget('tram', MAGO_DE_OZ);
    const server = await publishTramArrivals([buildTramArrival('08:02', { stop: MAGO_DE_OZ })]);
    expect((await drawAndroidWidget(server, 'tram')).texts).toContain('No trams expected');
  });

  test('the soonest bus comes first', async () => {
    const { server } = await renderWidgetApp();
    expect((await drawAndroidWidget(server, 'bus')).texts).toContain('21 · Parque Goya');
  });

  test('a bus projected from an older response is dated by that response', async () => {
    const { server } = await renderWidgetApp();
    const getEstimates = server.handlers['GET /bus/estimates'];
    server.handlers['GET /bus/estimates'] = (request) => {
      const response = getEstimates(request);
      Object.assign(response.estimates[0], { source: 'projected', fetchedAt: toIsoInstant('08:27') });
      return response;
    };
    expect((await drawAndroidWidget(server, 'bus')).texts).toContain('as of 08:27');
  });

  test('a saved line comes before a sooner bus', async () => {
    await seedStore('savedLines', { lines: [{ lineId: '35', lastDir: 0, order: 1 }] });
    const { server } = await renderWidgetApp();
    expect((await drawAndroidWidget(server, 'bus')).texts).toContain('35 · Parque Goya');
  });
});

describe('stations', () => {
  test('the counts are dated', async () => {
    const { server } = await renderWidgetApp();
    const { texts } = await drawAndroidWidget(server, 'bike');
    expect(texts).toEqual(['Plaza San Miguel', '1', 'bike', '11 docks', 'as of 08:30']);
  });

  test('a pinned station that is out of service says so', async () => {
    await seedTarget('bike', LOS_SITIOS);
    const { server } = await renderWidgetApp();
    server.bikeStations = [SAN_MIGUEL, { ...LOS_SITIOS, status: 'out_of_service' }];
    expect((await drawAndroidWidget(server, 'bike')).texts).toEqual([
      'Los Sitios',
      'Out of service',
      'as of 08:30',
    ]);
  });

  test('a pinned station that left the network keeps its name', async () => {
    await seedTarget('bike', { id: '999', name: 'Calle Vieja' });
    const { server } = await renderWidgetApp();
    expect((await drawAndroidWidget(server, 'bike')).texts).toEqual(['Calle Vieja', 'No longer available']);
  });
});

describe('set-up', () => {
  test('before the first launch the widget asks to open the app', async () => {
    expect(await drawAndroidWidget(createWidgetServer(), 'tram')).toMatchObject({
      texts: ['Tram', 'Open Cierzo to set up'],
      link: 'app://tram',
    });
  });

  test('without a location or a pick the widget asks for a choice', async () => {
    const { server } = await renderWidgetApp({ location: createFakeLocation({ permission: 'denied' }) });
    expect((await drawAndroidWidget(server, 'bus')).texts).toEqual(['Bus', 'Choose a pole in Cierzo']);
  });

  test("the text follows the app's language", async () => {
    await seedStore('settings', { language: 'es' });
    const { server } = await renderWidgetApp();
    expect((await drawAndroidWidget(server, 'bike')).texts).toContain('datos: 08:30');
  });

  test('the dark variant has the dark gradient', async () => {
    const { gradient } = await drawAndroidWidget(createWidgetServer(), 'tram', { scheme: 'dark' });
    expect(gradient).toMatchObject({ from: '#7D1424', to: '#3C0A16' });
  });

  test("a widget's own target applies to that widget only", async () => {
    await seedTarget('bike', LOS_SITIOS, '7');
    const { server } = await renderWidgetApp();
    expect((await drawAndroidWidget(server, 'bike', { widgetId: 7 })).texts).toContain('Los Sitios');
    expect((await drawAndroidWidget(server, 'bike', { widgetId: 8 })).texts).toContain('Plaza San Miguel');
  });

  test('a target chosen during a request replaces the requested item', async () => {
    const { server } = await renderWidgetApp();
    const getStations = server.handlers['GET /bike/stations'];
    server.handlers['GET /bike/stations'] = (request) => {
      setWidgetTarget({ mode: 'bike', widgetId: '7' }, { target: LOS_SITIOS.id, name: LOS_SITIOS.name });
      return getStations(request);
    };
    const { texts } = await act(() => drawAndroidWidget(server, 'bike'));
    expect(texts).toContain('Los Sitios');
  });

  test('removing a widget removes its target', async () => {
    await seedTarget('bike', LOS_SITIOS, '7');
    await renderWidgetApp();
    await screen.unmount();
    await handleWidgetTask({ widgetAction: 'WIDGET_DELETED', widgetInfo: buildWidgetInfo('bike') });
    expect(useWidgetStore.getState().configs).toEqual([]);
  });

  test('the configuration screen sets the target without the router', async () => {
    const { server, services } = await renderWidgetApp();
    await screen.unmount();
    const setResult = jest.fn();
    const metrics = {
      frame: { x: 0, y: 0, width: 390, height: 844 },
      insets: { top: 0, left: 0, right: 0, bottom: 0 },
    };
    await render(
      <SafeAreaProvider initialMetrics={metrics}>
        <WidgetConfigurationRoot
          services={services}
          widgetInfo={buildWidgetInfo('tram')}
          setResult={setResult}
        />
      </SafeAreaProvider>,
    );
    await flushPendingWork();
    await pressButton('Gran Vía');

    expect(setResult).toHaveBeenCalledWith('ok');
    expect((await drawAndroidWidget(server, 'tram')).texts).toContain('Gran Vía');
  });
});
