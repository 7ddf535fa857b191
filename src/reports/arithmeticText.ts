import type { Factor, FactorKind } from '../calculation/lineItem';
import { getUnitLabel, toDisplayValue } from '../units/conversions';
import { formatNumber, formatTrimmedNumber, joinQuantityParts } from '../units/formatQuantity';
import type { QuantityKind, UnitSystem } from '../units/quantityKinds';
import { roundToDecimals } from '../units/rounding';

const MIN_SIGNIFICANT_DIGITS = 4;
const MAX_SIGNIFICANT_DIGITS = 9;
const MAX_DECIMAL_COUNT = 12;
/** In Btuh or W. */
const MAX_PRODUCT_ERROR = 0.5;

/** A factor in display units. `number` × `scale` is what enters the product. */
interface DisplayFactor {
  number: number;
  unit: string;
  scale: number;
}

/** Factors that say nothing when they are 1. */
const optionalKinds: readonly FactorKind[] = ['altitudeFactor', 'unrecoveredFraction', 'roomShare'];

export function selectShownFactors(factors: readonly Factor[]): Factor[] {
  return factors.filter(({ kind, value }) => value !== 1 || !optionalKinds.includes(kind));
}

function convertFactor({ kind, value }: Factor, unitSystem: UnitSystem): DisplayFactor {
  const convertUnit = (quantity: QuantityKind): number => toDisplayValue(1, quantity, unitSystem);
  switch (kind) {
    case 'sensibleAirFactor':
    case 'latentAirFactor': {
      const difference =
        kind === 'latentAirFactor' ? 'humidityDifference' : 'temperatureDifference';
      const ratio = convertUnit('heatFlow') / (convertUnit('airflow') * convertUnit(difference));
      return { number: value * ratio, unit: '', scale: 1 };
    }
    case 'uFactor':
    case 'fFactor':
      return { number: toDisplayValue(value, kind, unitSystem), unit: '', scale: 1 };
    case 'altitudeFactor':
      return { number: value, unit: '', scale: 1 };
    case 'people':
      return { number: value, unit: value === 1 ? 'person' : 'people', scale: 1 };
    case 'unrecoveredFraction':
    case 'ductFraction':
    case 'roomShare':
      return { number: 100 * value, unit: '%', scale: 0.01 };
    default:
      return {
        number: toDisplayValue(value, kind, unitSystem),
        unit: getUnitLabel(kind, unitSystem),
        scale: 1,
      };
  }
}

function getDecimalCount(number: number, significantDigits: number): number {
  const integerDigits = Math.floor(Math.log10(Math.abs(number))) + 1;
  return Math.min(MAX_DECIMAL_COUNT, Math.max(0, significantDigits - integerDigits));
}

/** Returns the fewest digits with which the shown factors multiply to the exact product. */
function selectSignificantDigits(factors: readonly DisplayFactor[]): number {
  const exactProduct = factors.reduce((product, { number, scale }) => product * number * scale, 1);
  for (let digits = MIN_SIGNIFICANT_DIGITS; digits < MAX_SIGNIFICANT_DIGITS; digits += 1) {
    const shownProduct = factors.reduce(
      (product, { number, scale }) =>
        product * roundToDecimals(number, getDecimalCount(number, digits)) * scale,
      1,
    );
    if (Math.abs(shownProduct - exactProduct) <= MAX_PRODUCT_ERROR) return digits;
  }
  return MAX_SIGNIFICANT_DIGITS;
}

/**
 * Returns text such as "0.081 × 909 ft² × 39°F = 2,872 Btuh", or only the result when there is
 * nothing to multiply. `displayedValue` is the product as its table rounds it.
 */
export function formatArithmetic(
  factors: readonly Factor[],
  displayedValue: number,
  unitSystem: UnitSystem,
): string {
  const result = `${formatNumber(displayedValue, 0)} ${getUnitLabel('heatFlow', unitSystem)}`;
  const shownFactors = selectShownFactors(factors).map((factor) =>
    convertFactor(factor, unitSystem),
  );
  if (shownFactors.length < 2) return result;

  const digits = selectSignificantDigits(shownFactors);
  const terms = shownFactors.map(({ number, unit }) =>
    joinQuantityParts({
      number: formatTrimmedNumber(number, getDecimalCount(number, digits)),
      unit,
    }),
  );
  return `${terms.join(' × ')} = ${result}`;
}
