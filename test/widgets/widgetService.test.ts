import { ExtensionStorage } from '@bacons/apple-targets';
import { Platform } from 'react-native';
import { getWidgetInfo, requestWidgetUpdate } from 'react-native-android-widget';

import { widgetService } from '@/services/device/widgetService';
import { CONTROL_LINK_KEY } from '@/widgets/appGroup';

jest.mock('@bacons/apple-targets', () => {
  const values = new Map();
  return {
    ExtensionStorage: class {
      static reloadWidget = jest.fn();
      static reloadControls = jest.fn();
      get = (key) => values.get(key) ?? null;
      set = (key, value) => values.set(key, value);
      remove = (key) => values.delete(key);
    },
  };
});
jest.mock('react-native-android-widget', () => ({
  getWidgetInfo: jest.fn(),
  requestWidgetUpdate: jest.fn(),
}));

test('a written document can be read', async () => {
  await widgetService.writeDocument('key', '{"version":1}');
  expect(await widgetService.readDocument('key')).toBe('{"version":1}');
});

if (Platform.OS === 'ios') {
  test('a reload reaches widgets and controls', async () => {
    await widgetService.reloadWidgets();
    expect(ExtensionStorage.reloadWidget).toHaveBeenCalled();
    expect(ExtensionStorage.reloadControls).toHaveBeenCalled();
  });

  test("a control's link is returned once", async () => {
    await widgetService.writeDocument(CONTROL_LINK_KEY, 'app://bike/42');
    expect([widgetService.takeControlLink(), widgetService.takeControlLink()]).toEqual([
      'app://bike/42',
      null,
    ]);
  });
} else {
  test('a reload reaches the three receivers', async () => {
    await widgetService.reloadWidgets();
    const widgetNames = requestWidgetUpdate.mock.calls.map(([{ widgetName }]) => widgetName);
    expect(widgetNames).toEqual(['TramWidget', 'BusWidget', 'BikeWidget']);
  });

  test('placed widgets are listed with their modes', async () => {
    getWidgetInfo.mockImplementation(async (widgetName) =>
      widgetName === 'BusWidget' ? [{ widgetName, widgetId: 12 }] : [],
    );
    expect(await widgetService.getPlacedWidgets()).toEqual([{ mode: 'bus', widgetId: '12' }]);
  });
}
