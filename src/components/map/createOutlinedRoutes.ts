import type { MapRoute } from '@/services/mapTypes';
import { getBadgeColors } from '@/theme/badgeColors';
import type { MapColors } from '@/theme/mapColors';

const ROUTE_WIDTH = 4.5;
const OUTLINE_WIDTH = 1.25;

/** The shapes of one line, over an outline when its colour blends into the map. */
export function createOutlinedRoutes(
  shapes: readonly MapRoute['shape'][],
  color: string,
  mapColors: MapColors,
): MapRoute[] {
  const routes = shapes.map((shape, index) => ({ id: `route:${index}`, color, width: ROUTE_WIDTH, shape }));
  if (!getBadgeColors(color, mapColors.land).needsOutline) return routes;

  const outlines = routes.map(({ id, shape }) => ({
    id: `outline:${id}`,
    color: mapColors.label,
    width: ROUTE_WIDTH + 2 * OUTLINE_WIDTH,
    shape,
  }));
  return [...outlines, ...routes];
}
