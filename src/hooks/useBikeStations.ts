import { useServices } from '@/providers/ServicesContext';
import { getResponseData } from '@/services/apiClient';
import type { BikeStations } from '@/types/models';
import { MINUTE_MS } from '@/utils/duration';

import { useFeed, type Feed } from './useFeed';

export function useBikeStations(): Feed<BikeStations> {
  const { api } = useServices();
  return useFeed({
    queryKey: ['bikeStations'],
    queryFn: async () => getResponseData(await api.GET('/bike/stations')),
    intervalMs: MINUTE_MS,
    maxStoredCount: 1,
  });
}
