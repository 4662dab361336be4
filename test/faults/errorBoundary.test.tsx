import { screen } from '@testing-library/react-native';

import { BUS_POLES } from '../builders/bus';
import { pressButton } from '../renderApp';
import {
  createCityServer,
  readStoredRiderData,
  readTabs,
  renderCity,
  RIDER_DATA,
  TABS_WITH_FIGURES,
} from './faultHarness';

/** The damaged pole is not the first, so the network passes the shape check and is cached. */
async function renderCrashedApp() {
  const server = createCityServer();
  server.network.busPoles = [...BUS_POLES, null];
  return renderCity({ server, path: '/bus' });
}

// React logs the error that the boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));

test('a rendering error shows the crash screen', async () => {
  await renderCrashedApp();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('Reload discards the cached response that caused the error, and keeps the pins and saved lines', async () => {
  const { server } = await renderCrashedApp();
  server.network.busPoles = BUS_POLES;
  await pressButton('Reload');
  expect(await readTabs()).toEqual(TABS_WITH_FIGURES);
  expect(await readStoredRiderData()).toEqual(RIDER_DATA);
});
