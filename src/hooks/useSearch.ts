import { useMemo, useState } from 'react';

import type { Coordinates } from '@/domain/geo';
import { createSearchIndex, searchItems, sortSearchIndex, type SearchFields } from '@/domain/search';
import { isWithinWalkingRange } from '@/domain/walk';
import { useDeviceStore } from '@/stores/deviceStore';

const NEARBY_ITEM_COUNT = 10;

/** The first position that the screen gets, so that rows do not move under the finger of a walking rider. */
function useFirstPosition(): Coordinates | null {
  const [firstPosition, setFirstPosition] = useState<Coordinates | null>(null);
  const position = useDeviceStore((device) => firstPosition ?? device.position);
  if (position && !firstPosition) setFirstPosition(position);
  return position;
}

/** The matches of `query`, or the items within walking range for a blank query. Nearest first. */
export function useSearch<Item extends Coordinates>(
  items: readonly Item[],
  getFields: (item: Item) => SearchFields,
  query: string,
): Item[] {
  const origin = useFirstPosition();
  const index = useMemo(() => createSearchIndex(items, getFields), [items, getFields]);
  const sortedIndex = useMemo(() => (origin ? sortSearchIndex(index, origin) : index), [index, origin]);

  return useMemo(() => {
    if (query.trim()) return searchItems(sortedIndex, query);
    return sortedIndex
      .slice(0, NEARBY_ITEM_COUNT)
      .filter((entry) => origin && isWithinWalkingRange(origin, entry))
      .map(({ item }) => item);
  }, [sortedIndex, origin, query]);
}
