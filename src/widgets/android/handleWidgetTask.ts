import type { WidgetTaskHandlerProps } from 'react-native-android-widget';

import { setWidgetTarget } from '@/stores/widgetStore';

import { ensureStoresHydrated, loadWidget } from './loadWidget';
import { toWidgetKey } from './widgetNames';

/** The headless task. The only click that reaches it is the refresh: the library opens links itself. */
export async function handleWidgetTask(props: WidgetTaskHandlerProps): Promise<void> {
  const { widgetAction, widgetInfo, renderWidget } = props;
  if (widgetAction === 'WIDGET_DELETED') {
    await ensureStoresHydrated();
    setWidgetTarget(toWidgetKey(widgetInfo), null);
  } else {
    renderWidget(await loadWidget(widgetInfo));
  }
}
