import fc from 'fast-check';

import { calculableProjectArbitrary } from '../../test/support/calculableProjectArbitrary';
import { calculateValidProject } from '../../test/support/calculateValidProject';
import { createHouse } from '../../test/support/createHouse';
import { listCities } from '../catalog/cities';
import { loadKinds } from '../domain/loadComponents';
import type { Project } from '../domain/project';
import { sumValues } from '../units/rounding';
import type { LoadResult } from './calculateLoads';
import type { LoadTotals } from './totals';

const totalFields: (keyof LoadTotals)[] = [
  'heatingBtuh',
  'sensibleBtuh',
  'latentBtuh',
  'coolingCfm',
  'heatingCfm',
];

function assertForAllProjects(assertLoads: (loads: LoadResult, project: Project) => void): void {
  fc.assert(
    fc.property(calculableProjectArbitrary, (project) => {
      assertLoads(calculateValidProject(project).loads, project);
    }),
  );
}

/** Allows for floating-point error in proportion to the largest figures of `loads`. */
function expectEqualSums(actual: number, expected: number, loads: LoadResult): void {
  const magnitudeBtuh = sumValues(loads.lineItems.map((item) => Math.abs(item.btuh)));
  expect(Math.abs(actual - expected)).toBeLessThanOrEqual(1e-11 * Math.max(1, magnitudeBtuh));
}

function hasValidTotals(loads: LoadResult): boolean {
  return [loads, ...loads.rooms].every(({ totals }) =>
    Object.values(totals).every((value) => Number.isFinite(value) && value >= 0),
  );
}

test('rooms sum to the block', () => {
  assertForAllProjects((loads) => {
    for (const field of totalFields) {
      expectEqualSums(
        sumValues(loads.rooms.map((room) => room.totals[field])),
        loads.totals[field],
        loads,
      );
    }
  });
});

test('the order of rooms, surfaces and openings does not matter', () => {
  assertForAllProjects((loads, project) => {
    const rooms = [...project.rooms].reverse().map((room) => ({
      ...room,
      surfaces: [...room.surfaces]
        .reverse()
        .map((surface) => ({ ...surface, openings: [...surface.openings].reverse() })),
    }));
    const reversedRooms = [...calculateValidProject({ ...project, rooms }).loads.rooms].reverse();
    loads.rooms.forEach((room, index) => {
      for (const field of totalFields) {
        expectEqualSums(reversedRooms[index]!.totals[field], room.totals[field], loads);
      }
    });
  });
});

test('line items add up to the totals of the block and of each room', () => {
  assertForAllProjects((loads) => {
    for (const { lineItems, totals } of [loads, ...loads.rooms]) {
      for (const load of loadKinds) {
        const valuesBtuh = lineItems.filter((item) => item.load === load).map((item) => item.btuh);
        expectEqualSums(sumValues(valuesBtuh), totals[`${load}Btuh`], loads);
      }
    }
  });
});

test('the factors of each line item multiply to its Btuh', () => {
  assertForAllProjects(({ lineItems }) => {
    const products = lineItems.map((item) =>
      item.factors.reduce((product, { value }) => product * value, 1),
    );
    expect(products).toEqual(lineItems.map((item) => item.btuh));
  });
});

test('every valid project has finite totals that are not negative', () => {
  assertForAllProjects((loads) => expect(hasValidTotals(loads)).toBe(true));
});

test('a house has finite totals that are not negative in every bundled city', () => {
  const house = { ...createHouse(), includeAltitude: true };
  const failingCities = listCities().filter(
    (city) => !hasValidTotals(calculateValidProject({ ...house, cityId: city.id }).loads),
  );
  expect(failingCities).toEqual([]);
});
