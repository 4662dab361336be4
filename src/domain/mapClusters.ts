import Supercluster from 'supercluster';

import type { Coordinates } from './geo';
import { getBounds, TILE_SIZE, type Camera, type Size } from './mapCamera';
import type { Candidate } from './selection';

/** In points. Wider than a cluster's symbol, so that neighbouring symbols rarely overlap. */
const CLUSTER_RADIUS = 64;
/** A cluster's centre can be outside the viewport while one of its items is inside. */
const VIEWPORT_MARGIN = 2 * CLUSTER_RADIUS;
const ZOOM_TOLERANCE = 0.1;

export type ClusterIndex<Item> = Supercluster<{ item: Item }>;

export type MapGroup<Item> =
  | { kind: 'item'; item: Item }
  | ({ kind: 'cluster'; id: string; items: Item[]; expansionZoom: number } & Coordinates);

/** Items are clustered at every zoom below `minItemZoom`. */
export function createClusterIndex<Item extends Candidate>(
  items: readonly Item[],
  minItemZoom: number,
): ClusterIndex<Item> {
  return new Supercluster<{ item: Item }>({
    radius: CLUSTER_RADIUS,
    extent: TILE_SIZE,
    maxZoom: minItemZoom - 1,
  }).load(
    items.map((item) => ({
      type: 'Feature',
      properties: { item },
      geometry: { type: 'Point', coordinates: [item.lon, item.lat] },
    })),
  );
}

/** The clusters and single items in and just around the viewport. */
export function getVisibleGroups<Item extends Candidate>(
  index: ClusterIndex<Item>,
  camera: Camera,
  size: Size,
): MapGroup<Item>[] {
  const { west, south, east, north } = getBounds(camera, {
    width: size.width + 2 * VIEWPORT_MARGIN,
    height: size.height + 2 * VIEWPORT_MARGIN,
  });
  // A native map reports a requested zoom of 16 as 15.99, which must still be level 16.
  const features = index.getClusters([west, south, east, north], camera.zoom + ZOOM_TOLERANCE);

  return features.map(({ properties, geometry }) => {
    if (!('cluster' in properties)) return { kind: 'item', item: properties.item };
    const [lon = 0, lat = 0] = geometry.coordinates;
    const items = index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.item);
    const expansionZoom = index.getClusterExpansionZoom(properties.cluster_id);
    // Unlike `cluster_id`, this survives a change of zoom or a new index, so the marker is not remounted.
    return { kind: 'cluster', id: `cluster:${items[0]?.id}:${items.length}`, lat, lon, items, expansionZoom };
  });
}
