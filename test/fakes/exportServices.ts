import { Buffer } from 'node:buffer';

import type { FileSaver, SaveResult } from '../../src/services/FileSaver';
import type { Mailer, MailResult } from '../../src/services/Mailer';
import type { PageLayout, Printer } from '../../src/services/Printer';
import type { Sharer, ShareOptions } from '../../src/services/Sharer';
import { createFaultInjector, type FaultInjector } from './faultInjector';
import type { MemoryFileStore } from './fileStore';

/** A file's contents at the moment that it left the app. */
export interface RecordedFile {
  name: string;
  bytes: Uint8Array;
  /** `bytes` as UTF-8, with any byte order mark kept. For a PDF, the HTML that was printed. */
  text: string;
}

export interface FakePrinter extends Printer {
  faults: FaultInjector;
  jobs: { html: string; layout: PageLayout }[];
}

export interface FakeSharer extends Sharer {
  faults: FaultInjector;
  sharedFiles: (RecordedFile & ShareOptions & { mimeType: string })[];
  sharedTexts: { text: string; title: string }[];
}

export interface FakeMailer extends Mailer {
  faults: FaultInjector;
  hasAccount: boolean;
  result: MailResult;
  messages: { subject: string; body: string; attachments: RecordedFile[] }[];
}

export interface FakeFileSaver extends FileSaver {
  faults: FaultInjector;
  result: SaveResult;
  savedFiles: (RecordedFile & { mimeType: string })[];
}

async function recordFile(fileStore: MemoryFileStore, uri: string): Promise<RecordedFile> {
  const bytes = await fileStore.readBytes(uri);
  return { name: uri.slice(uri.lastIndexOf('/') + 1), bytes, text: Buffer.from(bytes).toString() };
}

export function createFakePrinter(fileStore: MemoryFileStore): FakePrinter {
  const printer: FakePrinter = {
    faults: createFaultInjector(),
    jobs: [],
    async printToPdf(html, layout) {
      printer.faults.checkOperation('printToPdf');
      printer.jobs.push({ html, layout });
      return fileStore.addExternalFile(`print-${printer.jobs.length}.pdf`, html);
    },
  };
  return printer;
}

export function createFakeSharer(fileStore: MemoryFileStore): FakeSharer {
  const sharer: FakeSharer = {
    faults: createFaultInjector(),
    sharedFiles: [],
    sharedTexts: [],
    async shareFile({ uri, mimeType }, options) {
      sharer.faults.checkOperation('shareFile');
      sharer.sharedFiles.push({ ...(await recordFile(fileStore, uri)), mimeType, ...options });
    },
    async shareText(text, { title }) {
      sharer.faults.checkOperation('shareText');
      sharer.sharedTexts.push({ text, title });
    },
  };
  return sharer;
}

export function createFakeMailer(fileStore: MemoryFileStore): FakeMailer {
  const mailer: FakeMailer = {
    faults: createFaultInjector(),
    hasAccount: true,
    result: 'handedOver',
    messages: [],
    isAvailable: async () => mailer.hasAccount,
    async composeMessage({ subject, body, attachmentUris }) {
      mailer.faults.checkOperation('composeMessage');
      if (!mailer.hasAccount) throw new Error('composeMessage requires hasAccount to be true');
      const attachments = await Promise.all(
        attachmentUris.map((uri) => recordFile(fileStore, uri)),
      );
      mailer.messages.push({ subject, body, attachments });
      return mailer.result;
    },
  };
  return mailer;
}

export function createFakeFileSaver(fileStore: MemoryFileStore): FakeFileSaver {
  const fileSaver: FakeFileSaver = {
    faults: createFaultInjector(),
    result: 'saved',
    savedFiles: [],
    async saveFiles(files) {
      fileSaver.faults.checkOperation('saveFiles');
      if (fileSaver.result === 'cancelled') return 'cancelled';
      for (const { uri, mimeType } of files) {
        fileSaver.savedFiles.push({ ...(await recordFile(fileStore, uri)), mimeType });
      }
      return 'saved';
    },
  };
  return fileSaver;
}
