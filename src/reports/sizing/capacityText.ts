import type { CapacityRange } from '../../calculation/sizing/capacityRanges';
import type { NominalMatch } from '../../calculation/sizing/nominalSizes';
import { formatNominalCapacity } from '../../domain/modelNumber';
import { getUnitLabel, toDisplayValue } from '../../units/conversions';
import { formatNumber, formatQuantity, type QuantityParts } from '../../units/formatQuantity';
import type { UnitSystem } from '../../units/quantityKinds';
import { removeFloatError } from '../../units/rounding';

export function formatKilowatts(btuh: number): QuantityParts {
  return { number: formatNumber(toDisplayValue(btuh, 'capacity', 'SI'), 1), unit: 'kW' };
}

/** Rounds inward, so that both ends are acceptable as they are shown. */
export function formatCapacityRange(range: CapacityRange, unitSystem: UnitSystem): string {
  const convert = (btuh: number): number =>
    removeFloatError(toDisplayValue(btuh, 'heatFlow', unitSystem));
  const unit = getUnitLabel('heatFlow', unitSystem);
  const min = formatNumber(Math.ceil(convert(range.minBtuh)), 0);
  if (range.maxBtuh === undefined) return `${min} ${unit} or more`;
  return `${min}–${formatNumber(Math.floor(convert(range.maxBtuh)), 0)} ${unit}`;
}

/** A unit that the next size of an "or" list has too. */
const REPEATED_UNIT = /( \w+)(?= or [\d.,]+\1)/g;

export type NominalService = 'cooling' | 'heating';

/** Formats a size as it is sold: `2.5 tons`, `60,000 Btuh` or `8.8 kW`. */
export function formatNominalSize(
  sizeBtuh: number,
  service: NominalService,
  unitSystem: UnitSystem,
): string {
  if (unitSystem === 'SI') return `${formatKilowatts(sizeBtuh).number} kW`;
  return service === 'cooling'
    ? formatNominalCapacity(sizeBtuh)
    : formatQuantity(sizeBtuh, 'heatFlow', unitSystem);
}

/** Formats the sizes of a match: `2 or 2.5 tons`, `Over 5 tons`. */
export function formatNominalMatch(
  { status, sizesBtuh }: NominalMatch,
  service: NominalService,
  unitSystem: UnitSystem,
): string {
  const sizes = sizesBtuh
    .map((size) => formatNominalSize(size, service, unitSystem))
    .join(' or ')
    .replace(REPEATED_UNIT, '');
  return status === 'exceedsLargest' ? `Over ${sizes}` : sizes;
}
