import { formatQuantity } from '../units/formatQuantity';
import type { UnitSystem } from '../units/quantityKinds';
import type { CalculatedProject } from './calculateProject';
import { describeLoadEffect } from './draftReasonText';
import { calculateAltitudeEffect, calculateGlassPeakEffect } from './optionalLoads';

/** States what the altitude correction does to the loads, whether or not it is applied. */
export function describeAltitudeOption(
  { input, loads, conditions }: CalculatedProject,
  unitSystem: UnitSystem,
): string {
  const elevation = formatQuantity(conditions.elevationFt, 'elevation', unitSystem);
  const effect = calculateAltitudeEffect(input, loads, conditions.elevationFt);
  return `At ${elevation}, the correction ${describeLoadEffect(effect, unitSystem)}.`;
}

/** States what the glass peak does to the loads, whether or not it is included. */
export function describeGlassPeakOption(
  { loads }: CalculatedProject,
  unitSystem: UnitSystem,
): string {
  const { excursionBtuh } = loads.glassCurve;
  if (excursionBtuh === 0)
    return 'The sunniest hour is within 30% of the daily average, so it adds nothing.';
  const excursion = formatQuantity(excursionBtuh, 'heatFlow', unitSystem);
  const effect = describeLoadEffect(calculateGlassPeakEffect(loads), unitSystem);
  return `The sunniest hour is ${excursion} more than the daily average + 30%. Including it ${effect}.`;
}
