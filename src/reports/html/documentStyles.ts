import type { PageLayout } from '../../services/Printer';
import { lightColors as colors } from '../../theme/colors';
import { radii } from '../../theme/metrics';

/** The media query under which a document's columns stack. It never applies in print. */
export const NARROW_SCREEN_QUERY = '@media screen and (max-width: 680px)';

/** Only WebKit knows this font keyword. */
const WEBKIT_QUERY = '@supports (font: -apple-system-body)';

export const logoLimitsPx = { width: 150, height: 48 };

const FONT_STACK = "Inter, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";

interface FontFace {
  weight: number;
  woff2Base64: string;
}

/** The asset comes from `scripts/generateReportFonts.ts`, and is loaded at the first export. */
function createFontStyles(): string {
  const faces: FontFace[] = require('../../../assets/data/report-fonts.json').faces;
  return faces
    .map(
      ({ weight, woff2Base64 }) =>
        `@font-face { font-family: Inter; font-weight: ${weight}; font-display: swap; src: url(data:font/woff2;base64,${woff2Base64}) format('woff2'); }`,
    )
    .join('\n');
}

const toneStyles = Object.entries(colors.tones)
  .map(
    ([tone, { text, fill, border }]) =>
      `.${tone} { color: ${text}; background: ${fill}; border: 1px solid ${border}; }`,
  )
  .join('\n');

// WebKit does not paginate flex containers, so only blocks that stay on one page use them.
const elementStyles = `
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
html { -webkit-text-size-adjust: 100%; }
body { margin: 0; color: ${colors.text}; font: 500 12px/1.4 ${FONT_STACK}; overflow-wrap: anywhere; }
h1, h2, h3, p, figure { margin: 0; }
h1, h2, h3 { color: ${colors.title}; font-weight: 800; }
h2, h3, .description, tr.group { page-break-after: avoid; }
h1 { font-size: 26px; line-height: 1.2; letter-spacing: -0.5px; }
h2 { margin-bottom: 6px; font-size: 17px; letter-spacing: -0.3px; }
h3 { margin-bottom: 4px; font-size: 13px; }
b { font-weight: 700; }
section { margin-top: 26px; }
ul { margin: 0; padding-left: 16px; }
figure svg, figure img { display: block; max-width: 100%; height: auto; }
.unbroken, tr { page-break-inside: avoid; }
.phrase { display: inline-block; }
.subsection { margin-top: 16px; }
.subtitle { margin: 4px 0 14px; font-size: 12.5px; color: ${colors.secondaryText}; }
.description { margin-bottom: 8px; color: ${colors.secondaryText}; }
.note, figcaption { font-size: 11px; font-weight: 500; color: ${colors.secondaryText}; }
.overline { font-size: 11px; font-weight: 800; letter-spacing: 1px; text-transform: uppercase; color: ${colors.title}; }
.heating { color: ${colors.heatingText}; }
.cooling { color: ${colors.coolingText}; }

header { display: flex; align-items: center; margin-bottom: 18px; padding-bottom: 12px; color: ${colors.secondaryText}; border-bottom: 3px solid ${colors.indicator}; }
.logo { flex: none; max-width: ${logoLimitsPx.width}px; max-height: ${logoLimitsPx.height}px; margin-right: 12px; }
.company { flex: 1; min-width: 0; }
.company-name { font-size: 17px; line-height: 1.25; font-weight: 800; letter-spacing: -0.3px; color: ${colors.title}; }
.document-kind { flex: none; margin-left: 24px; text-align: right; }

table { width: 100%; border-collapse: collapse; font-size: 11.5px; }
thead { display: table-header-group; }
th, td { padding: 4px 0 4px 12px; text-align: left; vertical-align: top; border-bottom: 1px solid ${colors.cardBorder}; }
th:first-child { padding-left: 0; }
tbody th { font-weight: 700; }
thead th, .header-copy th { vertical-align: bottom; font-size: 11px; font-weight: 700; overflow-wrap: normal; color: ${colors.secondaryText}; border-bottom-color: ${colors.fieldBorder}; }
.numeric { text-align: right; font-variant-numeric: tabular-nums; }
td.numeric { white-space: nowrap; }
tr.part th { padding-left: 14px; }
tr.part > * { font-weight: 500; color: ${colors.secondaryText}; }
tr.group th { padding-top: 10px; font-weight: 800; color: ${colors.title}; }
tr.total { page-break-before: avoid; }
tr.total > * { font-weight: 800; color: ${colors.title}; border-top: 1.5px solid ${colors.title}; border-bottom: 0; }
.facts th { font-weight: 500; white-space: nowrap; color: ${colors.secondaryText}; }
.facts td { font-weight: 700; text-align: right; white-space: pre-line; }
.facts tr:not(:last-child) > * { padding-bottom: 0; border-bottom: 0; }
.facts td.note { padding: 0 0 4px; font-weight: 500; }

.columns, .tiles { display: flex; }
.columns > *, .tile { flex: 1; min-width: 0; }
.columns > * + * { margin-left: 28px; }
.tiles { margin-top: 8px; }
.tile { padding: 7px 11px; background: ${colors.inset}; border: 1px solid ${colors.divider}; border-radius: ${radii.inset}px; }
.tile + .tile { margin-left: 8px; }
.tile b { font-size: 14px; color: ${colors.title}; }
.badge { display: inline-block; padding: 0 6px; font-size: 10px; font-weight: 700; white-space: nowrap; border-radius: ${radii.pill}px; }
.notice { margin: 10px 0; padding: 8px 12px; border-radius: ${radii.inset}px; }
${toneStyles}
${WEBKIT_QUERY} { @media print { tr.header-copy { display: table-row; } } }

@media screen {
  body { padding: 24px; background: ${colors.page}; }
  main { max-width: 860px; margin: 0 auto; padding: 44px; background: ${colors.card}; border: 1px solid ${colors.cardBorder}; border-radius: ${radii.card}px; }
  .table-frame { overflow-x: auto; }
}
${NARROW_SCREEN_QUERY} {
  body { padding: 0; }
  main { padding: 20px 16px; border: 0; border-radius: 0; }
  header, .tiles { flex-wrap: wrap; }
  .document-kind { width: 100%; margin: 10px 0 0; text-align: left; }
  .table-frame { overflow-wrap: break-word; }
  .columns { display: block; }
  .columns > * + * { margin: 20px 0 0; }
  .tiles { gap: 8px; }
  .tile { flex-basis: 40%; }
  .tile + .tile { margin-left: 0; }
}
`;

/** Escapes each ASCII character but letters and digits, so no text can end the string or element. */
function quoteCssString(text: string): string {
  const escapeCharacter = (character: string): string =>
    `\\${character.charCodeAt(0).toString(16).padStart(6, '0')}`;
  return `'${text.replace(/[^A-Za-z0-9\u0080-\uffff]/g, escapeCharacter)}'`;
}

/** Android takes its margins from `@page`. An engine without margin boxes omits the footer. */
export function createDocumentStyles({ paperSize, marginPt }: PageLayout, title: string): string {
  const footerStyle = `font: 500 10px ${FONT_STACK}; color: ${colors.secondaryText};`;
  return `
@page { size: ${paperSize}; margin: ${marginPt}pt; }
@page {
  @bottom-left { content: ${quoteCssString(title)}; ${footerStyle} }
  @bottom-right { content: 'Loadstead · Page ' counter(page) ' of ' counter(pages); width: 160px; ${footerStyle} }
}
${createFontStyles()}
${elementStyles}`;
}
