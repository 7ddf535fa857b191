import { calculateLoads, type LoadResult } from './calculateLoads';
import type { HouseInput, LoadInput } from './loadInput';

/** The load with an option less the load without it. */
export interface LoadEffect {
  heatingBtuh: number;
  /** Sensible and latent together. */
  coolingBtuh: number;
}

function recalculate(input: LoadInput, changes: Partial<HouseInput>): LoadResult {
  return calculateLoads({ ...input, project: { ...input.project, ...changes } });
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
    ? subtractLoads(recalculate(input, { elevationFt }), loads)
    : subtractLoads(loads, recalculate(input, { elevationFt: undefined }));
}

/** `loads` is the result for `input`. The effect is the excursion and the duct loss on it. */
export function calculateGlassPeakEffect(input: LoadInput, loads: LoadResult): LoadEffect {
  return input.project.includeAedExcursion
    ? subtractLoads(loads, recalculate(input, { includeAedExcursion: false }))
    : subtractLoads(recalculate(input, { includeAedExcursion: true }), loads);
}
