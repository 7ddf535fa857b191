import fc from 'fast-check';

import { parseQuantity } from './parseQuantity';
import { quantityKinds, unitSystems, type QuantityKind, type UnitSystem } from './quantityKinds';

type ValidRow = [QuantityKind, UnitSystem, expectedValue: number, texts: string[]];
type InvalidRow = [QuantityKind, UnitSystem, text: string, expectedMessagePart: string];
type AmbiguousRow = [QuantityKind, UnitSystem, text: string, expectedSuggestions: string[]];

const validRows: ValidRow[] = [
  ['length', 'IP', 12.5, ['12.5', `12'6"`, '12’ 6”', `12' 6`, `12'-6"`, '12 ft 6 in', '150"']],
  ['length', 'IP', 12.5, ['12 1/2', '12½', '12 ½', '12-1/2', '12,5', '12.500', '3.81 m', '+12.5']],
  [
    'length',
    'IP',
    12.5,
    ['12′6″', `12'6''`, '12ft.6in.', '12 FEET 6 Inches', '\u00a012\u2009′ 6″ '],
  ],
  ['length', 'IP', 12.542, [`12' 6 1/2"`, `12'6½"`, `12' 6-1/2"`, `12'6.5"`]],
  ['length', 'IP', 12.042, [`12' 1/2"`, `12' .5"`]],
  ['length', 'IP', 14.5, [`10+4'6"`, '14 + 6"']],
  ['length', 'IP', 12, ['12.', `12'`]],
  ['length', 'IP', -12.5, [`-12'6"`]],
  ['length', 'SI', 11.483, ['3.5', '3,5', '350 cm', '3500mm', '3 m 50 cm', '3.500', '3 500 mm']],
  ['length', 'SI', 12.5, [`12'6"`, '12.5 ft']],
  ['elevation', 'SI', 5280, ['1609.3', '5280 ft']],
  ['area', 'IP', 1200, ['1,200', '1200 sq ft', '30x40', '30 X 40', '30×40', '30*40', '30 by 40']],
  ['area', 'IP', 1200, ['1200 Sq. Ft.', '1200ft2', '1,200 ft²', '1200 SF', '1\u202f200']],
  ['area', 'IP', 1200, ['30x40 sq ft', '30x40 ft2', `30'x40'`]],
  ['area', 'IP', 192, ['12x14+4x6', '168 + 4 x 6']],
  ['area', 'IP', 156, [`12'x14'-3'x4'`, `12' x 14' - 3' x 4'`]],
  ['area', 'IP', 160, [`12'x14'-6"-3'-6"x4'`]],
  ['percent', 'IP', 96, ['96 AFUE', '96% AFUE']],
  ['area', 'IP', 386, ['20x20-3x4-1x2', '20 × 20 − 2 × 7']],
  ['area', 'IP', 15, ['36" x 60"', '36x60"', '36 x 60 in', `36" x 5'`, '2160 sq in']],
  ['area', 'IP', 125, [`12'6" x 10`, `10 x 12'-6"`, '12½ x 10', '10 x 12-1/2']],
  ['area', 'IP', 131.25, [`12'-6" x 10'-6"`]],
  ['area', 'IP', 1.2, ['1.200']],
  ['area', 'IP', 1200.5, ['1,200.5', '1.200,5']],
  ['area', 'SI', 12922.1, ['1.200,5', '1,200.5', '1 200,5 m²']],
  ['area', 'SI', 129.17, ['3x4', '300 x 400 cm', '3 m x 4', '3x4 m2', '12 sqm']],
  ['area', 'SI', 1200, ['1,200 sq ft']],
  ['volume', 'IP', 1344, ['12x14x8', '1344 cu ft']],
  ['temperature', 'IP', -5, ['-5', '−5°F', '- 5 f', '–5°', '-5 deg F']],
  ['temperature', 'IP', 69.8, ['21C', '21 ℃', '21 degrees celsius']],
  ['temperature', 'SI', 69.8, ['21', '21°', '69.8°F']],
  ['temperature', 'SI', 14, ['-10']],
  ['temperatureDifference', 'SI', 18, ['10', '10°C', '10 K', '18°F']],
  ['heatFlow', 'IP', 36000, ['36k', '36,000', '3 tons', '36.000', '3-ton', '36 MBH', '36K BTU']],
  [
    'heatFlow',
    'IP',
    36000,
    ['36,000 Btu/h', '36000 BTU/hr', '36 000 btuh', '3.000 tons', '24k+12k'],
  ],
  ['heatFlow', 'IP', 30000, ['2½ tons', '2,5 tons']],
  ['heatFlow', 'IP', 1200000, ['1,200,000', '1.200.000']],
  ['heatFlow', 'IP', 0.5, ['0.500', '0,500']],
  ['heatFlow', 'SI', 3412.1, ['1000', '1.000', '1 kW', '1.000 kW', '1,000', '1k', '1.000 W']],
  ['capacity', 'IP', 36000, ['3', '36k', '36,000 Btuh']],
  ['capacity', 'SI', 3412.1, ['1', '1000 W']],
  ['airflow', 'SI', 105.9, ['50', '50 L/s', '180 m3/h', '180 m³/h', '105.9 cfm']],
  ['airflow', 'IP', 1200, ['1,200', '1200 CFM']],
  ['uFactor', 'IP', 0.05, ['.05', '0,050', 'R-20', 'r20', 'R 20', 'U-0.05', '1/20', '0.284 W/m²K']],
  ['uFactor', 'SI', 0.05, ['0.284', 'RSI 3.52', 'rsi-3,52', 'R-20 IP']],
  ['fFactor', 'IP', 0.73, ['F-0.73', '1.263 W/(m·K)']],
  ['rValue', 'IP', 8, ['8', 'R-8', 'RSI 1.409']],
  ['humidityDifference', 'SI', -35, ['-5', '-35 grains']],
  ['latitude', 'IP', -33.9, ['-33.9', '33.9°S', '33.9 s']],
  ['latitude', 'IP', 40, ['40°', '40 N']],
  ['percent', 'IP', 15, ['15', '15%', '15 %']],
  ['ratio', 'IP', 0.3, ['.3', '30%']],
  ['airChanges', 'SI', 0.35, ['0,35', '0.35 ACH']],
];

const invalidRows: InvalidRow[] = [
  ['length', 'IP', `12' 14"`, 'less than 12'],
  ['length', 'IP', '12/6', 'fraction'],
  ['length', 'IP', '3x4', 'without ×'],
  ['length', 'IP', '10+', 'missing'],
  ['length', 'IP', '3 tons', '“tons” is not a unit'],
  ['length', 'SI', '3 m 5', 'not a unit'],
  ['area', 'IP', '2x3x4', 'two sides'],
  ['area', 'IP', '-3x-4', 'negative'],
  ['area', 'IP', '12x', 'missing'],
  ['area', 'IP', '12 ft', '“ft” is not a unit'],
  ['area', 'IP', '12,34,5', 'out of place'],
  ['area', 'IP', '1,20.5', 'out of place'],
  ['volume', 'IP', '3x4', 'three sides'],
  ['temperature', 'IP', '70+5', 'without +'],
  ['temperature', 'IP', '70-75', 'not a single number'],
  ['temperature', 'SI', '294 K', '“K” is not a unit'],
  ['uFactor', 'IP', 'R-0', 'greater than 0'],
  ['latitude', 'IP', '-34 S', 'not both'],
  ['airChanges', 'IP', '7 ACH50', 'not a unit'],
];

const ambiguousRows: AmbiguousRow[] = [
  ['length', 'SI', '1,200', ['1200', '1.2']],
  ['length', 'IP', '12,500', ['12500', '12.5']],
  ['length', 'IP', '12-6', ['12′ 6″']],
  ['length', 'IP', '12 6', ['12′ 6″']],
  ['area', 'SI', '1,200', ['1200', '1.2']],
  ['area', 'IP', '1,200 m²', ['1200 m²', '1.2 m²']],
  ['area', 'IP', '18" x 40', ['18″×40 in', '18″×40 ft']],
  ['area', 'IP', '12 x 96"', ['12 in×96″', '12 ft×96″']],
  ['area', 'SI', '4 x 250 cm', ['4 cm×250 cm', '4 m×250 cm']],
  ['airflow', 'SI', '1,200', ['1200', '1.2']],
  ['heatFlow', 'SI', '1,500 kW', ['1500 kW', '1.5 kW']],
  ['uFactor', 'SI', 'R-3', ['RSI 3', 'R-3 IP']],
  ['rValue', 'SI', 'R-8', ['RSI 8', 'R-8 IP']],
];

describe('parseQuantity', () => {
  const validCases = validRows.flatMap(([kind, unitSystem, expectedValue, texts]) =>
    texts.map((text) => ({ kind, unitSystem, expectedValue, text })),
  );

  it.each(validCases)(
    'parses $kind $unitSystem $text as $expectedValue',
    ({ kind, unitSystem, expectedValue, text }) => {
      const parsed = parseQuantity(text, kind, unitSystem);
      const ratio = parsed.isValid ? parsed.value / expectedValue : parsed.message;
      expect(ratio).toBeCloseTo(1, expectedValue < 1 ? 2 : 3);
    },
  );

  it.each(invalidRows)('rejects %s %s %j', (kind, unitSystem, text, expectedMessagePart) => {
    expect(parseQuantity(text, kind, unitSystem)).toMatchObject({
      isValid: false,
      message: expect.stringContaining(expectedMessagePart),
    });
  });

  describe.each(ambiguousRows)('ambiguous %s %s %j', (kind, unitSystem, text, suggestions) => {
    it('is rejected with its readings', () => {
      expect(parseQuantity(text, kind, unitSystem)).toMatchObject({ isValid: false, suggestions });
    });

    it.each(suggestions)('has the valid reading %j', (suggestion) => {
      expect(parseQuantity(suggestion, kind, unitSystem).isValid).toBe(true);
    });
  });

  it('names both readings of an ambiguous comma in the message', () => {
    expect(parseQuantity('1,200', 'length', 'SI')).toMatchObject({
      message: '“1,200” could mean 1200 or 1.2',
    });
  });

  it.each([
    ['', 'Enter a number'],
    [' \u00a0', 'Enter a number'],
    ['abc', '“abc” is not a number'],
    ['box', '“box” is not a number'],
    ['12 apples', '“apples” is not a unit'],
    ['12 constructor', '“constructor” is not a unit'],
    ['1.2.3', 'point or comma out of place'],
    ['Infinity', '“Infinity” is not a number'],
    ['NaN', 'not a number'],
    ['1e3', '“e3” is not a unit'],
    ['1/0', 'fraction'],
    ['--5', 'not a number'],
    ['.', 'not a number'],
    ['5 ()', 'not a single number'],
    ['9'.repeat(100_000), 'too long'],
  ])('rejects malformed text %# in every kind and unit system', (text, expectedMessagePart) => {
    for (const kind of quantityKinds) {
      for (const unitSystem of unitSystems) {
        expect(parseQuantity(text, kind, unitSystem)).toMatchObject({
          isValid: false,
          message: expect.stringContaining(expectedMessagePart),
        });
      }
    }
  });

  it('returns a conversion without floating-point error', () => {
    expect(parseQuantity('21', 'temperature', 'SI')).toEqual({ isValid: true, value: 69.8 });
  });

  it('returns 0 for negative zero', () => {
    expect(parseQuantity('-0', 'temperature', 'IP')).toEqual({ isValid: true, value: 0 });
  });

  it('returns a finite value or a message for any keypad sequence', () => {
    const key = fc.constantFrom(...'0123456789.,/′″×+− ', 'm', 'cm', 'k', 'tons', 'R-', 'RSI');
    fc.assert(
      fc.property(
        fc.string({ unit: key }),
        fc.constantFrom(...quantityKinds),
        fc.constantFrom(...unitSystems),
        (text, kind, unitSystem) => {
          const parsed = parseQuantity(text, kind, unitSystem);
          expect(parsed.isValid ? Number.isFinite(parsed.value) : parsed.message !== '').toBe(true);
        },
      ),
      { numRuns: 5000 },
    );
  });
});
