import type { CreateId } from '../../src/domain/commonSchemas';
import { measureOpening } from '../../src/domain/openingEdits';
import type { Project } from '../../src/domain/project';
import { findRecord } from '../../src/domain/records';
import {
  roomSides,
  type RoomSide,
  type SpaceAbove,
  type SpaceBelow,
} from '../../src/domain/roomLayout';
import { changeBoundary, getDefaultExposure } from '../../src/templates/layoutEdits';
import { findPartSurface } from '../../src/templates/layoutSurfaces';
import { addDrawnRoom, getRoomDefaults } from '../../src/templates/newRoom';
import { addPresetOpening, type OpeningPreset } from '../../src/templates/openingPresets';

const presets = {
  door: { kind: 'door', ...measureOpening({ widthFt: 3, heightFt: 80 / 12 }) },
  small: { kind: 'window', ...measureOpening({ widthFt: 2, heightFt: 3 }) },
  medium: { kind: 'window', ...measureOpening({ widthFt: 3, heightFt: 4 }) },
  large: { kind: 'window', ...measureOpening({ widthFt: 3, heightFt: 5 }) },
  picture: { kind: 'window', ...measureOpening({ widthFt: 6, heightFt: 5 }) },
} satisfies Record<string, OpeningPreset>;

/** An exposed side lists its openings. A side that is absent is an inside wall. */
type SidePlans = Partial<Record<RoomSide, (keyof typeof presets)[] | 'garage'>>;

export type RoomPlan = [name: string, lengthFt: number, widthFt: number, sides: SidePlans];

export interface StoryPlan {
  above: SpaceAbove;
  below: SpaceBelow;
  rooms: RoomPlan[];
}

/** Draws a room with the same edits that the room editor applies. */
function addPlannedRoom(
  project: Project,
  { above, below }: StoryPlan,
  [name, lengthFt, widthFt, sides]: RoomPlan,
  createId: CreateId,
): Project {
  const roomId = createId();
  const input = { ...getRoomDefaults(project), name, lengthFt, widthFt, above, below };
  let current = addDrawnRoom(project, roomId, input, createId);

  for (const part of roomSides) {
    const side = sides[part];
    if (side === undefined) continue;
    const exposure = side === 'garage' ? side : getDefaultExposure({ below });
    current = changeBoundary(current, roomId, { part, exposure }, createId);

    const room = findRecord(current.rooms, roomId);
    const surfaceId = room && findPartSurface(room, part)?.id;
    if (surfaceId === undefined) throw new Error(`Room ${name} must have a surface for ${part}`);
    for (const presetName of side === 'garage' ? [] : side) {
      current = addPresetOpening(current, { roomId, surfaceId }, presets[presetName], createId);
    }
  }
  return current;
}

export function addStory(project: Project, story: StoryPlan, createId: CreateId): Project {
  return story.rooms.reduce(
    (current, room) => addPlannedRoom(current, story, room, createId),
    project,
  );
}
