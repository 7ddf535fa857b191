/** Markup that is inserted into a document unescaped. Construct it only from trusted text. */
export class Html {
  constructor(readonly markup: string) {}
}

/** `false` and `undefined` render nothing, so a template can hold `condition && html`. */
export type HtmlContent = Html | string | number | false | undefined | readonly HtmlContent[];

const entitiesByCharacter: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

function escapeText(text: string): string {
  return text.replace(/[&<>"']/g, (character) => entitiesByCharacter[character] ?? character);
}

function serializeContent(content: HtmlContent): string {
  if (content === undefined || content === false) return '';
  if (content instanceof Html) return content.markup;
  if (typeof content === 'object') return content.map(serializeContent).join('');
  return escapeText(String(content));
}

/** A template tag that escapes every value but `Html`, for text and for quoted attributes. */
export function html(literals: TemplateStringsArray, ...values: HtmlContent[]): Html {
  return new Html(
    literals.reduce(
      (markup, literal, index) => markup + literal + serializeContent(values[index]),
      '',
    ),
  );
}
