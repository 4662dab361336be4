import { useServices } from '@/providers/ServicesContext';
import { getResponseData } from '@/services/apiClient';
import type { BusEstimates } from '@/types/models';
import { SECOND_MS } from '@/utils/duration';

import { useFeed, type Feed } from './useFeed';

/** The next two buses of every line at `poleId`. */
export function useBusEstimates(poleId: string): Feed<BusEstimates> {
  const { api } = useServices();
  return useFeed({
    queryKey: ['busEstimates', poleId],
    queryFn: async () => getResponseData(await api.GET('/bus/estimates', { params: { query: { poleId } } })),
    intervalMs: 30 * SECOND_MS,
    maxStoredCount: 12,
  });
}
