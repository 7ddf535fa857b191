import { createHouse } from '../../test/support/createHouse';
import { createDrawnHouse, createTestId, DEN_ID } from '../../test/support/drawnHouse';
import type { Project } from '../domain/project';
import { updateRoom } from '../domain/roomEdits';
import { setFloorDepth } from './basementDepth';
import { addAreaRoom, addDrawnRoom, getRoomDefaults } from './newRoom';

const emptyHouse = createHouse(0);

it('assumes nothing above or below the first room of a blank project', () => {
  expect(getRoomDefaults(emptyHouse)).toMatchObject({ above: 'conditioned', below: 'conditioned' });
});

it('starts a typical one-story house with its attic and foundation', () => {
  const project: Project = {
    ...emptyHouse,
    typicalHouse: { yearBuilt: 1978, foundation: 'unheatedBasement' },
  };
  expect(getRoomDefaults(project)).toMatchObject({ above: 'attic', below: 'sealedCrawlspace' });
});

it('draws the front of the house at the bottom', () => {
  expect(getRoomDefaults({ ...emptyHouse, frontOrientation: 'NE' }).topOrientation).toBe('SW');
});

it('inherits the ceiling height, direction and spaces of the last room', () => {
  const inherited = {
    ceilingHeightFt: 9,
    topOrientation: 'E',
    above: 'roof',
    below: 'garage',
  } as const;
  expect(getRoomDefaults(createDrawnHouse(inherited))).toEqual(inherited);
});

it('gives a second basement room the floor depth of the first', () => {
  const house = updateRoom(createDrawnHouse({ below: 'basementFloor' }), DEN_ID, (room) =>
    setFloorDepth(room, 5),
  );
  const input = { ...getRoomDefaults(house), name: 'Store', lengthFt: 8, widthFt: 8 };
  const project = addDrawnRoom(house, 'store', input, createTestId);
  expect(project.rooms[1]?.floorDepthBelowGradeFt).toBe(5);
});

it('marks the depth of a second basement room as assumed while that of the first is', () => {
  const house = createDrawnHouse({ above: 'conditioned', below: 'basementFloor' });
  const input = { ...getRoomDefaults(house), name: 'Store', lengthFt: 8, widthFt: 8 };
  const project = addDrawnRoom(house, 'store', input, createTestId);
  expect(project.rooms[1]?.surfaces).toMatchObject([{ isAssumed: true }]);
});

it('generates nothing for a room entered by floor area', () => {
  const input = { name: 'Loft', floorAreaFt2: 300, ceilingHeightFt: 8 };
  const project = addAreaRoom(createDrawnHouse(), 'loft', input);
  expect(project.rooms[1]).toEqual({ ...input, id: 'loft', surfaces: [] });
});
