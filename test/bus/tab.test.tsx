import { screen } from '@testing-library/react-native';

import { MINUTE_MS, SECOND_MS } from '@/utils/duration';

import { buildBusEstimate, buildSavedLines, getPole } from '../builders/bus';
import { buildPosition, CITY_CENTER } from '../builders/geo';
import { getHeading, queryVisibleText } from '../queries';
import { advanceTime, flushPendingWork, pressButton, seedStore, setAppState } from '../renderApp';
import { ESTIMATES, getButtonLabels, getMainCardLabel, renderBus } from './renderBus';

const LINE_21_SOONEST = [buildBusEstimate('21', ['08:52']), buildBusEstimate('35', ['08:55'])];

async function pollEstimates(server, estimates) {
  server.busEstimates = estimates;
  await advanceTime(30 * SECOND_MS);
  await flushPendingWork();
}

describe('the line on the main card', () => {
  test('is the soonest at the nearest pole, with the walk and the verdict', async () => {
    await renderBus();
    expect(screen.getByText('Nearest pole · 10')).toBeOnTheScreen();
    expect(screen.getByText('120 m · 2 min walk')).toBeOnTheScreen();
    expect(getMainCardLabel()).toBe(
      'Bus 35 to Parque Goya in 4 minutes, you make it walking. Leave in 1 minute. Arrives at 08:34, then 08:45',
    );
  });

  test('is a saved line when one stops at the pole', async () => {
    await seedStore('savedLines', { lines: buildSavedLines('Ci3', '21') });
    await renderBus();
    expect(getMainCardLabel()).toMatch(/^Bus 21 /);
  });

  test('stays when another line becomes sooner', async () => {
    const { server } = await renderBus();
    await pollEstimates(server, LINE_21_SOONEST);
    expect(getMainCardLabel()).toMatch(/^Bus 35 .* 08:55$/);
  });

  test('is chosen again when the rider comes back later', async () => {
    const { server } = await renderBus();
    await setAppState('background');
    server.busEstimates = LINE_21_SOONEST;
    await advanceTime(15 * MINUTE_MS);
    await setAppState('active');
    expect(getMainCardLabel()).toMatch(/^Bus 21 /);
  });

  test('is the tapped chip, also after an update', async () => {
    const { server } = await renderBus();
    await pressButton(/^Bus 21 /);
    await pollEstimates(server, ESTIMATES);
    expect(getMainCardLabel()).toMatch(/^Bus 21 /);
    expect(getButtonLabels(/^Bus \w+ to/)).toEqual([expect.stringMatching(/^Bus 35 /)]);
  });

  test('is no longer the tapped chip after more than 10 minutes in the background', async () => {
    await renderBus();
    await pressButton(/^Bus 21 /);
    await setAppState('background');
    await advanceTime(11 * MINUTE_MS);
    await setAppState('active');
    expect(getMainCardLabel()).toMatch(/^Bus 35 /);
  });

  test('says that later buses are not listed when neither estimate is reachable', async () => {
    await renderBus({ estimates: [buildBusEstimate('35', ['08:31', '08:32'])] });
    expect(queryVisibleText("You won't make these buses walking")).toBeOnTheScreen();
  });

  test('marks a projected estimate', async () => {
    await renderBus({ estimates: [buildBusEstimate('35', ['08:36'], { source: 'projected' })] });
    expect(screen.getByText('~08:36')).toBeOnTheScreen();
  });
});

describe('switching direction', () => {
  test('changes the pole, the estimates and the walk', async () => {
    await renderBus({ position: buildPosition(CITY_CENTER, { east: 80 }), walkDistances: { 11: 180 } });
    await pressButton('Switch direction');
    expect(getHeading(/^Coso N.º 61/)).toBeOnTheScreen();
    expect(screen.getByText('180 m · 3 min walk')).toBeOnTheScreen();
    expect(getMainCardLabel()).toMatch(/^Bus 35 to Seminario in 7 minutes/);
  });

  test('twice returns to the nearest pole', async () => {
    await renderBus();
    await pressButton('Switch direction');
    await pressButton('Switch direction');
    expect(screen.getByText('Nearest pole · 10')).toBeOnTheScreen();
  });

  test('is remembered for a saved line after a restart', async () => {
    await seedStore('savedLines', { lines: buildSavedLines('35') });
    const { restart } = await renderBus();
    await pressButton('Switch direction');
    await restart({ path: '/bus' });
    expect(getButtonLabels(/on foot$/)).toEqual([
      'Bus 35 to Seminario in 7 minutes. Coso N.º 61, 180 metres, 3 minutes on foot',
    ]);
  });

  test('is not offered on a loop line', async () => {
    await renderBus({ position: buildPosition(getPole('50')) });
    expect(getMainCardLabel()).toMatch(/^Bus Ci3 /);
    expect(screen.queryByRole('button', { name: 'Switch direction' })).toBeNull();
  });
});

describe('night lines', () => {
  test('have no chip by day', async () => {
    await renderBus();
    expect(getButtonLabels(/^Bus N1 /)).toEqual([]);
  });

  test('make their pole the nearest at night', async () => {
    await renderBus({ now: '02:00', estimates: [buildBusEstimate('N1', ['02:12'], { poleId: '12' })] });
    expect(getMainCardLabel()).toMatch(/^Bus N1 to Santa Isabel in 12 minutes/);
  });
});

describe('My lines nearby', () => {
  test('opens a saved line at its own nearest pole', async () => {
    await seedStore('savedLines', { lines: buildSavedLines('Ci3') });
    await renderBus();
    await pressButton(/^Bus Ci3 to Circular 3 in 11 minutes/);
    expect(getHeading(/^Av. de Goya/)).toBeOnTheScreen();
    expect(getMainCardLabel()).toMatch(/^Bus Ci3 /);
  });

  test('leads to the lines while it is empty', async () => {
    await renderBus();
    await pressButton(/^Star the lines you ride/);
    expect(getHeading(/^Lines/)).toBeOnTheScreen();
  });
});

describe('spoken labels', () => {
  const estimates = [buildBusEstimate('35', ['08:30:10']), buildBusEstimate('21', ['08:31', '08:34'])];

  test.each([
    [
      'en',
      /^Bus 35 to Parque Goya now/,
      'Bus 21 to Barrio Jesús in 1 minute, then in 4 minutes',
      /120 metres/,
    ],
    [
      'es',
      /^Autobús 35 a Parque Goya ahora/,
      'Autobús 21 a Barrio Jesús en 1 minuto, luego en 4 minutos',
      /120 metros/,
    ],
  ])('use whole unit words with their plurals in %s', async (language, cardLabel, chipLabel, distance) => {
    await seedStore('settings', { language });
    await renderBus({ estimates });
    expect(getMainCardLabel()).toMatch(cardLabel);
    expect(screen.getByRole('button', { name: chipLabel })).toBeOnTheScreen();
    expect(getHeading(distance)).toBeOnTheScreen();
  });

  test('reach the next bus third', async () => {
    await renderBus();
    const labels = screen.getAllByLabelText(/./).map(({ props }) => props['aria-label']);
    expect(labels.indexOf(getMainCardLabel())).toBe(2);
  });
});
