import { calculateValidProject } from '../../test/support/calculateValidProject';
import { calculateCheckHouse, createCheckHouse } from '../../test/support/createCheckHouse';
import { createHouse } from '../../test/support/createHouse';
import { calculateLoads } from './calculateLoads';

describe('the one-room example', () => {
  const { components, totals, glassCurve, checksums } = calculateCheckHouse();

  test.each([
    ['heating', [480, 600, 660, 1980, 0, 372, 4092]],
    ['sensible', [179.2, 1192.6, 220, 660, 1660, 391.2, 4303.0]],
    ['latent', [0, 0, 204, 612, 400, 121.6, 1337.6]],
  ] as const)('has the %s components calculated by hand', (load, expectedBtuh) => {
    const { walls, windows, infiltration, ventilation, internal, ducts } = components[load];
    expect([
      walls,
      windows,
      infiltration,
      ventilation,
      internal,
      ducts,
      totals[`${load}Btuh`],
    ]).toEqual(expectedBtuh.map((btuh) => expect.closeTo(btuh, 1)));
  });

  test('needs 199.2 CFM for cooling', () => {
    expect(totals.coolingCfm).toBeCloseTo(199.2, 1);
  });

  test('sizes heating airflow for a 50 °F rise', () => {
    expect(totals.heatingCfm).toBeCloseTo(4092 / (1.08 * 50));
  });

  test('has a glass peak of 743.2 Btuh that is not in the load', () => {
    expect(glassCurve.excursionBtuh).toBeCloseTo(743.2, 1);
    expect(components.sensible.aedExcursion).toBe(0);
  });

  test('derives its checksums from 150 ft² and 0.47 tons', () => {
    expect(checksums).toEqual({
      heatingBtuhPerFt2: expect.closeTo(27.28),
      coolingBtuhPerFt2: expect.closeTo(37.6, 1),
      ft2PerTon: expect.closeTo(319.1, 1),
    });
  });

  test('applies duct loss to an included glass peak', () => {
    const loads = calculateCheckHouse({ project: { includeAedExcursion: true } });
    expect(loads.totals.sensibleBtuh).toBeCloseTo(4303 + 743.2 * 1.1, 0);
  });

  test('adds blower heat after duct loss', () => {
    const loads = calculateCheckHouse({ project: { blowerHeatBtuh: 1707 } });
    expect(loads.totals.sensibleBtuh).toBeCloseTo(4303 + 1707, 1);
  });
});

describe('extreme climates', () => {
  test('a winter warmer than indoors gives no heating load or airflow', () => {
    const { totals } = calculateCheckHouse({ conditions: { heatDesignF: 75 } });
    expect(totals).toMatchObject({ heatingBtuh: 0, heatingCfm: 0 });
  });

  test('a summer cooler than indoors leaves only the solar gain of a window', () => {
    const { components } = calculateCheckHouse({ conditions: { coolDesignF: 70 } });
    expect(components.sensible).toMatchObject({
      windows: expect.closeTo(49.63 * 20, 0),
      infiltration: 0,
      ventilation: 0,
    });
  });

  test('a house without cooling load has no area per ton', () => {
    const { checksums } = calculateCheckHouse({
      conditions: { coolDesignF: 40, grainsDiff: 0 },
      project: { people: 0, applianceBtuh: 0 },
      surface: { openings: [] },
    });
    expect(checksums.ft2PerTon).toBeUndefined();
  });

  describe('dry air', () => {
    const loads = calculateCheckHouse({
      conditions: { grainsDiff: -30 },
      project: { ventCfm: 100, people: 4, infiltrationAch: 0 },
    });

    test('keeps the sign of a negative latent component', () => {
      expect(loads.components.latent.ventilation).toBeCloseTo(-2040);
    });

    test('does not take total cooling below sensible', () => {
      expect(loads.totals.coolingTotalBtuh).toBe(loads.totals.sensibleBtuh);
    });

    test('records the raise to zero as a line item', () => {
      expect(loads.raisedLatentBtuh).toBeCloseTo(2040 - 800);
      expect(loads.lineItems).toContainEqual(
        expect.objectContaining({ term: 'raisedToZero', btuh: expect.closeTo(1240) }),
      );
    });
  });
});

test('block mode gives the same loads as room-by-room mode', () => {
  const house = createHouse();
  expect(calculateValidProject({ ...house, mode: 'block' }).loads).toEqual(
    calculateValidProject({ ...house, mode: 'room' }).loads,
  );
});

describe('invalid input', () => {
  const { input } = calculateValidProject(createCheckHouse());

  test('no rooms is rejected', () => {
    expect(() => calculateLoads({ ...input, rooms: [] })).toThrow('rooms must not be empty');
  });

  test('an unknown type is rejected by id', () => {
    expect(() => calculateLoads({ ...input, glazingTypes: [] })).toThrow(
      /typeId .* received glass/,
    );
  });

  test('openings that fill their surface are rejected', () => {
    expect(() => calculateCheckHouse({ opening: { count: 5 } })).toThrow(
      'netAreaFt2 of surface surface must be > 0, received 0',
    );
  });
});
