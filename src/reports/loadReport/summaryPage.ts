import type { CalculatedProject } from '../../calculation/calculateProject';
import { describeDraftReason } from '../../calculation/draftReasonText';
import { formatCityName } from '../../catalog/cities';
import { orientationLabels } from '../../domain/orientation';
import { getPeopleCount } from '../../domain/project';
import type { Company } from '../../domain/settings';
import { formatCount } from '../../units/formatCount';
import { formatNumber } from '../../units/formatQuantity';
import type { UnitSystem } from '../../units/quantityKinds';
import { createAssumptionRows } from '../assumptionRows';
import { createChecksumRows } from '../checksumRows';
import { createSeasonRows, USER_ENTERED_NOTE } from '../designConditionRows';
import { renderColumns, renderNotice, renderTiles, renderTitle, type Fact } from '../html/blocks';
import { listCompanyDetails } from '../html/companyHeader';
import { html, type Html, type HtmlContent } from '../html/html';
import { hasNegativeLatent, negativeLatentNotes } from '../negativeLatentNotes';
import type { RoomsTable } from '../roomsTable';
import { renderDonutFigure } from './donutFigure';
import { renderKeyFigures } from './keyFigures';
import { createRoomBarTable, createSourceBarTable, renderLoadBars } from './loadBars';

const barCounts = { min: 3, max: 12 };
/** The height of a draft's notice, in bars. */
const DRAFT_NOTICE_BAR_COUNT = 3;
/** The letterhead and title wrap beyond about this many characters, and then displace bars. */
const MAX_SHORT_HEADING_LENGTH = 220;
const HEADING_LENGTH_PER_BAR = 90;
/** Up to this part of the bars that fit, the page has room for wider spacing. */
const MAX_SPACIOUS_BAR_FRACTION = 0.67;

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
  result: CalculatedProject,
  { totals, airflowUnit }: RoomsTable,
  unitSystem: UnitSystem,
): Fact[] {
  return [
    ...createSeasonRows(result, unitSystem).map(({ label, value, isUserEntered }) => ({
      label,
      value,
      note: isUserEntered && USER_ENTERED_NOTE,
    })),
    { label: 'Heating airflow', value: `${formatNumber(totals.heatingAirflow, 0)} ${airflowUnit}` },
    { label: 'Cooling airflow', value: `${formatNumber(totals.coolingAirflow, 0)} ${airflowUnit}` },
  ];
}

/** Returns how many bars fit on page 1 of Letter paper, under headings of `headingTexts`. */
function countFittingBars(headingTexts: readonly (string | undefined)[], isDraft: boolean): number {
  const excessLength = Math.max(0, headingTexts.join('').length - MAX_SHORT_HEADING_LENGTH);
  const displacedCount =
    Math.ceil(excessLength / HEADING_LENGTH_PER_BAR) + (isDraft ? DRAFT_NOTICE_BAR_COUNT : 0);
  return Math.max(barCounts.min, barCounts.max - displacedCount);
}

/** Renders what a homeowner reads. Its bars are the largest rooms, or the sources of a single one. */
export function renderSummaryPage(
  result: CalculatedProject,
  roomsTable: RoomsTable,
  company: Company,
  unitSystem: UnitSystem,
): Html {
  const { project, city, loads, draftReasons } = result;
  const { frontOrientation } = project;
  const details = [
    project.client,
    project.siteText || formatCityName(city),
    `${formatCount(project.bedrooms, 'bedroom')}, ${formatCount(getPeopleCount(project), 'person', 'people')}`,
    frontOrientation && `Front faces ${orientationLabels[frontOrientation].toLowerCase()}`,
  ];
  const maxBarCount = countFittingBars(
    [company.name, ...listCompanyDetails(company), project.name, ...details],
    draftReasons.length > 0,
  );
  const barTable =
    roomsTable.rows.length > 1
      ? createRoomBarTable(roomsTable)
      : createSourceBarTable(loads, unitSystem);
  const rowCount = barTable.rows.length;
  const isSpacious = rowCount <= MAX_SPACIOUS_BAR_FRACTION * maxBarCount;
  const donuts = (['heating', 'cooling'] as const).map((season) =>
    renderDonutFigure(loads.components, roomsTable.totals, season),
  );
  return html`<div class="summary ${isSpacious && 'spacious'}">
    ${renderDraftNotice(result, unitSystem)} ${renderTitle(project.name, details)}
    ${renderKeyFigures(result, unitSystem)}
    ${renderTiles(createConditionTiles(result, roomsTable, unitSystem))}
    ${renderTiles(createChecksumRows(loads, unitSystem))}
    <div class="donuts">${renderColumns(donuts)}</div>
    ${renderLoadBars(barTable, maxBarCount)}
    <p class="note summary-footer">
      Slices run clockwise from the top.
      ${hasNegativeLatent(loads.components) && negativeLatentNotes.shares}
      ${rowCount > maxBarCount && `These are the ${maxBarCount} largest of ${rowCount} ${barTable.subject.toLowerCase()} loads.`}
      All figures, inputs, method and limits follow.
      ${createAssumptionRows(project).length > 0 && 'Inputs marked “Assumed” are typical values that were not confirmed for this house.'}
    </p>
  </div>`;
}
