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
}

export interface MapRoute {
  id: string;
  color: string;
  width: number;
  shape: readonly (readonly [lat: number, lon: number])[];
}

/** A map that only draws. Clustering and viewport culling are done before `markers` is passed. */
export interface MapViewProps {
  /** The map moves to any camera that it did not report itself. */
  camera: Camera;
  /** The view's width, and an upper bound of its height. */
  size: Size;
  markers: readonly MapMarker[];
  routes: readonly MapRoute[];
  MarkerSymbol: ComponentType<MarkerAppearance>;
  /** Without it, the map is a preview that does not pan or zoom. */
  onCameraChange?: (camera: Camera) => void;
  onMarkerPress?: (markerId: string) => void;
}
