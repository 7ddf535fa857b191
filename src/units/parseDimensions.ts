import { getUnitLabel } from './conversions';
import { InputError } from './inputError';
import { foot, meter, type InputUnit } from './inputUnits';
import { parseLength } from './parseMeasurement';
import type { UnitSystem } from './quantityKinds';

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
    // `18″ × 40` is as likely to mean 40 feet as 40 inches.
    if (!trailingUnit && sharedUnit !== foot && sharedUnit !== meter) {
      throw createMissingUnitError(sideTexts, text, sharedUnit, unitSystem);
    }
    return parseLength(`${text} ${sharedUnit.label}`, unitSystem).value;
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
