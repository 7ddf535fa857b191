/** Returns `values[index]`, and throws rather than let a short table produce NaN. */
export function getElement<T>(values: readonly T[], index: number): T {
  const value = values[index];
  if (value === undefined) {
    throw new RangeError(`index must be in [0, ${values.length}), received ${index}`);
  }
  return value;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Interpolates `values` linearly over the ascending `axis`, holding the end values outside it. */
export function interpolate(
  axis: readonly number[],
  values: readonly number[],
  position: number,
): number {
  const upperIndex = axis.findIndex((point) => point > position);
  if (upperIndex === 0) return getElement(values, 0);
  if (upperIndex === -1) return getElement(values, axis.length - 1);

  const lowerPoint = getElement(axis, upperIndex - 1);
  const lowerValue = getElement(values, upperIndex - 1);
  const fraction = (position - lowerPoint) / (getElement(axis, upperIndex) - lowerPoint);
  return lowerValue + fraction * (getElement(values, upperIndex) - lowerValue);
}
