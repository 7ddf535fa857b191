import { getSurfaceDefaults } from '../catalog/typeFactories';
import type { CreateId } from '../domain/commonSchemas';
import { rotateOrientation, type CompassOrientation } from '../domain/orientation';
import type { Project } from '../domain/project';
import { createQuantitySchema, quantityRules, type QuantityRule } from '../domain/quantityRules';
import type { Opening, Room, Surface } from '../domain/room';
import { WHOLE_HOUSE_ROOM_NAME } from '../domain/roomNames';
import type { Foundation } from '../domain/typicalHouse';
import { ensureEnvelopeType, ensureWindowType, type EnvelopeRole } from './defaultTypes';

export const estimateAssumptions = {
  /** The front and back are the long sides. */
  lengthToWidthRatio: 1.5,
  ceilingHeightFt: 8,
  /** Of the floor area above grade. */
  glassFraction: 0.15,
  window: { widthFt: 3, heightFt: 5 },
  door: { widthFt: 3, heightFt: 80 / 12 },
  basementDepthFt: 7,
  /** Applies while the project has no front direction. */
  frontOrientation: 'S',
} as const;

/** The range in which the assumed windows and doors fit the assumed walls. */
export const estimateFloorAreaRule: QuantityRule = {
  ...quantityRules.areaOrZero,
  noun: 'a floor area',
  min: 200,
  max: 15_000,
};

export const floorRolesByFoundation = {
  slab: 'slab',
  ventedCrawlspace: 'floorOverVentedCrawlspace',
  unheatedBasement: 'floorOverSealedCrawlspace',
  heatedBasement: 'basementFloor',
} as const satisfies Record<Foundation, EnvelopeRole>;

interface EstimateInputs {
  /** Above grade, over all stories. */
  floorAreaFt2: number;
  storyCount: number;
  foundation: Foundation;
}

interface Side {
  orientation: CompassOrientation;
  lengthFt: number;
  hasDoor: boolean;
}

interface Footprint {
  areaFt2: number;
  perimeterFt: number;
  sides: Side[];
}

interface RecordIds {
  createId: CreateId;
  getTypeId: (role: EnvelopeRole | 'window') => string;
}

/** Lengths are rounded to whole feet and the area to whole square feet, as a user would type them. */
function createFootprint(areaFt2: number, front: CompassOrientation): Footprint {
  const exactWidthFt = Math.sqrt(areaFt2 / estimateAssumptions.lengthToWidthRatio);
  const widthFt = Math.round(exactWidthFt);
  const lengthFt = Math.round(areaFt2 / exactWidthFt);
  return {
    areaFt2: Math.round(areaFt2),
    perimeterFt: 2 * (lengthFt + widthFt),
    sides: [
      { orientation: front, lengthFt, hasDoor: true },
      { orientation: rotateOrientation(front, 2), lengthFt: widthFt, hasDoor: false },
      { orientation: rotateOrientation(front, 4), lengthFt, hasDoor: true },
      { orientation: rotateOrientation(front, 6), lengthFt: widthFt, hasDoor: false },
    ],
  };
}

function createOpening(kind: 'window' | 'door', count: number, ids: RecordIds): Opening {
  const { widthFt, heightFt } = estimateAssumptions[kind];
  const areaFt2 = widthFt * heightFt;
  return { id: ids.createId(), typeId: ids.getTypeId(kind), widthFt, heightFt, areaFt2, count };
}

function createWall(role: EnvelopeRole, side: Side, heightFt: number, ids: RecordIds): Surface {
  const { orientation, lengthFt } = side;
  return {
    id: ids.createId(),
    envelopeTypeId: ids.getTypeId(role),
    orientation,
    lengthFt,
    heightFt,
    grossAreaFt2: lengthFt * heightFt,
    isAssumed: true,
    openings: [],
  };
}

function createFlatSurface(role: EnvelopeRole, footprint: Footprint, ids: RecordIds): Surface {
  return {
    id: ids.createId(),
    envelopeTypeId: ids.getTypeId(role),
    orientation: 'horizontal',
    grossAreaFt2: footprint.areaFt2,
    isAssumed: true,
    openings: [],
  };
}

function createFloor(foundation: Foundation, footprint: Footprint, ids: RecordIds): Surface {
  const family = floorRolesByFoundation[foundation];
  return {
    ...createFlatSurface(family, footprint, ids),
    adjacentSpace: getSurfaceDefaults({ category: 'floor', family }).adjacentSpace,
    exposedPerimeterFt: foundation === 'slab' ? footprint.perimeterFt : undefined,
  };
}

function createHouseRoom(inputs: EstimateInputs, footprint: Footprint, ids: RecordIds): Room {
  const { floorAreaFt2, storyCount, foundation } = inputs;
  const { ceilingHeightFt, glassFraction, window } = estimateAssumptions;
  const windowCount = (glassFraction * floorAreaFt2) / (window.widthFt * window.heightFt);

  const surfaces = footprint.sides.map((side): Surface => {
    const sideWindowCount = Math.round((windowCount * side.lengthFt) / footprint.perimeterFt);
    const openings = [
      ...(sideWindowCount > 0 ? [createOpening('window', sideWindowCount, ids)] : []),
      ...(side.hasDoor ? [createOpening('door', 1, ids)] : []),
    ];
    return { ...createWall('wall', side, storyCount * ceilingHeightFt, ids), openings };
  });
  surfaces.push(createFlatSurface('atticCeiling', footprint, ids));
  if (foundation !== 'heatedBasement') surfaces.push(createFloor(foundation, footprint, ids));
  return {
    id: ids.createId(),
    name: WHOLE_HOUSE_ROOM_NAME,
    floorAreaFt2,
    ceilingHeightFt,
    surfaces,
  };
}

/** A room of its own, because the depth of a room's floor applies to all of its volume. */
function createBasementRoom(footprint: Footprint, ids: RecordIds): Room {
  const { ceilingHeightFt, basementDepthFt } = estimateAssumptions;
  const walls = footprint.sides.map((side) => ({
    ...createWall('basementWall', side, ceilingHeightFt, ids),
    depthBelowGradeFt: basementDepthFt,
  }));
  return {
    id: ids.createId(),
    name: 'Basement',
    floorAreaFt2: footprint.areaFt2,
    ceilingHeightFt,
    floorDepthBelowGradeFt: basementDepthFt,
    surfaces: [...walls, createFloor('heatedBasement', footprint, ids)],
  };
}

function isEstimatedRoom({ surfaces, ceilingHeightFt, people, applianceBtuh }: Room): boolean {
  return (
    surfaces.length > 0 &&
    surfaces.every((surface) => surface.isAssumed && !surface.layoutPart) &&
    ceilingHeightFt === estimateAssumptions.ceilingHeightFt &&
    people === undefined &&
    applianceBtuh === undefined
  );
}

/** True in block mode, until the project has a room or surface that the user entered or changed. */
export function canApplyQuickEstimate(project: Project): boolean {
  return project.mode === 'block' && project.rooms.every(isEstimatedRoom);
}

/** Returns the floor area of an estimate that can still be generated again. */
export function findEstimatedFloorAreaFt2(project: Project): number | undefined {
  if (!canApplyQuickEstimate(project)) return undefined;
  return createQuantitySchema(estimateFloorAreaRule).safeParse(project.rooms[0]?.floorAreaFt2).data;
}

/** Replaces the project's rooms with a house that follows `estimateAssumptions`. */
export function applyQuickEstimate(
  project: Project,
  inputs: EstimateInputs,
  createId: CreateId,
): Project {
  let typedProject = project;
  function getTypeId(role: EnvelopeRole | 'window'): string {
    const ensured =
      role === 'window'
        ? ensureWindowType(typedProject, createId)
        : ensureEnvelopeType(typedProject, role, createId);
    typedProject = ensured.project;
    return ensured.typeId;
  }

  const ids = { createId, getTypeId };
  const front = project.frontOrientation ?? estimateAssumptions.frontOrientation;
  const footprint = createFootprint(inputs.floorAreaFt2 / inputs.storyCount, front);
  const rooms = [createHouseRoom(inputs, footprint, ids)];
  if (inputs.foundation === 'heatedBasement') rooms.push(createBasementRoom(footprint, ids));
  return { ...typedProject, rooms };
}
