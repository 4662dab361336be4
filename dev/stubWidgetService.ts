import type { WidgetService } from '@/services/widgetTypes';

const documents = new Map<string, string>();

/** A phone with one bike widget on its home screen. */
export const stubWidgetService: WidgetService = {
  readDocument: async (key) => documents.get(key) ?? null,
  writeDocument: async (key, json) => void documents.set(key, json),
  reloadWidgets: async () => undefined,
  getPlacedWidgets: async () => [{ mode: 'bike', widgetId: '1' }],
  takeControlLink: () => null,
};
