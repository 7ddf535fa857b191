import { DEFAULT_COMPRESSOR, type EquipmentOption } from '../../domain/sizingPlan';
import {
  getHeatingOutputRange,
  getHeatPumpCoolingRange,
  getLatentCoolingRange,
  getSensibleCoolingRange,
  getTotalCoolingRange,
  locateCapacity,
  type CapacityRange,
  type RangePosition,
} from './capacityRanges';
import {
  calculateHeatPumpBalance,
  calculateOutputBtuh,
  findHeatPumpCurve,
  type HeatPumpBalance,
} from './heatPumpBalance';
import { hasLoad, type SizingLoads } from './sizingLoads';

export type FitSubject =
  'totalCooling' | 'sensibleCooling' | 'latentCooling' | 'heatPumpHeating' | 'heatingOutput';

/** One capacity compared with its load. */
export type Fit = { subject: FitSubject; loadBtuh: number; range: CapacityRange } & (
  { status: RangePosition; capacityBtuh: number } | { status: 'noLoad' | 'notEntered' }
);

export interface SizingBasis {
  /** From `getSizingLoads`, for the option's `isCapacityNetOfBlower`. */
  loads: SizingLoads;
  heatDesignF: number;
  isColdWinter: boolean;
}

export interface OptionEvaluation extends SizingBasis {
  option: EquipmentOption;
  fits: Fit[];
  /** Present for a heat pump that has a heating capacity, in a house that needs heat. */
  balance?: HeatPumpBalance;
}

function createFit(
  subject: FitSubject,
  capacityBtuh: number | undefined,
  loadBtuh: number,
  range: CapacityRange,
): Fit {
  const basis = { subject, loadBtuh, range };
  if (!hasLoad(loadBtuh)) return { ...basis, status: 'noLoad' };
  if (capacityBtuh === undefined) return { ...basis, status: 'notEntered' };
  return { ...basis, status: locateCapacity(capacityBtuh, range), capacityBtuh };
}

function findLatentCapacityBtuh(option: Partial<EquipmentOption>): number | undefined {
  const { totalCoolingBtuh, sensibleCoolingBtuh } = option;
  if (totalCoolingBtuh === undefined || sensibleCoolingBtuh === undefined) return undefined;
  return totalCoolingBtuh - sensibleCoolingBtuh;
}

/** Returns the output of the furnace or boiler: as entered, or else input × efficiency. */
export function findHeatingOutputBtuh(option: Partial<EquipmentOption>): number | undefined {
  const { heatingOutputBtuh, heatingInputBtuh, efficiencyPct } = option;
  if (heatingOutputBtuh !== undefined) return heatingOutputBtuh;
  if (heatingInputBtuh === undefined || efficiencyPct === undefined) return undefined;
  return (heatingInputBtuh * efficiencyPct) / 100;
}

function createCoolingFits(option: EquipmentOption, { loads, isColdWinter }: SizingBasis): Fit[] {
  const { compressor = DEFAULT_COMPRESSOR, totalCoolingBtuh, sensibleCoolingBtuh } = option;
  const totalRange =
    option.coolingKind === 'heatPump'
      ? getHeatPumpCoolingRange(loads, compressor, isColdWinter)
      : getTotalCoolingRange(loads, compressor);
  const sensibleRange = getSensibleCoolingRange(loads);
  const latentRange = getLatentCoolingRange(loads);
  return [
    createFit('totalCooling', totalCoolingBtuh, loads.totalCoolingBtuh, totalRange),
    createFit('sensibleCooling', sensibleCoolingBtuh, loads.sensibleBtuh, sensibleRange),
    createFit('latentCooling', findLatentCapacityBtuh(option), loads.latentBtuh, latentRange),
  ];
}

/** Compares each capacity of `option` with the limits of docs/sizing-method.md. */
export function evaluateOption(option: EquipmentOption, basis: SizingBasis): OptionEvaluation {
  const { loads, heatDesignF } = basis;
  const { heatingBtuh } = loads;
  const curve = findHeatPumpCurve(option);

  const fits = option.coolingKind ? createCoolingFits(option, basis) : [];
  if (option.coolingKind === 'heatPump') {
    const outputBtuh = curve && calculateOutputBtuh(curve, heatDesignF);
    fits.push(createFit('heatPumpHeating', outputBtuh, heatingBtuh, { minBtuh: heatingBtuh }));
  }
  if (option.heatingKind) {
    const outputBtuh = findHeatingOutputBtuh(option);
    fits.push(createFit('heatingOutput', outputBtuh, heatingBtuh, getHeatingOutputRange(loads)));
  }
  const balance = curve && calculateHeatPumpBalance(curve, { heatingBtuh, heatDesignF });
  return { ...basis, option, fits, balance };
}
