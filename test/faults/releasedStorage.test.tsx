import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { hydrateStores, PERSISTED_STORES } from '@/stores/persistedStores';

import { getHeading } from '../queries';
import { renderApp } from '../renderApp';
import { createCityServer } from './faultHarness';
// Phones hold this data. Never edit it: a new format version gets a file of its own and a migration.
import STORAGE_VERSION_1 from './storageVersion1.json';

beforeEach(() =>
  AsyncStorage.multiSet(
    Object.entries(STORAGE_VERSION_1).map(([key, value]) => [key, JSON.stringify(value)]),
  ),
);

test.each(Object.keys(STORAGE_VERSION_1))('%s of version 1 is read whole', async (key) => {
  await hydrateStores();
  const store = PERSISTED_STORES.find(({ persist }) => persist.getOptions().name === key);
  expect(store.getState()).toMatchObject(STORAGE_VERSION_1[key].state);
});

test('every store has a fixture', () => {
  const keys = PERSISTED_STORES.map(({ persist }) => persist.getOptions().name);
  expect(keys.sort()).toEqual(Object.keys(STORAGE_VERSION_1));
});

test('the app opens storage of version 1 at the last tab, pole and line, in the chosen language', async () => {
  await renderApp({ server: createCityServer() });
  expect(getHeading(/^Coso N.º 80/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Autobús 21 a Barrio Jesús/)).toBeOnTheScreen();
});
