import { CITY_CENTER, offsetBy } from '../../test/builders/geo';
import { buildPin, GRAN_VIA, PLAZA_ESPANA } from '../../test/builders/tram';
import { insertPin } from './pins';

const homePin = buildPin(PLAZA_ESPANA, CITY_CENTER);

test('a new pin supersedes one at the same location', () => {
  const newPin = buildPin(GRAN_VIA, offsetBy(CITY_CENTER, { east: 20 }));
  expect(insertPin([homePin], newPin)).toEqual([newPin]);
});

test('a new pin keeps one a street away', () => {
  const newPin = buildPin(GRAN_VIA, offsetBy(CITY_CENTER, { east: 120 }));
  expect(insertPin([homePin], newPin)).toEqual([homePin, newPin]);
});
