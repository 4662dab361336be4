import { screen } from '@testing-library/react-native';

import { getHeading } from '../queries';
import { openLink, pressButton } from '../renderApp';
import { getMainCardLabel, renderBus } from './renderBus';

test('a link opens its pole from a cold start', async () => {
  await renderBus({ link: 'app://bus/11' });
  expect(getHeading(/^Coso N.º 61/)).toBeOnTheScreen();
});

test('a link opens its pole from another screen of the running app', async () => {
  await renderBus({ link: 'app://bus/lines' });
  await openLink('app://bus/50');
  expect(getHeading(/^Av. de Goya/)).toBeOnTheScreen();
});

test('a link to a pole with only a night line shows that line by day', async () => {
  await renderBus({ link: 'app://bus/12' });
  expect(getMainCardLabel()).toMatch(/^Bus N1 /);
});

test('a link to an unknown pole says so and offers the nearest', async () => {
  await renderBus({ link: 'app://bus/9999' });
  expect(screen.getByText("We can't find that pole")).toBeOnTheScreen();
  await pressButton('Show the nearest');
  expect(getHeading(/^Coso N.º 80/)).toBeOnTheScreen();
});
