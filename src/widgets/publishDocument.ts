import type { WidgetService } from '@/services/widgetTypes';

/** Writes `document` and reloads the widgets, unless the stored one is identical. */
export async function publishDocument(widgets: WidgetService, key: string, document: object): Promise<void> {
  const json = JSON.stringify(document);
  if ((await widgets.readDocument(key)) === json) return;
  await widgets.writeDocument(key, json);
  await widgets.reloadWidgets();
}
