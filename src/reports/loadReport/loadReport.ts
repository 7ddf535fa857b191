import type { CalculatedProject } from '../../calculation/calculateProject';
import type { UnitSystem } from '../../units/quantityKinds';
import { renderDocument, type DocumentContext } from '../html/document';
import { createExportedRoomsTable } from '../roomsGrid';
import { renderSizingSection } from '../sizingSection';
import { renderConditionSections } from './conditionSections';
import { renderFactorNoteSection } from './factorNoteSection';
import { renderHouseInputSection } from './houseInputSection';
import { loadReportStyles } from './loadReportStyles';
import { renderBreakdownSection, renderRoomsSection } from './loadTableSections';
import { renderMethodSection } from './methodSection';
import { formatReportTitle, LOAD_REPORT_KIND } from './reportMessage';
import { renderRoomDetailSection } from './roomDetailSection';
import { renderSolarGainSection } from './solarGainTable';
import { renderSummaryPage } from './summaryPage';
import { renderTypeSchedules } from './typeSchedules';

/** Returns the whole report as one HTML document, which is also the source of the PDF. */
export function renderLoadReport(
  result: CalculatedProject,
  unitSystem: UnitSystem,
  context: DocumentContext,
): string {
  const roomsTable = createExportedRoomsTable(result, unitSystem);
  const body = [
    renderSummaryPage(result, roomsTable, context.company, unitSystem),
    renderConditionSections(result, unitSystem),
    renderBreakdownSection(result, unitSystem),
    renderRoomsSection(result, roomsTable, unitSystem),
    renderSizingSection(result, unitSystem),
    renderRoomDetailSection(result, roomsTable, unitSystem),
    renderTypeSchedules(result.project, unitSystem),
    renderSolarGainSection(result, unitSystem),
    renderHouseInputSection(result, unitSystem),
    renderFactorNoteSection(result, unitSystem),
    renderMethodSection(),
  ];
  return renderDocument(
    { title: formatReportTitle(result), kind: LOAD_REPORT_KIND, body, styles: loadReportStyles },
    context,
  );
}
