import { object, string } from 'yup';

import type { TransportMode } from '@/types/models';

import { createPersistedStore } from './createPersistedStore';
import { TRANSPORT_MODES } from './settingsStore';
import { createListParser, createValueParser } from './storedFields';

export const NEAREST_TARGET = 'nearest';

export interface WidgetKey {
  mode: TransportMode;
  /** The id of an Android widget, or `mode` for the default of all that mode's widgets and controls. */
  widgetId: string;
}

export interface WidgetTarget {
  /** `NEAREST_TARGET` or an item id. */
  target: string;
  /** Keeps the item recognisable if it leaves the network. Empty for `NEAREST_TARGET`. */
  name: string;
}

export type WidgetConfig = WidgetKey & WidgetTarget;

interface WidgetStoreState {
  configs: WidgetConfig[];
  /** The last item that the position selected, whether or not its tab was opened. */
  nearestIds: Record<TransportMode, string | null>;
}

const configSchema = object({
  widgetId: string().required(),
  mode: string().oneOf(TRANSPORT_MODES).required(),
  target: string().required(),
  name: string().defined(),
});
const idSchema = string().defined().nullable();

export const useWidgetStore = createPersistedStore<WidgetStoreState>({
  name: 'widgets',
  version: 1,
  fields: {
    configs: createListParser(configSchema),
    nearestIds: createValueParser(object({ tram: idSchema, bus: idSchema, bike: idSchema }), {
      tram: null,
      bus: null,
      bike: null,
    }),
  },
});

export function findConfig(configs: readonly WidgetConfig[], widgetId: string): WidgetConfig | undefined {
  return configs.find((config) => config.widgetId === widgetId);
}

/** The widget's own target, then its mode's default, then the nearest. */
export function getTarget(configs: readonly WidgetConfig[], { mode, widgetId }: WidgetKey): WidgetTarget {
  return findConfig(configs, widgetId) ?? findConfig(configs, mode) ?? { target: NEAREST_TARGET, name: '' };
}

/** Pass null to return to the default. */
export function setWidgetTarget({ mode, widgetId }: WidgetKey, target: WidgetTarget | null): void {
  useWidgetStore.setState(({ configs }) => {
    const others = configs.filter((config) => config.widgetId !== widgetId);
    return { configs: target ? [...others, { mode, widgetId, ...target }] : others };
  });
}

export function setWidgetNearestId(mode: TransportMode, id: string | null): void {
  useWidgetStore.setState(({ nearestIds }) => ({ nearestIds: { ...nearestIds, [mode]: id } }));
}
