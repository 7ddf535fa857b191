import {
  getHeatingOutputRange,
  getHeatPumpCoolingRange,
  getLatentCoolingRange,
  getSensibleCoolingRange,
  getTotalCoolingRange,
  isDryCoolingLoad,
  type CapacityRange,
} from '../../calculation/sizing/capacityRanges';
import {
  matchCoolingSizes,
  matchFurnaceInputs,
  type NominalMatch,
} from '../../calculation/sizing/nominalSizes';
import { hasLoad, type SizingLoads } from '../../calculation/sizing/sizingLoads';
import { furnaceEfficienciesPct } from '../../catalog/sizeLimits';
import { compressorLabels } from '../../domain/sizingLabels';
import { compressorTypes } from '../../domain/sizingPlan';
import type { UnitSystem } from '../../units/quantityKinds';
import { formatCapacityRange, formatNominalMatch, type NominalService } from './capacityText';
import { fitSubjectLabels } from './fitText';

/** One line of "What to look for". */
export interface TargetRow {
  label: string;
  value: string;
  note: string;
}

const matchNotes: Record<NominalMatch['status'], string> = {
  within: 'Within the range',
  nearest: 'Nearest; no common size is in the range',
  exceedsLargest: 'This home needs more than one unit',
};

function describeCoolingSizes(range: CapacityRange, unitSystem: UnitSystem): string {
  const match = matchCoolingSizes(range);
  const sizes = formatNominalMatch(match, 'cooling', unitSystem);
  if (match.status === 'exceedsLargest') return `${sizes}, so more than one unit`;
  return match.status === 'within' ? `Start with ${sizes}` : `Nearest: ${sizes}`;
}

function createCoolingRows(
  loads: SizingLoads,
  isColdWinter: boolean,
  unitSystem: UnitSystem,
): TargetRow[] {
  const totalRanges = compressorTypes.map((compressor) => ({
    label: compressorLabels[compressor],
    range: getTotalCoolingRange(loads, compressor),
  }));
  if (isColdWinter && isDryCoolingLoad(loads)) {
    // The single-speed limit is the lowest, so this range holds for every compressor.
    const range = getHeatPumpCoolingRange(loads, 'singleSpeed', isColdWinter);
    totalRanges.push({ label: 'Heat pump, cold winters', range });
  }
  return [
    ...totalRanges.map(({ label, range }) => ({
      label,
      value: formatCapacityRange(range, unitSystem),
      note: describeCoolingSizes(range, unitSystem),
    })),
    {
      label: fitSubjectLabels.sensibleCooling,
      value: formatCapacityRange(getSensibleCoolingRange(loads), unitSystem),
      note: 'The part that lowers the temperature',
    },
    {
      label: fitSubjectLabels.latentCooling,
      value: hasLoad(loads.latentBtuh)
        ? formatCapacityRange(getLatentCoolingRange(loads), unitSystem)
        : 'None needed',
      note: 'The part that removes moisture',
    },
  ];
}

function createHeatingRows(loads: SizingLoads, unitSystem: UnitSystem): TargetRow[] {
  const range = getHeatingOutputRange(loads);
  return [
    {
      label: 'Furnace or boiler',
      value: formatCapacityRange(range, unitSystem),
      note: 'Output: the heat that it delivers',
    },
    ...Object.values(furnaceEfficienciesPct).map((efficiencyPct) => {
      const match = matchFurnaceInputs(range, efficiencyPct);
      return {
        label: `Input, ${efficiencyPct}% furnace`,
        value: formatNominalMatch(match, 'heating', unitSystem),
        note: matchNotes[match.status],
      };
    }),
  ];
}

/** Lists the acceptable capacities and nominal sizes. A service without a load has no rows. */
export function createTargetRows(
  loads: SizingLoads,
  isColdWinter: boolean,
  unitSystem: UnitSystem,
): Record<NominalService, TargetRow[]> {
  return {
    cooling: hasLoad(loads.totalCoolingBtuh)
      ? createCoolingRows(loads, isColdWinter, unitSystem)
      : [],
    heating: hasLoad(loads.heatingBtuh) ? createHeatingRows(loads, unitSystem) : [],
  };
}
