import type { CalculatedProject } from '../../calculation/calculateProject';
import { lightColors as colors } from '../../theme/colors';
import { formatNumber, formatQuantityParts } from '../../units/formatQuantity';
import type { UnitSystem } from '../../units/quantityKinds';
import { getDisplayTotals, type DisplayLoadColumn } from '../displayTotals';
import { figureColumns, loadColumns } from '../figureColumns';
import { html, type Html } from '../html/html';

/** Stroked paths on a 16 × 16 grid. */
const icons: Record<DisplayLoadColumn, { path: string; color: string }> = {
  heating: {
    path: 'M8.5 1.5C9 5 13 6 13 9.8A5 4.8 0 0 1 3 9.8C3 8.2 3.7 7 4.6 6.2L6.3 8C6 5.5 6.5 3 8.5 1.5Z',
    color: colors.onPanelHeating,
  },
  sensible: {
    path: 'M8 1V15M2 4.5L14 11.5M2 11.5L14 4.5M6 2L8 3.8L10 2M6 14L8 12.2L10 14',
    color: colors.onPanelCooling,
  },
  latent: { path: 'M8 1.5L11.8 7.4A4.6 4.6 0 1 1 4.2 7.4Z', color: colors.onPanelCooling },
  cooling: { path: 'M3.4 13.6A6.5 6.5 0 1 1 12.6 13.6M8 9.5L10.8 6', color: colors.onPanel },
};

function renderIcon(column: DisplayLoadColumn): Html {
  const { path, color } = icons[column];
  return html`<svg aria-hidden="true" width="14" height="14" viewBox="0 0 16 16">
    <path
      d="${path}"
      fill="none"
      stroke="${color}"
      stroke-width="1.7"
      stroke-linecap="round"
      stroke-linejoin="round"
    />
  </svg>`;
}

/** Renders the navy panel with the four figures of the app's totals panel. */
export function renderKeyFigures({ loads }: CalculatedProject, unitSystem: UnitSystem): Html {
  const totals = getDisplayTotals(loads.totals, unitSystem);
  const figures = loadColumns.map((column) => {
    const { number, unit } =
      column === 'cooling'
        ? formatQuantityParts(loads.totals.coolingTotalBtuh, 'capacity', unitSystem)
        : { number: formatNumber(totals[column], 0), unit: totals.unit };
    return html`<div class="key-figure">
      <div class="overline">${renderIcon(column)}${figureColumns[column].label}</div>
      <b>${number}</b>${unit}
    </div>`;
  });
  return html`<div class="key-figures unbroken">${figures}</div>`;
}
