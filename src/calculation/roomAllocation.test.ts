import {
  calculateCheckHouse,
  createCheckHouse,
  type CheckHouseChanges,
} from '../../test/support/createCheckHouse';
import type { LoadComponent, LoadKind } from '../domain/loadComponents';
import type { Room } from '../domain/room';
import type { LoadResult } from './calculateLoads';
import { sumComponents } from './totals';

/** 150 ft² with a west wall and window. */
const outerRoom = createCheckHouse().rooms[0]!;
const innerRoom: Room = {
  id: 'inner',
  name: 'Hall',
  floorAreaFt2: 50,
  ceilingHeightFt: 8,
  surfaces: [],
};

function calculateRooms(rooms: Room[], changes: CheckHouseChanges = {}): LoadResult {
  return calculateCheckHouse({ ...changes, project: { ...changes.project, rooms } });
}

function getRoomShares(loads: LoadResult, load: LoadKind, component: LoadComponent): number[] {
  const blockBtuh = loads.components[load][component];
  return loads.rooms.map((room) =>
    Number((sumComponents(room.lineItems)[load][component] / blockBtuh).toFixed(6)),
  );
}

test('infiltration follows outside wall area', () => {
  expect(getRoomShares(calculateRooms([outerRoom, innerRoom]), 'heating', 'infiltration')).toEqual([
    1, 0,
  ]);
});

test('infiltration follows floor area when no wall faces outdoors', () => {
  const { rooms } = createCheckHouse({ surface: { adjacentSpace: 'garage' } });
  expect(getRoomShares(calculateRooms([...rooms, innerRoom]), 'heating', 'infiltration')).toEqual([
    0.75, 0.25,
  ]);
});

test('latent ventilation follows floor area', () => {
  expect(getRoomShares(calculateRooms([outerRoom, innerRoom]), 'latent', 'ventilation')).toEqual([
    0.75, 0.25,
  ]);
});

test('ventilation and blower heat do not change a room’s share of airflow', () => {
  const getAirflowShare = (project: CheckHouseChanges['project']): number => {
    const { rooms, totals } = calculateRooms([outerRoom, innerRoom], { project });
    return rooms[0]!.totals.coolingCfm / totals.coolingCfm;
  };
  expect(getAirflowShare({ ventCfm: 200, blowerHeatBtuh: 1707 })).toBeCloseTo(
    getAirflowShare({ ventCfm: 0 }),
    9,
  );
});

test('the glass peak goes to the room that has it', () => {
  const loads = calculateRooms([outerRoom, innerRoom], { project: { includeAedExcursion: true } });
  expect(getRoomShares(loads, 'sensible', 'aedExcursion')).toEqual([1, 0]);
});

test.each([
  [undefined, undefined, [0.75, 0.25]],
  [1, undefined, [0.25, 0.75]],
  [0, 2, [0.375, 0.625]],
  [2, 6, [0.25, 0.75]],
  [5, undefined, [1, 0]],
])(
  'rooms with %s and %s of 4 people get shares of %j',
  (outerPeople, innerPeople, expectedShares) => {
    const loads = calculateRooms(
      [
        { ...outerRoom, people: outerPeople },
        { ...innerRoom, people: innerPeople },
      ],
      { project: { people: 4 } },
    );
    expect(loads.components.latent.internal).toBeCloseTo(800);
    expect(getRoomShares(loads, 'latent', 'internal')).toEqual(expectedShares);
  },
);

test('a room with negative latent load gets 0 and offsets the other room', () => {
  const loads = calculateRooms([{ ...outerRoom, people: 0 }, innerRoom], {
    conditions: { grainsDiff: -30 },
    project: { ventCfm: 0, ductLossPct: 0 },
  });
  // 13.33 CFM of infiltration removes 272 Btuh from the outer room; two people add 400 to the hall.
  expect(loads.rooms.map((room) => room.totals.latentBtuh)).toEqual([0, expect.closeTo(128)]);
  expect(loads.raisedLatentBtuh).toBe(0);
});

test.each([[[outerRoom, innerRoom]], [[innerRoom, outerRoom]]])(
  '20%% duct loss applies once to two rooms, in order %#',
  (rooms) => {
    const { totals } = calculateRooms(rooms, { project: { ductLossPct: 20 } });
    expect(totals.heatingBtuh).toBeCloseTo((480 + 600 + 880 + 1980) * 1.2);
  },
);
