import type { LoadResult } from '../calculation/calculateLoads';
import { getRow } from '../catalog/getRow';
import { loadComponentLabels, opaqueGroupLabel } from '../domain/loadComponentLabels';
import {
  loadKinds,
  opaqueComponents,
  type LoadComponent,
  type LoadKind,
} from '../domain/loadComponents';
import type { OptionLabel } from '../domain/optionLabel';
import type { UnitSystem } from '../units/quantityKinds';
import { sumValues } from '../units/rounding';
import { roundLoadRows } from './displayRounding';
import { getDisplayTotals, type DisplayLoads, type DisplayTotals } from './displayTotals';

export type BreakdownRowId = LoadComponent | 'opaque';

export interface BreakdownRow extends OptionLabel, DisplayLoads {
  id: BreakdownRowId;
  /** The opaque components that have a load; empty for every other row. */
  parts: BreakdownRow[];
}

export interface BreakdownTable {
  rows: BreakdownRow[];
  totals: DisplayTotals;
}

const permanentRowIds: readonly BreakdownRowId[] = [
  'opaque',
  'windows',
  'skylights',
  'infiltration',
  'ventilation',
  'internal',
  'ducts',
];
const optionalRowIds: readonly BreakdownRowId[] = ['aedExcursion', 'blower', 'adjustment'];

/** Returns the block's loads by component. Parts add up to their row, and rows to the totals. */
export function createBreakdownTable(loads: LoadResult, unitSystem: UnitSystem): BreakdownTable {
  function getBtuh(id: BreakdownRowId, load: LoadKind): number {
    if (id === 'opaque') return sumValues(opaqueComponents.map((part) => getBtuh(part, load)));
    // Adjustments that only move latent load between rooms cancel in the block.
    if (id === 'adjustment') return load === 'latent' ? loads.raisedLatentBtuh : 0;
    return loads.components[load][id];
  }

  const hasLoad = (id: BreakdownRowId): boolean =>
    loadKinds.some((load) => getBtuh(id, load) !== 0);

  function createRows(ids: readonly BreakdownRowId[], total: DisplayLoads): BreakdownRow[] {
    return roundLoadRows(ids, getBtuh, total, unitSystem).map((rowLoads, index) => {
      const id = getRow(ids, index);
      if (id !== 'opaque') return { id, ...loadComponentLabels[id], ...rowLoads, parts: [] };
      const parts = createRows(opaqueComponents.filter(hasLoad), rowLoads);
      return { id, ...opaqueGroupLabel, ...rowLoads, parts };
    });
  }

  const totals = getDisplayTotals(loads.totals, unitSystem);
  return {
    rows: createRows([...permanentRowIds, ...optionalRowIds.filter(hasLoad)], totals),
    totals,
  };
}

/** Returns `rows` with the opaque row replaced by its parts, so that each is one component. */
export function listComponentRows(rows: readonly BreakdownRow[]): BreakdownRow[] {
  return rows.flatMap((row) => (row.id === 'opaque' ? row.parts : [row]));
}
