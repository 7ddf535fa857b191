import { getConstruction, listConstructions } from '../../catalog/constructions';
import { createEnvelopeType } from '../../catalog/typeFactories';
import { insulateType } from './insulation';

describe.each([
  ['wall', [13, 19, 25]],
  ['ceiling', [30, 38, 49, 60]],
])('for every library %s', (category, rValues) => {
  const upgrades = listConstructions()
    .filter((construction) => construction.category === category)
    .map((construction) => {
      const type = createEnvelopeType('type', construction);
      return { type, steps: rValues.map((rValue) => insulateType(type, rValue) ?? type) };
    });

  it('a higher target never gives a higher U-factor', () => {
    const worsened = upgrades.filter(({ type, steps }) =>
      steps.some((step, index) => step.uFactor > (steps[index - 1] ?? type).uFactor),
    );
    expect(worsened.map(({ type }) => type.constructionNo)).toEqual([]);
  });

  it('the family stays the same', () => {
    const changed = upgrades.filter(({ type, steps }) =>
      steps.some((step) => step.family !== type.family),
    );
    expect(changed).toEqual([]);
  });
});

it('gives a log wall the U-factor of a wood-framed one, as a custom type', () => {
  const improved = insulateType(createEnvelopeType('log', getConstruction('W14A-6')), 19);
  expect(improved?.constructionNo).toBeUndefined();
  expect(improved?.uFactor).toBeCloseTo(0.063, 2);
});

it('keeps the roof finish over a ceiling', () => {
  const roofFinish = {
    material: 'tileOrConcrete',
    color: 'white',
    isAtticVented: true,
    hasRadiantBarrier: true,
  } as const;
  const ceiling = { ...createEnvelopeType('ceiling', getConstruction('C16A-0')), roofFinish };
  expect(insulateType(ceiling, 49)?.roofFinish).toEqual(roofFinish);
});

it('leaves a custom wall that already has about the target U-factor', () => {
  const wall = { id: 'wall', name: 'R-13 wall', category: 'wall', uFactor: 0.089 } as const;
  expect(insulateType(wall, 13)).toBeUndefined();
});
