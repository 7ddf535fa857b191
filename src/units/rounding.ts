/** Rounds off binary floating-point error, so that 69.80000000000001 becomes 69.8 and -0 becomes 0. */
export function removeFloatError(value: number): number {
  return Number(value.toPrecision(14));
}

/** Rounds to `decimalCount` decimals with halves away from zero, as `formatNumber` displays it. */
export function roundToDecimals(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  const magnitude = Math.round(removeFloatError(Math.abs(value) * scale)) / scale;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

/**
 * Rounds `values` to integers that add up to their rounded sum (largest remainder method).
 * Each result is the floor or ceiling of its input; of equal remainders the lower index rounds up.
 */
export function roundPreservingSum(values: readonly number[]): number[] {
  const calculateSum = (addends: readonly number[]): number =>
    addends.reduce((sum, addend) => sum + addend, 0);
  const shortfall = roundToDecimals(calculateSum(values), 0) - calculateSum(values.map(Math.floor));
  const roundedUpIndexes = new Set(
    values
      .map((value, index) => ({ index, remainder: value - Math.floor(value) }))
      .sort((first, second) => second.remainder - first.remainder || first.index - second.index)
      .slice(0, shortfall)
      .map(({ index }) => index),
  );
  return values.map((value, index) => Math.floor(value) + (roundedUpIndexes.has(index) ? 1 : 0));
}
