import type { CltdGroup, EnvelopeCategory } from '../domain/envelopeType';
import type { GlassClass } from '../domain/glazingType';
import type { LoadTables } from './loadTablesSchema';

const defaultCltdGroups: Record<EnvelopeCategory, CltdGroup> = {
  wall: 'wallE',
  roof: 'roofR21Dark',
  ceiling: 'attic130',
  floor: 'floorExposed',
  door: 'door',
};

let cachedTables: LoadTables | undefined;

/** Returns the bundled tables, loading them on first use. */
export function getLoadTables(): LoadTables {
  cachedTables ??= require('../../assets/data/load-tables.json') as LoadTables;
  return cachedTables;
}

/** Returns the cooling group of an envelope type that names none. */
export function getDefaultCltdGroup(category: EnvelopeCategory): CltdGroup {
  return defaultCltdGroups[category];
}

/** Estimates the class of glass from the two figures on its label. */
export function estimateGlassClass(uFactor: number, shgc: number): GlassClass {
  const match = getLoadTables().glassClasses.find(
    (row) => uFactor >= row.minUFactor && shgc >= row.minShgc,
  );
  if (!match) {
    throw new RangeError(`uFactor and shgc must be >= 0, received ${uFactor} and ${shgc}`);
  }
  return match.glassClass;
}
