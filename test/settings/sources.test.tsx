import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { pressElement, renderApp } from '../renderApp';

beforeEach(() => renderApp({ path: '/settings/sources' }));

test.each([
  [
    'Origen de los datos: Ayuntamiento de Zaragoza',
    'https://www.zaragoza.es/sede/portal/aviso-legal#condiciones',
  ],
  ['Powered by MITRAMS', 'https://www.transportes.gob.es/'],
  ['© OpenStreetMap contributors', 'https://www.openstreetmap.org/copyright'],
])('the attribution "%s" links to %s', async (name, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await pressElement(screen.getByRole('link', { name }));
  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

test('a link that cannot be opened is reported', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No browser is installed'));
  await pressElement(screen.getByRole('link', { name: 'Powered by MITRAMS' }));
  expect(screen.getByText('The link could not be opened.')).toBeOnTheScreen();
});

test("gives the network data's own date, not that of the download", () => {
  expect(screen.getByText('Data dated 23 June 2026')).toBeOnTheScreen();
});

test('says that the app is unofficial', () => {
  expect(screen.getByText(/^Cierzo is an unofficial app/)).toBeOnTheScreen();
});

test('says that times are estimates', () => {
  expect(screen.getByText('Times are estimates')).toBeOnTheScreen();
});
