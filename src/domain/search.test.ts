import * as fc from 'fast-check';

import { CITY_CENTER, offsetBy } from '../../test/builders/geo';
import { createSearchIndex, searchItems, sortSearchIndex } from './search';

const ITEMS = [
  [5071, 'Coso N.º 507', 100],
  [507, 'Hernán Cortés N.º 35', 900],
  [5070, 'Hernán  Cortés N. º 135', 700],
  [8, 'P. Independencia / Plaza España', 300],
  [9, 'Miguel ángel Blanco', 400],
  [35, 'Av. Peñaflor', 500],
  [40, 'Mangel', 50],
].map(([number, name, north]) => ({ number, name, ...offsetBy(CITY_CENTER, { north }) }));

const INDEX = createSearchIndex(ITEMS, (item) => item);
const PROPERTY_OPTIONS = { seed: 507, numRuns: 500 };

function findNumbers(query, index = INDEX) {
  return searchItems(index, query).map(({ number }) => number);
}

test.each([
  ['hernan cortes 35', 507],
  ['CORTES', 507],
  [' 507 ', 507],
  ['00507', 507],
  ['poste 507', 507],
  ['35 cortés hernán', 507],
  ['cortes nº35', 507],
  ['cortes no. 35', 507],
  ['507 cortes', 507],
  ['calle de Hernán-Cortés', 507],
  ['paseo de la independencia', 8],
  ['pza. españa', 8],
  ['dependen', 8],
  ['avenida', 35],
  ['penaflor', 35],
  ['Pen\u0303aflor', 35],
])('"%s" finds %i first', (query, expectedNumber) => {
  expect(findNumbers(query)[0]).toBe(expectedNumber);
});

test.each(['', '  ', '.*', '🚌', 'castellana', 'cortes 36', 'constructor'])('"%s" finds nothing', (query) => {
  expect(findNumbers(query)).toEqual([]);
});

test('an exact number precedes nearer prefixes, which are ordered by distance', () => {
  expect(findNumbers('507', sortSearchIndex(INDEX, CITY_CENTER))).toEqual([507, 5071, 5070]);
});

test('a pole number precedes a house number, and 35 does not match 135', () => {
  expect(findNumbers('35')).toEqual([35, 507]);
});

test('the start of a word precedes a nearer fragment', () => {
  expect(findNumbers('angel', sortSearchIndex(INDEX, CITY_CENTER))).toEqual([9, 40]);
});

describe('for any name', () => {
  const wordArbitrary = fc.string({ unit: fc.constantFrom(...'adelnprsáéíñü'), minLength: 1, maxLength: 7 });
  const namesArbitrary = fc.array(fc.array(wordArbitrary, { minLength: 1, maxLength: 4 }), {
    minLength: 1,
    maxLength: 12,
  });
  const separatorArbitrary = fc.constantFrom(' ', '   ', ', ', ' / ', '.', '\n');

  function createIndex(names) {
    const items = names.map((words, index) => ({ number: index + 1, name: words.join(' '), ...CITY_CENTER }));
    return createSearchIndex(items, (item) => item);
  }

  test('its own words find it', () => {
    fc.assert(
      fc.property(namesArbitrary, (names) => {
        expect(findNumbers(names[0].join(' '), createIndex(names))).toContain(1);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('case, accents, separators and word order do not change the results', () => {
    fc.assert(
      fc.property(namesArbitrary, separatorArbitrary, (names, separator) => {
        const index = createIndex(names);
        const variant = [...names[0]]
          .reverse()
          .join(separator)
          .toUpperCase()
          .normalize('NFD')
          .replace(/\p{M}/gu, '');
        expect(findNumbers(` ${variant}${separator}`, index)).toEqual(findNumbers(names[0].join(' '), index));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test('any text gives results without duplicates', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.nat(600).map(String)), (query) => {
      const numbers = findNumbers(query);
      expect(new Set(numbers).size).toBe(numbers.length);
    }),
    PROPERTY_OPTIONS,
  );
});
