import { useClockOffsetStore } from './clockStore';
import { useDirectionStore } from './directionStore';
import { usePinStore } from './pinStore';
import { useSelectionStore } from './selectionStore';
import { useSettingsStore } from './settingsStore';
import { useShortcutStore } from './shortcutStore';

const PERSISTED_STORES = [
  useClockOffsetStore,
  useDirectionStore,
  usePinStore,
  useSelectionStore,
  useSettingsStore,
  useShortcutStore,
];

/** Reads every store from the phone's storage. A store that cannot be read keeps its defaults. */
export async function hydrateStores(): Promise<void> {
  await Promise.all(PERSISTED_STORES.map((store) => store.persist.rehydrate()));
}
