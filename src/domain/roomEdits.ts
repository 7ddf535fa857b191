import type { CreateId } from './commonSchemas';
import type { Project } from './project';
import { findRecord, removeRecord, updateRecord, upsertRecord } from './records';
import type { Opening, Room, Surface } from './room';
import { createUniqueRoomName } from './roomNames';

export interface SurfacePath {
  roomId: string;
  surfaceId: string;
}

export function findSurface(project: Project, path: SurfacePath): Surface | undefined {
  return findRecord(findRecord(project.rooms, path.roomId)?.surfaces ?? [], path.surfaceId);
}

export function saveRoom(project: Project, room: Room): Project {
  return { ...project, rooms: upsertRecord(project.rooms, room) };
}

export function updateRoom(
  project: Project,
  roomId: string,
  update: (room: Room) => Room,
): Project {
  return { ...project, rooms: updateRecord(project.rooms, roomId, update) };
}

export function removeRoom(project: Project, roomId: string): Project {
  return { ...project, rooms: removeRecord(project.rooms, roomId) };
}

/** Moves a room by `offset` positions. A move past either end changes nothing. */
export function moveRoom(project: Project, roomId: string, offset: number): Project {
  const room = findRecord(project.rooms, roomId);
  if (!room) return project;
  const targetIndex = project.rooms.indexOf(room) + offset;
  if (targetIndex < 0 || targetIndex >= project.rooms.length) return project;
  const rooms = removeRecord(project.rooms, roomId);
  rooms.splice(targetIndex, 0, room);
  return { ...project, rooms };
}

/** Inserts a copy with the id `copyId` after the original. */
export function duplicateRoom(
  project: Project,
  roomId: string,
  copyId: string,
  createId: CreateId,
): Project {
  const createCopy = (room: Room): Room => ({
    ...room,
    id: copyId,
    name: createUniqueRoomName(project.rooms, room.name),
    surfaces: room.surfaces.map((surface) => ({
      ...surface,
      id: createId(),
      openings: surface.openings.map((opening) => ({ ...opening, id: createId() })),
    })),
  });
  const rooms = project.rooms.flatMap((room) =>
    room.id === roomId ? [room, createCopy(room)] : [room],
  );
  return { ...project, rooms };
}

/** Undefined when no wall is below grade. */
export function findDeepestWallFt(surfaces: readonly Surface[]): number | undefined {
  const depthFt = Math.max(0, ...surfaces.map((surface) => surface.depthBelowGradeFt ?? 0));
  return depthFt > 0 ? depthFt : undefined;
}

/**
 * The room's floor depth follows its deepest wall whenever that depth changes, so a floor depth
 * that the user entered survives other edits. A basement floor keeps its depth without walls.
 */
export function replaceSurfaces(room: Room, surfaces: Surface[]): Room {
  const depthFt = findDeepestWallFt(surfaces);
  const isInteriorBasement = depthFt === undefined && room.layout?.below === 'basementFloor';
  if (depthFt === findDeepestWallFt(room.surfaces) || isInteriorBasement) {
    return { ...room, surfaces };
  }
  return { ...room, surfaces, floorDepthBelowGradeFt: depthFt };
}

/** Inserts or replaces `surface`. That confirms an assumed size, but not an assumed depth. */
export function saveSurface(project: Project, roomId: string, surface: Surface): Project {
  const { isAssumed, ...confirmedSurface } = surface;
  return updateRoom(project, roomId, (room) =>
    replaceSurfaces(
      room,
      upsertRecord(room.surfaces, surface.layoutPart ? surface : confirmedSurface),
    ),
  );
}

export function updateSurface(
  project: Project,
  path: SurfacePath,
  update: (surface: Surface) => Surface,
): Project {
  const surface = findSurface(project, path);
  return surface ? saveSurface(project, path.roomId, update(surface)) : project;
}

export function confirmSurface(project: Project, path: SurfacePath): Project {
  return updateSurface(project, path, (surface) => surface);
}

export function saveOpening(project: Project, path: SurfacePath, opening: Opening): Project {
  return updateSurface(project, path, (surface) => ({
    ...surface,
    openings: upsertRecord(surface.openings, opening),
  }));
}

export function removeOpening(project: Project, path: SurfacePath, openingId: string): Project {
  return updateSurface(project, path, (surface) => ({
    ...surface,
    openings: removeRecord(surface.openings, openingId),
  }));
}
