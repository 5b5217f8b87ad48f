/** Zod schemas from typed text to stored values. Each issue's message is a translation key. */
import { z } from 'zod'

import type { TranslationKey, TranslationValues } from '@/i18n/translate'

import { BPS_PER_WHOLE, MAX_AMOUNT_PAISE, MAX_QUANTITY_MILLI } from './money'
import { MONEY_DECIMALS, parseDecimal, PERCENT_DECIMALS, QUANTITY_DECIMALS } from './number-parsing'
import { normalizePhone } from './phone'

export const MAX_SHORT_TEXT_LENGTH = 200
const MAX_LONG_TEXT_LENGTH = 2000
const MAX_DAY_COUNT = 3650

export function rejectField(
  context: z.RefinementCtx,
  messageKey: TranslationKey,
  values?: TranslationValues,
  path?: PropertyKey[],
): never {
  context.addIssue({ code: 'custom', message: messageKey, params: values, path })
  return z.NEVER
}

/** Trims, and removes lone surrogates and control characters other than tab and line feed. */
export function sanitizeText(text: string): string {
  return text.replace(/[\u0000-\u0008\u000b-\u001f\u007f\ud800-\udfff]/gu, '').trim()
}

/** Blank text becomes null; any other text must pass `schema`. */
export function allowBlank<Output>(
  schema: z.ZodType<Output, string>,
): z.ZodType<Output | null, string> {
  return z
    .string()
    .transform((text) => sanitizeText(text) || null)
    .pipe(schema.nullable())
}

function createTextSchema(maxLength: number): z.ZodType<string, string> {
  return z.string().transform((input, context) => {
    const text = sanitizeText(input)
    if (text === '') return rejectField(context, 'validation.required')
    if (text.length > maxLength) return rejectField(context, 'validation.tooLong', { maxLength })
    return text
  })
}

export const shortTextSchema = createTextSchema(MAX_SHORT_TEXT_LENGTH)
export const longTextSchema = createTextSchema(MAX_LONG_TEXT_LENGTH)

const DECIMAL_RULES = {
  amount: { decimals: MONEY_DECIMALS, maximum: MAX_AMOUNT_PAISE },
  quantity: { decimals: QUANTITY_DECIMALS, maximum: MAX_QUANTITY_MILLI },
  percent: { decimals: PERCENT_DECIMALS, maximum: BPS_PER_WHOLE },
  days: { decimals: 0, maximum: MAX_DAY_COUNT },
}

function createDecimalSchema(
  kind: keyof typeof DECIMAL_RULES,
  range: 'signed' | 'nonNegative' | 'positive',
): z.ZodType<number, string> {
  return shortTextSchema.transform((text, context) => {
    const { decimals, maximum } = DECIMAL_RULES[kind]
    const value = parseDecimal(text, decimals)
    if (value === null) return rejectField(context, `validation.${kind}.invalid`)
    if (Math.abs(value) > maximum) return rejectField(context, `validation.${kind}.tooLarge`)
    if (range === 'positive' && value <= 0) return rejectField(context, 'validation.positive')
    if (range === 'nonNegative' && value < 0) return rejectField(context, 'validation.negative')
    return value
  })
}

export const amountSchema = createDecimalSchema('amount', 'nonNegative')
export const positiveAmountSchema = createDecimalSchema('amount', 'positive')
export const signedAmountSchema = createDecimalSchema('amount', 'signed')
export const quantitySchema = createDecimalSchema('quantity', 'nonNegative')
export const positiveQuantitySchema = createDecimalSchema('quantity', 'positive')
export const signedQuantitySchema = createDecimalSchema('quantity', 'signed')
export const percentSchema = createDecimalSchema('percent', 'nonNegative')
export const dayCountSchema = createDecimalSchema('days', 'nonNegative')

export const phoneSchema = shortTextSchema.transform(
  (text, context) => normalizePhone(text) ?? rejectField(context, 'validation.phone'),
)

export const emailSchema = shortTextSchema.transform((text, context) =>
  z.email().safeParse(text).success ? text.toLowerCase() : rejectField(context, 'validation.email'),
)
