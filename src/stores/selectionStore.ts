import { number, object, string } from 'yup';

import type { BusRoute } from '@/domain/busLines';
import type { Choice } from '@/domain/selection';
import { TRAM_DIRECTIONS } from '@/domain/tramLine';
import type { TramDirection, TransportMode } from '@/types/models';
import { MINUTE_MS } from '@/utils/duration';

import { createPersistedStore } from './createPersistedStore';
import { createValueParser } from './storedFields';

const MANUAL_PICK_TIMEOUT_MS = 10 * MINUTE_MS;

type IdByMode = Record<TransportMode, string | null>;

interface SelectionState {
  manualIds: IdByMode;
  /** Overrides the remembered tram direction for as long as a manual pick lasts. */
  manualDirection: { stopId: string; direction: TramDirection } | null;
  /** The bus line that the rider tapped at a pole. It expires with the manual picks. */
  manualBusRoute: BusRoute | null;
  /** The nearest item on screen since the app came to the foreground. */
  nearestIds: IdByMode;
  /** The last item that the position selected. */
  previousIds: IdByMode;
  /** Device time. Persisted because the system may end the process in the background. */
  backgroundedAtMs: number | null;
}

const NO_IDS: IdByMode = { tram: null, bus: null, bike: null };
const idSchema = string().defined().nullable();
const parseIds = createValueParser(object({ tram: idSchema, bus: idSchema, bike: idSchema }), NO_IDS);
const directionSchema = object({
  stopId: string().required(),
  direction: string().oneOf(TRAM_DIRECTIONS).required(),
});
const busRouteSchema = object({
  poleId: string().required(),
  lineId: string().required(),
  dir: number().defined().nullable(),
});

export const useSelectionStore = createPersistedStore<SelectionState>({
  name: 'selection',
  version: 1,
  fields: {
    manualIds: parseIds,
    manualDirection: createValueParser(directionSchema.nullable(), null),
    manualBusRoute: createValueParser(busRouteSchema.nullable(), null),
    nearestIds: parseIds,
    previousIds: parseIds,
    backgroundedAtMs: createValueParser(number().defined().nullable(), null),
  },
});

/** Pass null to return to the pinned or nearest item. */
export function setManualId(mode: TransportMode, id: string | null): void {
  // A widget's link arrives just before the app is active. The earlier picks expire now, and this one does not.
  if (useSelectionStore.getState().backgroundedAtMs !== null) {
    resumeSelection();
    suspendSelection();
  }
  useSelectionStore.setState(({ manualIds }) => ({ manualIds: { ...manualIds, [mode]: id } }));
}

export function setManualDirection(stopId: string, direction: TramDirection): void {
  useSelectionStore.setState({ manualDirection: { stopId, direction } });
}

export function setManualBusRoute({ poleId, lineId, dir }: BusRoute): void {
  useSelectionStore.setState({ manualBusRoute: { poleId, lineId, dir } });
}

export function recordAutomaticChoice(mode: TransportMode, { id, reason }: Choice): void {
  useSelectionStore.setState(({ nearestIds, previousIds }) => ({
    nearestIds: { ...nearestIds, [mode]: reason.kind === 'nearest' ? id : null },
    previousIds: { ...previousIds, [mode]: id },
  }));
}

export function suspendSelection(): void {
  useSelectionStore.setState({ backgroundedAtMs: Date.now() });
}

/** Call at launch and on return to the foreground. */
export function resumeSelection(): void {
  const { backgroundedAtMs } = useSelectionStore.getState();
  const hasExpired = backgroundedAtMs === null || Date.now() - backgroundedAtMs > MANUAL_PICK_TIMEOUT_MS;
  useSelectionStore.setState({
    backgroundedAtMs: null,
    nearestIds: NO_IDS,
    ...(hasExpired && { manualIds: NO_IDS, manualDirection: null, manualBusRoute: null }),
  });
}
