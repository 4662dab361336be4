import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeWidgetService } from '../fakes/fakeWidgetService';
import { pressButton, seedStore } from '../renderApp';
import { drawAndroidWidget } from './androidWidget';
import {
  createWidgetServer,
  HERNAN_CORTES,
  LOS_SITIOS,
  readModeSnapshot,
  renderWidgetApp,
  seedTarget,
} from './widgetFixtures';

const path = '/settings/widgets';

function getButton(name) {
  return screen.getByRole('button', { name });
}

function createServicesWithBikeWidget() {
  return { widgets: createFakeWidgetService({ placedWidgets: [{ mode: 'bike', widgetId: '7' }] }) };
}

test('a pole found by its street becomes the target of the bus widgets', async () => {
  await renderWidgetApp({ path });
  await pressButton('Bus, Nearest pole');
  await fireEvent.changeText(screen.getByPlaceholderText('Pole or street'), ' CORTES ');
  await pressButton('Hernán Cortés, Pole 502');

  expect(getButton('Bus, Hernán Cortés · Pole 502')).toBeOnTheScreen();
  expect((await readModeSnapshot('bus')).defaultTarget).toBe(HERNAN_CORTES.id);
});

test('a target survives a restart', async () => {
  const app = await renderWidgetApp({ path });
  await pressButton('Tram, Nearest stop');
  await pressButton('Gran Vía');
  await app.restart({ path });
  expect(getButton('Tram, Gran Vía')).toBeOnTheScreen();
});

test('a target that left the network is marked, and can be replaced by the nearest', async () => {
  await seedTarget('bus', { id: '24', name: 'Calle Vieja' });
  await renderWidgetApp({ path });
  await pressButton('Bus, Calle Vieja · no longer available');
  await pressButton(/^Nearest pole/);
  expect((await readModeSnapshot('bus')).defaultTarget).toBe('nearest');
});

test('favourites lead the stations that can be chosen', async () => {
  await seedStore('shortcuts', { favorites: [{ mode: 'bike', id: LOS_SITIOS.id, name: LOS_SITIOS.name }] });
  await renderWidgetApp({ path: '/settings/widget-target?mode=bike' });
  expect(screen.getAllByRole('button', { name: /Station \d+/ })[0]).toHaveAccessibleName(/^Los Sitios/);
});

test('a placed widget gets a target of its own', async () => {
  const { server } = await renderWidgetApp({ path, services: createServicesWithBikeWidget() });
  await pressButton('Bike widget, Nearest station (default)');
  await pressButton(/^Los Sitios/);

  expect(getButton('Bike, Nearest station')).toBeOnTheScreen();
  expect((await drawAndroidWidget(server, 'bike')).link).toBe(`app://bike/${LOS_SITIOS.id}`);
});

test('a placed widget can return to the default', async () => {
  await seedTarget('bike', LOS_SITIOS, '7');
  await renderWidgetApp({ path, services: createServicesWithBikeWidget() });
  await pressButton(/^Bike widget, Los Sitios/);
  await pressButton(/^Default/);
  expect(getButton('Bike widget, Nearest station (default)')).toBeOnTheScreen();
});

test('the picker shows the current target although it is not nearby', async () => {
  await seedTarget('bus', { id: HERNAN_CORTES.id, name: HERNAN_CORTES.street });
  await renderWidgetApp({ path: '/settings/widget-target?mode=bus', position: null });
  expect(getButton('Hernán Cortés, Pole 502, selected')).toBeOnTheScreen();
});

test('a search without matches says so', async () => {
  await renderWidgetApp({ path: '/settings/widget-target?mode=tram' });
  await fireEvent.changeText(screen.getByPlaceholderText('Stop name'), 'xyz');
  expect(screen.getByText('Nothing matches “xyz”')).toBeOnTheScreen();
});

test('a failed download of the stations can be retried', async () => {
  const server = createWidgetServer();
  server.isReachable = false;
  await renderWidgetApp({ server, path: '/settings/widget-target?mode=bike' });
  server.isReachable = true;
  await pressButton('Retry');
  expect(getButton(/^Los Sitios/)).toBeOnTheScreen();
});
