import type { HeatPumpBalance } from '../../calculation/sizing/heatPumpBalance';
import {
  BALANCE_CHART_FONT_SIZE,
  createBalanceChart,
  listBalanceLegend,
  type BalanceCallout,
  type BalanceChart,
} from '../../charts/balanceChart';
import type { FitGauge } from '../../charts/fitGauge';
import { lightColors as colors } from '../../theme/colors';
import type { UnitSystem } from '../../units/quantityKinds';
import { html, type Html } from '../html/html';

const chartSize = { width: 700, height: 220 };
const legendSize = { itemWidth: 140, height: 20 };

export function renderFitGauge({ rangeStartPct, rangeEndPct, markerPct }: FitGauge): Html {
  return html`<svg aria-hidden="true" width="100%" height="16" style="display:block">
    <rect y="4" width="100%" height="8" rx="4" fill="${colors.cardBorder}" />
    <rect
      x="${rangeStartPct}%"
      y="4"
      width="${rangeEndPct - rangeStartPct}%"
      height="8"
      fill="${colors.acceptableRange}"
    />
    ${markerPct !== undefined && html`<line x1="${markerPct}%" x2="${markerPct}%" y1="2" y2="14" stroke="${colors.title}" stroke-width="4" stroke-linecap="round" />`}
  </svg>`;
}

function renderCallout({ marker, box, label, labelAnchor }: BalanceCallout): Html {
  return html`<circle
      cx="${marker.x}"
      cy="${marker.y}"
      r="6"
      fill="${colors.card}"
      stroke="${colors.title}"
      stroke-width="3"
    />
    <rect
      x="${box.x}"
      y="${box.y}"
      width="${box.width}"
      height="${box.height}"
      rx="8"
      fill="${colors.panel}"
    />
    <text
      x="${labelAnchor.x}"
      y="${labelAnchor.y}"
      text-anchor="middle"
      font-weight="700"
      fill="${colors.onPanel}"
      >${label}</text
    >`;
}

function renderLegend(chart: BalanceChart): Html[] {
  return listBalanceLegend(chart).map(({ label, color }, index) => {
    const x = chart.plot.left + index * legendSize.itemWidth;
    return html`<rect
        x="${x}"
        y="${chartSize.height + 2}"
        width="10"
        height="10"
        rx="3"
        fill="${colors[color]}"
      />
      <text x="${x + 16}" y="${chartSize.height + 11}">${label}</text>`;
  });
}

export function renderBalanceChart(
  balance: HeatPumpBalance,
  summary: string,
  unitSystem: UnitSystem,
): Html {
  const chart = createBalanceChart(balance, chartSize, unitSystem);
  const { plot, design, backupPath, callout } = chart;
  return html`<svg
    role="img"
    aria-label="${summary}"
    viewBox="0 0 ${chartSize.width} ${chartSize.height + legendSize.height}"
    width="100%"
    font-size="${BALANCE_CHART_FONT_SIZE}"
    fill="${colors.secondaryText}"
  >
    <text x="${plot.left - 8}" y="12" text-anchor="end">${chart.yUnit}</text>
    ${renderLegend(chart)}
    ${chart.yTicks.map(
      ({ position, label }) =>
        html` <line
            x1="${plot.left}"
            x2="${plot.right}"
            y1="${position}"
            y2="${position}"
            stroke="${colors.cardBorder}"
          />
          <text x="${plot.left - 8}" y="${position + 4}" text-anchor="end">${label}</text>`,
    )}
    ${chart.xTicks.map(
      ({ position, label }) =>
        html` <text x="${position}" y="${plot.bottom + 18}" text-anchor="middle">${label}</text>`,
    )}
    ${backupPath && html`<path d="${backupPath}" fill="${colors.selection}" />`}
    <line
      x1="${design.position}"
      x2="${design.position}"
      y1="${plot.top}"
      y2="${plot.bottom}"
      stroke="${colors.fieldBorder}"
      stroke-dasharray="4 4"
    />
    <text x="${design.labelX}" y="12" font-weight="700">${design.label}</text>
    <path
      d="${chart.heatLossPath}"
      fill="none"
      stroke="${colors.heatingGraphic}"
      stroke-width="3"
    />
    <path d="${chart.outputPath}" fill="none" stroke="${colors.title}" stroke-width="3" />
    ${callout && renderCallout(callout)}
  </svg>`;
}
