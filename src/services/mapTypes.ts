import type { ComponentType } from 'react';

import type { Coordinates } from '@/domain/geo';
import type { Camera, Size } from '@/domain/mapCamera';

/** Everything that decides how a marker is drawn. The fields are primitives, so a change is detectable. */
export interface MarkerAppearance {
  shape: 'cluster' | 'count' | 'pole' | 'waypoint' | 'rider';
  color: string;
  text?: string;
  isSelected?: boolean;
}

export interface MapMarker extends Coordinates, MarkerAppearance {
  /** Unique, and the same for as long as the marker represents the same items. */
  id: string;
  /** The marker's text equivalent. */
  label: string;
  /** Only on a cluster: the lowest zoom at which it splits. */
  expansionZoom?: number;
}

export interface MapCluster extends Coordinates {
  markerIds: string[];
  expansionZoom: number;
}

/** A change of `radius` or `minMarkerZoom` takes effect with the next `markers`. */
export interface MapClustering {
  /** In points. */
  radius: number;
  /** Markers are clustered at every lower zoom, except the selected one. */
  minMarkerZoom: number;
  createMarker: (cluster: MapCluster) => MapMarker;
}

export interface MapRoute {
  id: string;
  color: string;
  width: number;
  shape: readonly (readonly [lat: number, lon: number])[];
}

export interface MapViewProps {
  /** The map moves to any camera that it did not report itself. */
  camera: Camera;
  /** The view's width, and an upper bound of its height. */
  size: Size;
  /** A new identity rebuilds the cluster index. */
  markers: readonly MapMarker[];
  /** Never clustered. It is not in `markers` because it changes with every position fix. */
  rider?: MapMarker | null;
  /** With it, only the markers and clusters around the viewport mount. Without it, all markers do. */
  clustering?: MapClustering;
  routes: readonly MapRoute[];
  MarkerSymbol: ComponentType<MarkerAppearance>;
  /** Without it, the map is a preview that does not pan or zoom. */
  onCameraChange?: (camera: Camera) => void;
  onMarkerPress?: (marker: MapMarker) => void;
}
