import { useMemo } from 'react';

import { getPreferredDirection } from '@/domain/directionMemory';
import { getTramRoutes, type TramRoute } from '@/domain/tramLine';
import { getNowMs } from '@/stores/clockStore';
import { recordDirectionPick, useDirectionStore } from '@/stores/directionStore';
import { setManualDirection, useSelectionStore } from '@/stores/selectionStore';
import type { TramDirection, TramStop } from '@/types/models';
import { playLightHaptic } from '@/services/haptics';

interface TramRoutes {
  /** The direction just picked, or else the remembered one, comes first. */
  routes: TramRoute[];
  pickDirection: (direction: TramDirection) => void;
}

export function useTramRoutes(stops: readonly TramStop[], stop: TramStop): TramRoutes {
  const preferredDirection = useDirectionStore(({ history }) => getPreferredDirection(history, stop.id));
  const manualDirection = useSelectionStore((state) =>
    state.manualDirection?.stopId === stop.id ? state.manualDirection.direction : undefined,
  );
  const firstDirection = manualDirection ?? preferredDirection;
  const routes = useMemo(() => getTramRoutes(stops, stop, firstDirection), [stops, stop, firstDirection]);

  const pickDirection = (direction: TramDirection): void => {
    playLightHaptic();
    setManualDirection(stop.id, direction);
    recordDirectionPick({ stopId: stop.id, direction, lastUsed: new Date(getNowMs()).toISOString() });
  };
  return { routes, pickDirection };
}
