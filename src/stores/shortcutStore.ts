import { object, string } from 'yup';

import type { TransportMode } from '@/types/models';

import { createPersistedStore } from './createPersistedStore';
import { TRANSPORT_MODES } from './settingsStore';
import { createListParser } from './storedFields';

const MAX_RECENTS_PER_MODE = 5;

/** A stop, pole or station. It keeps its name so that it stays recognisable if it leaves the network. */
export interface Shortcut {
  mode: TransportMode;
  id: string;
  name: string;
}

interface ShortcutState {
  /** Newest first. */
  recents: Shortcut[];
}

const parseShortcuts = createListParser(
  object({
    mode: string().oneOf(TRANSPORT_MODES).required(),
    id: string().required(),
    name: string().defined(),
  }),
);

export const useShortcutStore = createPersistedStore<ShortcutState>({
  name: 'shortcuts',
  version: 1,
  fields: { recents: parseShortcuts },
});

export function addRecent(shortcut: Shortcut): void {
  useShortcutStore.setState(({ recents }) => {
    const otherModes = recents.filter(({ mode }) => mode !== shortcut.mode);
    const sameMode = recents.filter(({ mode, id }) => mode === shortcut.mode && id !== shortcut.id);
    return { recents: [shortcut, ...sameMode.slice(0, MAX_RECENTS_PER_MODE - 1), ...otherModes] };
  });
}
