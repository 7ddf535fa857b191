import type { ComponentLoads } from '../../calculation/totals';
import {
  createDonutArcs,
  createDonutSlices,
  type DonutArc,
  type DonutSeason,
} from '../../charts/donut';
import { lightColors as colors } from '../../theme/colors';
import { formatNumber } from '../../units/formatQuantity';
import type { DisplayTotals } from '../displayTotals';
import { figureColumns } from '../figureColumns';
import { renderNote } from '../html/blocks';
import { html, type Html } from '../html/html';

const shape = { size: 140, thickness: 24, gap: 3 };

function renderRing(arcs: readonly DonutArc[], total: number, unit: string): Html {
  const { size } = shape;
  const center = size / 2;
  return html`<svg
    role="img"
    aria-label="${formatNumber(total, 0)} ${unit}"
    width="${size}"
    height="${size}"
  >
    ${arcs.map(({ key, path }) => html`<path d="${path}" fill="${colors.series[key]}" />`)}
    <text x="${center}" y="${center + 2}" font-size="18" font-weight="800" fill="${colors.title}">
      ${formatNumber(total, 0)}
    </text>
    <text x="${center}" y="${center + 17}" font-size="11" fill="${colors.secondaryText}">
      ${unit}
    </text>
  </svg>`;
}

function renderLegendRow({ key, label, percentText }: DonutArc): Html {
  return html`<div>
    <i style="background:${colors.series[key]}"></i>${label}<b>${percentText}</b>
  </div>`;
}

/** The legend lists the slices clockwise from the top, so the chart also reads in grayscale. */
export function renderDonutFigure(
  components: ComponentLoads,
  totals: DisplayTotals,
  season: DonutSeason,
): Html {
  const arcs = createDonutArcs(createDonutSlices(components, season), shape);
  const chart =
    arcs.length === 0
      ? renderNote(`No ${season} load`)
      : html`${renderRing(arcs, totals[season], totals.unit)}
          <div class="legend">${arcs.map(renderLegendRow)}</div>`;
  return html`<div class="${season}">
    <div class="overline">${figureColumns[season].shortLabel}</div>
    <div class="donut">${chart}</div>
  </div>`;
}
