import type { BusEstimates, BusLine, BusPole } from '@/types/models';

import { getBoardingPoleIds, getPoleLines, type BusNetwork, type BusRoute, type SavedLine } from './busLines';
import type { DepartureList } from './departureSummary';
import type { TimetableKey } from './timetable';

interface RouteWithDestination extends BusRoute {
  destination: string;
}

/** One row of a pole's board. */
export interface BoardEntry extends RouteWithDestination {
  /** Unique within a board. */
  key: string;
  /** Undefined for a code that is not in the network, such as a special service. */
  line: BusLine | undefined;
  /** Null when there is no response for the pole, or the response does not cover the line. */
  list: DepartureList | null;
}

function isSameDirection(first: Omit<BusRoute, 'poleId'>, second: Omit<BusRoute, 'poleId'>): boolean {
  return first.lineId === second.lineId && first.dir === second.dir;
}

export function getBusDepartures(response: BusEstimates, route: Omit<BusRoute, 'poleId'>): DepartureList {
  const estimates = response.estimates.filter((estimate) => isSameDirection(estimate, route));
  return {
    // Each estimate carries its own time, and the oldest decides whether the list is stale.
    fetchedAtMs: Math.min(...[response, ...estimates].map(({ fetchedAt }) => Date.parse(fetchedAt))),
    isTruncated: true,
    departures: estimates.flatMap(({ etas, destination, source }) =>
      etas.map((eta) => ({
        etaMs: Date.parse(eta),
        destination,
        isProjected: source !== 'live',
        isDoubleUnit: false,
      })),
    ),
  };
}

/** A response projected from neighbouring poles says nothing about the lines that it omits. */
function coversRoute({ estimates }: BusEstimates, route: Omit<BusRoute, 'poleId'>): boolean {
  return (
    estimates.every(({ source }) => source === 'live') ||
    estimates.some((estimate) => isSameDirection(estimate, route))
  );
}

/** Infinity without an estimate. */
function getFirstEtaMs({ list }: BoardEntry): number {
  return Math.min(...(list?.departures ?? []).map(({ etaMs }) => etaMs));
}

function hasEstimate(entry: BoardEntry): boolean {
  return getFirstEtaMs(entry) < Infinity;
}

function isNightLine({ line }: BoardEntry): boolean {
  return line?.kind === 'night';
}

/** The directions that depart from `pole`, in the order of its lines. */
export function getScheduledRoutes(network: BusNetwork, pole: BusPole): RouteWithDestination[] {
  return getPoleLines(network, pole).flatMap((line) =>
    line.directions
      .filter((direction) => getBoardingPoleIds(direction).includes(pole.id))
      .map(({ dir, headsign }) => ({ poleId: pole.id, lineId: line.id, dir, destination: headsign })),
  );
}

/**
 * Every line and direction that departs from `pole`, and any other that the city reports there, such
 * as a diverted line. Soonest first; night lines without an estimate last.
 */
export function getBusBoard(
  network: BusNetwork,
  pole: BusPole,
  response: BusEstimates | undefined,
): BoardEntry[] {
  const routes: RouteWithDestination[] = [
    ...getScheduledRoutes(network, pole),
    ...(response?.estimates ?? []),
  ];

  return (
    routes
      .filter((route, index) => routes.findIndex((other) => isSameDirection(other, route)) === index)
      .map(({ lineId, dir, destination }) => ({
        key: `${lineId}:${dir}`,
        poleId: pole.id,
        lineId,
        dir,
        destination,
        line: network.linesById.get(lineId),
        list:
          response && coversRoute(response, { lineId, dir })
            ? getBusDepartures(response, { lineId, dir })
            : null,
      }))
      // Two entries without an estimate differ by NaN, which falls through to the second term.
      .sort((a, b) => getFirstEtaMs(a) - getFirstEtaMs(b) || Number(isNightLine(a)) - Number(isNightLine(b)))
  );
}

/** By day, leaves out the night lines without an estimate, unless the pole has no other. */
export function getActiveEntries(board: readonly BoardEntry[], isNight: boolean): readonly BoardEntry[] {
  const entries = board.filter((entry) => isNight || !isNightLine(entry) || hasEstimate(entry));
  return entries.length > 0 ? entries : board;
}

/** The soonest saved line, in its remembered direction if that stops here; otherwise the soonest line. */
export function chooseFirstEntry(
  entries: readonly BoardEntry[],
  savedLines: readonly SavedLine[],
): BoardEntry | undefined {
  const savedEntries = entries.filter((entry) => savedLines.some(({ lineId }) => lineId === entry.lineId));
  const rememberedEntry = savedEntries.find((entry) =>
    savedLines.some(({ lineId, lastDir }) => isSameDirection(entry, { lineId, dir: lastDir })),
  );
  return rememberedEntry ?? savedEntries[0] ?? entries[0];
}

/** The entry of `route`, or of the line's other direction where `route` ends at the pole. */
export function findRouteEntry(board: readonly BoardEntry[], route: BusRoute): BoardEntry | undefined {
  const entries = board.filter(({ poleId, lineId }) => poleId === route.poleId && lineId === route.lineId);
  return entries.find(({ dir }) => dir === route.dir) ?? entries[0];
}

export function getBusTimetableKey({ poleId, lineId, dir }: BusRoute): TimetableKey {
  return { mode: 'bus', stopId: poleId, lineId, direction: String(dir) };
}
