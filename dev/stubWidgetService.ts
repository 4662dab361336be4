import type { WidgetService } from '@/services/widgetTypes';

export const stubWidgetService: WidgetService = { writeSnapshot: async () => undefined };
