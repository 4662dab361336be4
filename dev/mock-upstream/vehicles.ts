import { isNightLine, TRAM_LINE_CODE, type Pattern } from './patterns';
import type { Simulation } from './simulation';

const REMAINING_SERVICE_SECONDS = 20 * 60;

export interface Arrival {
  /** Constant for one vehicle along its whole trip. */
  vehicleIndex: number;
  minutes: number;
}

function hashLineCode(lineCode: string): number {
  return [...lineCode].reduce((hash, character) => hash * 31 + character.charCodeAt(0), 0);
}

export function getHeadwaySeconds(lineCode: string): number {
  if (lineCode === TRAM_LINE_CODE) return 7 * 60;
  if (isNightLine(lineCode)) return 30 * 60;
  return (8 + (hashLineCode(lineCode) % 7)) * 60;
}

/** The simulation time at which vehicle 0 reaches the pattern's middle stop: Plaza España for the tram. */
function getPhaseSeconds({ lineCode, directionId }: Pattern): number {
  if (lineCode === TRAM_LINE_CODE) return (directionId === 0 ? 6 : 2) * 60;
  return (hashLineCode(lineCode) * 97 + directionId * 200) % getHeadwaySeconds(lineCode);
}

function getMiddleOffsetSeconds({ stops }: Pattern): number {
  return stops[Math.floor(stops.length / 2)]?.offsetSeconds ?? 0;
}

function getLastVehicleIndex(pattern: Pattern): number {
  return Math.floor(
    (REMAINING_SERVICE_SECONDS - getPhaseSeconds(pattern)) / getHeadwaySeconds(pattern.lineCode),
  );
}

function getDepartureSeconds(pattern: Pattern, vehicleIndex: number): number {
  const middleSeconds = getPhaseSeconds(pattern) + vehicleIndex * getHeadwaySeconds(pattern.lineCode);
  return middleSeconds - getMiddleOffsetSeconds(pattern);
}

/** The simulation time at which the last vehicle leaves the origin when the service is ending. */
export function getLastDepartureSeconds(pattern: Pattern): number {
  return getDepartureSeconds(pattern, getLastVehicleIndex(pattern));
}

/** The next two vehicles, as the city lists them, at the stop that is `offsetSeconds` from the origin. */
export function getArrivals(
  pattern: Pattern,
  offsetSeconds: number,
  { scenario, seconds }: Pick<Simulation, 'scenario' | 'seconds'>,
): Arrival[] {
  const getRemainingSeconds = (vehicleIndex: number): number =>
    getDepartureSeconds(pattern, vehicleIndex) + offsetSeconds - seconds;
  const nextVehicleIndex = Math.ceil(-getRemainingSeconds(0) / getHeadwaySeconds(pattern.lineCode));

  return [nextVehicleIndex, nextVehicleIndex + 1]
    .filter((vehicleIndex) => !scenario.isServiceEnding || vehicleIndex <= getLastVehicleIndex(pattern))
    .map((vehicleIndex) => ({ vehicleIndex, minutes: Math.floor(getRemainingSeconds(vehicleIndex) / 60) }));
}
