import { formatGeometry } from './cityFormat';
import { formatMadridTime } from './madridTime';
import type { Simulation } from './simulation';
import { simulateStations, type Station } from './stations';

function formatStatus({ isInService }: Station): string {
  return isInService ? 'IN_SERVICE' : 'MAINTENANCE';
}

function toUnixSeconds(time: Date): number {
  return Math.floor(time.getTime() / 1000);
}

function formatGbfsFile(rows: object[], { updatedAt }: Simulation): object {
  return { last_updated: toUnixSeconds(updatedAt), ttl: 0, data: { stations: rows }, version: '2.3' };
}

/** Builds the rows of `estacion-bicicleta.json`. A station in maintenance has no counts. */
export function buildCityStationRows(stations: Station[], simulation: Simulation): object[] {
  const lastUpdated = formatMadridTime(simulation.updatedAt);
  return simulateStations(stations, simulation).map((station) => ({
    id: station.id,
    title: station.title,
    estado: formatStatus(station),
    address: station.title,
    ...(station.isInService && {
      bicisDisponibles: station.bikeCount,
      anclajesDisponibles: station.dockCount,
    }),
    geometry: formatGeometry(station),
    lastUpdated,
  }));
}

export function buildGbfsInformation(stations: Station[], simulation: Simulation): object {
  const rows = stations.map(({ id, title, lat, lon, bikeCount, dockCount }) => ({
    station_id: id,
    name: title,
    lat,
    lon,
    capacity: bikeCount + dockCount,
  }));
  return formatGbfsFile(rows, simulation);
}

export function buildGbfsStatus(stations: Station[], simulation: Simulation): object {
  const rows = simulateStations(stations, simulation).map((station) => ({
    station_id: station.id,
    num_bikes_available: station.bikeCount,
    num_docks_available: station.dockCount,
    status: formatStatus(station),
    last_reported: toUnixSeconds(simulation.updatedAt),
    is_installed: true,
    is_renting: station.isInService,
    is_returning: station.isInService,
  }));
  return formatGbfsFile(rows, simulation);
}
