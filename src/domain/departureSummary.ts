import { formatPastInstant } from '@/utils/formatTime';

import { getCountdowns, type Countdown, type Departure } from './departures';
import { isStale } from './freshness';
import { getVerdict, type Verdict } from './verdict';
import type { Walk } from './walk';

const SHOWN_DEPARTURE_COUNT = 3;

/** The departures of one line in one direction from one stop. */
export interface DepartureList {
  departures: readonly Departure[];
  fetchedAtMs: number;
  /** True when the source lists only the first vehicles, as it does for buses. */
  isTruncated: boolean;
}

/** What a card shows about a `DepartureList` at one instant. */
export interface DepartureSummary {
  countdowns: Countdown[];
  verdict: Verdict | null;
  isStale: boolean;
  /** When the list was current, such as "08:27". Null unless it is stale. */
  asOfTime: string | null;
}

/** A null `list`, from a feed that has never answered, is stale and empty. */
export function summarizeDepartures(
  list: DepartureList | null,
  walk: Walk | null,
  nowMs: number,
): DepartureSummary {
  if (!list) return { countdowns: [], verdict: null, isStale: true, asOfTime: null };

  const countdowns = getCountdowns(list.departures, nowMs);
  const isListStale = isStale(list.fetchedAtMs, nowMs);
  return {
    countdowns: countdowns.slice(0, SHOWN_DEPARTURE_COUNT),
    verdict: walk && !isListStale ? getVerdict(countdowns, walk, list.isTruncated) : null,
    isStale: isListStale,
    asOfTime: isListStale ? formatPastInstant(list.fetchedAtMs, nowMs) : null,
  };
}
