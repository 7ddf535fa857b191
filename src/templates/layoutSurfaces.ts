import { getSurfaceDefaults } from '../catalog/typeFactories';
import type { CreateId } from '../domain/commonSchemas';
import type { EnvelopePart, Project } from '../domain/project';
import { findRecord } from '../domain/records';
import type { Room, Surface } from '../domain/room';
import { replaceSurfaces, saveRoom } from '../domain/roomEdits';
import {
  getExposedLengthFt,
  getLayoutAreaFt2,
  getSideOrientation,
  getSlabEdgeFt,
  isRoomSide,
  layoutParts,
  type LayoutPart,
  type RoomLayout,
  type SideExposure,
  type SpaceAbove,
  type SpaceBelow,
} from '../domain/roomLayout';
import { removeFloatError } from '../units/rounding';
import { getBasementDepth } from './basementDepth';
import { ensureEnvelopeType, type EnvelopeRole } from './defaultTypes';

export type DrawnRoom = Room & { layout: RoomLayout };

const wallRoles: Partial<Record<SideExposure, EnvelopeRole>> = {
  outside: 'wall',
  garage: 'garageWall',
  belowGrade: 'basementWall',
};

export const rolesAbove: Partial<Record<SpaceAbove, EnvelopeRole>> = {
  attic: 'atticCeiling',
  roof: 'roof',
};

export const rolesBelow: Partial<Record<SpaceBelow, EnvelopeRole>> = {
  slab: 'slab',
  basementFloor: 'basementFloor',
  ventedCrawlspace: 'floorOverVentedCrawlspace',
  sealedCrawlspace: 'floorOverSealedCrawlspace',
  garage: 'floorOverGarage',
  outdoors: 'floorOverOutdoors',
};

export function isDrawnRoom(room: Room | undefined): room is DrawnRoom {
  return room?.layout !== undefined;
}

export function findPartSurface(room: Room, part: LayoutPart): Surface | undefined {
  return room.surfaces.find((surface) => surface.layoutPart === part);
}

/** Undefined for a part that borders conditioned space, and so has no surface. */
export function getPartRole(layout: RoomLayout, part: LayoutPart): EnvelopeRole | undefined {
  if (part === 'above') return rolesAbove[layout.above];
  if (part === 'below') return rolesBelow[layout.below];
  return wallRoles[layout.sides[part].exposure];
}

export function getEnvelopePart(part: LayoutPart): EnvelopePart {
  if (isRoomSide(part)) return 'walls';
  return part === 'above' ? 'ceilingOrRoof' : 'floor';
}

type PartGeometry = Pick<
  Surface,
  'orientation' | 'lengthFt' | 'heightFt' | 'grossAreaFt2' | 'exposedPerimeterFt'
>;

function measurePart({ layout, ceilingHeightFt }: DrawnRoom, part: LayoutPart): PartGeometry {
  const isWall = isRoomSide(part);
  const lengthFt = isWall ? getExposedLengthFt(layout, part) : layout.lengthFt;
  const heightFt = isWall ? ceilingHeightFt : layout.widthFt;
  return {
    orientation: isWall ? getSideOrientation(layout, part) : 'horizontal',
    lengthFt,
    heightFt,
    grossAreaFt2: removeFloatError(lengthFt * heightFt),
    ...(getPartRole(layout, part) === 'slab' && { exposedPerimeterFt: getSlabEdgeFt(layout) }),
  };
}

/** Recomputes the floor area and the geometry of each generated surface from the layout. */
export function fitRoomToLayout(room: DrawnRoom): DrawnRoom {
  return {
    ...room,
    floorAreaFt2: getLayoutAreaFt2(room.layout),
    surfaces: room.surfaces.map((surface) =>
      surface.layoutPart ? { ...surface, ...measurePart(room, surface.layoutPart) } : surface,
    ),
  };
}

/**
 * Stores `room` with the surfaces that its layout calls for, followed by those added by hand.
 * A part whose role differs from that in `previousLayout` takes the type and details of the new
 * role, and keeps its id and openings.
 */
export function saveDrawnRoom(
  project: Project,
  room: DrawnRoom,
  previousLayout: RoomLayout,
  createId: CreateId,
): Project {
  const basement = getBasementDepth(room);
  let { floorDepthBelowGradeFt } = room;
  let typedProject = project;
  const generatedSurfaces: Surface[] = [];
  for (const part of layoutParts) {
    const role = getPartRole(room.layout, part);
    if (role === undefined) continue;
    const surface = findPartSurface(room, part);
    if (surface && role === getPartRole(previousLayout, part)) {
      generatedSurfaces.push(surface);
      continue;
    }
    const ensured = ensureEnvelopeType(typedProject, role, createId);
    typedProject = ensured.project;
    const type = findRecord(typedProject.envelopeTypes, ensured.typeId);
    const isBelowGrade = role === 'basementWall' || role === 'basementFloor';
    if (role === 'basementFloor') floorDepthBelowGradeFt = basement.depthFt;
    generatedSurfaces.push({
      ...measurePart(room, part),
      id: surface?.id ?? createId(),
      layoutPart: part,
      envelopeTypeId: ensured.typeId,
      adjacentSpace: type && getSurfaceDefaults(type).adjacentSpace,
      depthBelowGradeFt: role === 'basementWall' ? basement.depthFt : undefined,
      isAssumed: isBelowGrade && basement.isAssumed ? true : undefined,
      isRadiantFloor: surface?.isRadiantFloor,
      openings: surface?.openings ?? [],
    });
  }
  const manualSurfaces = room.surfaces.filter((surface) => !surface.layoutPart);
  const nextRoom = replaceSurfaces({ ...room, floorDepthBelowGradeFt }, [
    ...generatedSurfaces,
    ...manualSurfaces,
  ]);
  return saveRoom(typedProject, fitRoomToLayout({ ...nextRoom, layout: room.layout }));
}
