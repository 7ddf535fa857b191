import type { CreateId } from '../domain/commonSchemas';
import type { EnvelopeType } from '../domain/envelopeType';
import { categoriesByEnvelopePart, type Project } from '../domain/project';
import { findRecord } from '../domain/records';
import { isCrawlspace, type Surface } from '../domain/room';
import { saveRoom } from '../domain/roomEdits';
import {
  getSideOrientation,
  isRoomSide,
  type LayoutPart,
  type SideExposure,
} from '../domain/roomLayout';
import { getEnvelopeRole, type EnvelopeRole } from './defaultTypes';
import { changeBoundary, type BoundaryChange } from './layoutEdits';
import {
  findPartSurface,
  getEnvelopePart,
  getPartRole,
  isDrawnRoom,
  type DrawnRoom,
} from './layoutSurfaces';

function findType(project: Project, surface: Surface): EnvelopeType | undefined {
  return findRecord(project.envelopeTypes, surface.envelopeTypeId);
}

function hasRole(project: Project, surface: Surface, role: EnvelopeRole | undefined): boolean {
  const type = findType(project, surface);
  return type !== undefined && getEnvelopeRole(type) === role;
}

/**
 * Returns the surfaces added by hand that a generated surface for `part` might count twice,
 * largest first.
 */
export function findOverlappingSurfaces(
  project: Project,
  room: DrawnRoom,
  part: LayoutPart,
): Surface[] {
  const categories = categoriesByEnvelopePart[getEnvelopePart(part)];
  return room.surfaces
    .filter((surface) => {
      const type = findType(project, surface);
      const isAligned =
        !isRoomSide(part) || surface.orientation === getSideOrientation(room.layout, part);
      return !surface.layoutPart && isAligned && type && categories.includes(type.category);
    })
    .sort((first, second) => second.grossAreaFt2 - first.grossAreaFt2);
}

function getWallExposure(project: Project, wall: Surface): SideExposure {
  if (wall.adjacentSpace === 'garage') return 'garage';
  return wall.depthBelowGradeFt && hasRole(project, wall, 'basementWall')
    ? 'belowGrade'
    : 'outside';
}

/** A side can have any wall type and depth. */
function getWallDetails({
  envelopeTypeId,
  depthBelowGradeFt,
  isAssumed,
}: Surface): Partial<Surface> {
  return {
    envelopeTypeId,
    depthBelowGradeFt,
    isAssumed: depthBelowGradeFt ? isAssumed : undefined,
  };
}

/** A ceiling or floor keeps a type only if it has `role`, which says what is above or below. */
function getFlatDetails(
  project: Project,
  overlapping: readonly Surface[],
  generated: Surface,
  role: EnvelopeRole | undefined,
): Partial<Surface> {
  const suitable = overlapping.find((surface) => hasRole(project, surface, role));
  return {
    envelopeTypeId: (suitable ?? generated).envelopeTypeId,
    isRadiantFloor: overlapping[0]?.isRadiantFloor,
    crawlspaceWallUFactor: isCrawlspace(generated.adjacentSpace)
      ? overlapping[0]?.crawlspaceWallUFactor
      : undefined,
  };
}

/**
 * Like `changeBoundary`, but the generated surface replaces those that it overlaps. It gets all
 * their openings and the details of the largest, which also sets the exposure of a side.
 */
export function replaceOverlappingSurfaces(
  project: Project,
  roomId: string,
  change: BoundaryChange,
  createId: CreateId,
): Project {
  const { part } = change;
  const room = findRecord(project.rooms, roomId);
  const overlapping = isDrawnRoom(room) ? findOverlappingSurfaces(project, room, part) : [];
  const [largest] = overlapping;
  if (!room || !largest) return changeBoundary(project, roomId, change, createId);

  const isWall = isRoomSide(part);
  const appliedChange = isWall ? { part, exposure: getWallExposure(project, largest) } : change;
  const changedProject = changeBoundary(project, roomId, appliedChange, createId);
  const changedRoom = findRecord(changedProject.rooms, roomId);
  const generated = changedRoom && findPartSurface(changedRoom, part);
  if (!isDrawnRoom(changedRoom) || !generated) return changedProject;

  const details = isWall
    ? getWallDetails(largest)
    : getFlatDetails(project, overlapping, generated, getPartRole(changedRoom.layout, part));
  const openings = overlapping.flatMap((surface) => surface.openings);
  const surfaces = changedRoom.surfaces
    .filter((surface) => !findRecord(overlapping, surface.id))
    .map((surface) => (surface === generated ? { ...generated, ...details, openings } : surface));
  if (!isWall) return saveRoom(changedProject, { ...changedRoom, surfaces });

  // The wall keeps its type and depth, so the default type and depth of the exposure are discarded.
  const { floorDepthBelowGradeFt } = room;
  return saveRoom(project, { ...changedRoom, surfaces, floorDepthBelowGradeFt });
}
