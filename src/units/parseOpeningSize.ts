import { INCHES_PER_FOOT, toDisplayValue } from './conversions';
import { formatOpeningSize } from './formatQuantity';
import { InputError, toInvalidInput, type InvalidInput } from './inputError';
import { checkInputLength, normalizeInput } from './normalizeInput';
import { parseDimensions } from './parseDimensions';
import { parseLength } from './parseMeasurement';
import type { UnitSystem } from './quantityKinds';
import { removeFloatError } from './rounding';

interface OpeningSize {
  widthFt: number;
  heightFt: number;
}

export type ParsedOpeningSize = ({ isValid: true } & OpeningSize) | InvalidInput;

/** A size without units is questioned when a side exceeds this, the widest garage door. */
const MAX_LIKELY_SIDE_FT = 20;
/** It is also questioned when both sides reach this: `12×18` is more often in inches. */
const UNLIKELY_SQUARE_SIDE_FT = 12;
/** A questioned SI size is offered in mm when both numbers reach this, and otherwise in cm. */
const MIN_MILLIMETER_SIDE = 250;

const TRADE_CODE = /^\d{4,6}$/;
/** Feet, then inches: `6/8` or `6-8`. */
const TRADE_SIDE = /^([1-9]\d?)[/-](1[01]|\d)$/;
/** Two trade sides with only a space between them: `2/8 6/8`. */
const SPACED_TRADE_SIDES = /^(\d+[/-]\d+) (\d+[/-]\d+)$/;
/** Sides marked as width and height: `36″W × 60″H`. */
const LABELED_SIDES = /^(.+?) ?W×(.+?) ?H$/i;

const sizePrompts: Record<UnitSystem, string> = {
  IP: 'Enter width × height, such as 3 × 5, 36″ × 60″ or 3068',
  SI: 'Enter width × height, such as 0.9 × 1.2 or 90 × 120 cm',
};

/** Parses `3×5`, `36″ × 60″` and the trade sizes `3068` and `3/0 × 6/8` to feet. */
export function parseOpeningSize(text: string, unitSystem: UnitSystem): ParsedOpeningSize {
  const lengthFailure = checkInputLength(text, sizePrompts[unitSystem]);
  if (lengthFailure) return lengthFailure;

  const normalizedText = normalizeInput(text)
    .replace(SPACED_TRADE_SIDES, '$1×$2')
    .replace(LABELED_SIDES, '$1×$2');
  try {
    const { widthFt, heightFt } = TRADE_CODE.test(normalizedText)
      ? parseTradeCode(normalizedText, unitSystem)
      : parseWidthByHeight(normalizedText, unitSystem);
    return {
      isValid: true,
      widthFt: removeFloatError(widthFt),
      heightFt: removeFloatError(heightFt),
    };
  } catch (error) {
    return toInvalidInput(error, normalizedText);
  }
}

/** Tries each split of the digits, since a side has two or three: `3068`, `21068`, `16070`. */
function parseTradeCode(code: string, unitSystem: UnitSystem): OpeningSize {
  const sizes = [2, 3].flatMap((splitIndex) =>
    listTradeSidesFt(code.slice(0, splitIndex)).flatMap((widthFt) =>
      listTradeSidesFt(code.slice(splitIndex)).map((heightFt) => ({ widthFt, heightFt })),
    ),
  );
  const [size, ...otherSizes] = sizes;
  if (!size) throw new InputError(sizePrompts[unitSystem]);
  if (otherSizes.length === 0) return size;

  const replacements = sizes.map(({ widthFt, heightFt }) =>
    formatOpeningSize(widthFt, heightFt, 'IP'),
  );
  throw new InputError(`${code} could mean ${replacements.join(' or ')}`, {
    fragment: code,
    replacements,
  });
}

/** Lists the lengths that `digits` can mean as feet followed by inches. */
function listTradeSidesFt(digits: string): number[] {
  return [1, 2].flatMap((feetDigitCount) => {
    const sideText = `${digits.slice(0, feetDigitCount)}/${digits.slice(feetDigitCount)}`;
    const [, feet, inches] = TRADE_SIDE.exec(sideText) ?? [];
    if (feet === undefined || Number(feet) > MAX_LIKELY_SIDE_FT) return [];
    return [Number(feet) + Number(inches) / INCHES_PER_FOOT];
  });
}

function parseWidthByHeight(text: string, unitSystem: UnitSystem): OpeningSize {
  const sideTexts = text.split('×').map((sideText) => sideText.replace(TRADE_SIDE, '$1′ $2″'));
  if (sideTexts.length !== 2) throw new InputError(sizePrompts[unitSystem]);

  const [widthFt, heightFt] = parseDimensions(sideTexts, unitSystem);
  if (!widthFt || !heightFt) throw new InputError('Enter a width and height greater than 0');

  const hasUnit = sideTexts.some((sideText) => parseLength(sideText, unitSystem).typedUnit);
  const shortSideFt = Math.min(widthFt, heightFt);
  const isTooLong = Math.max(widthFt, heightFt) > MAX_LIKELY_SIDE_FT;
  if (hasUnit || (!isTooLong && shortSideFt < UNLIKELY_SQUARE_SIDE_FT)) {
    return { widthFt, heightFt };
  }

  const [smallUnit, largeUnit] = getCandidateUnits(shortSideFt, unitSystem);
  const addUnit = (unit: string): string => sideTexts.map((side) => side + unit).join(' × ');
  throw new InputError(
    `That is very large in ${unitSystem === 'IP' ? 'feet' : 'meters'}. Did you mean ${addUnit(smallUnit)}?`,
    {
      fragment: text,
      replacements: (isTooLong ? [smallUnit] : [smallUnit, largeUnit]).map(addUnit),
    },
  );
}

/** Returns the suffix of the unit that an oversized opening is likely in, then of the default. */
function getCandidateUnits(shortSideFt: number, unitSystem: UnitSystem): [string, string] {
  if (unitSystem === 'IP') return ['″', '′'];
  const typedNumber = removeFloatError(toDisplayValue(shortSideFt, 'length', 'SI'));
  return [typedNumber >= MIN_MILLIMETER_SIDE ? ' mm' : ' cm', ' m'];
}
