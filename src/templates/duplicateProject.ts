import { createCopyName } from '../domain/copyName';
import type { Project } from '../domain/project';

/** Types, rooms and surfaces keep their ids, which are unique only within a project. */
export function duplicateProject(project: Project, id: string, now: Date): Project {
  const name = createCopyName(project.name);
  return { ...project, id, name, createdAt: now.toISOString(), updatedAt: now.toISOString() };
}
