import { expect, type Page } from '@playwright/test';

import { storeDevSettings } from './fixtures';

/** Longer than the app's debounce of requests and its throttle of cache writes. */
const IDLE_DURATION_MS = 1200;
const STALE_AGE_MS = 3 * 60_000;
const LIVE_DATA_URL = /\/(tram\/arrivals|bus\/estimates|bike\/stations)/;

/** Waits until the page has started no request for `IDLE_DURATION_MS`. */
export async function waitUntilIdle(page: Page) {
  let lastRequestMs = Date.now();
  const recordRequest = () => (lastRequestMs = Date.now());
  page.on('request', recordRequest).on('requestfinished', recordRequest);
  await expect.poll(() => Date.now() - lastRequestMs, { intervals: [100] }).toBeGreaterThan(IDLE_DURATION_MS);
  page.off('request', recordRequest).off('requestfinished', recordRequest);
}

export async function completeFirstLaunch(page: Page) {
  const button = page.getByRole('button', { name: /Use my location|Usar mi ubicación/ });
  await page.goto('/');
  await button.click();
  await expect(button).toBeHidden();
}

/** Relaunches on the cached data, without a network. */
export async function relaunchOffline(page: Page) {
  await storeDevSettings(page, { isOnline: false });
  await page.reload();
}

/** Relaunches three minutes later, when the cached data is stale and the API does not answer. */
export async function relaunchWithStaleData(page: Page) {
  await page.route(LIVE_DATA_URL, (route) => route.abort());
  await page.clock.setSystemTime(Date.now() + STALE_AGE_MS);
  await page.reload();
}

/** Leaves every request for live data pending. */
export async function suspendLiveRequests(page: Page) {
  await page.route(LIVE_DATA_URL, () => {});
}
