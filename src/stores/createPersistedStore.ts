import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

import { reportFailedWrite } from './storageStatusStore';
import type { FieldParser } from './storedFields';

export type PersistedStore<State> = UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', unknown]]>>;

interface PersistedStoreOptions<State> {
  /** The storage key is `cierzo.<name>`. */
  name: string;
  /** Format version. Adding a field needs no new version; renaming or reshaping one does. */
  version: number;
  fields: { [Key in keyof State]: FieldParser<State[Key]> };
}

/** Storage that never overwrites a value it has not read, so a slow or failed read loses nothing. */
function createGuardedStorage(): StateStorage {
  let readState: 'pending' | 'succeeded' | 'failed' = 'pending';
  return {
    async getItem(key) {
      readState = 'pending';
      try {
        const value = await AsyncStorage.getItem(key);
        readState = 'succeeded';
        return value;
      } catch (error) {
        readState = 'failed';
        throw error;
      }
    },
    async setItem(key, value) {
      if (readState === 'succeeded') await AsyncStorage.setItem(key, value).catch(reportFailedWrite);
      if (readState === 'failed') reportFailedWrite();
    },
    removeItem: (key) => AsyncStorage.removeItem(key),
  };
}

/** A store of data only, validated field by field when `hydrateStores` reads it. */
export function createPersistedStore<State extends object>({
  name,
  version,
  fields,
}: PersistedStoreOptions<State>): PersistedStore<State> {
  const parseState = (stored: unknown): State => {
    const values: Record<string, unknown> = Object(stored);
    const parsers = Object.entries<FieldParser<unknown>>(fields);
    return Object.fromEntries(parsers.map(([key, parse]) => [key, parse(values[key])])) as State;
  };

  return create<State>()(
    persist<State, [], [], unknown>(() => parseState(undefined), {
      name: `cierzo.${name}`,
      version,
      storage: createJSONStorage(createGuardedStorage),
      skipHydration: true,
      // Without `migrate`, zustand discards another version's data instead of passing it to `merge`.
      migrate: (stored) => stored,
      merge: parseState,
    }),
  );
}
