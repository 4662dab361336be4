import { getNowMs } from '@/stores/clockStore';

import { createApiClient } from './apiClient';

const baseUrl = 'http://127.0.0.1';

test('a request that exceeds the timeout is aborted', async () => {
  const fetch = ({ signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted'))));
  await expect(createApiClient({ baseUrl, fetch, timeoutMs: 5 }).GET('/tram/arrivals')).rejects.toThrow();
});

test('the clock adds the time that a proxy has cached the response', async () => {
  jest.useFakeTimers();
  const headers = { 'Content-Type': 'application/json', Date: 'Fri, 15 Jan 2027 07:00:00 GMT', Age: '15' };
  const body = JSON.stringify({ samples: [] });
  await createApiClient({ baseUrl, fetch: async () => new Response(body, { headers }) }).GET('/walk');
  expect(getNowMs()).toBe(Date.parse('2027-01-15T07:00:15Z'));
});
