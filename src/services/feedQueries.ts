import type { QueryKey } from '@tanstack/react-query';

import type { BikeStations, BusEstimates, TramArrivals } from '@/types/models';

import { getResponseData, type ApiClient } from './apiClient';

/** A live feed's request and its key in the query cache, shared by the screens and the widgets. */
export interface FeedQuery<Data> {
  queryKey: QueryKey;
  queryFn: () => Promise<Data>;
  maxStoredCount: number;
}

export function createTramArrivalsQuery(api: ApiClient, stopId?: string): FeedQuery<TramArrivals> {
  return {
    queryKey: ['tramArrivals', stopId ?? 'all'],
    queryFn: async () => getResponseData(await api.GET('/tram/arrivals', { params: { query: { stopId } } })),
    maxStoredCount: 6,
  };
}

export function createBusEstimatesQuery(api: ApiClient, poleId: string): FeedQuery<BusEstimates> {
  return {
    queryKey: ['busEstimates', poleId],
    queryFn: async () => getResponseData(await api.GET('/bus/estimates', { params: { query: { poleId } } })),
    maxStoredCount: 12,
  };
}

export function createBikeStationsQuery(api: ApiClient): FeedQuery<BikeStations> {
  return {
    queryKey: ['bikeStations'],
    queryFn: async () => getResponseData(await api.GET('/bike/stations')),
    maxStoredCount: 1,
  };
}
