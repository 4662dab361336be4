import { findNearest } from '@/domain/geo';

import { DEFAULT_POSITION } from '../positions';
import { formatGeometry, omitIfEmpty } from './cityFormat';
import { formatMadridTime } from './madridTime';
import { getStopNumber, isNightLine, TRAM_LINE_CODE, type Pattern } from './patterns';
import type { Simulation } from './simulation';
import { getArrivals, type Arrival } from './vehicles';

function formatEstimate(arrival: Arrival | undefined): string {
  if (!arrival) return 'Sin estimacin.';
  return arrival.minutes === 0 ? 'En la parada.' : `${arrival.minutes} minutos.`;
}

/** The city deletes non-ASCII letters and appends a comma. */
function formatDestination(headsign: string): string {
  return `${headsign.replace(/\P{ASCII}/gu, '').toUpperCase()},`;
}

/** The number of the pole with daytime service that is nearest to the default position. */
export function findNearestPoleNumber(patterns: Pattern[]): string | undefined {
  const poles = patterns
    .filter(({ lineCode }) => lineCode !== TRAM_LINE_CODE && !isNightLine(lineCode))
    .flatMap(({ stops }) => stops);
  const pole = findNearest(DEFAULT_POSITION, poles);
  return pole && getStopNumber(pole);
}

/** Builds the body of `poste-autobus/tuzsa-{poleNumber}.json`, or undefined for an unknown pole. */
export function buildPoleBody(
  patterns: Pattern[],
  poleNumber: string,
  simulation: Simulation,
): object | undefined {
  const { scenario, updatedAt } = simulation;
  const visits = patterns
    .filter(({ lineCode }) => lineCode !== TRAM_LINE_CODE)
    .flatMap((pattern) =>
      pattern.stops.filter((stop) => getStopNumber(stop) === poleNumber).map((stop) => ({ pattern, stop })),
    );
  const pole = visits[0]?.stop;
  if (!pole) return undefined;

  // A terminal lists the direction that starts there, never the one that ends there.
  const departures = visits.filter(({ pattern, stop }) => stop !== pattern.stops.at(-1));
  const destinations = (departures.length > 0 ? departures : visits)
    .filter(({ pattern }) => isNightLine(pattern.lineCode) === Boolean(scenario.isNight))
    .map(({ pattern, stop }) => {
      const [first, second] = getArrivals(pattern, stop.offsetSeconds, simulation);
      return {
        linea: pattern.lineCode.toUpperCase(),
        destino: formatDestination(pattern.headsign),
        primero: formatEstimate(first),
        segundo: formatEstimate(isNightLine(pattern.lineCode) ? undefined : second),
      };
    });
  const lineCodes = new Set(visits.map(({ pattern }) => pattern.lineCode));

  return {
    id: `tuzsa-${poleNumber}`,
    title: `(${poleNumber}) ${pole.name} Líneas: ${[...lineCodes].join(', ')}`,
    lastUpdated: formatMadridTime(updatedAt),
    geometry: formatGeometry(pole),
    destinos: omitIfEmpty(destinations),
    gtfsId: pole.gtfsId,
  };
}
