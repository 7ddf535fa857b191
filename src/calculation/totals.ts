import type { LoadComponent, LoadKind } from '../domain/loadComponents';
import { BTUH_PER_TON } from '../units/conversions';
import type { DesignBasis } from './designBasis';
import type { LineItem } from './lineItem';
import type { LoadInput } from './loadInput';

/** Btuh per CFM·°F of supply air at sea level. */
export const SUPPLY_AIR_FACTOR = 1.08;
/** Suits a furnace. */
export const DEFAULT_HEATING_SUPPLY_DELTA_F = 50;

/** Btuh for each load and component. */
export type ComponentLoads = Record<LoadKind, Record<LoadComponent, number>>;

export interface LoadTotals {
  heatingBtuh: number;
  sensibleBtuh: number;
  latentBtuh: number;
  coolingTotalBtuh: number;
  tons: number;
  coolingCfm: number;
  heatingCfm: number;
}

export interface Checksums {
  heatingBtuhPerFt2: number;
  coolingBtuhPerFt2: number;
  /** Absent when there is no cooling load. */
  ft2PerTon?: number;
}

function createZeroComponents(): Record<LoadComponent, number> {
  return {
    walls: 0,
    doors: 0,
    ceilings: 0,
    roofs: 0,
    floors: 0,
    windows: 0,
    skylights: 0,
    infiltration: 0,
    ventilation: 0,
    internal: 0,
    aedExcursion: 0,
    ducts: 0,
    blower: 0,
    adjustment: 0,
  };
}

export function sumComponents(lineItems: readonly LineItem[]): ComponentLoads {
  const components = {
    heating: createZeroComponents(),
    sensible: createZeroComponents(),
    latent: createZeroComponents(),
  };
  for (const { load, component, btuh } of lineItems) components[load][component] += btuh;
  return components;
}

/** Airflow is proportional to load, so the same formulas serve a room and the block. */
export function calculateTotals(
  { heating, sensible, latent }: Record<LoadKind, number>,
  { settings, project }: LoadInput,
  basis: DesignBasis,
): LoadTotals {
  const airFactor = SUPPLY_AIR_FACTOR * basis.altitudeFactor;
  const heatingSupplyDeltaF = project.heatingSupplyDeltaF ?? DEFAULT_HEATING_SUPPLY_DELTA_F;
  return {
    heatingBtuh: heating,
    sensibleBtuh: sensible,
    latentBtuh: latent,
    coolingTotalBtuh: sensible + latent,
    tons: (sensible + latent) / BTUH_PER_TON,
    coolingCfm: sensible / (airFactor * settings.supplyDeltaF),
    heatingCfm: heating / (airFactor * heatingSupplyDeltaF),
  };
}

export function calculateChecksums(totals: LoadTotals, floorAreaFt2: number): Checksums {
  return {
    heatingBtuhPerFt2: totals.heatingBtuh / floorAreaFt2,
    coolingBtuhPerFt2: totals.coolingTotalBtuh / floorAreaFt2,
    ft2PerTon: totals.tons > 0 ? floorAreaFt2 / totals.tons : undefined,
  };
}
