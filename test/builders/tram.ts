import { CITY_CENTER, offsetBy } from './geo';
import { toIsoInstant } from './time';

const STOP_SPACING_METERS = 600;
const STOP_INTERVAL_SECONDS = 120;

/** A straight line from north to south. Clara Campoamor's northbound platform is 140 m to the east. */
const STOP_ROWS = [
  { id: '101', name: 'Avenida de la Academia' },
  { id: '701', name: 'Clara Campoamor', northboundName: 'Pablo Neruda', northboundEast: 140 },
  { id: '1301', name: 'Plaza España' },
  { id: '1401', name: 'Gran Vía' },
  { id: '2501', name: 'Mago de Oz' },
];

export const TRAM_STOPS = STOP_ROWS.map(({ id, name, northboundName = name, northboundEast = 0 }, index) => {
  const coordinates = offsetBy(CITY_CENTER, { north: (2 - index) * STOP_SPACING_METERS });
  const buildProgress = (stopCount) => ({
    trackPos_m: stopCount * STOP_SPACING_METERS,
    runningTime_s: stopCount * STOP_INTERVAL_SECONDS,
  });
  return {
    id,
    name,
    order: index + 1,
    ...coordinates,
    trackPos_m: index * STOP_SPACING_METERS,
    platforms: [
      { id, direction: 'A', name, ...coordinates, ...buildProgress(index) },
      {
        id: String(Number(id) + 1),
        direction: 'B',
        name: northboundName,
        ...offsetBy(coordinates, { east: northboundEast }),
        ...buildProgress(STOP_ROWS.length - 1 - index),
      },
    ],
  };
});

export const [ACADEMIA, CLARA_CAMPOAMOR, PLAZA_ESPANA, GRAN_VIA, MAGO_DE_OZ] = TRAM_STOPS;

export function buildTramArrival(cityTime, { stop = PLAZA_ESPANA, direction = 'A', ...overrides } = {}) {
  return {
    stopId: stop.id,
    direction,
    destination: direction === 'A' ? MAGO_DE_OZ.name : ACADEMIA.name,
    eta: toIsoInstant(cityTime),
    units: 1,
    source: 'live',
    ...overrides,
  };
}

export function buildPin(stop, coordinates, overrides = {}) {
  return {
    id: `pin-${stop.id}`,
    mode: 'tram',
    stopId: stop.id,
    lat: coordinates.lat,
    lon: coordinates.lon,
    radius_m: 250,
    label: 'home',
    createdAt: toIsoInstant('07:00'),
    ...overrides,
  };
}
