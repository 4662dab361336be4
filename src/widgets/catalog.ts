import { isActiveStation } from '@/domain/bikeStations';
import { getBusCandidates, indexBusNetwork } from '@/domain/busLines';
import { getPreferredDirection, type DirectionUsage } from '@/domain/directionMemory';
import type { Candidate } from '@/domain/selection';
import { getTramRoutes } from '@/domain/tramLine';
import type { BikeStations, Network } from '@/types/models';

import type { CatalogItem } from './snapshotTypes';

export function buildTramCatalog({ tramStops }: Network, history: readonly DirectionUsage[]): CatalogItem[] {
  return tramStops.map((stop) => {
    const { id, name, lat, lon, platforms } = stop;
    const routes = getTramRoutes(tramStops, stop, getPreferredDirection(history, id));
    return {
      id,
      name,
      lat,
      lon,
      number: null,
      points: platforms.map((platform) => ({ lat: platform.lat, lon: platform.lon })),
      preferredRouteKeys: routes.map(({ direction }) => direction),
    };
  });
}

export function buildBusCatalog(network: Network, savedLineIds: readonly string[]): CatalogItem[] {
  // The catalog outlives the time of day, so a pole with only night lines is never a widget's nearest.
  const candidates = new Set(getBusCandidates(indexBusNetwork(network), false));
  return network.busPoles.map((pole) => {
    const { id, street, lat, lon, number, lineIds } = pole;
    return {
      id,
      name: street,
      lat,
      lon,
      number,
      points: candidates.has(pole) ? [{ lat, lon }] : [],
      preferredRouteKeys: savedLineIds.filter((lineId) => lineIds.includes(lineId)),
    };
  });
}

/** Holds no counts, so a poll of the stations leaves it unchanged. */
export function buildBikeCatalog({ stations }: BikeStations): CatalogItem[] {
  return stations.map((station) => {
    const { id, name, lat, lon, postNumber } = station;
    const points = isActiveStation(station) ? [{ lat, lon }] : [];
    return { id, name, lat, lon, number: postNumber, points, preferredRouteKeys: [] };
  });
}

export function getCatalogCandidates(items: readonly CatalogItem[]): Candidate[] {
  return items.flatMap(({ id, points }) => points.map((point) => ({ id, ...point })));
}
