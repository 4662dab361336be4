import type { WidgetService } from '../widgetTypes';

export const widgetService: WidgetService = { writeSnapshot: async () => undefined };
