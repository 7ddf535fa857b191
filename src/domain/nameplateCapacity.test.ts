import { parseNameplateCapacityBtuh } from './nameplateCapacity';

describe('parseNameplateCapacityBtuh', () => {
  it.each([
    ['3 tons', 36000],
    ['2-1/2 Ton', 30000],
    ['36,000 Btuh', 36000],
    ['36000', 36000],
    ['80k', 80000],
    ['80 MBH', 80000],
    ['10.5 kW', 35827],
  ])('parses %s', (text, expectedBtuh) => {
    expect(parseNameplateCapacityBtuh(text)).toBeCloseTo(expectedBtuh, 0);
  });

  it.each([
    '',
    '40 gal',
    '3',
    '80',
    '80k input',
    '3 tons + 10 kW',
    '36/48k',
    '1200 CFM',
    '-3 tons',
  ])('returns undefined for %j', (text) => {
    expect(parseNameplateCapacityBtuh(text)).toBeUndefined();
  });
});
