import { clamp } from '../calculation/numeric';
import {
  calculateHeatLossBtuh,
  calculateOutputBtuh,
  findShownBalancePointF,
  ratingTemperaturesF,
  ZERO_LOAD_F,
  type HeatPumpBalance,
} from '../calculation/sizing/heatPumpBalance';
import type { ColorRole } from '../theme/colors';
import { fromDisplayValue, getUnitLabel, toDisplayValue } from '../units/conversions';
import {
  formatNumber,
  formatQuantity,
  formatTrimmedNumber,
  joinQuantityParts,
  type QuantityParts,
} from '../units/formatQuantity';
import type { UnitSystem } from '../units/quantityKinds';
import { createAxis, createScale, type PlotArea, type Point, type Tick } from './axis';
import { createLinePath } from './svgPath';

export const BALANCE_CHART_TITLE = 'Heating balance';

export const BALANCE_CHART_FONT_SIZE = 12;

const plotInsets: PlotArea = { left: 40, top: 26, right: 8, bottom: 26 };
/** The chart starts at least this far below the design temperature and the balance point. */
const COLD_MARGIN_F = 5;
const MIN_TICK_SPACING = 56;
const SAMPLE_COUNT = 120;
const DESIGN_LABEL_WIDTH = 76;
const calloutSize = { width: 152, height: 28, gap: 30 };

export interface BalanceCallout {
  marker: Point;
  box: Point & { width: number; height: number };
  label: string;
  /** The middle of the label's baseline. */
  labelAnchor: Point;
}

export interface BalanceChart {
  plot: PlotArea;
  heatLossPath: string;
  outputPath: string;
  /** The area between heat loss and output above the design temperature. Absent with no backup. */
  backupPath?: string;
  design: Tick & { labelX: number };
  callout?: BalanceCallout;
  xTicks: Tick[];
  yTicks: Tick[];
  yUnit: string;
}

/** Whole degrees, because the straight-line model is no more exact than that. */
export function formatBalancePoint(balancePointF: number, unitSystem: UnitSystem): QuantityParts {
  return {
    number: formatNumber(toDisplayValue(balancePointF, 'temperature', unitSystem), 0),
    unit: getUnitLabel('temperature', unitSystem),
  };
}

function formatLoadTick(value: number): string {
  return value < 1000 ? formatNumber(value, 0) : `${formatTrimmedNumber(value / 1000, 1)}k`;
}

/** Returns evenly spaced temperatures, and the one at which the output line bends. */
function sampleTemperaturesF(startF: number, endF: number): number[] {
  const evenSamplesF = Array.from(
    { length: SAMPLE_COUNT + 1 },
    (_, index) => startF + ((endF - startF) * index) / SAMPLE_COUNT,
  );
  const bendF = clamp(ratingTemperaturesF.cold, startF, endF);
  return [...evenSamplesF, bendF].sort((first, second) => first - second);
}

/** Puts the box above `marker`, or below it where the plot has no room above. */
function createCallout(marker: Point, plot: PlotArea, label: string): BalanceCallout {
  const { width, height, gap } = calloutSize;
  const aboveY = marker.y - gap - height;
  const x = clamp(marker.x - width / 6, plot.left, plot.right - width);
  const y = aboveY >= plot.top ? aboveY : marker.y + gap;
  const labelAnchor = { x: x + width / 2, y: y + height / 2 + BALANCE_CHART_FONT_SIZE / 3 };
  return { marker, label, labelAnchor, box: { x, y, width, height } };
}

/** Plots heat loss and heat pump output against outdoor temperature, on a `width` × `height` canvas. */
export function createBalanceChart(
  balance: HeatPumpBalance,
  { width, height }: { width: number; height: number },
  unitSystem: UnitSystem,
): BalanceChart {
  const { heatDesignF, curve } = balance;
  const plot = {
    ...plotInsets,
    right: width - plotInsets.right,
    bottom: height - plotInsets.bottom,
  };
  const convertLoad = (btuh: number): number => toDisplayValue(btuh, 'heatFlow', unitSystem);
  const convertTemperature = (temperatureF: number): number =>
    toDisplayValue(temperatureF, 'temperature', unitSystem);
  const getHeatLossBtuh = (outdoorF: number): number => calculateHeatLossBtuh(balance, outdoorF);
  const getOutputBtuh = (outdoorF: number): number => calculateOutputBtuh(curve, outdoorF);

  const balancePointF = findShownBalancePointF(balance);
  const startF = Math.min(heatDesignF, balancePointF ?? heatDesignF) - COLD_MARGIN_F;
  const temperaturesF = sampleTemperaturesF(startF, ZERO_LOAD_F);
  const maxBtuh = Math.max(getHeatLossBtuh(startF), ...temperaturesF.map(getOutputBtuh));
  const yAxis = createAxis(0, convertLoad(maxBtuh), 6);
  const scaleX = createScale({ min: startF, max: ZERO_LOAD_F }, plot.left, plot.right);
  const scaleY = createScale(yAxis, plot.bottom, plot.top);

  function createPoint(outdoorF: number, getBtuh: (outdoorF: number) => number): Point {
    return { x: scaleX(outdoorF), y: scaleY(convertLoad(getBtuh(outdoorF))) };
  }

  function createBackupPath(endF: number): string {
    const outputEdge = sampleTemperaturesF(heatDesignF, endF).map((outdoorF) =>
      createPoint(outdoorF, getOutputBtuh),
    );
    return `${createLinePath([createPoint(heatDesignF, getHeatLossBtuh), ...outputEdge])} Z`;
  }

  const xAxis = createAxis(
    convertTemperature(startF),
    convertTemperature(ZERO_LOAD_F),
    (plot.right - plot.left) / MIN_TICK_SPACING,
  );
  const xTicks = xAxis.tickValues.map((value) => ({
    position: scaleX(fromDisplayValue(value, 'temperature', unitSystem)),
    label: `${formatNumber(value, 0)}${getUnitLabel('temperature', unitSystem)}`,
  }));
  const hasBalancePoint = balancePointF !== undefined;
  return {
    plot,
    heatLossPath: createLinePath(
      [startF, ZERO_LOAD_F].map((outdoorF) => createPoint(outdoorF, getHeatLossBtuh)),
    ),
    outputPath: createLinePath(
      temperaturesF.map((outdoorF) => createPoint(outdoorF, getOutputBtuh)),
    ),
    backupPath:
      hasBalancePoint && balance.supplementalBtuh > 0 ? createBackupPath(balancePointF) : undefined,
    design: {
      position: scaleX(heatDesignF),
      labelX: clamp(
        scaleX(heatDesignF) - DESIGN_LABEL_WIDTH / 2,
        plot.left,
        plot.right - DESIGN_LABEL_WIDTH,
      ),
      label: `Design ${formatQuantity(heatDesignF, 'temperature', unitSystem)}`,
    },
    callout: hasBalancePoint
      ? createCallout(
          createPoint(balancePointF, getHeatLossBtuh),
          plot,
          `Balance point ${joinQuantityParts(formatBalancePoint(balancePointF, unitSystem))}`,
        )
      : undefined,
    // The last label needs room to the right of its tick.
    xTicks: xTicks.filter(
      ({ position }) => position >= plot.left && position <= plot.right - BALANCE_CHART_FONT_SIZE,
    ),
    yTicks: yAxis.tickValues.map((value) => ({
      position: scaleY(value),
      label: formatLoadTick(value),
    })),
    yUnit: getUnitLabel('heatFlow', unitSystem),
  };
}

export function listBalanceLegend(chart: BalanceChart): { label: string; color: ColorRole }[] {
  return [
    { label: 'House heat loss', color: 'heatingGraphic' },
    { label: 'Heat pump output', color: 'title' },
    ...(chart.backupPath ? [{ label: 'Backup heat', color: 'selection' } as const] : []),
  ];
}
