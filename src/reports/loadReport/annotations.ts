import { lightColors as colors, type ColorRole } from '../../theme/colors';
import { formatQuantity } from '../../units/formatQuantity';
import type { QuantityKind, UnitSystem } from '../../units/quantityKinds';
import { renderBadge } from '../html/blocks';
import { html, type Html, type HtmlContent } from '../html/html';

/** Appends an "Assumed" badge to `content` while nobody has confirmed the value. */
export function markAssumed(content: HtmlContent, isAssumed: boolean | undefined): HtmlContent {
  return isAssumed ? [content, ' ', renderBadge('Assumed', 'warning')] : content;
}

/** Renders `name`, then its defined `details` in lighter type on the same line. */
export function renderDetailedName(
  name: HtmlContent,
  details: readonly (string | false | undefined)[],
): Html {
  return html`${name} <span class="detail">${details.filter(Boolean).join(' · ')}</span>`;
}

/** Renders a column heading with its unit on a second line. */
export function renderUnitHeading(
  label: string,
  unit: string,
  color: ColorRole = 'secondaryText',
): Html {
  return html`<span style="color:${colors[color]}">${label}</span><br /><span class="detail"
      >${unit}</span
    >`;
}

export function renderTableNote(content: HtmlContent): Html {
  return html`<div class="note table-note">${content}</div>`;
}

/** Returns text such as "exposed edge 36′", or undefined for an input that was not entered. */
export function describeOptionalQuantity(
  label: string,
  value: number | undefined,
  kind: QuantityKind,
  unitSystem: UnitSystem,
): string | undefined {
  return value === undefined ? undefined : `${label} ${formatQuantity(value, kind, unitSystem)}`;
}
