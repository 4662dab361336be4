import { CITY_CENTER, offsetBy } from './geo';
import { toIsoInstant } from './time';

/** An active station `north` and `east` metres from the city centre. Its id differs from its post number. */
export function buildStation(postNumber, name, { north = 0, east = 0, ...overrides } = {}) {
  return {
    id: String(postNumber + 200),
    postNumber,
    name,
    ...offsetBy(CITY_CENTER, { north, east }),
    bikes: 8,
    docks: 11,
    status: 'active',
    isRenting: true,
    isReturning: true,
    updatedAt: toIsoInstant('08:27'),
    ...overrides,
  };
}

/** Makes a fake server answer with `server.bikeStations`, which a test can replace. */
export function serveStations(server, stations) {
  server.bikeStations = stations;
  server.handlers['GET /bike/stations'] = () => ({
    fetchedAt: server.getIsoTime(),
    hasSourceError: false,
    stations: server.bikeStations,
  });
  return server;
}
