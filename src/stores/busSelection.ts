import { getBusCandidates, isNightTime, type BusNetwork, type BusRoute } from '@/domain/busLines';
import { findNearestId } from '@/domain/selection';
import type { BusPole } from '@/types/models';

import { getNowMs } from './clockStore';
import { useDeviceStore } from './deviceStore';
import { setManualBusRoute, setManualId, useSelectionStore } from './selectionStore';
import type { Shortcut } from './shortcutStore';

export function getPoleShortcut({ id, street }: BusPole): Shortcut {
  return { mode: 'bus', id, name: street };
}

/** Puts `route` on the Bus tab. The nearest pole stays an automatic choice, so the tab follows the rider. */
export function selectBusRoute(network: BusNetwork, route: BusRoute): void {
  const { position } = useDeviceStore.getState();
  const candidates = getBusCandidates(network, isNightTime(getNowMs()));
  const nearestId =
    position && findNearestId(position, candidates, useSelectionStore.getState().nearestIds.bus);
  setManualId('bus', route.poleId === nearestId ? null : route.poleId);
  setManualBusRoute(route);
}
