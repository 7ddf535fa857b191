import { removeFloatError } from '../units/rounding';

/** A rectangle in the coordinates of a drawing, where y grows downward. */
export interface PlotArea {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Tick {
  /** The x or y coordinate. */
  position: number;
  label: string;
}

/** Round values that enclose a data range. */
export interface Axis {
  min: number;
  max: number;
  tickValues: number[];
}

const STEP_MULTIPLES = [1, 2, 5];

/** Returns an axis over at least `min` to `max`, whose step is 1, 2 or 5 times a power of ten. */
export function createAxis(min: number, max: number, targetIntervalCount = 4): Axis {
  // Labels are whole numbers, so the step is at least 1.
  const minStep = Math.max(1, (max - min) / targetIntervalCount);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * (STEP_MULTIPLES.find((factor) => factor * magnitude >= minStep) ?? 10);
  const firstIndex = Math.floor(min / step);
  const lastIndex = Math.max(firstIndex + 1, Math.ceil(max / step));
  const tickValues = Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) =>
    removeFloatError((firstIndex + index) * step),
  );
  return { min: firstIndex * step, max: lastIndex * step, tickValues };
}

/** Returns the function that maps `domain.min` to `start` and `domain.max` to `end`. */
export function createScale(
  domain: Pick<Axis, 'min' | 'max'>,
  start: number,
  end: number,
): (value: number) => number {
  return (value) => start + ((value - domain.min) / (domain.max - domain.min)) * (end - start);
}
