import AsyncStorage from '@react-native-async-storage/async-storage';
import { createElement, type ReactElement } from 'react';
import type { WidgetInfo } from 'react-native-android-widget';

import { getI18n, resolveLanguage } from '@/i18n/i18n';
import { createApiClient } from '@/services/apiClient';
import { getNowMs } from '@/stores/clockStore';
import { hydrateStores } from '@/stores/persistedStores';
import { useSettingsStore } from '@/stores/settingsStore';
import { getTarget, NEAREST_TARGET, useWidgetStore, type WidgetKey } from '@/stores/widgetStore';
import type { ColorScheme } from '@/theme/colors';

import { fetchFigures } from '../figures';
import {
  getCatalogKey,
  SNAPSHOT_KEY,
  SNAPSHOT_VERSION,
  type WidgetCatalog,
  type WidgetSnapshot,
} from '../snapshotTypes';
import { getWidgetState, type WidgetState } from '../widgetState';
import { TransitWidget } from './TransitWidget';
import { toWidgetKey } from './widgetNames';
import { formatWidgetText } from './widgetText';

interface LoadedItem {
  state: WidgetState;
  id?: string;
  name?: string;
}

/** A headless task can start the process, or share it with the app, whose stores are already current. */
export async function ensureStoresHydrated(): Promise<void> {
  if (!useWidgetStore.persist.hasHydrated()) await hydrateStores();
}

async function readDocument<Document extends { version: number }>(key: string): Promise<Document | null> {
  const document: Document | null = JSON.parse((await AsyncStorage.getItem(key)) ?? 'null');
  return document?.version === SNAPSHOT_VERSION ? document : null;
}

async function loadItem(key: WidgetKey): Promise<LoadedItem> {
  const { mode } = key;
  const snapshot = await readDocument<WidgetSnapshot>(SNAPSHOT_KEY);
  const catalog = await readDocument<WidgetCatalog>(getCatalogKey(mode));
  const modeSnapshot = snapshot?.modes.find((candidate) => candidate.mode === mode);
  if (!snapshot || !catalog || !modeSnapshot) return { state: { status: 'notSetUp' } };

  const { target } = getTarget(useWidgetStore.getState().configs, key);
  const id = target === NEAREST_TARGET ? modeSnapshot.nearestId : target;
  if (!id) return { state: { status: 'noTarget' } };

  const item = catalog.items.find((candidate) => candidate.id === id);
  if (!item) {
    const name = modeSnapshot.shortcuts.find((shortcut) => shortcut.id === id)?.name;
    return { state: { status: 'unavailable' }, id, name };
  }

  const figures = await fetchFigures(createApiClient({ baseUrl: snapshot.apiUrl }), mode, id).catch(() =>
    modeSnapshot.figures.find(({ itemId }) => itemId === id),
  );
  return { state: getWidgetState(mode, item, figures, getNowMs()), id, name: item.name };
}

/** Draws a widget from the server's figures, or from the snapshot's when the request fails. */
export async function loadWidget(widgetInfo: WidgetInfo): Promise<Record<ColorScheme, ReactElement>> {
  await ensureStoresHydrated();
  const key = toWidgetKey(widgetInfo);
  const { mode } = key;
  const { state, id, name } = await loadItem(key);
  const { t } = getI18n(resolveLanguage(useSettingsStore.getState().language));

  const props = {
    mode,
    title: name ?? t(`common.modes.${mode}`),
    link: id ? `app://${mode}/${id}` : `app://${mode}`,
    text: formatWidgetText(t, mode, state, getNowMs()),
    width: widgetInfo.width,
    height: widgetInfo.height,
  };
  return {
    light: createElement(TransitWidget, { ...props, scheme: 'light' }),
    dark: createElement(TransitWidget, { ...props, scheme: 'dark' }),
  };
}
