import type { z } from 'zod';

import type { CreateId } from '../domain/commonSchemas';
import { rotateOrientation } from '../domain/orientation';
import type { Project } from '../domain/project';
import { roomSchema, type Room } from '../domain/room';
import { saveRoom } from '../domain/roomEdits';
import {
  getLayoutAreaFt2,
  roomLayoutSchema,
  type RoomLayout,
  type RoomSide,
  type SpaceBelow,
} from '../domain/roomLayout';
import type { Foundation } from '../domain/typicalHouse';
import { findEnteredDepthFt } from './basementDepth';
import { changeBoundary, getDefaultExposure } from './layoutEdits';
import { isDrawnRoom, saveDrawnRoom, type DrawnRoom } from './layoutSurfaces';

const DEFAULT_CEILING_HEIGHT_FT = 8;
const HALF_TURN_STEP_COUNT = 4;

export const areaRoomInputSchema = roomSchema.pick({
  name: true,
  floorAreaFt2: true,
  ceilingHeightFt: true,
});
type AreaRoomInput = z.infer<typeof areaRoomInputSchema>;

export const roomDimensionsSchema = roomLayoutSchema.pick({ lengthFt: true, widthFt: true });
export type RoomDimensions = z.infer<typeof roomDimensionsSchema>;

export const drawnRoomInputSchema = roomSchema
  .pick({ name: true, ceilingHeightFt: true })
  .extend(roomLayoutSchema.omit({ sides: true }).shape);
export type DrawnRoomInput = z.infer<typeof drawnRoomInputSchema>;

export type RoomInput = AreaRoomInput | DrawnRoomInput;
type RoomDefaults = Omit<DrawnRoomInput, 'name' | keyof RoomDimensions>;
export type RoomDraft = RoomDefaults & Partial<AreaRoomInput & RoomDimensions>;

/** What lies under the ground floor, which is where a survey starts. */
const spacesBelowByFoundation: Record<Foundation, SpaceBelow> = {
  slab: 'slab',
  ventedCrawlspace: 'ventedCrawlspace',
  unheatedBasement: 'sealedCrawlspace',
  heatedBasement: 'conditioned',
};

function findLastDrawnRoom(project: Project): DrawnRoom | undefined {
  return project.rooms.filter(isDrawnRoom).at(-1);
}

/**
 * A new room inherits from the last one. The first follows the typical house, if there is one,
 * and is drawn with the front of the house at the bottom.
 */
export function getRoomDefaults(project: Project): RoomDefaults {
  const ceilingHeightFt = project.rooms.at(-1)?.ceilingHeightFt ?? DEFAULT_CEILING_HEIGHT_FT;
  const lastLayout = findLastDrawnRoom(project)?.layout;
  if (lastLayout) {
    const { topOrientation, above, below } = lastLayout;
    return { ceilingHeightFt, topOrientation, above, below };
  }
  const { typicalHouse, storyCount = 1, frontOrientation = 'S' } = project;
  return {
    ceilingHeightFt,
    topOrientation: rotateOrientation(frontOrientation, HALF_TURN_STEP_COUNT),
    above: typicalHouse && storyCount === 1 ? 'attic' : 'conditioned',
    below: typicalHouse ? spacesBelowByFoundation[typicalHouse.foundation] : 'conditioned',
  };
}

/** Returns a layout whose four sides are inside walls. */
export function createLayout(fields: Omit<RoomLayout, 'sides'>): RoomLayout {
  const { lengthFt, widthFt, topOrientation, above, below } = fields;
  const side = { exposure: 'inside' } as const;
  const sides = { top: side, right: side, bottom: side, left: side };
  return { lengthFt, widthFt, topOrientation, above, below, sides };
}

export function addAreaRoom(project: Project, roomId: string, input: AreaRoomInput): Project {
  return saveRoom(project, { ...input, id: roomId, surfaces: [] });
}

/** Appends a room with its ceiling and floor. A basement room inherits an entered floor depth. */
export function addDrawnRoom(
  project: Project,
  roomId: string,
  input: DrawnRoomInput,
  createId: CreateId,
): Project {
  const layout = createLayout(input);
  const room: DrawnRoom = {
    id: roomId,
    name: input.name,
    floorAreaFt2: getLayoutAreaFt2(layout),
    ceilingHeightFt: input.ceilingHeightFt,
    layout,
    surfaces: [],
  };
  const lastRoom = findLastDrawnRoom(project);
  if (lastRoom && layout.below === 'basementFloor') {
    room.floorDepthBelowGradeFt = findEnteredDepthFt(lastRoom);
  }
  return saveDrawnRoom(project, room, layout, createId);
}

/** Appends a room of either kind. `exposedSide` becomes a drawn room's first exposed wall. */
export function addRoom(
  project: Project,
  roomId: string,
  input: RoomInput,
  exposedSide: RoomSide | undefined,
  createId: CreateId,
): Project {
  if ('floorAreaFt2' in input) return addAreaRoom(project, roomId, input);
  const drawnProject = addDrawnRoom(project, roomId, input, createId);
  if (exposedSide === undefined) return drawnProject;
  const change = { part: exposedSide, exposure: getDefaultExposure(input) };
  return changeBoundary(drawnProject, roomId, change, createId);
}

/** Gives a room that was entered by floor area a diagram. That generates no surface yet. */
export function drawRoom(
  project: Project,
  room: Room,
  dimensions: RoomDimensions,
  createId: CreateId,
): Project {
  const layout = createLayout({
    ...dimensions,
    topOrientation: getRoomDefaults(project).topOrientation,
    above: 'conditioned',
    below: 'conditioned',
  });
  return saveDrawnRoom(project, { ...room, layout }, layout, createId);
}
