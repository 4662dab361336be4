import type { Page } from '@playwright/test';

import { relaunchWithStaleData } from '../support/appActions';
import { defineScreenshots } from '../support/defineScreenshots';

async function zoomOut(page: Page) {
  await page.mouse.move(30, 400);
  await page.mouse.wheel(0, 1200);
}

defineScreenshots('map', [
  { name: 'bus', path: '/bus/map' },
  { name: 'bus-line', path: '/bus/map?lineId=35' },
  { name: 'bus-pole', path: '/bus/map?poleId=80' },
  { name: 'bus-location-denied', path: '/bus/map', devSettings: { permission: 'denied' } },
  { name: 'bike', path: '/bike/map?stationId=201' },
  { name: 'bike-docks-clustered', path: '/bike/map?resource=docks', interact: zoomOut },
  { name: 'bike-stale', path: '/bike/map?stationId=201', interact: relaunchWithStaleData },
  { name: 'bike-source-error', path: '/bike/map', scenario: 'outage' },
]);
