import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/duration';

import { toInstantMs } from './time';

/** A service day `dayOffset` days after Friday 15 January 2027, with a constant headway. */
export function buildTimetableDay({
  dayOffset = 0,
  first = '05:00',
  hours = 18,
  headway = 10,
  isExpired = false,
} = {}) {
  const firstMs = toInstantMs(first) + dayOffset * DAY_MS;
  const date = new Date(toInstantMs('12:00') + dayOffset * DAY_MS).toISOString().slice(0, 10);
  const departureCount = Math.floor((hours * HOUR_MS) / (headway * MINUTE_MS)) + 1;
  return {
    date,
    referenceDate: isExpired ? '2026-10-02' : date,
    isExpired,
    firstDeparture: new Date(firstMs).toISOString(),
    lastDeparture: new Date(firstMs + hours * HOUR_MS).toISOString(),
    hourlyHeadways_min: Array(Math.ceil(hours)).fill(headway),
    departureOffsets_min: isExpired
      ? []
      : Array.from({ length: departureCount }, (_, index) => index * headway),
  };
}

/** Yesterday through seven days ahead, as the server lists them. */
export function buildTimetableWeek(dayOptions = {}) {
  return Array.from({ length: 9 }, (_, index) => buildTimetableDay({ dayOffset: index - 1, ...dayOptions }));
}

/** A fake server handler. Each service is `{ lineId, direction, days? }`. */
export function createTimetableHandler(services) {
  return () => ({
    validUntil: '2027-12-31',
    services: services.map((service) => ({
      destination: 'Terminus',
      days: buildTimetableWeek(),
      ...service,
    })),
  });
}
