import { MAX_NAME_LENGTH } from '../domain/commonSchemas';
import type { Project } from '../domain/project';

const COPY_SUFFIX = ' copy';

/** Types, rooms and surfaces keep their ids, which are unique only within a project. */
export function duplicateProject(project: Project, id: string, now: Date): Project {
  const name = project.name.slice(0, MAX_NAME_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX;
  return { ...project, id, name, createdAt: now.toISOString(), updatedAt: now.toISOString() };
}
