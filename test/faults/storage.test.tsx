import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { pressButton } from '../renderApp';
import {
  getCacheKeys,
  readStoredRiderData,
  readTabs,
  renderCity,
  RIDER_DATA,
  TABS_WITH_FIGURES,
} from './faultHarness';

const RIDER_DATA_KEYS = ['cierzo.pins', 'cierzo.savedLines'];

/** Replaces each field of a store, or of a cached response, and keeps the envelope valid. */
function replaceFields(json, value) {
  const replaceValues = (object) => Object.fromEntries(Object.keys(object).map((key) => [key, value]));
  const { state = {}, ...envelope } = JSON.parse(json);
  const newState = 'data' in state ? { ...state, data: replaceValues(state.data) } : replaceValues(state);
  return JSON.stringify({ ...envelope, state: newState });
}

const CORRUPTIONS = [
  ['truncated', (json) => json.slice(0, json.length / 2)],
  ['blank', () => ' '],
  ['null', () => 'null'],
  ['a list', () => '[1]'],
  ['null in every field', (json) => replaceFields(json, null)],
  ['a list of nulls in every field', (json) => replaceFields(json, [null])],
];

/** Uses every tab, so that the storage has each kind of key. */
async function renderUsedApp() {
  const app = await renderCity();
  await readTabs();
  return app;
}

async function corruptKeys(keys, corrupt) {
  for (const [key, json] of await AsyncStorage.multiGet(keys)) await AsyncStorage.setItem(key, corrupt(json));
}

/** Makes an `AsyncStorage` method reject until the end of the test. */
function rejectCalls(method) {
  const implementation = method.getMockImplementation();
  method.mockImplementation(() => Promise.reject(new Error('Storage is full or unreadable')));
  cleanups.push(() => method.mockImplementation(implementation));
}

const cleanups = [];
afterEach(() => cleanups.splice(0).forEach((cleanup) => cleanup()));

describe.each(CORRUPTIONS)('a stored value that is %s', (_name, corrupt) => {
  async function restartWithCorruptKeys(app, keys) {
    await corruptKeys(keys, corrupt);
    await app.restart();
    // Damaged settings bring the welcome screen back.
    if (screen.queryByRole('button', { name: 'Use my location' })) await pressButton('Use my location');
  }

  test('in every key leaves all tabs working', async () => {
    const app = await renderUsedApp();
    await restartWithCorruptKeys(app, await AsyncStorage.getAllKeys());
    expect(await readTabs()).toEqual(TABS_WITH_FIGURES);
  });

  test('in every other key leaves the pins and saved lines intact', async () => {
    const app = await renderUsedApp();
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => !RIDER_DATA_KEYS.includes(key));
    await restartWithCorruptKeys(app, keys);
    expect(await readTabs()).toEqual(TABS_WITH_FIGURES);
    expect(await readStoredRiderData()).toEqual(RIDER_DATA);
  });

  test('is removed from the cache', async () => {
    const app = await renderUsedApp();
    app.server.isReachable = false;
    await restartWithCorruptKeys(app, await getCacheKeys());
    expect(await getCacheKeys()).toEqual([]);
  });
});

describe('full storage', () => {
  test('leaves all tabs working and the stored data intact', async () => {
    const { restart } = await renderCity();
    rejectCalls(AsyncStorage.setItem);
    await restart();
    expect(await readTabs()).toEqual(TABS_WITH_FIGURES);
    expect(await readStoredRiderData()).toEqual(RIDER_DATA);
  });

  test('tells the rider that a star was not saved', async () => {
    await renderCity({ path: '/bus/lines' });
    rejectCalls(AsyncStorage.setItem);
    await pressButton('Star Line 21');
    expect(screen.getByText(/^That could not be saved/, { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

test('an unreadable cache is replaced by requests', async () => {
  const { restart } = await renderUsedApp();
  rejectCalls(AsyncStorage.getAllKeys);
  await restart();
  expect(await readTabs()).toEqual(TABS_WITH_FIGURES);
});
