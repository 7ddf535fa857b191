import { formatCalendarDate, toCalendarDate, type CalendarDate } from '../domain/calendarDate';
import {
  equipmentTypeLabels,
  formatEquipmentName,
  maintenanceFieldLabels,
  type MaintenanceEntry,
} from '../domain/equipment';
import {
  describeDueDate,
  formatNextService,
  getServiceStatus,
  sortMaintenanceEntries,
} from '../domain/serviceStatus';
import { lightColors as colors } from '../theme/colors';
import { radii } from '../theme/metrics';
import { dueStateTones } from './equipmentDueTones';
import { EMPTY_LOG_TEXT, listNameplateFacts, type SharedEquipment } from './equipmentSummary';
import {
  renderColumns,
  renderFacts,
  renderFigure,
  renderNotice,
  renderSection,
  renderTitle,
} from './html/blocks';
import { renderDocument, type DocumentContext } from './html/document';
import { html, type Html, type HtmlContent } from './html/html';
import { renderTable, type TableColumn } from './html/table';

export const EQUIPMENT_REPORT_KIND = 'Equipment record';

export interface EquipmentReportInput extends SharedEquipment {
  /** A `data:` URI per photo, or undefined for one whose file could not be read. */
  photoDataUris: readonly (string | undefined)[];
}

const styles = `
.lines { white-space: pre-line; }
.photo-row { margin-top: 10px; }
figure .photo { width: 100%; height: 240px; margin-bottom: 4px; object-fit: contain; background: ${colors.inset}; border: 1px solid ${colors.cardBorder}; border-radius: ${radii.inset}px; }
div.photo { line-height: 240px; text-align: center; color: ${colors.secondaryText}; }
`;

const logColumns: TableColumn[] = [
  { label: maintenanceFieldLabels.date, widthPercent: 14 },
  { label: maintenanceFieldLabels.technician, widthPercent: 16 },
  { label: maintenanceFieldLabels.work },
  { label: maintenanceFieldLabels.parts, widthPercent: 19 },
  { label: maintenanceFieldLabels.nextDue, widthPercent: 15 },
];

function renderNameplate(equipment: SharedEquipment): Html {
  const facts = listNameplateFacts(equipment);
  const splitIndex = Math.ceil(facts.length / 2);
  return renderColumns([facts.slice(0, splitIndex), facts.slice(splitIndex)].map(renderFacts));
}

function renderNextService(entries: readonly MaintenanceEntry[], today: CalendarDate): HtmlContent {
  const { nextService } = getServiceStatus(entries, today);
  if (!nextService) return undefined;
  const tone = dueStateTones[nextService.state];
  return renderNotice(tone, formatNextService(nextService), describeDueDate(nextService));
}

function renderLog(entries: readonly MaintenanceEntry[]): Html {
  if (entries.length === 0) return html`<p class="description">${EMPTY_LOG_TEXT}</p>`;
  const rows = sortMaintenanceEntries(entries).map((entry) => ({
    cells: [
      formatCalendarDate(entry.date),
      entry.technician,
      html`<span class="lines">${entry.work}</span>`,
      entry.parts,
      entry.nextDue && formatCalendarDate(entry.nextDue),
    ],
  }));
  return renderTable(logColumns, rows);
}

function renderPhoto(dataUri: string | undefined, index: number): Html {
  const caption = `Photo ${index + 1}`;
  const content = dataUri
    ? html`<img class="photo" src="${dataUri}" alt="${caption}" />`
    : html`<div class="photo">Photo missing</div>`;
  return renderFigure(content, caption);
}

function renderPhotoRows(dataUris: EquipmentReportInput['photoDataUris']): Html[] {
  const photos = dataUris.map(renderPhoto);
  return Array.from({ length: Math.ceil(photos.length / 2) }, (_, rowIndex) => {
    const row = renderColumns([photos[2 * rowIndex], photos[2 * rowIndex + 1]]);
    return html`<div class="photo-row">${row}</div>`;
  });
}

/** Returns the HTML of a unit's PDF: nameplate, maintenance log and photos. */
export function renderEquipmentReport(
  input: EquipmentReportInput,
  context: DocumentContext,
): string {
  const { unit, photoDataUris } = input;
  const name = formatEquipmentName(unit);
  const body = [
    renderTitle(name, [equipmentTypeLabels[unit.type], unit.site]),
    renderNextService(unit.maintenanceEntries, toCalendarDate(context.date)),
    renderSection('Nameplate', renderNameplate(input)),
    renderSection('Maintenance log', renderLog(unit.maintenanceEntries), { isLong: true }),
    photoDataUris.length > 0 &&
      renderSection('Photos', renderPhotoRows(photoDataUris), { isLong: true }),
  ];
  return renderDocument({ title: name, kind: EQUIPMENT_REPORT_KIND, body, styles }, context);
}
