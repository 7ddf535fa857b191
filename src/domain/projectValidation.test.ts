import { createHouse } from '../../test/support/createHouse';
import { findProjectViolation, MAX_ROOM_COUNT } from './projectValidation';

const house = createHouse(2);

function replaceFirstWall(changes) {
  const [room, ...otherRooms] = house.rooms;
  const [wall, ...otherSurfaces] = room.surfaces;
  const surfaces = [{ ...wall, ...changes }, ...otherSurfaces];
  return { ...house, rooms: [{ ...room, surfaces }, ...otherRooms] };
}

const createOpenings = (areaFt2, count) => [{ id: 'opening', typeId: 'door', areaFt2, count }];

it('accepts a complete house', () => {
  expect(findProjectViolation(house)).toBeUndefined();
});

it.each([
  ['larger than', 100, createOpenings(120, 1)],
  ['equal to', 100, createOpenings(50, 2)],
  ['equal, apart from floating-point residue, to', 0.1 + 0.2, createOpenings(0.3, 1)],
])('rejects openings %s their wall', (_name, grossAreaFt2, openings) => {
  const project = replaceFirstWall({ grossAreaFt2, openings });
  expect(findProjectViolation(project, house)).toBe('Openings exceed wall area');
});

it('rejects the removal of a type that an unchanged room uses', () => {
  expect(findProjectViolation({ ...house, glazingTypes: [] }, house)).toBe(
    `${house.rooms[0].name} uses a type that is not in this project`,
  );
});

it('rejects a door type used as a surface', () => {
  expect(findProjectViolation(replaceFirstWall({ envelopeTypeId: 'door' }), house)).toMatch(
    /uses a type that is not in this project/,
  );
});

it('rejects two rooms with one id', () => {
  const project = { ...house, rooms: [house.rooms[0], house.rooms[0]] };
  expect(findProjectViolation(project)).toBe('Two records in this project share an id');
});

it('rejects a room past the limit', () => {
  expect(findProjectViolation(createHouse(MAX_ROOM_COUNT + 1))).toBe(
    'A project holds at most 500 rooms',
  );
});
