import type { TramArrivals, TramDirection, TramPlatform, TramStop } from '@/types/models';

import type { DepartureList } from './departureSummary';
import type { Candidate } from './selection';

export const TRAM_LINE_CODE = 'L1';
export const TRAM_DIRECTIONS: readonly TramDirection[] = ['A', 'B'];

/** One direction that the rider can take from a stop. */
export interface TramRoute {
  direction: TramDirection;
  platform: TramPlatform;
  terminusName: string;
  /** From the origin of the direction to `platform`, inclusive. */
  approachPlatforms: TramPlatform[];
}

/** The platforms of one direction, in the order of travel. */
function getDirectionPlatforms(stops: readonly TramStop[], direction: TramDirection): TramPlatform[] {
  return stops
    .flatMap((stop) => stop.platforms.filter((platform) => platform.direction === direction))
    .sort((a, b) => a.trackPos_m - b.trackPos_m);
}

/** Two routes, `firstDirection` first; or one at a terminus, where the other direction only arrives. */
export function getTramRoutes(
  stops: readonly TramStop[],
  stop: TramStop,
  firstDirection: TramDirection = 'A',
): TramRoute[] {
  const directions = [firstDirection, ...TRAM_DIRECTIONS.filter((direction) => direction !== firstDirection)];
  return directions.flatMap((direction) => {
    const platforms = getDirectionPlatforms(stops, direction);
    const platform = stop.platforms.find((candidate) => candidate.direction === direction);
    const terminus = platforms.at(-1);
    if (!platform || !terminus || platform.id === terminus.id) return [];

    const approachPlatforms = platforms.filter(({ trackPos_m }) => trackPos_m <= platform.trackPos_m);
    return [{ direction, platform, terminusName: terminus.name, approachPlatforms }];
  });
}

export function getTramCandidates(stops: readonly TramStop[]): Candidate[] {
  return stops.flatMap(({ id, platforms }) => platforms.map(({ lat, lon }) => ({ id, lat, lon })));
}

export function getTramDepartures(
  response: TramArrivals,
  stopId: string,
  direction: TramDirection,
): DepartureList {
  return {
    fetchedAtMs: Date.parse(response.fetchedAt),
    isTruncated: false,
    departures: response.arrivals
      .filter((arrival) => arrival.stopId === stopId && arrival.direction === direction)
      .map((arrival) => ({
        etaMs: Date.parse(arrival.eta),
        destination: arrival.destination,
        isProjected: arrival.source !== 'live',
        isDoubleUnit: arrival.units === 2,
      })),
  };
}
