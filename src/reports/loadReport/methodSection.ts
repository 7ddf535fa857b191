import { renderSection, renderSubsection } from '../html/blocks';
import { html, type Html } from '../html/html';
import { methodNotes } from '../methodNotes';

export function renderMethodSection(): Html {
  const notes = methodNotes.map(({ title, paragraphs }) =>
    renderSubsection(
      title,
      paragraphs.map((paragraph) => html`<p>${paragraph}</p>`),
    ),
  );
  return renderSection('Method and limits', html`<div class="method">${notes}</div>`, {
    isLong: true,
  });
}
