import { useQuery } from '@tanstack/react-query';

import type { FeedProblem } from '@/domain/freshness';
import type { FeedQuery } from '@/services/feedQueries';
import { useDeviceStore } from '@/stores/deviceStore';

import { useIsScreenVisible } from './useIsScreenVisible';

/** Server data with the state of its updates. `data` survives a failed update. */
export interface Feed<Data> {
  data: Data | undefined;
  problem: FeedProblem | null;
  refresh: () => Promise<unknown>;
}

interface FeedOptions<Data> extends FeedQuery<Data> {
  intervalMs: number;
}

/** Polls while the calling screen is visible, and at once on focus, resume and reconnection. */
export function useFeed<Data extends { hasSourceError: boolean }>({
  queryKey,
  queryFn,
  intervalMs,
  maxStoredCount,
}: FeedOptions<Data>): Feed<Data> {
  const isVisible = useIsScreenVisible();
  const isOnline = useDeviceStore((device) => device.isOnline);
  const { data, dataUpdatedAt, errorUpdatedAt, refetch } = useQuery({
    queryKey,
    queryFn,
    enabled: isVisible,
    refetchInterval: intervalMs,
    meta: { maxStoredCount },
  });

  // Unlike `isError`, this stays true during the next attempt, so the banner does not flicker.
  const hasFailed = errorUpdatedAt > dataUpdatedAt || data?.hasSourceError === true;
  return { data, problem: getFeedProblem(isOnline, hasFailed), refresh: refetch };
}

export function getFeedProblem(isOnline: boolean, hasFailed: boolean): FeedProblem | null {
  if (!isOnline) return 'offline';
  return hasFailed ? 'sourceError' : null;
}
