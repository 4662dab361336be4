import { useRouter } from 'expo-router';

import type { BusNetwork, BusRoute } from '@/domain/busLines';
import { getPoleShortcut, selectBusRoute } from '@/stores/busSelection';
import { addRecent } from '@/stores/shortcutStore';

/** Returns a function that goes back to the Bus tab, at the route's pole and with its line. */
export function useOpenBusRoute(network: BusNetwork): (route: BusRoute) => void {
  const router = useRouter();
  return (route) => {
    const pole = network.polesById.get(route.poleId);
    if (pole) addRecent(getPoleShortcut(pole));
    selectBusRoute(network, route);
    router.dismissTo('/bus');
  };
}
