import { screen } from '@testing-library/react-native';

import { getHeading } from '../queries';
import { pressButton, seedStore } from '../renderApp';
import {
  getListedNames,
  MAGDALENA,
  overrideNearestStation,
  renderBikeTab,
  SAN_MIGUEL,
  SITIOS,
  STATIONS,
  VALDESPARTERA,
} from './renderBikeTab';

function queryAlternative(resource) {
  return screen.queryByRole('button', { name: new RegExp(`Nearest with ${resource}`) });
}

test('the tab opens on the nearest station with its counts and their age', async () => {
  await renderBikeTab();
  expect(getHeading('Plaza San Miguel, 100 metres, 2 minutes on foot')).toBeOnTheScreen();
  expect(screen.getByText('Nearest station · 16')).toBeOnTheScreen();
  expect(screen.getByLabelText('8 bikes, 11 free docks, updated 3 minutes ago')).toBeOnTheScreen();
  expect(queryAlternative('')).toBeNull();
});

test('a station with no bikes points to the nearest that has some', async () => {
  await renderBikeTab({ stations: overrideNearestStation({ bikes: 0 }) });
  expect(screen.getByText('5 bikes at Plaza de los Sitios')).toBeOnTheScreen();
  expect(screen.getByText('Nearest with bikes · 4 min walk')).toBeOnTheScreen();
});

test('pressing the alternative opens it', async () => {
  await renderBikeTab({ stations: overrideNearestStation({ bikes: 0 }) });
  await pressButton(/Nearest with bikes/);
  expect(getHeading(/^Plaza de los Sitios/)).toBeOnTheScreen();
});

test('the alternative is the nearest by walking', async () => {
  await renderBikeTab({
    stations: overrideNearestStation({ bikes: 0 }),
    walkDistances: { [SITIOS.id]: 900 },
  });
  expect(screen.getByText('12 bikes at Coso / La Magdalena')).toBeOnTheScreen();
});

test('a full station points to the nearest with free docks', async () => {
  await renderBikeTab({ stations: overrideNearestStation({ docks: 0 }) });
  expect(screen.getByText('14 free docks at Plaza de los Sitios')).toBeOnTheScreen();
  expect(queryAlternative('bikes')).toBeNull();
});

test('a station with neither has an alternative for each', async () => {
  const stations = [{ ...SAN_MIGUEL, bikes: 0, docks: 0 }, { ...SITIOS, docks: 0 }, MAGDALENA];
  await renderBikeTab({ stations });
  expect(screen.getByText('5 bikes at Plaza de los Sitios')).toBeOnTheScreen();
  expect(screen.getByText('7 free docks at Coso / La Magdalena')).toBeOnTheScreen();
});

test('bikes that are more than 2 km away are not offered', async () => {
  await renderBikeTab({ stations: [{ ...SAN_MIGUEL, bikes: 0 }, { ...SITIOS, bikes: 0 }, VALDESPARTERA] });
  expect(screen.getByText('No station with bikes within 2 km')).toBeOnTheScreen();
});

test('the last bike is a warning', async () => {
  await renderBikeTab({ stations: overrideNearestStation({ bikes: 1 }) });
  expect(screen.getByText('Only 1 bike left')).toBeOnTheScreen();
});

test('a station that is not renting is offered for docks only', async () => {
  const stations = [{ ...SAN_MIGUEL, bikes: 0, docks: 0 }, { ...SITIOS, isRenting: false }, MAGDALENA];
  await renderBikeTab({ stations });
  expect(screen.getByText('12 bikes at Coso / La Magdalena')).toBeOnTheScreen();
  expect(screen.getByText('14 free docks at Plaza de los Sitios')).toBeOnTheScreen();
});

test('a station that is not taking returns says so instead of counting its docks', async () => {
  await renderBikeTab({ stations: overrideNearestStation({ isReturning: false }) });
  expect(screen.getByLabelText(/^8 bikes, 0 free docks, Not taking returns right now/)).toBeOnTheScreen();
  expect(queryAlternative('free docks')).toBeOnTheScreen();
});

test('a station that is out of service is absent from the tab', async () => {
  await renderBikeTab({ stations: overrideNearestStation({ status: 'out_of_service' }) });
  expect(getHeading(/^Plaza de los Sitios/)).toBeOnTheScreen();
  expect(getListedNames()).toEqual(['Plaza de los Sitios', 'Coso / La Magdalena', 'Plaza Aragón']);
  expect(screen.queryByLabelText(/San Miguel/, { includeHiddenElements: true })).toBeNull();
});

test('the alternative to a distant station is measured from that station', async () => {
  const neighbor = { ...SITIOS, id: '900', name: 'Los Pájaros', lat: VALDESPARTERA.lat + 0.002 };
  const stations = [...STATIONS.slice(1), { ...VALDESPARTERA, bikes: 0 }, neighbor];
  await renderBikeTab({ stations, path: `/bike/${VALDESPARTERA.id}` });
  expect(screen.getByText('5 bikes at Los Pájaros')).toBeOnTheScreen();
  expect(screen.getByText('Nearest with bikes · 220 m from this station')).toBeOnTheScreen();
});

test('the counts are spoken in Spanish with the right plurals', async () => {
  await seedStore('settings', { language: 'es' });
  await renderBikeTab({ stations: overrideNearestStation({ bikes: 1, docks: 4 }) });
  expect(screen.getByLabelText('1 bici, 4 anclajes libres, actualizado hace 3 minutos')).toBeOnTheScreen();
});
