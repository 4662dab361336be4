import { findNearest, getDistanceMeters, type Coordinates, type Position } from './geo';

export const WALKING_PACES = ['slow', 'normal', 'fast'] as const;
export type WalkingPace = (typeof WALKING_PACES)[number];

export const METERS_PER_MINUTE: Record<WalkingPace, number> = { slow: 60, normal: 80, fast: 100 };

/** Typical ratio of a walk along streets to the straight line. */
const DETOUR_FACTOR = 1.3;
const AT_STOP_RADIUS_METERS = 40;
const MAX_WALK_RADIUS_METERS = 5000;
const MAX_PRECISE_ACCURACY_METERS = 200;
/** A 0.001° grid has cells of about 110 × 85 m. */
const GRID_STEPS_PER_DEGREE = 1000;

/** A point on a street, with the walk from there to the destination. */
export interface WalkSample extends Coordinates {
  distance_m: number;
}

export interface Walk {
  distanceMeters: number;
  minutes: number;
  /** True when the distance is derived from the straight line instead of a street route. */
  isApproximate: boolean;
  isAtStop: boolean;
}

export function isPrecisePosition(position: Position): boolean {
  return position.accuracyMeters <= MAX_PRECISE_ACCURACY_METERS;
}

export function isWithinWalkingRange(origin: Coordinates, destination: Coordinates): boolean {
  return getDistanceMeters(origin, destination) <= MAX_WALK_RADIUS_METERS;
}

function isAtStop(origin: Coordinates, destination: Coordinates): boolean {
  return getDistanceMeters(origin, destination) <= AT_STOP_RADIUS_METERS;
}

/** The only form of the rider's position that leaves the phone. */
export function roundToGrid({ lat, lon }: Coordinates): Coordinates {
  return {
    lat: Math.round(lat * GRID_STEPS_PER_DEGREE) / GRID_STEPS_PER_DEGREE,
    lon: Math.round(lon * GRID_STEPS_PER_DEGREE) / GRID_STEPS_PER_DEGREE,
  };
}

function canEstimateWalk(position: Position, destination: Coordinates): boolean {
  return isPrecisePosition(position) && isWithinWalkingRange(position, destination);
}

export function needsStreetRoute(position: Position, destination: Coordinates): boolean {
  return canEstimateWalk(position, destination) && !isAtStop(position, destination);
}

interface WalkInput {
  position: Position;
  destination: Coordinates;
  /** Samples around the position's grid point. Empty when there is no street route. */
  samples: readonly WalkSample[];
  pace: WalkingPace;
}

/** Null when the position is too imprecise or too distant for a walk to mean anything. */
export function estimateWalk({ position, destination, samples, pace }: WalkInput): Walk | null {
  if (!canEstimateWalk(position, destination)) return null;

  const createWalk = (meters: number, flags: Partial<Walk>): Walk => {
    const distanceMeters = Math.round(meters);
    const minutes = Math.ceil(distanceMeters / METERS_PER_MINUTE[pace]);
    return { distanceMeters, minutes, isApproximate: false, isAtStop: false, ...flags };
  };

  const straightMeters = getDistanceMeters(position, destination);
  if (isAtStop(position, destination)) return createWalk(straightMeters, { isAtStop: true });

  const sample = findNearest(position, samples);
  if (!sample) return createWalk(straightMeters * DETOUR_FACTOR, { isApproximate: true });
  return createWalk(getDistanceMeters(position, sample) + sample.distance_m, {});
}
