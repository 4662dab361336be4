import { strFromU8, unzipSync, type Unzipped } from 'fflate';
import Papa from 'papaparse';

import { parseSeconds } from './madridTime';
import type { Pattern, Stop } from './patterns';

type StopTime = Record<'trip_id' | 'arrival_time' | 'stop_id' | 'stop_sequence', string>;
type Trip = Record<'route_id' | 'trip_id' | 'trip_headsign' | 'direction_id', string>;

function readTable<Row>(files: Unzipped, name: string): Row[] {
  const content = files[name];
  if (!content) throw new Error(`The GTFS file has no ${name}`);
  return Papa.parse<Row>(strFromU8(content), { header: true, skipEmptyLines: true }).data;
}

function readStops(files: Unzipped): Map<string, Stop> {
  type StopRow = Record<'stop_id' | 'stop_code' | 'stop_name' | 'stop_lat' | 'stop_lon', string>;
  return new Map(
    readTable<StopRow>(files, 'stops.txt').map((row) => [
      row.stop_id,
      {
        gtfsId: row.stop_id,
        code: row.stop_code,
        name: row.stop_name,
        lat: Number(row.stop_lat),
        lon: Number(row.stop_lon),
      },
    ]),
  );
}

function groupBy<T>(items: T[], getKey: (item: T) => string): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

/** Reads the most frequent stop pattern of each direction of each route. */
export function readGtfsPatterns(zip: Uint8Array): Pattern[] {
  const files = unzipSync(zip);
  const stopsById = readStops(files);
  const routes = readTable<Record<'route_id' | 'route_short_name', string>>(files, 'routes.txt');
  const stopTimesByTrip = groupBy(readTable<StopTime>(files, 'stop_times.txt'), (row) => row.trip_id);
  const tripsByRoute = groupBy(readTable<Trip>(files, 'trips.txt'), (trip) => trip.route_id);

  function getStopTimes(trip: Trip): StopTime[] {
    const stopTimes = stopTimesByTrip.get(trip.trip_id) ?? [];
    return stopTimes.sort((a, b) => Number(a.stop_sequence) - Number(b.stop_sequence));
  }

  function findTypicalTrip(trips: Trip[]): Trip | undefined {
    const tripsByStops = groupBy(trips, (trip) => String(getStopTimes(trip).map((row) => row.stop_id)));
    return [...tripsByStops.values()].sort((a, b) => b.length - a.length)[0]?.[0];
  }

  return routes.flatMap((route) =>
    [0, 1].flatMap((directionId) => {
      const routeTrips = tripsByRoute.get(route.route_id) ?? [];
      const trip = findTypicalTrip(routeTrips.filter((row) => Number(row.direction_id) === directionId));
      if (!trip) return [];

      const stopTimes = getStopTimes(trip);
      const departureSeconds = Math.min(...stopTimes.map((row) => parseSeconds(row.arrival_time)));
      const stops = stopTimes.map((row) => {
        const stop = stopsById.get(row.stop_id);
        if (!stop) throw new Error(`stop_id ${row.stop_id} of trip ${row.trip_id} is not in stops.txt`);
        return { ...stop, offsetSeconds: parseSeconds(row.arrival_time) - departureSeconds };
      });
      return { lineCode: route.route_short_name, directionId, headsign: trip.trip_headsign, stops };
    }),
  );
}
