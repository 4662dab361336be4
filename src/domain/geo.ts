export interface Coordinates {
  lat: number;
  lon: number;
}

export interface Position extends Coordinates {
  /** Radius of uncertainty of the fix. */
  accuracyMeters: number;
}

const METERS_PER_DEGREE = 111_195;

/** Equirectangular approximation: within 0.1% of the great-circle distance at city scale. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const longitudeScale = Math.cos(((from.lat + to.lat) * Math.PI) / 360);
  const deltaLat = to.lat - from.lat;
  const deltaLon = (to.lon - from.lon) * longitudeScale;
  return Math.sqrt(deltaLat * deltaLat + deltaLon * deltaLon) * METERS_PER_DEGREE;
}

export function findNearest<T extends Coordinates>(origin: Coordinates, items: readonly T[]): T | undefined {
  let nearest: T | undefined;
  let nearestMeters = Infinity;
  for (const item of items) {
    const distanceMeters = getDistanceMeters(origin, item);
    if (distanceMeters < nearestMeters) {
      nearest = item;
      nearestMeters = distanceMeters;
    }
  }
  return nearest;
}

export function sortByDistance<T extends Coordinates>(origin: Coordinates, items: readonly T[]): T[] {
  return items
    .map((item) => ({ item, distanceMeters: getDistanceMeters(origin, item) }))
    .sort((a, b) => a.distanceMeters - b.distanceMeters)
    .map(({ item }) => item);
}
