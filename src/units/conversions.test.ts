import { fromDisplayValue, getUnitLabel, toDisplayValue } from './conversions';
import type { QuantityKind } from './quantityKinds';

const equivalents: [QuantityKind, storedValue: number, siValue: number, siLabel: string][] = [
  ['length', 1, 0.3048, 'm'],
  ['elevation', 1000, 304.8, 'm'],
  ['area', 1, 0.09290304, 'm²'],
  ['volume', 1, 0.02831685, 'm³'],
  ['temperature', 212, 100, '°C'],
  ['temperature', -40, -40, '°C'],
  ['temperatureDifference', 18, 10, '°C'],
  ['heatFlow', 1, 0.2930711, 'W'],
  ['capacity', 12000, 3.516853, 'kW'],
  ['heatFlowPerArea', 1, 3.154591, 'W/m²'],
  ['areaPerCapacity', 500, 13.20826, 'm²/kW'],
  ['airflow', 1, 0.4719474, 'L/s'],
  ['uFactor', 1, 5.678263, 'W/m²·K'],
  ['fFactor', 1, 1.730735, 'W/m·K'],
  ['rValue', 1, 0.1761102, 'm²·K/W'],
  ['humidityDifference', 70, 10, 'g/kg'],
  ['ratio', 0.3, 0.3, ''],
];

describe.each(equivalents)('%s %d', (kind, storedValue, siValue, siLabel) => {
  it('converts to SI', () => {
    expect(toDisplayValue(storedValue, kind, 'SI') / siValue).toBeCloseTo(1, 5);
  });

  it('converts from SI', () => {
    expect(fromDisplayValue(siValue, kind, 'SI') / storedValue).toBeCloseTo(1, 5);
  });

  it('has its SI label', () => {
    expect(getUnitLabel(kind, 'SI')).toBe(siLabel);
  });
});

it('converts a capacity to tons in IP', () => {
  expect(toDisplayValue(30000, 'capacity', 'IP')).toBe(2.5);
});
