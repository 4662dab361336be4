import { useQueries, useQueryClient, type QueryKey, type UseQueryOptions } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { getDistanceMeters, type Position } from '@/domain/geo';
import { estimateWalk, needsStreetRoute, roundToGrid, type Walk, type WalkSample } from '@/domain/walk';
import { useServices } from '@/providers/ServicesContext';
import { getRetryInterval } from '@/services/queryRetry';
import type { WalkDestination } from '@/services/types';
import { useDeviceStore } from '@/stores/deviceStore';
import { useSettingsStore } from '@/stores/settingsStore';
import { DAY_MS } from '@/utils/duration';

/** Streets rarely change, so the walks from home and work cost no request and work offline. */
const ROUTE_LIFETIME_MS = 30 * DAY_MS;
const MAX_STORED_ROUTE_COUNT = 100;
/** About one grid cell. */
const MAX_SAMPLE_DISTANCE_METERS = 100;

/** The destination's coordinates are part of the key because a pole can be moved. */
function getDestinationKey({ mode, id, lat, lon }: WalkDestination): QueryKey {
  return ['walk', mode, id, lat, lon];
}

interface WalkEstimates {
  walks: (Walk | null)[];
  /** True until every requested route has arrived or failed. */
  isRouting: boolean;
}

/**
 * The walk to each destination: approximate at once, then along streets when the route arrives.
 * An element is null when no walk applies. `destinations` must be distinct.
 */
export function useWalkEstimates(destinations: readonly WalkDestination[]): WalkEstimates {
  const { route } = useServices();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const position = useDeviceStore((device) => device.position);
  const pace = useSettingsStore((settings) => settings.walkingPace);
  const isStreetRoutingEnabled = useSettingsStore((settings) => settings.isStreetRoutingEnabled);

  const createQueries = (): UseQueryOptions<WalkSample[]>[] => {
    if (!position || !isStreetRoutingEnabled) return [];
    const gridPoint = roundToGrid(position);
    return destinations.map((destination) => ({
      queryKey: [...getDestinationKey(destination), gridPoint],
      queryFn: () => route.getWalkSamples(gridPoint, destination),
      enabled: isFocused && needsStreetRoute(position, destination),
      refetchInterval: getRetryInterval,
      staleTime: ROUTE_LIFETIME_MS,
      meta: { maxStoredCount: MAX_STORED_ROUTE_COUNT },
    }));
  };
  const results = useQueries({ queries: createQueries() });

  // Until a cell's own route arrives, a neighbouring cell's is closer to the truth than the straight line.
  const getNeighborSamples = (origin: Position, destination: WalkDestination): WalkSample[] =>
    queryClient
      .getQueriesData<WalkSample[]>({ queryKey: getDestinationKey(destination) })
      .flatMap(([, samples]) => samples ?? [])
      .filter((sample) => getDistanceMeters(origin, sample) <= MAX_SAMPLE_DISTANCE_METERS);

  const walks = destinations.map((destination, index) => {
    if (!position) return null;
    const result = results[index];
    const samples = result ? (result.data ?? getNeighborSamples(position, destination)) : [];
    return estimateWalk({ position, destination, samples, pace });
  });
  return { walks, isRouting: results.some(({ isLoading }) => isLoading) };
}

export function useWalks(destinations: readonly WalkDestination[]): (Walk | null)[] {
  return useWalkEstimates(destinations).walks;
}
