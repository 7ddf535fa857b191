import { getUnitLabel, toDisplayValue } from '../units/conversions';
import {
  addResistancePrefix,
  formatEditableQuantity,
  formatNumber,
  formatUngroupedNumber,
  getDecimalCount,
  joinQuantityParts,
} from '../units/formatQuantity';
import type { InvalidInput } from '../units/inputError';
import { parseQuantity } from '../units/parseQuantity';
import type { UnitSystem } from '../units/quantityKinds';
import { removeFloatError } from '../units/rounding';
import { requiresInteger, type QuantityRule } from './quantityRules';

export type QuantityReading =
  { isValid: true; value: number; suggestions: string[] } | InvalidInput;

const BARE_NUMBER = /^\d*[.,]?\d*$/;
/** Residential equipment ends at 5 tons, and 6 MBH is the smallest mini-split. */
const MAX_LIKELY_TONS = 5;

/** Parses typed `text` and checks it against `rule`. The value is in the stored IP unit. */
export function readQuantity(
  text: string,
  rule: QuantityRule,
  unitSystem: UnitSystem,
): QuantityReading {
  if (text.trim() === '') return { isValid: false, message: `Enter ${rule.noun}`, suggestions: [] };
  const parsed = parseQuantity(text, rule.kind, unitSystem);
  if (!parsed.isValid) return parsed;

  const value = snapToLimit(parsed.value, rule, unitSystem);
  const suggestions = BARE_NUMBER.test(text.trim())
    ? listAlternatives(value, rule, unitSystem).filter((alternative) =>
        isTypicalText(alternative, rule, unitSystem),
      )
    : [];
  if (!isInRange(value, rule)) {
    return { isValid: false, message: describeRange(value, rule, unitSystem), suggestions };
  }
  if (requiresInteger(rule) && !Number.isInteger(value)) {
    return { isValid: false, message: 'Enter a whole number', suggestions };
  }
  return { isValid: true, value, suggestions };
}

function isInRange(value: number, rule: QuantityRule): boolean {
  return (rule.isMinExclusive ? value > rule.min : value >= rule.min) && value <= rule.max;
}

function isTypicalText(text: string, rule: QuantityRule, unitSystem: UnitSystem): boolean {
  const parsed = parseQuantity(text, rule.kind, unitSystem);
  return (
    parsed.isValid && isInRange(parsed.value, rule) && parsed.value <= (rule.typicalMax ?? rule.max)
  );
}

/** A field shows a stored limit rounded in SI. That text must read back as the limit. */
function snapToLimit(value: number, rule: QuantityRule, unitSystem: UnitSystem): number {
  const matchingLimit = [rule.min, rule.max].find((limit) => {
    const limitText = formatEditableQuantity(limit, rule.kind, unitSystem);
    const parsed = parseQuantity(limitText, rule.kind, unitSystem);
    return parsed.isValid && parsed.value === value;
  });
  return matchingLimit ?? value;
}

/** Lists what a bare number may have meant in another unit, when `value` is unusual for `rule`. */
function listAlternatives(value: number, rule: QuantityRule, unitSystem: UnitSystem): string[] {
  const typedNumber = removeFloatError(toDisplayValue(value, rule.kind, unitSystem));
  const numberText = formatUngroupedNumber(typedNumber, 4);
  const isLarge = value > (rule.typicalMax ?? rule.max);
  switch (rule.kind) {
    case 'percent':
      return value > 0 && value < 1 ? [`${formatUngroupedNumber(value * 100, 2)}%`] : [];
    case 'ratio':
      return isLarge ? [formatNumber(value / 100, Number.isInteger(value) ? 2 : 3)] : [];
    case 'uFactor':
      if (!isLarge) return [];
      return [
        addResistancePrefix(numberText, unitSystem),
        ...(unitSystem === 'SI' ? [`R-${numberText} IP`] : []),
      ];
    case 'length':
      if (!isLarge) return [];
      return unitSystem === 'IP' ? [`${numberText}″`] : [getMetricAlternative(typedNumber)];
    case 'heatFlow':
      if (value <= 0 || value >= (rule.typicalMin ?? 0)) return [];
      if (unitSystem === 'SI') return [`${numberText} kW`];
      return [typedNumber <= MAX_LIKELY_TONS ? `${numberText} tons` : `${numberText}k`];
    default:
      return [];
  }
}

function getMetricAlternative(typedNumber: number): string {
  return `${formatUngroupedNumber(typedNumber, 4)} ${typedNumber >= 1000 ? 'mm' : 'cm'}`;
}

function describeRange(value: number, rule: QuantityRule, unitSystem: UnitSystem): string {
  const min = formatLimit(rule.min, Math.ceil, rule, unitSystem);
  if (rule.isMinExclusive && value <= rule.min) return `Enter ${rule.noun} greater than ${min}`;

  const hasUnit = !['uFactor', 'fFactor', 'rValue', 'airChanges'].includes(rule.kind);
  const max = joinQuantityParts({
    number: formatLimit(rule.max, Math.floor, rule, unitSystem),
    unit: hasUnit ? getUnitLabel(rule.kind, unitSystem) : '',
  });
  const range = rule.isMinExclusive ? `of at most ${max}` : `from ${min} to ${max}`;
  const advice = value > rule.max && rule.aboveMaxAdvice ? `. ${rule.aboveMaxAdvice}` : '';
  return `Enter ${rule.noun} ${range}${advice}`;
}

/** Rounds toward the inside of the range and omits groups, so that the text is accepted as typed. */
function formatLimit(
  limit: number,
  roundInward: (value: number) => number,
  rule: QuantityRule,
  unitSystem: UnitSystem,
): string {
  const decimalCount = getDecimalCount(rule.kind, unitSystem);
  const scale = 10 ** decimalCount;
  const scaledLimit = removeFloatError(toDisplayValue(limit, rule.kind, unitSystem) * scale);
  return formatUngroupedNumber(roundInward(scaledLimit) / scale, decimalCount);
}
