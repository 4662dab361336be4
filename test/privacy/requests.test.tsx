import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createApiClient } from '@/services/apiClient';
import { createRouteService } from '@/services/routeService';
import { useFeedbackStore } from '@/stores/feedbackStore';

import { buildStation, serveStations } from '../builders/bike';
import { BUS_NETWORK, buildBusEstimate, buildBusEstimates } from '../builders/bus';
import { createFeedbackServer, deleteData, sendMessage } from '../feedback/feedbackHarness';
import { advanceTime, flushPendingWork, pressButton, pressElement, renderApp, seedStore } from '../renderApp';

const API_URL = 'http://127.0.0.1';
const HOME = { lat: 41.651_734_2, lon: -0.879_168_3, accuracyMeters: 10 };
const STREET_CORNER = { lat: 41.652_861_7, lon: -0.882_437_9, accuracyMeters: 10 };
const SEARCH_TEXT = 'Cortés';

const SCREEN_PATHS = [
  '/tram/line',
  '/bus',
  '/bus/board/10',
  '/bus/lines',
  '/bus/line/21',
  '/bus/map',
  '/bike',
  '/bike/map',
  '/settings',
  '/settings/privacy',
  '/settings/sources',
  '/settings/widgets',
];

async function navigateTo(path) {
  await act(() => router.navigate(path));
  await flushPendingWork();
}

async function visitScreens() {
  for (const path of SCREEN_PATHS) await navigateTo(path);
  for (const path of ['/bus/search', '/bike/search']) {
    await navigateTo(path);
    await fireEvent.changeText(screen.getByRole('searchbox'), SEARCH_TEXT);
    await flushPendingWork();
  }
  await navigateTo('/tram');
}

/** Pins a stop, writes feedback, opens every screen from two positions, and deletes the data. */
async function recordFullVisit() {
  const server = createFeedbackServer({
    network: BUS_NETWORK,
    handlers: {
      'GET /bus/estimates': () => buildBusEstimates([buildBusEstimate('21', ['08:39'])]),
      'GET /walk': () => ({ distance_m: 300, samples: [] }),
    },
  });
  serveStations(server, [buildStation(16, 'Plaza San Miguel', { north: -100 })]);
  const api = createApiClient({ baseUrl: API_URL, fetch: server.fetch });
  const app = await renderApp({ server, position: HOME, services: { api, route: createRouteService(api) } });

  await pressElement(screen.getByRole('switch', { name: 'Always use here' }));
  await pressButton('Home');
  await advanceTime(1000);
  await navigateTo('/settings/feedback');
  await pressElement(screen.getByRole('checkbox', { name: /^Attach/ }));
  await sendMessage('The tram is early');
  const { threadId } = useFeedbackStore.getState();

  await visitScreens();
  await app.moveTo(STREET_CORNER);
  await visitScreens();
  await navigateTo('/settings');
  await deleteData();
  return { requests: server.requests, threadId };
}

function getDistinct(values) {
  return [...new Set(values)].sort();
}

function findRequests(requests, pattern) {
  return requests.filter(({ query, body, headers }) =>
    JSON.stringify({ query, body, headers }).match(pattern),
  );
}

describe('during a visit to every screen', () => {
  let visit;
  let globalFetch;

  beforeAll(async () => {
    globalFetch = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected global fetch'));
    visit = await recordFullVisit();
    await screen.unmount();
  });

  test('the app sends only the documented routes and parameters', () => {
    const signatures = visit.requests.map(
      ({ method, path, query, body }) => `${method} ${path} ${Object.keys({ ...query, ...body }).sort()}`,
    );
    expect(getDistinct(signatures)).toEqual([
      'DELETE /feedback threadId',
      'GET /bike/stations ',
      'GET /bus/estimates poleId',
      'GET /feedback threadId',
      'GET /static/network ',
      'GET /timetable mode,stopId',
      'GET /tram/arrivals ',
      'GET /tram/arrivals stopId',
      'GET /walk fromLat,fromLon,mode,toStop',
      'POST /feedback body,context,id,threadId',
    ]);
  });

  test('no request bypasses the API client', () => {
    expect(globalFetch).not.toHaveBeenCalled();
  });

  test('the app adds no header but the content type', () => {
    expect(getDistinct(visit.requests.flatMap(({ headers }) => Object.keys(headers)))).toEqual([
      'content-type',
    ]);
  });

  test('no request holds a coordinate finer than the grid', () => {
    expect(findRequests(visit.requests, /(41|0)\.\d{4}/)).toEqual([]);
  });

  test('the walks of every mode start at a grid point', () => {
    const walks = visit.requests.filter(({ path }) => path === '/walk');
    expect(getDistinct(walks.map(({ query }) => `${query.mode} ${query.fromLat} ${query.fromLon}`))).toEqual(
      ['bike', 'bus', 'tram'].flatMap((mode) => [`${mode} 41.652 -0.879`, `${mode} 41.653 -0.882`]),
    );
  });

  test('only feedback requests hold the thread id', () => {
    expect(getDistinct(findRequests(visit.requests, visit.threadId).map(({ path }) => path))).toEqual([
      '/feedback',
    ]);
  });

  test('no request holds a search text', () => {
    expect(findRequests(visit.requests, SEARCH_TEXT)).toEqual([]);
  });
});

test('without street routing, no request holds a coordinate', async () => {
  await seedStore('settings', { isStreetRoutingEnabled: false });
  const { requests } = await recordFullVisit();
  expect(findRequests(requests, /41\.\d/)).toEqual([]);
});
