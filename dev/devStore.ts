import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import {
  DEFAULT_DEV_SETTINGS,
  DEV_SETTINGS_KEY,
  DEV_SETTINGS_VERSION,
  type DevSettings,
} from './devSettings';

export const useDevSettings = create<DevSettings>()(
  persist(() => DEFAULT_DEV_SETTINGS, {
    name: DEV_SETTINGS_KEY,
    version: DEV_SETTINGS_VERSION,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export const useDevPanel = create(() => ({ isOpen: false }));
