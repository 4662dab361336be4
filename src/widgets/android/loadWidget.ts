import { createElement, type ReactElement } from 'react';
import type { WidgetInfo } from 'react-native-android-widget';

import { getI18n, resolveLanguage } from '@/i18n/i18n';
import { getNowMs } from '@/stores/clockStore';
import { hydrateStores } from '@/stores/persistedStores';
import { useSettingsStore } from '@/stores/settingsStore';
import { useWidgetStore } from '@/stores/widgetStore';
import type { ColorScheme } from '@/theme/colors';

import { loadItem } from './loadItem';
import { TransitWidget } from './TransitWidget';
import { toWidgetKey } from './widgetNames';
import { formatWidgetText } from './widgetText';

/** A headless task can start the process, or share it with the app, whose stores are already current. */
export async function ensureStoresHydrated(): Promise<void> {
  if (!useWidgetStore.persist.hasHydrated()) await hydrateStores();
}

/** The light and dark elements that the library draws. */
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
