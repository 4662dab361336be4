import { useServices } from '@/providers/ServicesContext';
import { createBikeStationsQuery } from '@/services/feedQueries';
import type { BikeStations } from '@/types/models';
import { MINUTE_MS } from '@/utils/duration';

import { useFeed, type Feed } from './useFeed';

export function useBikeStations(): Feed<BikeStations> {
  const { api } = useServices();
  return useFeed({ ...createBikeStationsQuery(api), intervalMs: MINUTE_MS });
}
