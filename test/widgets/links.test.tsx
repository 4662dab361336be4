import { screen } from '@testing-library/react-native';

import { GRAN_VIA } from '../builders/tram';
import { createFakeWidgetService } from '../fakes/fakeWidgetService';
import { getHeading } from '../queries';
import { advanceTime, flushPendingWork, openLink, pressButton, setAppState } from '../renderApp';
import { drawAndroidWidget } from './androidWidget';
import { HERNAN_CORTES, LOS_SITIOS, renderWidgetApp, seedTarget } from './widgetFixtures';

// None of the items is the nearest.
describe.each([
  ['tram', GRAN_VIA.id, GRAN_VIA.name],
  ['bus', HERNAN_CORTES.id, HERNAN_CORTES.street],
  ['bike', LOS_SITIOS.id, LOS_SITIOS.name],
])('%s', (mode, id, name) => {
  const heading = new RegExp(`^${name}`);

  async function launchWithPinnedWidget() {
    await seedTarget(mode, { id, name });
    // `renderRouter` does not listen for links, so the first launch is from one too.
    const app = await renderWidgetApp({ link: 'app://tram' });
    return { app, link: (await drawAndroidWidget(app.server, mode)).link };
  }

  test('a pinned widget opens its item from a cold start', async () => {
    const { app, link } = await launchWithPinnedWidget();
    await app.restart({ link });
    expect(getHeading(heading)).toBeOnTheScreen();
  });

  test('a pinned widget opens its item in the running app', async () => {
    const { link } = await launchWithPinnedWidget();
    await openLink(link);
    expect(getHeading(heading)).toBeOnTheScreen();
  });

  test('a pinned widget closes Settings to open its item', async () => {
    const { link } = await launchWithPinnedWidget();
    await pressButton('Settings');
    await openLink(link);
    expect(getHeading(heading)).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Settings', includeHiddenElements: true })).toBeNull();
  });

  test('a control opens its item from a cold start', async () => {
    const widgets = createFakeWidgetService({ controlLink: `app://${mode}/${id}` });
    await renderWidgetApp({ services: { widgets } });
    expect(getHeading(heading)).toBeOnTheScreen();
  });

  test('a control tapped over Settings opens its item', async () => {
    const { services } = await renderWidgetApp();
    await pressButton('Settings');
    await setAppState('inactive');
    services.widgets.controlLink = `app://${mode}/${id}`;
    await setAppState('active');
    expect(getHeading(heading)).toBeOnTheScreen();
  });
});

test('a control opens its item when its intent runs after the app is active', async () => {
  const { services } = await renderWidgetApp();
  await advanceTime(10_000);
  await setAppState('active');
  services.widgets.controlLink = `app://tram/${GRAN_VIA.id}`;
  await advanceTime(500);
  await flushPendingWork();
  expect(getHeading(/^Gran Vía/)).toBeOnTheScreen();
});
