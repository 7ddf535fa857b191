import { calculateHeatPumpBalance } from '../calculation/sizing/heatPumpBalance';
import { createBalanceChart } from './balanceChart';
import { createFitGauge } from './fitGauge';

const canvas = { width: 548, height: 256 };

function createChart(heatingBtuh: number, heatDesignF: number, unitSystem: 'IP' | 'SI' = 'IP') {
  const curve = { capacity47Btuh: 36_000, capacity17Btuh: 22_000 };
  const balance = calculateHeatPumpBalance(curve, { heatingBtuh, heatDesignF })!;
  return createBalanceChart(balance, canvas, unitSystem);
}

describe('createBalanceChart', () => {
  it('marks the balance point where the lines cross', () => {
    const { plot, callout } = createChart(40_000, 10);
    // The plot spans 5 to 65 °F and 0 to 50,000 Btuh. The lines cross at 27.8 °F and 27,045 Btuh.
    expect((callout!.marker.x - plot.left) / (plot.right - plot.left)).toBeCloseTo(22.8 / 60);
    expect((plot.bottom - callout!.marker.y) / (plot.bottom - plot.top)).toBeCloseTo(0.541);
  });

  it('labels round Celsius temperatures in SI', () => {
    const { xTicks, callout } = createChart(40_000, 10, 'SI');
    expect(xTicks.map((tick) => tick.label)).toEqual(expect.arrayContaining(['−10°C', '0°C']));
    expect(callout?.label).toBe('Balance point −2°C');
  });

  it('shades no backup area when the heat pump covers the design temperature', () => {
    expect(createChart(15_000, 10).backupPath).toBeUndefined();
  });

  it.each([
    [1, 10],
    [15_000, 64],
    [900_000, 10],
    [40_000, -60],
  ])('keeps the callout on the canvas for %i Btuh at %i °F', (heatingBtuh, heatDesignF) => {
    const {
      x = 0,
      y = 0,
      width = 0,
      height = 0,
    } = createChart(heatingBtuh, heatDesignF).callout?.box ?? {};
    expect(
      Math.min(x, y, canvas.width - x - width, canvas.height - y - height),
    ).toBeGreaterThanOrEqual(0);
  });
});

describe('createFitGauge', () => {
  const range = { minBtuh: 18_000, maxBtuh: 23_000 };
  const fit = { subject: 'totalCooling', loadBtuh: 20_000, range } as const;

  it('puts the load at the center of the track', () => {
    expect(createFitGauge({ ...fit, status: 'within', capacityBtuh: 20_000 })).toEqual({
      rangeStartPct: 45,
      rangeEndPct: expect.closeTo(57.5),
      markerPct: 50,
    });
  });

  it('keeps an off-scale capacity on the track, past the range', () => {
    const gauge = createFitGauge({ ...fit, status: 'above', capacityBtuh: 900_000 });
    expect(gauge?.markerPct).toBe(98.5);
  });
});
