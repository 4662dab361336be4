import { screen } from '@testing-library/react-native';

import { MINUTE_MS, SECOND_MS } from '@/utils/duration';

import { buildPosition } from '../builders/geo';
import { toIsoInstant } from '../builders/time';
import { buildPin, buildTramArrival, GRAN_VIA, PLAZA_ESPANA, TRAM_STOPS } from '../builders/tram';
import { createFakeServer } from '../fakes/fakeServer';
import { getHeading } from '../queries';
import { advanceTime, pressButton, pressElement, renderApp, seedStore, setAppState } from '../renderApp';

/** 40 m closer to Plaza España than to Gran Vía. */
const home = buildPosition(PLAZA_ESPANA, { north: -280 });

async function pickStop(name) {
  await pressButton('Change stop');
  await pressButton(new RegExp(`^${name}`));
}

describe('pins', () => {
  test('a pinned stop wins over a closer stop', async () => {
    await seedStore('pins', { pins: [buildPin(GRAN_VIA, home)] });
    await renderApp({ position: home });
    expect(getHeading(/^Gran Vía/)).toBeOnTheScreen();
    expect(screen.getByText('Pinned · Home')).toBeOnTheScreen();
  });

  test('"Always use here" pins the stop on screen across a restart', async () => {
    const app = await renderApp({ position: home });
    await pickStop('Gran Vía');
    await pressElement(screen.getByRole('switch', { name: 'Always use here' }));
    await pressButton('Work');

    await app.restart();

    expect(getHeading(/^Gran Vía/)).toBeOnTheScreen();
    expect(screen.getByText('Pinned · Work')).toBeOnTheScreen();
  });

  test('switching "Always use here" off returns to the nearest stop', async () => {
    await seedStore('pins', { pins: [buildPin(GRAN_VIA, home)] });
    await renderApp({ position: home });
    await pressElement(screen.getByRole('switch', { name: 'Always use here', checked: true }));
    expect(getHeading(/^Plaza España/)).toBeOnTheScreen();
  });
});

describe('manual pick', () => {
  async function pickStopAndLeave(durationMs) {
    const app = await renderApp({ position: home });
    await pickStop('Mago de Oz');
    await setAppState('background');
    await advanceTime(durationMs);
    return app;
  }

  test('lasts through 10 minutes in the background', async () => {
    await pickStopAndLeave(10 * MINUTE_MS);
    await setAppState('active');
    expect(getHeading(/^Mago de Oz/)).toBeOnTheScreen();
    expect(screen.getByText('Your choice')).toBeOnTheScreen();
  });

  test('ends after more than 10 minutes in the background', async () => {
    await pickStopAndLeave(10 * MINUTE_MS + SECOND_MS);
    await setAppState('active');
    expect(getHeading(/^Plaza España/)).toBeOnTheScreen();
  });

  test('survives the system ending the process in the background', async () => {
    const app = await pickStopAndLeave(MINUTE_MS);
    await app.restart();
    expect(getHeading(/^Mago de Oz/)).toBeOnTheScreen();
  });

  test('ends when the rider dismisses it', async () => {
    await renderApp({ position: home });
    await pickStop('Mago de Oz');
    await pressButton('Your choice. Show the nearest');
    expect(getHeading(/^Plaza España/)).toBeOnTheScreen();
  });
});

describe('direction memory', () => {
  const getFirstCardLabel = () => screen.getAllByLabelText(/^Tram to/)[0].props['aria-label'];

  test('the direction picked three times is primary at the next launch', async () => {
    await seedStore('directions', {
      history: [
        { stopId: PLAZA_ESPANA.id, direction: 'B', count: 3, lastUsed: toIsoInstant('07:00') },
        { stopId: PLAZA_ESPANA.id, direction: 'A', count: 2, lastUsed: toIsoInstant('08:00') },
      ],
    });
    await renderApp({ position: home });
    expect(getFirstCardLabel()).toMatch(/^Tram to Avenida de la Academia/);
  });

  test('a switch is remembered across a restart', async () => {
    const app = await renderApp({ position: home });
    await pressButton('Switch direction');
    await app.restart();
    expect(getFirstCardLabel()).toMatch(/^Tram to Avenida de la Academia/);
  });

  test('GPS jitter between two stops keeps the stop and its direction', async () => {
    const app = await renderApp({ position: buildPosition(PLAZA_ESPANA, { north: -296 }) });
    await pressButton('Switch direction');
    await app.moveTo(buildPosition(PLAZA_ESPANA, { north: -304 }));
    expect(getHeading(/^Plaza España/)).toBeOnTheScreen();
    expect(getFirstCardLabel()).toMatch(/^Tram to Avenida de la Academia/);
  });
});

test('the Line 1 list shows every stop in order with its next trams', async () => {
  const server = createFakeServer({ tramArrivals: [buildTramArrival('08:34', { stop: GRAN_VIA })] });
  await renderApp({ server, position: home, path: '/tram/line' });
  const labels = screen.getAllByRole('button').map((button) => button.props.accessibilityLabel);
  expect(labels).toEqual(
    expect.arrayContaining(['Plaza España, Nearest', 'Gran Vía, Tram to Mago de Oz in 4 minutes']),
  );
  expect(labels.slice(1, 6).map((label) => label.split(',')[0])).toEqual(TRAM_STOPS.map(({ name }) => name));
});
