import { strToU8, zipSync } from 'fflate';

import type { CalculatedProject } from '../../calculation/calculateProject';
import { createExportFileName } from '../../reports/exportFileName';
import type { DocumentContext } from '../../reports/html/document';
import { createLineItemsCsv, createRoomsCsv } from '../../reports/loadCsv';
import { renderLoadReport } from '../../reports/loadReport/loadReport';
import type { Services } from '../../services/Services';
import type { OutgoingFile } from '../../services/Sharer';
import type { UnitSystem } from '../../units/quantityKinds';
import { mimeTypes, printExportFile, writeExportFile } from './exportFiles';

export type ReportFormat = 'pdf' | 'html';

export interface ReportOptions {
  format: ReportFormat;
  /** Adds the second CSV to the `html` format. */
  includesLineItems: boolean;
}

export interface ReportRequest extends ReportOptions {
  result: CalculatedProject;
  unitSystem: UnitSystem;
  context: DocumentContext;
}

type FileServices = Pick<Services, 'fileStore' | 'printer'>;
type FileExtension = keyof typeof mimeTypes;

interface TextFile {
  name: string;
  text: string;
  mimeType: string;
}

function createFileName(
  { result, context }: ReportRequest,
  title: string,
  extension: FileExtension,
): string {
  const suffix = result.draftReasons.length > 0 ? `${title} (draft)` : title;
  return createExportFileName(result.project.name, suffix, extension, context.date);
}

function createTextFiles(request: ReportRequest): TextFile[] {
  const { result, unitSystem, context, includesLineItems } = request;
  const createFile = (title: string, extension: FileExtension, text: string): TextFile => ({
    name: createFileName(request, title, extension),
    text,
    mimeType: mimeTypes[extension],
  });
  return [
    createFile('Load report', 'html', renderLoadReport(result, unitSystem, context)),
    createFile('Rooms', 'csv', createRoomsCsv(result, unitSystem)),
    ...(includesLineItems
      ? [createFile('Line items', 'csv', createLineItemsCsv(result, unitSystem))]
      : []),
  ];
}

function printReport(services: FileServices, request: ReportRequest): Promise<OutgoingFile> {
  const { result, unitSystem, context } = request;
  const markup = renderLoadReport(result, unitSystem, context);
  return printExportFile(
    services,
    createFileName(request, 'Load report', 'pdf'),
    markup,
    context.layout,
  );
}

/** Creates the PDF, or the HTML and each CSV, for a mail or a picked directory. */
export async function createReportFiles(
  services: FileServices,
  request: ReportRequest,
): Promise<OutgoingFile[]> {
  if (request.format === 'pdf') return [await printReport(services, request)];
  return Promise.all(
    createTextFiles(request).map(({ name, text, mimeType }) =>
      writeExportFile(services, name, text, mimeType),
    ),
  );
}

/** Creates the PDF, or a ZIP of the HTML and each CSV, because the share sheet takes one file. */
export async function createSingleReportFile(
  services: FileServices,
  request: ReportRequest,
): Promise<OutgoingFile> {
  if (request.format === 'pdf') return printReport(services, request);
  const entries = createTextFiles(request).map(({ name, text }) => [name, strToU8(text)] as const);
  const bytes = zipSync(Object.fromEntries(entries), { level: 1 });
  return writeExportFile(
    services,
    createFileName(request, 'Load report', 'zip'),
    bytes,
    mimeTypes.zip,
  );
}
