import { useEffect, useMemo } from 'react';

import { chooseItem, type Candidate, type SelectionReason } from '@/domain/selection';
import { useDeviceStore } from '@/stores/deviceStore';
import { usePinStore } from '@/stores/pinStore';
import { recordAutomaticChoice, useSelectionStore } from '@/stores/selectionStore';
import type { TransportMode } from '@/types/models';

import { useLocationStatus } from './useLocationStatus';

export type Selection<Item> =
  | { status: 'selected'; item: Item; reason: SelectionReason }
  /** Waiting for the first fix, with no earlier item to show. */
  | { status: 'locating' }
  /** The rider has to choose. */
  | { status: 'none' }
  /** The picked or linked id is not in the network. */
  | { status: 'unknown' };

/** Chooses the item that a tab shows. Only `candidates` can be the nearest; any item can be picked. */
export function useSelection<Item extends { id: string }>(
  mode: TransportMode,
  items: readonly Item[],
  candidates: readonly Candidate[],
): Selection<Item> {
  const position = useDeviceStore((device) => device.position);
  const locationStatus = useLocationStatus();
  const pins = usePinStore((state) => state.pins);
  const manualId = useSelectionStore((state) => state.manualIds[mode]);
  const currentNearestId = useSelectionStore((state) => state.nearestIds[mode]);
  const storedPreviousId = useSelectionStore((state) => state.previousIds[mode]);
  const previousId = locationStatus === 'off' ? null : storedPreviousId;

  const choice = useMemo(() => {
    const modePins = pins.filter((pin) => pin.mode === mode);
    return chooseItem({ manualId, position, candidates, pins: modePins, currentNearestId, previousId });
  }, [mode, manualId, position, candidates, pins, currentNearestId, previousId]);

  useEffect(() => {
    const isNewNearest = choice?.reason.kind === 'nearest' && choice.id !== currentNearestId;
    const isNewPin = choice?.reason.kind === 'pinned' && choice.id !== previousId;
    if (isNewNearest || isNewPin) recordAutomaticChoice(mode, choice);
  }, [mode, choice, currentNearestId, previousId]);

  const item = choice && items.find(({ id }) => id === choice.id);
  if (choice && item) return { status: 'selected', item, reason: choice.reason };
  if (manualId) return { status: 'unknown' };
  return { status: locationStatus === 'locating' ? 'locating' : 'none' };
}
