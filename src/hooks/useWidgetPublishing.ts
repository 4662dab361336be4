import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { chooseItem } from '@/domain/selection';
import { resolveLanguage } from '@/i18n/i18n';
import { useServices } from '@/providers/ServicesContext';
import { useClockOffsetStore } from '@/stores/clockStore';
import { useDeviceStore } from '@/stores/deviceStore';
import { usePinStore } from '@/stores/pinStore';
import { useSettingsStore } from '@/stores/settingsStore';
import { useShortcutStore } from '@/stores/shortcutStore';
import { reportFailedWrite } from '@/stores/storageStatusStore';
import { setWidgetNearestId, useWidgetStore } from '@/stores/widgetStore';
import type { TransportMode } from '@/types/models';
import { getCatalogCandidates } from '@/widgets/catalog';
import { publishDocument } from '@/widgets/publishDocument';
import { buildSnapshot } from '@/widgets/snapshot';
import { getCatalogKey, SNAPSHOT_KEY, SNAPSHOT_VERSION, type CatalogItem } from '@/widgets/snapshotTypes';

import { useLocationStatus } from './useLocationStatus';
import { useWidgetCatalog } from './useWidgetCatalog';

/** Unlike `useSelection`, this ignores manual picks and runs for a tab that was never opened. */
function useNearestTracking(mode: TransportMode, items: CatalogItem[] | undefined): void {
  const position = useDeviceStore((device) => device.position);
  const isLocationOff = useLocationStatus() === 'off';
  const pins = usePinStore((state) => state.pins);
  const candidates = useMemo(() => getCatalogCandidates(items ?? []), [items]);

  useEffect(() => {
    const previousId = useWidgetStore.getState().nearestIds[mode];
    const choice = chooseItem({
      manualId: null,
      position,
      candidates,
      pins: pins.filter((pin) => pin.mode === mode),
      currentNearestId: previousId,
      previousId,
    });
    const nearestId = isLocationOff ? null : (choice?.id ?? previousId);
    if (nearestId !== previousId) setWidgetNearestId(mode, nearestId);
  }, [mode, position, isLocationOff, candidates, pins]);
}

function useModePublishing(mode: TransportMode): void {
  const { widgets } = useServices();
  const items = useWidgetCatalog(mode).data;
  useNearestTracking(mode, items);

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
  const { widgets, apiUrl } = useServices();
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
    const input = { apiUrl, language, clockOffsetMs, configs, nearestIds, favorites, recents, queryClient };
    publishDocument(widgets, SNAPSHOT_KEY, buildSnapshot(input)).catch(reportFailedWrite);
  }, [
    widgets,
    isForeground,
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
