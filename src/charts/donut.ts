import { getRow } from '../catalog/getRow';
import type { ComponentLoads } from '../calculation/totals';
import { loadComponentLabels } from '../domain/loadComponentLabels';
import type { LoadComponent, LoadKind } from '../domain/loadComponents';
import type { SeriesColors } from '../theme/colors';
import { roundPreservingSum, sumValues } from '../units/rounding';
import { formatPoint } from './svgPath';

export type DonutSeason = 'heating' | 'cooling';

export interface DonutSlice {
  key: keyof SeriesColors;
  label: string;
  /** Greater than 0. */
  btuh: number;
  /** A whole number. The slices of a donut add up to 100. */
  percent: number;
  /** "23%", or "<1%" for a slice that rounds to 0. */
  percentText: string;
}

export interface DonutArc extends DonutSlice {
  /** SVG path data of the filled ring segment. */
  path: string;
}

export interface DonutShape {
  /** The side of the square drawing. */
  size: number;
  thickness: number;
  /** The space between slices. */
  gap: number;
}

interface Series {
  key: keyof SeriesColors;
  label: string;
  components: readonly LoadComponent[];
  /** A component without a color of its own, and the label to use when it has a load. */
  extra?: { component: LoadComponent; label: string };
}

function defineSeries(key: keyof SeriesColors & LoadComponent, extra?: Series['extra']): Series {
  return { key, label: loadComponentLabels[key].label, components: [key], extra };
}

const allSeries: readonly Series[] = [
  { key: 'wallsAndDoors', label: 'Walls & doors', components: ['walls', 'doors'] },
  { key: 'ceilingsAndRoofs', label: 'Ceilings & roofs', components: ['ceilings', 'roofs'] },
  defineSeries('floors'),
  defineSeries('windows', { component: 'aedExcursion', label: 'Windows & peak' }),
  defineSeries('skylights'),
  defineSeries('infiltration'),
  defineSeries('ventilation'),
  defineSeries('internal', { component: 'blower', label: 'Internal & blower' }),
  defineSeries('ducts'),
];

const loadsBySeason: Record<DonutSeason, readonly LoadKind[]> = {
  heating: ['heating'],
  cooling: ['sensible', 'latent'],
};

const FULL_TURN = 2 * Math.PI;

/** Returns the slices with a load, in legend order. Negative latent loads are left out. */
export function createDonutSlices(components: ComponentLoads, season: DonutSeason): DonutSlice[] {
  const getGainBtuh = (component: LoadComponent): number =>
    sumValues(loadsBySeason[season].map((load) => Math.max(0, components[load][component])));

  const slices = allSeries
    .map(({ key, label, components: seriesComponents, extra }) => {
      const extraBtuh = extra ? getGainBtuh(extra.component) : 0;
      const btuh = sumValues(seriesComponents.map(getGainBtuh)) + extraBtuh;
      return { key, label: extra && extraBtuh > 0 ? extra.label : label, btuh };
    })
    .filter((slice) => slice.btuh > 0);

  const totalBtuh = sumValues(slices.map((slice) => slice.btuh));
  const percents = roundPreservingSum(slices.map((slice) => 100 * (slice.btuh / totalBtuh)));
  return slices.map((slice, index) => {
    const percent = getRow(percents, index);
    return { ...slice, percent, percentText: percent === 0 ? '<1%' : `${percent}%` };
  });
}

/** Angles are in radians, clockwise from the top. */
function createSegmentPath(shape: DonutShape, startAngle: number, endAngle: number): string {
  const outerRadius = shape.size / 2;
  const innerRadius = outerRadius - shape.thickness;
  const sweep = endAngle - startAngle;

  // SVG draws nothing for an arc that ends where it starts, so each edge is two half arcs.
  function traceEdge(radius: number, isClockwise: boolean): string {
    const inset = Math.min(shape.gap / (2 * radius), sweep / 4);
    const angles = [startAngle + inset, startAngle + sweep / 2, endAngle - inset];
    return (isClockwise ? angles : angles.reverse())
      .map((angle) =>
        formatPoint({
          x: outerRadius + radius * Math.sin(angle),
          y: outerRadius - radius * Math.cos(angle),
        }),
      )
      .join(` A${radius} ${radius} 0 0 ${isClockwise ? 1 : 0} `);
  }

  return `M${traceEdge(outerRadius, true)} L${traceEdge(innerRadius, false)} Z`;
}

/** Lays `slices` clockwise from the top. A single slice is a closed ring. */
export function createDonutArcs(slices: readonly DonutSlice[], shape: DonutShape): DonutArc[] {
  const totalBtuh = sumValues(slices.map((slice) => slice.btuh));
  const usedShape = slices.length === 1 ? { ...shape, gap: 0 } : shape;
  let endAngle = 0;
  return slices.map((slice) => {
    const startAngle = endAngle;
    endAngle += FULL_TURN * (slice.btuh / totalBtuh);
    return { ...slice, path: createSegmentPath(usedShape, startAngle, endAngle) };
  });
}
