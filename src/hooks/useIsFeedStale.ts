import { isStale } from '@/domain/freshness';

import { useClockSelector } from './useClockSelector';
import type { Feed } from './useFeed';

export function useIsFeedStale({ data }: Feed<{ fetchedAt: string }>): boolean {
  return useClockSelector((nowMs) => !!data && isStale(Date.parse(data.fetchedAt), nowMs));
}
