import type { StorageContext } from '../storageContext';
import { createTaskQueue } from '../taskQueue';
import { classifyFailure, type ArchiveErrorCode } from './archiveError';
import { readArchive } from './archiveReader';
import { exportArchive, type ExportOptions, type ExportResult } from './exportArchive';
import { importArchive, type ImportOptions, type ImportResult } from './importArchive';
import { inspectArchive, type ArchivePreview } from './inspectArchive';
import { hasPendingImport, settlePendingImport } from './pendingImport';
import type { ProgressListener } from './progress';

/** Project files and backups. The operations on files reject only with `ArchiveError`. */
export interface ArchiveService {
  /** Writes what is stored, so flush pending edits first. */
  exportProject(projectId: string, options: ExportOptions): Promise<ExportResult>;
  /** The caller records `lastBackupAt` once the file has left the app. */
  exportBackup(options: ExportOptions): Promise<ExportResult>;
  inspectFile(uri: string, onProgress?: ProgressListener): Promise<ArchivePreview>;
  importFile(uri: string, options: ImportOptions): Promise<ImportResult>;
  /** True while an import has committed and its photos or preferences could not yet be applied. */
  hasUnfinishedImport(): Promise<boolean>;
  /** Applies what an unfinished import has left. Does nothing when there is none. */
  finishImport(): Promise<void>;
}

export function createArchiveService(context: StorageContext): ArchiveService {
  // One operation at a time, because imports share the staging directory.
  const enqueueTask = createTaskQueue();
  const runOperation = <T>(code: ArchiveErrorCode, operation: () => Promise<T>): Promise<T> =>
    enqueueTask(() => classifyFailure(code, operation));

  return {
    exportProject: (projectId, options) =>
      runOperation('exportFailed', () => exportArchive(context, projectId, options)),
    exportBackup: (options) =>
      runOperation('exportFailed', () => exportArchive(context, null, options)),
    inspectFile: (uri, onProgress) =>
      runOperation('cannotRead', () =>
        readArchive(context.fileStore, uri, (archive) =>
          inspectArchive(context, archive, onProgress),
        ),
      ),
    importFile: (uri, options) =>
      runOperation('importFailed', () =>
        readArchive(context.fileStore, uri, (archive) => importArchive(context, archive, options)),
      ),
    hasUnfinishedImport: () => enqueueTask(() => hasPendingImport(context)),
    finishImport: () =>
      runOperation('importUnfinished', async () => {
        await settlePendingImport(context);
        context.notifier.notify('equipment');
      }),
  };
}
