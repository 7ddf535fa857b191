import { calculateValidProject } from '../../test/support/calculateValidProject';
import {
  createDrawnHouse,
  createTestId,
  DEN_ID,
  getDen,
  getDenSurface,
} from '../../test/support/drawnHouse';
import { getConstruction } from '../catalog/constructions';
import { createEnvelopeType } from '../catalog/typeFactories';
import type { Project } from '../domain/project';
import type { Surface } from '../domain/room';
import { saveSurface, updateRoom } from '../domain/roomEdits';
import type { SpaceBelow } from '../domain/roomLayout';
import { replaceOverlappingSurfaces } from './manualSurfaces';

const libraryTypes = [
  createEnvelopeType('basement', getConstruction('W15-0-C')),
  createEnvelopeType('crawlspace', getConstruction('F19A-19-C')),
];

/** Each surface is as large as the south side of the den unless it says otherwise. */
function createHouseWith(...surfaces: Partial<Surface>[]): Project {
  const house = createDrawnHouse({ below: 'conditioned' });
  return surfaces.reduce<Project>(
    (project, surface) =>
      saveSurface(project, DEN_ID, {
        id: createTestId(),
        envelopeTypeId: 'wall',
        orientation: 'S',
        grossAreaFt2: 144,
        openings: [],
        ...surface,
      }),
    { ...house, envelopeTypes: [...house.envelopeTypes, ...libraryTypes] },
  );
}

function replaceSouthWalls(project: Project) {
  const change = { part: 'bottom', exposure: 'outside' } as const;
  return replaceOverlappingSurfaces(project, DEN_ID, change, createTestId);
}

function replaceFloors(project: Project, space: SpaceBelow) {
  return replaceOverlappingSurfaces(project, DEN_ID, { part: 'below', space }, createTestId);
}

describe.each<[string, Partial<Surface>, string]>([
  ['an outside wall', {}, 'outside'],
  ['a wall to the garage', { adjacentSpace: 'garage' }, 'garage'],
  ['a basement wall', { envelopeTypeId: 'basement', depthBelowGradeFt: 5 }, 'belowGrade'],
  ['a walk-out basement wall', { envelopeTypeId: 'basement', depthBelowGradeFt: 0 }, 'outside'],
  ['a partly buried frame wall', { depthBelowGradeFt: 3 }, 'outside'],
])('replacing %s of the same size', (_, wall, expectedExposure) => {
  const house = createHouseWith(wall);

  it('keeps the loads', () => {
    expect(calculateValidProject(replaceSouthWalls(house)).loads.totals).toEqual(
      calculateValidProject(house).loads.totals,
    );
  });

  it(`makes the side ${expectedExposure}`, () => {
    expect(getDen(replaceSouthWalls(house)).layout?.sides.bottom.exposure).toBe(expectedExposure);
  });
});

it('adds no unused type', () => {
  const house = createHouseWith({ adjacentSpace: 'garage' });
  expect(replaceSouthWalls(house).envelopeTypes).toEqual(house.envelopeTypes);
});

it('keeps an entered floor depth', () => {
  const house = updateRoom(
    createHouseWith({ envelopeTypeId: 'basement', depthBelowGradeFt: 5 }),
    DEN_ID,
    (room) => ({ ...room, floorDepthBelowGradeFt: 6 }),
  );
  expect(getDen(replaceSouthWalls(house)).floorDepthBelowGradeFt).toBe(6);
});

it('takes the type of the largest of several walls', () => {
  const house = createHouseWith({ grossAreaFt2: 40 }, { envelopeTypeId: 'basement' });
  expect(getDenSurface(replaceSouthWalls(house), 'bottom').envelopeTypeId).toBe('basement');
});

describe('replacing a floor over a crawlspace', () => {
  const house = createHouseWith({
    envelopeTypeId: 'crawlspace',
    orientation: 'horizontal',
    adjacentSpace: 'ventedCrawlspace',
    crawlspaceWallUFactor: 0.1,
  });

  it('keeps its type and crawlspace walls over a crawlspace', () => {
    expect(getDenSurface(replaceFloors(house, 'ventedCrawlspace'), 'below')).toMatchObject({
      envelopeTypeId: 'crawlspace',
      crawlspaceWallUFactor: 0.1,
    });
  });

  it('takes the slab type on a slab', () => {
    expect(getDenSurface(replaceFloors(house, 'slab'), 'below')).toMatchObject({
      envelopeTypeId: 'slab',
      crawlspaceWallUFactor: undefined,
    });
  });
});
