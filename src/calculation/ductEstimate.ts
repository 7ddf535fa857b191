import { getLoadTables } from '../catalog/loadTables';
import type { LoadKind } from '../domain/loadComponents';
import type { Ducts } from '../domain/systemInputs';
import type { Climate } from './loadInput';
import { interpolate } from './numeric';

export interface DuctEstimate {
  heatingPct: number;
  sensiblePct: number;
  /** An amount, because return leaks draw in moist air whatever the rest of the load is. */
  latentBtuh: number;
}

/**
 * Estimates duct loads by Manual J Table 7. The tables cover and 1,000 to 3,000 ft²
 * of served floor area; outside them the end values hold.
 */
export function estimateDuctLoads(
  ducts: Ducts,
  climate: Climate,
  totalFloorAreaFt2: number,
): DuctEstimate {
  const { floorAreasFt2, rValues, conditions, byLocation } = getLoadTables().ducts;
  const table = byLocation[ducts.location];
  const corrections = table.corrections[ducts.sealing];

  const readAtArea = (values: readonly number[]): number =>
    interpolate(floorAreasFt2, values, ducts.servedFloorAreaFt2 ?? totalFloorAreaFt2);
  const readCorrection = (name: keyof typeof corrections): number =>
    interpolate(rValues, corrections[name], ducts.rValue);
  const readBaseLoad = (load: LoadKind, condition: number): number =>
    readAtArea(
      table.baseLoads[load].map((values) => interpolate(conditions[load], values, condition)),
    );

  let areaFactor = ducts.exposedFraction ?? 1;
  let latentAreaFactor = areaFactor;
  if (ducts.supplyAreaFt2 !== undefined && ducts.returnAreaFt2 !== undefined) {
    const supplyRatio = ducts.supplyAreaFt2 / readAtArea(table.supplyAreasFt2);
    const returnRatio = ducts.returnAreaFt2 / readAtArea(table.returnAreasFt2);
    areaFactor =
      readCorrection('supplyWeight') * supplyRatio + readCorrection('returnWeight') * returnRatio;
    latentAreaFactor = returnRatio;
  }

  const heatingCorrection = readCorrection('heatingInsulation') * readCorrection('heatingLeakage');
  const sensibleCorrection =
    readCorrection('sensibleInsulation') * readCorrection('sensibleLeakage');
  return {
    heatingPct: 100 * readBaseLoad('heating', climate.heatDesignF) * heatingCorrection * areaFactor,
    sensiblePct:
      100 * readBaseLoad('sensible', climate.coolDesignF) * sensibleCorrection * areaFactor,
    latentBtuh:
      readBaseLoad('latent', climate.grainsDiff) *
      readCorrection('latentLeakage') *
      latentAreaFactor,
  };
}
