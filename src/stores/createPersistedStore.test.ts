import AsyncStorage from '@react-native-async-storage/async-storage';

import { CITY_CENTER } from '../../test/builders/geo';
import { buildPin, GRAN_VIA, PLAZA_ESPANA } from '../../test/builders/tram';
import { hydrateStores } from './persistedStores';
import { addPin, usePinStore } from './pinStore';
import { updateSettings, useSettingsStore } from './settingsStore';
import { useStorageStatusStore } from './storageStatusStore';

const pin = buildPin(PLAZA_ESPANA, CITY_CENTER);
const otherPin = buildPin(GRAN_VIA, GRAN_VIA);

function storeValue(name, state, version = 1) {
  return AsyncStorage.setItem(`cierzo.${name}`, JSON.stringify({ state, version }));
}

test('writes during a slow read do not discard stored values', async () => {
  await storeValue('pins', { pins: [pin] });
  let finishRead;
  const storedValue = await AsyncStorage.getItem('cierzo.pins');
  AsyncStorage.getItem.mockReturnValueOnce(new Promise((resolve) => (finishRead = resolve)));

  const hydration = usePinStore.persist.rehydrate();
  updateSettings({ lastTab: 'bus' });
  usePinStore.setState({ pins: [] });
  finishRead(storedValue);
  await hydration;
  expect(usePinStore.getState().pins).toEqual([pin]);

  await hydrateStores();
  expect(usePinStore.getState().pins).toEqual([pin]);
});

test('a hydration that overlaps another ends with the stored values', async () => {
  await hydrateStores();
  usePinStore.setState({ pins: [] });
  await storeValue('pins', { pins: [pin] });

  const hydration = hydrateStores();
  await Promise.resolve();
  // Any further read stays pending.
  const readValue = AsyncStorage.getItem.getMockImplementation();
  AsyncStorage.getItem.mockImplementation(() => new Promise(() => {}));
  void hydrateStores();
  AsyncStorage.getItem.mockImplementation(readValue);
  await hydration;

  expect(usePinStore.getState().pins).toEqual([pin]);
});

test('a value that could not be read is not overwritten', async () => {
  await storeValue('pins', { pins: [pin] });
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('Storage is unavailable'));
  await usePinStore.persist.rehydrate();
  addPin(otherPin);

  await hydrateStores();

  expect(usePinStore.getState().pins).toEqual([pin]);
});

test('one damaged item does not discard the others', async () => {
  await storeValue('pins', { pins: [{ id: 7 }, null, pin] });
  await hydrateStores();
  expect(usePinStore.getState().pins).toEqual([pin]);
});

test('an unknown value resets only its own field', async () => {
  await storeValue('settings', { theme: 'sepia', language: 'es' });
  await hydrateStores();
  expect(useSettingsStore.getState()).toMatchObject({ theme: 'system', language: 'es' });
});

test('text that is not JSON in one store leaves the others intact', async () => {
  await AsyncStorage.setItem('cierzo.settings', '{"state":');
  await storeValue('pins', { pins: [pin] });
  await hydrateStores();
  expect(usePinStore.getState().pins).toEqual([pin]);
});

test('data of another format version keeps its valid fields', async () => {
  await storeValue('pins', { pins: [pin] }, 2);
  await hydrateStores();
  expect(usePinStore.getState().pins).toEqual([pin]);
});

test('a failed write is reported', async () => {
  await hydrateStores();
  const { failedWriteCount } = useStorageStatusStore.getState();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Storage is full'));

  await usePinStore.setState({ pins: [pin] });

  expect(useStorageStatusStore.getState().failedWriteCount).toBe(failedWriteCount + 1);
});
