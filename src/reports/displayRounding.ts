import { getRow } from '../catalog/getRow';
import type { LoadKind } from '../domain/loadComponents';
import { toDisplayValue } from '../units/conversions';
import type { UnitSystem } from '../units/quantityKinds';
import { roundPreservingSum } from '../units/rounding';
import { createDisplayLoads, type DisplayLoads } from './displayTotals';

/** Converts `valuesBtuh` to whole display units that add up to `displayedTotal`. */
export function roundHeatFlows(
  valuesBtuh: readonly number[],
  displayedTotal: number,
  unitSystem: UnitSystem,
): number[] {
  const values = valuesBtuh.map((btuh) => toDisplayValue(btuh, 'heatFlow', unitSystem));
  return roundPreservingSum(values, displayedTotal);
}

/** Returns the displayed loads of each of `parts`, so that every column adds up to `total`. */
export function roundLoadRows<Part>(
  parts: readonly Part[],
  getBtuh: (part: Part, load: LoadKind) => number,
  total: DisplayLoads,
  unitSystem: UnitSystem,
): DisplayLoads[] {
  const roundColumn = (load: LoadKind): number[] =>
    roundHeatFlows(
      parts.map((part) => getBtuh(part, load)),
      total[load],
      unitSystem,
    );
  const sensible = roundColumn('sensible');
  const latent = roundColumn('latent');
  return roundColumn('heating').map((heating, index) =>
    createDisplayLoads(heating, getRow(sensible, index), getRow(latent, index)),
  );
}
