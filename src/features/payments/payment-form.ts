import { sumBy } from 'es-toolkit'
import { z } from 'zod'

import type { LedgerType, Membership, Party, PaymentDirection } from '@/db/schema'
import { getToday, type ServiceContext } from '@/features/businesses/service-context'
import { requirePartySummary } from '@/features/parties/party-repository'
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
import { RuleError } from '@/lib/rule-error'

import type { AllocationTarget } from './allocations'
import { getSettlingDirection, PAYMENT_DIRECTIONS, PAYMENT_MODES } from './ledger-entries'
import { findLedgerEntry } from './ledger-repository'

/** The route's parameters. A `documentId` decides the party, store and direction. */
export interface PaymentStart {
  partyId?: string
  documentId?: string
  direction?: PaymentDirection
}

const typedAllocationSchema = z.object({ amount: z.string(), remainingPaise: z.number() })
export type TypedAllocation = z.infer<typeof typedAllocationSchema>
/** Keyed by ledger entry id. */
export type TypedAllocations = Record<string, TypedAllocation>

export const paymentFormSchema = z
  .object({
    storeId: z.string(),
    direction: z.enum(PAYMENT_DIRECTIONS),
    ledgerType: z.enum(['sales', 'purchase']),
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
    const targets = listAllocationTargets(allocations)
    if (sumBy(targets, (target) => target.amountPaise) > amount) {
      return rejectField(context, 'payments.errors.allocationsExceedPayment', {}, ['amount'])
    }
    return { ...payment, allocations: targets }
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

export function listAllocationTargets(allocations: TypedAllocations): AllocationTarget[] {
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

export async function loadPaymentFormValues(
  context: ServiceContext,
  start: PaymentStart,
): Promise<PaymentFormValues> {
  const subject = start.documentId
    ? await loadDocumentSubject(context, start.documentId)
    : await loadPartySubject(context, start)
  return { ...subject, mode: 'cash', date: getToday(context), reference: '', allocations: null }
}

type PaymentSubject = Pick<
  PaymentFormValues,
  'storeId' | 'direction' | 'ledgerType' | 'party' | 'amount'
>

async function loadDocumentSubject(
  context: ServiceContext,
  documentId: string,
): Promise<PaymentSubject> {
  const entry = await findLedgerEntry(context.database, documentId)
  if (!entry?.partyId) throw new RuleError('errors.notFound')
  return {
    storeId: entry.storeId,
    direction: getSettlingDirection(entry.ledgerType, entry.role),
    ledgerType: entry.ledgerType,
    party: await loadParty(context, entry.partyId),
    amount: formatDecimalInput(entry.remainingPaise || null, MONEY_DECIMALS),
  }
}

async function loadPartySubject(
  context: ServiceContext,
  start: PaymentStart,
): Promise<PaymentSubject> {
  const party = start.partyId ? await loadParty(context, start.partyId) : null
  const direction = start.direction ?? (party?.type === 'supplier' ? 'out' : 'in')
  const ledgerType = chooseLedgerType(context.membership, party, direction)
  return { storeId: context.storeId, direction, ledgerType, party, amount: '' }
}

async function loadParty(context: ServiceContext, partyId: string): Promise<Party> {
  return (await requirePartySummary(context, partyId, [context.storeId])).party
}
