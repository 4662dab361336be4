import { screen } from '@testing-library/react-native';

import { BASE_COLORS } from '@/theme/colors';
import { MINUTE_MS, SECOND_MS } from '@/utils/duration';

import { serveStations } from '../builders/bike';
import { toIsoInstant } from '../builders/time';
import { createFakeServer } from '../fakes/fakeServer';
import { getHeading } from '../queries';
import { advanceTime, pressButton } from '../renderApp';
import { overrideNearestStation, renderBikeTab, SAN_MIGUEL, STATIONS } from './renderBikeTab';

test('the counts refresh after 60 seconds', async () => {
  const { server } = await renderBikeTab();
  server.bikeStations = overrideNearestStation({ bikes: 3 });
  await advanceTime(59 * SECOND_MS);
  expect(screen.getByLabelText(/^8 bikes/)).toBeOnTheScreen();
  await advanceTime(2 * SECOND_MS);
  expect(screen.getByLabelText(/^3 bikes/)).toBeOnTheScreen();
});

test('the age counts up without rendering the map again', async () => {
  const MapView = jest.fn(() => null);
  await renderBikeTab({ now: '08:30:50', services: { MapView } });
  MapView.mockClear();
  await advanceTime(20 * SECOND_MS);
  expect(screen.getByText('updated 4 min ago')).toBeOnTheScreen();
  expect(MapView).not.toHaveBeenCalled();
});

test('after 3 minutes offline the counts are grey and dated', async () => {
  const app = await renderBikeTab({ stations: overrideNearestStation({ bikes: 23 }) });
  await app.setOnline(false);
  await advanceTime(3 * MINUTE_MS);
  expect(screen.getAllByText('23')[0]).toHaveStyle({ color: BASE_COLORS.light.secondaryText });
  expect(screen.getByLabelText('No connection. Counts as of 08:30')).toBeOnTheScreen();
  expect(screen.queryByText('Bikes and docks available')).toBeNull();
});

test('a launch without a connection shows the cached station', async () => {
  const app = await renderBikeTab();
  await app.setOnline(false);
  await app.restart({ path: '/bike' });
  expect(screen.getByLabelText(/^8 bikes, 11 free docks/)).toBeOnTheScreen();
});

test('a source error keeps the stations, with Retry and no claim about the neighbourhood', async () => {
  const stations = [{ ...SAN_MIGUEL, bikes: 0 }];
  const handlers = {
    'GET /bike/stations': () => ({ fetchedAt: toIsoInstant('08:20'), hasSourceError: true, stations }),
  };
  await renderBikeTab({ server: createFakeServer({ handlers }) });
  expect(screen.getByLabelText('Live data unavailable. Counts as of 08:20')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText(/within 2 km/)).toBeNull();
});

test('a failed first request recovers on Retry', async () => {
  const server = createFakeServer();
  server.handlers['GET /bike/stations'] = () => server.createResponse({ code: 'upstream_unavailable' }, 502);
  await renderBikeTab({ server });
  expect(screen.getByText('Live data unavailable')).toBeOnTheScreen();

  serveStations(server, STATIONS);
  await pressButton('Retry');
  expect(getHeading(/^Plaza San Miguel/)).toBeOnTheScreen();
});

test('a linked station is loading, not unknown, until the stations arrive', async () => {
  const handlers = { 'GET /bike/stations': () => new Promise(() => undefined) };
  await renderBikeTab({ server: createFakeServer({ handlers }), path: '/bike/242' });
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  expect(screen.queryByText("We can't find that station")).toBeNull();
});
