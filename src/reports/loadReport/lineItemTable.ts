import { loadKindLabels } from '../../domain/loadComponentLabels';
import type { LoadKind } from '../../domain/loadComponents';
import { formatNumber } from '../../units/formatQuantity';
import type { Html } from '../html/html';
import { renderTable, type TableRow } from '../html/table';
import type { LineItemText } from '../lineItemText';
import type { RoomRow } from '../roomsTable';
import { renderDetailedName } from './annotations';

/** Drops the unit, which the column heading carries, and keeps the result on a line with "=". */
function formatCell(item: LineItemText | undefined): string | undefined {
  return item?.arithmetic.slice(0, item.arithmetic.lastIndexOf(' ')).replace('= ', '=\u00a0');
}

function createItemRow(item: LineItemText, coolingItem?: LineItemText): TableRow {
  const name = renderDetailedName(item.label, [item.location]);
  if (item.load !== 'heating') return { cells: [name, '', formatCell(item)] };
  return { cells: [name, formatCell(item), formatCell(coolingItem)] };
}

/** Puts the heating and sensible items of one source on one row, keeping the order of each list. */
function createPairedRows(
  heatingItems: readonly LineItemText[],
  sensibleItems: readonly LineItemText[],
): TableRow[] {
  const rows: TableRow[] = [];
  const remainingItems = [...sensibleItems];
  for (const item of heatingItems) {
    const matchIndex = remainingItems.findIndex(
      ({ label, location }) => label === item.label && location === item.location,
    );
    const itemsThroughMatch = remainingItems.splice(0, matchIndex + 1);
    const match = itemsThroughMatch.pop();
    rows.push(
      ...itemsThroughMatch.map((unpaired) => createItemRow(unpaired)),
      createItemRow(item, match),
    );
  }
  return [...rows, ...remainingItems.map((unpaired) => createItemRow(unpaired))];
}

/** Renders the arithmetic of `items`, which add up to the loads of `row`. */
export function renderLineItemTable(
  items: readonly LineItemText[],
  row: RoomRow,
  unit: string,
): Html {
  const selectItems = (load: LoadKind): LineItemText[] =>
    items.filter((item) => item.load === load);
  const formatTotal = (load: LoadKind): string => formatNumber(row[load], 0);
  return renderTable(
    [
      { label: `Line items: ${row.name}`, widthPercent: 34 },
      { label: `Heating, ${unit}`, isNumeric: true, widthPercent: 30.5 },
      { label: `Cooling, ${unit}`, isNumeric: true },
    ],
    [
      ...createPairedRows(selectItems('heating'), selectItems('sensible')),
      {
        cells: ['Heating and sensible cooling', formatTotal('heating'), formatTotal('sensible')],
        kind: 'total',
      },
      ...selectItems('latent').map((item) => createItemRow(item)),
      { cells: [loadKindLabels.latent.label, '', formatTotal('latent')], kind: 'total' },
    ],
  );
}
