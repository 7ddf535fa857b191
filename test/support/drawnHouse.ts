import type { Project } from '../../src/domain/project';
import type { LayoutPart, RoomSide, SideExposure } from '../../src/domain/roomLayout';
import { changeBoundary } from '../../src/templates/layoutEdits';
import { findPartSurface } from '../../src/templates/layoutSurfaces';
import { addDrawnRoom, type DrawnRoomInput } from '../../src/templates/newRoom';
import { addPresetOpening, type OpeningPreset } from '../../src/templates/openingPresets';
import { createHouse } from './createHouse';

export const DEN_ID = 'den';

export const windowPreset: OpeningPreset = { kind: 'window', widthFt: 3, heightFt: 5, areaFt2: 15 };

let idCount = 0;

export function createTestId() {
  idCount += 1;
  return `test-${idCount}`;
}

export function getDen(project: Project) {
  const den = project.rooms.find((room) => room.id === DEN_ID);
  if (!den) throw new Error(`project must have the room ${DEN_ID}`);
  return den;
}

export function getDenSurface(project: Project, part: LayoutPart) {
  const surface = findPartSurface(getDen(project), part);
  if (!surface) throw new Error(`part must have a surface, received ${part}`);
  return surface;
}

export function getDenPath(project: Project, part: LayoutPart) {
  return { roomId: DEN_ID, surfaceId: getDenSurface(project, part).id };
}

export function exposeDenSide(project: Project, part: RoomSide, exposure: SideExposure) {
  return changeBoundary(project, DEN_ID, { part, exposure }, createTestId);
}

export function addDenOpening(project: Project, part: LayoutPart, preset = windowPreset) {
  return addPresetOpening(project, getDenPath(project, part), preset, createTestId);
}

/** A house of one 18 × 12 × 8 ft room on a slab under an attic, with north at the top. */
export function createDrawnHouse(changes: Partial<DrawnRoomInput> = {}): Project {
  const input: DrawnRoomInput = {
    name: 'Den',
    lengthFt: 18,
    widthFt: 12,
    ceilingHeightFt: 8,
    topOrientation: 'N',
    above: 'attic',
    below: 'slab',
    ...changes,
  };
  return addDrawnRoom(createHouse(0), DEN_ID, input, createTestId);
}

/** The drawn house with an outside wall to the south, which has one 3 × 5 ft window. */
export function createDrawnHouseWithWindow(): Project {
  return addDenOpening(exposeDenSide(createDrawnHouse(), 'bottom', 'outside'), 'bottom');
}
