const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Only the type is exported, so the template tags below are the only source of markup. */
class Html {
  readonly #source: string;

  constructor(source: string) {
    this.#source = source;
  }

  toString(): string {
    return this.#source;
  }
}
export type { Html };

/** Strings are escaped. Null, undefined and false render nothing. */
export type HtmlContent =
  Html | string | number | null | undefined | false | readonly HtmlContent[];

function serializeContent(content: HtmlContent): string {
  if (content === null || content === undefined || content === false) return '';
  if (content instanceof Html) return content.toString();
  if (typeof content === 'object') return content.map(serializeContent).join('');
  return String(content).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}

/** Template tag that escapes every interpolated string, in text and in quoted attributes. */
export function html(literals: TemplateStringsArray, ...contents: HtmlContent[]): Html {
  return new Html(
    literals.reduce(
      (source, literal, index) => source + serializeContent(contents[index - 1]) + literal,
    ),
  );
}

/** The same tag, under the name that Prettier and editors treat as a style sheet. */
export const css = html;
