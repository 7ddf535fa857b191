import type { LoadResult } from '../../calculation/calculateLoads';
import {
  matchSmallestCoolingSize,
  matchSmallestFurnaceInput,
} from '../../calculation/sizing/nominalSizes';
import { getSizingLoads, hasLoad } from '../../calculation/sizing/sizingLoads';
import { furnaceEfficienciesPct } from '../../catalog/sizeLimits';
import { formatNumber } from '../../units/formatQuantity';
import type { UnitSystem } from '../../units/quantityKinds';
import { getDisplayTotals } from '../displayTotals';
import { formatNominalMatch, type NominalService } from './capacityText';

export const IMPROVEMENT_SIZES_NOTE = `Sizes are the smallest nominal ones that are not too small, with a ${furnaceEfficienciesPct.condensing}% furnace. They are a starting point.`;

export interface Comparison {
  label: string;
  before: string;
  after: string;
}

export interface LoadComparison extends Comparison {
  service: NominalService;
  /** "12% less", or "No change". */
  change: string;
  /** The lengths of two bars, as fractions of the longer one. */
  barFractions: { before: number; after: number };
}

const loadLabels: Record<NominalService, string> = { heating: 'Heating', cooling: 'Cooling' };
const sizeLabels: Record<NominalService, string> = {
  heating: 'Furnace size',
  cooling: 'Cooling size',
};
const services = ['heating', 'cooling'] as const;

function describeChange(before: number, after: number): string {
  if (before === after) return 'No change';
  const direction = after < before ? 'less' : 'more';
  if (before === 0) return 'More';
  const changePct = (100 * Math.abs(after - before)) / before;
  return changePct < 1 ? `Under 1% ${direction}` : `${formatNumber(changePct, 0)}% ${direction}`;
}

/** Compares the totals as the totals panel shows them. */
export function compareLoads(
  before: LoadResult,
  after: LoadResult,
  unitSystem: UnitSystem,
): LoadComparison[] {
  const beforeTotals = getDisplayTotals(before.totals, unitSystem);
  const afterTotals = getDisplayTotals(after.totals, unitSystem);
  const format = (value: number): string => `${formatNumber(value, 0)} ${beforeTotals.unit}`;
  return services.map((service) => {
    const beforeValue = beforeTotals[service];
    const afterValue = afterTotals[service];
    const largerValue = Math.max(1, beforeValue, afterValue);
    return {
      service,
      label: loadLabels[service],
      before: format(beforeValue),
      after: format(afterValue),
      change: describeChange(beforeValue, afterValue),
      barFractions: { before: beforeValue / largerValue, after: afterValue / largerValue },
    };
  });
}

function formatSmallestSize(
  result: LoadResult,
  service: NominalService,
  unitSystem: UnitSystem,
): string {
  const loads = getSizingLoads(result);
  if (!hasLoad(service === 'heating' ? loads.heatingBtuh : loads.totalCoolingBtuh)) return 'None';
  const match =
    service === 'heating' ? matchSmallestFurnaceInput(loads) : matchSmallestCoolingSize(loads);
  return formatNominalMatch(match, service, unitSystem);
}

export function compareSizes(
  before: LoadResult,
  after: LoadResult,
  unitSystem: UnitSystem,
): Comparison[] {
  return services.map((service) => ({
    label: sizeLabels[service],
    before: formatSmallestSize(before, service, unitSystem),
    after: formatSmallestSize(after, service, unitSystem),
  }));
}

/** Returns a comparison as a screen reader speaks it. */
export function describeComparison({ label, before, after }: Comparison): string {
  return before === after ? `${label}: stays at ${after}` : `${label}: from ${before} to ${after}`;
}
