import { screen } from '@testing-library/react-native';

import { buildStation, serveStations } from '../builders/bike';
import { buildPosition, CITY_CENTER } from '../builders/geo';
import { createFakeServer } from '../fakes/fakeServer';
import { renderApp } from '../renderApp';

export const SAN_MIGUEL = buildStation(16, 'Plaza San Miguel', { north: 100 });
export const SITIOS = buildStation(42, 'Plaza de los Sitios', { north: -300, bikes: 5, docks: 14 });
export const MAGDALENA = buildStation(4, 'Coso / La Magdalena', { east: 450, bikes: 12, docks: 7 });
export const ARAGON = buildStation(7, 'Plaza Aragón', { east: -600 });
export const VALDESPARTERA = buildStation(160, 'Valdespartera', { north: -3000 });
export const STATIONS = [VALDESPARTERA, ARAGON, MAGDALENA, SITIOS, SAN_MIGUEL];

/** `STATIONS` with changes to the one that is nearest to the rider. */
export function overrideNearestStation(changes) {
  return STATIONS.map((station) => (station === SAN_MIGUEL ? { ...station, ...changes } : station));
}

/** The Bike tab, for a rider at the city centre. */
export function renderBikeTab({ stations = STATIONS, ...options } = {}) {
  return renderApp({
    path: '/bike',
    position: buildPosition(CITY_CENTER),
    server: serveStations(createFakeServer(), stations),
    ...options,
  });
}

/** The names in the station rows, from the top. */
export function getListedNames() {
  return screen
    .getAllByRole('button', { name: /, (\d+ bikes?, \d+ free docks?|Out of service),/ })
    .map(({ props }) => (props['aria-label'] ?? props.accessibilityLabel).split(', ')[0]);
}
