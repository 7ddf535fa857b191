import type { Tone } from '../../theme/colors';
import { html, type Html, type HtmlContent } from './html';

export interface Fact {
  label: string;
  value: HtmlContent;
  note?: HtmlContent;
}

interface SectionOptions {
  /** One or two sentences under the title. */
  description?: string;
  /** Allows a page break inside. Without it, a section that fits on one page is kept whole. */
  isLong?: boolean;
}

export function renderSection(
  title: string,
  content: HtmlContent,
  { description, isLong = false }: SectionOptions = {},
): Html {
  return html`<section class="${isLong ? '' : 'unbroken'}">
    <h2>${title}</h2>
    ${description && html`<p class="description">${description}</p>`} ${content}
  </section>`;
}

/** Renders a titled part of a section, kept on one page where it fits. */
export function renderSubsection(title: HtmlContent, content: HtmlContent): Html {
  return html`<div class="subsection unbroken">
    <h3>${title}</h3>
    ${content}
  </div>`;
}

/** Renders the document's heading. Empty `details` are left out. */
export function renderTitle(title: string, details: readonly (string | undefined)[]): Html {
  return html`<h1>${title}</h1>
    <p class="subtitle">${details.filter(Boolean).join(' · ')}</p>`;
}

/** Renders secondary text on a line of its own, as under a name in a table cell. */
export function renderNote(content: HtmlContent): Html {
  return html`<div class="note">${content}</div>`;
}

/** Renders one label and its value per row. */
export function renderFacts(facts: readonly Fact[]): Html {
  const rows = facts.map(
    ({ label, value, note }) =>
      html`<tr>
        <th scope="row">${label}</th>
        <td>${value}${note && renderNote(note)}</td>
      </tr>`,
  );
  return html`<table class="facts">
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}

/** Renders `facts` as a row of equal tiles. Four fit the page's width. */
export function renderTiles(facts: readonly Fact[]): Html {
  const tiles = facts.map(
    ({ label, value, note }) =>
      html`<div class="tile">${renderNote(label)}<b>${value}</b>${note && renderNote(note)}</div>`,
  );
  return html`<div class="tiles unbroken">${tiles}</div>`;
}

/** Renders `columns` side by side at equal width, or stacked on a narrow screen. */
export function renderColumns(columns: readonly HtmlContent[]): Html {
  return html`<div class="columns unbroken">
    ${columns.map((column) => html`<div>${column}</div>`)}
  </div>`;
}

/** Renders an inline SVG or an image, no wider than its container, above its caption. */
export function renderFigure(content: Html, caption?: HtmlContent): Html {
  return html`<figure class="unbroken">
    ${content}${caption && html`<figcaption>${caption}</figcaption>`}
  </figure>`;
}

export function renderBadge(label: string, tone: Tone): Html {
  return html`<span class="badge ${tone}">${label}</span>`;
}

export function renderNotice(tone: Tone, title: string, content: HtmlContent): Html {
  return html`<div class="notice unbroken ${tone}">
    <b>${title}</b>
    <div>${content}</div>
  </div>`;
}
