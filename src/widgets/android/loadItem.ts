import AsyncStorage from '@react-native-async-storage/async-storage';

import { createApiClient } from '@/services/apiClient';
import { getNowMs } from '@/stores/clockStore';
import { getTarget, NEAREST_TARGET, useWidgetStore, type WidgetKey } from '@/stores/widgetStore';

import { fetchFigures } from '../figures';
import {
  getCatalogKey,
  SNAPSHOT_KEY,
  SNAPSHOT_VERSION,
  type ModeSnapshot,
  type WidgetCatalog,
  type WidgetSnapshot,
} from '../snapshotTypes';
import { getWidgetState, type WidgetState } from '../widgetState';

interface LoadedItem {
  state: WidgetState;
  id?: string;
  name?: string;
}

interface ResolvedTarget {
  apiUrl: string;
  modeSnapshot: ModeSnapshot;
  id: string | null;
}

async function readDocument<Document extends { version: number }>(key: string): Promise<Document | null> {
  const document: Document | null = JSON.parse((await AsyncStorage.getItem(key)) ?? 'null');
  return document?.version === SNAPSHOT_VERSION ? document : null;
}

/** Null until the app has written the snapshot. */
async function resolveTarget(key: WidgetKey): Promise<ResolvedTarget | null> {
  const snapshot = await readDocument<WidgetSnapshot>(SNAPSHOT_KEY);
  const modeSnapshot = snapshot?.modes.find(({ mode }) => mode === key.mode);
  if (!snapshot || !modeSnapshot) return null;

  const { target } = getTarget(useWidgetStore.getState().configs, key);
  const id = target === NEAREST_TARGET ? modeSnapshot.nearestId : target;
  return { apiUrl: snapshot.apiUrl, modeSnapshot, id };
}

/** The widget's item with the server's figures, or with the snapshot's when the request fails. */
export async function loadItem(key: WidgetKey): Promise<LoadedItem> {
  const { mode } = key;
  const target = await resolveTarget(key);
  const catalog = await readDocument<WidgetCatalog>(getCatalogKey(mode));
  if (!target || !catalog) return { state: { status: 'notSetUp' } };

  const { apiUrl, modeSnapshot, id } = target;
  if (!id) return { state: { status: 'noTarget' } };

  const item = catalog.items.find((candidate) => candidate.id === id);
  if (!item) {
    const name = modeSnapshot.shortcuts.find((shortcut) => shortcut.id === id)?.name;
    return { state: { status: 'unavailable' }, id, name };
  }

  const figures = await fetchFigures(createApiClient({ baseUrl: apiUrl }), mode, id).catch(() =>
    modeSnapshot.figures.find(({ itemId }) => itemId === id),
  );
  // Updates overlap and the last to finish is drawn, so a slow response must not restore an earlier target.
  if ((await resolveTarget(key))?.id !== id) return loadItem(key);

  return { state: getWidgetState(mode, item, figures, getNowMs()), id, name: item.name };
}
