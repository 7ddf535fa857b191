import type { CreateId } from '../domain/commonSchemas';
import type { EnvelopeType } from '../domain/envelopeType';
import type { Project } from '../domain/project';
import { findRecord, removeRecord } from '../domain/records';
import type { Room } from '../domain/room';
import {
  findSurface,
  getDeepestWallFt,
  replaceSurfaces,
  updateRoom,
  updateSurface,
  type SurfacePath,
} from '../domain/roomEdits';
import {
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
  getBasementDepthFt,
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

/** A room that moves into or out of the basement takes its exposed walls and floor depth along. */
function setSpaceBelow(room: DrawnRoom, below: SpaceBelow): DrawnRoom {
  const previousExposure = getDefaultExposure(room.layout);
  const exposure = getDefaultExposure({ below });
  if (exposure === previousExposure) return { ...room, layout: { ...room.layout, below } };

  const layout = roomSides
    .filter((side) => room.layout.sides[side].exposure === previousExposure)
    .reduce((current, side) => setSideExposure(current, side, exposure), { ...room.layout, below });
  const manualDepthFt = getDeepestWallFt(room.surfaces.filter((surface) => !surface.layoutPart));
  const depthFt = below === 'basementFloor' ? getBasementDepthFt(room) : manualDepthFt;
  return { ...room, layout, floorDepthBelowGradeFt: depthFt > 0 ? depthFt : undefined };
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

/** Removing a generated surface makes its part border conditioned space. */
export function removeSurface(project: Project, path: SurfacePath, createId: CreateId): Project {
  const part = findSurface(project, path)?.layoutPart;
  if (part === undefined) {
    return updateRoom(project, path.roomId, (room) =>
      replaceSurfaces(room, removeRecord(room.surfaces, path.surfaceId)),
    );
  }
  const change: BoundaryChange =
    part === 'above' || part === 'below'
      ? { part, space: 'conditioned' }
      : { part, exposure: 'inside' };
  return changeBoundary(project, path.roomId, change, createId);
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
