import { SECOND_MS } from '@/utils/duration';

const RETRY_INTERVAL_MS = 30 * SECOND_MS;

/** The `refetchInterval` of a query that is not polled: it repeats only while it fails. */
export function getRetryInterval({ state }: { state: { status: string } }): number | false {
  return state.status === 'error' && RETRY_INTERVAL_MS;
}
