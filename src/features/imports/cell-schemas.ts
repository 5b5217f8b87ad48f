/** The app's field schemas, extended with the spellings that only spreadsheets have. */
import { z } from 'zod'

import { listTranslations, type TranslationKey } from '@/i18n/translate'
import { rejectField, shortTextSchema } from '@/lib/field-schemas'
import { divideProduct } from '@/lib/money'
import { formatDecimalInput } from '@/lib/number-format'
import { MONEY_DECIMALS, parseDecimal } from '@/lib/number-parsing'

import { normalizeLabel } from './columns'

/** Where the comma is the decimal mark, `12,50` is 12.50 and `1.200,50` is 1200.50. */
const DECIMAL_COMMA_PATTERN = /\d,\d\d?\D*$/
const SCIENTIFIC_PATTERN = /^\d([.,]\d+e\+?|e\+)\d+$/i

/** Accounting formats write −5 as `(5)` or `5-`, and zero as `-`. */
export const numberTextSchema = z.string().transform((text, context) => {
  if (SCIENTIFIC_PATTERN.test(text)) return rejectField(context, 'imports.faults.scientific')
  if (DECIMAL_COMMA_PATTERN.test(text)) return rejectField(context, 'imports.faults.ambiguous')
  if (/^(₹\s*)?-$/.test(text)) return '0'
  return unwrapText(text).replace(/^\((.+)\)$|^(.*\d)-$/, '-$1$2')
})

/** Rounds to the paisa, because a price derived from a tax-inclusive one has more decimals. */
export const moneyTextSchema = numberTextSchema.transform((text) => {
  if (!/\d\.\d{3}/.test(text)) return text
  const thousandths = parseDecimal(text.replace(/(\d\.\d{3})\d+/, '$1'), MONEY_DECIMALS + 1)
  if (thousandths === null || !Number.isSafeInteger(thousandths)) return text
  return formatDecimalInput(divideProduct([thousandths], 10), MONEY_DECIMALS)
})

/** Digits that are not a quantity: a barcode, an HSN code or a phone number. */
export const codeSchema = z
  .string()
  .transform((text, context) => {
    if (SCIENTIFIC_PATTERN.test(text)) return rejectField(context, 'imports.faults.scientific')
    return unwrapText(text).replace(/^(\d+)\.0$/, '$1')
  })
  .pipe(shortTextSchema)

/** A cell can hold line breaks, which a name on a bill cannot. */
export const singleLineSchema = shortTextSchema.transform((text) =>
  text.replace(/\s*[\n\t]\s*/g, ' '),
)

export const taxInclusiveSchema = createChoiceSchema('imports.faults.flag', [
  [true, [...listTranslations('exports.yes'), 'हां', 'y', 'true', '1', 'inclusive', 'with tax']],
  [false, [...listTranslations('exports.no'), 'n', 'false', '0', 'exclusive', 'without tax']],
])

/** `="0401"` and `'0401` are how CSV files stop Excel from dropping the zero. */
function unwrapText(text: string): string {
  return text.replace(/^="(.*)"$|^'(.+)$/, '$1$2')
}

/** Ignores case, spaces and punctuation. A label that two values share means the later one. */
export function createChoiceSchema<const Value>(
  messageKey: TranslationKey,
  choices: readonly (readonly [value: Value, labels: readonly string[]])[],
): z.ZodType<Value, string> {
  const valuesByLabel = new Map(
    choices.flatMap(([value, labels]) =>
      labels.map((label) => [normalizeLabel(label), value] as const),
    ),
  )
  return z
    .string()
    .transform(
      (text, context) =>
        valuesByLabel.get(normalizeLabel(text)) ?? rejectField(context, messageKey),
    )
}
