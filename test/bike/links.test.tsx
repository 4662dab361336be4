import { screen } from '@testing-library/react-native';

import { buildPosition } from '../builders/geo';
import { getHeading } from '../queries';
import { openLink, pressButton } from '../renderApp';
import { ARAGON, renderBikeTab, SITIOS } from './renderBikeTab';

test('a cold start stays on the linked station when a fix near another arrives', async () => {
  const app = await renderBikeTab({ position: null, link: `app://bike/${SITIOS.id}` });
  expect(getHeading(/^Plaza de los Sitios/)).toBeOnTheScreen();
  await app.moveTo(buildPosition(ARAGON));
  expect(getHeading(/^Plaza de los Sitios/)).toBeOnTheScreen();
});

test('a link opens its station from another tab', async () => {
  await renderBikeTab({ link: 'app://tram' });
  await openLink(`app://bike/${ARAGON.id}`);
  expect(getHeading(/^Plaza Aragón/)).toBeOnTheScreen();
});

test('a link to an unknown station says so and offers the nearest', async () => {
  await renderBikeTab({ link: 'app://bike/9999' });
  expect(screen.getByText("We can't find that station")).toBeOnTheScreen();
  await pressButton('Show the nearest');
  expect(getHeading(/^Plaza San Miguel/)).toBeOnTheScreen();
});
