import { loadKindLabels } from '../../domain/loadComponentLabels';
import type { LoadKind } from '../../domain/loadComponents';
import type { CalculationMode } from '../../domain/project';
import { formatNumber } from '../../units/formatQuantity';
import { html, type Html, type HtmlContent } from '../html/html';
import { renderTable, type TableRow } from '../html/table';
import type { LineItemText } from '../lineItemText';
import type { RoomRow } from '../roomsTable';
import { renderDetailedName } from './annotations';

/** A room's products have one more factor, and the whole house's locations also name a room. */
const columnWidthsPercent: Record<CalculationMode, { name: number; heating: number }> = {
  room: { name: 33, heating: 32 },
  block: { name: 45, heating: 26 },
};

/** Sets the result in bold without its unit, which the column heading carries. */
function renderCell(item: LineItemText | undefined): HtmlContent {
  if (!item) return undefined;
  const [product, result] = item.arithmetic.split(' = ');
  return html`${result && `${product} =\u00a0`}<b>${formatNumber(item.value, 0)}</b>`;
}

function createItemRow(item: LineItemText, coolingItem?: LineItemText): TableRow {
  const name = renderDetailedName(item.label, [item.location]);
  if (item.load !== 'heating') return { cells: [name, '', renderCell(item)] };
  return { cells: [name, renderCell(item), renderCell(coolingItem)] };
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
  mode: CalculationMode,
): Html {
  const widths = columnWidthsPercent[mode];
  const selectItems = (load: LoadKind): LineItemText[] =>
    items.filter((item) => item.load === load);
  const formatTotal = (load: LoadKind): string => formatNumber(row[load], 0);
  return renderTable(
    [
      { label: `Line items: ${row.name}`, widthPercent: widths.name },
      { label: `Heating, ${unit}`, isNumeric: true, widthPercent: widths.heating },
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
