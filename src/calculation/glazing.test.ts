import { calculateCheckHouse, createCheckHouse } from '../../test/support/createCheckHouse';
import type { GlazingType } from '../domain/glazingType';
import { calculateSolarMultipliers } from './solar';

const overhungWindow = createCheckHouse().glazingTypes[0]!;
/** SHGC 0.87 makes the multiplier equal to the solar gain of the tables. */
const referenceWindow: GlazingType = { ...overhungWindow, shgc: 0.87, overhangDepthFt: undefined };

test('the west window of the example has a solar multiplier of 49.63', () => {
  expect(calculateSolarMultipliers(overhungWindow, 'W', 40).average).toBeCloseTo(49.63);
});

describe('west glass at latitude 40', () => {
  const sunlitGain = 216 * 0.38;
  const shadedGain = 35 * 0.48;
  const gainWithInternalShade = 216 * 0.32;

  test.each<[Partial<GlazingType>, number]>([
    [{}, sunlitGain],
    [{ extShade: 'screen' }, 0.8 * sunlitGain],
    [{ extShade: 'screen', screenType: 'solar' }, shadedGain + 0.25 * (sunlitGain - shadedGain)],
    [{ extShade: 'none', screenType: 'solar' }, sunlitGain],
    [{ extShade: 'trees' }, (sunlitGain + shadedGain) / 2],
    [{ overhangDepthFt: 20 }, shadedGain],
    [{ intShade: 'blinds' }, gainWithInternalShade * 1.175 * 0.59],
    [{ intShade: 'drapes', intShadeColor: 'light' }, (gainWithInternalShade * (1 + 0.34)) / 2],
    [{ intShade: 'shades', glassClass: 'tripleTinted' }, (gainWithInternalShade * (1 + 0.62)) / 2],
  ])('with %j gains %d Btuh/ft²', (changes, expectedGain) => {
    expect(
      calculateSolarMultipliers({ ...referenceWindow, ...changes }, 'W', 40).average,
    ).toBeCloseTo(expectedGain);
  });
});

test.each([
  [37, (121 + 149) / 2],
  [75, 211],
])('the peak solar factor of south glass at latitude %d is %d', (lat, expectedPeak) => {
  expect(calculateSolarMultipliers(referenceWindow, 'S', lat).average).toBeCloseTo(
    expectedPeak * 0.24,
  );
});

test.each([
  ['S', 'N'],
  ['SE', 'NE'],
  ['NW', 'SW'],
  ['W', 'W'],
] as const)('shaded glass facing %s at 34° equals %s at −34°', (northern, southern) => {
  const type: GlazingType = { ...overhungWindow, intShade: 'blinds' };
  expect(calculateSolarMultipliers(type, southern, -34)).toEqual(
    calculateSolarMultipliers(type, northern, 34),
  );
});

test('the height of an opening replaces that of its type', () => {
  expect(
    calculateSolarMultipliers({ ...overhungWindow, windowHeightFt: 9 }, 'W', 40, 4).average,
  ).toBeCloseTo(49.63);
});

test('a window to a garage conducts heat but admits no sun', () => {
  const { components } = calculateCheckHouse({ surface: { adjacentSpace: 'garage' } });
  expect(components.sensible.windows).toBeCloseTo(0.5 * 20 * 20);
});

describe('a skylight', () => {
  const glazingType = { kind: 'skylight', shgc: 0.87 } as const;
  const glassGainBtuh = 20 * 247 * 0.68 + 0.5 * 20 * 20;

  test('is horizontal and unshaded, whatever its surface and overhang', () => {
    expect(calculateCheckHouse({ glazingType }).components.sensible.skylights).toBeCloseTo(
      glassGainBtuh,
    );
  });

  test('adds a curb and shaft for each unit, 15 °F warmer in summer', () => {
    const { heating, sensible } = calculateCheckHouse({
      glazingType,
      opening: {
        areaFt2: 10,
        count: 2,
        curbAreaFt2: 5,
        curbUFactor: 0.4,
        shaftAreaFt2: 30,
        shaftUFactor: 0.1,
      },
    }).components;
    expect(heating.skylights).toBeCloseTo(600 + 10 * 60);
    expect(sensible.skylights).toBeCloseTo(glassGainBtuh + 10 * 35);
  });
});

test('the curve at 8 am has the morning load factor and the cooler air', () => {
  const { glassCurve } = calculateCheckHouse({ glazingType: { shgc: 0.87 } });
  expect(glassCurve.hourlyBtuh[0]).toBeCloseTo(20 * 216 * 0.08 + 0.5 * 20 * (20 - 12.6));
});
