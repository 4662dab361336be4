import type { Coordinates } from '@/domain/geo';

export const TRAM_LINE_CODE = 'TRA';

export interface Stop extends Coordinates {
  gtfsId: string;
  /** The GTFS `stop_code`: `PA00688` for a pole, `0101` for a platform. */
  code: string;
  name: string;
}

/** The stops of one direction of a line, with the running time from its origin. */
export interface Pattern {
  lineCode: string;
  directionId: number;
  headsign: string;
  stops: (Stop & { offsetSeconds: number })[];
}

/** The number by which the live feeds identify a pole or platform. */
export function getStopNumber(stop: Stop): string {
  return stop.code.replace(/^(PA)?0*/, '');
}

export function isNightLine(lineCode: string): boolean {
  return lineCode.startsWith('N');
}
