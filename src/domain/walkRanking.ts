import { HYSTERESIS_METERS } from './selection';

export interface RankedItem {
  id: string;
  distanceMeters: number;
}

/**
 * Shortest first, except that an item passes one that precedes it in `previousIds` only when it is
 * `HYSTERESIS_METERS` closer. Items that are not in `previousIds` start last.
 */
export function rankByDistance<Item extends RankedItem>(
  items: readonly Item[],
  previousIds: readonly string[],
): Item[] {
  const remaining = restoreOrder(
    [...items].sort((a, b) => a.distanceMeters - b.distanceMeters),
    previousIds,
  );
  const ranked: Item[] = [];
  while (remaining.length > 0) {
    const minMeters = Math.min(...remaining.map(({ distanceMeters }) => distanceMeters));
    const index = remaining.findIndex(({ distanceMeters }) => distanceMeters - minMeters < HYSTERESIS_METERS);
    ranked.push(...remaining.splice(index, 1));
  }
  return ranked;
}

/** `items` in the order of `previousIds`, then the others in their own order. */
export function restoreOrder<Item extends { id: string }>(
  items: readonly Item[],
  previousIds: readonly string[],
): Item[] {
  return [
    ...previousIds.flatMap((previousId) => items.filter(({ id }) => id === previousId)),
    ...items.filter(({ id }) => !previousIds.includes(id)),
  ];
}
