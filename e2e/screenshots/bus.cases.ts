import type { Page } from '@playwright/test';

import {
  relaunchOffline,
  relaunchWithStaleData,
  suspendLiveRequests,
  waitUntilIdle,
} from '../support/appActions';
import { defineScreenshots } from '../support/defineScreenshots';

function saveLines(...lineIds: string[]) {
  const lines = lineIds.map((lineId, order) => ({ lineId, lastDir: 0, order }));
  const value = JSON.stringify({ state: { lines }, version: 1 });
  return (page: Page) => page.addInitScript((json) => localStorage.setItem('cierzo.savedLines', json), value);
}

function typeQuery(query: string) {
  return (page: Page) => page.getByRole('searchbox').fill(query);
}

async function openBoard(page: Page) {
  await page.getByRole('button', { name: /^(Full board|Ver panel)$/ }).click();
}

async function openStaleBoard(page: Page) {
  await openBoard(page);
  await waitUntilIdle(page);
  await relaunchWithStaleData(page);
}

/** Stars the nearest pole, picks another, and returns to the search. */
async function createShortcuts(page: Page) {
  await page
    .getByRole('button', { name: /^(Star|Guardar) / })
    .first()
    .click();
  await page
    .getByRole('button', { name: /, (lines?|líneas?) / })
    .nth(2)
    .click();
  await page.getByRole('button', { name: /^(Search|Buscar)$/ }).click();
}

const saveCommuterLines = saveLines('22', '35', 'Ci1');

defineScreenshots('bus', [
  { name: 'live', path: '/bus', beforeLaunch: saveCommuterLines },
  { name: 'no-saved-lines', path: '/bus' },
  { name: 'loading', path: '/bus', beforeLaunch: suspendLiveRequests },
  { name: 'night', path: '/bus', scenario: 'night' },
  { name: 'stale', path: '/bus', interact: relaunchWithStaleData },
  { name: 'offline', path: '/bus', interact: relaunchOffline },
  { name: 'outage', path: '/bus', scenario: 'busOutage', beforeLaunch: saveCommuterLines },
  { name: 'expired-timetable', path: '/bus', scenario: 'expiredTimetable' },
  { name: 'projected', path: '/bus', scenario: 'failingPole' },
  { name: 'approximate-location', path: '/bus', devSettings: { positionPreset: 'approximate' } },
  { name: 'far-from-city', path: '/bus', devSettings: { positionPreset: 'farFromCity' } },
  { name: 'location-denied', path: '/bus', devSettings: { permission: 'denied' } },
  { name: 'no-network', path: '/bus', devSettings: { isOnline: false } },
  { name: 'unknown-pole', path: '/bus/99999' },
  { name: 'board', path: '/bus', interact: openBoard },
  { name: 'board-loading', path: '/bus', beforeLaunch: suspendLiveRequests, interact: openBoard },
  { name: 'board-stale', path: '/bus', interact: openStaleBoard },
  { name: 'board-outage', path: '/bus', scenario: 'busOutage', interact: openBoard },
  { name: 'board-unknown-pole', path: '/bus/board/99999' },
  { name: 'lines', path: '/bus/lines', beforeLaunch: saveLines('22', 'Ci1', '24') },
  { name: 'lines-none-saved', path: '/bus/lines' },
  { name: 'line', path: '/bus/line/22', beforeLaunch: saveCommuterLines },
  { name: 'line-loop', path: '/bus/line/Ci3' },
  { name: 'line-night', path: '/bus/line/N2' },
  { name: 'line-unknown', path: '/bus/line/24' },
  { name: 'search', path: '/bus/search' },
  { name: 'search-shortcuts', path: '/bus/search', interact: createShortcuts },
  { name: 'search-results', path: '/bus/search', interact: typeQuery('miguel') },
  { name: 'search-no-results', path: '/bus/search', interact: typeQuery('Castellana') },
  { name: 'search-no-location', path: '/bus/search', devSettings: { permission: 'denied' } },
]);
