import { handleWidgetTask } from '@/widgets/android/handleWidgetTask';
import { WIDGET_NAMES } from '@/widgets/android/widgetNames';

export function buildWidgetInfo(mode, overrides = {}) {
  return { widgetName: WIDGET_NAMES[mode], widgetId: 7, width: 170, height: 170, ...overrides };
}

/** The primitives of a widget in document order. Like the library, it calls components as functions. */
function listPrimitives(element) {
  if (!element) return [];
  if (!element.type.__name__) return listPrimitives(element.type(element.props));
  return [element.props, ...[element.props.children].flat(2).flatMap(listPrimitives)];
}

/** Runs the headless task against `server` and returns what it drew. */
export async function drawAndroidWidget(server, mode, { scheme = 'light', ...widgetInfo } = {}) {
  jest.spyOn(globalThis, 'fetch').mockImplementation(server.fetch);
  const renderWidget = jest.fn();
  await handleWidgetTask({
    widgetAction: 'WIDGET_UPDATE',
    widgetInfo: buildWidgetInfo(mode, widgetInfo),
    renderWidget,
  });

  const [root, ...descendants] = listPrimitives(renderWidget.mock.lastCall[0][scheme]);
  return {
    texts: descendants.flatMap(({ text }) => text ?? []),
    link: root.clickActionData.uri,
    spokenLabel: root.accessibilityLabel,
    gradient: root.style.backgroundGradient,
    hasRefreshAction: descendants.some(({ clickAction }) => clickAction === 'REFRESH'),
  };
}
