import { toIsoInstant } from '../../test/builders/time';
import { getPreferredDirection, incrementDirectionUsage } from './directionMemory';

function buildHistory(directions) {
  return [...directions].reduce(
    (history, direction, index) =>
      incrementDirectionUsage(history, { stopId: '1301', direction, lastUsed: toIsoInstant(`08:0${index}`) }),
    [],
  );
}

test('the most picked direction wins over the most recent', () => {
  expect(getPreferredDirection(buildHistory('BBBA'), '1301')).toBe('B');
});

test('a tie goes to the most recent direction', () => {
  expect(getPreferredDirection(buildHistory('BAAB'), '1301')).toBe('B');
});

test('picks at one stop do not apply to another', () => {
  expect(getPreferredDirection(buildHistory('B'), '1401')).toBeUndefined();
});
