import { useState } from 'react';

import { chooseFirstEntry, findRouteEntry, getActiveEntries, type BoardEntry } from '@/domain/busBoard';
import { isNightTime } from '@/domain/busLines';
import { isStale } from '@/domain/freshness';
import { useDeviceStore } from '@/stores/deviceStore';
import { useSavedLineStore } from '@/stores/savedLineStore';
import { useSelectionStore } from '@/stores/selectionStore';

import { useClockSelector } from './useClockSelector';

interface ShownEntries {
  /** Undefined at a pole from which no bus departs. */
  shownEntry: BoardEntry | undefined;
  otherEntries: BoardEntry[];
}

/**
 * Splits a board into the line on the main card and the rest. The card has the line that the rider
 * tapped, or else the first choice from fresh data, which holds while the rider watches.
 */
export function useShownBusEntry(poleId: string, board: readonly BoardEntry[]): ShownEntries {
  const manualRoute = useSelectionStore((state) => state.manualBusRoute);
  const savedLines = useSavedLineStore((state) => state.lines);
  const isForeground = useDeviceStore((device) => device.isForeground);
  const isNight = useClockSelector(isNightTime);
  const isFresh = useClockSelector((nowMs) =>
    board.some(({ list }) => list && !isStale(list.fetchedAtMs, nowMs)),
  );
  const [heldChoice, setHeldChoice] = useState<{ scope: string; key: string } | null>(null);

  // Another pole, a starred line or a return to the app calls for a new choice.
  const scope = [poleId, isForeground, ...savedLines.map(({ lineId }) => lineId)].join(' ');
  const entries = getActiveEntries(board, isNight);
  const heldEntry = entries.find(({ key }) => heldChoice?.scope === scope && heldChoice.key === key);
  const automaticEntry = heldEntry ?? chooseFirstEntry(entries, savedLines);
  if (!heldEntry) {
    if (automaticEntry && isFresh) setHeldChoice({ scope, key: automaticEntry.key });
    else if (heldChoice) setHeldChoice(null);
  }

  const shownEntry = (manualRoute && findRouteEntry(board, manualRoute)) ?? automaticEntry;
  return { shownEntry, otherEntries: entries.filter((entry) => entry !== shownEntry) };
}
