import {
  furnaceEfficienciesPct,
  nominalCoolingSizesBtuh,
  nominalFurnaceInputsBtuh,
} from '../../catalog/sizeLimits';
import {
  getHeatingOutputRange,
  getMinTotalCoolingBtuh,
  locateCapacity,
  type CapacityRange,
} from './capacityRanges';
import type { SizingLoads } from './sizingLoads';

export interface NominalMatch {
  /** `nearest` gives the sizes on either side of a range that holds none. */
  status: 'within' | 'nearest' | 'exceedsLargest';
  /** Ascending. For `exceedsLargest` it holds the largest size. */
  sizesBtuh: number[];
}

function matchSizes(sizesBtuh: readonly number[], range: CapacityRange): NominalMatch {
  const [below = [], within = [], above = []] = (['below', 'within', 'above'] as const).map(
    (position) => sizesBtuh.filter((sizeBtuh) => locateCapacity(sizeBtuh, range) === position),
  );
  if (within.length > 0) return { status: 'within', sizesBtuh: within };
  return {
    status: above.length > 0 ? 'nearest' : 'exceedsLargest',
    sizesBtuh: [...below.slice(-1), ...above.slice(0, 1)],
  };
}

export function matchCoolingSizes(range: CapacityRange): NominalMatch {
  return matchSizes(nominalCoolingSizesBtuh, range);
}

/** Matches nominal inputs with a range of outputs. */
export function matchFurnaceInputs(range: CapacityRange, efficiencyPct: number): NominalMatch {
  const convertToInput = (outputBtuh: number): number => (outputBtuh * 100) / efficiencyPct;
  return matchSizes(nominalFurnaceInputsBtuh, {
    minBtuh: convertToInput(range.minBtuh),
    maxBtuh: convertToInput(range.maxBtuh ?? Infinity),
  });
}

function keepSmallestSize({ status, sizesBtuh }: NominalMatch): NominalMatch {
  return { status, sizesBtuh: sizesBtuh.slice(0, 1) };
}

/** Matches the smallest nominal size that is not too small. */
export function matchSmallestCoolingSize(loads: SizingLoads): NominalMatch {
  return keepSmallestSize(matchCoolingSizes({ minBtuh: getMinTotalCoolingBtuh(loads) }));
}

/** Matches the smallest input of a condensing furnace that is not too small. */
export function matchSmallestFurnaceInput(loads: SizingLoads): NominalMatch {
  const { minBtuh } = getHeatingOutputRange(loads);
  return keepSmallestSize(matchFurnaceInputs({ minBtuh }, furnaceEfficienciesPct.condensing));
}
