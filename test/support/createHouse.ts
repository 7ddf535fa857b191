import { getRow } from '../../src/catalog/getRow';
import type { EnvelopeType } from '../../src/domain/envelopeType';
import type { GlazingType } from '../../src/domain/glazingType';
import type { CompassOrientation } from '../../src/domain/orientation';
import { createBlankProject, type Project } from '../../src/domain/project';
import type { Opening, Room, Surface } from '../../src/domain/room';
import { defaultSettings } from '../../src/domain/settings';

/** Columbus, OH: 10 °F in winter, 89 °F in summer, 817 ft. */
export const COLUMBUS_CITY_ID = '724280';
/** Denver, CO: high and dry. */
export const DENVER_CITY_ID = '725650';

const CEILING_HEIGHT_FT = 8;

const envelopeTypes: EnvelopeType[] = [
  {
    id: 'wall',
    name: '2×4 wall, R-13',
    category: 'wall',
    family: 'woodFrame',
    uFactor: 0.089,
    cltdGroup: 'wallC',
  },
  {
    id: 'ceiling',
    name: 'Attic ceiling, R-38',
    category: 'ceiling',
    family: 'atticCeiling',
    uFactor: 0.026,
    cltdGroup: 'attic130',
    roofFinish: {
      material: 'asphaltShingle',
      color: 'dark',
      isAtticVented: true,
      hasRadiantBarrier: false,
    },
  },
  {
    id: 'slab',
    name: 'Slab, R-10 edge',
    category: 'floor',
    family: 'slab',
    uFactor: 0.056,
    fFactor: 0.54,
    cltdGroup: 'ground',
  },
  {
    id: 'door',
    name: 'Insulated steel door',
    category: 'door',
    family: 'door',
    uFactor: 0.35,
    cltdGroup: 'door',
  },
];

const glazingTypes: GlazingType[] = [
  {
    id: 'window',
    kind: 'window',
    name: 'Double low-e, vinyl',
    uFactor: 0.35,
    shgc: 0.4,
    intShade: 'blinds',
    extShade: 'none',
    overhangDepthFt: 1.5,
    overhangHeightFt: 1,
  },
];

interface RoomPlan {
  name: string;
  lengthFt: number;
  widthFt: number;
  /** The first wall runs along the length, and a second along the width. */
  walls: CompassOrientation[];
  windowCount: number;
  hasDoor?: boolean;
}

/** One story of 2,048 ft² with 20 windows. */
const roomPlans: RoomPlan[] = [
  { name: 'Living room', lengthFt: 20, widthFt: 16, walls: ['S', 'W'], windowCount: 4 },
  { name: 'Kitchen', lengthFt: 14, widthFt: 14, walls: ['N', 'W'], windowCount: 2, hasDoor: true },
  { name: 'Dining room', lengthFt: 12, widthFt: 14, walls: ['N'], windowCount: 2 },
  { name: 'Family room', lengthFt: 18, widthFt: 16, walls: ['S', 'E'], windowCount: 3 },
  { name: 'Entry', lengthFt: 8, widthFt: 12, walls: ['S'], windowCount: 0, hasDoor: true },
  { name: 'Laundry', lengthFt: 8, widthFt: 8, walls: ['N'], windowCount: 1 },
  { name: 'Main bedroom', lengthFt: 16, widthFt: 15, walls: ['N', 'E'], windowCount: 2 },
  { name: 'Main bath', lengthFt: 10, widthFt: 10, walls: ['E'], windowCount: 1 },
  { name: 'Second bedroom', lengthFt: 14, widthFt: 12, walls: ['S'], windowCount: 2 },
  { name: 'Third bedroom', lengthFt: 12, widthFt: 12, walls: ['W'], windowCount: 1 },
  { name: 'Study', lengthFt: 12, widthFt: 12, walls: ['N'], windowCount: 2 },
  { name: 'Hall', lengthFt: 30, widthFt: 4, walls: [], windowCount: 0 },
];

function createWalls(roomId: string, plan: RoomPlan): Surface[] {
  return plan.walls.map((orientation, wallIndex) => {
    const id = `${roomId}-wall-${wallIndex + 1}`;
    const lengthFt = wallIndex === 0 ? plan.lengthFt : plan.widthFt;
    const windows: Opening[] = Array.from({ length: plan.windowCount }, (_, index) => ({
      id: `${roomId}-window-${index + 1}`,
      typeId: 'window',
      widthFt: 3,
      heightFt: 5,
      areaFt2: 15,
      count: 1,
    })).filter((_, index) => index % plan.walls.length === wallIndex);
    const door: Opening = { id: `${roomId}-door`, typeId: 'door', areaFt2: 20, count: 1 };
    return {
      id,
      envelopeTypeId: 'wall',
      orientation,
      lengthFt,
      heightFt: CEILING_HEIGHT_FT,
      grossAreaFt2: lengthFt * CEILING_HEIGHT_FT,
      openings: plan.hasDoor && wallIndex === 0 ? [...windows, door] : windows,
    };
  });
}

function createRoom(roomIndex: number): Room {
  const plan = getRow(roomPlans, roomIndex % roomPlans.length);
  const wingNumber = Math.floor(roomIndex / roomPlans.length) + 1;
  const id = `room-${roomIndex + 1}`;
  const floorAreaFt2 = plan.lengthFt * plan.widthFt;
  const walls = createWalls(id, plan);
  const exposedPerimeterFt = walls.reduce((sum, wall) => sum + (wall.lengthFt ?? 0), 0);
  const flatSurface = {
    orientation: 'horizontal' as const,
    grossAreaFt2: floorAreaFt2,
    openings: [],
  };
  return {
    id,
    name: wingNumber === 1 ? plan.name : `${plan.name} ${wingNumber}`,
    floorAreaFt2,
    ceilingHeightFt: CEILING_HEIGHT_FT,
    surfaces: [
      ...walls,
      { ...flatSurface, id: `${id}-ceiling`, envelopeTypeId: 'ceiling' },
      { ...flatSurface, id: `${id}-floor`, envelopeTypeId: 'slab', exposedPerimeterFt },
    ],
  };
}

/** Returns the same complete one-story house for the same `roomCount`. Its plan repeats after 12. */
export function createHouse(roomCount = roomPlans.length): Project {
  return {
    ...createBlankProject(`house-${roomCount}`, defaultSettings, new Date('2026-01-05T12:00:00Z')),
    name: '14 Alder Street',
    client: 'Dana Whitfield',
    siteText: '14 Alder Street, Columbus, OH',
    cityId: COLUMBUS_CITY_ID,
    tightness: 'average',
    storyCount: 1,
    ventCfm: 60,
    applianceBtuh: 2400,
    ducts: { location: 'attic130Trunk', rValue: 8, sealing: 'sealed' },
    includeAedExcursion: true,
    envelopeTypes,
    glazingTypes,
    rooms: Array.from({ length: roomCount }, (_, index) => createRoom(index)),
  };
}
