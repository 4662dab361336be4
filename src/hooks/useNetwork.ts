import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/providers/ServicesContext';
import { getResponseData } from '@/services/apiClient';
import { useDeviceStore } from '@/stores/deviceStore';
import type { Network } from '@/types/models';
import { DAY_MS, SECOND_MS } from '@/utils/duration';

import { getFeedProblem, type Feed } from './useFeed';

const NETWORK_QUERY_KEY = ['network'];
const REFRESH_INTERVAL_MS = 7 * DAY_MS;
const FIRST_DOWNLOAD_RETRY_MS = 10 * SECOND_MS;
const NOT_MODIFIED_STATUS = 304;

/** Stops, lines and poles: downloaded once, then revalidated weekly. */
export function useNetwork(): Feed<Network> {
  const { api } = useServices();
  const isOnline = useDeviceStore((device) => device.isOnline);
  const isForeground = useDeviceStore((device) => device.isForeground);
  const { data, errorUpdatedAt, refetch } = useQuery({
    queryKey: NETWORK_QUERY_KEY,
    async queryFn({ client }) {
      const cached = client.getQueryData<Network>(NETWORK_QUERY_KEY);
      const result = await api.GET('/static/network', { params: { query: { version: cached?.version } } });
      if (cached && result.response.status === NOT_MODIFIED_STATUS) return cached;
      // openapi-fetch widens the schema's [lat, lon] tuples to number[].
      return getResponseData(result) as Network;
    },
    staleTime: REFRESH_INTERVAL_MS,
    refetchInterval: ({ state }) => isForeground && !state.data && FIRST_DOWNLOAD_RETRY_MS,
    meta: { maxStoredCount: 1 },
  });
  return { data, problem: data ? null : getFeedProblem(isOnline, errorUpdatedAt > 0), refresh: refetch };
}
