import type { Timetable, TimetableDay, TimetableService } from '@/types/models';
import { HOUR_MS, MINUTE_MS } from '@/utils/duration';

const SHOWN_DEPARTURE_COUNT = 3;
/** Long enough for the rider to get to the stop for the last vehicle. */
const LAST_DEPARTURE_NOTICE_MS = 45 * MINUTE_MS;

/** One line in one direction from one stop. */
export interface TimetableKey {
  mode: 'tram' | 'bus';
  stopId: string;
  lineId: string;
  direction: string;
}

/** What the timetable says about the current service day, or the next one between two days. */
export interface Schedule {
  isRunning: boolean;
  /** When a line that is not running starts again. */
  resumption: { atMs: number; isApproximate: boolean } | null;
  firstDepartureMs: number;
  lastDepartureMs: number;
  isLastDepartureSoon: boolean;
  headwayMinutes: number | null;
  /** Empty for an expired timetable, whose exact times no longer hold. */
  nextDeparturesMs: number[];
  /** The past date whose trips stand for this day, when the timetable has expired. */
  referenceDate: string | null;
}

export function findService(timetable: Timetable, key: TimetableKey): TimetableService | undefined {
  return timetable.services.find(
    ({ lineId, direction }) => lineId === key.lineId && direction === key.direction,
  );
}

/** Some lines serve a stop only in the morning and the evening. Null outside such a break. */
function getBreakEndMs(
  { hourlyHeadways_min, firstDeparture }: TimetableDay,
  hourIndex: number,
): number | null {
  const servedHourIndex = hourlyHeadways_min.findIndex(
    (minutes, index) => index >= hourIndex && minutes !== null,
  );
  return servedHourIndex > hourIndex ? Date.parse(firstDeparture) + servedHourIndex * HOUR_MS : null;
}

export function getSchedule(days: readonly TimetableDay[], nowMs: number): Schedule | null {
  const day = days.find(({ lastDeparture }) => Date.parse(lastDeparture) >= nowMs);
  if (!day) return null;

  const firstDepartureMs = Date.parse(day.firstDeparture);
  const lastDepartureMs = Date.parse(day.lastDeparture);
  const nextDeparturesMs = day.departureOffsets_min
    .map((offsetMinutes) => firstDepartureMs + offsetMinutes * MINUTE_MS)
    .filter((departureMs) => departureMs >= nowMs)
    .slice(0, SHOWN_DEPARTURE_COUNT);
  const hourIndex = Math.max(0, Math.floor((nowMs - firstDepartureMs) / HOUR_MS));
  const breakEndMs = getBreakEndMs(day, hourIndex);

  const getResumption = (): Schedule['resumption'] => {
    if (nowMs < firstDepartureMs) return { atMs: firstDepartureMs, isApproximate: false };
    if (breakEndMs === null) return null;
    return { atMs: nextDeparturesMs[0] ?? breakEndMs, isApproximate: day.isExpired };
  };
  const resumption = getResumption();

  return {
    isRunning: !resumption,
    resumption,
    firstDepartureMs,
    lastDepartureMs,
    isLastDepartureSoon: !resumption && lastDepartureMs - nowMs <= LAST_DEPARTURE_NOTICE_MS,
    headwayMinutes: day.hourlyHeadways_min[hourIndex] ?? null,
    nextDeparturesMs,
    referenceDate: day.isExpired ? day.referenceDate : null,
  };
}
