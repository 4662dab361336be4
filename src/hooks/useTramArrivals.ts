import { useServices } from '@/providers/ServicesContext';
import { createTramArrivalsQuery } from '@/services/feedQueries';
import type { TramArrivals } from '@/types/models';
import { SECOND_MS } from '@/utils/duration';

import { useFeed, type Feed } from './useFeed';

/** Every coming tram at `stopId`; without it, the next tram per direction at every stop. */
export function useTramArrivals(stopId?: string): Feed<TramArrivals> {
  const { api } = useServices();
  return useFeed({ ...createTramArrivalsQuery(api, stopId), intervalMs: 30 * SECOND_MS });
}
