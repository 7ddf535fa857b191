import { formatEditableQuantity } from '../units/formatQuantity';
import { unitSystems, type UnitSystem } from '../units/quantityKinds';
import { quantityRules, type QuantityRule } from './quantityRules';
import { readQuantity } from './readQuantity';

type RuleName = keyof typeof quantityRules;

describe('readQuantity', () => {
  it('returns the stored IP value', () => {
    expect(readQuantity('21', quantityRules.temperature, 'SI')).toEqual({
      isValid: true,
      value: 69.8,
      suggestions: [],
    });
  });

  it.each<[RuleName, UnitSystem, string, string]>([
    ['area', 'IP', ' ', 'Enter an area'],
    ['area', 'IP', 'abc', '“abc” is not a number'],
    ['area', 'IP', '0', 'Enter an area greater than 0'],
    ['area', 'SI', '-4', 'Enter an area greater than 0'],
    ['length', 'IP', '2000 ft', 'Enter a length of at most 1000 ft'],
    ['temperature', 'IP', '131', 'Enter a temperature from −60 to 130°F'],
    ['temperature', 'SI', '70', 'Enter a temperature from −51.1 to 54.4°C'],
    ['people', 'IP', '2.5', 'Enter a whole number'],
    ['yearBuilt', 'IP', '85', 'Enter a year from 1600 to 2100'],
    ['airChanges', 'IP', '-1', 'Enter air changes from 0 to 5'],
  ])('rejects %s %s %j', (ruleName, unitSystem, text, message) => {
    expect(readQuantity(text, quantityRules[ruleName], unitSystem)).toEqual({
      isValid: false,
      message,
      suggestions: [],
    });
  });

  it('points a blower-door reading typed as air changes to its field', () => {
    expect(readQuantity('8.5', quantityRules.airChanges, 'IP')).toMatchObject({
      isValid: false,
      message: expect.stringContaining('blower-door field'),
    });
  });

  it.each<[RuleName, UnitSystem, text: string, isValid: boolean, suggestions: string[]]>([
    ['ductLoss', 'IP', '0.15', true, ['15%']],
    ['ductLoss', 'IP', '0.15%', true, []],
    ['ductLoss', 'IP', '0', true, []],
    ['efficiency', 'IP', '.96', false, ['96%']],
    ['shgc', 'IP', '30', false, ['0.30']],
    ['shgc', 'IP', '300', false, []],
    ['uFactor', 'IP', '13', false, ['R-13']],
    ['uFactor', 'IP', '2', true, ['R-2']],
    ['uFactor', 'IP', '1.04', true, []],
    ['uFactor', 'SI', '20', false, ['RSI 20', 'R-20 IP']],
    ['height', 'IP', '96', true, ['96″']],
    ['height', 'IP', `96'`, true, []],
    ['height', 'IP', '9', true, []],
    ['height', 'SI', '240', false, ['240 cm']],
    ['height', 'SI', '2400', false, ['2400 mm']],
    ['distance', 'IP', '24', true, ['24″']],
    ['capacity', 'IP', '3', true, ['3 tons']],
    ['capacity', 'IP', '80', true, ['80k']],
    ['capacity', 'SI', '10,5', true, ['10.5 kW']],
    ['capacity', 'IP', '36000', true, []],
  ])(
    'for %s %s %j has isValid %s and offers %j',
    (ruleName, unitSystem, text, isValid, suggestions) => {
      expect(readQuantity(text, quantityRules[ruleName], unitSystem)).toMatchObject({
        isValid,
        suggestions,
      });
    },
  );

  describe.each(unitSystems)('limits in %s', (unitSystem) => {
    const rules = Object.entries<QuantityRule>(quantityRules);

    it.each(rules)('accepts the limits that the %s message names', (_ruleName, rule) => {
      const reading = readQuantity('99999999', rule, unitSystem);
      const message = reading.isValid ? '' : reading.message;
      const limitTexts = message.match(/(?<=(from|to|most) )−?[\d.,]*\d/g) ?? [];
      expect(limitTexts.map((text) => readQuantity(text, rule, unitSystem).isValid)).toEqual(
        rule.isMinExclusive ? [true] : [true, true],
      );
    });

    it.each(rules)('accepts a stored %s limit as its field shows it', (_ruleName, rule) => {
      for (const limit of rule.isMinExclusive ? [rule.max] : [rule.min, rule.max]) {
        const text = formatEditableQuantity(limit, rule.kind, unitSystem);
        expect(readQuantity(text, rule, unitSystem)).toMatchObject({ isValid: true, value: limit });
      }
    });
  });
});
