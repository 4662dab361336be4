import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listenOnLoopback } from '../listenOnLoopback';
import { findNearestPoleNumber } from './busFeed';
import { CITY_API_PATH, createMockUpstream } from './createMockUpstream';
import { loadDataset } from './dataset';
import { readGtfsPatterns } from './readGtfsPatterns';
import { SCENARIOS } from './scenarios';
import { getArrivals } from './vehicles';

const TRAM_PATH = `${CITY_API_PATH}transporte-urbano/parada-tranvia.json`;
const POLE_PATH_PREFIX = `${CITY_API_PATH}transporte-urbano/poste-autobus/tuzsa-`;
const dataset = loadDataset();

async function startMock(context, scenarioName) {
  const mock = await listenOnLoopback(createMockUpstream(dataset, scenarioName));
  context.after(mock.close);
  return async (path, init) => {
    const response = await fetch(mock.url + path, init);
    return { status: response.status, body: await response.json() };
  };
}

test('the fixed scenario lists a southbound tram in 6 minutes at Plaza España', async (context) => {
  const request = await startMock(context, 'fixed');
  const { body } = await request(TRAM_PATH);
  const [arrival] = body.result.find(({ id }) => id === '1301').destinos;
  assert.deepEqual(arrival, { linea: 'L1', destino: 'MAGO DE OZ', minutos: 6 });
});

test('a vehicle approaches as the simulation time advances', () => {
  const [pattern] = dataset.patterns;
  const [, before] = getArrivals(pattern, 0, { scenario: SCENARIOS.default, seconds: 0 });
  const after = getArrivals(pattern, 0, { scenario: SCENARIOS.default, seconds: 120 }).find(
    ({ vehicleIndex }) => vehicleIndex === before.vehicleIndex,
  );
  assert.equal(after.minutes, before.minutes - 2);
});

test('the lastService scenario lists no tram after the last one', async (context) => {
  const request = await startMock(context, 'lastService');
  const { body } = await request(TRAM_PATH);
  const countArrivals = (platformId) => body.result.find(({ id }) => id === platformId).destinos?.length ?? 0;
  assert.ok(countArrivals('101') < 2);
  assert.equal(countArrivals('1301'), 2);
});

test('the bike list is paged by start and rows', async (context) => {
  const request = await startMock(context, 'fixed');
  const { body } = await request(`${CITY_API_PATH}estacion-bicicleta.json?start=25&rows=20`);
  assert.deepEqual([body.totalCount, body.result.length], [30, 5]);
});

test('the failingPole scenario fails only the nearest pole', async (context) => {
  const request = await startMock(context, 'failingPole');
  const nearestPole = await request(`${POLE_PATH_PREFIX}${findNearestPoleNumber(dataset.patterns)}.json`);
  const otherPole = await request(`${POLE_PATH_PREFIX}20.json`);
  assert.deepEqual([nearestPole.status, otherPole.status], [400, 200]);
});

test('the control endpoint switches the scenario', async (context) => {
  const request = await startMock(context, 'fixed');
  await request('/control/scenario/outage', { method: 'POST' });
  assert.equal((await request(TRAM_PATH)).status, 400);
});

test('the control endpoint rejects an unknown scenario', async (context) => {
  const request = await startMock(context, 'fixed');
  assert.equal((await request('/control/scenario/unknown', { method: 'POST' })).status, 404);
});

test('the sample GTFS file contains the simulated patterns', () => {
  assert.deepEqual(readGtfsPatterns(dataset.getGtfsFile(SCENARIOS.fixed)), dataset.patterns);
});
