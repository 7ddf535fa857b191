import { sizeLimits } from '../../catalog/sizeLimits';
import type { CompressorType } from '../../domain/sizingPlan';
import { removeFloatError } from '../../units/rounding';
import { hasLoad, type SizingLoads } from './sizingLoads';

/** Both ends are acceptable. */
export interface CapacityRange {
  minBtuh: number;
  /** Absent when there is no upper limit. */
  maxBtuh?: number;
}

export type RangePosition = 'below' | 'within' | 'above';

/** Ignores floating-point error, so that a capacity exactly at a limit is within it. */
export function locateCapacity(capacityBtuh: number, range: CapacityRange): RangePosition {
  const { minBtuh, maxBtuh = Infinity } = range;
  if (removeFloatError(capacityBtuh) < removeFloatError(minBtuh)) return 'below';
  return removeFloatError(capacityBtuh) > removeFloatError(maxBtuh) ? 'above' : 'within';
}

export function getMinTotalCoolingBtuh(loads: SizingLoads): number {
  return sizeLimits.totalCooling.minRatio * loads.totalCoolingBtuh;
}

export function getTotalCoolingRange(
  loads: SizingLoads,
  compressor: CompressorType,
): Required<CapacityRange> {
  return {
    minBtuh: getMinTotalCoolingBtuh(loads),
    maxBtuh: sizeLimits.totalCooling.maxRatios[compressor] * loads.totalCoolingBtuh,
  };
}

/** Whether the cooling load is dry enough for a cold winter to raise a heat pump's limit. */
export function isDryCoolingLoad({ sensibleBtuh, totalCoolingBtuh }: SizingLoads): boolean {
  const minBtuh = sizeLimits.coldDryHeatPump.minSensibleFraction * totalCoolingBtuh;
  return hasLoad(totalCoolingBtuh) && locateCapacity(sensibleBtuh, { minBtuh }) === 'within';
}

export function getHeatPumpCoolingRange(
  loads: SizingLoads,
  compressor: CompressorType,
  isColdWinter: boolean,
): Required<CapacityRange> {
  const range = getTotalCoolingRange(loads, compressor);
  if (!isColdWinter || !isDryCoolingLoad(loads)) return range;
  const coldDryMaxBtuh = loads.totalCoolingBtuh + sizeLimits.coldDryHeatPump.maxAddedBtuh;
  return { ...range, maxBtuh: Math.max(range.maxBtuh, coldDryMaxBtuh) };
}

export function getSensibleCoolingRange(loads: SizingLoads): CapacityRange {
  return { minBtuh: sizeLimits.sensibleCooling.minRatio * loads.sensibleBtuh };
}

export function getLatentCoolingRange(loads: SizingLoads): CapacityRange {
  return { minBtuh: sizeLimits.latentCooling.minRatio * loads.latentBtuh };
}

/** The range of the output of a furnace or boiler. */
export function getHeatingOutputRange(loads: SizingLoads): Required<CapacityRange> {
  const { minRatio, maxRatio } = sizeLimits.furnaceOrBoiler;
  return { minBtuh: minRatio * loads.heatingBtuh, maxBtuh: maxRatio * loads.heatingBtuh };
}
