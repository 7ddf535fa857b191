import type { LoadResult } from '../calculateLoads';

/** The loads that capacities are compared with. */
export interface SizingLoads {
  heatingBtuh: number;
  sensibleBtuh: number;
  latentBtuh: number;
  totalCoolingBtuh: number;
  /** The blower heat that `sensibleBtuh` and `totalCoolingBtuh` leave out. */
  excludedBlowerBtuh: number;
}

/** A capacity that is net of blower heat is compared with a load without it, to count it once. */
export function getSizingLoads(
  { totals, components }: LoadResult,
  isCapacityNetOfBlower = true,
): SizingLoads {
  const excludedBlowerBtuh = isCapacityNetOfBlower ? components.sensible.blower : 0;
  const sensibleBtuh = Math.max(0, totals.sensibleBtuh - excludedBlowerBtuh);
  return {
    heatingBtuh: totals.heatingBtuh,
    sensibleBtuh,
    latentBtuh: totals.latentBtuh,
    totalCoolingBtuh: sensibleBtuh + totals.latentBtuh,
    excludedBlowerBtuh,
  };
}

/** A load below 1 Btuh counts as none, which also keeps capacity ÷ load finite. */
export function hasLoad(loadBtuh: number): boolean {
  return loadBtuh >= 1;
}
