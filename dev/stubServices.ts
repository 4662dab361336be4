import { randomUUID } from 'expo-crypto';

import type { Position } from '@/domain/geo';
import { createApiClient } from '@/services/apiClient';
import { createRouteService } from '@/services/routeService';
import type { ConnectivityService, LocationService, Services, Unsubscribe } from '@/services/types';

import { version } from '../package.json';
import { useDevPanel, useDevSettings } from './devStore';
import { StubMapView } from './map/StubMapView';
import { POSITION_PRESETS } from './positions';
import { stubWidgetService } from './stubWidgetService';

const API_URL = process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:3000';

function getPosition(): Position | null {
  const { permission, positionPreset } = useDevSettings.getState();
  return permission === 'granted' ? POSITION_PRESETS[positionPreset].position : null;
}

/** Calls `listener` now and after every change to the settings. */
function watchSettings(listener: () => void): Unsubscribe {
  listener();
  return useDevSettings.subscribe(listener);
}

const stubLocation: LocationService = {
  getPermission: async () => useDevSettings.getState().permission,
  requestPermission: async () => {
    if (useDevSettings.getState().permission === 'undetermined') {
      useDevSettings.setState({ permission: 'granted' });
    }
    return useDevSettings.getState().permission;
  },
  getRecentPosition: async () => getPosition(),
  watchPosition: (onPosition) =>
    watchSettings(() => {
      const position = getPosition();
      if (position) onPosition(position);
    }),
  openSystemSettings: async () => useDevPanel.setState({ isOpen: true }),
};

const stubConnectivity: ConnectivityService = {
  watchConnectivity: (onChange) => watchSettings(() => onChange(useDevSettings.getState().isOnline)),
};

const fetchWhenOnline: typeof fetch = (...parameters) =>
  useDevSettings.getState().isOnline
    ? fetch(...parameters)
    : Promise.reject(new TypeError('Network request failed'));

/** The real API client with a stub for each device service. Call after the settings are restored. */
export function createStubServices(): Services {
  const apiUrl = useDevSettings.getState().apiUrl ?? API_URL;
  const api = createApiClient({ baseUrl: apiUrl, fetch: fetchWhenOnline });
  return {
    api,
    route: createRouteService(api),
    location: stubLocation,
    connectivity: stubConnectivity,
    MapView: StubMapView,
    widgets: stubWidgetService,
    apiUrl,
    appVersion: version,
    setNativeTheme: () => {},
    createId: randomUUID,
  };
}
