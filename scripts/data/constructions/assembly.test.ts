import path from 'node:path';

import { z } from 'zod';

import { numberCell, readCsvTable } from '../readSourceTable';
import { calculateUFactor, createLayer, type Layer } from './assembly';

/** A term is a material id, `id*inches`, or `R:value`. */
function parseLayer(term: string): Layer {
  if (term.startsWith('R:')) return Number(term.slice(2));
  const [materialId = '', thicknessIn] = term.split('*');
  return thicknessIn === undefined ? materialId : createLayer(materialId, Number(thicknessIn));
}

const layersCell = z
  .string()
  .transform((terms) => terms.split(' + ').map(parseLayer))
  .default([]);

const rowSchema = z.object({
  family: z.string(),
  /** `exact`: the source states every layer. `check`: ordinary ones are assumed. `loose`: more are. */
  comparison: z.enum(['exact', 'check', 'loose']),
  series: layersCell,
  framingFraction: z.string().optional(),
  framingPath: layersCell,
  cavityPath: layersCell,
  /** The result of the same layers in an independent calculation. */
  recipeUFactor: numberCell,
  publishedUFactor: numberCell,
});

const fixturePath = path.join(__dirname, '../../../test/fixtures/published-assemblies.csv');
const assemblies = readCsvTable(fixturePath, rowSchema).map((row) => {
  const { series, framingFraction: fractionId, framingPath, cavityPath } = row;
  const framing = fractionId ? { fractionId, framingPath, cavityPath } : undefined;
  const uFactor = calculateUFactor({ series, framing });
  return { ...row, uFactor, errorPct: 100 * Math.abs(uFactor / row.publishedUFactor - 1) };
});

const checkRows = assemblies.filter((row) => row.comparison === 'check');
const checkFamilies = [...new Set(checkRows.map((row) => row.family))];
const strictFamilies = [
  'woodWall',
  'woodWallFoam',
  'kneeOrPartitionWall',
  'atticCeiling',
  'icfWall',
];

function listErrorsPct(family: string): number[] {
  return checkRows.filter((row) => row.family === family).map((row) => row.errorPct);
}

function getMedian(values: number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)]! + sorted[Math.ceil(middle)]!) / 2;
}

describe('calculateUFactor', () => {
  it('reproduces the independent calculation of all 465 assemblies within 0.0001', () => {
    const matches = assemblies.filter((row) => Math.abs(row.uFactor - row.recipeUFactor) <= 0.0001);
    expect(matches).toHaveLength(465);
  });

  it('is within 3% of all 12 published assemblies that state every layer', () => {
    const matches = assemblies.filter((row) => row.comparison === 'exact' && row.errorPct <= 3);
    expect(matches).toHaveLength(12);
  });

  it.each(
    checkFamilies.map((family) => [strictFamilies.includes(family) ? 10 : 20, family] as const),
  )('is within %i percent of every published %s', (tolerancePct, family) => {
    expect(Math.max(...listErrorsPct(family))).toBeLessThanOrEqual(tolerancePct);
  });

  it.each(checkFamilies)('has a median error of at most 8 percent for %s', (family) => {
    expect(getMedian(listErrorsPct(family))).toBeLessThanOrEqual(8);
  });

  it('rejects a material that lacks the property that its layer needs', () => {
    expect(() => calculateUFactor({ series: ['brick'] })).toThrow('no rValue for id brick');
  });
});
