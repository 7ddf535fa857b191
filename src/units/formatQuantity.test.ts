import fc from 'fast-check';

import { fromDisplayValue, toDisplayValue } from './conversions';
import {
  describeReading,
  formatEditableQuantity,
  formatNumber,
  formatOpeningSize,
  formatQuantity,
  formatQuantityParts,
} from './formatQuantity';
import { parseQuantity } from './parseQuantity';
import { quantityKinds, unitSystems, type QuantityKind, type UnitSystem } from './quantityKinds';

function parseValidText(text: string, kind: QuantityKind, unitSystem: UnitSystem): number {
  const parsed = parseQuantity(text, kind, unitSystem);
  if (!parsed.isValid) throw new Error(`text "${text}" did not parse: ${parsed.message}`);
  return parsed.value;
}

describe('formatNumber', () => {
  it.each([
    [1234567.891, 2, '1,234,567.89'],
    [999.5, 0, '1,000'],
    [-1200, 0, '−1,200'],
    [-0.04, 1, '0.0'],
    [-0, 0, '0'],
    [1.005, 2, '1.01'],
    [0.12345, 4, '0.1235'],
  ])('formats %d with %d decimals as %s', (value, decimalCount, expectedText) => {
    expect(formatNumber(value, decimalCount)).toBe(expectedText);
  });
});

describe('formatQuantity', () => {
  it.each<[number, QuantityKind, UnitSystem, string]>([
    [1200, 'area', 'IP', '1,200 ft²'],
    [17.5, 'area', 'IP', '17.5 ft²'],
    [1200, 'area', 'SI', '111.5 m²'],
    [9, 'temperature', 'IP', '9°F'],
    [72.5, 'temperature', 'IP', '72.5°F'],
    [28.4321, 'temperature', 'IP', '28°F'],
    [9, 'temperature', 'SI', '−12.8°C'],
    [18, 'temperatureDifference', 'SI', '10.0°C'],
    [13.5, 'length', 'IP', '13′ 6″'],
    [12.99, 'length', 'IP', '13′'],
    [0.5, 'length', 'IP', '6″'],
    [0, 'length', 'IP', '0′'],
    [13.5, 'length', 'SI', '4.11 m'],
    [5280, 'elevation', 'IP', '5,280 ft'],
    [41820.4, 'heatFlow', 'IP', '41,820 Btuh'],
    [12000, 'heatFlow', 'SI', '3,517 W'],
    [24960, 'capacity', 'IP', '2.08 tons'],
    [0.081, 'uFactor', 'IP', '0.081'],
    [8, 'rValue', 'IP', 'R-8'],
    [8, 'rValue', 'SI', 'RSI 1.41'],
    [15, 'percent', 'SI', '15%'],
    [0.3, 'ratio', 'IP', '0.30'],
    [1985, 'year', 'IP', '1985'],
  ])('formats %d %s %s as %s', (value, kind, unitSystem, expectedText) => {
    expect(formatQuantity(value, kind, unitSystem)).toBe(expectedText);
  });
});

describe('formatQuantityParts', () => {
  it('separates the number from the unit', () => {
    expect(formatQuantityParts(1200, 'airflow', 'IP')).toEqual({ number: '1,200', unit: 'CFM' });
  });
});

describe('formatOpeningSize', () => {
  it.each<[UnitSystem, string]>([
    ['IP', '3′ × 6′ 8″'],
    ['SI', '0.91 × 2.03 m'],
  ])('formats a door in %s as %s', (unitSystem, expectedText) => {
    expect(formatOpeningSize(3, 80 / 12, unitSystem)).toBe(expectedText);
  });
});

describe('formatEditableQuantity', () => {
  it.each<[string, QuantityKind, UnitSystem]>([
    ['0.0319', 'uFactor', 'IP'],
    ['0.284', 'uFactor', 'SI'],
    ['15.75', 'area', 'IP'],
    ['12345.67', 'area', 'SI'],
    ['36000', 'heatFlow', 'IP'],
    ['1000', 'heatFlow', 'SI'],
    ['1.2340', 'heatFlow', 'SI'],
    ['12', 'length', 'IP'],
    ['12.3', 'length', 'IP'],
    ['12′ 7″', 'length', 'IP'],
    ['12′ 6 1/2″', 'length', 'IP'],
    ['3.505', 'length', 'SI'],
    ['−17.8', 'temperature', 'SI'],
    ['0', 'temperature', 'SI'],
  ])('shows %s %s %s as typed', (text, kind, unitSystem) => {
    const value = parseValidText(text, kind, unitSystem);
    expect(formatEditableQuantity(value, kind, unitSystem)).toBe(text);
  });

  it('rounds a value typed in the other unit system', () => {
    expect(formatEditableQuantity(75, 'temperature', 'SI')).toBe('23.89');
  });

  describe.each(unitSystems)('in %s', (unitSystem) => {
    const displayValueArbitrary = fc
      .tuple(fc.integer({ min: -1e6, max: 1e6 }), fc.constantFrom(1, 12, 97, 1000, 99_991))
      .map(([numerator, denominator]) => numerator / denominator);

    it.each(quantityKinds)('round-trips any %s to four significant digits', (kind) => {
      fc.assert(
        fc.property(displayValueArbitrary, (displayValue) => {
          const value = fromDisplayValue(displayValue, kind, unitSystem);
          const text = formatEditableQuantity(value, kind, unitSystem);
          const parsedValue = toDisplayValue(
            parseValidText(text, kind, unitSystem),
            kind,
            unitSystem,
          );
          const tolerance = Math.max(1e-6, Math.abs(displayValue) * 5e-4);
          expect(Math.abs(parsedValue - displayValue)).toBeLessThanOrEqual(tolerance);
        }),
        { numRuns: 300 },
      );
    });
  });
});

describe('describeReading', () => {
  it.each<[string, QuantityKind, UnitSystem, string | undefined]>([
    [`13'6"`, 'length', 'IP', '= 13.5 ft'],
    ['350 cm', 'length', 'SI', '= 3.5 m'],
    ['12x14+4x6', 'area', 'IP', '= 192 ft²'],
    ['R-20', 'uFactor', 'IP', '= U 0.05'],
    ['RSI 1.409', 'rValue', 'IP', '= R-8'],
    ['3 tons', 'heatFlow', 'IP', '= 36,000 Btuh'],
    ['1.000', 'heatFlow', 'SI', '= 1,000 W'],
    ['21C', 'temperature', 'IP', '= 69.8°F'],
    ['12.5', 'length', 'IP', undefined],
    [' −5 ', 'temperature', 'IP', undefined],
  ])('describes %s %s %s as %s', (text, kind, unitSystem, expectedText) => {
    const value = parseValidText(text, kind, unitSystem);
    expect(describeReading(text, value, kind, unitSystem)).toBe(expectedText);
  });
});
