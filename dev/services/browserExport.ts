import type { Services } from '../../src/services/Services';
import type { BrowserFiles } from './browserFiles';
import { hasPreviewFlag, throwIfFailing } from './previewFlags';

/** A browser cannot return PDF bytes, so a printed file holds its HTML under this MIME type. */
const PRINTED_HTML_TYPE = 'text/x-printed-html';
const PRINT_FRAME_ID = 'print-frame';

/** The frame stays in the page until the next print, so browser tests can read its `srcdoc`. */
async function openPrintDialog(html: string): Promise<void> {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = PRINT_FRAME_ID;
  frame.hidden = true;
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.srcdoc = html;
  await new Promise((resolve) => {
    // Chromium defers a `print` made during the load event, and then pauses the page mid-render.
    frame.onload = () => setTimeout(resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

function downloadFile(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  URL.revokeObjectURL(link.href);
}

async function deliverFiles(files: readonly File[]): Promise<void> {
  throwIfFailing('share');
  for (const file of files) {
    if (file.type === PRINTED_HTML_TYPE) await openPrintDialog(await file.text());
    else downloadFile(file);
  }
}

function createTextFile(title: string, text: string): File {
  return new File([text], `${title}.txt`, { type: 'text/plain' });
}

/** Whatever leaves the app is downloaded, except a PDF, which opens the print dialog. */
export function createBrowserExportServices(
  files: BrowserFiles,
): Pick<Services, 'printer' | 'sharer' | 'mailer' | 'fileSaver'> {
  return {
    printer: {
      async printToPdf(html) {
        throwIfFailing('print');
        return files.putTemporaryFile('print.pdf', new Blob([html], { type: PRINTED_HTML_TYPE }));
      },
    },
    sharer: {
      shareFile: async ({ uri }) => deliverFiles([files.getFile(uri)]),
      shareText: (text, { title }) => deliverFiles([createTextFile(title, text)]),
    },
    mailer: {
      isAvailable: async () => hasPreviewFlag('mail=available'),
      async composeMessage({ subject, body, attachmentUris }) {
        await deliverFiles([createTextFile(subject, body), ...attachmentUris.map(files.getFile)]);
        return 'handedOver';
      },
    },
    fileSaver: {
      async saveFiles(outgoingFiles) {
        await deliverFiles(outgoingFiles.map(({ uri }) => files.getFile(uri)));
        return 'saved';
      },
    },
  };
}
