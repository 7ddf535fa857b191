import { cltdGroups, envelopeFamilies, type RoofFinish } from '../domain/envelopeType';
import { defaultRoofFinish, getCltdGroup } from './cltdAssignment';

describe('getCltdGroup', () => {
  it.each([
    ['woodFrame', 0.086, 'wallD'],
    ['woodFrame', 0.087, 'wallC'],
    ['woodFrame', 2.5, 'wallA'],
    ['woodFrameBrickVeneer', 0.083, 'wallJ'],
    ['concreteBlock', 0.48, 'wallE'],
    ['basementConcrete', 0.08, 'wallJ'],
    ['garageWall', 0.086, 'wallD'],
    ['kneeWall', 0.08, 'attic130'],
    ['atticCeiling', 0.05, 'attic130'],
    ['roof', 0.3, 'roofR6Dark'],
    ['roof', 1 / 21, 'roofR21Dark'],
    ['roof', 0.047, 'roofR30Dark'],
    ['roof', 0.033, 'roofR31Dark'],
    ['roof', 0.0001, 'roofR31Dark'],
    ['door', 0.5, 'door'],
    ['slab', 0.14, 'ground'],
    ['basementFloor', 0.02, 'ground'],
    ['floorOverGarage', 0.05, 'floorExposed'],
  ] as const)('assigns %s with U %f to %s', (family, uFactor, expectedGroup) => {
    expect(getCltdGroup({ family, uFactor })).toBe(expectedGroup);
  });

  it.each<[Partial<RoofFinish>, string]>([
    [{ hasRadiantBarrier: true }, 'attic120'],
    [{ isAtticVented: false }, 'attic150'],
    [{ isAtticVented: false, hasRadiantBarrier: true }, 'attic130'],
    [{ material: 'tileOrConcrete', color: 'light' }, 'attic105'],
    [{ material: 'metalOrMembrane', color: 'white' }, 'attic95'],
  ])('assigns a ceiling under the finish %j to %s', (change, expectedGroup) => {
    const roofFinish = { ...defaultRoofFinish, ...change };
    expect(getCltdGroup({ family: 'atticCeiling', uFactor: 0.05, roofFinish })).toBe(expectedGroup);
  });

  it('takes the shade of a roof from its finish', () => {
    const roofFinish: RoofFinish = { ...defaultRoofFinish, material: 'tileOrConcrete' };
    expect(getCltdGroup({ family: 'roof', uFactor: 0.05, roofFinish })).toBe('roofR21Medium');
  });

  it.each(envelopeFamilies)('has a group for %s over the whole U-factor range', (family) => {
    const groups = [0.001, 0.1, 2.5].map((uFactor) => getCltdGroup({ family, uFactor }));
    expect(cltdGroups).toEqual(expect.arrayContaining(groups));
  });
});
