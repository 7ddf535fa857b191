import type { CreateId } from '../domain/commonSchemas';
import type { EnvelopeType } from '../domain/envelopeType';
import type { Project } from '../domain/project';
import { findRecord, removeRecord } from '../domain/records';
import type { Room } from '../domain/room';
import {
  findSurface,
  findDeepestWallFt,
  replaceSurfaces,
  updateRoom,
  updateSurface,
  type SurfacePath,
} from '../domain/roomEdits';
import {
  isRoomSide,
  roomSides,
  spacesAbove,
  spacesBelow,
  type RoomLayout,
  type RoomSide,
  type SideExposure,
  type SpaceAbove,
  type SpaceBelow,
} from '../domain/roomLayout';
import { getEnvelopeRole } from './defaultTypes';
import {
  fitRoomToLayout,
  getPartRole,
  isDrawnRoom,
  rolesAbove,
  rolesBelow,
  saveDrawnRoom,
  type DrawnRoom,
} from './layoutSurfaces';

/** A change to what one part of a room borders. */
export type BoundaryChange =
  | { part: RoomSide; exposure: SideExposure }
  | { part: 'above'; space: SpaceAbove }
  | { part: 'below'; space: SpaceBelow };

/** What a tap makes of an inside wall. */
export function getDefaultExposure(layout: Pick<RoomLayout, 'below'>): SideExposure {
  return layout.below === 'basementFloor' ? 'belowGrade' : 'outside';
}

export function removesSurface(change: BoundaryChange): boolean {
  return 'exposure' in change ? change.exposure === 'inside' : change.space === 'conditioned';
}

function replaceSide(
  layout: RoomLayout,
  side: RoomSide,
  changes: RoomLayout['sides'][RoomSide],
): RoomLayout {
  return { ...layout, sides: { ...layout.sides, [side]: changes } };
}

function setSideExposure(layout: RoomLayout, side: RoomSide, exposure: SideExposure): RoomLayout {
  const keptFields = exposure === 'inside' ? {} : layout.sides[side];
  return replaceSide(layout, side, { ...keptFields, exposure });
}

/** Returns the sides that change between outside and below grade when `below` is chosen. */
export function listSidesFollowingFloor(layout: RoomLayout, below: SpaceBelow): RoomSide[] {
  const previousExposure = getDefaultExposure(layout);
  if (getDefaultExposure({ below }) === previousExposure) return [];
  return roomSides.filter((side) => layout.sides[side].exposure === previousExposure);
}

/** A room that moves into or out of the basement takes its exposed walls and floor depth along. */
function setSpaceBelow(room: DrawnRoom, below: SpaceBelow): DrawnRoom {
  const exposure = getDefaultExposure({ below });
  const layout = listSidesFollowingFloor(room.layout, below).reduce(
    (current, side) => setSideExposure(current, side, exposure),
    { ...room.layout, below },
  );
  const leavesBasement = room.layout.below === 'basementFloor' && below !== 'basementFloor';
  if (!leavesBasement) return { ...room, layout };
  const manualSurfaces = room.surfaces.filter((surface) => !surface.layoutPart);
  return { ...room, layout, floorDepthBelowGradeFt: findDeepestWallFt(manualSurfaces) };
}

function applyBoundaryChange(room: DrawnRoom, change: BoundaryChange): DrawnRoom {
  if (change.part === 'below') return setSpaceBelow(room, change.space);
  if (change.part === 'above') return { ...room, layout: { ...room.layout, above: change.space } };
  return { ...room, layout: setSideExposure(room.layout, change.part, change.exposure) };
}

/** Adds, retypes or removes the part's surface. A room without a layout is left unchanged. */
export function changeBoundary(
  project: Project,
  roomId: string,
  change: BoundaryChange,
  createId: CreateId,
): Project {
  const room = findRecord(project.rooms, roomId);
  if (!isDrawnRoom(room)) return project;
  return saveDrawnRoom(project, applyBoundaryChange(room, change), room.layout, createId);
}

export function setLayoutGeometry(
  room: Room,
  changes: Partial<Pick<RoomLayout, 'lengthFt' | 'widthFt' | 'topOrientation'>>,
): Room {
  if (!isDrawnRoom(room)) return room;
  return fitRoomToLayout({ ...room, layout: { ...room.layout, ...changes } });
}

export function setCeilingHeight(room: Room, ceilingHeightFt: number): Room {
  const resized = { ...room, ceilingHeightFt };
  return isDrawnRoom(resized) ? fitRoomToLayout(resized) : resized;
}

/** An undefined `exposedLengthFt` exposes the whole side. */
export function setExposedLength(room: Room, side: RoomSide, exposedLengthFt?: number): Room {
  if (!isDrawnRoom(room)) return room;
  const { exposure } = room.layout.sides[side];
  const layout = replaceSide(room.layout, side, { exposure, exposedLengthFt });
  return fitRoomToLayout({ ...room, layout });
}

/** Keeps the generated surfaces, as if they had been added by hand. */
export function removeLayout({ layout, ...room }: Room): Room {
  return { ...room, surfaces: room.surfaces.map(({ layoutPart, ...surface }) => surface) };
}

/** Removing a generated surface makes its part border conditioned space. Other parts stay. */
export function removeSurface(project: Project, path: SurfacePath): Project {
  const part = findSurface(project, path)?.layoutPart;
  return updateRoom(project, path.roomId, (room) => {
    const surfaces = removeRecord(room.surfaces, path.surfaceId);
    if (part === undefined || !isDrawnRoom(room)) return replaceSurfaces(room, surfaces);
    if (isRoomSide(part)) {
      const layout = setSideExposure(room.layout, part, 'inside');
      return fitRoomToLayout({ ...replaceSurfaces(room, surfaces), layout });
    }
    const nextRoom: Room = { ...room, surfaces, layout: { ...room.layout, [part]: 'conditioned' } };
    const isBasementFloor = getPartRole(room.layout, part) === 'basementFloor';
    return isBasementFloor
      ? { ...nextRoom, floorDepthBelowGradeFt: findDeepestWallFt(surfaces) }
      : nextRoom;
  });
}

function findImpliedChange(type: EnvelopeType): BoundaryChange | undefined {
  const role = getEnvelopeRole(type);
  if (role === undefined) return undefined;
  const above = spacesAbove.find((space) => rolesAbove[space] === role);
  if (above) return { part: 'above', space: above };
  const below = spacesBelow.find((space) => rolesBelow[space] === role);
  return below && { part: 'below', space: below };
}

/** Changes the type of a generated surface. What is above or below the room follows the type. */
export function setGeneratedSurfaceType(
  project: Project,
  path: SurfacePath,
  type: EnvelopeType,
  createId: CreateId,
): Project {
  const change = findImpliedChange(type);
  const isSamePart = change?.part === findSurface(project, path)?.layoutPart;
  const changedProject =
    change && isSamePart ? changeBoundary(project, path.roomId, change, createId) : project;
  return updateSurface(changedProject, path, (surface) => ({
    ...surface,
    envelopeTypeId: type.id,
  }));
}
