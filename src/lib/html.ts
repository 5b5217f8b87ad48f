import { escape } from 'es-toolkit'

/** Markup that is safe to insert into a page. */
export class Html {
  constructor(readonly markup: string) {}
}

/** `null`, `undefined` and `false` render nothing, so a part can be written `condition && part`. */
export type HtmlValue = Html | string | number | null | undefined | false | readonly HtmlValue[]

function renderValue(value: HtmlValue): string {
  if (value === null || value === undefined || value === false) return ''
  if (value instanceof Html) return value.markup
  if (typeof value === 'object') return value.map(renderValue).join('')
  return escape(String(value))
}

/** A template tag that escapes every value except `Html`. Attribute values must be quoted. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(strings.map((text, index) => text + renderValue(values[index])).join(''))
}
