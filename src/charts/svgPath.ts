import { roundToDecimals } from '../units/rounding';
import type { Point } from './axis';

/** Formats a point for SVG path data, to a hundredth of a unit. */
export function formatPoint({ x, y }: Point): string {
  return `${roundToDecimals(x, 2)} ${roundToDecimals(y, 2)}`;
}

/** Returns the SVG path of straight segments through `points`. */
export function createLinePath(points: readonly Point[]): string {
  return points.map((point, index) => `${index === 0 ? 'M' : 'L'}${formatPoint(point)}`).join(' ');
}
