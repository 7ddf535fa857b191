import type { Project } from '../../src/domain/project';
import { loadStoredProject } from './loadStoredProject';
import { openProject, openSection, pressControl, renderApp } from './renderApp';

type RenderOptions = Parameters<typeof renderApp>[0];

/** Launches the app on the Rooms list of `project`. The result closes it and reads the project. */
export async function renderRooms(project: Project, options?: RenderOptions) {
  const services = await renderApp({ ...options, projects: [project] });
  await openProject(project.name);
  await openSection('Rooms');
  return () => loadStoredProject(services, project.id);
}

/** Like `renderRooms`, in the editor of the first room. */
export async function renderRoom(project: Project, options?: RenderOptions) {
  const loadProject = await renderRooms(project, options);
  await pressControl(new RegExp(`^${project.rooms[0]?.name},`));
  return loadProject;
}
