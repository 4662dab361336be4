import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '@/providers/ServicesContext';
import { createBikeStationsQuery } from '@/services/feedQueries';
import { useDeviceStore } from '@/stores/deviceStore';
import { useDirectionStore } from '@/stores/directionStore';
import { useSavedLineStore } from '@/stores/savedLineStore';
import type { TransportMode } from '@/types/models';
import { DAY_MS } from '@/utils/duration';
import { buildBikeCatalog, buildBusCatalog, buildTramCatalog } from '@/widgets/catalog';
import type { CatalogItem } from '@/widgets/snapshotTypes';

import { getFeedProblem, type Feed } from './useFeed';
import { useNetwork } from './useNetwork';

/** The Bike tab keeps the list current. This covers a rider who only uses the widget. */
const STATION_LIST_LIFETIME_MS = 7 * DAY_MS;

/** The items that a widget can show. `data` keeps its identity until the list itself changes. */
export function useWidgetCatalog(mode: TransportMode): Feed<CatalogItem[]> {
  const { api } = useServices();
  const isOnline = useDeviceStore((device) => device.isOnline);
  const networkFeed = useNetwork();
  const network = networkFeed.data;
  const history = useDirectionStore((state) => (mode === 'tram' ? state.history : null));
  const savedLineIds = useSavedLineStore(useShallow(({ lines }) => lines.map(({ lineId }) => lineId)));

  const networkItems = useMemo(() => {
    if (!network || mode === 'bike') return undefined;
    return history ? buildTramCatalog(network, history) : buildBusCatalog(network, savedLineIds);
  }, [mode, network, history, savedLineIds]);

  const { queryKey, queryFn, maxStoredCount } = createBikeStationsQuery(api);
  const {
    data: stationItems,
    errorUpdatedAt,
    refetch,
  } = useQuery({
    queryKey,
    queryFn,
    select: buildBikeCatalog,
    enabled: mode === 'bike',
    staleTime: STATION_LIST_LIFETIME_MS,
    meta: { maxStoredCount },
  });

  if (mode !== 'bike') return { ...networkFeed, data: networkItems };
  const problem = stationItems ? null : getFeedProblem(isOnline, errorUpdatedAt > 0);
  return { data: stationItems, problem, refresh: refetch };
}
