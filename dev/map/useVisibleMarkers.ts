import { useMemo } from 'react';
import Supercluster from 'supercluster';

import { getBounds, TILE_SIZE } from '@/domain/mapCamera';
import type { MapMarker, MapViewProps } from '@/services/mapTypes';

type ClusterIndex = Supercluster<{ marker: MapMarker }>;

function createClusterIndex(
  markers: readonly MapMarker[],
  radius: number,
  minMarkerZoom: number,
): ClusterIndex {
  return new Supercluster<{ marker: MapMarker }>({
    radius,
    extent: TILE_SIZE,
    maxZoom: minMarkerZoom - 1,
  }).load(
    markers.map((marker) => ({
      type: 'Feature',
      properties: { marker },
      geometry: { type: 'Point', coordinates: [marker.lon, marker.lat] },
    })),
  );
}

/** What the native map's clustering library would mount, in drawing order. */
export function useVisibleMarkers({ camera, size, markers, rider, clustering }: MapViewProps): MapMarker[] {
  const { radius, minMarkerZoom } = clustering ?? {};
  const otherMarkers = useMemo(() => markers.filter(({ isSelected }) => !isSelected), [markers]);
  const index = useMemo(
    () => radius && minMarkerZoom && createClusterIndex(otherMarkers, radius, minMarkerZoom),
    [otherMarkers, radius, minMarkerZoom],
  );
  const riderMarkers = rider ? [rider] : [];
  const selectedMarkers = markers.filter(({ isSelected }) => isSelected);
  if (!clustering || !index) return [...riderMarkers, ...otherMarkers, ...selectedMarkers];

  const { west, south, east, north } = getBounds(camera, { width: 2 * size.width, height: 2 * size.height });
  const visibleMarkers = index.getClusters([west, south, east, north], camera.zoom).map((feature) => {
    if (!('cluster' in feature.properties)) return feature.properties.marker;
    const clusterId = feature.properties.cluster_id;
    const [lon = 0, lat = 0] = feature.geometry.coordinates;
    const markerIds = index.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties.marker.id);
    return clustering.createMarker({
      lat,
      lon,
      markerIds,
      expansionZoom: index.getClusterExpansionZoom(clusterId),
    });
  });
  return [...riderMarkers, ...visibleMarkers, ...selectedMarkers];
}
