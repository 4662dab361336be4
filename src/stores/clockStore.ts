import { number } from 'yup';
import { create } from 'zustand';

import { SECOND_MS } from '@/utils/duration';

import { createPersistedStore } from './createPersistedStore';
import { createValueParser } from './storedFields';

/** A smaller difference is latency and the one-second resolution of the `Date` header, not skew. */
const OFFSET_TOLERANCE_MS = 3 * SECOND_MS;

/** Server time minus device time. Persisted so that cached figures are right before any response. */
export const useClockOffsetStore = createPersistedStore<{ offsetMs: number }>({
  name: 'clock',
  version: 1,
  fields: { offsetMs: createValueParser(number().required(), 0) },
});

/** The corrected time, for event handlers and effects. Components read it with `useClockSelector`. */
export function getNowMs(): number {
  return Date.now() + useClockOffsetStore.getState().offsetMs;
}

export const useClockStore = create<{ nowMs: number }>(() => ({ nowMs: getNowMs() }));

export function updateClock(): void {
  useClockStore.setState({ nowMs: getNowMs() });
}

export function synchronizeClock(serverTimeMs: number): void {
  if (Math.abs(serverTimeMs - getNowMs()) > OFFSET_TOLERANCE_MS) {
    useClockOffsetStore.setState({ offsetMs: serverTimeMs - Date.now() });
  }
  updateClock();
}
