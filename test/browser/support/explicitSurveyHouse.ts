import type { Orientation } from '../../../src/domain/orientation';
import { createBlankProject, type Project } from '../../../src/domain/project';
import type { Room, Surface } from '../../../src/domain/room';
import { defaultSettings } from '../../../src/domain/settings';
import {
  ensureEnvelopeType,
  ensureWindowType,
  type EnvelopeRole,
} from '../../../src/templates/defaultTypes';
import { applyTypicalHouse } from '../../../src/templates/typicalHouse';
import { COLUMBUS_CITY_ID } from '../../support/createHouse';
import { createTestId } from '../../support/drawnHouse';

type OpeningRow = [kind: 'window' | 'door', widthFt: number, heightFt: number, count: number];
type SurfaceRow = [
  role: EnvelopeRole,
  orientation: Orientation,
  grossAreaFt2: number,
  openings?: OpeningRow[],
  details?: Partial<Surface>,
];
type RoomRow = Pick<Room, 'floorAreaFt2' | 'floorDepthBelowGradeFt'> & { surfaces: SurfaceRow[] };

const DOOR_HEIGHT_FT = 80 / 12;
const garage = { adjacentSpace: 'garage' } as const;
const belowGrade = { depthBelowGradeFt: 6 };

/** The surveyed house, with every area written out. No diagram code takes part. */
const roomRows: Record<string, RoomRow> = {
  'Living room': {
    floorAreaFt2: 243,
    surfaces: [
      ['wall', 'S', 144, [['window', 3, 5, 2]]],
      ['wall', 'W', 108, [['window', 6, 4, 1]]],
    ],
  },
  Entry: { floorAreaFt2: 48, surfaces: [['wall', 'S', 64, [['door', 3, DOOR_HEIGHT_FT, 1]]]] },
  Kitchen: {
    floorAreaFt2: 168,
    surfaces: [
      ['wall', 'N', 112, [['window', 3, 3, 1]]],
      ['wall', 'W', 96, [['window', 2.5, 4, 1]]],
    ],
  },
  'Dining room': {
    floorAreaFt2: 144,
    surfaces: [
      ['wall', 'N', 96, [['window', 3, 5, 2]]],
      ['garageWall', 'E', 56, [['door', 32 / 12, DOOR_HEIGHT_FT, 1]], garage],
    ],
  },
  'Family room': {
    floorAreaFt2: 280,
    surfaces: [
      ['wall', 'N', 160, [['window', 6, 4, 1]]],
      ['wall', 'E', 112, [['window', 3, 5, 2]]],
      ['garageWall', 'S', 160, [], garage],
      ['atticCeiling', 'horizontal', 280],
      ['slab', 'horizontal', 280, [], { exposedPerimeterFt: 54 }],
    ],
  },
  'Main bedroom': {
    floorAreaFt2: 224,
    surfaces: [
      ['wall', 'S', 128, [['window', 3, 5, 2]]],
      ['wall', 'W', 112, [['window', 2.5, 4, 1]]],
      ['atticCeiling', 'horizontal', 224],
    ],
  },
  Bedroom: {
    floorAreaFt2: 132,
    surfaces: [
      ['wall', 'N', 96, [['window', 2.5, 4, 1]]],
      ['wall', 'W', 88, [['window', 2.5, 4, 1]]],
      ['atticCeiling', 'horizontal', 132],
    ],
  },
  Bathroom: {
    floorAreaFt2: 72,
    surfaces: [
      ['wall', 'N', 72, [['window', 3, 3, 1]]],
      ['atticCeiling', 'horizontal', 72],
    ],
  },
  'Bedroom 2': {
    floorAreaFt2: 240,
    surfaces: [
      ['wall', 'N', 160],
      ['wall', 'E', 96, [['window', 3, 3, 1]]],
      ['wall', 'S', 160, [['window', 2.5, 4, 2]]],
      ['atticCeiling', 'horizontal', 240],
      ['floorOverGarage', 'horizontal', 240, [], garage],
    ],
  },
  Basement: {
    floorAreaFt2: 624,
    floorDepthBelowGradeFt: 6,
    surfaces: [
      ['basementWall', 'N', 208, [['window', 2.5, 1.5, 2]], belowGrade],
      ['basementWall', 'E', 192, [], belowGrade],
      ['basementWall', 'S', 208, [], belowGrade],
      ['basementWall', 'W', 192, [['window', 2.5, 1.5, 1]], belowGrade],
      ['basementFloor', 'horizontal', 624],
    ],
  },
};

export function createExplicitSurveyHouse(): Project {
  let project = applyTypicalHouse(
    { ...createBlankProject('explicit', defaultSettings, new Date()), cityId: COLUMBUS_CITY_ID },
    { yearBuilt: 1978, storyCount: 2, foundation: 'heatedBasement', ductLocation: 'attic130Trunk' },
    createTestId,
  );

  function getTypeId(role: EnvelopeRole | 'window') {
    const ensured =
      role === 'window'
        ? ensureWindowType(project, createTestId)
        : ensureEnvelopeType(project, role, createTestId);
    project = ensured.project;
    return ensured.typeId;
  }

  const rooms = Object.entries(roomRows).map(([name, room]) => ({
    ...room,
    id: createTestId(),
    name,
    ceilingHeightFt: 8,
    surfaces: room.surfaces.map(([role, orientation, grossAreaFt2, openings = [], details]) => ({
      ...details,
      id: createTestId(),
      envelopeTypeId: getTypeId(role),
      orientation,
      grossAreaFt2,
      openings: openings.map(([kind, widthFt, heightFt, count]) => ({
        id: createTestId(),
        typeId: getTypeId(kind),
        areaFt2: widthFt * heightFt,
        heightFt,
        count,
      })),
    })),
  }));
  return { ...project, rooms };
}
