import { html, type Html, type HtmlContent } from './html';

/** About half a page of one-line rows, so that every page of a long table has a header. */
const HEADER_INTERVAL_ROW_COUNT = 20;

export interface TableColumn {
  label: HtmlContent;
  /** Aligns the column to the right and keeps each value on one line. */
  isNumeric?: boolean;
  widthPercent?: number;
}

export interface TableRow {
  /** The first cell is the row's header. A `group` row has that cell only. */
  cells: readonly HtmlContent[];
  /** `part` is indented under the row that it details, and `group` titles the rows below it. */
  kind?: 'part' | 'group' | 'total';
}

function renderColumnHeader({ label, isNumeric, widthPercent }: TableColumn): Html {
  const style = widthPercent !== undefined && html` style="width:${widthPercent}%"`;
  return html`<th scope="col" class="${isNumeric ? 'numeric' : ''}" ${style}>${label}</th>`;
}

function renderRow({ cells, kind }: TableRow, columns: readonly TableColumn[]): Html {
  const [header, ...values] = cells;
  const headerCell =
    kind === 'group'
      ? html`<th scope="row" colspan="${columns.length}">${header}</th>`
      : html`<th scope="row">${header}</th>`;
  const valueCells = values.map((value, index) =>
    columns[index + 1]?.isNumeric
      ? html`<td class="numeric">${value}</td>`
      : html`<td>${value}</td>`,
  );
  return html`<tr class="${kind}">
    ${headerCell}${valueCells}
  </tr>`;
}

/**
 * Rows are never split between pages, and the table scrolls sideways on a narrow screen. WebKit
 * does not repeat `thead` on later pages, so a long table holds copies that only WebKit prints.
 */
export function renderTable(columns: readonly TableColumn[], rows: readonly TableRow[]): Html {
  const headers = columns.map(renderColumnHeader);
  const bodyRows = rows.map((row, index) => [
    index > 0 &&
      index % HEADER_INTERVAL_ROW_COUNT === 0 &&
      row.kind !== 'total' &&
      html`<tr class="header-copy" hidden>
        ${headers}
      </tr>`,
    renderRow(row, columns),
  ]);
  return html`<div class="table-frame">
    <table>
      <thead>
        <tr>
          ${headers}
        </tr>
      </thead>
      <tbody>
        ${bodyRows}
      </tbody>
    </table>
  </div>`;
}
