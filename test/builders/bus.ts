import { createFakeServer } from '../fakes/fakeServer';
import { CITY_CENTER, buildPosition, offsetBy } from './geo';
import { toIsoInstant } from './time';
import { createTimetableHandler } from './timetable';

/** 10 and 11 face each other. 12 has only the night line and 13 only arrivals. */
const POLE_ROWS = [
  [10, 'Coso N.º 80', { east: 120 }],
  [11, 'Coso N.º 61', { east: -180 }],
  [12, 'Plaza San Miguel', { north: 60 }],
  [13, 'Cocheras', { north: -3000 }],
  [20, 'Las Fuentes', { east: 2000 }],
  [21, 'Bombarda', { east: -2000 }],
  [50, 'Av. de Goya N.º 7', { north: -300 }],
  [507, 'Hernán Cortés N.º 35', { north: -900 }],
  [5070, 'Hernán Cortés N.º 6', { north: -700 }],
];

function buildLine(id, kind, color, directions) {
  return {
    id,
    code: id,
    name: directions.map(([headsign]) => headsign).join(' – '),
    kind,
    color,
    directions: directions.map(([headsign, poleNumbers], dir) => ({
      dir,
      headsign,
      poleIds: poleNumbers.map(String),
      shape: [],
    })),
  };
}

export const BUS_LINES = [
  buildLine('21', 'day', '#978685', [
    ['Barrio Jesús', [21, 10, 20]],
    ['Miralbueno', [20, 11, 21]],
  ]),
  buildLine('35', 'day', '#002F6C', [
    ['Parque Goya', [507, 10, 13]],
    ['Seminario', [20, 11, 5070, 507]],
  ]),
  buildLine('Ci3', 'circular', '#FFDD00', [['Circular 3', [507, 50, 5070, 50, 507]]]),
  buildLine('N1', 'night', '#FFFFFF', [['Santa Isabel', [12, 10, 20, 12]]]),
];

export const BUS_POLES = POLE_ROWS.map(([number, street, offset]) => ({
  id: String(number),
  number,
  street,
  ...offsetBy(CITY_CENTER, offset),
  lineIds: BUS_LINES.filter(({ directions }) =>
    directions.some(({ poleIds }) => poleIds.includes(String(number))),
  ).map(({ id }) => id),
}));

export const BUS_NETWORK = { busLines: BUS_LINES, busPoles: BUS_POLES };

/** 120 m from pole 10, the nearest by day. */
export const BUS_RIDER_POSITION = buildPosition(CITY_CENTER);

export function getPole(poleId) {
  return BUS_POLES.find(({ id }) => id === poleId);
}

export function buildBusEstimate(lineId, cityTimes, { poleId = '10', dir = 0, ...overrides } = {}) {
  return {
    poleId,
    lineId,
    dir,
    destination: BUS_LINES.find(({ id }) => id === lineId)?.directions[dir]?.headsign,
    minutes: [],
    etas: cityTimes.map(toIsoInstant),
    source: 'live',
    fetchedAt: toIsoInstant('08:30'),
    ...overrides,
  };
}

export function buildBusEstimates(estimates) {
  return { fetchedAt: toIsoInstant('08:30'), hasSourceError: false, estimates };
}

export function buildSavedLines(...lineIds) {
  return lineIds.map((lineId, order) => ({ lineId, lastDir: 0, order }));
}

/** Serves `server.busEstimates` as just fetched, or HTTP 502 while it is null. Day lines run every 10 minutes. */
export function createBusServer(busEstimates = []) {
  const services = ['21', '35', 'Ci3'].flatMap((lineId) =>
    ['0', '1'].map((direction) => ({ lineId, direction })),
  );
  const server = createFakeServer({
    network: BUS_NETWORK,
    handlers: {
      'GET /timetable': createTimetableHandler(services),
      'GET /bus/estimates': ({ query }) => {
        if (!server.busEstimates) return server.createResponse({ code: 'source_unavailable' }, 502);
        const fetchedAt = server.getIsoTime();
        const estimates = server.busEstimates
          .filter(({ poleId }) => poleId === query.poleId)
          .map((estimate) => ({ ...estimate, fetchedAt }));
        return { fetchedAt, hasSourceError: false, estimates };
      },
    },
  });
  return Object.assign(server, { busEstimates });
}
