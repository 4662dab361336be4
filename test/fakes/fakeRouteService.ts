import { getDistanceMeters } from '@/domain/geo';

/**
 * Streets on which the rider at `getPosition()` walks `distancesById[id]` metres, or the straight
 * line to any other destination.
 */
export function createFakeRouteService(getPosition, distancesById = {}) {
  return {
    getWalkSamples: jest.fn(async (_gridPoint, destination) => {
      const { lat, lon } = await getPosition();
      const distance_m = distancesById[destination.id] ?? getDistanceMeters({ lat, lon }, destination);
      return [{ lat, lon, distance_m }];
    }),
  };
}
