import type { WidgetInfo } from 'react-native-android-widget';

import type { PlacedWidget } from '@/services/widgetTypes';
import type { TransportMode } from '@/types/models';

/** The class names of the receivers. Renaming one removes the widgets that riders have added. */
export const WIDGET_NAMES: Record<TransportMode, string> = {
  tram: 'TramWidget',
  bus: 'BusWidget',
  bike: 'BikeWidget',
};

export const WIDGET_MODES = Object.keys(WIDGET_NAMES) as TransportMode[];

export function toWidgetKey({ widgetName, widgetId }: WidgetInfo): PlacedWidget {
  const mode = WIDGET_MODES.find((candidate) => WIDGET_NAMES[candidate] === widgetName);
  if (!mode) throw new Error(`widgetName "${widgetName}" is not a value of WIDGET_NAMES`);
  return { mode, widgetId: String(widgetId) };
}
