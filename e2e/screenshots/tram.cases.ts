import type { Page } from '@playwright/test';

import { relaunchOffline, relaunchWithStaleData, suspendLiveRequests } from '../support/appActions';
import { defineScreenshots } from '../support/defineScreenshots';

async function openPinDialog(page: Page) {
  await page.getByRole('switch').click();
}

async function pinAsHome(page: Page) {
  await openPinDialog(page);
  await page.getByRole('button', { name: /^(Home|Casa)$/ }).click();
}

defineScreenshots('tram', [
  { name: 'live', path: '/tram' },
  { name: 'loading', path: '/tram', beforeLaunch: suspendLiveRequests },
  { name: 'double-unit', path: '/tram', scenario: 'doubleUnit' },
  { name: 'notice', path: '/tram', scenario: 'notice' },
  { name: 'empty', path: '/tram', scenario: 'night' },
  { name: 'stale', path: '/tram', interact: relaunchWithStaleData },
  { name: 'offline', path: '/tram', interact: relaunchOffline },
  { name: 'source-error', path: '/tram', scenario: 'outage' },
  { name: 'frozen-feed', path: '/tram', scenario: 'frozenFeed' },
  { name: 'last-service', path: '/tram', scenario: 'lastService' },
  { name: 'pin-dialog', path: '/tram', interact: openPinDialog },
  { name: 'pinned', path: '/tram', interact: pinAsHome },
  { name: 'at-stop', path: '/tram', devSettings: { positionPreset: 'atStop' } },
  { name: 'long-walk', path: '/tram', devSettings: { positionPreset: 'longWalk' } },
  { name: 'approximate-location', path: '/tram', devSettings: { positionPreset: 'approximate' } },
  { name: 'far-from-city', path: '/tram', devSettings: { positionPreset: 'farFromCity' } },
  {
    name: 'no-fix',
    path: '/tram',
    devSettings: { positionPreset: 'noFix' },
    interact: (page) =>
      page
        .getByText(/^(Choose a stop|Elegir una parada)$/)
        .first()
        .waitFor(),
  },
  { name: 'location-denied', path: '/tram', devSettings: { permission: 'denied' } },
  { name: 'location-blocked', path: '/tram', devSettings: { permission: 'blocked' } },
  { name: 'split-stop', path: '/tram/2401' },
  { name: 'terminus', path: '/tram/101' },
  { name: 'unknown-stop', path: '/tram/9999' },
  { name: 'unknown-link', path: '/metro' },
  {
    name: 'line',
    path: '/tram',
    interact: (page) => page.getByRole('button', { name: /^(Change stop|Cambiar parada)$/ }).click(),
  },
  { name: 'line-source-error', path: '/tram/line', scenario: 'outage' },
]);
