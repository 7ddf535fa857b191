import { findConditionDifferences } from '../../calculation/sizing/copiedOptions';
import { findHeatingOutputBtuh } from '../../calculation/sizing/evaluateOption';
import { compressorLabels, unitKindLabels } from '../../domain/sizingLabels';
import {
  DEFAULT_COMPRESSOR,
  type CapacityConditions,
  type EquipmentOption,
} from '../../domain/sizingPlan';
import { formatQuantity } from '../../units/formatQuantity';
import type { QuantityKind, UnitSystem } from '../../units/quantityKinds';

export const SOURCE_CONDITIONS_TITLE = 'Capacities copied from different conditions';

const conditionTexts: Record<keyof CapacityConditions, { kind: QuantityKind; phrase: string }> = {
  coolDesignF: { kind: 'temperature', phrase: 'outdoors' },
  indoorCoolF: { kind: 'temperature', phrase: 'indoors' },
  elevationFt: { kind: 'elevation', phrase: 'of elevation' },
};

/** Lists the units of an option: "Two speed heat pump + furnace". */
export function describeOptionUnits(option: Partial<EquipmentOption>): string {
  const { coolingKind, heatingKind, compressor = DEFAULT_COMPRESSOR } = option;
  if (!coolingKind) return heatingKind ? unitKindLabels[heatingKind] : 'Option';
  const coolingUnit = `${compressorLabels[compressor]} ${unitKindLabels[coolingKind].toLowerCase()}`;
  return heatingKind
    ? `${coolingUnit} + ${unitKindLabels[heatingKind].toLowerCase()}`
    : coolingUnit;
}

/** Returns the user's name for the option, or else its units and their main capacity. */
export function formatOptionName(option: Partial<EquipmentOption>, unitSystem: UnitSystem): string {
  if (option.name?.trim()) return option.name;
  const units = describeOptionUnits(option);
  const capacityBtuh = option.coolingKind ? option.totalCoolingBtuh : findHeatingOutputBtuh(option);
  if (capacityBtuh === undefined) return units;
  return `${units}, ${formatQuantity(capacityBtuh, 'heatFlow', unitSystem)}`;
}

/** Warns that a copied option's capacities suit another site. Undefined when they suit `site`. */
export function describeSourceConditions(
  option: Partial<EquipmentOption>,
  site: CapacityConditions,
  unitSystem: UnitSystem,
): string | undefined {
  const differences = findConditionDifferences(option, site).map(
    ({ condition, sourceValue, siteValue }) => {
      const { kind, phrase } = conditionTexts[condition];
      const format = (value: number): string => formatQuantity(value, kind, unitSystem);
      return `${format(sourceValue)} ${phrase} (${format(siteValue)} here)`;
    },
  );
  if (differences.length === 0) return undefined;
  return `They are for ${differences.join(' and ')}. Check them against the maker’s table for this home.`;
}
