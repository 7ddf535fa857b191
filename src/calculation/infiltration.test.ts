import { calculateCheckHouse } from '../../test/support/createCheckHouse';
import type { Project } from '../domain/project';
import { getSuggestedVentCfm } from './ventilation';

describe('infiltration of 1,200 ft³ with 30 CFM of ventilation', () => {
  test.each<[Partial<Project>, number, number]>([
    [{}, 10, 10],
    [{ tightness: 'average' }, 12.2, 6.4],
    [{ tightness: 'average', storyCount: 2 }, 15.8, 8.2],
    [{ tightness: 'average', storyCount: 2, isAttached: true }, 13.8, 7.2],
    [{ tightness: 'average', blowerDoorCfm50: 1000 }, 72.9, 39.4],
    [{ blowerDoorAch50: 50 }, 72.9, 39.4],
    [{ blowerDoorCfm50: 1000, storyCount: 2, shieldingClass: 3 }, 106.0, 57.1],
    [{ blowerDoorCfm50: 1000, heatingAch: 0 }, 0, 39.4],
    [{ fireplaceCount: 2 }, 50, 10],
    [{ exhaustCfm: 40 }, 15.9, 15.9],
    [{ exhaustCfm: 0 }, 0, 0],
    [{ exhaustCfm: 0, fireplaceCount: 2 }, 33.0, 0],
  ])('with %j is %d CFM in winter and %d in summer', (project, winterCfm, summerCfm) => {
    const { winter, summer } = calculateCheckHouse({ project }).infiltration;
    expect([winter.cfm, summer.cfm]).toEqual([
      expect.closeTo(winterCfm, 1),
      expect.closeTo(summerCfm, 1),
    ]);
  });
});

test.each([
  [900, 0.61],
  [901, 0.45],
  [3000, 0.32],
  [3001, 0.28],
])('an average house of %d ft² has %d air changes in winter', (floorAreaFt2, expectedAch) => {
  const { infiltration } = calculateCheckHouse({
    project: { tightness: 'average' },
    room: { floorAreaFt2 },
  });
  expect(infiltration.winter.ach).toBe(expectedAch);
});

test('volume below grade does not leak', () => {
  expect(calculateCheckHouse({ room: { floorDepthBelowGradeFt: 6 } }).infiltration.volumeFt3).toBe(
    300,
  );
});

test('an ACH50 reading refers to the volume above and below grade', () => {
  const loads = calculateCheckHouse({
    project: { blowerDoorAch50: 50 },
    room: { floorDepthBelowGradeFt: 6 },
  });
  expect(loads.infiltration.winter.cfm).toBeCloseTo(72.9, 1);
});

test('a blower-door result gives no leakage without volume above grade', () => {
  const loads = calculateCheckHouse({
    project: { blowerDoorCfm50: 1000 },
    room: { floorDepthBelowGradeFt: 9 },
  });
  expect(loads.infiltration.winter).toMatchObject({ ach: 0, cfm: 0 });
});

test('5,000 ft of elevation reduces an air load by 15.4%', () => {
  const { components } = calculateCheckHouse({ conditions: { elevationFt: 5000 } });
  expect(components.heating.infiltration).toBeCloseTo(660 * 0.846);
});

test('heat recovery reduces sensible and latent ventilation separately', () => {
  const { heating, sensible, latent } = calculateCheckHouse({
    project: { ventSensibleRecoveryPct: 75, ventLatentRecoveryPct: 50 },
  }).components;
  expect([heating, sensible, latent].map((load) => Math.round(load.ventilation))).toEqual([
    495, 165, 306,
  ]);
});

test.each([
  [2000, 3, 90],
  [500, 0, 30],
])(
  'the suggested ventilation for %d ft² and %d bedrooms is %d CFM',
  (areaFt2, bedrooms, expectedCfm) => {
    expect(getSuggestedVentCfm(areaFt2, bedrooms)).toBeCloseTo(expectedCfm);
  },
);
