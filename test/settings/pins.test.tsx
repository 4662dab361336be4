import { screen } from '@testing-library/react-native';

import { buildPosition } from '../builders/geo';
import { buildPin, GRAN_VIA, PLAZA_ESPANA } from '../builders/tram';
import { createFakeServer } from '../fakes/fakeServer';
import { getHeading } from '../queries';
import { pressButton, renderApp, seedStore } from '../renderApp';

const position = buildPosition(PLAZA_ESPANA, { east: 200 });
const withdrawnStop = { id: '9901' };

async function renderPin(stop, options = {}) {
  await seedStore('pins', { pins: [buildPin(stop, position)] });
  await renderApp({ position, path: '/settings', ...options });
}

test('without pins, says how to add one', async () => {
  await renderApp({ path: '/settings' });
  expect(screen.getByText(/tap “Always use here”/)).toBeOnTheScreen();
});

test('a new label shows on the Tram tab', async () => {
  await renderPin(GRAN_VIA);
  await pressButton(/^Gran Vía, Home/);
  await pressButton('Work');
  await pressButton('Back');
  expect(screen.getByText('Pinned · Work')).toBeOnTheScreen();
});

test('removing a pin returns the Tram tab to the nearest stop', async () => {
  await renderPin(GRAN_VIA);
  await pressButton('Unpin Gran Vía');
  await pressButton('Back');
  expect(getHeading(/^Plaza España/)).toBeOnTheScreen();
});

test('a pin whose stop left the network is marked unavailable', async () => {
  await renderPin(withdrawnStop);
  expect(screen.getByText('Home · No longer available')).toBeOnTheScreen();
});

test('an unavailable pin can be removed', async () => {
  await renderPin(withdrawnStop);
  await pressButton('Unpin Stop 9901');
  expect(screen.getByText('None yet')).toBeOnTheScreen();
});

test('a pin is not marked unavailable before the network is known', async () => {
  await renderPin(GRAN_VIA, { server: Object.assign(createFakeServer(), { isReachable: false }) });
  expect(screen.getByRole('button', { name: /^Stop 1401, Home\./ })).toBeOnTheScreen();
});
