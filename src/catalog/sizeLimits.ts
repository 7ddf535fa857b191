import { nominalSizesMbh } from '../domain/modelNumber';
import type { CompressorType } from '../domain/sizingPlan';

/** Each ratio is capacity ÷ load. docs/sizing-method.md gives the sources. */
export const sizeLimits = {
  totalCooling: {
    minRatio: 0.9,
    maxRatios: {
      singleSpeed: 1.15,
      twoSpeed: 1.2,
      variableSpeed: 1.3,
    } satisfies Record<CompressorType, number>,
  },
  sensibleCooling: { minRatio: 0.9 },
  latentCooling: { minRatio: 1 },
  /** A heat pump where winters are cold may exceed a dry cooling load by `maxAddedBtuh`. */
  coldDryHeatPump: { minSensibleFraction: 0.95, maxAddedBtuh: 15_000 },
  furnaceOrBoiler: { minRatio: 1, maxRatio: 1.4 },
} as const;

const BTUH_PER_MBH = 1000;

/** Ascending. */
export const nominalCoolingSizesBtuh = nominalSizesMbh.map((sizeMbh) => sizeMbh * BTUH_PER_MBH);

/** The inputs in which residential gas furnaces are commonly sold, ascending. */
export const nominalFurnaceInputsBtuh = [30_000, 40_000, 60_000, 80_000, 100_000, 120_000];

export const furnaceEfficienciesPct = { condensing: 96, standard: 80 } as const;
