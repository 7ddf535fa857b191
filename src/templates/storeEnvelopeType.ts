import { getSurfaceDefaults } from '../catalog/typeFactories';
import type { EnvelopeType } from '../domain/envelopeType';
import type { Project } from '../domain/project';
import { quantityRules } from '../domain/quantityRules';
import { findRecord, upsertRecord } from '../domain/records';
import { isCrawlspace, type Room, type Surface } from '../domain/room';
import { getSlabEdgeFt, spacesBelow } from '../domain/roomLayout';
import { roundToDecimals, sumValues } from '../units/rounding';
import { rolesBelow } from './layoutSurfaces';

/**
 * Takes the length of the room's walls, in proportion to the floor's share of the room. That
 * share also discounts the upper stories of a room that stands for a whole house.
 */
function estimateExposedPerimeterFt(project: Project, room: Room, floor: Surface): number {
  const walls = room.surfaces.filter((surface) => {
    const type = findRecord(project.envelopeTypes, surface.envelopeTypeId);
    return type?.category === 'wall' && type.family !== 'kneeWall';
  });
  const wallLengthFt = sumValues(walls.map((wall) => wall.grossAreaFt2)) / room.ceilingHeightFt;
  const floorShare = Math.min(1, floor.grossAreaFt2 / room.floorAreaFt2);
  return Math.min(quantityRules.perimeter.max, roundToDecimals(wallLengthFt * floorShare, 1));
}

function updateFloor(project: Project, room: Room, floor: Surface, type: EnvelopeType): Surface {
  const { adjacentSpace, asksForExposedPerimeter } = getSurfaceDefaults(type);
  const updatedFloor: Surface = {
    ...floor,
    adjacentSpace,
    crawlspaceWallUFactor: isCrawlspace(adjacentSpace) ? floor.crawlspaceWallUFactor : undefined,
    exposedPerimeterFt: undefined,
  };
  if (!asksForExposedPerimeter) return updatedFloor;
  if (room.layout && floor.layoutPart) {
    return { ...updatedFloor, exposedPerimeterFt: getSlabEdgeFt(room.layout) };
  }
  const exposedPerimeterFt = estimateExposedPerimeterFt(project, room, floor);
  return { ...updatedFloor, exposedPerimeterFt, isAssumed: true };
}

function updateRoomFloors(project: Project, room: Room, type: EnvelopeType): Room {
  const floors = room.surfaces.filter((surface) => surface.envelopeTypeId === type.id);
  if (floors.length === 0) return room;
  const surfaces = room.surfaces.map((surface) =>
    floors.includes(surface) ? updateFloor(project, room, surface, type) : surface,
  );
  const below = type.family && spacesBelow.find((space) => rolesBelow[space] === type.family);
  const isLayoutFloor = floors.some((floor) => floor.layoutPart === 'below');
  return room.layout && below && isLayoutFloor
    ? { ...room, surfaces, layout: { ...room.layout, below } }
    : { ...room, surfaces };
}

/**
 * Inserts or replaces `type`. The family of a floor says what is below it, so the floor's surfaces
 * follow a change of family. A wall's surfaces keep their adjacent space and depth below grade,
 * which do not depend on what the wall is made of.
 */
export function storeEnvelopeType(project: Project, type: EnvelopeType): Project {
  const previous = findRecord(project.envelopeTypes, type.id);
  const updated = { ...project, envelopeTypes: upsertRecord(project.envelopeTypes, type) };
  if (type.category !== 'floor' || !previous || previous.family === type.family) return updated;
  return { ...updated, rooms: project.rooms.map((room) => updateRoomFloors(project, room, type)) };
}
