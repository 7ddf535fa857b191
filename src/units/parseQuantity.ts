import { fromDisplayValue } from './conversions';
import { InputError, toInvalidInput, type InvalidInput } from './inputError';
import { checkInputLength, normalizeInput } from './normalizeInput';
import { parseDimensions } from './parseDimensions';
import { parseLength, parseMeasurement } from './parseMeasurement';
import { NUMBER_PATTERN, parseNumber } from './parseNumber';
import type { QuantityKind, UnitSystem } from './quantityKinds';
import { removeFloatError } from './rounding';

export type ParsedQuantity = { isValid: true; value: number } | InvalidInput;

const additiveKinds: readonly QuantityKind[] = [
  'length',
  'elevation',
  'area',
  'volume',
  'heatFlow',
  'capacity',
  'airflow',
];
const RESISTANCE = new RegExp(`^(RSI|R)[ =-]*(${NUMBER_PATTERN}) ?(IP)?$`, 'i');
/**
 * Splits at the last minus between rectangles (`12×14 - 3×4`). After a foot mark, a hyphen is a
 * minus only when feet follow it: in `14′-3′`, but not in `14′-3″`.
 */
const RECTANGLE_DIFFERENCE = /^(.+×.*(?:[^×′ ]|′(?= ?- ?[\d.,]+ ?′))) ?- ?(?!\d+\/)([^×]+×[^×]+)$/;

/**
 * Parses typed `text` to a value in the stored IP unit of `kind`. A bare number is in the display
 * unit of `unitSystem`. The whole text must be understood. The range is not checked.
 */
export function parseQuantity(
  text: string,
  kind: QuantityKind,
  unitSystem: UnitSystem,
): ParsedQuantity {
  const lengthFailure = checkInputLength(text, 'Enter a number');
  if (lengthFailure) return lengthFailure;

  const normalizedText = normalizeInput(text);
  try {
    const value = parseSum(normalizedText.replace(/^\+(?! ?-)/, ''), kind, unitSystem);
    return { isValid: true, value: removeFloatError(value) };
  } catch (error) {
    return toInvalidInput(error, normalizedText);
  }
}

function parseSum(text: string, kind: QuantityKind, unitSystem: UnitSystem): number {
  const termTexts = text.split('+').map((termText) => termText.trim());
  if (termTexts.length > 1 && !additiveKinds.includes(kind)) {
    throw new InputError('Enter one value here, without +');
  }
  return termTexts.reduce((sum, termText) => sum + parseTerm(termText, kind, unitSystem), 0);
}

function parseTerm(text: string, kind: QuantityKind, unitSystem: UnitSystem): number {
  if (text.includes('×')) return parseProduct(text, kind, unitSystem);
  switch (kind) {
    case 'length':
    case 'elevation':
      return parseLength(text, unitSystem).value;
    case 'uFactor':
      return parseUFactor(text, unitSystem);
    case 'fFactor':
      return parseMeasurement(text.replace(/^F[ =-]*(?=[\d.,])/i, ''), kind, unitSystem).value;
    case 'rValue':
      return parseResistance(text, unitSystem) ?? parseMeasurement(text, kind, unitSystem).value;
    default:
      return parseMeasurement(text, kind, unitSystem).value;
  }
}

function parseProduct(text: string, kind: QuantityKind, unitSystem: UnitSystem): number {
  if (kind !== 'area' && kind !== 'volume') throw new InputError('Enter one value here, without ×');

  const [, minuendText, cutoutText] = RECTANGLE_DIFFERENCE.exec(text) ?? [];
  if (kind === 'area' && minuendText && cutoutText) {
    return parseProduct(minuendText, kind, unitSystem) - parseProduct(cutoutText, kind, unitSystem);
  }

  const sideTexts = (kind === 'area' ? replaceAreaUnitWithSideUnit(text) : text).split('×');
  if (kind === 'area' && sideTexts.length !== 2) {
    throw new InputError('An area has two sides, as in 12 × 14');
  }
  if (kind === 'volume' && sideTexts.length !== 3) {
    throw new InputError('A volume has three sides, as in 12 × 14 × 8');
  }
  return parseDimensions(sideTexts, unitSystem).reduce((product, side) => product * side, 1);
}

/** Rewrites `30×40 sq ft` as `30×40 ft`. Otherwise `40 ft2` would parse as 40′ 2″. */
function replaceAreaUnitWithSideUnit(text: string): string {
  return text.replace(/sq\.? ?(ft|m)\.?$|(ft|m)[2²]$/i, '$1$2');
}

function parseUFactor(text: string, unitSystem: UnitSystem): number {
  const rValue = parseResistance(text, unitSystem);
  if (rValue === undefined) {
    return parseMeasurement(text.replace(/^U[ =-]*(?=[\d.,])/i, ''), 'uFactor', unitSystem).value;
  }
  if (rValue === 0) throw new InputError('Enter an R-value greater than 0');
  return 1 / rValue;
}

/** Parses `R-20`, `R-20 IP` or `RSI 3.52` to an IP R-value. Returns undefined for other text. */
function parseResistance(text: string, unitSystem: UnitSystem): number | undefined {
  const [, prefix, numberText, ipSuffix] = RESISTANCE.exec(text) ?? [];
  if (prefix === undefined || numberText === undefined) return undefined;

  const resistance = parseNumber(numberText, []);
  if (prefix.toUpperCase() === 'RSI') {
    return ipSuffix ? undefined : fromDisplayValue(resistance, 'rValue', 'SI');
  }
  if (unitSystem === 'SI' && !ipSuffix) {
    throw new InputError(`R-${numberText} could be a metric (RSI) or an inch-pound (IP) R-value`, {
      fragment: text,
      replacements: [`RSI ${numberText}`, `R-${numberText} IP`],
    });
  }
  return resistance;
}
