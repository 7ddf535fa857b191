import type { GlassCurve } from '../calculation/glassCurve';
import { getRow } from '../catalog/getRow';
import { toDisplayValue } from '../units/conversions';
import { formatNumber, formatQuantity } from '../units/formatQuantity';
import type { UnitSystem } from '../units/quantityKinds';
import { createAxis, createScale, type PlotArea, type Point, type Tick } from './axis';
import { createLinePath } from './svgPath';

const HOURS_BETWEEN_TICKS = 2;

export const glassCurveLabels = {
  title: 'Glass gain by hour',
  peak: 'Sunniest hour',
  mean: 'Daily average',
  limit: 'Average + 30%',
};

export interface GlassCurveChart {
  linePath: string;
  /** The area between the curve and zero. */
  areaPath: string;
  peak: Point;
  meanY: number;
  limitY: number;
  xTicks: Tick[];
  /** In Btuh or W. */
  yTicks: Tick[];
  /** The chart in a sentence, as its caption and for screen readers. */
  summary: string;
}

function formatHour(hour: number): string {
  if (hour === 12) return 'Noon';
  return hour < 12 ? `${hour} am` : `${hour - 12} pm`;
}

/** Whether there is any glass to draw a curve for. */
export function hasGlassGain(curve: GlassCurve): boolean {
  return curve.hourlyBtuh.some((btuh) => btuh !== 0);
}

function summarizeCurve(curve: GlassCurve, peakHour: number, unitSystem: UnitSystem): string {
  const formatLoad = (btuh: number): string => formatQuantity(btuh, 'heatFlow', unitSystem);
  const peak = `At ${formatHour(peakHour).toLowerCase()}, gain through the glass peaks at ${formatLoad(curve.peakBtuh)}`;
  return curve.excursionBtuh > 0
    ? `${peak}, ${formatLoad(curve.excursionBtuh)} more than its daily average + 30%.`
    : `${peak}, within 30% of its daily average.`;
}

export function createGlassCurveChart(
  curve: GlassCurve,
  plot: PlotArea,
  unitSystem: UnitSystem,
): GlassCurveChart {
  const convertLoad = (btuh: number): number => toDisplayValue(btuh, 'heatFlow', unitSystem);
  const yAxis = createAxis(
    convertLoad(Math.min(0, ...curve.hourlyBtuh)),
    convertLoad(Math.max(curve.peakBtuh, curve.limitBtuh)),
    5,
  );
  const hourRange = { min: Math.min(...curve.hours), max: Math.max(...curve.hours) };
  const scaleX = createScale(hourRange, plot.left, plot.right);
  const scaleY = createScale(yAxis, plot.bottom, plot.top);

  const points = curve.hours.map((hour, index) => ({
    x: scaleX(hour),
    y: scaleY(convertLoad(getRow(curve.hourlyBtuh, index))),
  }));
  const baseline = [plot.right, plot.left].map((x) => ({ x, y: scaleY(0) }));
  const peakIndex = curve.hourlyBtuh.indexOf(curve.peakBtuh);
  return {
    linePath: createLinePath(points),
    areaPath: `${createLinePath([...points, ...baseline])} Z`,
    peak: getRow(points, peakIndex),
    meanY: scaleY(convertLoad(curve.meanBtuh)),
    limitY: scaleY(convertLoad(curve.limitBtuh)),
    xTicks: curve.hours
      .filter((hour) => hour % HOURS_BETWEEN_TICKS === 0)
      .map((hour) => ({ position: scaleX(hour), label: formatHour(hour) })),
    yTicks: yAxis.tickValues.map((value) => ({
      position: scaleY(value),
      label: formatNumber(value, 0),
    })),
    summary: summarizeCurve(curve, getRow(curve.hours, peakIndex), unitSystem),
  };
}
