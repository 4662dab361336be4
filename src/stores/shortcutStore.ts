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
  favorites: Shortcut[];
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
  fields: { favorites: parseShortcuts, recents: parseShortcuts },
});

export function addRecent(shortcut: Shortcut): void {
  useShortcutStore.setState(({ recents }) => {
    const otherModes = recents.filter(({ mode }) => mode !== shortcut.mode);
    const sameMode = recents.filter(({ mode, id }) => mode === shortcut.mode && id !== shortcut.id);
    return { recents: [shortcut, ...sameMode.slice(0, MAX_RECENTS_PER_MODE - 1), ...otherModes] };
  });
}

export function isSameItem(first: Omit<Shortcut, 'name'>, second: Omit<Shortcut, 'name'>): boolean {
  return first.mode === second.mode && first.id === second.id;
}

export function toggleFavorite(shortcut: Shortcut): void {
  useShortcutStore.setState(({ favorites }) => {
    const others = favorites.filter((favorite) => !isSameItem(favorite, shortcut));
    return { favorites: others.length < favorites.length ? others : [...favorites, shortcut] };
  });
}

/** The favourites of one mode, then its recent picks that are not favourites. */
export function getShortcuts({ favorites, recents }: ShortcutState, mode: TransportMode): ShortcutState {
  return {
    favorites: favorites.filter((favorite) => favorite.mode === mode),
    recents: recents.filter(
      (recent) => recent.mode === mode && !favorites.some((favorite) => isSameItem(favorite, recent)),
    ),
  };
}
