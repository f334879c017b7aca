import escapeHtml from 'escape-html';

export interface SafeHtml {
  markup: string;
}

type HtmlValue = string | SafeHtml | SafeHtml[];

function toMarkup(value: HtmlValue): string {
  if (typeof value === 'string') return escapeHtml(value);
  return Array.isArray(value) ? value.map(toMarkup).join('') : value.markup;
}

/** A template tag that escapes every interpolated string. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): SafeHtml {
  return { markup: String.raw({ raw: literals }, ...values.map(toMarkup)) };
}
