import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';

import { formatMadridTime, parseSeconds } from '../madridTime';
import { isNightLine, TRAM_LINE_CODE, type Pattern } from '../patterns';
import { getHeadwaySeconds, getLastDepartureSeconds } from '../vehicles';
import { BUS_LINES } from './busLines';

type Row = Record<string, string | number>;

const DAY_MS = 86_400_000;
const HOUR_SECONDS = 3600;
const VALIDITY_RADIUS_DAYS = 45;

const SERVICES = {
  day: { id: 'DAILY', weekdays: [0, 1, 2, 3, 4, 5, 6], firstHour: 5, lastHour: 24.5 },
  night: { id: 'WEEKEND_NIGHT', weekdays: [0, 6], firstHour: 1, lastHour: 6 },
};

const ROUTE_ROWS: Row[] = [
  {
    route_id: TRAM_LINE_CODE,
    route_short_name: TRAM_LINE_CODE,
    route_long_name: 'Tranvía L1',
    route_type: 900,
    route_color: '00CC00',
  },
  ...BUS_LINES.map(({ code, color, headsigns }) => ({
    route_id: code,
    route_short_name: code,
    route_long_name: code.startsWith('Ci') ? code.replace('Ci', 'Circular ') : headsigns.join(' - '),
    route_type: 704,
    route_color: color,
  })),
].map((row) => ({ ...row, agency_id: 1, route_text_color: 'FFFFFF' }));

function formatDate(date: Date): string {
  return date.toISOString().slice(0, 10).replaceAll('-', '');
}

/** Hours exceed 23 for trips that continue past midnight. */
function formatTime(seconds: number): string {
  return [seconds / HOUR_SECONDS, (seconds / 60) % 60, seconds % 60]
    .map((part) => String(Math.floor(part)).padStart(2, '0'))
    .join(':');
}

function getShapeId({ lineCode, directionId }: Pattern): string {
  return `${lineCode}_${directionId}`;
}

/** The first departure of a day whose last trip is the last simulated vehicle at `endTime`. */
function getEndingServiceStart(pattern: Pattern, spanSeconds: number, endTime: Date): number {
  const endSeconds = parseSeconds(formatMadridTime(endTime).slice(11));
  const startSeconds = endSeconds + getLastDepartureSeconds(pattern) - spanSeconds;
  // A negative time belongs to the previous service date.
  return startSeconds < 0 ? startSeconds + 24 * HOUR_SECONDS : startSeconds;
}

function buildTrips(pattern: Pattern, endTime?: Date): { trip: Row; stopTimes: Row[] }[] {
  const service = isNightLine(pattern.lineCode) ? SERVICES.night : SERVICES.day;
  const headwaySeconds = getHeadwaySeconds(pattern.lineCode);
  const tripCount = Math.floor(((service.lastHour - service.firstHour) * HOUR_SECONDS) / headwaySeconds) + 1;
  const startSeconds =
    endTime && service === SERVICES.day
      ? getEndingServiceStart(pattern, (tripCount - 1) * headwaySeconds, endTime)
      : service.firstHour * HOUR_SECONDS;

  return Array.from({ length: tripCount }, (_, tripIndex) => {
    const tripId = `${getShapeId(pattern)}_${tripIndex}`;
    const departureSeconds = startSeconds + tripIndex * headwaySeconds;
    return {
      trip: {
        route_id: pattern.lineCode,
        service_id: service.id,
        trip_id: tripId,
        trip_headsign: pattern.headsign,
        direction_id: pattern.directionId,
        shape_id: getShapeId(pattern),
      },
      stopTimes: pattern.stops.map((stop, stopIndex) => ({
        trip_id: tripId,
        arrival_time: formatTime(departureSeconds + stop.offsetSeconds),
        departure_time: formatTime(departureSeconds + stop.offsetSeconds),
        stop_id: stop.gtfsId,
        stop_sequence: stopIndex + 1,
      })),
    };
  });
}

/** Builds a GTFS ZIP whose validity is centred on `referenceTime`, when its daytime service can be ending. */
export function buildGtfs(patterns: Pattern[], referenceTime: Date, isServiceEnding: boolean): Uint8Array {
  const referenceDateMs = Date.parse(formatMadridTime(referenceTime).slice(0, 10));
  const getDate = (dayOffset: number): Date => new Date(referenceDateMs + dayOffset * DAY_MS);
  const dates = Array.from({ length: VALIDITY_RADIUS_DAYS * 2 + 1 }, (_, index) =>
    getDate(index - VALIDITY_RADIUS_DAYS),
  );
  const trips = patterns.flatMap((pattern) =>
    buildTrips(pattern, isServiceEnding ? referenceTime : undefined),
  );
  const stopsById = new Map(patterns.flatMap(({ stops }) => stops).map((stop) => [stop.gtfsId, stop]));
  const publisher = { name: 'Cierzo sample data', url: 'https://example.com/' };

  const tables: Record<string, Row[]> = {
    'agency.txt': [
      {
        agency_id: 1,
        agency_name: publisher.name,
        agency_url: publisher.url,
        agency_timezone: 'Europe/Madrid',
      },
    ],
    'feed_info.txt': [
      {
        feed_publisher_name: publisher.name,
        feed_publisher_url: publisher.url,
        feed_lang: 'es',
        feed_start_date: formatDate(getDate(-VALIDITY_RADIUS_DAYS)),
        feed_end_date: formatDate(getDate(VALIDITY_RADIUS_DAYS)),
        feed_version: 'sample',
      },
    ],
    'calendar_dates.txt': Object.values(SERVICES).flatMap(({ id, weekdays }) =>
      dates
        .filter((date) => weekdays.includes(date.getUTCDay()))
        .map((date) => ({ service_id: id, date: formatDate(date), exception_type: 1 })),
    ),
    'routes.txt': ROUTE_ROWS,
    'stops.txt': [...stopsById.values()].map((stop) => ({
      stop_id: stop.gtfsId,
      stop_code: stop.code,
      stop_name: stop.name,
      stop_lat: stop.lat,
      stop_lon: stop.lon,
    })),
    'shapes.txt': patterns.flatMap((pattern) =>
      pattern.stops.map((stop, index) => ({
        shape_id: getShapeId(pattern),
        shape_pt_lat: stop.lat,
        shape_pt_lon: stop.lon,
        shape_pt_sequence: index + 1,
      })),
    ),
    'trips.txt': trips.map(({ trip }) => trip),
    'stop_times.txt': trips.flatMap(({ stopTimes }) => stopTimes),
  };

  return zipSync(
    Object.fromEntries(Object.entries(tables).map(([name, rows]) => [name, strToU8(Papa.unparse(rows))])),
    { level: 1 },
  );
}
