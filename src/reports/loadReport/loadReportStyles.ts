import { lightColors as colors } from '../../theme/colors';
import { radii } from '../../theme/metrics';
import { NARROW_SCREEN_QUERY } from '../html/documentStyles';

/** Leaves too little of page 1 for the next section, on Letter and on A4. */
const SUMMARY_MIN_HEIGHT_PT = 560;

export const loadReportStyles = `
@media print { .summary { min-height: ${SUMMARY_MIN_HEIGHT_PT}pt; } }
.summary-footer { margin-top: 10px; page-break-before: avoid; }

.key-figures { display: flex; margin-bottom: 12px; padding: 13px 0; color: ${colors.onPanelSecondary}; background: ${colors.panel}; border-radius: ${radii.card}px; }
.key-figure { flex: 1 1 auto; padding: 0 16px; white-space: nowrap; }
.key-figure + .key-figure { border-left: 1px solid ${colors.panelDivider}; }
.key-figure .overline { letter-spacing: 0.3px; color: inherit; }
.key-figure svg { margin-right: 6px; vertical-align: -3px; }
.key-figure b { margin-right: 4px; font-size: 25px; line-height: 1.25; font-weight: 800; letter-spacing: -0.6px; color: ${colors.onPanel}; }

.donuts { margin: 18px 0 16px; }
.donuts .overline { color: inherit; }
.donut { display: flex; align-items: center; margin-top: 6px; color: ${colors.text}; }
.donut > svg { flex: none; margin-right: 16px; }
.donut text { text-anchor: middle; }
.legend { flex: 1; min-width: 0; }
.legend > div { display: flex; align-items: center; padding: 1.5px 0; }
.legend i { flex: none; width: 10px; height: 10px; margin-right: 8px; border-radius: 3px; }
.legend b { margin-left: auto; padding-left: 6px; white-space: nowrap; }

.load-bars table { font-size: 12px; table-layout: fixed; }
.load-bars tbody th { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
.load-bars td, .load-bars tbody th { padding-top: 3px; padding-bottom: 3px; vertical-align: middle; }
.load-bars .bar-cell { display: flex; align-items: center; }
.load-bars .bar-cell b { flex: none; width: 62px; text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
.load-bars thead th:nth-child(3), .load-bars td:nth-child(3) { padding-left: 26px; }
.spacious .donuts { margin: 26px 0 24px; }
.spacious .donut { margin-top: 10px; }
.spacious .load-bars td, .spacious .load-bars tbody th { padding-top: 8px; padding-bottom: 8px; }
.track { flex: 1; background: ${colors.divider}; border-radius: 4px; }
.bar { height: 7px; border-radius: 4px; }

.columns section { margin-top: 0; }
.paired-sections { margin-top: 26px; }
.table-note { margin-top: 6px; }
.detail { font-weight: 500; color: ${colors.secondaryText}; }
.room-heading { margin-top: 22px; font-size: 14px; }
.room-heading .detail { margin-left: 8px; }
.room-table { margin-top: 6px; }
.room-table table { font-size: 10.5px; }
.room-table td, .room-table th { padding-top: 2px; padding-bottom: 2px; }
.line-items { margin-top: 10px; }
.line-items table { font-size: 10px; table-layout: fixed; }
.line-items thead th { overflow-wrap: anywhere; }
.line-items td.numeric { padding-left: 6px; white-space: normal; font-variant-numeric: normal; }
.line-items .total > * { padding-bottom: 8px; }
.method p { margin-bottom: 4px; font-size: 11px; }
.method .subsection { margin-top: 10px; }

${NARROW_SCREEN_QUERY} {
  .key-figures { flex-wrap: wrap; padding: 6px 0; }
  .key-figure { flex-basis: 50%; padding: 6px 0 6px 14px; }
  .key-figure + .key-figure { border-left: 0; }
  .key-figure b { font-size: 22px; }
  .line-items table { min-width: 640px; }
  .load-bars .bar-cell b { margin-left: auto; }
  .load-bars thead th { text-align: right; }
  .load-bars thead th:first-child { text-align: left; }
  .load-bars table { table-layout: auto; }
  .load-bars tbody th { white-space: normal; }
  .track { display: none; }
}
`;
