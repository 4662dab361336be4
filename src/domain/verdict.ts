import type { Countdown } from './departures';
import type { Walk } from './walk';

/** Time to cross the platform and board. */
const BOARDING_MARGIN_MINUTES = 1;
const HORIZON_MINUTES = 30;

export type Verdict =
  | { kind: 'atStop' }
  | { kind: 'onTime'; leaveInMinutes: number }
  | { kind: 'later'; leaveInMinutes: number; departure: Countdown }
  | { kind: 'unreachable' }
  /** No listed vehicle is reachable, but the list ends before the horizon. */
  | { kind: 'unlisted' };

/**
 * @param countdowns Soonest first.
 * @param isListTruncated True when the source lists only the first vehicles, as it does for buses.
 */
export function getVerdict(
  countdowns: readonly Countdown[],
  walk: Walk,
  isListTruncated: boolean,
): Verdict | null {
  const next = countdowns[0];
  const last = countdowns.at(-1);
  if (!next || !last) return null;
  if (walk.isAtStop) return { kind: 'atStop' };

  const requiredMinutes = walk.minutes + BOARDING_MARGIN_MINUTES;
  if (requiredMinutes <= next.minutes) {
    return { kind: 'onTime', leaveInMinutes: next.minutes - requiredMinutes };
  }

  const departure = countdowns.find(
    ({ minutes }) => requiredMinutes <= minutes && minutes <= HORIZON_MINUTES,
  );
  if (departure) return { kind: 'later', leaveInMinutes: departure.minutes - requiredMinutes, departure };

  return { kind: isListTruncated && last.minutes < HORIZON_MINUTES ? 'unlisted' : 'unreachable' };
}
