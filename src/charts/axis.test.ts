import { createAxis, createScale } from './axis';

test.each([
  [0, 7300, [0, 2000, 4000, 6000, 8000]],
  [0, 100, [0, 50, 100]],
  [-12, 47, [-20, 0, 20, 40, 60]],
  [0, 0, [0, 1]],
])('an axis from %d to %d has ticks %j', (min, max, expectedTicks) => {
  expect(createAxis(min, max).tickValues).toEqual(expectedTicks);
});

test('a scale can run upward in a drawing', () => {
  expect(createScale({ min: 0, max: 200 }, 110, 10)(50)).toBe(85);
});
