import type { Project } from '../../domain/project';
import { useAppStores, useServices } from '../../store/AppContext';
import { useTaskRunner } from '../../store/useTaskRunner';
import { duplicateProject } from '../../templates/duplicateProject';

/** Returns a function that stores a copy of a project, its latest edits included. */
export function useDuplicateProject(
  onDuplicated: (copy: Project) => void,
): (projectId: string) => void {
  const { projectSaver, storage } = useAppStores();
  const { createId } = useServices();
  const runTask = useTaskRunner();
  return (projectId) =>
    runTask('The project could not be duplicated.', async () => {
      const project = await projectSaver.load(projectId);
      if (!project) throw new Error(`projectId must be stored, received ${projectId}`);
      const copy = duplicateProject(project, createId(), new Date());
      await storage.projects.save(copy);
      onDuplicated(copy);
    });
}
