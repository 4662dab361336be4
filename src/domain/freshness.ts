import { MINUTE_MS } from '@/utils/duration';

export const MAX_FRESH_AGE_MS = 2 * MINUTE_MS;

/** Why the figures are not being updated. */
export type FeedProblem = 'offline' | 'sourceError';

/** `fetchedAtMs` is the last time that the city confirmed the data. Stale data gets no verdict. */
export function isStale(fetchedAtMs: number, nowMs: number): boolean {
  return nowMs - fetchedAtMs > MAX_FRESH_AGE_MS;
}
