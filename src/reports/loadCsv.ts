import { unparse } from 'papaparse';

import type { CalculatedProject } from '../calculation/calculateProject';
import { loadKindLabels } from '../domain/loadComponentLabels';
import type { UnitSystem } from '../units/quantityKinds';
import { listExportedLineItems } from './exportedLineItems';
import { createExportedRoomsTable, createRoomsGrid } from './roomsGrid';

type Cell = string | number;

/** Excel reads a CSV as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = '\ufeff';
/** Papa Parse's own pattern misses a formula that contains a line break. */
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

/** Text that starts as a formula does gets a leading apostrophe. Numbers never do. */
function serializeCsv(fields: string[], data: Cell[][]): string {
  return BYTE_ORDER_MARK + unparse({ fields, data }, { escapeFormulae: FORMULA_PREFIX });
}

/** Converts displayed text such as "−1,200.5" to the number with the same digits. */
function toNumericCell(text: string): Cell {
  return text === '' ? '' : Number(text.replace(/,/g, '').replace('−', '-'));
}

/** Returns the Rooms table with its total row. */
export function createRoomsCsv(result: CalculatedProject, unitSystem: UnitSystem): string {
  const roomsTable = createExportedRoomsTable(result, unitSystem);
  const { columns, rows } = createRoomsGrid(roomsTable, result.project.mode, unitSystem);
  return serializeCsv(
    ['Room', ...columns.map(({ label, unit }) => `${label} (${unit})`)],
    rows.map(({ name, values }) => [name, ...values.map(toNumericCell)]),
  );
}

/** Returns one row per line item. The values of a room and load add up to its Rooms figure. */
export function createLineItemsCsv(result: CalculatedProject, unitSystem: UnitSystem): string {
  const { rows, totals } = createExportedRoomsTable(result, unitSystem);
  return serializeCsv(
    ['Room', 'Load', 'Item', 'Location', 'Formula', 'Arithmetic', `Value (${totals.unit})`],
    rows.flatMap((row) =>
      listExportedLineItems(result, row, unitSystem).map((item) => [
        row.name,
        loadKindLabels[item.load].label,
        item.label,
        item.location,
        item.formula,
        item.arithmetic,
        item.value,
      ]),
    ),
  );
}
