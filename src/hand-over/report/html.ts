export interface Html {
  readonly markup: string;
}

export type HtmlValue = Html | string | number | false | HtmlValue[];

/** A template tag that escapes every interpolated value except the results of other templates. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: strings }, ...values.map(renderValue)) };
}

function renderValue(value: HtmlValue): string {
  if (value === false) return '';
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (typeof value === 'object') return value.markup;
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
