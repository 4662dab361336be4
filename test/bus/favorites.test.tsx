import { screen } from '@testing-library/react-native';

import { createFakeLocation } from '../fakes/fakeDevice';
import { pressButton, seedStore } from '../renderApp';
import { renderBus } from './renderBus';

async function renderWithdrawnFavorite() {
  await seedStore('shortcuts', { favorites: [{ mode: 'bus', id: '999', name: 'Paseo Pamplona' }] });
  await renderBus({ location: createFakeLocation({ permission: 'denied' }) });
}

test('a favourite that left the network is marked unavailable', async () => {
  await renderWithdrawnFavorite();
  expect(screen.getByLabelText('Paseo Pamplona, No longer available')).toBeOnTheScreen();
});

test('a favourite that left the network can be removed', async () => {
  await renderWithdrawnFavorite();
  await pressButton('Unstar Paseo Pamplona');
  expect(screen.queryByText('Paseo Pamplona')).toBeNull();
});
