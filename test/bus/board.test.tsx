import { screen } from '@testing-library/react-native';

import { buildBusEstimate } from '../builders/bus';
import { getHeading } from '../queries';
import { pressButton } from '../renderApp';
import { getButtonLabels, getMainCardLabel, renderBus } from './renderBus';

test('lists every line with its next two buses, soonest first', async () => {
  await renderBus();
  await pressButton('Full board');
  expect(getButtonLabels(/^Bus \w+ to/)).toEqual([
    'Bus 35 to Parque Goya in 4 minutes, then in 15 minutes',
    'Bus 21 to Barrio Jesús in 9 minutes, then in 21 minutes',
    'Bus N1 to Santa Isabel, No estimate',
  ]);
});

test('keeps a diverted line and a code outside the network', async () => {
  const estimates = [
    buildBusEstimate('Ci3', ['08:33']),
    buildBusEstimate('EM3', ['08:36'], { dir: null, destination: 'Estadio' }),
  ];
  await renderBus({ estimates, path: '/bus/board/10' });
  expect(getButtonLabels(/minutes$/)).toEqual([
    'Bus Ci3 to Circular 3 in 3 minutes',
    'Bus EM3 to Estadio in 6 minutes',
  ]);
});

test('labels the timetable of a line without an estimate among live ones', async () => {
  await renderBus({ estimates: [buildBusEstimate('35', ['08:34'])], path: '/bus/board/10' });
  expect(screen.getByText('Timetable: every 10 min · until 23:00')).toBeOnTheScreen();
});

test('marks both projected estimates', async () => {
  const estimates = [buildBusEstimate('35', ['08:34', '08:45'], { source: 'projected' })];
  await renderBus({ estimates, path: '/bus/board/10' });
  expect(screen.getByText('~')).toBeOnTheScreen();
  expect(screen.getByText('then ~15 min')).toBeOnTheScreen();
});

test('has one entry for a loop that visits the pole twice', async () => {
  await renderBus({ path: '/bus/board/50' });
  expect(getButtonLabels(/^Bus \w+ to/)).toEqual(['Bus Ci3 to Circular 3 in 11 minutes']);
});

test('a row opens the tab at that pole with that line', async () => {
  await renderBus({ path: '/bus/board/11' });
  await pressButton(/^Bus 21 /);
  expect(getHeading(/^Coso N.º 61/)).toBeOnTheScreen();
  expect(getMainCardLabel()).toMatch(/^Bus 21 to Miralbueno/);
});

test('says so at a pole where every line ends', async () => {
  await renderBus({ path: '/bus/board/13' });
  expect(screen.getByText('No buses leave from here')).toBeOnTheScreen();
});

test('an unknown pole is reported without a request for its estimates', async () => {
  const { server } = await renderBus({ path: '/bus/board/9999' });
  expect(screen.getByText("We can't find that pole")).toBeOnTheScreen();
  expect(server.getRequests('/bus/estimates').filter(({ query }) => query.poleId === '9999')).toEqual([]);
});
