import { z } from 'zod'

import type { DocumentType } from '@/db/schema'
import { rejectField, shortTextSchema } from '@/lib/field-schemas'
import { parseDecimal } from '@/lib/number-parsing'

import { formatDocumentNumber, MAX_NUMBER_LENGTH } from './document-numbers'

const MAX_PREFIX_LENGTH = 4

export interface SeriesValues {
  prefix: string
  startNumber: number
}

export type SeriesForm = Record<keyof SeriesValues, string>

/** A series as it applies to the current fiscal year. */
export interface SeriesSettings extends SeriesValues {
  id: string
  documentType: DocumentType
  fiscalYear: string
  /** The lowest unused sequence that this phone has reserved, or else the start number. */
  nextSequence: number
}

const prefixSchema = shortTextSchema.transform((text, context) => {
  if (!/^[a-z0-9]+$/i.test(text)) return rejectField(context, 'numbering.errors.prefixCharacters')
  if (text.length > MAX_PREFIX_LENGTH) {
    return rejectField(context, 'numbering.errors.prefixTooLong', { maxLength: MAX_PREFIX_LENGTH })
  }
  // X starts the per-device overflow series.
  if (/^[x0-9]/i.test(text)) return rejectField(context, 'numbering.errors.prefixStart')
  return text.toUpperCase()
})

function createStartNumberSchema(minimum: number): z.ZodType<number, string> {
  return shortTextSchema.transform((text, context) => {
    const startNumber = parseDecimal(text, 0)
    if (startNumber === null) return rejectField(context, 'numbering.errors.startInvalid')
    if (startNumber < minimum) {
      return rejectField(context, 'numbering.errors.startBelowMinimum', { minimum })
    }
    if (!Number.isSafeInteger(startNumber))
      return rejectField(context, 'numbering.errors.numberTooLong')
    return startNumber
  })
}

export function createSeriesSchema(series: SeriesSettings): z.ZodType<SeriesValues, SeriesForm> {
  return z
    .object({ prefix: prefixSchema, startNumber: createStartNumberSchema(series.startNumber) })
    .transform((values, context) => {
      if (formatExampleNumber({ ...series, ...values }).length <= MAX_NUMBER_LENGTH) return values
      const fieldName = values.startNumber === series.startNumber ? 'prefix' : 'startNumber'
      return rejectField(context, 'numbering.errors.numberTooLong', {}, [fieldName])
    })
}

export function formatExampleNumber(series: SeriesSettings): string {
  const sequence = Math.max(series.startNumber, series.nextSequence)
  return formatDocumentNumber(series.prefix, series.fiscalYear, sequence)
}
