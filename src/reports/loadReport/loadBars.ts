import type { LoadResult } from '../../calculation/calculateLoads';
import { createRoomBars } from '../../charts/roomBars';
import { lightColors as colors } from '../../theme/colors';
import { formatNumber } from '../../units/formatQuantity';
import type { UnitSystem } from '../../units/quantityKinds';
import { roundToDecimals } from '../../units/rounding';
import { createBreakdownTable, listComponentRows } from '../breakdownTable';
import { figureColumns } from '../figureColumns';
import { html, type Html } from '../html/html';
import { renderTable, type TableRow } from '../html/table';
import type { RoomsTable } from '../roomsTable';

/** Loads to draw as two bars each, with one more figure at the end of the row. */
export interface LoadBarTable {
  subject: 'Room' | 'Source';
  unit: string;
  figureLabel: string;
  rows: { name: string; heating: number; sensible: number; figure: number }[];
}

export function createRoomBarTable({ rows, totals, airflowUnit }: RoomsTable): LoadBarTable {
  return {
    subject: 'Room',
    unit: totals.unit,
    figureLabel: `Cooling ${airflowUnit}`,
    rows: rows.map((row) => ({ ...row, figure: row.coolingAirflow })),
  };
}

export function createSourceBarTable(loads: LoadResult, unitSystem: UnitSystem): LoadBarTable {
  const { rows, totals } = createBreakdownTable(loads, unitSystem);
  return {
    subject: 'Source',
    unit: totals.unit,
    figureLabel: `${figureColumns.latent.shortLabel}, ${totals.unit}`,
    rows: listComponentRows(rows)
      .filter((row) => row.heating !== 0 || row.cooling !== 0)
      .map((row) => ({ ...row, name: row.label, figure: row.latent })),
  };
}

function renderBarCell(load: number, fraction: number, color: string): Html {
  const style = `width:${roundToDecimals(100 * fraction, 1)}%;background:${color}`;
  return html`<div class="bar-cell">
    <div class="track"><div class="bar" style="${style}"></div></div>
    <b>${formatNumber(load, 0)}</b>
  </div>`;
}

/** Renders the `maxBarCount` rows with the largest loads, one line each. */
export function renderLoadBars(
  { subject, unit, figureLabel, rows }: LoadBarTable,
  maxBarCount: number,
): Html {
  const tableRows = createRoomBars(rows, maxBarCount).map(({ room: row, fractions }): TableRow => ({
    cells: [
      row.name,
      renderBarCell(row.heating, fractions.heating, colors.heatingGraphic),
      renderBarCell(row.sensible, fractions.sensible, colors.coolingGraphic),
      html`<b>${formatNumber(row.figure, 0)}</b>`,
    ],
  }));
  const columns = [
    { label: html`<span class="overline">${subject}</span>`, widthPercent: 26 },
    {
      label: html`<span class="heating">${figureColumns.heating.label}, ${unit}</span>`,
      widthPercent: 29.5,
    },
    {
      label: html`<span class="cooling">${figureColumns.sensible.label}, ${unit}</span>`,
      widthPercent: 31.5,
    },
    { label: figureLabel, isNumeric: true },
  ];
  return html`<div class="load-bars">${renderTable(columns, tableRows)}</div>`;
}
