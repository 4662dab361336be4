import { useQuery } from '@tanstack/react-query';

import { findService, type TimetableKey } from '@/domain/timetable';
import { useServices } from '@/providers/ServicesContext';
import { getResponseData } from '@/services/apiClient';
import { getRetryInterval } from '@/services/queryRetry';
import type { TimetableDay } from '@/types/models';
import { DAY_MS } from '@/utils/duration';

import { useIsScreenVisible } from './useIsScreenVisible';

const NO_DAYS: TimetableDay[] = [];

/** The coming week of one line at one stop. Stored, so that it is there when live data is not. */
export function useTimetableDays(key: TimetableKey): TimetableDay[] {
  const { api } = useServices();
  const isVisible = useIsScreenVisible();
  const { mode, stopId } = key;
  const { data } = useQuery({
    queryKey: ['timetable', mode, stopId],
    queryFn: async () =>
      getResponseData(await api.GET('/timetable', { params: { query: { mode, stopId } } })),
    enabled: isVisible,
    refetchInterval: getRetryInterval,
    staleTime: DAY_MS,
    meta: { maxStoredCount: 16 },
  });
  return (data && findService(data, key)?.days) ?? NO_DAYS;
}
