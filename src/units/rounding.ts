/** The most by which `removeFloatError` changes a value, as a fraction of that value. */
const MAX_RELATIVE_FLOAT_ERROR = 1e-13;

/** Rounds off binary floating-point error, so that 69.80000000000001 becomes 69.8 and -0 becomes 0. */
export function removeFloatError(value: number): number {
  return Number(value.toPrecision(14));
}

/** Rounds to `decimalCount` decimals with halves away from zero, as `formatNumber` displays it. */
export function roundToDecimals(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  const scaled = Math.abs(value) * scale;
  // `removeFloatError` is slow, and can change the result only next to a half.
  const isNearHalf = Math.abs((scaled % 1) - 0.5) <= scaled * MAX_RELATIVE_FLOAT_ERROR;
  const magnitude = Math.round(isNearHalf ? removeFloatError(scaled) : scaled) / scale;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/**
 * Rounds `values` to integers that add up to `total` (largest remainder method), which must be the
 * floor or ceiling of their sum. Each result is the floor or ceiling of its input; of equal
 * remainders the lower index rounds up.
 */
export function roundPreservingSum(
  values: readonly number[],
  total = roundToDecimals(sumValues(values), 0),
): number[] {
  const shortfall = total - sumValues(values.map(Math.floor));
  const roundedUpIndexes = new Set(
    values
      .map((value, index) => ({ index, remainder: value - Math.floor(value) }))
      .filter(({ remainder }) => remainder > 0)
      .sort((first, second) => second.remainder - first.remainder || first.index - second.index)
      .slice(0, Math.max(0, shortfall))
      .map(({ index }) => index),
  );
  const rounded = values.map(
    (value, index) => Math.floor(value) + (roundedUpIndexes.has(index) ? 1 : 0),
  );

  // Above about 1e14, floating-point error exceeds 1. The largest value absorbs it.
  const magnitudes = values.map(Math.abs);
  const largestIndex = magnitudes.indexOf(Math.max(...magnitudes));
  const residual = shortfall - roundedUpIndexes.size;
  return rounded.map((value, index) => (index === largestIndex ? value + residual : value));
}
