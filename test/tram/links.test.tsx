import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/utils/duration';

import { buildPosition } from '../builders/geo';
import { GRAN_VIA, PLAZA_ESPANA } from '../builders/tram';
import { getHeading } from '../queries';
import { advanceTime, openLink, pressButton, renderApp, setAppState } from '../renderApp';

const position = buildPosition(PLAZA_ESPANA, { east: 200 });

test('a link opens its stop from a cold start', async () => {
  await renderApp({ position, link: `app://tram/${GRAN_VIA.id}` });
  expect(getHeading(/^Gran Vía/)).toBeOnTheScreen();
});

test('a link opens its stop from another screen of the running app', async () => {
  await renderApp({ position, link: 'app://tram/line' });
  await openLink(`app://tram/${GRAN_VIA.id}`);
  expect(getHeading(/^Gran Vía/)).toBeOnTheScreen();
});

test('a link on the first launch opens its stop after the welcome screen', async () => {
  await renderApp({ position, link: `app://tram/${GRAN_VIA.id}`, isFirstLaunch: true });
  await pressButton('Use my location');
  expect(getHeading(/^Gran Vía/)).toBeOnTheScreen();
});

test('a link to an unknown stop says so and offers the nearest', async () => {
  await renderApp({ position, link: 'app://tram/9999' });
  expect(screen.getByText("We can't find that stop")).toBeOnTheScreen();
  await pressButton('Show the nearest');
  expect(getHeading(/^Plaza España/)).toBeOnTheScreen();
});

test('a link to an unknown screen offers a way to the arrivals', async () => {
  await renderApp({ position, link: 'app://metro/1' });
  await pressButton('Go to arrivals');
  expect(getHeading(/^Plaza España/)).toBeOnTheScreen();
});

test('a link that wakes the app after a long time in the background opens its stop', async () => {
  await renderApp({ position, link: 'app://tram' });
  await setAppState('background');
  await advanceTime(11 * MINUTE_MS);
  await openLink(`app://tram/${GRAN_VIA.id}`);
  await setAppState('active');
  expect(getHeading(/^Gran Vía/)).toBeOnTheScreen();
});
