import type { BikeStation } from '@/types/models';

import { findNearest, getDistanceMeters, sortByDistance, type Coordinates } from './geo';

export const BIKE_RESOURCES = ['bikes', 'docks'] as const;
export type BikeResource = (typeof BIKE_RESOURCES)[number];

export const ALTERNATIVE_RADIUS_METERS = 2000;
export const LISTED_STATION_COUNT = 3;

/** A station that neither rents nor takes returns is of no use, whatever its status says. */
export function isActiveStation(station: BikeStation): boolean {
  return station.status === 'active' && (station.isRenting || station.isReturning);
}

export function isResourceEnabled(station: BikeStation, resource: BikeResource): boolean {
  return isActiveStation(station) && (resource === 'bikes' ? station.isRenting : station.isReturning);
}

/** The bikes that can be taken, or the docks that can be used, right now. */
export function getAvailableCount(station: BikeStation, resource: BikeResource): number {
  return isResourceEnabled(station, resource) ? station[resource] : 0;
}

/** Active stations only, nearest first by straight line. */
export function getNearestStations(
  stations: readonly BikeStation[],
  origin: Coordinates,
  count: number,
): BikeStation[] {
  return sortByDistance(origin, stations.filter(isActiveStation)).slice(0, count);
}

/**
 * The nearest station within `ALTERNATIVE_RADIUS_METERS` of `origin` that has `resource`.
 * @param walkOrder The stations whose walk is known, shortest first. They take precedence.
 */
export function findAlternative(
  stations: readonly BikeStation[],
  origin: Coordinates,
  resource: BikeResource,
  walkOrder: readonly BikeStation[] = [],
): BikeStation | undefined {
  const isEligible = (station: BikeStation): boolean =>
    getAvailableCount(station, resource) > 0 &&
    getDistanceMeters(origin, station) <= ALTERNATIVE_RADIUS_METERS;
  return walkOrder.find(isEligible) ?? findNearest(origin, stations.filter(isEligible));
}
