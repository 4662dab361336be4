import { fireEvent, screen } from '@testing-library/react-native';

import { BASE_COLORS } from '@/theme/colors';

import { buildPosition } from '../builders/geo';
import { buildTramArrival, PLAZA_ESPANA } from '../builders/tram';
import { createFakeServer } from '../fakes/fakeServer';
import { getHeading, queryVisibleText } from '../queries';
import { pressButton, pressElement, renderApp } from '../renderApp';

const position = buildPosition(PLAZA_ESPANA, { east: 320 });

function selectOption(name) {
  return pressElement(screen.getByRole('radio', { name }));
}

/** Shows the Tram tab, with trams in 5 and 12 minutes, after a change of pace. */
async function renderWithPace(paceName) {
  const tramArrivals = [buildTramArrival('08:35'), buildTramArrival('08:42')];
  await renderApp({ position, server: createFakeServer({ tramArrivals }) });
  await pressButton('Settings');
  await selectOption(paceName);
  await pressButton('Back');
}

test('the theme changes the colours', async () => {
  await renderApp({ path: '/settings' });
  await selectOption('Dark');
  expect(screen.getByText('Theme')).toHaveStyle({ color: BASE_COLORS.dark.text });
});

test('the theme reaches the parts that the system draws', async () => {
  const { services } = await renderApp({ path: '/settings' });
  await selectOption('Dark');
  expect(services.setNativeTheme).toHaveBeenLastCalledWith('dark');
});

test('the theme survives a restart', async () => {
  const app = await renderApp({ path: '/settings' });
  await selectOption('Dark');
  await app.restart({ path: '/settings' });
  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('the language changes at once', async () => {
  await renderApp({ path: '/settings' });
  await selectOption('Español');
  expect(getHeading('Ajustes')).toBeOnTheScreen();
});

test.each([
  ['Slow', '320 m · 6 min walk'],
  ['Normal', '320 m · 4 min walk'],
])('at the pace "%s" the walk reads "%s"', async (paceName, expectedText) => {
  await renderWithPace(paceName);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['Slow', 'Walking, take the 08:42'],
  ['Normal', 'You make it walking'],
])('at the pace "%s" the verdict is "%s"', async (paceName, expectedVerdict) => {
  await renderWithPace(paceName);
  expect(queryVisibleText(expectedVerdict)).toBeOnTheScreen();
});

test('without street routing the walk is approximate and no route is requested', async () => {
  const { services } = await renderApp({ position, path: '/settings' });
  await fireEvent(screen.getByRole('switch', { name: 'Walk along streets' }), 'valueChange', false);
  await pressButton('Back');
  expect(screen.getByText(/^about 420 m/)).toBeOnTheScreen();
  expect(services.route.getWalkSamples).not.toHaveBeenCalled();
});

test('the last tab is restored at launch', async () => {
  const app = await renderApp();
  await pressElement(screen.getByText('Bike'));
  await app.restart();
  expect(screen.getByText('Bizi Zaragoza')).toBeOnTheScreen();
});

test('shows the app version', async () => {
  await renderApp({ path: '/settings' });
  expect(screen.getByText('Cierzo 1.2.3')).toBeOnTheScreen();
});
