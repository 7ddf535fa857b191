import { getRow } from '../catalog/getRow';

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Interpolates `values` linearly over the ascending `axis`, holding the end values outside it. */
export function interpolate(
  axis: readonly number[],
  values: readonly number[],
  position: number,
): number {
  const upperIndex = axis.findIndex((point) => point > position);
  if (upperIndex === 0) return getRow(values, 0);
  if (upperIndex === -1) return getRow(values, axis.length - 1);

  const lowerPoint = getRow(axis, upperIndex - 1);
  const lowerValue = getRow(values, upperIndex - 1);
  const fraction = (position - lowerPoint) / (getRow(axis, upperIndex) - lowerPoint);
  return lowerValue + fraction * (getRow(values, upperIndex) - lowerValue);
}
