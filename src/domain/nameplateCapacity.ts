import { parseQuantity } from '../units/parseQuantity';

/** A smaller result is a bare `3` or `80`, whose unit is unknown. */
const MIN_CAPACITY_BTUH = 5000;
const MAX_CAPACITY_BTUH = 1_000_000;

/**
 * Parses the free-text capacity of an equipment record to Btuh. Returns undefined unless the whole
 * text is one plausible heat flow, so `40 gal` and `80k input` give nothing. Records are not tied
 * to a unit system: as on North American nameplates, `80k` and `36,000` are in Btuh.
 */
export function parseNameplateCapacityBtuh(text: string): number | undefined {
  // `36k + 10 kW` describes two heat sources, not one capacity.
  if (text.includes('+')) return undefined;
  const parsed = parseQuantity(text, 'heatFlow', 'IP');
  const isPlausible =
    parsed.isValid && parsed.value >= MIN_CAPACITY_BTUH && parsed.value <= MAX_CAPACITY_BTUH;
  return isPlausible ? parsed.value : undefined;
}
