import { sumBy } from 'es-toolkit'

import type { LedgerEntry } from '@/db/schema'
import { requireUnlockedDates } from '@/features/businesses/books-lock'
import { requirePermission } from '@/features/businesses/permissions'
import type { ServiceContext } from '@/features/businesses/service-context'
import { getLedgerPermission } from '@/features/documents/document-rules'
import { commitChange, type ChangeWriter } from '@/features/sync/change-service'
import { requireRecord } from '@/features/sync/record-repository'
import type { RecordFields } from '@/features/sync/records'
import { formatMoneyShort } from '@/lib/number-format'
import { RuleError } from '@/lib/rule-error'

import {
  planAllocations,
  prioritizeEntry,
  writeAllocations,
  type AllocationTarget,
} from './allocations'
import { getPaymentRole, getSettledRole } from './ledger-entries'
import { listOpenEntries } from './ledger-repository'

type PaymentFields = RecordFields<'payment'>

export interface NewPayment extends Pick<
  PaymentFields,
  'ledgerType' | 'direction' | 'amountPaise' | 'mode' | 'date' | 'reference'
> {
  partyId: string
  /** Defaults to the party's open entries, oldest first. */
  allocations?: readonly AllocationTarget[]
  /** The default allocations settle this entry before the oldest. */
  firstEntryId?: string
}

/** Adds a payment and its allocations to `change`, and returns the payment's id. */
export function writePayment(
  context: ServiceContext,
  change: ChangeWriter,
  fields: PaymentFields,
  targets: readonly AllocationTarget[],
): string {
  const id = context.generateId()
  const role = getPaymentRole(fields.ledgerType, fields.direction)
  change.createRecord('payment', id, fields)
  writeAllocations(context, change, { ...fields, id, role }, targets)
  return id
}

/** Records a party's payment or refund in the context's store, and returns its id. */
export async function recordPayment(
  context: ServiceContext,
  { allocations, firstEntryId, ...input }: NewPayment,
): Promise<string> {
  requirePermission(context.membership, getLedgerPermission(input.ledgerType, 'create'))
  const { businessId, storeId } = context
  return commitChange(context, async (change) => {
    await requireUnlockedDates(change.transaction, businessId, [input.date])
    const role = getSettledRole(input.ledgerType, input.direction)
    const openEntries = await listOpenEntries(change.transaction, {
      ...input,
      businessId,
      storeId,
      role,
    })
    const targets =
      allocations ?? planAllocations(input.amountPaise, prioritizeEntry(openEntries, firstEntryId))
    requireValidAllocations(input.amountPaise, targets, openEntries)
    const fields = {
      ...input,
      storeId,
      walkInDocumentId: null,
      walkInRevisionId: null,
      cancelledAt: null,
    }
    return writePayment(context, change, fields, targets)
  })
}

export async function cancelPayment(context: ServiceContext, paymentId: string): Promise<void> {
  await commitChange(context, async (change) => {
    const payment = await requireRecord(change.transaction, 'payment', paymentId)
    requirePermission(context.membership, getLedgerPermission(payment.ledgerType, 'edit'))
    if (payment.walkInDocumentId !== null) throw new RuleError('payments.errors.walkInPayment')
    await requireUnlockedDates(change.transaction, context.businessId, [payment.date])
    change.updateRecord('payment', paymentId, {
      cancelledAt: payment.cancelledAt ?? context.getTime(),
    })
  })
}

function requireValidAllocations(
  amountPaise: number,
  targets: readonly AllocationTarget[],
  openEntries: readonly LedgerEntry[],
): void {
  if (sumBy(targets, (target) => target.amountPaise) > amountPaise) {
    throw new RuleError('payments.errors.allocationsExceedPayment')
  }
  const remainingById = new Map(openEntries.map((entry) => [entry.id, entry.remainingPaise]))
  for (const target of targets) {
    const remainingPaise = remainingById.get(target.entryId) ?? 0
    if (target.amountPaise > remainingPaise) {
      throw new RuleError('payments.errors.allocationExceedsBalance', {
        amount: formatMoneyShort(remainingPaise),
      })
    }
  }
}
