import { BUS_NETWORK, buildBusEstimate, buildBusEstimates, getPole } from '../../test/builders/bus';
import { toInstantMs, toIsoInstant } from '../../test/builders/time';
import {
  chooseFirstEntry,
  findRouteEntry,
  getActiveEntries,
  getBusBoard,
  getBusDepartures,
} from './busBoard';
import { indexBusNetwork } from './busLines';

const network = indexBusNetwork(BUS_NETWORK);

function getBoard(poleId, estimates) {
  return getBusBoard(network, getPole(poleId), estimates && buildBusEstimates(estimates));
}

function getKeys(entries) {
  return entries.map(({ key }) => key);
}

test('without a response, the board has every line of the pole and no list', () => {
  expect(getBoard('10').map(({ key, list }) => [key, list])).toEqual([
    ['21:0', null],
    ['35:0', null],
    ['N1:0', null],
  ]);
});

test('a terminus lists only the direction that departs', () => {
  expect(getKeys(getBoard('21'))).toEqual(['21:0']);
});

test('a short working shares the entry of its direction and keeps its destination', () => {
  const estimates = [
    buildBusEstimate('35', ['08:40']),
    buildBusEstimate('35', ['08:33'], { destination: 'Coso' }),
  ];
  const [entry] = getBoard('10', estimates);
  expect(entry.list.departures.map(({ destination }) => destination)).toEqual(['Parque Goya', 'Coso']);
});

test('an estimate of unknown direction has its own entry', () => {
  const estimates = [buildBusEstimate('35', ['08:33'], { dir: null, destination: 'Cocheras' })];
  expect(getKeys(getBoard('10', estimates))).toEqual(['35:null', '21:0', '35:0', 'N1:0']);
});

test('a list is as old as its oldest estimate', () => {
  const estimate = buildBusEstimate('35', ['08:33'], { fetchedAt: toIsoInstant('08:27') });
  expect(getBusDepartures(buildBusEstimates([estimate]), estimate).fetchedAtMs).toBe(toInstantMs('08:27'));
});

test('a night line with an estimate is active by day', () => {
  const board = getBoard('10', [buildBusEstimate('N1', ['06:10'])]);
  expect(getKeys(getActiveEntries(board, false))).toEqual(['N1:0', '21:0', '35:0']);
});

test('of several saved lines, the first entry is one in its remembered direction', () => {
  const board = getBoard('10', [buildBusEstimate('21', ['08:32']), buildBusEstimate('35', ['08:40'])]);
  const savedLines = [
    { lineId: '21', lastDir: 1, order: 0 },
    { lineId: '35', lastDir: 0, order: 1 },
  ];
  expect(chooseFirstEntry(board, savedLines).key).toBe('35:0');
});

test('a route that ends at the pole resolves to the direction that departs', () => {
  expect(findRouteEntry(getBoard('20'), { poleId: '20', lineId: '21', dir: 0 }).key).toBe('21:1');
});

test('a route of another pole resolves to no entry', () => {
  expect(findRouteEntry(getBoard('11'), { poleId: '10', lineId: '21', dir: 0 })).toBeUndefined();
});
