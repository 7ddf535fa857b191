import { differenceInHours } from 'date-fns/differenceInHours';

import { parseExportTime } from '../../reports/exportFileName';
import type { PageLayout } from '../../services/Printer';
import type { Services } from '../../services/Services';
import type { OutgoingFile } from '../../services/Sharer';

/** A mail app can read an attachment long after the hand-over, when it is next online. */
const EXPORT_RETENTION_HOURS = 72;

export const mimeTypes = {
  pdf: 'application/pdf',
  html: 'text/html',
  csv: 'text/csv',
  zip: 'application/zip',
} as const;

/** Writes `content` to `exports`. `name` comes from `createExportFileName`. */
export async function writeExportFile(
  { fileStore }: Pick<Services, 'fileStore'>,
  name: string,
  content: Uint8Array | string,
  mimeType: string,
): Promise<OutgoingFile> {
  await fileStore.writeFile('exports', name, content);
  return { uri: fileStore.getUri('exports', name), mimeType };
}

/** Prints `markup` to a PDF in `exports`. `layout` is the one that `markup` was rendered with. */
export async function printExportFile(
  { fileStore, printer }: Pick<Services, 'fileStore' | 'printer'>,
  name: string,
  markup: string,
  layout: PageLayout,
): Promise<OutgoingFile> {
  await fileStore.moveFile(await printer.printToPdf(markup, layout), 'exports', name);
  return { uri: fileStore.getUri('exports', name), mimeType: mimeTypes.pdf };
}

/** Call it at launch and with each export. It reports a failure and never rejects. */
export async function deleteExpiredExports({
  fileStore,
  errorReporter,
}: Pick<Services, 'fileStore' | 'errorReporter'>): Promise<void> {
  try {
    for (const name of await fileStore.listNames('exports')) {
      const exportTime = parseExportTime(name);
      if (exportTime && differenceInHours(new Date(), exportTime) >= EXPORT_RETENTION_HOURS) {
        await fileStore.deleteFile('exports', name);
      }
    }
  } catch (error) {
    errorReporter.captureException(error);
  }
}
