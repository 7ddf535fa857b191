import type { CalculatedProject } from '../../calculation/calculateProject';
import { formatNumber } from '../../units/formatQuantity';
import type { UnitSystem } from '../../units/quantityKinds';
import { explainAirflow } from '../airflowText';
import { createBreakdownTable } from '../breakdownTable';
import type { DisplayLoads } from '../displayTotals';
import { figureColumns, loadColumns } from '../figureColumns';
import { renderNote, renderSection } from '../html/blocks';
import type { Html } from '../html/html';
import { renderTable, type TableRow } from '../html/table';
import { hasNegativeLatent, negativeLatentNotes } from '../negativeLatentNotes';
import { createRoomsGrid } from '../roomsGrid';
import type { RoomsTable } from '../roomsTable';
import { renderTableNote, renderUnitHeading } from './annotations';

/** A Rooms table with more rows starts where it falls instead of on a page of its own. */
const MAX_UNBROKEN_ROOM_COUNT = 20;

export function renderBreakdownSection({ loads }: CalculatedProject, unitSystem: UnitSystem): Html {
  const { rows, totals } = createBreakdownTable(loads, unitSystem);
  const createRow = (label: string, figures: DisplayLoads, kind?: TableRow['kind']): TableRow => ({
    cells: [label, ...loadColumns.map((column) => formatNumber(figures[column], 0))],
    kind,
  });
  const columns = loadColumns.map((column) => ({
    label: renderUnitHeading(figureColumns[column].label, totals.unit, figureColumns[column].color),
    isNumeric: true,
    widthPercent: 17,
  }));
  const componentRows = rows.flatMap((row) => [
    createRow(row.label, row),
    ...row.parts.map((part) => createRow(part.label, part, 'part')),
  ]);
  return renderSection('Breakdown by component', [
    renderTable(
      [{ label: 'Component' }, ...columns],
      [...componentRows, createRow('Total', totals, 'total')],
    ),
    hasNegativeLatent(loads.components) && renderTableNote(negativeLatentNotes.table),
  ]);
}

export function renderRoomsSection(
  result: CalculatedProject,
  roomsTable: RoomsTable,
  unitSystem: UnitSystem,
): Html {
  const { columns, rows } = createRoomsGrid(roomsTable, result.project.mode, unitSystem);
  const table = renderTable(
    [
      { label: 'Room', widthPercent: 26 },
      ...columns.map(({ label, unit, color }) => ({
        label: renderUnitHeading(label, unit, color),
        isNumeric: true,
        widthPercent: label === figureColumns.glassPeak.label ? 11 : 9,
      })),
    ],
    rows.map(({ name, values }, index) => ({
      cells: [name, ...values],
      kind: index === rows.length - 1 ? 'total' : undefined,
    })),
  );
  const airflowNotes = (['heatingAirflow', 'coolingAirflow'] as const).map((column) => {
    const { formula, arithmetic } = explainAirflow(result, roomsTable.totals, column, unitSystem);
    return renderNote(`${figureColumns[column].label} = ${formula}: ${arithmetic}`);
  });
  const glassPeakNote =
    result.project.mode === 'room' &&
    renderNote('A room’s own glass peak is for zoned systems, and is not part of any total.');
  return renderSection(
    'Rooms and airflow',
    [table, renderTableNote([airflowNotes, glassPeakNote])],
    {
      isLong: rows.length > MAX_UNBROKEN_ROOM_COUNT,
    },
  );
}
