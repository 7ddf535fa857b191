import type { InstalledCapacity } from '../../calculation/sizing/installedCapacity';
import { equipmentTypeLabels } from '../../domain/equipment';
import { formatCount } from '../../units/formatCount';
import { formatNumber } from '../../units/formatQuantity';
import type { UnitSystem } from '../../units/quantityKinds';
import { formatNominalSize } from './capacityText';

export interface InstalledText {
  /** "AC condenser, 4 tons: 192% of the cooling load". */
  comparison: string;
  note: string;
}

const basisNotes: Record<InstalledCapacity['service'], string> = {
  cooling: 'From nominal size, so only a rough comparison.',
  heating: 'A nameplate often gives input, which is more than the unit delivers.',
};

export function describeInstalledCapacity(
  { service, types, nominalBtuh, loadRatio, unreadableCount }: InstalledCapacity,
  unitSystem: UnitSystem,
): InstalledText {
  const [firstType] = types;
  if (firstType === undefined) {
    return {
      comparison: `${formatCount(unreadableCount, `${service} unit`)} of unknown size`,
      note: 'Enter the capacity under Equipment to compare it.',
    };
  }
  const units = types.length > 1 ? `${types.length} units` : equipmentTypeLabels[firstType];
  const share =
    loadRatio === undefined
      ? `this home has no ${service} load`
      : `${formatNumber(100 * loadRatio, 0)}% of the ${service} load`;
  const omission =
    unreadableCount > 0
      ? ` Leaves out ${formatCount(unreadableCount, 'unit')} of unknown size.`
      : '';
  return {
    comparison: `${units}, ${formatNominalSize(nominalBtuh, service, unitSystem)}: ${share}`,
    note: basisNotes[service] + omission,
  };
}
