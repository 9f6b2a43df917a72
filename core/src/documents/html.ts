/** Markup that is safe to put in a page. Only the `html` tag makes it. */
class Html {
  constructor(readonly markup: string) {}
}
export type { Html };

export type HtmlValue = Html | string | number | null | undefined | false | readonly HtmlValue[];

const escapeText = (text: string) =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

function markupOf(value: HtmlValue): string {
  if (value instanceof Html) return value.markup;
  if (value === null || value === undefined || value === false) return '';
  return typeof value === 'object' ? value.map(markupOf).join('') : escapeText(String(value));
}

/** A template in which every value is text, unless it was itself made by this tag. */
export const html = (parts: TemplateStringsArray, ...values: HtmlValue[]): Html =>
  new Html(parts.map((part, index) => part + markupOf(values[index])).join(''));

/** Text that keeps its line breaks. */
export const multiline = (text: string): HtmlValue =>
  text.split(/\r\n|[\r\n]/).map((line, index) => [index > 0 && html`<br />`, line]);
