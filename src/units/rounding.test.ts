import fc from 'fast-check';

import { roundPreservingSum, roundToDecimals } from './rounding';

test.each([
  [1.005, 2, 1.01],
  [-1.005, 2, -1.01],
  [1.004_999_999, 2, 1],
  [0.285, 2, 0.29],
  [1_234_567.005, 2, 1_234_567.01],
])('roundToDecimals rounds %d at %i decimals to %d', (value, decimalCount, expected) => {
  expect(roundToDecimals(value, decimalCount)).toBe(expected);
});

describe('roundPreservingSum', () => {
  const valuesArbitrary = fc.array(fc.integer({ min: -1e7, max: 1e7 }).map((value) => value / 64));
  const calculateSum = (values: number[]) => values.reduce((sum, value) => sum + value, 0);

  it('rounds up the largest remainders', () => {
    expect(roundPreservingSum([1.2, 2.45, 3.35])).toEqual([1, 3, 3]);
  });

  it('rounds up the lower index of equal remainders', () => {
    expect(roundPreservingSum([100 / 3, 100 / 3, 100 / 3])).toEqual([34, 33, 33]);
  });

  it('rounds negative values', () => {
    expect(roundPreservingSum([-1.6, -1.7, 10.2, -0.1])).toEqual([-1, -2, 10, 0]);
  });

  it('keeps zeros at zero', () => {
    expect(roundPreservingSum([0, 0.9, -0, 0.9])).toEqual([0, 1, 0, 1]);
  });

  it('returns integers that add up to the rounded sum', () => {
    fc.assert(
      fc.property(valuesArbitrary, (values) => {
        const expectedSum = Number(calculateSum(values).toFixed(0)) + 0;
        expect(calculateSum(roundPreservingSum(values))).toBe(expectedSum);
      }),
    );
  });

  it('moves each value by less than 1', () => {
    fc.assert(
      fc.property(valuesArbitrary, (values) => {
        roundPreservingSum(values).forEach((rounded, index) => {
          expect(Math.abs(rounded - values[index]!)).toBeLessThan(1);
        });
      }),
    );
  });
});

test('roundPreservingSum reaches a total that was rounded the other way', () => {
  expect(roundPreservingSum([1.1, 0, 2.2], 4)).toEqual([1, 0, 3]);
});

test('roundPreservingSum adds floating-point error to the largest value, never to a zero', () => {
  expect(roundPreservingSum([0, 1e15, 2], 1e15 + 4)).toEqual([0, 1e15 + 2, 2]);
});
