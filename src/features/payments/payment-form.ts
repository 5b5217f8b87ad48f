import { sumBy } from 'es-toolkit'
import { z } from 'zod'

import type { LedgerEntry, LedgerType, Membership, Party, PaymentDirection } from '@/db/schema'
import { LEDGER_TYPES } from '@/features/documents/document-rules'
import { canSeeSuppliers } from '@/features/parties/party-visibility'
import type { TranslationKey, TranslationValues } from '@/i18n/translate'
import {
  allowBlank,
  amountSchema,
  positiveAmountSchema,
  rejectField,
  shortTextSchema,
} from '@/lib/field-schemas'
import { formatDecimalInput, formatMoneyShort } from '@/lib/number-format'
import { MONEY_DECIMALS } from '@/lib/number-parsing'

import { planAllocations, type AllocationTarget } from './allocations'
import { PAYMENT_DIRECTIONS, PAYMENT_MODES } from './ledger-entries'

const typedAllocationSchema = z.object({ amount: z.string(), remainingPaise: z.number() })
type TypedAllocation = z.infer<typeof typedAllocationSchema>
/** Keyed by ledger entry id. */
export type TypedAllocations = Record<string, TypedAllocation>

export const paymentFormSchema = z
  .object({
    storeId: z.string(),
    direction: z.enum(PAYMENT_DIRECTIONS),
    ledgerType: z.enum(LEDGER_TYPES),
    party: z
      .custom<Party | null>()
      .transform(
        (party, context) => party ?? rejectField(context, 'payments.errors.partyRequired'),
      ),
    amount: positiveAmountSchema,
    mode: z.enum(PAYMENT_MODES),
    date: z.string(),
    reference: allowBlank(shortTextSchema),
    /** Null until the user edits the default allocations. */
    allocations: z.record(z.string(), typedAllocationSchema).nullable(),
  })
  .transform(({ party, amount, allocations, ...fields }, context) => {
    const payment = { ...fields, partyId: party.id, amountPaise: amount }
    if (allocations === null) return payment
    const issue = Object.values(allocations).map(findAllocationIssue).find(Boolean)
    if (issue) return rejectField(context, issue.messageKey, issue.values, ['allocations'])
    if (sumTypedAllocations(allocations) > amount) {
      return rejectField(context, 'payments.errors.allocationsExceedPayment', {}, ['amount'])
    }
    return { ...payment, allocations: listAllocationTargets(allocations) }
  })

export type PaymentFormValues = z.input<typeof paymentFormSchema>

export function findAllocationIssue({
  amount,
  remainingPaise,
}: TypedAllocation): { messageKey: TranslationKey; values?: TranslationValues } | null {
  if (!allowBlank(amountSchema).safeParse(amount).success) {
    return { messageKey: 'validation.amount.invalid' }
  }
  if (parseTypedAmount(amount) <= remainingPaise) return null
  return {
    messageKey: 'payments.errors.allocationExceedsBalance',
    values: { amount: formatMoneyShort(remainingPaise) },
  }
}

export function buildDefaultAllocations(
  amountPaise: number,
  openEntries: readonly LedgerEntry[],
): TypedAllocations {
  return Object.fromEntries(
    planAllocations(amountPaise, openEntries).map((target, index) => [
      target.entryId,
      {
        amount: formatDecimalInput(target.amountPaise, MONEY_DECIMALS),
        remainingPaise: openEntries[index]!.remainingPaise,
      },
    ]),
  )
}

export function sumTypedAllocations(allocations: TypedAllocations): number {
  return sumBy(Object.values(allocations), ({ amount }) => parseTypedAmount(amount))
}

function listAllocationTargets(allocations: TypedAllocations): AllocationTarget[] {
  return Object.entries(allocations).map(([entryId, { amount }]) => ({
    entryId,
    amountPaise: parseTypedAmount(amount),
  }))
}

/** Returns 0 while `text` is not an amount. */
export function parseTypedAmount(text: string): number {
  return amountSchema.safeParse(text).data ?? 0
}

/** Money to a customer or from a supplier is a refund, so it stays on that party's own ledger. */
export function chooseLedgerType(
  membership: Membership,
  party: Party | null,
  direction: PaymentDirection,
): LedgerType {
  if (party?.type === 'customer' || !canSeeSuppliers(membership)) return 'sales'
  return party?.type === 'supplier' || direction === 'out' ? 'purchase' : 'sales'
}
