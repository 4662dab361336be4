import { screen } from '@testing-library/react-native';

import { buildPosition } from '../builders/geo';
import { buildTramArrival, CLARA_CAMPOAMOR, MAGO_DE_OZ, PLAZA_ESPANA } from '../builders/tram';
import { createFakeLocation } from '../fakes/fakeDevice';
import { createFakeServer } from '../fakes/fakeServer';
import { getHeading, queryVisibleText } from '../queries';
import { pressButton, renderApp, seedStore } from '../renderApp';

const position = buildPosition(PLAZA_ESPANA, { east: 200 });

function renderArrivals(tramArrivals, options = {}) {
  return renderApp({ position, server: createFakeServer({ tramArrivals }), ...options });
}

test('a fresh install 200 m from a stop shows the stop, the walk and that the rider makes it', async () => {
  const location = createFakeLocation({ position, permission: 'undetermined' });
  await renderArrivals([buildTramArrival('08:36')], { location, isFirstLaunch: true });

  await pressButton('Use my location');

  expect(getHeading(/^Plaza España/)).toBeOnTheScreen();
  expect(screen.getByText('200 m · 3 min walk')).toBeOnTheScreen();
  expect(queryVisibleText('You make it walking')).toBeOnTheScreen();
  expect(queryVisibleText('Leave in 2 min')).toBeOnTheScreen();
});

test('names the later tram when the next one is too soon', async () => {
  await renderArrivals([buildTramArrival('08:32'), buildTramArrival('08:42')]);
  expect(queryVisibleText('Walking, take the 08:42')).toBeOnTheScreen();
});

test('says that the rider will not make it when no tram is reachable', async () => {
  await renderArrivals([buildTramArrival('08:32')]);
  expect(queryVisibleText("You won't make it walking")).toBeOnTheScreen();
});

test('tells a rider on the platform that they are at the stop', async () => {
  await renderArrivals([buildTramArrival('08:31')], { position: buildPosition(PLAZA_ESPANA, { east: 10 }) });
  expect(queryVisibleText("You're at the stop")).toBeOnTheScreen();
});

test('marks a double unit on the card and on the track', async () => {
  await renderArrivals([buildTramArrival('08:36', { units: 2 })]);
  expect(screen.getByText('Double unit')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'To Mago de Oz: in 6 minutes, Double unit' })).toBeOnTheScreen();
  expect(screen.root.queryAll(({ props }) => props.content === '6 · ×2')).toHaveLength(1);
});

test('the track leaves out trams more than 20 minutes away', async () => {
  await renderArrivals([buildTramArrival('08:50', { source: 'projected' }), buildTramArrival('08:51')]);
  expect(screen.getByRole('img', { name: 'To Mago de Oz: in about 20 minutes' })).toBeOnTheScreen();
});

test('the card is one spoken sentence', async () => {
  await renderArrivals([buildTramArrival('08:34'), buildTramArrival('08:39')]);
  expect(
    screen.getByLabelText(
      'Tram to Mago de Oz in 4 minutes, you make it walking. Leave now. Arrives at 08:34, then 08:39',
    ),
  ).toBeOnTheScreen();
});

test('uses the street distance, not the straight line', async () => {
  await renderArrivals([buildTramArrival('08:36')], { walkDistances: { [PLAZA_ESPANA.id]: 520 } });
  expect(screen.getByText('520 m · 7 min walk')).toBeOnTheScreen();
});

test('labels the walk approximate when routing fails', async () => {
  const route = { getWalkSamples: () => Promise.reject(new Error('Network request failed')) };
  await renderArrivals([buildTramArrival('08:36')], { services: { route } });
  expect(screen.getByText('about 260 m · 4 min walk')).toBeOnTheScreen();
});

test('asks for a route from the grid point, never from the exact position', async () => {
  const { services } = await renderArrivals([]);
  expect(services.route.getWalkSamples.mock.calls.map(([origin]) => origin)).toEqual([
    { lat: 41.651, lon: -0.879 },
    { lat: 41.651, lon: -0.879 },
  ]);
});

test('a terminus offers only the departing direction', async () => {
  await renderArrivals(
    [
      buildTramArrival('08:32', { stop: MAGO_DE_OZ }),
      buildTramArrival('08:37', { stop: MAGO_DE_OZ, direction: 'B' }),
    ],
    { position: buildPosition(MAGO_DE_OZ, { east: 200 }) },
  );
  expect(
    screen.getByLabelText(/^Tram to Avenida de la Academia in 7 minutes, you make it walking/),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Tram to Mago de Oz/)).toBeNull();
  expect(screen.queryByRole('button', { name: 'Switch direction' })).toBeNull();
});

test('switching direction uses the name of the other platform and the walk to it', async () => {
  await renderArrivals(
    ['A', 'B'].map((direction) => buildTramArrival('08:33', { stop: CLARA_CAMPOAMOR, direction })),
    { position: buildPosition(CLARA_CAMPOAMOR, { east: -45 }) },
  );
  expect(getHeading('Clara Campoamor, 50 metres, 1 minute on foot')).toBeOnTheScreen();
  expect(queryVisibleText('You make it walking')).toBeOnTheScreen();

  await pressButton('Switch direction');

  expect(getHeading('Pablo Neruda, 190 metres, 3 minutes on foot')).toBeOnTheScreen();
  expect(queryVisibleText("You won't make it walking")).toBeOnTheScreen();
});

test('speaks Spanish when the rider has chosen it', async () => {
  await seedStore('settings', { language: 'es' });
  await renderArrivals([buildTramArrival('08:36')]);
  expect(screen.getByLabelText(/^Tranvía a Mago de Oz en 6 minutos, llegas andando/)).toBeOnTheScreen();
});
