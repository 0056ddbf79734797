import { calculateDateTicks, calculateValueTicks } from './chartAxes';

test.each([
  [0, [0, 10, 20]],
  [61_750, [0, 40_000, 80_000]],
  [500_000, [0, 250_000, 500_000]],
  [500_001, [0, 300_000, 600_000]],
])('the value axis for a maximum of %d is %j', (maximum, expectedTicks) => {
  expect(calculateValueTicks(maximum)).toEqual(expectedTicks);
});

test('a 30-day axis labels every ninth day, ending on the last', () => {
  expect(calculateDateTicks(30).indexes).toEqual([2, 11, 20, 29]);
});
