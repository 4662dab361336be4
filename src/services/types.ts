import type { ComponentType } from 'react';

import type { Coordinates, Position } from '@/domain/geo';
import type { WalkSample } from '@/domain/walk';
import type { Settings } from '@/stores/settingsStore';
import type { TransportMode } from '@/types/models';

import type { ApiClient } from './apiClient';
import type { MapViewProps } from './mapTypes';
import type { WidgetService } from './widgetTypes';

export type Unsubscribe = () => void;

/** `blocked` is a denial that only the system settings can reverse. */
export type LocationPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** A recent fix that the system already has, or null. Does not wait for the GPS. */
  getRecentPosition(): Promise<Position | null>;
  watchPosition(onPosition: (position: Position) => void): Unsubscribe;
  openSystemSettings(): Promise<void>;
}

export interface ConnectivityService {
  /** Calls `onChange` with the current state, then on every change. */
  watchConnectivity(onChange: (isOnline: boolean) => void): Unsubscribe;
}

/** A tram platform, bus pole or bike station. */
export interface WalkDestination extends Coordinates {
  mode: TransportMode;
  id: string;
}

export interface RouteService {
  /** `gridPoint` is already rounded: the exact position is never passed to an implementation. */
  getWalkSamples(gridPoint: Coordinates, destination: WalkDestination): Promise<WalkSample[]>;
}

/** Everything that depends on the device or the network. The entry point provides it. */
export interface Services {
  api: ApiClient;
  route: RouteService;
  location: LocationService;
  connectivity: ConnectivityService;
  MapView: ComponentType<MapViewProps>;
  widgets: WidgetService;
  /** The base URL of `api`, for widgets that make their own requests. */
  apiUrl: string;
  appVersion: string;
  /** Applies the theme to what the system draws: the keyboard, the map, scroll bars and text menus. */
  setNativeTheme: (theme: Settings['theme']) => void;
  /** Returns a random UUID. */
  createId: () => string;
}
