import { isNightLine, TRAM_LINE_CODE, type Pattern } from './patterns';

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

/** The next two vehicles, as the city lists them, at the stop that is `offsetSeconds` from the origin. */
export function getArrivals(pattern: Pattern, offsetSeconds: number, simulationSeconds: number): Arrival[] {
  const headwaySeconds = getHeadwaySeconds(pattern.lineCode);
  const middleOffsetSeconds = pattern.stops[Math.floor(pattern.stops.length / 2)]?.offsetSeconds ?? 0;
  const vehicleZeroSeconds =
    getPhaseSeconds(pattern) + offsetSeconds - middleOffsetSeconds - simulationSeconds;
  const nextVehicleIndex = Math.ceil(-vehicleZeroSeconds / headwaySeconds);

  return [nextVehicleIndex, nextVehicleIndex + 1].map((vehicleIndex) => ({
    vehicleIndex,
    minutes: Math.floor((vehicleZeroSeconds + vehicleIndex * headwaySeconds) / 60),
  }));
}
