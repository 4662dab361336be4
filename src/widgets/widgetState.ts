import { getCountdowns, type Countdown } from '@/domain/departures';
import type { TransportMode } from '@/types/models';
import { HOUR_MS } from '@/utils/duration';

import type { CatalogItem, ItemFigures, RouteDeparture, StationAvailability } from './snapshotTypes';

/** The systems update a widget about every 15 to 60 minutes. */
export const MAX_FIGURES_AGE_MS = HOUR_MS;
const MAX_ROUTE_COUNT = 2;

export interface WidgetRoute {
  routeKey: string;
  next: Countdown;
  following: Countdown | undefined;
}

export type WidgetState =
  | { status: 'notSetUp' | 'noTarget' | 'unavailable' | 'outOfDate' }
  | { status: 'noService'; fetchedAtMs: number }
  | { status: 'departures'; fetchedAtMs: number; routes: WidgetRoute[] }
  | { status: 'station'; fetchedAtMs: number; availability: StationAvailability };

/** The preferred routes first, then the others by their next vehicle. */
function getRoutes(
  departures: readonly RouteDeparture[],
  preferredRouteKeys: readonly string[],
  nowMs: number,
): WidgetRoute[] {
  const routes = [...new Set(departures.map(({ routeKey }) => routeKey))].flatMap((routeKey) => {
    const routeDepartures = departures
      .filter((departure) => departure.routeKey === routeKey)
      .map((departure) => ({ ...departure, isDoubleUnit: false }));
    const [next, following] = getCountdowns(routeDepartures, nowMs);
    return next ? { routeKey, next, following } : [];
  });
  const getRank = ({ routeKey }: WidgetRoute): number => [...preferredRouteKeys, routeKey].indexOf(routeKey);
  return routes
    .sort((a, b) => getRank(a) - getRank(b) || a.next.etaMs - b.next.etaMs)
    .slice(0, MAX_ROUTE_COUNT);
}

/** What a widget shows about `item` at `nowMs`. targets/widget/Content/WidgetContent.swift mirrors it. */
export function getWidgetState(
  mode: TransportMode,
  item: CatalogItem,
  figures: ItemFigures | undefined,
  nowMs: number,
): WidgetState {
  if (!figures || nowMs - figures.fetchedAtMs > MAX_FIGURES_AGE_MS) return { status: 'outOfDate' };
  const { fetchedAtMs, availability, departures } = figures;

  if (mode === 'bike') {
    if (!availability) return { status: 'unavailable' };
    if (!availability.isInService) return { status: 'noService', fetchedAtMs };
    return { status: 'station', fetchedAtMs, availability };
  }

  // The tram's `preferredRouteKeys` omit the direction that ends at a terminus.
  const boardable = departures.filter(
    ({ routeKey }) => mode === 'bus' || item.preferredRouteKeys.includes(routeKey),
  );
  if (boardable.length === 0) return { status: 'noService', fetchedAtMs };

  const routes = getRoutes(boardable, item.preferredRouteKeys, nowMs);
  return routes.length > 0 ? { status: 'departures', fetchedAtMs, routes } : { status: 'outOfDate' };
}
