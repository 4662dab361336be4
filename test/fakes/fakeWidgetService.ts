import AsyncStorage from '@react-native-async-storage/async-storage';

/** Keeps the documents where the Android widgets read them. Set `controlLink` to tap a control. */
export function createFakeWidgetService({ placedWidgets = [], controlLink = null } = {}) {
  const service = {
    controlLink,
    readDocument: (key) => AsyncStorage.getItem(key),
    writeDocument: jest.fn((key, json) => AsyncStorage.setItem(key, json)),
    reloadWidgets: jest.fn(async () => undefined),
    getPlacedWidgets: async () => placedWidgets,
    takeControlLink() {
      const link = service.controlLink;
      service.controlLink = null;
      return link;
    },
  };
  return service;
}
