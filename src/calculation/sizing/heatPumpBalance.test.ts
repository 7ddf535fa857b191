import fc from 'fast-check';

import {
  calculateHeatLossBtuh,
  calculateHeatPumpBalance,
  calculateOutputBtuh,
  findHeatPumpCurve,
} from './heatPumpBalance';

const curve = { capacity47Btuh: 36_000, capacity17Btuh: 22_000 };
const design = { heatingBtuh: 40_000, heatDesignF: 10 };

it('gives the check values of the method: 27.8 °F and 21,267 Btuh', () => {
  const balance = calculateHeatPumpBalance(curve, design);
  expect(balance?.balancePointF).toBeCloseTo(27.8, 1);
  expect(balance?.supplementalBtuh).toBeCloseTo(21_267, 0);
});

it('needs no backup when the output at the design temperature covers the load', () => {
  const balance = calculateHeatPumpBalance(
    { capacity47Btuh: 36_000, capacity17Btuh: 30_000 },
    { heatingBtuh: 12_000, heatDesignF: 17 },
  );
  expect(balance).toMatchObject({ designOutputBtuh: 30_000, supplementalBtuh: 0 });
});

it('leaves the whole load to backup heat where the output line has reached zero', () => {
  const balance = calculateHeatPumpBalance(curve, { heatingBtuh: 40_000, heatDesignF: -40 });
  expect(balance).toMatchObject({ designOutputBtuh: 0, supplementalBtuh: 40_000 });
});

it.each([
  { heatingBtuh: 0, heatDesignF: 10 },
  { heatingBtuh: 2000, heatDesignF: 65 },
])('has no balance for $heatingBtuh Btuh at $heatDesignF °F', (mildDesign) => {
  expect(calculateHeatPumpBalance(curve, mildDesign)).toBeUndefined();
});

describe('with a capacity at 5 °F', () => {
  const coldCurve = { ...curve, capacity5Btuh: 10_000 };

  it('follows the line through 17 °F and 5 °F below 17 °F', () => {
    expect(calculateOutputBtuh(coldCurve, 10)).toBe(15_000);
  });

  it('keeps a crossing above 17 °F', () => {
    expect(calculateHeatPumpBalance(coldCurve, design)?.balancePointF).toBeCloseTo(27.8, 1);
  });

  it('solves a crossing below 17 °F on the lower segment', () => {
    // 400 × (65 − T) = 22,000 + 1,000 × (T − 17) at T = 15.
    const balance = calculateHeatPumpBalance(coldCurve, { heatingBtuh: 26_000, heatDesignF: 0 });
    expect(balance?.balancePointF).toBeCloseTo(15);
  });

  it('holds the 17 °F capacity when the 5 °F one is higher', () => {
    const balance = calculateHeatPumpBalance(
      { ...curve, capacity5Btuh: 34_000 },
      { heatingBtuh: 40_000, heatDesignF: -10 },
    );
    expect(balance).toMatchObject({ designOutputBtuh: 22_000, supplementalBtuh: 18_000 });
  });

  it('estimates no less at 17 °F', () => {
    const capacities = { capacity47Btuh: 36_000, capacity5Btuh: 30_000 };
    const estimatedCurve = findHeatPumpCurve({ coolingKind: 'heatPump', ...capacities });
    expect(estimatedCurve?.capacity17Btuh).toBe(30_000);
  });
});

it.each([
  ['singleSpeed', 6260],
  ['twoSpeed', 6260],
  ['variableSpeed', 6900],
] as const)('estimates the 17 °F capacity of a %s heat pump', (compressor, expectedBtuh) => {
  const option = { id: 'a', coolingKind: 'heatPump', compressor, capacity47Btuh: 10_000 } as const;
  expect(findHeatPumpCurve(option)?.capacity17Btuh).toBeCloseTo(expectedBtuh);
});

it('puts every balance point where output equals heat loss', () => {
  const percent = fc.integer({ min: 30, max: 100 });
  const inputs = fc.record({
    capacity47Btuh: fc.integer({ min: 6000, max: 60_000 }),
    percent17: percent,
    percent5: fc.option(percent, { nil: undefined }),
    heatingBtuh: fc.integer({ min: 1000, max: 200_000 }),
    heatDesignF: fc.integer({ min: -60, max: 64 }),
  });
  fc.assert(
    fc.property(inputs, ({ capacity47Btuh, percent17, percent5, ...site }) => {
      const anyCurve = {
        capacity47Btuh,
        capacity17Btuh: (capacity47Btuh * percent17) / 100,
        capacity5Btuh: percent5 && (capacity47Btuh * percent5) / 100,
      };
      const { balancePointF } = calculateHeatPumpBalance(anyCurve, site)!;
      expect(calculateOutputBtuh(anyCurve, balancePointF)).toBeCloseTo(
        calculateHeatLossBtuh(site, balancePointF),
      );
    }),
  );
});
