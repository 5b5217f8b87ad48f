import { z } from 'zod'

import type { ZeroRateType } from '@/db/schema'
import { TAX_RATES_BPS } from '@/features/gst/tax-rates'
import { hsnSacSchema, ZERO_RATE_TYPES } from '@/features/items/item-form'
import unitCodes from '@/features/items/unit-codes.json'
import { SERVICE_UNIT } from '@/features/items/units'
import { listTranslations, type TranslationKey } from '@/i18n/translate'
import { rejectField, shortTextSchema } from '@/lib/field-schemas'
import { parseDecimal, PERCENT_DECIMALS } from '@/lib/number-parsing'

import { codeSchema, createChoiceSchema } from './cell-schemas'

export interface ItemTax {
  taxRateBps: number
  zeroRateType?: ZeroRateType
}

const ZERO_RATE_ALIASES = { nil_rated: ['nil'], exempt: ['exempted', 'non-taxable'], non_gst: [] }

const UNIT_ALIASES: Record<string, string[]> = {
  CTN: ['case', 'cases'],
  DOZ: ['dzn', 'dz'],
  GMS: ['g', 'gm', 'gram', 'grams'],
  KGS: ['kg', 'kilo', 'kilogram'],
  LTR: ['l', 'lt', 'ltrs', 'liter', 'liters', 'litre'],
  MLT: ['ml', 'millilitre', 'milliliter'],
  MTR: ['m', 'mtrs', 'meter', 'metre', 'metres'],
  NOS: ['no', 'number'],
  PAC: ['pkt', 'pkts', 'pack', 'packet', 'packets'],
  PCS: ['pc', 'piece', 'each', 'ea'],
  SQF: ['sq ft'],
}

/** The headings of chapters 1 to 9, as 4- or 8-digit codes whose leading zero Excel has dropped. */
const UNPADDED_HSN_PATTERN = /^(10[1-6]|[2-57-9]0[1-9]|60[1-4]|[245789]10|511|[78]1[1-4])(\d{4})?$/

const zeroRateSchema = createChoiceSchema(
  'imports.faults.taxRate',
  ZERO_RATE_TYPES.map((type) => [
    type,
    [...listTranslations(`items.zeroRateType.${type}`), ...ZERO_RATE_ALIASES[type]],
  ]),
)

/** A percentage cell stores 18% as 0.18. No GST rate is a hundredth of another. */
export const taxSchema = shortTextSchema.transform((text, context): ItemTax => {
  const figure = text.replace(/i?gst|@/gi, '')
  const taxRateBps = [PERCENT_DECIMALS, PERCENT_DECIMALS + 2]
    .map((decimals) => parseDecimal(figure, decimals))
    .find((bps) => bps !== null && TAX_RATES_BPS.includes(bps))
  if (taxRateBps != null) return { taxRateBps }
  const zeroRateType = zeroRateSchema.safeParse(text).data
  return zeroRateType
    ? { taxRateBps: 0, zeroRateType }
    : rejectField(context, 'imports.faults.taxRate')
})

/** Also reads `PIECES (Pcs)` and `PCS-PIECES`. */
export const unitSchema = z
  .string()
  .transform((text) => text.replace(/[(-].*/, ''))
  .pipe(
    createChoiceSchema(
      'imports.faults.unit',
      unitCodes
        .filter(({ code }) => code !== SERVICE_UNIT)
        .map(({ code, name }) => {
          const labels = [1, 2].flatMap((count) =>
            listTranslations(`units.${code}` as TranslationKey, { count }),
          )
          return [code, [code, name, ...labels, ...(UNIT_ALIASES[code] ?? [])]]
        }),
    ),
  )

export const hsnCellSchema = codeSchema
  .transform((code) => code.replace(UNPADDED_HSN_PATTERN, '0$&'))
  .pipe(hsnSacSchema)
