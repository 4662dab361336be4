import { useServices } from '@/providers/ServicesContext';
import { createBusEstimatesQuery } from '@/services/feedQueries';
import type { BusEstimates } from '@/types/models';
import { SECOND_MS } from '@/utils/duration';

import { useFeed, type Feed } from './useFeed';

/** The next two buses of every line at `poleId`. */
export function useBusEstimates(poleId: string): Feed<BusEstimates> {
  const { api } = useServices();
  return useFeed({ ...createBusEstimatesQuery(api, poleId), intervalMs: 30 * SECOND_MS });
}
