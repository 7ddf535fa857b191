import { createHouse } from '../../test/support/createHouse';
import { getConstruction } from '../catalog/constructions';
import { createEnvelopeType } from '../catalog/typeFactories';
import type { Project } from '../domain/project';
import { findProjectViolation } from '../domain/projectValidation';
import { changeBoundary } from './layoutEdits';
import { addDrawnRoom } from './newRoom';
import { storeEnvelopeType } from './storeEnvelopeType';

const SLAB = 'F22A-0-M';
const CRAWLSPACE_FLOOR = 'F19A-19-C';

/** A 20 × 16 ft room on a slab, with two outside walls. */
const house = createHouse(1);

function changeType(project: Project, typeId: string, constructionNumber: string) {
  return storeEnvelopeType(
    project,
    createEnvelopeType(typeId, getConstruction(constructionNumber)),
  );
}

function findFloor(project: Project) {
  return project.rooms[0]?.surfaces.find((surface) => surface.envelopeTypeId === 'slab');
}

function createDrawnHouse() {
  let idCount = 0;
  const createId = () => `id-${++idCount}`;
  const room = {
    name: 'Den',
    lengthFt: 12,
    widthFt: 10,
    ceilingHeightFt: 8,
    topOrientation: 'N',
    above: 'conditioned',
    below: 'slab',
  } as const;
  const project = addDrawnRoom({ ...house, rooms: [] }, 'den', room, createId);
  return changeBoundary(project, 'den', { part: 'top', exposure: 'outside' }, createId);
}

it('puts a slab that becomes a crawlspace floor over a crawlspace, without its edge', () => {
  expect(findFloor(changeType(house, 'slab', CRAWLSPACE_FLOOR))).toMatchObject({
    adjacentSpace: 'ventedCrawlspace',
    exposedPerimeterFt: undefined,
  });
});

it('gives a crawlspace floor that becomes a slab an assumed edge along its walls', () => {
  const project = changeType(changeType(house, 'slab', CRAWLSPACE_FLOOR), 'slab', SLAB);
  expect(findFloor(project)).toMatchObject({
    adjacentSpace: undefined,
    exposedPerimeterFt: 20 + 16,
    isAssumed: true,
  });
});

it('changes what is below a drawn room', () => {
  const project = changeType(createDrawnHouse(), 'slab', CRAWLSPACE_FLOOR);
  expect(project.rooms[0]?.layout?.below).toBe('ventedCrawlspace');
});

it('takes the slab edge of a drawn room from its diagram', () => {
  const project = changeType(
    changeType(createDrawnHouse(), 'slab', CRAWLSPACE_FLOOR),
    'slab',
    SLAB,
  );
  expect(findFloor(project)?.exposedPerimeterFt).toBe(12);
});

it('leaves the rooms alone when the family stays the same', () => {
  expect(changeType(house, 'slab', SLAB).rooms).toBe(house.rooms);
});

it('leaves the rooms alone when a wall changes family', () => {
  expect(changeType(house, 'wall', 'W12A-11-B').rooms).toBe(house.rooms);
});

it('is refused when a wall in use would become a door', () => {
  expect(findProjectViolation(changeType(house, 'wall', 'D11A-SC'), house)).toMatch(/Living room/);
});
