import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { resolveLanguage } from '@/i18n/i18n';
import { useServices } from '@/providers/ServicesContext';
import { useClockOffsetStore } from '@/stores/clockStore';
import { useDeviceStore } from '@/stores/deviceStore';
import { useSettingsStore } from '@/stores/settingsStore';
import { useShortcutStore } from '@/stores/shortcutStore';
import { reportFailedWrite } from '@/stores/storageStatusStore';
import { useWidgetStore } from '@/stores/widgetStore';
import type { TransportMode } from '@/types/models';
import { publishDocument } from '@/widgets/publishDocument';
import { buildSnapshot } from '@/widgets/snapshot';
import { getCatalogKey, SNAPSHOT_KEY, SNAPSHOT_VERSION } from '@/widgets/snapshotTypes';

import { useWidgetCatalog } from './useWidgetCatalog';
import { useWidgetNearestTracking } from './useWidgetNearestTracking';

function useModePublishing(mode: TransportMode): void {
  const { widgets } = useServices();
  const items = useWidgetCatalog(mode).data;
  useWidgetNearestTracking(mode, items);

  useEffect(() => {
    if (!items) return;
    publishDocument(widgets, getCatalogKey(mode), { version: SNAPSHOT_VERSION, items }).catch(
      reportFailedWrite,
    );
  }, [widgets, mode, items]);
}

/**
 * Keeps the widgets' documents current. New figures alone cause no write while the app hides the
 * widgets: they are read from the query cache when the app goes to the background.
 */
export function useWidgetPublishing(): void {
  const { widgets, api, apiUrl } = useServices();
  const queryClient = useQueryClient();
  const isForeground = useDeviceStore((device) => device.isForeground);
  const language = useSettingsStore((settings) => resolveLanguage(settings.language));
  const clockOffsetMs = useClockOffsetStore((clock) => clock.offsetMs);
  const { configs, nearestIds } = useWidgetStore();
  const { favorites, recents } = useShortcutStore();
  useModePublishing('tram');
  useModePublishing('bus');
  useModePublishing('bike');

  useEffect(() => {
    const input = {
      api,
      apiUrl,
      language,
      clockOffsetMs,
      configs,
      nearestIds,
      favorites,
      recents,
      queryClient,
    };
    publishDocument(widgets, SNAPSHOT_KEY, buildSnapshot(input)).catch(reportFailedWrite);
  }, [
    widgets,
    isForeground,
    api,
    apiUrl,
    language,
    clockOffsetMs,
    configs,
    nearestIds,
    favorites,
    recents,
    queryClient,
  ]);
}
