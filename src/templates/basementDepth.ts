import { findRecord, updateRecord } from '../domain/records';
import type { Room, Surface } from '../domain/room';
import { replaceSurfaces } from '../domain/roomEdits';
import { isRoomSide } from '../domain/roomLayout';

/** The height of a basement wall that is taken to stand above grade until a depth is entered. */
const EXPOSED_FOUNDATION_HEIGHT_FT = 1;

/** The layout gives a generated surface its size, so only its depth can be assumed. */
export function hasAssumedDepth({ isAssumed, layoutPart }: Surface): boolean {
  return isAssumed === true && layoutPart !== undefined;
}

/** Whether `surface` is a generated wall or floor that has, or should have, a depth. */
export function isBelowGrade({ layout }: Room, surface: Surface): boolean {
  const part = surface.layoutPart;
  if (!isRoomSide(part)) {
    return part === 'below' && (layout?.below === 'basementFloor' || hasAssumedDepth(surface));
  }
  return layout?.sides[part].exposure === 'belowGrade';
}

/** Returns the floor depth of `room`, unless it is assumed. */
export function findEnteredDepthFt(room: Room): number | undefined {
  return room.surfaces.some(hasAssumedDepth) ? undefined : room.floorDepthBelowGradeFt;
}

/** Returns the depth that a new basement wall or floor of `room` starts with. */
export function getBasementDepth(room: Room): { depthFt: number; isAssumed: boolean } {
  const estimatedDepthFt = Math.max(0, room.ceilingHeightFt - EXPOSED_FOUNDATION_HEIGHT_FT);
  return {
    depthFt: room.floorDepthBelowGradeFt ?? estimatedDepthFt,
    isAssumed: findEnteredDepthFt(room) === undefined,
  };
}

/** The assumed walls and floor of a room share one depth, so they are confirmed together. */
export function confirmDepth(room: Room): Room {
  const surfaces = room.surfaces.map((surface) =>
    hasAssumedDepth(surface) ? { ...surface, isAssumed: undefined } : surface,
  );
  return { ...room, surfaces };
}

function replaceAssumedDepth(room: Room, depthBelowGradeFt: number | undefined): Room {
  const surfaces = room.surfaces.map((surface) =>
    hasAssumedDepth(surface) && isRoomSide(surface.layoutPart)
      ? { ...surface, depthBelowGradeFt }
      : surface,
  );
  return confirmDepth(replaceSurfaces(room, surfaces));
}

/** The walls whose depth is assumed take `depthFt` too. */
export function setFloorDepth(room: Room, depthFt: number | undefined): Room {
  return { ...replaceAssumedDepth(room, depthFt), floorDepthBelowGradeFt: depthFt };
}

/** A `depthFt` > 0 that replaces an assumed depth replaces it throughout the room. */
export function setWallDepth(room: Room, wallId: string, depthFt: number | undefined): Room {
  const wall = findRecord(room.surfaces, wallId);
  if (wall && hasAssumedDepth(wall) && depthFt) return replaceAssumedDepth(room, depthFt);
  const surfaces = updateRecord(room.surfaces, wallId, (surface) => ({
    ...surface,
    depthBelowGradeFt: depthFt,
    isAssumed: undefined,
  }));
  return replaceSurfaces(room, surfaces);
}
