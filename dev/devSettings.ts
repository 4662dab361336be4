import type { LocationPermission } from '@/services/types';

import type { PositionPresetName } from './positions';

/** The Playwright fixtures write this key before the page loads. */
export const DEV_SETTINGS_KEY = 'cierzo-dev-settings';
export const DEV_SETTINGS_VERSION = 1;

export interface DevSettings {
  positionPreset: PositionPresetName;
  permission: LocationPermission;
  isOnline: boolean;
  isTagVisible: boolean;
  /** Overrides EXPO_PUBLIC_API_URL. Read once, at launch. */
  apiUrl?: string;
}

export const DEFAULT_DEV_SETTINGS: DevSettings = {
  positionPreset: 'nearStop',
  permission: 'undetermined',
  isOnline: true,
  isTagVisible: true,
};
