import { type EnvelopeType, envelopeTypeSchema } from '../domain/envelopeType';
import { type GlazingType, glazingTypeSchema } from '../domain/glazingType';
import { defaultRoofFinish } from './cltdAssignment';
import { getConstruction, listConstructions } from './constructions';
import {
  applyEnvelopeConstruction,
  applyGlazingConstruction,
  createEnvelopeType,
  createGlazingType,
  getSlabNominalUFactor,
  getSurfaceDefaults,
  refreshCltdGroup,
} from './typeFactories';

function createEnvelope(number: string, fields: Partial<EnvelopeType> = {}): EnvelopeType {
  return { ...createEnvelopeType('type-1', getConstruction(number)), ...fields };
}

function changeEnvelope(type: EnvelopeType, number: string): EnvelopeType {
  return applyEnvelopeConstruction(type, getConstruction(number));
}

function createGlazing(number: string, fields: Partial<GlazingType> = {}): GlazingType {
  return { ...createGlazingType('type-1', getConstruction(number)), ...fields };
}

describe('createEnvelopeType', () => {
  it('copies the construction and assigns its cooling group', () => {
    expect(createEnvelope('W12A-11-B')).toEqual({
      id: 'type-1',
      name: 'Brick veneer, R-11',
      category: 'wall',
      constructionNo: 'W12A-11-B',
      uFactor: 0.083,
      family: 'woodFrameBrickVeneer',
      cltdGroup: 'wallJ',
    });
  });

  it("starts a roof with its own covering's material", () => {
    expect(createEnvelope('R18A-19-T').roofFinish?.material).toBe('tileOrConcrete');
  });

  it('creates a valid type from every opaque construction', () => {
    const opaque = listConstructions().filter((construction) => construction.family);
    const types = opaque.map((construction) => createEnvelopeType('type-1', construction));
    expect(envelopeTypeSchema.array().parse(types)).toEqual(types);
  });

  it('rejects glazing', () => {
    expect(() => createEnvelope('G1A-2C-V')).toThrow('must be opaque');
  });
});

describe('createGlazingType', () => {
  it('creates a valid type from every window and skylight', () => {
    const glazing = listConstructions().filter((construction) => !construction.family);
    const types = glazing.map((construction) => createGlazingType('type-1', construction));
    expect(glazingTypeSchema.array().parse(types)).toEqual(types);
  });

  it('rejects an opaque construction', () => {
    expect(() => createGlazing('D11A-SC')).toThrow('must be glazing');
  });
});

describe('applyEnvelopeConstruction', () => {
  it('gives an unedited type the values of a new one', () => {
    expect(changeEnvelope(createEnvelope('R18A-19-A'), 'R18A-30-T')).toEqual(
      createEnvelope('R18A-30-T'),
    );
  });

  it('keeps a name that the user changed', () => {
    const type = createEnvelope('W12A-11-B', { name: 'Front wall' });
    expect(changeEnvelope(type, 'W12A-13-V').name).toBe('Front wall');
  });

  it('keeps the roof finish, and the cooling group that follows from it', () => {
    const roofFinish = { ...defaultRoofFinish, isAtticVented: false };
    const changed = changeEnvelope(createEnvelope('C16A-19-24', { roofFinish }), 'C16A-38-24');
    expect(changed).toMatchObject({ roofFinish, cltdGroup: 'attic150' });
  });

  it('keeps a roof material that the user changed', () => {
    const roofFinish = { ...defaultRoofFinish, material: 'woodShake' as const };
    expect(
      changeEnvelope(createEnvelope('R18A-19-A', { roofFinish }), 'R18A-30-A').roofFinish,
    ).toEqual(roofFinish);
  });

  it('removes the F-factor when a slab becomes another floor', () => {
    expect(changeEnvelope(createEnvelope('F22A-0-M'), 'F19A-19-C').fFactor).toBeUndefined();
  });

  it('keeps an overridden cooling group within the family', () => {
    const type = createEnvelope('W12A-11-V', { cltdGroup: 'wallK', isCltdGroupOverridden: true });
    expect(changeEnvelope(type, 'W12A-13-V').cltdGroup).toBe('wallK');
  });

  it('removes an overridden cooling group when the family changes', () => {
    const type = createEnvelope('W12A-11-V', { cltdGroup: 'wallK', isCltdGroupOverridden: true });
    expect(changeEnvelope(type, 'W12K-13').cltdGroup).toBe('attic130');
  });

  it('makes the type no longer assumed', () => {
    expect(
      changeEnvelope(createEnvelope('W12A-11-B', { isAssumed: true }), 'W12A-13-B').isAssumed,
    ).toBeUndefined();
  });
});

describe('applyGlazingConstruction', () => {
  it('keeps the shading', () => {
    const shading = { intShade: 'blinds', extShade: 'screen', overhangDepthFt: 2 } as const;
    const changed = applyGlazingConstruction(
      createGlazing('G1A-1C-M', shading),
      getConstruction('G1A-2C-V'),
    );
    expect(changed).toMatchObject({
      ...shading,
      name: 'Double pane, clear',
      uFactor: 0.49,
      shgc: 0.56,
    });
  });

  it("removes the previous construction's glass class", () => {
    const changed = applyGlazingConstruction(
      createGlazing('G1A-1C-V'),
      getConstruction('G1A-2C-V'),
    );
    expect(changed.glassClass).toBeUndefined();
  });
});

describe('refreshCltdGroup', () => {
  it('follows a changed U-factor', () => {
    expect(refreshCltdGroup(createEnvelope('W12A-13-V', { uFactor: 0.3 })).cltdGroup).toBe('wallA');
  });

  it('keeps an overridden group', () => {
    const type = createEnvelope('W12A-13-V', { cltdGroup: 'wallK', isCltdGroupOverridden: true });
    expect(refreshCltdGroup(type).cltdGroup).toBe('wallK');
  });
});

describe('getSlabNominalUFactor', () => {
  it('spreads the edge loss over a square slab of 1,500 ft²', () => {
    expect(getSlabNominalUFactor(0.589)).toBeCloseTo(0.061, 3);
  });
});

describe('getSurfaceDefaults', () => {
  const outsideWall = {
    asksForExposedPerimeter: false,
    asksForDepthBelowGrade: false,
    isHorizontal: false,
  };

  it.each([
    ['W12A-13-V', {}],
    ['W12P-13', { adjacentSpace: 'garage' }],
    ['W15-0-C', { asksForDepthBelowGrade: true }],
    ['C16A-19-24', { isHorizontal: true }],
    ['F22A-0-M', { isHorizontal: true, asksForExposedPerimeter: true }],
    ['F19A-19-C', { isHorizontal: true, adjacentSpace: 'ventedCrawlspace' }],
    ['F19B-19-C', { isHorizontal: true, adjacentSpace: 'sealedCrawlspace' }],
    ['F19C-19-C', { isHorizontal: true, adjacentSpace: 'garage' }],
  ])('differs for %s from an outside wall by %j', (number, expectedDifference) => {
    expect(getSurfaceDefaults(createEnvelope(number))).toEqual({
      ...outsideWall,
      ...expectedDifference,
    });
  });
});
