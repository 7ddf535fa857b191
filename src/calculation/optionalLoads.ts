import { calculateLoads, type LoadResult } from './calculateLoads';
import type { LoadInput } from './loadInput';

/** The load with an option less the load without it. */
export interface LoadEffect {
  heatingBtuh: number;
  /** Sensible and latent together. */
  coolingBtuh: number;
}

function calculateAtElevation(input: LoadInput, elevationFt: number | undefined): LoadResult {
  return calculateLoads({ ...input, project: { ...input.project, elevationFt } });
}

function subtractLoads(included: LoadResult, excluded: LoadResult): LoadEffect {
  return {
    heatingBtuh: included.totals.heatingBtuh - excluded.totals.heatingBtuh,
    coolingBtuh: included.totals.coolingTotalBtuh - excluded.totals.coolingTotalBtuh,
  };
}

/** `loads` is the result for `input`, with or without the correction for `elevationFt`. */
export function calculateAltitudeEffect(
  input: LoadInput,
  loads: LoadResult,
  elevationFt: number,
): LoadEffect {
  return input.project.elevationFt === undefined
    ? subtractLoads(calculateAtElevation(input, elevationFt), loads)
    : subtractLoads(loads, calculateAtElevation(input, undefined));
}

/** The effect is the excursion and the duct loss on it, whether or not `loads` includes them. */
export function calculateGlassPeakEffect({ glassCurve, ductLosses }: LoadResult): LoadEffect {
  const ductFraction = ductLosses.sensible.value / 100;
  return { heatingBtuh: 0, coolingBtuh: glassCurve.excursionBtuh * (1 + ductFraction) };
}
