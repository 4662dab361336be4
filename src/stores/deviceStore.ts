import { create } from 'zustand';

import type { Position } from '@/domain/geo';
import type { LocationPermission } from '@/services/types';

interface DeviceState {
  isForeground: boolean;
  isOnline: boolean;
  /** Null until the system has answered. */
  locationPermission: LocationPermission | null;
  position: Position | null;
  /** True while a first fix is worth waiting for. */
  isLocating: boolean;
}

/** What the device reports. Never persisted, so the position is only ever in memory. */
export const useDeviceStore = create<DeviceState>(() => ({
  isForeground: true,
  isOnline: true,
  locationPermission: null,
  position: null,
  isLocating: true,
}));
