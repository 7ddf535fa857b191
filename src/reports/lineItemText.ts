import type { LoadResult } from '../calculation/calculateLoads';
import type { CalculatedProject } from '../calculation/calculateProject';
import { createFactor, type LineItem } from '../calculation/lineItem';
import { getRow } from '../catalog/getRow';
import { loadComponents, type LoadKind } from '../domain/loadComponents';
import { findRecord } from '../domain/records';
import type { UnitSystem } from '../units/quantityKinds';
import { sumValues } from '../units/rounding';
import { formatArithmetic } from './arithmeticText';
import { listComponentRows, type BreakdownRow } from './breakdownTable';
import { roundHeatFlows } from './displayRounding';
import type { DisplayLoadColumn } from './displayTotals';
import { createLocationDescriber, describeFormula, getLineItemLabel } from './lineItemLabels';
import type { RoomRow } from './roomsTable';

export interface LineItemText {
  load: LoadKind;
  /** "Walls", "Sun through glass", "People". */
  label: string;
  /** "Kitchen · North · Brick wall"; empty for a whole-house load. */
  location: string;
  /** "U-factor × net area × temperature difference"; empty when nothing is multiplied. */
  formula: string;
  /** "0.081 × 909 ft² × 39°F = 2,872 Btuh". */
  arithmetic: string;
  /** The whole number that ends `arithmetic`. */
  value: number;
}

function getColumnLoads(column: DisplayLoadColumn): LoadKind[] {
  return column === 'cooling' ? ['sensible', 'latent'] : [column];
}

function describeItems(
  items: readonly LineItem[],
  displayedTotal: number,
  describeLocation: (item: LineItem) => string,
  unitSystem: UnitSystem,
): LineItemText[] {
  const valuesBtuh = items.map((item) => item.btuh);
  return roundHeatFlows(valuesBtuh, displayedTotal, unitSystem).map((value, index) => {
    const item = getRow(items, index);
    return {
      load: item.load,
      label: getLineItemLabel(item),
      location: describeLocation(item),
      formula: describeFormula(item),
      arithmetic: formatArithmetic(item.factors, value, unitSystem),
      value,
    };
  });
}

/** Joins the rooms' shares of each whole-house load back into the one product that they split. */
function mergeRoomShares(items: readonly LineItem[]): LineItem[] {
  const terms = [...new Set(items.map((item) => item.term))];
  return terms.map((term) => {
    const shares = items.filter((item) => item.term === term);
    const first = getRow(shares, 0);
    const factors = first.factors.filter((factor) => factor.kind !== 'roomShare');
    return { ...first, factors, btuh: sumValues(shares.map((share) => share.btuh)) };
  });
}

function selectBlockItems(loads: LoadResult, row: BreakdownRow, load: LoadKind): LineItem[] {
  const items = loads.lineItems.filter((item) => item.component === row.id && item.load === load);
  const [first] = items;
  if (!first || first.surfaceId !== undefined) return items;
  if (row.id !== 'adjustment') return mergeRoomShares(items);
  const btuh = loads.raisedLatentBtuh;
  return [{ ...first, term: 'raisedToZero', factors: [createFactor('heatFlow', btuh)], btuh }];
}

/**
 * Returns the line items behind `column` of Breakdown `rows`; their values add up to those figures.
 * Pass one row for its figure, or all rows of the table for the total.
 */
export function explainBreakdownFigure(
  result: CalculatedProject,
  rows: readonly BreakdownRow[],
  column: DisplayLoadColumn,
  unitSystem: UnitSystem,
): LineItemText[] {
  const describeLocation = createLocationDescriber(result.project, result.project.rooms);
  const componentRows = listComponentRows(rows);
  return getColumnLoads(column).flatMap((load) =>
    componentRows.flatMap((row) =>
      describeItems(
        selectBlockItems(result.loads, row, load),
        row[load],
        describeLocation,
        unitSystem,
      ),
    ),
  );
}

/** Returns the line items behind `column` of a Rooms row; their values add up to that figure. */
export function explainRoomFigure(
  result: CalculatedProject,
  row: RoomRow,
  column: DisplayLoadColumn,
  unitSystem: UnitSystem,
): LineItemText[] {
  const room = findRecord(result.project.rooms, row.id);
  const roomLoads = findRecord(result.loads.rooms, row.id);
  if (!room || !roomLoads) {
    throw new RangeError(`row.id must name a room of the result, received ${row.id}`);
  }
  const describeLocation = createLocationDescriber(result.project, [room]);
  return getColumnLoads(column).flatMap((load) => {
    const items = loadComponents.flatMap((component) =>
      roomLoads.lineItems.filter((item) => item.component === component && item.load === load),
    );
    return describeItems(items, row[load], describeLocation, unitSystem);
  });
}
