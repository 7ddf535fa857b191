import { formatNumber } from './formatQuantity';

/** Returns a count with its noun: "1 room", "1,200 rooms". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count, 0)} ${count === 1 ? singular : plural}`;
}
