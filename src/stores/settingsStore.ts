import { boolean, string } from 'yup';

import { WALKING_PACES, type WalkingPace } from '@/domain/walk';
import type { TransportMode } from '@/types/models';

import { createPersistedStore } from './createPersistedStore';
import { createValueParser } from './storedFields';

export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;
export const LANGUAGE_SETTINGS = ['system', 'en', 'es'] as const;
export const TRANSPORT_MODES: readonly TransportMode[] = ['tram', 'bus', 'bike'];

export interface Settings {
  theme: (typeof THEME_SETTINGS)[number];
  language: (typeof LANGUAGE_SETTINGS)[number];
  lastTab: TransportMode;
  walkingPace: WalkingPace;
  isStreetRoutingEnabled: boolean;
  hasCompletedOnboarding: boolean;
}

export const useSettingsStore = createPersistedStore<Settings>({
  name: 'settings',
  version: 1,
  fields: {
    theme: createValueParser(string().oneOf(THEME_SETTINGS).required(), 'system'),
    language: createValueParser(string().oneOf(LANGUAGE_SETTINGS).required(), 'system'),
    lastTab: createValueParser(string().oneOf(TRANSPORT_MODES).required(), 'tram'),
    walkingPace: createValueParser(string().oneOf(WALKING_PACES).required(), 'normal'),
    isStreetRoutingEnabled: createValueParser<boolean>(boolean().required(), true),
    hasCompletedOnboarding: createValueParser<boolean>(boolean().required(), false),
  },
});

export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
}
