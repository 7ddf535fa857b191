import { calculateCheckHouse } from '../../test/support/createCheckHouse';
import type { Ducts } from '../domain/systemInputs';
import { estimateDuctLoads } from './ductEstimate';

const climate = { lat: 40, heatDesignF: 10, coolDesignF: 95, dailyRangeF: 20, grainsDiff: 30 };
const atticDucts: Ducts = { location: 'attic130Trunk', rValue: 6, sealing: 'sealed' };

describe('trunk ducts in a vented attic over 2,000 ft²', () => {
  test.each<[Partial<Ducts>, number, number, number]>([
    [{}, 22, 35, 726],
    [{ exposedFraction: 0.5 }, 11, 17.5, 363],
    [{ supplyAreaFt2: 810, returnAreaFt2: 348, exposedFraction: 0.5 }, 44, 70, 1452],
    [{ supplyAreaFt2: 810 }, 22, 35, 726],
  ])('with %j give %d%%, %d%% and %d Btuh', (changes, heatingPct, sensiblePct, latentBtuh) => {
    expect(estimateDuctLoads({ ...atticDucts, ...changes }, climate, 2000)).toEqual({
      heatingPct: expect.closeTo(heatingPct),
      sensiblePct: expect.closeTo(sensiblePct),
      latentBtuh: expect.closeTo(latentBtuh),
    });
  });

  test('have no latent load in a dry climate', () => {
    expect(estimateDuctLoads(atticDucts, { ...climate, grainsDiff: -20 }, 2000).latentBtuh).toBe(0);
  });
});

test('an entered figure precedes the estimate, which precedes the single percentage', () => {
  const { heating, sensible, latent } = calculateCheckHouse({
    project: { ducts: { ...atticDucts, servedFloorAreaFt2: 2000 }, ductHeatingPct: 0 },
  }).components;
  expect([heating.ducts, sensible.ducts, latent.ducts]).toEqual([
    0,
    expect.closeTo(0.35 * 3911.8, 1),
    726,
  ]);
});

test('a percentage adds nothing to a negative latent subtotal', () => {
  expect(calculateCheckHouse({ conditions: { grainsDiff: -30 } }).components.latent.ducts).toBe(0);
});
