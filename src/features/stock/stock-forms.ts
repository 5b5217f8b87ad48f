import { z } from 'zod'

import type { Item } from '@/db/schema'
import {
  allowBlank,
  longTextSchema,
  positiveQuantitySchema,
  quantitySchema,
  rejectField,
  shortTextSchema,
} from '@/lib/field-schemas'
import { MILLI_PER_UNIT } from '@/lib/money'
import { formatDecimalInput } from '@/lib/number-format'
import { QUANTITY_DECIMALS } from '@/lib/number-parsing'
import { RuleError } from '@/lib/rule-error'

import { ADJUSTMENT_MODES, ADJUSTMENT_REASONS, type Adjustment } from './stock-service'

/** Damage only removes stock and opening stock only adds it; a correction offers every mode. */
export const DEFAULT_MODES: Record<Adjustment['reason'], Adjustment['mode']> = {
  count_correction: 'count',
  damage: 'remove',
  opening: 'add',
}

const entryFields = { storeId: z.string(), date: z.string(), note: allowBlank(longTextSchema) }

export const adjustmentFormSchema = z
  .object({
    ...entryFields,
    item: z
      .custom<Item | null>()
      .transform((item, context) => item ?? rejectField(context, 'validation.required')),
    reason: z.enum(ADJUSTMENT_REASONS),
    mode: z.enum(ADJUSTMENT_MODES),
    quantityMilli: quantitySchema,
  })
  .superRefine(({ mode, quantityMilli }, context) => {
    if (mode !== 'count' && quantityMilli === 0) {
      rejectField(context, 'validation.positive', {}, ['quantityMilli'])
    }
  })

export const transferFormSchema = z
  .object({
    ...entryFields,
    destinationStoreId: shortTextSchema,
    lines: z
      .array(z.object({ item: z.custom<Item>(), quantityMilli: positiveQuantitySchema }))
      .superRefine((lines, context) => {
        if (lines.length === 0) rejectField(context, 'stock.noLines')
      }),
  })
  .superRefine(({ storeId, destinationStoreId }, context) => {
    if (storeId === destinationStoreId) {
      rejectField(context, 'stock.sameStore', {}, ['destinationStoreId'])
    }
  })

export type AdjustmentFormInput = z.input<typeof adjustmentFormSchema>
export type TransferFormInput = z.input<typeof transferFormSchema>
export type TransferLineInput = TransferFormInput['lines'][number]

/** Text that is not a quantity counts as 0. */
export function getLineQuantity(line: TransferLineInput): number {
  return quantitySchema.safeParse(line.quantityMilli).data ?? 0
}

/** Adds one unit of `item`, to its line if it has one. */
export function addTransferItem(
  lines: readonly TransferLineInput[],
  item: Item,
): TransferLineInput[] {
  if (item.isService) throw new RuleError('stock.serviceHasNoStock')
  if (!lines.some((line) => line.item.id === item.id))
    return [...lines, { item, quantityMilli: '1' }]
  return lines.map((line) => {
    if (line.item.id !== item.id) return line
    const quantityMilli = getLineQuantity(line) + MILLI_PER_UNIT
    return { item, quantityMilli: formatDecimalInput(quantityMilli, QUANTITY_DECIMALS) }
  })
}
