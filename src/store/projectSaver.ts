import type { ProjectResult } from '../calculation/calculateProject';
import type { Project } from '../domain/project';
import type {
  LinkedEquipmentAction,
  ProjectRepository,
} from '../storage/projects/projectRepository';
import type { ProjectTotals } from '../storage/projects/projectSummaries';
import type { SaveQueue } from './saveQueue';

/** The project repository as seen through the edits that are not written yet. */
export interface ProjectSaver {
  load(id: string): Promise<Project | undefined>;
  /** Queues the write of `project`, which an edit made from `previous`. */
  queueSave(project: Project, previous: Project, delayMs: number): void;
  /** Caches the totals that the project's card shows. */
  cacheTotals(project: Project, result: ProjectResult): Promise<void>;
  delete(id: string, linkedEquipment: LinkedEquipmentAction): Promise<void>;
}

export function getCardTotals(result: ProjectResult): ProjectTotals {
  if (result.status !== 'calculated') return result;
  const { heatingBtuh, sensibleBtuh, latentBtuh } = result.loads.totals;
  const isDraft = result.draftReasons.length > 0;
  return { status: 'calculated', heatingBtuh, sensibleBtuh, latentBtuh, isDraft };
}

export function createProjectSaver(repository: ProjectRepository, queue: SaveQueue): ProjectSaver {
  const unsaved = new Map<string, { latest: Project; stored: Project }>();
  return {
    load: async (id) => unsaved.get(id)?.latest ?? repository.load(id),

    queueSave(project, previous, delayMs) {
      const entry = unsaved.get(project.id) ?? { latest: project, stored: previous };
      entry.latest = project;
      unsaved.set(project.id, entry);
      async function writeProject(): Promise<void> {
        await repository.save(project, entry.stored);
        entry.stored = project;
        if (entry.latest === project) unsaved.delete(project.id);
      }
      queue.getState().enqueue(project.id, writeProject, delayMs);
    },

    async cacheTotals(project, result) {
      if (unsaved.has(project.id)) await queue.getState().flush();
      await repository.saveTotals(project.id, project.updatedAt, getCardTotals(result));
    },

    async delete(id, linkedEquipment) {
      await queue.getState().flush();
      await repository.delete(id, linkedEquipment);
      unsaved.delete(id);
      queue.getState().cancel(id);
    },
  };
}
