import {
  envelopeCategories,
  envelopeTypeSchema,
  familiesByCategory,
  type EnvelopeTypeDraft,
} from '../domain/envelopeType';
import { getConstruction } from './constructions';
import {
  convertToCustomEnvelopeType,
  convertToCustomGlazingType,
  overrideCltdGroup,
  setEnvelopeCategory,
  setEnvelopeFamily,
} from './customTypes';
import { createEnvelopeType, createGlazingType } from './typeFactories';

const libraryWall = createEnvelopeType('wall', getConstruction('W12A-11-B'));
const customWall = convertToCustomEnvelopeType(libraryWall);
const customSlab = convertToCustomEnvelopeType(
  createEnvelopeType('slab', getConstruction('F22A-0-M')),
);

function isValid(type: EnvelopeTypeDraft) {
  return envelopeTypeSchema.safeParse(type).success;
}

describe('converting to a custom type', () => {
  it('keeps the U-factor and family, and names the type after the family', () => {
    expect(customWall).toMatchObject({
      constructionNo: undefined,
      uFactor: libraryWall.uFactor,
      name: 'Frame wall with brick veneer',
    });
  });

  it('keeps a name that the user entered', () => {
    expect(convertToCustomEnvelopeType({ ...libraryWall, name: 'Front' }).name).toBe('Front');
  });

  it('drops the glass class of the construction', () => {
    const skylight = createGlazingType('skylight', getConstruction('S8C-3EEA-B'));
    expect(convertToCustomGlazingType(skylight).glassClass).toBeUndefined();
  });
});

describe('setEnvelopeFamily', () => {
  it('drops the F-factor of a slab that becomes a framed floor', () => {
    expect(setEnvelopeFamily(customSlab, 'floorOverGarage').fFactor).toBeUndefined();
  });

  it('gives a framed floor that becomes a slab an F-factor', () => {
    const floor = setEnvelopeFamily(customSlab, 'floorOverGarage');
    expect(setEnvelopeFamily(floor, 'slab').fFactor).toBeGreaterThan(0);
  });

  it('gives a knee wall a roof finish and an attic group', () => {
    expect(setEnvelopeFamily(customWall, 'kneeWall').cltdGroup).toBe('attic130');
  });

  it.each(familiesByCategory.floor)('leaves a stored floor valid as %s', (family) => {
    expect(isValid(setEnvelopeFamily(customSlab, family))).toBe(true);
  });
});

describe.each(envelopeCategories)('setEnvelopeCategory to %s', (category) => {
  it.each([libraryWall, customWall, customSlab])('leaves $name valid', (type) => {
    const moved = setEnvelopeCategory(type, category);
    expect(isValid(moved)).toBe(true);
    expect(familiesByCategory[category]).toContain(moved.family);
  });
});

it('returns to the automatic cooling group when the override is removed', () => {
  const overridden = overrideCltdGroup(libraryWall, 'wallA');
  expect(overrideCltdGroup(overridden, undefined).cltdGroup).toBe(libraryWall.cltdGroup);
});
