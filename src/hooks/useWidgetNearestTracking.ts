import { useEffect, useMemo } from 'react';

import { chooseItem } from '@/domain/selection';
import { useDeviceStore } from '@/stores/deviceStore';
import { usePinStore } from '@/stores/pinStore';
import { setWidgetNearestId, useWidgetStore } from '@/stores/widgetStore';
import type { TransportMode } from '@/types/models';
import { getCatalogCandidates } from '@/widgets/catalog';
import type { CatalogItem } from '@/widgets/snapshotTypes';

import { useLocationStatus } from './useLocationStatus';

/** Unlike `useSelection`, this ignores manual picks and runs for a tab that was never opened. */
export function useWidgetNearestTracking(mode: TransportMode, items: CatalogItem[] | undefined): void {
  const position = useDeviceStore((device) => device.position);
  const isLocationOff = useLocationStatus() === 'off';
  const pins = usePinStore((state) => state.pins);
  const candidates = useMemo(() => getCatalogCandidates(items ?? []), [items]);

  useEffect(() => {
    const previousId = useWidgetStore.getState().nearestIds[mode];
    const choice = chooseItem({
      manualId: null,
      position,
      candidates,
      pins: pins.filter((pin) => pin.mode === mode),
      currentNearestId: previousId,
      previousId,
    });
    const nearestId = isLocationOff ? null : (choice?.id ?? previousId);
    if (nearestId !== previousId) setWidgetNearestId(mode, nearestId);
  }, [mode, position, isLocationOff, candidates, pins]);
}
