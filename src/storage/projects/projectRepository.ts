import type { Project } from '../../domain/project';
import { deleteEquipmentRows } from '../equipment/equipmentRows';
import { deleteUnreferencedImages } from '../imageCleanup';
import { assertValidProject } from '../recordParsers';
import type { StorageContext } from '../storageContext';
import {
  countProjects,
  listProjectSummaries,
  writeProjectTotals,
  type ProjectQuery,
  type ProjectSummary,
  type ProjectTotals,
} from './projectSummaries';
import { readProject } from './readProject';
import { writeProject } from './writeProject';

export type LinkedEquipmentAction = 'unlink' | 'delete';

export interface ProjectRepository {
  /** Rejects with `UnreadableRecordError` when the stored project is not valid. */
  load(id: string): Promise<Project | undefined>;
  /**
   * Saves in one transaction, and rejects an invalid project. With `previous`, the value last
   * loaded or saved, it writes only the records that differ.
   */
  save(project: Project, previous?: Project): Promise<void>;
  delete(id: string, linkedEquipment: LinkedEquipmentAction): Promise<void>;
  listSummaries(query: ProjectQuery): Promise<ProjectSummary[]>;
  count(search?: string): Promise<number>;
  /** Caches the totals of the project as it was at `updatedAt`; ignored if it has since changed. */
  saveTotals(id: string, updatedAt: string, totals: ProjectTotals): Promise<void>;
}

export function createProjectRepository(context: StorageContext): ProjectRepository {
  const { connection, notifier } = context;
  return {
    load: (id) => connection.read((database) => readProject(database, id)),
    listSummaries: (query) => connection.read((database) => listProjectSummaries(database, query)),
    count: (search) => connection.read((database) => countProjects(database, search)),

    async save(project, previous) {
      assertValidProject(project, previous);
      await connection.transact((database) => writeProject(database, project, previous));
      notifier.notify('projects');
    },

    async delete(id, linkedEquipment) {
      const photoFileNames = await connection.transact(async (database) => {
        const fileNames =
          linkedEquipment === 'delete' ? await deleteEquipmentRows(database, 'projectId', id) : [];
        await database.run('DELETE FROM projects WHERE id = ?', [id]);
        return fileNames;
      });
      notifier.notify('projects', 'equipment');
      await deleteUnreferencedImages(context, photoFileNames);
    },

    async saveTotals(id, updatedAt, totals) {
      const isWritten = await connection.transact((database) =>
        writeProjectTotals(database, id, updatedAt, totals),
      );
      if (isWritten) notifier.notify('projects');
    },
  };
}
