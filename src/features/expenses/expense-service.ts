import type { Executor } from '@/db/database'
import type { Business, Expense } from '@/db/schema'
import { requireUnlockedDates } from '@/features/businesses/books-lock'
import { requireBusinessRecord } from '@/features/businesses/business-record'
import { requirePermission } from '@/features/businesses/permissions'
import type { ServiceContext } from '@/features/businesses/service-context'
import { getGstinStateCode } from '@/features/gst/gstin'
import { calculateTaxAmounts, type TaxAmounts } from '@/features/gst/tax-amounts'
import { commitChange } from '@/features/sync/change-service'
import { pickChangedFields } from '@/features/sync/patches'
import { requireRecord } from '@/features/sync/record-repository'
import type { RecordFields } from '@/features/sync/records'
import { RuleError } from '@/lib/rule-error'

type ExpenseFields = Omit<RecordFields<'expense'>, 'storeId' | 'cancelledAt'>

export interface ExpenseInput extends Pick<
  ExpenseFields,
  'categoryId' | 'date' | 'mode' | 'amountPaise' | 'note'
> {
  /** Null for an expense without GST. `amountPaise` includes the tax. */
  gst: Pick<ExpenseFields, 'taxRateBps' | 'supplierGstin' | 'billNumber' | 'hasInputCredit'> | null
}

/** A supplier without a GSTIN counts as being in the business's state. */
export function calculateExpenseTax(
  business: Business,
  amountPaise: number,
  { taxRateBps, supplierGstin }: Pick<ExpenseFields, 'taxRateBps' | 'supplierGstin'>,
): TaxAmounts {
  const isIntraState = !supplierGstin || getGstinStateCode(supplierGstin) === business.stateCode
  return calculateTaxAmounts(amountPaise, { taxRateBps, priceIncludesTax: true, isIntraState })
}

export function buildExpenseFields(
  business: Business,
  { gst, ...input }: ExpenseInput,
): ExpenseFields {
  const taxRateBps = gst?.taxRateBps ?? 0
  const supplierGstin = gst?.supplierGstin ?? null
  return {
    ...input,
    ...calculateExpenseTax(business, input.amountPaise, { taxRateBps, supplierGstin }),
    isGst: gst !== null,
    taxRateBps,
    supplierGstin,
    billNumber: gst?.billNumber ?? null,
    hasInputCredit: gst?.hasInputCredit === true && business.registrationType === 'regular',
  }
}

export async function createExpense(context: ServiceContext, input: ExpenseInput): Promise<string> {
  requirePermission(context.membership, 'manage_expenses')
  const expenseId = context.generateId()
  await commitChange(context, async (change) => {
    await requireUnlockedDates(change.transaction, context.businessId, [input.date])
    const business = await requireRecord(change.transaction, 'business', context.businessId)
    change.createRecord('expense', expenseId, {
      ...buildExpenseFields(business, input),
      storeId: context.storeId,
      cancelledAt: null,
    })
  })
  return expenseId
}

/**
 * Writes only what differs from `snapshot`, the expense as its editor first showed it, or else from
 * the stored one. The expense stays in the store where it was recorded.
 */
export async function updateExpense(
  context: ServiceContext,
  expenseId: string,
  input: ExpenseInput,
  snapshot?: Expense,
): Promise<void> {
  requirePermission(context.membership, 'manage_expenses')
  await commitChange(context, async (change) => {
    const stored = await requireExpense(change.transaction, context.businessId, expenseId)
    await requireUnlockedDates(change.transaction, context.businessId, [stored.date, input.date])
    const business = await requireRecord(change.transaction, 'business', context.businessId)
    const fields = buildExpenseFields(business, input)
    change.updateRecord(
      'expense',
      expenseId,
      pickChangedFields('expense', snapshot ?? stored, fields),
    )
  })
}

export async function deleteExpense(context: ServiceContext, expenseId: string): Promise<void> {
  requirePermission(context.membership, 'manage_expenses')
  await commitChange(context, async (change) => {
    const stored = await requireExpense(change.transaction, context.businessId, expenseId)
    await requireUnlockedDates(change.transaction, context.businessId, [stored.date])
    change.updateRecord('expense', expenseId, { cancelledAt: context.getTime() })
  })
}

/** Refuses a deleted expense as not found. */
async function requireExpense(
  executor: Executor,
  businessId: string,
  expenseId: string,
): Promise<Expense> {
  const expense = await requireBusinessRecord(executor, businessId, 'expense', expenseId)
  if (expense.cancelledAt !== null) throw new RuleError('errors.notFound')
  return expense
}
