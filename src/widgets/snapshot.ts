import type { QueryClient } from '@tanstack/react-query';

import { DWELL_TIME_MS } from '@/domain/departures';
import { MAX_FRESH_AGE_MS } from '@/domain/freshness';
import { getI18n, type Language } from '@/i18n/i18n';
import type { ApiClient } from '@/services/apiClient';
import { TRANSPORT_MODES } from '@/stores/settingsStore';
import { getShortcuts, type Shortcut } from '@/stores/shortcutStore';
import { getTarget, NEAREST_TARGET, type WidgetConfig } from '@/stores/widgetStore';
import type { TransportMode } from '@/types/models';

import { readCachedFigures } from './figures';
import { buildLabels } from './labels';
import { SNAPSHOT_VERSION, type ModeSnapshot, type WidgetSnapshot } from './snapshotTypes';
import { MAX_FIGURES_AGE_MS } from './widgetState';

interface SnapshotInput {
  api: ApiClient;
  apiUrl: string;
  language: Language;
  clockOffsetMs: number;
  configs: readonly WidgetConfig[];
  nearestIds: Record<TransportMode, string | null>;
  favorites: Shortcut[];
  recents: Shortcut[];
  queryClient: QueryClient;
}

function buildModeSnapshot(mode: TransportMode, input: SnapshotInput): ModeSnapshot {
  const { configs } = input;
  const { favorites, recents } = getShortcuts(input, mode);
  const pinnedItems = configs
    .filter((config) => config.mode === mode && config.target !== NEAREST_TARGET)
    .map(({ target, name }) => ({ id: target, name }));
  const namesById = new Map([...favorites, ...recents, ...pinnedItems].map(({ id, name }) => [id, name]));

  // Without location, the last manual pick is the app's last choice.
  const nearestId =
    input.nearestIds[mode] ?? input.recents.find((recent) => recent.mode === mode)?.id ?? null;
  const itemIds = new Set([...namesById.keys(), ...(nearestId ? [nearestId] : [])]);

  return {
    mode,
    labels: buildLabels(getI18n(input.language).t, mode),
    defaultTarget: getTarget(configs, { mode, widgetId: mode }).target,
    nearestId,
    shortcuts: [...namesById].map(([id, name]) => ({ id, name })),
    figures: [...itemIds].flatMap((itemId) => readCachedFigures(input, mode, itemId) ?? []),
  };
}

export function buildSnapshot(input: SnapshotInput): WidgetSnapshot {
  return {
    version: SNAPSHOT_VERSION,
    apiUrl: input.apiUrl.replace(/\/$/, ''),
    clockOffsetMs: input.clockOffsetMs,
    dwellTimeMs: DWELL_TIME_MS,
    maxFreshAgeMs: MAX_FRESH_AGE_MS,
    maxAgeMs: MAX_FIGURES_AGE_MS,
    modes: TRANSPORT_MODES.map((mode) => buildModeSnapshot(mode, input)),
  };
}
