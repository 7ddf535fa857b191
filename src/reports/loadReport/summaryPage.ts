import type { CalculatedProject } from '../../calculation/calculateProject';
import { describeDraftReason } from '../../calculation/draftReasonText';
import { formatCityName } from '../../catalog/cities';
import { createRoomBars } from '../../charts/roomBars';
import { orientationLabels } from '../../domain/orientation';
import { getPeopleCount } from '../../domain/project';
import { lightColors as colors } from '../../theme/colors';
import { formatCount } from '../../units/formatCount';
import { formatNumber, formatQuantity } from '../../units/formatQuantity';
import type { UnitSystem } from '../../units/quantityKinds';
import { roundToDecimals } from '../../units/rounding';
import { createAssumptionRows } from '../assumptionRows';
import { createChecksumRows } from '../checksumRows';
import { figureColumns } from '../figureColumns';
import { renderColumns, renderNotice, renderTiles, renderTitle, type Fact } from '../html/blocks';
import { html, type Html, type HtmlContent } from '../html/html';
import { renderTable, type TableRow } from '../html/table';
import type { RoomsTable } from '../roomsTable';
import { renderDonutFigure } from './donutFigure';
import { renderKeyFigures } from './keyFigures';
import { USER_ENTERED_NOTE } from './annotations';

/** As many as fit on page 1 of Letter paper. A draft's notice takes the space of three. */
const maxBarCounts = { final: 12, draft: 9 };

function renderDraftNotice(
  { draftReasons }: CalculatedProject,
  unitSystem: UnitSystem,
): HtmlContent {
  if (draftReasons.length === 0) return undefined;
  const titles = draftReasons.map((reason) => describeDraftReason(reason, unitSystem).title);
  return renderNotice(
    'warning',
    'Draft: do not size equipment from these loads',
    `Still open: ${titles.join(' · ')}`,
  );
}

function createConditionTiles(
  { conditions }: CalculatedProject,
  { totals, airflowUnit }: RoomsTable,
  unitSystem: UnitSystem,
): Fact[] {
  const formatTemperatures = (...temperaturesF: number[]): string =>
    temperaturesF.map((value) => formatQuantity(value, 'temperature', unitSystem)).join(' / ');
  const getNote = (isUserEntered: boolean): HtmlContent => isUserEntered && USER_ENTERED_NOTE;
  return [
    {
      label: 'Winter, out / in',
      value: formatTemperatures(conditions.heatDesignF, conditions.indoorHeatF),
      note: getNote(conditions.isUserEntered.heatDesignF),
    },
    {
      label: 'Summer, out / in',
      value: formatTemperatures(conditions.coolDesignF, conditions.indoorCoolF),
      note: getNote(conditions.isUserEntered.coolDesignF),
    },
    { label: 'Heating airflow', value: `${formatNumber(totals.heatingAirflow, 0)} ${airflowUnit}` },
    { label: 'Cooling airflow', value: `${formatNumber(totals.coolingAirflow, 0)} ${airflowUnit}` },
  ];
}

function renderBarCell(load: number, fraction: number, color: string): Html {
  const style = `width:${roundToDecimals(100 * fraction, 1)}%;background:${color}`;
  return html`<div class="bar-cell">
    <div class="track"><div class="bar" style="${style}"></div></div>
    <b>${formatNumber(load, 0)}</b>
  </div>`;
}

function renderRoomLoads({ rows, totals, airflowUnit }: RoomsTable, maxBarCount: number): Html {
  const tableRows = createRoomBars(rows, maxBarCount).map(({ room, fractions }): TableRow => ({
    cells: [
      room.name,
      renderBarCell(room.heating, fractions.heating, colors.heatingGraphic),
      renderBarCell(room.sensible, fractions.sensible, colors.coolingGraphic),
      html`<b>${formatNumber(room.coolingAirflow, 0)}</b>`,
    ],
  }));
  const columns = [
    { label: html`<span class="overline">Room</span>`, widthPercent: 24 },
    {
      label: html`<span class="heating">${figureColumns.heating.label}, ${totals.unit}</span>`,
      widthPercent: 31,
    },
    {
      label: html`<span class="cooling">${figureColumns.sensible.label}, ${totals.unit}</span>`,
      widthPercent: 31,
    },
    { label: `Cooling ${airflowUnit}`, isNumeric: true },
  ];
  return html`<div class="room-loads">${renderTable(columns, tableRows)}</div>`;
}

/** Renders what a homeowner reads. Of many rooms, it shows those with the largest loads. */
export function renderSummaryPage(
  result: CalculatedProject,
  roomsTable: RoomsTable,
  unitSystem: UnitSystem,
): Html {
  const { project, city, loads } = result;
  const { frontOrientation } = project;
  const maxBarCount = maxBarCounts[result.draftReasons.length > 0 ? 'draft' : 'final'];
  const roomCount = roomsTable.rows.length;
  const title = renderTitle(project.name, [
    project.client,
    project.siteText || formatCityName(city),
    `${formatCount(project.bedrooms, 'bedroom')}, ${formatCount(getPeopleCount(project), 'person', 'people')}`,
    frontOrientation && `Front faces ${orientationLabels[frontOrientation].toLowerCase()}`,
  ]);
  const donuts = (['heating', 'cooling'] as const).map((season) =>
    renderDonutFigure(loads.components, roomsTable.totals, season),
  );
  return html`<div class="summary">
    ${renderDraftNotice(result, unitSystem)} ${title} ${renderKeyFigures(result, unitSystem)}
    ${renderTiles(createConditionTiles(result, roomsTable, unitSystem))}
    ${renderTiles(createChecksumRows(loads, unitSystem))}
    <div class="donuts">${renderColumns(donuts)}</div>
    ${renderRoomLoads(roomsTable, maxBarCount)}
    <p class="note summary-footer">
      Slices run clockwise from the top.
      ${roomCount > maxBarCount && `These are the ${maxBarCount} largest of ${roomCount} room loads.`}
      All figures, inputs, method and limits follow.
      ${createAssumptionRows(project).length > 0 && 'Inputs marked “Assumed” are typical values that were not confirmed for this house.'}
    </p>
  </div>`;
}
