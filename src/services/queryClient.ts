import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryCache, QueryClient, type Query } from '@tanstack/react-query';
import { experimental_createQueryPersister, type PersistedQuery } from '@tanstack/react-query-persist-client';

import { matchesShape, RESPONSE_SHAPES, type Shape } from './responseShapes';

const KEY_PREFIX = 'cierzo.cache';
/** Increment when a cached response changes shape. The cache holds nothing that the rider created. */
const CACHE_VERSION = '1';

/** By the first element of the query key. */
const STORED_SHAPES: Record<string, Shape> = {
  network: RESPONSE_SHAPES.Network,
  tramArrivals: RESPONSE_SHAPES.TramArrivals,
  busEstimates: RESPONSE_SHAPES.BusEstimates,
  bikeStations: RESPONSE_SHAPES.BikeStations,
  timetable: RESPONSE_SHAPES.Timetable,
  walk: RESPONSE_SHAPES.Walk.samples,
};

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Stores the query on the phone, keeping this many that share the first element of its key. */
      maxStoredCount: number;
    };
  }
}

/** Throws for a damaged entry, which the persister then removes. */
function parseStoredQuery(json: string): PersistedQuery {
  const query: PersistedQuery = JSON.parse(json);
  const shape = STORED_SHAPES[String(query.queryKey[0])];
  if (shape && !matchesShape(query.state.data, shape)) {
    throw new Error(`Stored data of query ${query.queryHash} does not have the expected shape`);
  }
  return query;
}

/** One storage key per query, so a refresh of the arrivals does not rewrite the network. */
const persister = experimental_createQueryPersister({
  prefix: KEY_PREFIX,
  buster: CACHE_VERSION,
  maxAge: Infinity,
  deserialize: parseStoredQuery,
  storage: {
    getItem: (key) => AsyncStorage.getItem(key),
    setItem: (key, value) => AsyncStorage.setItem(key, value),
    removeItem: (key) => AsyncStorage.removeItem(key),
    async entries() {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
      return (await AsyncStorage.multiGet(keys)).map(([key, value]) => [key, value ?? '']);
    },
  },
});

async function storeQuery(queryClient: QueryClient, query: Query): Promise<void> {
  if (!query.meta) return;
  await persister.persistQuery(query);

  const cache = queryClient.getQueryCache();
  const evictedQueries = cache
    .findAll({ queryKey: query.queryKey.slice(0, 1) })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(query.meta.maxStoredCount)
    .filter((candidate) => candidate.getObserversCount() === 0);
  evictedQueries.forEach((evicted) => cache.remove(evicted));
  await Promise.all(
    evictedQueries.map(({ queryHash }) => AsyncStorage.removeItem(`${KEY_PREFIX}-${queryHash}`)),
  );
}

/** The app works from the network when the cache cannot be read or written. */
function ignoreCacheError(): void {}

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    queryCache: new QueryCache({
      onSuccess: (_data, query) => void storeQuery(queryClient, query as Query).catch(ignoreCacheError),
    }),
    defaultOptions: {
      queries: {
        // `maxStoredCount` bounds the cache by size instead of by age.
        gcTime: Infinity,
        // The system's connectivity report can be wrong, so Retry always makes a request.
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
      },
    },
  });
  return queryClient;
}

export async function restoreQueries(queryClient: QueryClient): Promise<void> {
  await persister.restoreQueries(queryClient).catch(ignoreCacheError);
}

export async function removeStoredQueries(): Promise<void> {
  await persister.removeQueries().catch(ignoreCacheError);
}

/** Removes every response that shows where the rider has been. The network is the same for everyone. */
export async function removePersonalQueries(queryClient: QueryClient): Promise<void> {
  const isPersonal = ({ queryKey }: Query): boolean => queryKey[0] !== 'network';
  // A response in flight would be stored again.
  await queryClient.cancelQueries({ predicate: isPersonal });
  await removeStoredQueries();
  await persister.persistQueryByKey(['network'], queryClient).catch(ignoreCacheError);
  // A mounted screen keeps the data of a removed query, so its queries are reset instead.
  queryClient.removeQueries({ predicate: (query) => isPersonal(query) && query.getObserversCount() === 0 });
  void queryClient.resetQueries({ predicate: isPersonal });
}
