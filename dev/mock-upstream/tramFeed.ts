import { formatGeometry, omitIfEmpty } from './cityFormat';
import { formatMadridTime } from './madridTime';
import { getStopNumber, TRAM_LINE_CODE, type Pattern } from './patterns';
import type { Simulation } from './simulation';
import { getArrivals } from './vehicles';

/** The platform displays show these at all times. */
const PERMANENT_MESSAGES = [
  '.www.tranviasdezaragoza.es     Telefono Atencion al Cliente: 900 920 700',
  '.PUEDE CONSULTAR EL NIVEL DE OCUPACION EN TIEMPO REAL CON EL CODIGO QR DE PARADA.',
];

/** Builds the rows of `parada-tranvia.json`. */
export function buildTramRows(patterns: Pattern[], simulation: Simulation): object[] {
  const { scenario, updatedAt } = simulation;
  const messages = scenario.tramNotice ? [...PERMANENT_MESSAGES, scenario.tramNotice] : PERMANENT_MESSAGES;

  return patterns
    .filter(({ lineCode }) => lineCode === TRAM_LINE_CODE)
    .flatMap((pattern) =>
      pattern.stops.map((stop) => {
        const hasDepartures = !scenario.isNight && stop !== pattern.stops.at(-1);
        const arrivals = hasDepartures ? getArrivals(pattern, stop.offsetSeconds, simulation) : [];
        const destination = pattern.directionId === 0 ? 'MAGO DE OZ' : 'AVENIDA ACADEMIA';
        const destinations = arrivals.map(({ vehicleIndex, minutes }) => ({
          linea: 'L1',
          destino:
            scenario.hasDoubleUnits && vehicleIndex % 2 === 0
              ? `${destination} - Tranvia doble`
              : destination,
          minutos: minutes,
        }));
        return {
          id: getStopNumber(stop),
          title: stop.name
            .normalize('NFD')
            .replace(/\p{Diacritic}/gu, '')
            .toUpperCase(),
          geometry: formatGeometry(stop),
          lastUpdated: formatMadridTime(updatedAt),
          mensajes: messages,
          destinos: omitIfEmpty(destinations),
        };
      }),
    );
}
