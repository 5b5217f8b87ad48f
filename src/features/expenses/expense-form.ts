import { z } from 'zod'

import type { Expense } from '@/db/schema'
import { gstinSchema } from '@/features/gst/gstin'
import { PAYMENT_MODES } from '@/features/payments/ledger-entries'
import type { BusinessDate } from '@/lib/dates'
import {
  allowBlank,
  longTextSchema,
  positiveAmountSchema,
  rejectField,
  shortTextSchema,
} from '@/lib/field-schemas'
import { formatDecimalInput } from '@/lib/number-format'
import { MONEY_DECIMALS } from '@/lib/number-parsing'

import type { ExpenseInput } from './expense-service'

/** Most services, such as rent and telephone, are taxed at 18%. */
const DEFAULT_TAX_RATE_BPS = 1800

const gstSchema = z
  .object({
    taxRateBps: z.number(),
    supplierGstin: allowBlank(gstinSchema),
    billNumber: allowBlank(shortTextSchema),
    hasInputCredit: z.boolean(),
  })
  // CGST Rule 36: input credit needs a tax invoice that shows the supplier's GSTIN.
  .transform((gst, context) =>
    gst.hasInputCredit && gst.supplierGstin === null
      ? rejectField(context, 'expenses.errors.gstinRequired', {}, ['supplierGstin'])
      : gst,
  )

/** The GST fields keep their text while they are switched off, and are not validated. */
const switchableGstSchema = z
  .custom<z.input<typeof gstSchema> & { isEnabled: boolean }>()
  .transform(({ isEnabled, ...gst }) => (isEnabled ? gst : null))
  .pipe(gstSchema.nullable())

export const expenseFormSchema = z
  .object({
    amount: positiveAmountSchema,
    categoryId: z
      .string()
      .nullable()
      .transform((id, context) => id ?? rejectField(context, 'expenses.errors.categoryRequired')),
    date: z.string(),
    mode: z.enum(PAYMENT_MODES),
    note: allowBlank(longTextSchema),
    gst: switchableGstSchema,
  })
  .transform(({ amount, ...fields }): ExpenseInput => ({ ...fields, amountPaise: amount }))

export type ExpenseFormValues = z.input<typeof expenseFormSchema>

/** `expense` is null for a new one. */
export function buildExpenseFormValues(
  expense: Expense | null,
  today: BusinessDate,
): ExpenseFormValues {
  return {
    amount: formatDecimalInput(expense?.amountPaise ?? null, MONEY_DECIMALS),
    categoryId: expense?.categoryId ?? null,
    date: expense?.date ?? today,
    mode: expense?.mode ?? 'cash',
    note: expense?.note ?? '',
    gst: {
      isEnabled: expense?.isGst ?? false,
      taxRateBps: expense?.isGst ? expense.taxRateBps : DEFAULT_TAX_RATE_BPS,
      supplierGstin: expense?.supplierGstin ?? '',
      billNumber: expense?.billNumber ?? '',
      hasInputCredit: expense?.hasInputCredit ?? false,
    },
  }
}
