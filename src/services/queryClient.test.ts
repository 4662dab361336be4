import AsyncStorage from '@react-native-async-storage/async-storage';

import { createQueryClient, restoreQueries } from './queryClient';

async function fetchStoredQuery(queryClient, queryKey, maxStoredCount) {
  await queryClient.fetchQuery({ queryKey, queryFn: () => queryKey.join('/'), meta: { maxStoredCount } });
  await jest.advanceTimersByTimeAsync(1);
}

async function getRestoredData() {
  const queryClient = createQueryClient();
  await restoreQueries(queryClient);
  return queryClient.getQueriesData({}).map(([, data]) => data);
}

beforeEach(() => jest.useFakeTimers());

test('keeps the newest queries of a kind, and those of other kinds', async () => {
  const queryClient = createQueryClient();
  await fetchStoredQuery(queryClient, ['list'], 1);
  for (const index of [1, 2, 3]) await fetchStoredQuery(queryClient, ['item', index], 2);
  expect(await getRestoredData()).toEqual(['list', 'item/2', 'item/3']);
});

test('a damaged entry does not prevent restoring the others', async () => {
  await AsyncStorage.setItem('cierzo.cache-["walk"]', '{"queryKey":');
  await fetchStoredQuery(createQueryClient(), ['list'], 1);
  expect(await getRestoredData()).toEqual(['list']);
});
