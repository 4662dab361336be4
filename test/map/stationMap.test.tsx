import { screen } from '@testing-library/react-native';

import { renderBikeTab, SAN_MIGUEL } from '../bike/renderBikeTab';
import { getHeading } from '../queries';
import { pressButton, pressElement } from '../renderApp';
import { getMapProps, getMarkerLabels, moveCamera } from './mapActions';

test('the map card shows the rider and the bikes at the three nearest stations', async () => {
  await renderBikeTab();
  expect(getMarkerLabels().sort()).toEqual([
    'Coso / La Magdalena, 12 bikes',
    'Plaza San Miguel, 8 bikes',
    'Plaza de los Sitios, 5 bikes',
    'Your location',
  ]);
});

test('the full-screen map opens on the station, with the count chosen on the tab', async () => {
  await renderBikeTab();
  await pressElement(screen.getByRole('radio', { name: 'Docks' }));
  await pressButton('Open the station map');
  expect(getMapProps().camera).toMatchObject({ lat: SAN_MIGUEL.lat, lon: SAN_MIGUEL.lon });
  expect(screen.getByRole('button', { name: 'Plaza de los Sitios, 14 free docks' })).toBeOnTheScreen();
});

test('a marker shows its station in a card, which opens it', async () => {
  await renderBikeTab({ path: '/bike/map' });
  await pressButton('Plaza de los Sitios, 5 bikes');
  await pressButton(/^Plaza de los Sitios, 5 bikes, 14 free docks, station 42/);
  expect(getHeading(/^Plaza de los Sitios/)).toBeOnTheScreen();
});

test('a cluster shows the sum of its stations', async () => {
  await renderBikeTab({ path: '/bike/map' });
  await moveCamera({ zoom: 12 });
  expect(getMarkerLabels()).toContain('4 stations, 33 bikes. Zoom in');
});
