import { screen } from '@testing-library/react-native';

import { SECOND_MS } from '@/utils/duration';

import { buildPosition } from '../builders/geo';
import { buildPin, buildTramArrival, GRAN_VIA, PLAZA_ESPANA } from '../builders/tram';
import { createFakeLocation } from '../fakes/fakeDevice';
import { createFakeServer } from '../fakes/fakeServer';
import { getHeading, queryVerdict } from '../queries';
import { advanceTime, pressButton, pressElement, renderApp, seedStore } from '../renderApp';

const tramArrivals = [buildTramArrival('08:36')];

test('without permission the rider chooses a stop and gets no verdict', async () => {
  const location = createFakeLocation({ permission: 'denied' });
  await renderApp({ location, server: createFakeServer({ tramArrivals }) });

  await pressButton('Choose a stop');
  await pressButton(/^Plaza España/);

  expect(screen.getByLabelText(/^Tram to Mago de Oz in 6 minutes/)).toBeOnTheScreen();
  expect(queryVerdict()).toBeNull();
});

test('declining on the welcome screen leads to the manual choice', async () => {
  await renderApp({ location: createFakeLocation({ permission: 'undetermined' }), isFirstLaunch: true });
  await pressButton('Choose stops myself');
  expect(screen.getByRole('button', { name: 'Choose a stop' })).toBeOnTheScreen();
});

test('a stop chosen earlier is offered as recent', async () => {
  const app = await renderApp({ location: createFakeLocation({ permission: 'denied' }) });
  await pressButton('Choose a stop');
  await pressButton(/^Gran Vía/);
  await app.restart();
  await pressButton('Gran Vía');
  expect(getHeading(/^Gran Vía/)).toBeOnTheScreen();
});

test('a permission denied for good offers the system settings', async () => {
  const location = createFakeLocation({ permission: 'blocked' });
  await renderApp({ location });
  await pressButton('Open phone settings');
  expect(location.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('an approximate position is labelled, has no verdict or distance, and offers a manual choice', async () => {
  const position = buildPosition(PLAZA_ESPANA, { east: 50, accuracyMeters: 2500 });
  await seedStore('pins', { pins: [buildPin(PLAZA_ESPANA, PLAZA_ESPANA)] });
  await renderApp({ position, server: createFakeServer({ tramArrivals }) });

  expect(getHeading('Plaza España, Approximate location')).toBeOnTheScreen();
  expect(queryVerdict()).toBeNull();
  expect(screen.getByRole('button', { name: 'Choose a stop' })).toBeOnTheScreen();
});

test('far from the city there is a distance but no verdict and no route request', async () => {
  const position = buildPosition(PLAZA_ESPANA, { east: 40_000 });
  const { services } = await renderApp({ position, server: createFakeServer({ tramArrivals }) });
  expect(screen.getByText('40 km away')).toBeOnTheScreen();
  expect(queryVerdict()).toBeNull();
  expect(services.route.getWalkSamples).not.toHaveBeenCalled();
});

describe('when no fix ever arrives', () => {
  function createPendingLocation() {
    const location = createFakeLocation();
    location.getRecentPosition.mockReturnValue(new Promise(() => undefined));
    return location;
  }

  test('"Choose a stop" appears after 3 seconds', async () => {
    await renderApp({ location: createPendingLocation() });
    expect(screen.queryByRole('button', { name: 'Choose a stop' })).toBeNull();
    await advanceTime(3 * SECOND_MS);
    expect(screen.getByRole('button', { name: 'Choose a stop' })).toBeOnTheScreen();
  });

  test('the last stop appears at once', async () => {
    await seedStore('selection', { previousIds: { tram: GRAN_VIA.id, bus: null, bike: null } });
    await renderApp({ location: createPendingLocation() });
    expect(getHeading(/^Gran Vía/)).toBeOnTheScreen();
  });

  test('the three tabs share one location request', async () => {
    const location = createPendingLocation();
    await renderApp({ location });
    await pressElement(screen.getByText('Bus'));
    await pressElement(screen.getByText('Bike'));
    expect(location.watchPosition).toHaveBeenCalledTimes(1);
    expect(location.getRecentPosition).toHaveBeenCalledTimes(1);
  });
});
