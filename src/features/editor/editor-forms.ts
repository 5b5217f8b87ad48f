/** The schemas of the editor's small sheets. */
import { z } from 'zod'

import type { DocumentType, PaymentMode, TemplateId } from '@/db/schema'
import type {
  BillDiscount,
  CounterPayment,
  DocumentDraft,
} from '@/features/documents/document-draft'
import { PAYMENT_MODES } from '@/features/payments/ledger-entries'
import { formatDate } from '@/i18n/date-format'
import { getFiscalYear, type BusinessDate } from '@/lib/dates'
import {
  allowBlank,
  amountSchema,
  longTextSchema,
  percentSchema,
  positiveAmountSchema,
  rejectField,
  shortTextSchema,
  signedAmountSchema,
} from '@/lib/field-schemas'
import { formatDecimalInput, formatMoneyShort } from '@/lib/number-format'
import { MONEY_DECIMALS } from '@/lib/number-parsing'

/** A larger difference from the supplier's paper is a discount, a charge or a typing mistake. */
const MAX_ROUND_OFF_PAISE = 10_000

export const chargeFormSchema = z.object({
  label: shortTextSchema,
  amountPaise: positiveAmountSchema,
  taxRateBps: z.number(),
})

export const notesFormSchema = z.object({ notes: allowBlank(longTextSchema) })

export const roundOffFormSchema = z.object({
  roundOffOverridePaise: allowBlank(
    signedAmountSchema.transform((amountPaise, context) =>
      Math.abs(amountPaise) <= MAX_ROUND_OFF_PAISE
        ? amountPaise
        : rejectField(context, 'editor.roundOff.tooLarge', {
            amount: formatMoneyShort(MAX_ROUND_OFF_PAISE),
          }),
    ),
  ),
})

export const referenceFormSchema = z.object({
  number: allowBlank(shortTextSchema),
  date: z.string().nullable(),
})

export const buyerFormSchema = z.object({
  partyName: shortTextSchema,
  partyAddress: longTextSchema,
})

export const NO_DISCOUNT: BillDiscount = { kind: 'amount', amountPaise: 0 }

export interface DiscountFormValues {
  kind: BillDiscount['kind']
  value: string
}

export function createDiscountFormSchema(
  subtotalPaise: number,
): z.ZodType<BillDiscount, DiscountFormValues> {
  return z
    .discriminatedUnion('kind', [
      z.object({ kind: z.literal('amount'), value: allowBlank(amountSchema) }),
      z.object({ kind: z.literal('percent'), value: allowBlank(percentSchema) }),
    ])
    .transform(({ kind, value }, context): BillDiscount => {
      if (!value) return NO_DISCOUNT
      if (kind === 'percent') return { kind, bps: value }
      if (value > subtotalPaise)
        return rejectField(context, 'documents.errors.discountTooLarge', {}, ['value'])
      return { kind, amountPaise: value }
    })
}

export const OPTION_FIELDS = [
  'type',
  'date',
  'dueDate',
  'placeOfSupply',
  'isGst',
  'templateId',
] as const

export type OptionsFormValues = Pick<DocumentDraft, (typeof OPTION_FIELDS)[number]>

export interface DateLimits {
  booksLockedThrough: BusinessDate | null
  /** The date under which the document got its number. */
  savedDate: BusinessDate | undefined
}

export function createOptionsFormSchema({
  booksLockedThrough,
  savedDate,
}: DateLimits): z.ZodType<OptionsFormValues, OptionsFormValues> {
  return z
    .object({
      type: z.custom<DocumentType>(),
      date: z.string(),
      dueDate: z.string().nullable(),
      placeOfSupply: z.string(),
      isGst: z.boolean(),
      templateId: z.custom<TemplateId>(),
    })
    .superRefine(({ date, dueDate }, context) => {
      if (booksLockedThrough !== null && date <= booksLockedThrough)
        rejectField(context, 'errors.booksLocked', { date: formatDate(booksLockedThrough) }, [
          'date',
        ])
      const fiscalYear = getFiscalYear(savedDate ?? date)
      if (getFiscalYear(date) !== fiscalYear)
        rejectField(context, 'documents.errors.fiscalYearChanged', { fiscalYear }, ['date'])
      if (dueDate !== null && dueDate < date)
        rejectField(context, 'editor.options.dueBeforeDate', {}, ['dueDate'])
    })
}

export type TenderFormValues = Record<PaymentMode, string>

export const tenderFormSchema: z.ZodType<CounterPayment[], TenderFormValues> = z
  .record(z.enum(PAYMENT_MODES), allowBlank(amountSchema))
  .transform((amounts) => PAYMENT_MODES.map((mode) => ({ mode, amountPaise: amounts[mode] ?? 0 })))

export function formatTenderValues(payments: readonly CounterPayment[]): TenderFormValues {
  const values: TenderFormValues = { cash: '', upi: '', card: '', bank: '', cheque: '' }
  for (const { mode, amountPaise } of payments)
    values[mode] = formatDecimalInput(amountPaise, MONEY_DECIMALS)
  return values
}
