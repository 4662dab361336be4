import { screen } from '@testing-library/react-native';

import { overrideNearestStation } from '../bike/renderBikeTab';
import { BUS_LINES } from '../builders/bus';
import { buildTramArrival, TRAM_STOPS } from '../builders/tram';
import { getMainCardLabel } from '../bus/renderBus';
import { openFeedback, renderFeedback, sendMessage } from '../feedback/feedbackHarness';
import { getHeading, queryVisibleText } from '../queries';
import { advanceTime } from '../renderApp';
import { createCityServer, readTabs, renderCity, TABS_WITH_FIGURES } from './faultHarness';

function addUnknownField(_key, value) {
  const isObject = value !== null && typeof value === 'object' && !Array.isArray(value);
  return isObject ? { ...value, accessibility: ['ramp'] } : value;
}

test('an unknown field in every object changes nothing', async () => {
  const server = createCityServer();
  const { createResponse } = server;
  server.createResponse = (body, status) =>
    createResponse(JSON.parse(JSON.stringify(body), addUnknownField), status);
  await renderCity({ server });
  expect(await readTabs()).toEqual(TABS_WITH_FIGURES);
});

describe('a line of an unknown kind', () => {
  function createExpressServer() {
    const server = createCityServer();
    server.network.busLines = BUS_LINES.map((line) => ({ ...line, kind: 'express' }));
    return server;
  }

  test('has its figures', async () => {
    const server = createExpressServer();
    server.network.busLines = server.network.busLines.filter(({ id }) => id !== 'N1');
    await renderCity({ server });
    expect(await readTabs()).toEqual(TABS_WITH_FIGURES);
  });

  test('is in the list of lines', async () => {
    await renderCity({ server: createExpressServer(), path: '/bus/lines' });
    expect(screen.getByRole('button', { name: /^Line 21,/ })).toBeOnTheScreen();
  });
});

test('a tram from an unknown source is shown as approximate', async () => {
  const server = createCityServer();
  server.tramArrivals = [buildTramArrival('08:39', { source: 'crowdsourced' })];
  await renderCity({ server });
  expect(screen.getByLabelText(/to Mago de Oz in about 9 minutes/)).toBeOnTheScreen();
});

test('a bus from an unknown source is shown as approximate', async () => {
  const server = createCityServer();
  server.busEstimates = server.busEstimates.map((estimate) => ({ ...estimate, source: 'crowdsourced' }));
  await renderCity({ server, path: '/bus' });
  expect(getMainCardLabel()).toMatch(/^Bus 35 to Parque Goya in about 4 minutes/);
});

describe('an unknown tram direction', () => {
  function createBranchServer() {
    const server = createCityServer();
    server.network.tramStops = TRAM_STOPS.map((stop) => ({
      ...stop,
      platforms: [
        { ...stop.platforms[0], id: `${stop.id}C`, direction: 'C', name: 'Ramal' },
        ...stop.platforms,
      ],
    }));
    server.tramArrivals.unshift(buildTramArrival('08:33', { direction: 'C', destination: 'Delicias' }));
    return server;
  }

  test('is left out of the Tram tab', async () => {
    await renderCity({ server: createBranchServer() });
    expect(screen.queryByLabelText(/Delicias/)).toBeNull();
    expect(await readTabs()).toEqual(TABS_WITH_FIGURES);
  });

  test('is left out of the list of stops', async () => {
    await renderCity({ server: createBranchServer(), path: '/tram/line' });
    expect(screen.getByRole('button', { name: /^Clara Campoamor, Pablo Neruda/ })).toBeOnTheScreen();
    expect(queryVisibleText(/Ramal/)).toBeNull();
  });
});

test('a station with an unknown status is not offered as the nearest', async () => {
  const server = createCityServer();
  server.bikeStations = overrideNearestStation({ status: 'planned' });
  await renderCity({ server, path: '/bike' });
  expect(getHeading(/^Plaza de los Sitios/)).toBeOnTheScreen();
});

test('a message from an unknown sender is a reply, also after a restart', async () => {
  const { server, restart } = await renderFeedback();
  await sendMessage('Hello');
  server.addReply('Received');
  server.messages.at(-1).from = 'assistant';
  await advanceTime(30_100);
  await restart();
  await openFeedback();
  expect(screen.getByLabelText(/^Cierzo team: Received/)).toBeOnTheScreen();
});
