import { publishedHouses } from '../../../test/fixtures/houses/publishedHouses';
import { calculateValidProject } from '../../../test/support/calculateValidProject';
import { createHouse } from '../../../test/support/createHouse';
import { createTypicalHouse } from '../../../test/support/createTypicalHouse';
import type { Project } from '../../domain/project';
import { findProjectViolation } from '../../domain/projectValidation';
import type { Room, Surface } from '../../domain/room';
import { dismissCheck, findInputChecks, restoreCheck } from './findInputChecks';
import type { InputCheck } from './inputCheck';

const house = createHouse();

function findActiveChecks(project: Project): InputCheck[] {
  return findInputChecks(calculateValidProject(project), 'IP').active;
}

function findActiveIds(project: Project): string[] {
  return findActiveChecks(project).map((check) => check.id);
}

function editRooms(edit: (room: Room, index: number) => Partial<Room>): Partial<Project> {
  return { rooms: house.rooms.map((room, index) => ({ ...room, ...edit(room, index) })) };
}

function editFirstRoom(edit: (room: Room) => Partial<Room>): Partial<Project> {
  return editRooms((room, index) => (index === 0 ? edit(room) : {}));
}

function editFirstWall(changes: Partial<Surface>): Partial<Project> {
  return editFirstRoom(({ surfaces }) => ({
    surfaces: [{ ...surfaces[0]!, ...changes }, ...surfaces.slice(1)],
  }));
}

function omitSurfaces(room: Room, typeId: string): Partial<Room> {
  return { surfaces: room.surfaces.filter((surface) => surface.envelopeTypeId !== typeId) };
}

function editWindows(edit: (surface: Surface) => Partial<Surface>): Partial<Project> {
  return editRooms((room) => ({
    surfaces: room.surfaces.map((surface) =>
      surface.openings.length > 0 ? { ...surface, ...edit(surface) } : surface,
    ),
  }));
}

function addRoof(uFactor: number, grossAreaFt2 = 340): Partial<Project> {
  const roof: Surface = {
    id: 'roof',
    envelopeTypeId: 'roof',
    orientation: 'horizontal',
    grossAreaFt2,
    openings: [],
  };
  return {
    envelopeTypes: [
      ...house.envelopeTypes,
      { id: 'roof', name: 'Roof', category: 'roof', uFactor },
    ],
    ...editFirstRoom((room) => ({ surfaces: [...room.surfaces, roof] })),
  };
}

const twoStoryRooms = editRooms((room, index) =>
  omitSurfaces(room, index < 5 ? 'ceiling' : 'slab'),
);

describe('plausible houses', () => {
  test.each<[string, Partial<Project>]>([
    ['one story', {}],
    ['two stories', { ...twoStoryRooms, storyCount: 2 }],
    [
      'two stories without a story count',
      { ...twoStoryRooms, storyCount: undefined, tightness: undefined, infiltrationAch: 0.4 },
    ],
    ['a partly vaulted room', addRoof(0.04, 100)],
    [
      'one room that is still being entered',
      { ducts: undefined, rooms: [{ ...house.rooms[0]!, surfaces: [] }] },
    ],
  ])('%s raises no check', (_, changes) => {
    expect(findActiveIds({ ...house, ...changes })).toEqual([]);
  });

  test('a new house with a heated basement raises no check', () => {
    const project = createTypicalHouse(
      { yearBuilt: 2024, foundation: 'heatedBasement', floorAreaFt2: 2800, ductLocation: 'inside' },
      { mode: 'block' },
    );
    expect(calculateValidProject(project).loads.checksums.ft2PerTon).toBeGreaterThan(3000);
    expect(findActiveIds(project)).toEqual([]);
  });

  test.each(Object.values(publishedHouses))(
    '$project.name raises no false alarm',
    ({ project }) => {
      // Bell's winter design temperature is 10 °F below that of its weather station.
      expect(findActiveIds(project)).toEqual(project.id === 'bell' ? ['padded:heatDesignF'] : []);
    },
  );
});

const fixableMistakes: [id: string, fixLabel: string, changes: Partial<Project>][] = [
  ['padded:heatDesignF', 'Use 10°F', { localConditions: { heatDesignF: 0 } }],
  ['padded:coolDesignF', 'Use 89°F', { localConditions: { coolDesignF: 95 } }],
  ['padded:indoorHeatF', 'Use 70°F', { indoorHeatF: 76 }],
  ['padded:indoorCoolF', 'Use 75°F', { indoorCoolF: 68 }],
  ['peopleAboveBedrooms', 'Use 4', { people: 8 }],
  ['roomsAboveHouse:people', 'Use 5 for the house', editFirstRoom(() => ({ people: 5 }))],
  [
    'roomsAboveHouse:applianceBtuh',
    'Use 3,000 Btuh for the house',
    editFirstRoom(() => ({ applianceBtuh: 3000 })),
  ],
  ['ductFraction:ductLossPct', 'Use 15%', { ducts: undefined, ductLossPct: 0.15 }],
  ['ductFraction:ductSensiblePct', 'Use 7%', { ductSensiblePct: 0.07 }],
  ['roofOverCeiling:room-1', 'Remove the roof', addRoof(0.4)],
  ['roofOverCeiling:room-1', 'Remove the ceiling', addRoof(0.02)],
  ['inchesAsFeet:room-1:ceilingHeightFt', 'Use 8′', editFirstRoom(() => ({ ceilingHeightFt: 96 }))],
  [
    'inchesAsFeet:room-1-wall-1:heightFt',
    'Use 9′',
    editFirstWall({ heightFt: 108, grossAreaFt2: 2160 }),
  ],
  [
    'inchesAsFeet:big:openingSize',
    'Use 2′',
    editFirstWall({
      grossAreaFt2: 900,
      openings: [
        { id: 'big', typeId: 'window', widthFt: 24, heightFt: 24, areaFt2: 576, count: 1 },
      ],
    }),
  ],
  [
    'inchesAsFeet:window:overhangDepthFt',
    'Use 1′ 6″',
    { glazingTypes: [{ ...house.glazingTypes[0]!, overhangDepthFt: 18 }] },
  ],
  [
    'rValueAsUFactor:window',
    'Use U 0.400',
    { glazingTypes: [{ ...house.glazingTypes[0]!, uFactor: 2.5 }] },
  ],
  [
    'rValueAsUFactor:door',
    'Use U 0.500',
    {
      envelopeTypes: house.envelopeTypes.map((type) =>
        type.id === 'door' ? { ...type, uFactor: 2 } : type,
      ),
    },
  ],
];

test.each(fixableMistakes)('%s is resolved by "%s"', (id, fixLabel, changes) => {
  const project = { ...house, ...changes };
  const fix = findActiveChecks(project).find((check) => check.id === id)?.fix;
  expect(fix?.label).toBe(fixLabel);

  const fixedProject = fix!.apply(project, () => 'new-id');
  expect(findProjectViolation(fixedProject)).toBeUndefined();
  expect(findActiveIds(fixedProject)).not.toContain(id);
});

test.each<[string, Partial<Project>]>([
  [
    'shortOfFootprint:ceilingOrRoof',
    editRooms((room, index) => (index < 4 ? omitSurfaces(room, 'ceiling') : {})),
  ],
  [
    'shortOfFootprint:floor',
    editRooms((room, index) => (index < 4 ? omitSurfaces(room, 'slab') : {})),
  ],
  ['glassArea:low', editWindows(() => ({ openings: [] }))],
  [
    'glassArea:high',
    editWindows(({ openings }) => ({
      grossAreaFt2: 400,
      openings: openings.map((opening) => ({ ...opening, count: 3 })),
    })),
  ],
  ['coolingLoad:high', { applianceBtuh: 60_000 }],
  ['coolingLoad:low', { ...editRooms(() => ({ floorAreaFt2: 2000 })), tightness: 'veryTight' }],
  ['bareDucts', { ducts: { ...house.ducts!, rValue: 0 } }],
  ['largeDuctSystem', { ducts: { ...house.ducts!, servedFloorAreaFt2: 3500 } }],
  ['tropics', { localConditions: { lat: -12 } }],
  ['latentRaisedToZero', { localConditions: { grainsDiff: -40 } }],
])('%s is raised', (id, changes) => {
  expect(findActiveIds({ ...house, ...changes })).toContain(id);
});

test('fixing a ceiling height also shortens the walls that took it', () => {
  const changes = editFirstRoom((room) => ({
    ceilingHeightFt: 96,
    surfaces: room.surfaces.map((surface) =>
      surface.heightFt
        ? { ...surface, heightFt: 96, grossAreaFt2: surface.grossAreaFt2 * 12 }
        : surface,
    ),
  }));
  const project = { ...house, ...changes };
  expect(findActiveChecks(project)[0]!.fix!.apply(project, () => 'new-id')).toEqual(house);
});

test('a message uses the unit system', () => {
  const { active } = findInputChecks(calculateValidProject({ ...house, indoorCoolF: 68 }), 'SI');
  expect(active[0]!.message).toContain('23.9°C, not 20.0°C');
});

describe('dismissal', () => {
  const project = dismissCheck({ ...house, people: 8 }, 'peopleAboveBedrooms');

  test('moves a check out of the active list', () => {
    expect(findInputChecks(calculateValidProject(project), 'IP')).toMatchObject({
      active: [],
      dismissed: [{ id: 'peopleAboveBedrooms' }],
    });
  });

  test('can be undone', () => {
    expect(findActiveIds(restoreCheck(project, 'peopleAboveBedrooms'))).toEqual([
      'peopleAboveBedrooms',
    ]);
  });
});
