import { defineScreenshots } from '../support/defineScreenshots';

defineScreenshots('widgets', [
  { name: 'settings', path: '/settings/widgets' },
  { name: 'tram-target', path: '/settings/widget-target?mode=tram' },
  { name: 'placed-bike-target', path: '/settings/widget-target?mode=bike&widgetId=1' },
  {
    name: 'pole-search',
    path: '/settings/widget-target?mode=bus',
    interact: (page) => page.getByPlaceholder(/Pole or street|Poste o calle/).fill('1'),
  },
  { name: 'stations-unavailable', path: '/settings/widget-target?mode=bike', scenario: 'outage' },
]);
