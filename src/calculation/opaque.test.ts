import { calculateCheckHouse, type CheckHouseChanges } from '../../test/support/createCheckHouse';
import type { Surface } from '../domain/room';
import { calculateBelowGradeUFactor, calculateCltd } from './opaque';

describe('calculateCltd', () => {
  test.each([
    ['wallE', 95, 20, 22.4],
    ['wallE', 95, 15.9, 26.4],
    ['wallE', 95, 16, 22.4],
    ['wallE', 95, 25, 22.4],
    ['wallE', 95, 25.1, 17.4],
    ['wallE', 97, 20, 24.4],
    ['wallE', 115, 20, 42.4],
    ['wallE', 80, 20, 7.4],
    ['wallE', 60, 20, 0],
    ['ground', 125, 20, 0],
  ] as const)(
    '%s at %d °F with a range of %d °F is %d',
    (group, coolDesignF, dailyRangeF, expectedCltd) => {
      const { basis } = calculateCheckHouse({ conditions: { coolDesignF, dailyRangeF } });
      expect(calculateCltd(group, basis)).toBeCloseTo(expectedCltd);
    },
  );
});

function calculateFloor(surface: Partial<Surface>, changes: CheckHouseChanges = {}) {
  const { heating, sensible } = calculateCheckHouse({
    ...changes,
    envelopeType: { category: 'floor', ...changes.envelopeType },
    surface: { orientation: 'horizontal', openings: [], ...surface },
  }).components;
  return [heating.floors, sensible.floors];
}

describe('a 100 ft² floor with U 0.1', () => {
  test.each<[Partial<Surface>, number, number]>([
    [{}, 600, 150],
    [{ adjacentSpace: 'garage' }, 600, 260],
    [{ adjacentSpace: 'unconditioned' }, 600, 200],
    [{ adjacentSpace: 'sealedCrawlspace' }, 356.1, 118.7],
    [{ adjacentSpace: 'ventedCrawlspace' }, 380.6, 126.9],
    [{ adjacentSpace: 'sealedCrawlspace', crawlspaceWallUFactor: 0.1 }, 120, 40],
    [{ isRadiantFloor: true }, 850, 150],
  ])('with %j loses %d and gains %d Btuh', (surface, heatingBtuh, sensibleBtuh) => {
    expect(calculateFloor(surface)).toEqual([
      expect.closeTo(heatingBtuh, 1),
      expect.closeTo(sensibleBtuh, 1),
    ]);
  });

  test('has no radiant loss in a warm winter', () => {
    expect(calculateFloor({ isRadiantFloor: true }, { conditions: { heatDesignF: 70 } })[0]).toBe(
      0,
    );
  });
});

describe('a slab with F 0.5 and a nominal U of 0.1', () => {
  const slab: CheckHouseChanges = { envelopeType: { fFactor: 0.5, cltdGroup: 'ground' } };

  test.each([
    [30, 900],
    [0, 0],
    [undefined, 600],
  ])(
    'with an exposed edge of %s ft loses %d Btuh and gains none',
    (exposedPerimeterFt, heatingBtuh) => {
      expect(calculateFloor({ exposedPerimeterFt }, slab)).toEqual([heatingBtuh, 0]);
    },
  );
});

describe('a wall below grade', () => {
  test('has U 0.0562 for U 0.1 at 6 ft', () => {
    expect(calculateBelowGradeUFactor(0.1, 6)).toBeCloseTo(0.0562, 4);
  });

  test('is split into 75 ft² in soil and 5 ft² of net wall in air', () => {
    const { heating, sensible } = calculateCheckHouse({
      surface: { depthBelowGradeFt: 6 },
    }).components;
    expect(heating.walls).toBeCloseTo((0.0562 * 75 + 0.1 * 5) * 60, 0);
    expect(sensible.walls).toBeCloseTo(0.1 * 5 * 22.4);
  });

  test('counts as above grade at less than 2 ft', () => {
    const { heating } = calculateCheckHouse({ surface: { depthBelowGradeFt: 1.9 } }).components;
    expect(heating.walls).toBeCloseTo(480);
  });

  test('is no deeper than it is high', () => {
    const { heating } = calculateCheckHouse({
      surface: { depthBelowGradeFt: 9, wallHeightFt: 6 },
    }).components;
    expect(heating.walls).toBeCloseTo(0.0562 * 80 * 60, 0);
  });
});

test.each([
  ['outdoors', 31],
  ['garage', 37],
] as const)('a door to %s has a CLTD of %d', (adjacentSpace, expectedCltd) => {
  const { components } = calculateCheckHouse({
    surface: { adjacentSpace },
    opening: { typeId: 'door' },
  });
  expect(components.sensible.doors).toBeCloseTo(0.4 * 20 * expectedCltd);
});
