import type { LoadTotals } from '../calculation/totals';
import { getUnitLabel, toDisplayValue } from '../units/conversions';
import type { UnitSystem } from '../units/quantityKinds';
import { roundToDecimals } from '../units/rounding';

/** Whole numbers in the display unit. `cooling` is `sensible` + `latent`. */
export interface DisplayLoads {
  heating: number;
  sensible: number;
  latent: number;
  cooling: number;
}
export type DisplayLoadColumn = keyof DisplayLoads;

export interface DisplayTotals extends DisplayLoads {
  /** "Btuh" or "W". */
  unit: string;
}

export function createDisplayLoads(
  heating: number,
  sensible: number,
  latent: number,
): DisplayLoads {
  return { heating, sensible, latent, cooling: sensible + latent };
}

/** Returns the totals that every card, panel, table and report shows. */
export function getDisplayTotals(
  totals: Pick<LoadTotals, 'heatingBtuh' | 'sensibleBtuh' | 'latentBtuh'>,
  unitSystem: UnitSystem,
): DisplayTotals {
  const roundLoad = (btuh: number): number =>
    roundToDecimals(toDisplayValue(btuh, 'heatFlow', unitSystem), 0);
  return {
    ...createDisplayLoads(
      roundLoad(totals.heatingBtuh),
      roundLoad(totals.sensibleBtuh),
      roundLoad(totals.latentBtuh),
    ),
    unit: getUnitLabel('heatFlow', unitSystem),
  };
}
