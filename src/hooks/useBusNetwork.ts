import { useMemo } from 'react';

import { indexBusNetwork, type BusNetwork } from '@/domain/busLines';

import { useNetwork } from './useNetwork';

/** Undefined until the network has been downloaded for the first time. */
export function useBusNetwork(): BusNetwork | undefined {
  const { data: network } = useNetwork();
  return useMemo(() => network && indexBusNetwork(network), [network]);
}
