import { convertToStoredValue, getUnitLabel, INCHES_PER_FOOT } from './conversions';
import { InputError } from './inputError';
import { centimeter, findInputUnit, foot, inch, meter, type InputUnit } from './inputUnits';
import { NUMBER_PATTERN, parseNumber } from './parseNumber';
import type { QuantityKind, UnitSystem } from './quantityKinds';

/** One number with its unit, without operators. */
export interface Measurement {
  /** In the stored IP unit. */
  value: number;
  /** The first unit that the text names, or undefined for a bare number. */
  typedUnit: InputUnit | undefined;
}

const NUMBER_AND_UNIT = new RegExp(`^(-?) ?(${NUMBER_PATTERN}) ?(.*)$`);
const TWO_PART_LENGTH = new RegExp(
  `^(-?) ?(${NUMBER_PATTERN}) ?([a-z]+\\.?|′)[ -]*(${NUMBER_PATTERN}) ?([a-z]+\\.?|″)?$`,
  'i',
);
const UNMARKED_FEET_AND_INCHES = /^(\d+) ?[ -] ?(\d|1[01]) ?″?$/;

/** Parses normalized `text` such as `-5°F` or `3 tons`. Throws `InputError`. */
export function parseMeasurement(
  text: string,
  kind: QuantityKind,
  unitSystem: UnitSystem,
): Measurement {
  const [, sign, numberText, unitText = ''] = NUMBER_AND_UNIT.exec(text) ?? [];
  if (numberText === undefined) {
    throw new InputError(text === '' ? 'A number is missing' : `“${text}” is not a number`);
  }
  const unit = findInputUnit(unitText, kind, unitSystem);
  if (!unit) throw new InputError(describeUnknownUnit(text, unitText, kind, unitSystem));
  if (sign && unit.scale < 0) throw new InputError('Use a minus sign or S, not both');

  const magnitude = parseNumber(numberText, unit.groupSeparators);
  return {
    value: convertToStoredValue(sign ? -magnitude : magnitude, unit),
    typedUnit: unitText === '' ? undefined : unit,
  };
}

/** Like `parseMeasurement`, and also parses `12′ 6″` and `3 m 50 cm`. The value is in feet. */
export function parseLength(text: string, unitSystem: UnitSystem): Measurement {
  const [, feet, inches] = UNMARKED_FEET_AND_INCHES.exec(text) ?? [];
  if (feet !== undefined && unitSystem === 'IP') {
    const replacement = `${feet}′ ${inches}″`;
    throw new InputError(`Mark the feet and inches, as in ${replacement}`, {
      fragment: text,
      replacements: [replacement],
    });
  }
  return parseTwoPartLength(text, unitSystem) ?? parseMeasurement(text, 'length', unitSystem);
}

function parseTwoPartLength(text: string, unitSystem: UnitSystem): Measurement | undefined {
  const match = TWO_PART_LENGTH.exec(text);
  if (!match) return undefined;
  const [, sign, majorText = '', majorUnitText = '', minorText = '', minorUnitText = '″'] = match;
  const majorUnit = findInputUnit(majorUnitText, 'length', unitSystem);
  const minorUnit = findInputUnit(minorUnitText, 'length', unitSystem);
  const isFeetAndInches = majorUnit === foot && minorUnit === inch;
  const isMetersAndCentimeters = majorUnit === meter && minorUnit === centimeter;
  if (!isFeetAndInches && !isMetersAndCentimeters) return undefined;

  const minorValue = parseNumber(minorText, []);
  if (isFeetAndInches && minorValue >= INCHES_PER_FOOT) {
    throw new InputError('Inches after feet must be less than 12');
  }
  const lengthFt = parseNumber(majorText, []) * majorUnit.scale + minorValue * minorUnit.scale;
  return { value: sign ? -lengthFt : lengthFt, typedUnit: majorUnit };
}

function describeUnknownUnit(
  text: string,
  unitText: string,
  kind: QuantityKind,
  unitSystem: UnitSystem,
): string {
  if (!/^[a-z°%′″]/i.test(unitText)) return `“${text}” is not a single number`;
  const label = getUnitLabel(kind, unitSystem);
  return `“${unitText}” is not a unit for this field. Use ${label || 'a plain number'}`;
}
