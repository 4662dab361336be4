import { getDistanceMeters } from '@/domain/geo';

import { TRAM_LINE_CODE, type Pattern, type Stop } from '../patterns';
import { BUS_CORRIDORS, type StopRow } from './busCorridors';
import { BUS_LINES, type Leg, type SampleBusLine } from './busLines';
import { TRAM_PLATFORMS } from './tramPlatforms';

/** About 10 m. */
const POLE_OFFSET_DEGREES = 0.0001;
const DWELL_SECONDS = 30;
const SPEED_METERS_PER_SECOND = 7;

/** Numbers the poles of one side of a corridor and moves them to the right of the direction of travel. */
function buildPoles(leg: Leg): Stop[] {
  const isReversed = leg.startsWith('-');
  const corridorName = leg.replace('-', '') as keyof typeof BUS_CORRIDORS;
  const rows: StopRow[] = BUS_CORRIDORS[corridorName];
  const firstNumber = 20 + Object.keys(BUS_CORRIDORS).indexOf(corridorName) * 60 + Number(isReversed);

  const poles = rows.map((row, index) => {
    const [name, lat, lon] = row;
    const [, previousLat, previousLon] = rows[index - 1] ?? row;
    const [, nextLat, nextLon] = rows[index + 1] ?? row;
    const heading = Math.atan2(nextLat - previousLat, nextLon - previousLon) + (isReversed ? Math.PI : 0);
    const poleNumber = firstNumber + index * 2;
    return {
      gtfsId: String(16_000 + poleNumber),
      code: `PA${String(poleNumber).padStart(5, '0')}`,
      name,
      lat: lat - Math.cos(heading) * POLE_OFFSET_DEGREES,
      lon: lon + Math.sin(heading) * POLE_OFFSET_DEGREES,
    };
  });
  return isReversed ? poles.reverse() : poles;
}

function reverseLegs(legs: Leg[]): Leg[] {
  return legs.map((leg) => (leg.startsWith('-') ? leg.slice(1) : `-${leg}`) as Leg).reverse();
}

function addRunningTimes(stops: Stop[]): Pattern['stops'] {
  let offsetSeconds = 0;
  return stops.map((stop, index) => {
    const previous = stops[index - 1];
    if (previous) {
      offsetSeconds +=
        DWELL_SECONDS + Math.round(getDistanceMeters(previous, stop) / SPEED_METERS_PER_SECOND);
    }
    return { ...stop, offsetSeconds };
  });
}

function buildBusPatterns({ code, headsigns, legs }: SampleBusLine): Pattern[] {
  return headsigns.map((headsign, directionId) => {
    const poles = (directionId === 0 ? legs : reverseLegs(legs)).flatMap(buildPoles);
    const closingPoles = headsigns.length === 1 ? poles.slice(0, 1) : [];
    return { lineCode: code, directionId, headsign, stops: addRunningTimes([...poles, ...closingPoles]) };
  });
}

export function buildSamplePatterns(): Pattern[] {
  const tramPatterns = TRAM_PLATFORMS.map((rows, directionId) => ({
    lineCode: TRAM_LINE_CODE,
    directionId,
    headsign: '',
    stops: addRunningTimes(rows.map(([id, name, lat, lon]) => ({ gtfsId: id, code: id, name, lat, lon }))),
  }));
  return [...tramPatterns, ...BUS_LINES.flatMap(buildBusPatterns)];
}
