import type { QueryClient } from '@tanstack/react-query';

import { getAvailableCount, isActiveStation } from '@/domain/bikeStations';
import type { ApiClient } from '@/services/apiClient';
import {
  createBikeStationsQuery,
  createBusEstimatesQuery,
  createTramArrivalsQuery,
  type FeedQuery,
} from '@/services/feedQueries';
import type { BikeStations, BusEstimates, TramArrivals, TransportMode } from '@/types/models';

import type { ItemFigures } from './snapshotTypes';

type FeedResponse = TramArrivals | BusEstimates | BikeStations;

function toFigures(itemId: string, response: FeedResponse): ItemFigures {
  // A projected bus estimate is as old as the neighbouring pole's response.
  const sources = [response, ...('estimates' in response ? response.estimates : [])];
  const fetchedAtMs = Math.min(...sources.map(({ fetchedAt }) => Date.parse(fetchedAt)));
  const figures = { itemId, fetchedAtMs, departures: [], availability: null };

  if ('stations' in response) {
    const station = response.stations.find(({ id }) => id === itemId);
    if (!station) return figures;
    const availability = {
      bikes: getAvailableCount(station, 'bikes'),
      docks: getAvailableCount(station, 'docks'),
      isInService: isActiveStation(station),
    };
    return { ...figures, availability };
  }

  const vehicles =
    'arrivals' in response
      ? response.arrivals.map((arrival) => ({ ...arrival, routeKey: arrival.direction }))
      : response.estimates.flatMap((estimate) =>
          estimate.etas.map((eta) => ({ ...estimate, eta, routeKey: estimate.lineId })),
        );
  const departures = vehicles.map(({ routeKey, destination, eta, source }) => ({
    routeKey,
    destination,
    etaMs: Date.parse(eta),
    isProjected: source !== 'live',
  }));
  return { ...figures, departures };
}

function createFeedQuery(api: ApiClient, mode: TransportMode, itemId: string): FeedQuery<FeedResponse> {
  const factories = {
    tram: createTramArrivalsQuery,
    bus: createBusEstimatesQuery,
    bike: createBikeStationsQuery,
  };
  return factories[mode](api, itemId);
}

/** The figures that the app's screens last received. Makes no request. */
export function readCachedFigures(
  { api, queryClient }: { api: ApiClient; queryClient: QueryClient },
  mode: TransportMode,
  itemId: string,
): ItemFigures | undefined {
  const response = queryClient.getQueryData<FeedResponse>(createFeedQuery(api, mode, itemId).queryKey);
  return response && toFigures(itemId, response);
}

export async function fetchFigures(
  api: ApiClient,
  mode: TransportMode,
  itemId: string,
): Promise<ItemFigures> {
  return toFigures(itemId, await createFeedQuery(api, mode, itemId).queryFn());
}
