import { act, screen } from '@testing-library/react-native';

import { BASE_COLORS } from '@/theme/colors';
import { MINUTE_MS, SECOND_MS, DAY_MS } from '@/utils/duration';

import { buildPosition } from '../builders/geo';
import { toInstantMs } from '../builders/time';
import { buildTramArrival, PLAZA_ESPANA } from '../builders/tram';
import { createFakeServer } from '../fakes/fakeServer';
import { getHeading, queryVerdict, queryVisibleText } from '../queries';
import {
  advanceTime,
  flushPendingWork,
  pressButton,
  pressElement,
  renderApp,
  setAppState,
} from '../renderApp';

const position = buildPosition(PLAZA_ESPANA, { east: 200 });

function renderTramAt0806(options = {}) {
  const server = createFakeServer({ tramArrivals: [buildTramArrival('08:06')] });
  return renderApp({ position, server, now: '08:00', ...options });
}

function getMainFigure(minutes) {
  return screen.getByText(String(minutes));
}

const GREY = { color: BASE_COLORS.light.secondaryText };

describe('offline', () => {
  test('after 3 minutes the figures are grey and dated, with no verdict', async () => {
    const app = await renderTramAt0806();
    await app.setOnline(false);
    await advanceTime(3 * MINUTE_MS);

    expect(getMainFigure(3)).toHaveStyle(GREY);
    expect(screen.getByLabelText('No connection. Times as of 08:00')).toBeOnTheScreen();
    expect(queryVerdict()).toBeNull();
  });

  test('the verdict stays while the data is under 2 minutes old', async () => {
    const app = await renderTramAt0806();
    await app.setOnline(false);
    await advanceTime(MINUTE_MS);
    expect(queryVisibleText('You make it walking')).toBeOnTheScreen();
    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });

  test('a launch shows the cached stop, walk and figures', async () => {
    const app = await renderTramAt0806();
    await app.setOnline(false);
    await app.restart();
    expect(screen.getByText('200 m · 3 min walk')).toBeOnTheScreen();
    expect(getMainFigure(6)).toBeOnTheScreen();
  });

  test('reconnecting refreshes at once', async () => {
    const app = await renderTramAt0806();
    await app.setOnline(false);
    app.server.tramArrivals = [buildTramArrival('08:09')];
    await app.setOnline(true);
    expect(getMainFigure(9)).toBeOnTheScreen();
  });

  test('a first launch explains the missing stops and recovers on Retry', async () => {
    const server = createFakeServer();
    server.isReachable = false;
    await renderApp({ position, server });
    expect(screen.getByText(/list of stops could not be downloaded/)).toBeOnTheScreen();

    server.isReachable = true;
    await pressButton('Retry');
    expect(getHeading(/^Plaza España/)).toBeOnTheScreen();
  });
});

describe('source errors', () => {
  test('days-old data reads as unavailable, not as no service', async () => {
    const fetchedAt = new Date(toInstantMs('08:00') - 3 * DAY_MS).toISOString();
    const handlers = {
      'GET /tram/arrivals': () => ({ fetchedAt, hasSourceError: true, arrivals: [], notices: [] }),
    };
    await renderTramAt0806({ server: createFakeServer({ handlers }) });

    expect(screen.getByLabelText('Live data unavailable. Times as of 12/01 08:00')).toBeOnTheScreen();
    expect(screen.queryByText('No trams expected')).toBeNull();
    expect(queryVerdict()).toBeNull();
  });

  test('fresh, empty data reads as no service', async () => {
    await renderApp({ position });
    expect(screen.getAllByText('No trams expected')).toHaveLength(2);
  });

  test('a failed refresh keeps the figures and offers Retry', async () => {
    const { server } = await renderTramAt0806();
    server.handlers['GET /tram/arrivals'] = () =>
      server.createResponse({ code: 'upstream_unavailable' }, 502);
    await advanceTime(31 * SECOND_MS);
    expect(getMainFigure(5)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('the HTML of a captive portal is a failed refresh', async () => {
    const { server } = await renderTramAt0806();
    const headers = { 'Content-Type': 'text/html', Date: 'Thu, 01 Jan 2015 00:00:00 GMT' };
    server.handlers['GET /tram/arrivals'] = () => new Response('<html>Sign in</html>', { headers });
    await advanceTime(31 * SECOND_MS);
    expect(getMainFigure(5)).toBeOnTheScreen();
    expect(screen.getByText('Live data unavailable')).toBeOnTheScreen();
  });
});

describe('time', () => {
  test('on resume the figures are current and grey while the request is pending', async () => {
    const { server } = await renderTramAt0806();
    await setAppState('background');
    await advanceTime(3 * MINUTE_MS);
    server.handlers['GET /tram/arrivals'] = () => new Promise(() => undefined);

    await setAppState('active');

    expect(getMainFigure(3)).toHaveStyle(GREY);
    expect(screen.getByText('Times as of 08:00')).toBeOnTheScreen();
    expect(queryVerdict()).toBeNull();
    expect(server.getRequests('/tram/arrivals')).toHaveLength(2);
  });

  test.each(['08:04', '07:56'])(
    'a device clock at %s is corrected to the server time',
    async (deviceTime) => {
      const server = createFakeServer({ tramArrivals: [buildTramArrival('08:06')] });
      server.clockOffsetMs = toInstantMs('08:00') - toInstantMs(deviceTime);
      await renderApp({ position, server, now: deviceTime });
      expect(
        screen.getByLabelText(/^Tram to Mago de Oz in 6 minutes, you make it walking/),
      ).toBeOnTheScreen();
    },
  );

  test('a response that was held while the app was suspended does not set the clock back', async () => {
    const { server } = await renderTramAt0806();
    const response = server.createResponse(server.handlers['GET /tram/arrivals']({ query: {} }));
    let deliverResponse;
    server.handlers['GET /tram/arrivals'] = () => new Promise((resolve) => (deliverResponse = resolve));
    await advanceTime(31 * SECOND_MS);
    await setAppState('background');
    await advanceTime(20 * MINUTE_MS);

    deliverResponse(response);
    await setAppState('active');

    expect(queryVerdict()).toBeNull();
  });

  test('polls every 30 seconds on screen', async () => {
    const { server } = await renderTramAt0806();
    await advanceTime(61 * SECOND_MS);
    expect(server.getRequests('/tram/arrivals')).toHaveLength(3);
  });

  test('pulling down refreshes at once', async () => {
    const { server } = await renderTramAt0806();
    server.tramArrivals = [buildTramArrival('08:09')];
    const [scrollView] = screen.root.queryAll(({ props }) => props.refreshControl);
    await act(() => scrollView.props.refreshControl.props.onRefresh());
    await flushPendingWork();
    expect(getMainFigure(9)).toBeOnTheScreen();
  });

  test('does not poll from another tab', async () => {
    const { server } = await renderTramAt0806();
    await pressElement(screen.getByText('Bike'));
    await advanceTime(2 * MINUTE_MS);
    expect(server.getRequests('/tram/arrivals')).toHaveLength(1);
  });

  test('neither polls nor watches the location in the background', async () => {
    const { server, services } = await renderTramAt0806();
    const requestCount = server.requests.length;
    await setAppState('background');
    await advanceTime(5 * MINUTE_MS);
    expect(server.requests).toHaveLength(requestCount);
    expect(services.location.watchers.size).toBe(0);
  });

  test('revalidates the network by version after a week', async () => {
    const { server } = await renderTramAt0806();
    await setAppState('background');
    await advanceTime(7 * DAY_MS + MINUTE_MS);
    await setAppState('active');
    expect(server.getRequests('/static/network').map(({ query }) => query.version)).toEqual([
      undefined,
      'v1',
    ]);
    expect(getHeading(/^Plaza España/)).toBeOnTheScreen();
  });
});
