import type { CalculatedProject } from '../../calculation/calculateProject';
import { getRow } from '../../catalog/getRow';
import type { Project } from '../../domain/project';
import type { Room } from '../../domain/room';
import { formatQuantity } from '../../units/formatQuantity';
import type { UnitSystem } from '../../units/quantityKinds';
import { listExportedLineItems } from '../exportedLineItems';
import { renderNote, renderSection } from '../html/blocks';
import { html, type Html, type HtmlContent } from '../html/html';
import { renderTable } from '../html/table';
import type { LineItemText } from '../lineItemText';
import type { RoomsTable } from '../roomsTable';
import { describeOptionalQuantity, renderDetailedName } from './annotations';
import { renderLineItemTable } from './lineItemTable';
import { renderSurfaceTable } from './surfaceTable';

function renderRoomInputs(project: Project, room: Room, unitSystem: UnitSystem): Html {
  const heading = renderDetailedName(room.name, [
    formatQuantity(room.floorAreaFt2, 'area', unitSystem),
    describeOptionalQuantity('ceiling', room.ceilingHeightFt, 'length', unitSystem),
    describeOptionalQuantity(
      'floor below grade',
      room.floorDepthBelowGradeFt,
      'length',
      unitSystem,
    ),
    describeOptionalQuantity('people', room.people, 'count', unitSystem),
    describeOptionalQuantity('appliances', room.applianceBtuh, 'heatFlow', unitSystem),
  ]);
  const surfaces =
    room.surfaces.length > 0
      ? renderSurfaceTable(project, room, unitSystem)
      : renderNote('No outside surfaces.');
  return html`<div class="unbroken">
    <h3 class="room-heading">${heading}</h3>
    <div class="room-table">${surfaces}</div>
  </div>`;
}

/** Names the factors of each kind of line item once, so that the rooms can show numbers alone. */
function renderFormulaKey(items: readonly LineItemText[]): HtmlContent {
  const labelsByFormula = new Map<string, Set<string>>();
  for (const { formula, label } of items) {
    if (formula)
      labelsByFormula.set(formula, (labelsByFormula.get(formula) ?? new Set<string>()).add(label));
  }
  if (labelsByFormula.size === 0) return undefined;
  const rows = [...labelsByFormula].map(([formula, labels]) => ({
    cells: [[...labels].join(', '), formula],
  }));
  const table = renderTable(
    [{ label: 'Line item', widthPercent: 34 }, { label: 'Factors, in order' }],
    rows,
  );
  return html`<div class="room-table unbroken">${table}</div>`;
}

/** In block mode, the inputs of every room come first and one table of line items follows. */
export function renderRoomDetailSection(
  result: CalculatedProject,
  { rows, totals }: RoomsTable,
  unitSystem: UnitSystem,
): Html {
  const { project } = result;
  const itemsByRow = rows.map((row) => listExportedLineItems(result, row, unitSystem));
  const roomInputs = project.rooms.map((room) => renderRoomInputs(project, room, unitSystem));
  const itemTables = itemsByRow.map((items, index) => {
    const table = renderLineItemTable(items, getRow(rows, index), totals.unit, project.mode);
    return html`<div class="room-table line-items">${table}</div>`;
  });
  // WebKit does not repeat a table's header on the next page, so each room stays on one page.
  const rooms =
    project.mode === 'block'
      ? [roomInputs, itemTables]
      : roomInputs.map(
          (inputs, index) => html`<div class="unbroken">${inputs}${itemTables[index]}</div>`,
        );

  const introduction = renderSection(
    'Surfaces, openings and line items',
    renderFormulaKey(itemsByRow.flat()),
    {
      description:
        'Each load is the sum of its line items, and each line item is the product of its factors. Results are rounded so that every column adds up, which can move one by 1.',
    },
  );
  return html`${introduction}${rooms}`;
}
