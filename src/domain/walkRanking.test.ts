import { rankByDistance } from './walkRanking';

function rankIds(distancesById, previousIds) {
  const items = Object.entries(distancesById).map(([id, distanceMeters]) => ({ id, distanceMeters }));
  return rankByDistance(items, previousIds).map(({ id }) => id);
}

test('without a previous order, the shortest is first', () => {
  expect(rankIds({ a: 105, b: 100, c: 300 }, [])).toEqual(['b', 'a', 'c']);
});

test('an item that is 19 m closer keeps its rank', () => {
  expect(rankIds({ a: 119, b: 100 }, ['a', 'b'])).toEqual(['a', 'b']);
});

test('an item that is 20 m closer moves ahead', () => {
  expect(rankIds({ a: 120, b: 100 }, ['a', 'b'])).toEqual(['b', 'a']);
});

test('small gains do not add up to keep a clearly longer walk first', () => {
  expect(rankIds({ a: 130, b: 115, c: 100 }, ['a', 'b', 'c'])[0]).toBe('b');
});

test('a new item takes its rank and a missing one is dropped', () => {
  expect(rankIds({ b: 200, c: 50 }, ['a', 'b'])).toEqual(['c', 'b']);
});
