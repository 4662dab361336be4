import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createClusterIndex, getVisibleGroups, type MapGroup } from '@/domain/mapClusters';
import type { Candidate } from '@/domain/selection';
import { usePrecisePosition } from '@/hooks/usePrecisePosition';
import { useServices } from '@/providers/ServicesContext';
import type { MapMarker, MapRoute, MapViewProps, MarkerAppearance } from '@/services/mapTypes';
import { MARKER_COLORS } from '@/theme/mapColors';

import { MarkerSymbol } from './MarkerSymbol';

const NO_ROUTES: MapRoute[] = [];

export type MarkerDescription = MarkerAppearance & Pick<MapMarker, 'label'>;
export type MapViewport = Pick<MapViewProps, 'camera' | 'size' | 'onCameraChange'>;

interface ClusteredMapProps<Item> extends MapViewport {
  /** Must keep its identity between renders, because the cluster index depends on it. */
  items: readonly Item[];
  /** Drawn larger, and never inside a cluster. */
  selectedItem?: Item;
  /** Items are clustered at every lower zoom. */
  minItemZoom: number;
  routes?: readonly MapRoute[];
  describeItem: (item: Item) => MarkerDescription;
  describeCluster: (items: Item[]) => Pick<MapMarker, 'text' | 'label'>;
  onItemPress?: (item: Item) => void;
}

/** The items in the viewport, clustered by zoom, and the rider. Pressing a cluster zooms in on it. */
export function ClusteredMap<Item extends Candidate>(props: ClusteredMapProps<Item>): ReactElement {
  const { items, selectedItem, minItemZoom, describeItem, describeCluster, onItemPress } = props;
  const { camera, size, routes = NO_ROUTES, onCameraChange } = props;
  const { t } = useTranslation();
  const { MapView } = useServices();
  const position = usePrecisePosition();
  const selectedId = selectedItem?.id;
  const index = useMemo(() => {
    const otherItems = items.filter(({ id }) => id !== selectedId);
    return createClusterIndex(otherItems, minItemZoom);
  }, [items, selectedId, minItemZoom]);

  const visibleGroups = getVisibleGroups(index, camera, size);
  const groups: MapGroup<Item>[] = selectedItem
    ? [...visibleGroups, { kind: 'item', item: selectedItem }]
    : visibleGroups;

  const createMarker = (group: MapGroup<Item>): MapMarker => {
    if (group.kind === 'item') {
      const { id, lat, lon } = group.item;
      return { id, lat, lon, isSelected: id === selectedId, ...describeItem(group.item) };
    }
    const { id, lat, lon } = group;
    const { text, label } = describeCluster(group.items);
    const color = MARKER_COLORS.cluster;
    return { id, lat, lon, shape: 'cluster', color, text, label: `${label}. ${t('map.zoomIn')}` };
  };
  const markers = groups.map(createMarker);

  const pressMarker = (markerId: string): void => {
    const group = groups[markers.findIndex(({ id }) => id === markerId)];
    if (group?.kind === 'item') onItemPress?.(group.item);
    if (group?.kind === 'cluster') {
      onCameraChange?.({ lat: group.lat, lon: group.lon, zoom: group.expansionZoom });
    }
  };

  const riderMarker: MapMarker | null = position && {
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
      markers={riderMarker ? [riderMarker, ...markers] : markers}
      routes={routes}
      MarkerSymbol={MarkerSymbol}
      onCameraChange={onCameraChange}
      onMarkerPress={pressMarker}
    />
  );
}
