import { useClockOffsetStore } from './clockStore';
import type { PersistedStore } from './createPersistedStore';
import { useDirectionStore } from './directionStore';
import { eraseThread, useFeedbackDraftStore, useFeedbackStore } from './feedbackStore';
import { useNoticeStore } from './noticeStore';
import { usePinStore } from './pinStore';
import { useSavedLineStore } from './savedLineStore';
import { useSelectionStore } from './selectionStore';
import { useSettingsStore } from './settingsStore';
import { useShortcutStore } from './shortcutStore';
import { useWidgetStore } from './widgetStore';

export const PERSISTED_STORES = [
  useClockOffsetStore,
  useDirectionStore,
  useFeedbackDraftStore,
  useFeedbackStore,
  useNoticeStore,
  usePinStore,
  useSavedLineStore,
  useSelectionStore,
  useSettingsStore,
  useShortcutStore,
  useWidgetStore,
];

let pendingHydration: Promise<unknown> | null = null;

/**
 * Reads every store from the phone's storage. A store that cannot be read keeps its defaults.
 *
 * Android's widget tasks overlap with each other and with the app's launch. They share one read,
 * because a second `rehydrate` makes zustand resolve the first without applying the stored values.
 */
export async function hydrateStores(): Promise<void> {
  pendingHydration ??= Promise.all(PERSISTED_STORES.map((store) => store.persist.rehydrate())).finally(() => {
    pendingHydration = null;
  });
  await pendingHydration;
}

function resetStore<State>(store: PersistedStore<State>, keptFields?: Partial<State>): void {
  store.setState({ ...store.getInitialState(), ...keptFields });
}

/** Returns every store to its defaults, but never shows the welcome screen or resumes street routing. */
export function eraseStores(): void {
  const { hasCompletedOnboarding, isStreetRoutingEnabled } = useSettingsStore.getState();
  const keptSettings = { hasCompletedOnboarding, isStreetRoutingEnabled };
  for (const store of PERSISTED_STORES) {
    if (store === useFeedbackStore) eraseThread();
    else if (store === useSettingsStore) resetStore(useSettingsStore, keptSettings);
    else resetStore(store as PersistedStore<object>);
  }
}
