import { createHouse } from '../../test/support/createHouse';
import { createTestId } from '../../test/support/drawnHouse';
import { setOpeningType } from './openingEdits';
import type { Project } from './project';
import { findProjectViolation } from './projectValidation';
import { duplicateRoom, findSurface, moveRoom, updateRoom, updateSurface } from './roomEdits';
import { createUniqueRoomName } from './roomNames';

const house = createHouse(3);
const wallPath = { roomId: 'room-1', surfaceId: 'room-1-wall-1' };

function listNames(project: Project) {
  return project.rooms.map((room) => room.name);
}

function setWallDepth(project: Project, depthBelowGradeFt: number | undefined) {
  return updateSurface(project, wallPath, (wall) => ({ ...wall, depthBelowGradeFt }));
}

it('inserts a numbered copy after the original', () => {
  const project = duplicateRoom(house, 'room-2', 'copy', createTestId);
  expect(listNames(project)).toEqual(['Living room', 'Kitchen', 'Kitchen 2', 'Dining room']);
});

it('gives the surfaces and openings of a copy their own ids', () => {
  expect(
    findProjectViolation(duplicateRoom(house, 'room-1', 'copy', createTestId)),
  ).toBeUndefined();
});

it('continues the numbering of a numbered name', () => {
  expect(createUniqueRoomName([{ name: 'Bedroom 2' }], 'Bedroom 2')).toBe('Bedroom 3');
});

it('keeps a numbered name within the length limit', () => {
  const name = 'a'.repeat(200);
  expect(createUniqueRoomName([{ name }], name)).toBe(`${'a'.repeat(198)} 2`);
});

it('moves a room down', () => {
  expect(listNames(moveRoom(house, 'room-1', 1))).toEqual([
    'Kitchen',
    'Living room',
    'Dining room',
  ]);
});

it('does not move the first room up', () => {
  expect(moveRoom(house, 'room-1', -1)).toBe(house);
});

it('sets the floor depth from a wall below grade', () => {
  expect(setWallDepth(house, 5).rooms[0]?.floorDepthBelowGradeFt).toBe(5);
});

it('clears the floor depth with the last wall below grade', () => {
  const project = setWallDepth(setWallDepth(house, 5), undefined);
  expect(project.rooms[0]?.floorDepthBelowGradeFt).toBeUndefined();
});

it('keeps an entered floor depth through another edit of the wall', () => {
  const entered = updateRoom(setWallDepth(house, 5), 'room-1', (room) => ({
    ...room,
    floorDepthBelowGradeFt: 3,
  }));
  const project = updateSurface(entered, wallPath, (wall) => ({ ...wall, orientation: 'E' }));
  expect(project.rooms[0]?.floorDepthBelowGradeFt).toBe(3);
});

it('no longer marks a changed surface as assumed', () => {
  const project = updateSurface(house, wallPath, (wall) => ({ ...wall, isAssumed: true }));
  expect(findSurface(project, wallPath)?.isAssumed).toBeUndefined();
});

it('drops the curb of a skylight that becomes a window', () => {
  const openings = house.glazingTypes.map((type) => setOpeningType({ curbAreaFt2: 3 }, type));
  expect(openings).toEqual([{ typeId: 'window' }]);
});
