import * as Location from 'expo-location';
import { Linking } from 'react-native';

import type { Position } from '@/domain/geo';
import { MINUTE_MS, SECOND_MS } from '@/utils/duration';

import type { LocationPermission, LocationService } from '../types';

/** A rider walks about 80 m in this time, which is one minute of the verdict. */
const MAX_RECENT_FIX_AGE_MS = MINUTE_MS;

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: 3 * SECOND_MS,
  // Android would otherwise open a system dialog on every return to the foreground.
  mayShowUserSettingsDialog: false,
};

function toPermission(response: Location.LocationPermissionResponse): LocationPermission {
  if (response.granted) return 'granted';
  if (response.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  return response.canAskAgain ? 'denied' : 'blocked';
}

function toPosition({ coords }: Location.LocationObject): Position {
  return { lat: coords.latitude, lon: coords.longitude, accuracyMeters: coords.accuracy ?? Infinity };
}

export const locationService: LocationService = {
  getPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),

  requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),

  async getRecentPosition() {
    // Rejects when location services are off, which for the app is the same as having no fix.
    const fix = await Location.getLastKnownPositionAsync({ maxAge: MAX_RECENT_FIX_AGE_MS }).catch(() => null);
    return fix && toPosition(fix);
  },

  watchPosition(onPosition) {
    const subscription = Location.watchPositionAsync(WATCH_OPTIONS, (fix) =>
      onPosition(toPosition(fix)),
    ).catch(() => null);
    return () => void subscription.then((activeSubscription) => activeSubscription?.remove());
  },

  openSystemSettings: () => Linking.openSettings(),
};
