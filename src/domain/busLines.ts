import type { BusDirection, BusLine, BusPole, Network } from '@/types/models';
import { formatClockTime } from '@/utils/formatTime';

import { findNearest, getDistanceMeters, sortByDistance, type Coordinates } from './geo';
import { isWithinWalkingRange } from './walk';

/** The day lines start at about this time, and the night lines run only on some nights. */
const NIGHT_END_TIME = '05:00';
const MAX_NEARBY_LINE_COUNT = 3;
/** A rider farther than this from a pole is looking it up, not walking to it. */
const LOCAL_POLE_RADIUS_METERS = 500;

export interface SavedLine {
  lineId: string;
  /** The `dir` that the rider last chose. */
  lastDir: number;
  order: number;
}

/** One direction of one line at one pole. */
export interface BusRoute {
  poleId: string;
  lineId: string;
  /** Null when the city's estimate fits neither direction. */
  dir: number | null;
}

export interface BusNetwork {
  lines: readonly BusLine[];
  poles: readonly BusPole[];
  linesById: ReadonlyMap<string, BusLine>;
  polesById: ReadonlyMap<string, BusPole>;
}

export function indexBusNetwork({ busLines, busPoles }: Pick<Network, 'busLines' | 'busPoles'>): BusNetwork {
  return {
    lines: busLines,
    poles: busPoles,
    linesById: new Map(busLines.map((line) => [line.id, line])),
    polesById: new Map(busPoles.map((pole) => [pole.id, pole])),
  };
}

export function isNightTime(nowMs: number): boolean {
  return formatClockTime(nowMs) < NIGHT_END_TIME;
}

export function getPoleLines({ linesById }: BusNetwork, pole: BusPole): BusLine[] {
  return pole.lineIds.flatMap((lineId) => linesById.get(lineId) ?? []);
}

/** In the order of travel. A loop repeats poles. */
export function getDirectionPoles({ polesById }: BusNetwork, direction: BusDirection): BusPole[] {
  return direction.poleIds.flatMap((poleId) => polesById.get(poleId) ?? []);
}

/** The poles of a direction but the last, where its buses only arrive. */
export function getBoardingPoleIds(direction: BusDirection): string[] {
  return direction.poleIds.slice(0, -1);
}

function findNearestBoardingPole(
  network: BusNetwork,
  direction: BusDirection,
  origin: Coordinates,
): BusPole | undefined {
  return findNearest(origin, getDirectionPoles(network, direction).slice(0, -1));
}

/** The direction `dir`, or the first one when the line has no such direction. */
export function findDirection(line: BusLine, dir: number | null | undefined): BusDirection | undefined {
  return line.directions.find((direction) => direction.dir === dir) ?? line.directions[0];
}

function isInService(line: BusLine, isNight: boolean): boolean {
  return isNight || line.kind !== 'night';
}

/** The poles that can be the nearest: a bus departs from them, and by day not only a night bus. */
export function getBusCandidates({ lines, poles }: BusNetwork, isNight: boolean): BusPole[] {
  const poleIds = new Set(
    lines
      .filter((line) => isInService(line, isNight))
      .flatMap((line) => line.directions.flatMap(getBoardingPoleIds)),
  );
  return poles.filter(({ id }) => poleIds.has(id));
}

/** The other direction at its pole nearest to the rider, or to `route`'s pole. Null for a loop line. */
export function findOppositeRoute(
  network: BusNetwork,
  route: BusRoute,
  position: Coordinates | null,
): (BusRoute & { dir: number }) | null {
  const pole = network.polesById.get(route.poleId);
  const direction = network.linesById.get(route.lineId)?.directions.find(({ dir }) => dir !== route.dir);
  if (!pole || !direction || route.dir === null) return null;

  const isRiderAtPole = position && getDistanceMeters(position, pole) <= LOCAL_POLE_RADIUS_METERS;
  const oppositePole = findNearestBoardingPole(network, direction, isRiderAtPole ? position : pole);
  return oppositePole ? { poleId: oppositePole.id, lineId: route.lineId, dir: direction.dir } : null;
}

export interface NearbyLine {
  line: BusLine;
  direction: BusDirection;
  pole: BusPole;
}

/** The saved lines that pass closest to `origin`, each in its remembered direction, in the saved order. */
export function getNearbySavedLines(
  network: BusNetwork,
  savedLines: readonly SavedLine[],
  origin: Coordinates,
  isNight: boolean,
): NearbyLine[] {
  const reachableLines = savedLines.flatMap(({ lineId, lastDir, order }) => {
    const line = network.linesById.get(lineId);
    const direction = line && isInService(line, isNight) && findDirection(line, lastDir);
    const pole = direction && findNearestBoardingPole(network, direction, origin);
    if (!pole || !isWithinWalkingRange(origin, pole)) return [];
    return { lat: pole.lat, lon: pole.lon, order, nearbyLine: { line, direction, pole } };
  });
  return sortByDistance(origin, reachableLines)
    .slice(0, MAX_NEARBY_LINE_COUNT)
    .sort((a, b) => a.order - b.order)
    .map(({ nearbyLine }) => nearbyLine);
}

/** The headsign, or the last pole's street on a line whose two directions share a headsign. */
export function getDirectionName(network: BusNetwork, line: BusLine, direction: BusDirection): string {
  const isAmbiguous = line.directions.some(
    ({ dir, headsign }) => dir !== direction.dir && headsign === direction.headsign,
  );
  const terminus = isAmbiguous ? getDirectionPoles(network, direction).at(-1) : undefined;
  return terminus?.street ?? direction.headsign;
}
