import { MINUTE_MS } from '@/utils/duration';

/** A tram or bus that the rider can board. */
export interface Departure {
  etaMs: number;
  destination: string;
  isProjected: boolean;
  isDoubleUnit: boolean;
}

export interface Countdown extends Departure {
  minutes: number;
}

/** A vehicle is still at the platform for about this long after its ETA. */
export const DWELL_TIME_MS = MINUTE_MS;

/** The only rounding of an ETA to minutes, so that figures, verdicts and spoken labels agree. */
function getMinutesUntil(etaMs: number, nowMs: number): number {
  return Math.max(0, Math.floor((etaMs - nowMs) / MINUTE_MS));
}

/** The vehicles that have not left, soonest first. */
export function getCountdowns(departures: readonly Departure[], nowMs: number): Countdown[] {
  return departures
    .filter(({ etaMs }) => nowMs - etaMs < DWELL_TIME_MS)
    .sort((a, b) => a.etaMs - b.etaMs)
    .map((departure) => ({ ...departure, minutes: getMinutesUntil(departure.etaMs, nowMs) }));
}
