import { buildStation } from '../../test/builders/bike';
import { CITY_CENTER } from '../../test/builders/geo';
import { findAlternative, getAvailableCount, isActiveStation } from './bikeStations';

test('a station that neither rents nor takes returns is not active', () => {
  expect(isActiveStation(buildStation(1, 'Pilar', { isRenting: false, isReturning: false }))).toBe(false);
});

test('the docks of a station that is out of service are not available', () => {
  expect(getAvailableCount(buildStation(1, 'Pilar', { status: 'out_of_service' }), 'docks')).toBe(0);
});

test('an alternative can be 1,990 m away', () => {
  const station = buildStation(1, 'Pilar', { north: 1990 });
  expect(findAlternative([station], CITY_CENTER, 'bikes')).toBe(station);
});

test('an alternative cannot be 2,010 m away, even when its walk is known', () => {
  const stations = [buildStation(1, 'Pilar', { north: 2010 })];
  expect(findAlternative(stations, CITY_CENTER, 'bikes', stations)).toBeUndefined();
});
