import { findNearest, getDistanceMeters, type Coordinates } from './geo';

export const PIN_LABELS = ['home', 'work', 'other'] as const;
export type PinLabel = (typeof PIN_LABELS)[number];

export const PIN_RADIUS_METERS = 250;
/** Two pins this close are the same location to a GPS, so they would alternate. */
const SAME_LOCATION_METERS = 50;

/** A stop to use whenever the rider is within `radius_m` of (`lat`, `lon`). */
export interface PinnedStop extends Coordinates {
  id: string;
  mode: 'tram';
  stopId: string;
  radius_m: number;
  label: PinLabel;
  createdAt: string;
}

/** The closest pin whose radius contains `origin`. */
export function findCoveringPin(pins: readonly PinnedStop[], origin: Coordinates): PinnedStop | undefined {
  return findNearest(
    origin,
    pins.filter((pin) => getDistanceMeters(origin, pin) <= pin.radius_m),
  );
}

/** The pin that makes `stopId` the stop to use at `origin`, or any pin of that stop without an origin. */
export function findActivePin(
  pins: readonly PinnedStop[],
  stopId: string,
  origin: Coordinates | null,
): PinnedStop | undefined {
  if (!origin) return pins.find((pin) => pin.stopId === stopId);
  const pin = findCoveringPin(pins, origin);
  return pin?.stopId === stopId ? pin : undefined;
}

/** Adds `newPin`, which supersedes any pin at the same location. */
export function insertPin(pins: readonly PinnedStop[], newPin: PinnedStop): PinnedStop[] {
  return [...pins.filter((pin) => getDistanceMeters(pin, newPin) > SAME_LOCATION_METERS), newPin];
}
