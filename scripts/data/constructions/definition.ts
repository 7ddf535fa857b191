import type { Construction } from '../../../src/catalog/constructions';
import { type Assembly, calculateUFactor, type Layer } from './assembly';

export interface Definition extends Construction {
  /** Listed before the other constructions of its category. */
  isCommon?: boolean;
}

/** One choice along an axis of the construction grid, such as a cladding. */
export interface Variant {
  /** Its part of the construction number. */
  code: string;
  label: string;
  layers: Layer[];
}

/** Three decimals, so that the U-factor shown is the one that the calculation uses. */
export function roundUFactor(uFactor: number): number {
  return Number(uFactor.toFixed(3));
}

export function defineAssembly(
  fields: Omit<Definition, 'uFactor'>,
  assembly: Assembly,
): Definition {
  return { ...fields, uFactor: roundUFactor(calculateUFactor(assembly)) };
}

/** Returns every pair of one value from `first` and one from `second`. */
export function combine<First, Second>(
  first: readonly First[],
  second: readonly Second[],
): [First, Second][] {
  return first.flatMap((a) => second.map((b): [First, Second] => [a, b]));
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export interface Insulation {
  cavityR: number;
  foamR: number;
  totalR: number;
  /** "13+5" */
  code: string;
  /** "R-13 + R-5 foam" */
  label: string;
}

export function createInsulation(cavityR: number, foamR = 0): Insulation {
  const labels = [cavityR > 0 && `R-${cavityR}`, foamR > 0 && `R-${foamR} foam`].filter(Boolean);
  return {
    cavityR,
    foamR,
    totalR: cavityR + foamR,
    code: foamR > 0 ? `${cavityR}+${foamR}` : `${cavityR}`,
    label: labels.join(' + ') || 'no insulation',
  };
}

/** Returns every cavity R-value without foam, then again with each further foam R-value. */
export function listInsulations(cavityRValues: number[], foamRValues = [0]): Insulation[] {
  return combine(foamRValues, cavityRValues).map(([foamR, cavityR]) =>
    createInsulation(cavityR, foamR),
  );
}

/** Returns the smallest joist or rafter that holds `cavityR`. */
export function selectJoistSize(cavityR: number): string {
  if (cavityR <= 15) return '2x6';
  if (cavityR <= 22) return '2x8';
  return cavityR <= 30 ? '2x10' : '2x12';
}

export const sprayFoams = [
  { code: 'OC', label: 'open-cell spray foam', materialId: 'foam_open_cell' },
  { code: 'CC', label: 'closed-cell spray foam', materialId: 'foam_closed_cell' },
];

export const lumberDepthsIn = { '2x4': 3.5, '2x6': 5.5, '2x8': 7.25, '2x10': 9.25 };
