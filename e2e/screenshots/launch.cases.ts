import { defineScreenshots } from '../support/defineScreenshots';

defineScreenshots('launch', [
  { name: 'permission', path: '/', isFirstLaunch: true },
  { name: 'no-network', path: '/tram', devSettings: { isOnline: false } },
]);
