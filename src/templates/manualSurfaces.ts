import type { CreateId } from '../domain/commonSchemas';
import type { EnvelopeCategory } from '../domain/envelopeType';
import type { Project } from '../domain/project';
import { findRecord } from '../domain/records';
import type { Surface } from '../domain/room';
import { replaceSurfaces, updateRoom } from '../domain/roomEdits';
import { getSideOrientation, isRoomSide, type LayoutPart } from '../domain/roomLayout';
import { getEnvelopeRole } from './defaultTypes';
import { changeBoundary, type BoundaryChange } from './layoutEdits';
import { findPartSurface, getPartRole, isDrawnRoom, type DrawnRoom } from './layoutSurfaces';

function getPartCategories(part: LayoutPart): EnvelopeCategory[] {
  if (isRoomSide(part)) return ['wall'];
  return part === 'above' ? ['ceiling', 'roof'] : ['floor'];
}

/** Returns the surfaces added by hand that a generated surface for `part` might count twice. */
export function findOverlappingSurfaces(
  project: Project,
  room: DrawnRoom,
  part: LayoutPart,
): Surface[] {
  const categories = getPartCategories(part);
  return room.surfaces.filter((surface) => {
    const type = findRecord(project.envelopeTypes, surface.envelopeTypeId);
    const isAligned =
      !isRoomSide(part) || surface.orientation === getSideOrientation(room.layout, part);
    return !surface.layoutPart && isAligned && type && categories.includes(type.category);
  });
}

/**
 * Like `changeBoundary`, but the generated surface takes the place of those that it overlaps. It
 * gets their openings, and the type of the first one that suits the part.
 */
export function replaceOverlappingSurfaces(
  project: Project,
  roomId: string,
  change: BoundaryChange,
  createId: CreateId,
): Project {
  return updateRoom(changeBoundary(project, roomId, change, createId), roomId, (room) => {
    const generated = findPartSurface(room, change.part);
    if (!isDrawnRoom(room) || !generated) return room;
    const overlapping = findOverlappingSurfaces(project, room, change.part);
    const suitableType = overlapping
      .map((surface) => findRecord(project.envelopeTypes, surface.envelopeTypeId))
      .find((type) => type && getEnvelopeRole(type) === getPartRole(room.layout, change.part));
    const merged: Surface = {
      ...generated,
      envelopeTypeId: suitableType?.id ?? generated.envelopeTypeId,
      isRadiantFloor: overlapping.find((surface) => surface.isRadiantFloor)?.isRadiantFloor,
      openings: overlapping.flatMap((surface) => surface.openings),
    };
    const surfaces = room.surfaces
      .filter((surface) => !overlapping.includes(surface))
      .map((surface) => (surface === generated ? merged : surface));
    return replaceSurfaces(room, surfaces);
  });
}
