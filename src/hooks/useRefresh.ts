import { useState } from 'react';

interface Refresh {
  isRefreshing: boolean;
  refresh: () => void;
}

/** Tracks a refresh that the rider asked for. Background polls show no progress. */
export function useRefresh(load: (() => Promise<unknown>) | undefined): Refresh {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refresh = (): void => {
    if (!load) return;
    setIsRefreshing(true);
    void load().finally(() => setIsRefreshing(false));
  };
  return { isRefreshing, refresh };
}
