import { createExportFileName } from '../../reports/exportFileName';
import type { OutgoingFile } from '../../services/Sharer';
import type { ExportResult } from '../../storage/archive/exportArchive';
import { useAppStores, useServices } from '../../store/AppContext';
import { deleteExpiredExports, mimeTypes } from '../export/exportFiles';
import { useArchiveTask, type ArchiveTaskStatus } from './useArchiveTask';

export interface NamedProject {
  id: string;
  name: string;
}

export interface ExportedArchive extends ExportResult {
  file: OutgoingFile;
  fileName: string;
  createdAt: string;
  /** True when an edit could not be saved first, and so may be absent from the file. */
  hasUnsavedEdits: boolean;
}

/** On mount, writes the file of `project`, or a full backup when `project` is absent. */
export function useArchiveExport(project?: NamedProject): ArchiveTaskStatus<ExportedArchive> {
  const services = useServices();
  const { storage, saveQueue } = useAppStores();
  return useArchiveTask(async (onProgress) => {
    await deleteExpiredExports(services);
    const hasUnsavedEdits = !(await saveQueue.getState().flush());
    const now = new Date();
    const fileName = project
      ? createExportFileName(project.name, 'Loadstead project', 'zip', now)
      : createExportFileName('', 'Loadstead backup', 'zip', now);
    const options = { fileName, now, onProgress };
    const result = project
      ? await storage.archives.exportProject(project.id, options)
      : await storage.archives.exportBackup(options);
    const file = { uri: result.uri, mimeType: mimeTypes.zip };
    return { ...result, file, fileName, createdAt: now.toISOString(), hasUnsavedEdits };
  });
}
