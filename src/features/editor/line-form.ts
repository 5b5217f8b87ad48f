import { z } from 'zod'

import type { DraftLine } from '@/features/documents/document-draft'
import type { LineInput } from '@/features/gst/document-totals'
import { hsnSacSchema } from '@/features/items/item-form'
import {
  allowBlank,
  amountSchema,
  percentSchema,
  positiveAmountSchema,
  positiveQuantitySchema,
  rejectField,
  shortTextSchema,
} from '@/lib/field-schemas'
import {
  BPS_PER_WHOLE,
  divideProduct,
  MAX_AMOUNT_PAISE,
  MILLI_PER_UNIT,
  multiplyByQuantity,
} from '@/lib/money'
import { formatDecimalInput, formatQuantity } from '@/lib/number-format'
import { MONEY_DECIMALS, PERCENT_DECIMALS, QUANTITY_DECIMALS } from '@/lib/number-parsing'

const priceSchema = z.object({
  ratePaise: amountSchema,
  discountBps: allowBlank(percentSchema).transform((bps) => bps ?? 0),
  taxRateBps: z.number(),
  priceIncludesTax: z.boolean(),
  /** "Sell by amount": what the customer wants to spend. It only sets the quantity. */
  targetAmountPaise: allowBlank(positiveAmountSchema),
})

export const lineAmountSchema = priceSchema.extend({ quantityMilli: positiveQuantitySchema })

const lineFormSchema = lineAmountSchema.extend({
  description: shortTextSchema,
  hsnSac: allowBlank(hsnSacSchema),
  unit: z.string(),
})

export type LineFormValues = z.input<typeof lineFormSchema>

export function createLineFormSchema(limitMilli: number): typeof lineFormSchema {
  return lineFormSchema.superRefine(({ quantityMilli, ratePaise }, context) => {
    if (quantityMilli > limitMilli) {
      const quantity = formatQuantity(limitMilli)
      rejectField(context, 'editor.line.limitExceeded', { quantity }, ['quantityMilli'])
    }
    if (multiplyByQuantity(ratePaise, quantityMilli) > MAX_AMOUNT_PAISE)
      rejectField(context, 'validation.amount.tooLarge', {}, ['ratePaise'])
  })
}

export function formatLineValues(line: DraftLine): LineFormValues {
  return {
    ratePaise: formatDecimalInput(line.ratePaise, MONEY_DECIMALS),
    discountBps: formatDecimalInput(line.discountBps || null, PERCENT_DECIMALS),
    priceIncludesTax: line.priceIncludesTax,
    description: line.description,
    quantityMilli: formatDecimalInput(line.quantityMilli, QUANTITY_DECIMALS),
    taxRateBps: line.taxRateBps,
    targetAmountPaise: '',
    hsnSac: line.hsnSac ?? '',
    unit: line.unit,
  }
}

/** The quantity that costs `amountPaise` after discount and tax, or null when the goods are free. */
function calculateQuantityForAmount(
  amountPaise: number,
  price: Omit<LineInput, 'quantityMilli'>,
  isGst: boolean,
): number | null {
  const addedTaxBps = isGst && !price.priceIncludesTax ? price.taxRateBps : 0
  const unitPriceMilliPaise = divideProduct(
    [
      price.ratePaise,
      MILLI_PER_UNIT,
      BPS_PER_WHOLE - price.discountBps,
      BPS_PER_WHOLE + addedTaxBps,
    ],
    BPS_PER_WHOLE * BPS_PER_WHOLE,
  )
  if (unitPriceMilliPaise === 0) return null
  return divideProduct([amountPaise, MILLI_PER_UNIT, MILLI_PER_UNIT], unitPriceMilliPaise)
}

/** The quantity field's text for "Sell by amount", or null while that cannot be calculated. */
export function deriveQuantityText(values: LineFormValues, isGst: boolean): string | null {
  const price = priceSchema.safeParse(values).data
  if (!price?.targetAmountPaise) return null
  const quantityMilli = calculateQuantityForAmount(price.targetAmountPaise, price, isGst)
  return quantityMilli === null ? null : formatDecimalInput(quantityMilli, QUANTITY_DECIMALS)
}
