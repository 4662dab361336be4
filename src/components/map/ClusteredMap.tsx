import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Candidate } from '@/domain/selection';
import { usePrecisePosition } from '@/hooks/usePrecisePosition';
import { useServices } from '@/providers/ServicesContext';
import type { MapClustering, MapMarker, MapRoute, MapViewProps, MarkerAppearance } from '@/services/mapTypes';
import { MARKER_COLORS } from '@/theme/mapColors';

import { MarkerSymbol } from './MarkerSymbol';

const NO_ROUTES: MapRoute[] = [];
/** Wider than a cluster's symbol, so that neighbouring symbols rarely overlap. */
const CLUSTER_RADIUS = 64;

export type MarkerDescription = MarkerAppearance & Pick<MapMarker, 'label'>;
export type MapViewport = Pick<MapViewProps, 'camera' | 'size' | 'onCameraChange'>;

/** A new identity of `items`, `selectedItem` or `describeItem` rebuilds the map's cluster index. */
interface ClusteredMapProps<Item> extends MapViewport {
  items: readonly Item[];
  /** Drawn larger, and never inside a cluster. It need not be one of `items`. */
  selectedItem?: Item;
  /** Items are clustered at every lower zoom. */
  minItemZoom: number;
  routes?: readonly MapRoute[];
  describeItem: (item: Item) => MarkerDescription;
  describeCluster: (items: Item[]) => Pick<MapMarker, 'text' | 'label'>;
  onItemPress?: (item: Item) => void;
}

/** The items, clustered by zoom, and the rider. Pressing a cluster zooms in on it. */
export function ClusteredMap<Item extends Candidate>(props: ClusteredMapProps<Item>): ReactElement {
  const { items, selectedItem, minItemZoom, describeItem, describeCluster, onItemPress } = props;
  const { camera, size, routes = NO_ROUTES, onCameraChange } = props;
  const { t } = useTranslation();
  const { MapView } = useServices();
  const position = usePrecisePosition();

  const itemsById = useMemo(
    () => new Map((selectedItem ? [...items, selectedItem] : items).map((item) => [item.id, item])),
    [items, selectedItem],
  );
  const markers = useMemo(
    () =>
      [...itemsById.values()].map((item): MapMarker => {
        const { id, lat, lon } = item;
        return { id, lat, lon, isSelected: item === selectedItem, ...describeItem(item) };
      }),
    [itemsById, selectedItem, describeItem],
  );

  const clustering: MapClustering = {
    radius: CLUSTER_RADIUS,
    minMarkerZoom: minItemZoom,
    createMarker: ({ markerIds, ...cluster }) => {
      const { text, label } = describeCluster(markerIds.flatMap((id) => itemsById.get(id) ?? []));
      return {
        ...cluster,
        // Unlike an index's own ids, this survives a change of zoom, so the marker is not remounted.
        id: `cluster:${markerIds[0]}:${markerIds.length}`,
        shape: 'cluster',
        color: MARKER_COLORS.cluster,
        text,
        label: `${label}. ${t('map.zoomIn')}`,
      };
    },
  };

  const pressMarker = ({ id, lat, lon, expansionZoom }: MapMarker): void => {
    const item = itemsById.get(id);
    if (item) onItemPress?.(item);
    if (expansionZoom !== undefined) onCameraChange?.({ lat, lon, zoom: expansionZoom });
  };

  const rider: MapMarker | null = position && {
    id: 'rider',
    lat: position.lat,
    lon: position.lon,
    shape: 'rider',
    color: MARKER_COLORS.rider,
    label: t('map.rider'),
  };

  return (
    <MapView
      camera={camera}
      size={size}
      markers={markers}
      rider={rider}
      // A preview cannot zoom in on a cluster.
      clustering={onCameraChange && clustering}
      routes={routes}
      MarkerSymbol={MarkerSymbol}
      onCameraChange={onCameraChange}
      onMarkerPress={pressMarker}
    />
  );
}
