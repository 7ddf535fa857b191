import type { RouteName, RouteParameters } from '../../components/useStackNavigation';
import { workspaceSections, type SectionRoute } from './sections';

export type WorkspaceRoute = {
  [Name in RouteName]: { name: Name; params?: RouteParameters[Name] };
}[RouteName];

/** Replaces every screen above the workspace's first with `routes`. */
export type OpenRoute = (...routes: WorkspaceRoute[]) => void;

export interface StackRoute {
  name: string;
  params?: object;
}

export function findRouteSection({ name }: StackRoute): SectionRoute | undefined {
  if (name === 'Sections' || name === 'Room') return 'Rooms';
  return workspaceSections.find((section) => section.route === name)?.route;
}

/** An editor belongs to the section that it was opened from. Setup belongs to none. */
export function findActiveSection(routes: readonly StackRoute[]): SectionRoute | undefined {
  if (routes.at(-1)?.name === 'Setup') return undefined;
  return routes.map(findRouteSection).filter(Boolean).at(-1);
}

/** Whether the top screen is an editor of the Rooms section, as opposed to its list. */
export function isInsideRooms(routes: readonly StackRoute[]): boolean {
  const topName = routes.at(-1)?.name;
  return findActiveSection(routes) === 'Rooms' && topName !== 'Sections' && topName !== 'Rooms';
}

export function findActiveRoomId(routes: readonly StackRoute[]): string | undefined {
  const params = routes.filter((route) => route.name === 'Room').at(-1)?.params;
  return params && 'roomId' in params ? String(params.roomId) : undefined;
}
