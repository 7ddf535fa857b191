import type { FakeServices } from '../fakes/createFakeServices';
import { closeAppAndOpenStorage } from './renderApp';

/** Closes the app, and reads the project as a later launch would. */
export async function loadStoredProject(services: FakeServices, projectId: string) {
  const storage = await closeAppAndOpenStorage(services);
  const project = await storage.projects.load(projectId);
  if (!project) throw new Error(`projectId must name a stored project, received ${projectId}`);
  return project;
}
