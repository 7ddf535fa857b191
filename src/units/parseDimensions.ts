import { getUnitLabel } from './conversions';
import { InputError } from './inputError';
import { foot, meter, type InputUnit } from './inputUnits';
import { parseLength } from './parseMeasurement';
import type { UnitSystem } from './quantityKinds';

const MAX_AMBIGUOUS_SIDE_FT = 1;

/**
 * Parses the sides of `12′ 6″ × 10` to feet. A bare side takes the unit of the others, so
 * `36 × 60 in` is in inches. Throws `InputError`.
 */
export function parseDimensions(sideTexts: readonly string[], unitSystem: UnitSystem): number[] {
  const sides = sideTexts.map((text) => ({ text, ...parseLength(text, unitSystem) }));
  if (sides.some(({ value }) => value < 0)) throw new InputError('A side cannot be negative');

  const trailingUnit = sides[sides.length - 1]?.typedUnit;
  const sharedUnit = trailingUnit ?? sides.find(({ typedUnit }) => typedUnit)?.typedUnit;
  return sides.map(({ text, value, typedUnit }) => {
    if (typedUnit || !sharedUnit) return value;
    const sideFt = parseLength(`${text} ${sharedUnit.label}`, unitSystem).value;
    // The bare side of `18″ × 40` or `10 × 96″` is as likely to be in feet as in inches.
    const isSmallUnit = sharedUnit !== foot && sharedUnit !== meter;
    if (isSmallUnit && (!trailingUnit || sideFt <= MAX_AMBIGUOUS_SIDE_FT)) {
      throw createMissingUnitError(sideTexts, text, sharedUnit, unitSystem);
    }
    return sideFt;
  });
}

function createMissingUnitError(
  sideTexts: readonly string[],
  bareText: string,
  sharedUnit: InputUnit,
  unitSystem: UnitSystem,
): InputError {
  const labels = [sharedUnit.label, getUnitLabel('length', unitSystem)];
  return new InputError(`Give ${bareText} a unit too`, {
    fragment: sideTexts.join('×'),
    replacements: labels.map((label) =>
      sideTexts.map((text) => (text === bareText ? `${text} ${label}` : text)).join('×'),
    ),
  });
}
