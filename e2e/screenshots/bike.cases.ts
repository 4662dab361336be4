import type { Page } from '@playwright/test';

import type { BikeStation, BikeStations } from '../../src/types/models';
import { relaunchOffline, relaunchWithStaleData, suspendLiveRequests } from '../support/appActions';
import { defineScreenshots } from '../support/defineScreenshots';

/** The first station of the sample, which is the nearest to the default position. */
const NEAREST_STATION_ID = '201';

/** Changes the server's answer, for the states that no scenario produces. */
function overrideStations(getChanges: (station: BikeStation) => Partial<BikeStation>) {
  return (page: Page) =>
    page.route('**/bike/stations', async (route) => {
      const response = await route.fetch();
      const body: BikeStations = await response.json();
      const stations = body.stations.map((station) => ({ ...station, ...getChanges(station) }));
      await route.fulfill({ json: { ...body, stations }, headers: { 'Access-Control-Allow-Origin': '*' } });
    });
}

function overrideNearestStation(changes: Partial<BikeStation>) {
  return overrideStations(({ id }) => (id === NEAREST_STATION_ID ? changes : {}));
}

function typeQuery(query: string) {
  return (page: Page) => page.getByRole('searchbox').fill(query);
}

defineScreenshots('bike', [
  { name: 'live', path: '/bike' },
  { name: 'loading', path: '/bike', beforeLaunch: suspendLiveRequests },
  { name: 'no-bikes', path: '/bike', scenario: 'emptyStation' },
  { name: 'no-docks', path: '/bike', scenario: 'fullStation' },
  { name: 'no-bikes-or-docks', path: '/bike', beforeLaunch: overrideNearestStation({ bikes: 0, docks: 0 }) },
  { name: 'few-bikes', path: '/bike', beforeLaunch: overrideNearestStation({ bikes: 1 }) },
  { name: 'not-renting', path: '/bike', beforeLaunch: overrideNearestStation({ isRenting: false }) },
  { name: 'none-within-range', path: '/bike', beforeLaunch: overrideStations(() => ({ bikes: 0 })) },
  { name: 'out-of-service', path: `/bike/${NEAREST_STATION_ID}`, scenario: 'outOfServiceStation' },
  { name: 'stale', path: '/bike', interact: relaunchWithStaleData },
  { name: 'offline', path: '/bike', scenario: 'emptyStation', interact: relaunchOffline },
  { name: 'source-error', path: '/bike', scenario: 'outage' },
  { name: 'approximate-location', path: '/bike', devSettings: { positionPreset: 'approximate' } },
  { name: 'far-from-city', path: '/bike', devSettings: { positionPreset: 'farFromCity' } },
  { name: 'location-denied', path: '/bike', devSettings: { permission: 'denied' } },
  { name: 'chosen-without-location', path: '/bike/218', devSettings: { permission: 'denied' } },
  { name: 'unknown-station', path: '/bike/9999' },
  { name: 'search', path: '/bike/search', scenario: 'outOfServiceStation' },
  { name: 'search-results', path: '/bike/search', interact: typeQuery('plaza') },
  { name: 'search-no-results', path: '/bike/search', interact: typeQuery('Teruel') },
]);
