import { randomUUID } from 'node:crypto';

import { createHouse } from '../../test/support/createHouse';
import { createTypicalHouse, typicalAnswers } from '../../test/support/createTypicalHouse';
import { confirmTypes } from '../domain/typeEdits';
import { applyTypicalHouse, getInitialAnswers } from './typicalHouse';

describe('applyTypicalHouse', () => {
  it('creates assumed library types for the foundation', () => {
    const { envelopeTypes, glazingTypes } = createTypicalHouse({ foundation: 'heatedBasement' });
    expect(envelopeTypes.map(({ family }) => family)).toEqual([
      'woodFrame',
      'atticCeiling',
      'basementFloor',
      'door',
      'basementConcrete',
    ]);
    expect([...envelopeTypes, ...glazingTypes].map(({ isAssumed }) => isAssumed)).toEqual(
      Array(6).fill(true),
    );
  });

  it('assumes the suggested ducts and appliances, with altitude and the glass peak', () => {
    expect(createTypicalHouse()).toMatchObject({
      ducts: { location: 'attic130Trunk', rValue: 6, sealing: 'sealed' },
      applianceBtuh: 2400,
      assumedInputs: ['airLeakage', 'ducts', 'appliances'],
      includeAltitude: true,
      includeAedExcursion: true,
      rooms: [],
    });
  });

  it('assumes blinds at the windows', () => {
    expect(createTypicalHouse().glazingTypes).toMatchObject([{ intShade: 'blinds' }]);
  });

  it('answers ducts inside the house with no loss', () => {
    expect(createTypicalHouse({ ductLocation: 'inside' })).toMatchObject({
      ducts: undefined,
      ductLossPct: 0,
    });
  });

  // A house of 2005 in zone 4A has 0.73 ACH. The comments give each class's rate in Table 5A.
  it.each([
    ['one story', { storyCount: 1 }, 'veryLeaky'], // 0.80, against 0.59 for `leaky`
    ['two stories', { storyCount: 2 }, 'leaky'], // 0.77, against 0.50 for `average`
    ['800 ft²', { floorAreaFt2: 800 }, 'average'], // 0.61, against 0.95 for `leaky`
  ])('chooses the nearest tightness class for %s', (_description, answers, expectedTightness) => {
    const project = createTypicalHouse({ yearBuilt: 2005, ...answers }, { mode: 'block' });
    expect(project.tightness).toBe(expectedTightness);
  });

  it('keeps everything that the user entered', () => {
    const house = { ...createHouse(), includeAltitude: false };
    expect(applyTypicalHouse(house, typicalAnswers, randomUUID)).toEqual({
      ...house,
      typicalHouse: { yearBuilt: 1978, foundation: 'slab' },
    });
  });

  it('moves only the types that are still assumed to a new year', () => {
    const house = createTypicalHouse();
    const confirmed = confirmTypes(house, [house.envelopeTypes[0]!.id]);
    const updated = applyTypicalHouse(
      confirmed,
      { ...typicalAnswers, yearBuilt: 2023 },
      randomUUID,
    );
    expect(updated.envelopeTypes.slice(0, 2).map((type) => type.constructionNo)).toEqual([
      'W12A-7-W',
      'C16A-60-24',
    ]);
  });

  it('rejects a project without a city', () => {
    expect(() => createTypicalHouse({}, { cityId: undefined })).toThrow(RangeError);
  });
});

describe('getInitialAnswers', () => {
  it('returns the answers that a project started from', () => {
    const answers = {
      yearBuilt: 1955,
      foundation: 'heatedBasement',
      storyCount: 2,
      ductLocation: 'inside',
      floorAreaFt2: 1600,
    } as const;
    expect(getInitialAnswers(createTypicalHouse(answers, { mode: 'block' }))).toEqual(answers);
  });
});
