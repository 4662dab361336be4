import { findNearest, getDistanceMeters, type Coordinates, type Position } from './geo';
import { findCoveringPin, type PinLabel, type PinnedStop } from './pins';
import { isPrecisePosition } from './walk';

/** GPS jitter is smaller than this, so it cannot alternate two equidistant stops. */
export const HYSTERESIS_METERS = 20;

/** A point that can be the nearest. A tram stop has one per platform, with the same id. */
export interface Candidate extends Coordinates {
  id: string;
}

export type SelectionReason =
  | { kind: 'manual' }
  | { kind: 'pinned'; label: PinLabel }
  | { kind: 'nearest' }
  /** The item shown last time, while the position is unknown. */
  | { kind: 'previous' };

export interface Choice {
  id: string;
  reason: SelectionReason;
}

export interface ChoiceInput {
  manualId: string | null;
  position: Position | null;
  candidates: readonly Candidate[];
  pins: readonly PinnedStop[];
  /** The nearest item on screen, which is kept until another is clearly closer. */
  currentNearestId: string | null;
  /** Used when there is no position. */
  previousId: string | null;
}

export function findNearestId(
  origin: Coordinates,
  candidates: readonly Candidate[],
  currentNearestId: string | null,
): string | null {
  const nearest = findNearest(origin, candidates);
  if (!nearest) return null;

  const current = findNearest(
    origin,
    candidates.filter(({ id }) => id === currentNearestId),
  );
  if (!current) return nearest.id;

  const gainMeters = getDistanceMeters(origin, current) - getDistanceMeters(origin, nearest);
  return gainMeters < HYSTERESIS_METERS ? current.id : nearest.id;
}

/** Precedence: a manual pick or deep link, a pin, the nearest item. */
export function chooseItem(input: ChoiceInput): Choice | null {
  const { manualId, position, candidates, pins, currentNearestId, previousId } = input;
  if (manualId) return { id: manualId, reason: { kind: 'manual' } };
  if (!position) return previousId ? { id: previousId, reason: { kind: 'previous' } } : null;

  const availablePins = pins.filter((pin) => candidates.some(({ id }) => id === pin.stopId));
  const pin = isPrecisePosition(position) ? findCoveringPin(availablePins, position) : undefined;
  if (pin) return { id: pin.stopId, reason: { kind: 'pinned', label: pin.label } };

  const nearestId = findNearestId(position, candidates, currentNearestId);
  return nearestId ? { id: nearestId, reason: { kind: 'nearest' } } : null;
}
