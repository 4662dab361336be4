import { useClockOffsetStore } from './clockStore';
import { useDirectionStore } from './directionStore';
import { useFeedbackStore } from './feedbackStore';
import { useNoticeStore } from './noticeStore';
import { usePinStore } from './pinStore';
import { useSavedLineStore } from './savedLineStore';
import { useSelectionStore } from './selectionStore';
import { useSettingsStore } from './settingsStore';
import { useShortcutStore } from './shortcutStore';
import { useWidgetStore } from './widgetStore';

const PERSISTED_STORES = [
  useClockOffsetStore,
  useDirectionStore,
  useFeedbackStore,
  useNoticeStore,
  usePinStore,
  useSavedLineStore,
  useSelectionStore,
  useSettingsStore,
  useShortcutStore,
  useWidgetStore,
];

/** Reads every store from the phone's storage. A store that cannot be read keeps its defaults. */
export async function hydrateStores(): Promise<void> {
  await Promise.all(PERSISTED_STORES.map((store) => store.persist.rehydrate()));
}
