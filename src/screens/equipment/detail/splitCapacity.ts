const NUMBER_WITH_SHORT_UNIT = /^(\d[\d.,]{0,8}k?)(?:\s+(.{1,12}))?$/;

/** Splits `4 tons` for display as a key figure. Returns undefined for a longer description. */
export function splitCapacity(capacity: string): { number: string; unit: string } | undefined {
  const [, number, unit = ''] = NUMBER_WITH_SHORT_UNIT.exec(capacity) ?? [];
  return number === undefined ? undefined : { number, unit };
}
