import { envelopeCategories } from '../domain/envelopeType';
import { glazingKinds } from '../domain/glazingType';
import {
  findConstruction,
  getConstruction,
  listConstructionGroups,
  listConstructions,
} from './constructions';

const constructions = listConstructions();

describe('the construction library', () => {
  it('holds at least 700 constructions', () => {
    expect(constructions.length).toBeGreaterThanOrEqual(700);
  });

  it.each(['number', 'description'] as const)('gives each a distinct %s', (field) => {
    expect(new Set(constructions.map((each) => each[field])).size).toBe(constructions.length);
  });

  it.each([...envelopeCategories, ...glazingKinds])('lists the groups of every %s', (category) => {
    const usedGroups = constructions
      .filter((each) => each.category === category)
      .map((each) => each.group);
    expect(usedGroups.length).toBeGreaterThan(20);
    expect(new Set(listConstructionGroups(category))).toEqual(new Set(usedGroups));
  });

  it('gives a bare slab its published F-factor and nominal U-factor', () => {
    expect(findConstruction('F22A-0-M')).toMatchObject({ fFactor: 1.358, uFactor: 0.14 });
  });

  it('includes no crawlspace allowance in a floor', () => {
    expect(getConstruction('F19A-0-C').uFactor).toBe(getConstruction('F19C-0-C').uFactor);
  });

  it.each([
    ['G1A-1C-V', 'singleClear'],
    ['G1A-2ELA-I', 'doubleLowELowGain'],
    ['G1A-3C-M', 'tripleClear'],
    ['G1A-2C-V', undefined],
    ['G1A-1C-M+S', undefined],
  ])('gives %s the glass class %s', (number, expectedClass) => {
    expect(getConstruction(number).glassClass).toBe(expectedClass);
  });
});

describe('an unknown construction number', () => {
  it('is not found', () => {
    expect(findConstruction('W99')).toBeUndefined();
  });

  it('is an error where the construction must exist', () => {
    expect(() => getConstruction('W99')).toThrow('received W99');
  });
});
