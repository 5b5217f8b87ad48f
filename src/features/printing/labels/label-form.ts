import { sumBy } from 'es-toolkit'
import { z } from 'zod'

import type { Item } from '@/db/schema'
import { rejectField } from '@/lib/field-schemas'
import { formatCount } from '@/lib/number-format'
import { parseDecimal } from '@/lib/number-parsing'

import { LABELS_PER_SHEET } from './label-page'

const MAX_LABEL_COUNT = 1000

function createCountSchema(minimum: number): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const count = parseDecimal(text.trim() || '0', 0)
    return count !== null && count >= minimum
      ? count
      : rejectField(context, 'printing.labels.invalidCount', { minimum })
  })
}

export const labelFormSchema = z
  .object({
    rows: z.array(z.object({ item: z.custom<Item>(), count: createCountSchema(1) })),
    labelsPerSheet: z.literal(LABELS_PER_SHEET),
    skippedCount: createCountSchema(0),
    showsPrice: z.boolean(),
  })
  .superRefine(({ rows, labelsPerSheet, skippedCount }, context) => {
    if (sumBy(rows, (row) => row.count) > MAX_LABEL_COUNT) {
      const counts = rows.map((row) => row.count)
      const path = ['rows', counts.indexOf(Math.max(...counts)), 'count']
      rejectField(context, 'printing.labels.tooMany', { limit: formatCount(MAX_LABEL_COUNT) }, path)
    }
    if (skippedCount >= labelsPerSheet)
      rejectField(context, 'printing.labels.tooManySkipped', { labelsPerSheet }, ['skippedCount'])
  })

export type LabelFormValues = z.input<typeof labelFormSchema>

export function createLabelFormValues(item: Item | null): LabelFormValues {
  return {
    rows: item ? [{ item, count: '1' }] : [],
    labelsPerSheet: 40,
    skippedCount: '0',
    showsPrice: true,
  }
}
