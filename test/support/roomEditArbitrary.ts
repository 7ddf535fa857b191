import fc from 'fast-check';

import { compassOrientations } from '../../src/domain/orientation';
import type { Project } from '../../src/domain/project';
import type { Room } from '../../src/domain/room';
import {
  duplicateRoom,
  moveRoom,
  removeOpening,
  removeRoom,
  saveRoom,
  saveSurface,
  type SurfacePath,
} from '../../src/domain/roomEdits';
import { roomSides, sideExposures, spacesAbove, spacesBelow } from '../../src/domain/roomLayout';
import {
  changeBoundary,
  removeLayout,
  removeSurface,
  setCeilingHeight,
  setExposedLength,
  setLayoutGeometry,
  type BoundaryChange,
} from '../../src/templates/layoutEdits';
import { findPartSurface } from '../../src/templates/layoutSurfaces';
import { replaceOverlappingSurfaces } from '../../src/templates/manualSurfaces';
import { addRoom, drawRoom, getRoomDefaults } from '../../src/templates/newRoom';
import { addPresetOpening } from '../../src/templates/openingPresets';
import { createTestId } from './drawnHouse';

export type ProjectEdit = (project: Project) => Project;
type RoomEdit = (project: Project, room: Room) => Project;
type SurfaceEdit = (project: Project, path: SurfacePath, openingId: string) => Project;

/** From 3 in to 30 ft, so that some walls are too small for their openings. */
const lengthFt = fc.integer({ min: 1, max: 120 }).map((quarterCount) => quarterCount / 4);
const dimensions = fc.record({ lengthFt, widthFt: lengthFt });
const side = fc.constantFrom(...roomSides);

const boundaryChange: fc.Arbitrary<BoundaryChange> = fc.oneof(
  { arbitrary: fc.record({ part: side, exposure: fc.constantFrom(...sideExposures) }), weight: 3 },
  fc.record({ part: fc.constant('above' as const), space: fc.constantFrom(...spacesAbove) }),
  fc.record({ part: fc.constant('below' as const), space: fc.constantFrom(...spacesBelow) }),
);

function toRoomEdit(update: (room: Room) => Room): RoomEdit {
  return (project, room) => saveRoom(project, update(room));
}

const roomEdit = fc.oneof<fc.MaybeWeightedArbitrary<RoomEdit>[]>(
  {
    arbitrary: boundaryChange.map(
      (change): RoomEdit =>
        (project, room) =>
          changeBoundary(project, room.id, change, createTestId),
    ),
    weight: 6,
  },
  boundaryChange.map(
    (change): RoomEdit =>
      (project, room) =>
        findPartSurface(room, change.part)
          ? project
          : replaceOverlappingSurfaces(project, room.id, change, createTestId),
  ),
  dimensions.map((changes) => toRoomEdit((room) => setLayoutGeometry(room, changes))),
  fc
    .constantFrom(...compassOrientations)
    .map((topOrientation) => toRoomEdit((room) => setLayoutGeometry(room, { topOrientation }))),
  lengthFt.map((heightFt) => toRoomEdit((room) => setCeilingHeight(room, heightFt))),
  fc
    .tuple(side, lengthFt)
    .map(([part, exposedFt]) => toRoomEdit((room) => setExposedLength(room, part, exposedFt))),
  dimensions.map(
    (size): RoomEdit =>
      (project, room) =>
        room.layout ? project : drawRoom(project, room, size, createTestId),
  ),
  lengthFt.map(
    (grossAreaFt2): RoomEdit =>
      (project, room) =>
        saveSurface(project, room.id, {
          id: createTestId(),
          envelopeTypeId: 'wall',
          orientation: 'S',
          grossAreaFt2,
          openings: [],
        }),
  ),
  fc.constantFrom<RoomEdit>(
    toRoomEdit(removeLayout),
    (project, room) => duplicateRoom(project, room.id, createTestId(), createTestId),
    (project, room) => moveRoom(project, room.id, 1),
    (project, room) => moveRoom(project, room.id, -1),
    (project, room) => removeRoom(project, room.id),
  ),
);

const surfaceEdit = fc.oneof<fc.MaybeWeightedArbitrary<SurfaceEdit>[]>(
  {
    arbitrary: fc.record({ kind: fc.constantFrom('window', 'door'), areaFt2: lengthFt }).map(
      (preset): SurfaceEdit =>
        (project, path) =>
          addPresetOpening(project, path, preset, createTestId),
    ),
    weight: 3,
  },
  fc.constantFrom<SurfaceEdit>(removeOpening, removeSurface),
);

function selectItem<T>(items: readonly T[], index: number): T | undefined {
  return items[index % items.length];
}

/** One edit that the room screens can make, to a room and surface chosen by index. */
export const roomEditArbitrary = fc.oneof<fc.MaybeWeightedArbitrary<ProjectEdit>[]>(
  fc.tuple(dimensions, side).map(([size, exposedSide]): ProjectEdit => (project) => {
    const input = { ...getRoomDefaults(project), ...size, name: 'Room' };
    return addRoom(project, createTestId(), input, exposedSide, createTestId);
  }),
  {
    arbitrary: fc.tuple(roomEdit, fc.nat()).map(([edit, index]): ProjectEdit => (project) => {
      const room = selectItem(project.rooms, index);
      return room ? edit(project, room) : project;
    }),
    weight: 6,
  },
  {
    arbitrary: fc
      .tuple(surfaceEdit, fc.nat(), fc.nat())
      .map(([edit, roomIndex, surfaceIndex]): ProjectEdit => (project) => {
        const room = selectItem(project.rooms, roomIndex);
        const surface = room && selectItem(room.surfaces, surfaceIndex);
        if (!room || !surface) return project;
        return edit(
          project,
          { roomId: room.id, surfaceId: surface.id },
          surface.openings[0]?.id ?? '',
        );
      }),
    weight: 3,
  },
);
