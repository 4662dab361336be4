import '@shopify/flash-list/jestSetup';

import { fireEvent, screen } from '@testing-library/react-native';

import { getPole } from '../builders/bus';
import { buildPosition } from '../builders/geo';
import { createFakeLocation } from '../fakes/fakeDevice';
import { getHeading, queryVerdict } from '../queries';
import { flushPendingWork, pressButton } from '../renderApp';
import { getButtonLabels, getMainCardLabel, renderBus } from './renderBus';

const RESULT_LABEL = /, Pole \d+, .*lines? /;

async function typeQuery(query) {
  await fireEvent.changeText(screen.getByRole('searchbox'), query);
  await flushPendingWork();
}

function getResultNumbers() {
  return getButtonLabels(RESULT_LABEL).map((label) => Number(label.match(/Pole (\d+)/)[1]));
}

test('finds poles by number, then by a street fragment without accents', async () => {
  await renderBus();
  await pressButton('Search');
  await typeQuery(' 507 ');
  expect(getResultNumbers().sort()).toEqual([507, 5070]);
  await typeQuery('hernan cortes 35');
  expect(getResultNumbers()).toEqual([507]);
});

test('lists the matches nearest first, with their distance, lines and destinations', async () => {
  await renderBus({ path: '/bus/search' });
  await typeQuery('CORTES');
  expect(getButtonLabels(RESULT_LABEL)).toEqual([
    'Hernán Cortés N.º 6, Pole 5070, 700 metres, lines 35, Ci3, To Seminario, Circular 3',
    'Hernán Cortés N.º 35, Pole 507, 900 metres, lines 35, Ci3, To Parque Goya, Circular 3',
  ]);
});

test('keeps the order of the nearby poles while the rider walks', async () => {
  const { moveTo } = await renderBus({ path: '/bus/search' });
  await moveTo(buildPosition(getPole('507')));
  expect(getResultNumbers().slice(0, 3)).toEqual([12, 10, 11]);
});

test('says that nothing matches, and clearing brings back the nearby poles', async () => {
  await renderBus({ path: '/bus/search' });
  await typeQuery('castellana');
  expect(screen.getByText('Nothing matches “castellana”')).toBeOnTheScreen();
  await pressButton('Clear search');
  expect(screen.getByText('Nearby')).toBeOnTheScreen();
});

test('leads with a pole starred on its board, then the recent picks', async () => {
  await renderBus();
  await pressButton('Full board');
  await pressButton('Star Coso N.º 80');
  await pressButton('Back');
  await pressButton('Search');
  await pressButton(/^Av. de Goya/);
  await pressButton('Search');
  expect(getButtonLabels(/, Pole \d+$/)).toEqual(['Coso N.º 80, Pole 10', 'Av. de Goya N.º 7, Pole 50']);
});

test('without location, the rider chooses a pole and gets times with no verdict', async () => {
  await renderBus({ location: createFakeLocation({ permission: 'denied' }) });
  await pressButton('Choose a stop');
  await typeQuery('10');
  await pressButton(/^Coso N.º 80/);
  expect(getHeading(/^Coso N.º 80/)).toBeOnTheScreen();
  expect(getMainCardLabel()).toMatch(/^Bus 35 to Parque Goya in 4 minutes/);
  expect(queryVerdict()).toBeNull();
});
