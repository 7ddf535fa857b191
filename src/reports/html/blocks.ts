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

/** Joins `phrases` with dots, and wraps between phrases rather than inside one. */
export function renderPhrases(phrases: readonly string[]): HtmlContent {
  return phrases.map((phrase, index) => {
    const separator = index < phrases.length - 1 ? ' ·' : '';
    return [html`<span class="phrase">${phrase}${separator}</span>`, ' '];
  });
}

/** Renders the document's heading. Empty `details` are left out. */
export function renderTitle(title: string, details: readonly (string | undefined)[]): Html {
  const phrases = details.filter((detail): detail is string => Boolean(detail));
  return html`<h1>${title}</h1>
    <p class="subtitle">${renderPhrases(phrases)}</p>`;
}

/** Renders secondary text on a line of its own, as under a name in a table cell. */
export function renderNote(content: HtmlContent): Html {
  return html`<div class="note">${content}</div>`;
}

function renderFact({ label, value, note }: Fact): Html {
  return html`<tbody class="unbroken">
    <tr>
      <th scope="row">${label}</th>
      <td>${value}</td>
    </tr>
    ${
      note &&
      html`<tr>
        <td class="note" colspan="2">${note}</td>
      </tr>`
    }
  </tbody>`;
}

/** Renders one label and its value per row, with any note under both. */
export function renderFacts(facts: readonly Fact[]): Html {
  return html`<table class="facts">
    ${facts.map(renderFact)}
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
