/** How a document is paid for in the change that saves it. */
import { partition, sumBy } from 'es-toolkit'

import type { DocumentHeader, LedgerEntry } from '@/db/schema'
import type { ServiceContext } from '@/features/businesses/service-context'
import { planAllocations, writeAllocations } from '@/features/payments/allocations'
import { getOppositeRole } from '@/features/payments/ledger-entries'
import { listOpenEntries } from '@/features/payments/ledger-repository'
import type { ChangeWriter } from '@/features/sync/change-service'
import { formatMoneyShort } from '@/lib/number-format'
import { RuleError } from '@/lib/rule-error'

import { writeCounterPayments, type PaidDocument } from './counter-payments'
import type { CounterPayment } from './document-draft'
import { listDocumentAllocations } from './document-repository'
import { DOCUMENT_RULES } from './document-rules'

export interface Settlement {
  payments?: readonly CounterPayment[]
  /** How much of the party's advance to use, oldest first. */
  creditPaise?: number
}

type SettledDocument = PaidDocument & Pick<DocumentHeader, 'grandTotalPaise' | 'sourceDocumentId'>
type AllocationEnd = Pick<LedgerEntry, 'id' | 'storeId' | 'ledgerType' | 'role'>

/** `settledPaise` is what earlier payments and returns already cover, on an edit. */
export async function writeSettlement(
  context: ServiceContext,
  change: ChangeWriter,
  document: SettledDocument,
  { payments = [], creditPaise = 0 }: Settlement,
  settledPaise = 0,
): Promise<void> {
  const end = getAllocationEnd(document)
  if (end === null) return
  const { partyId, sourceDocumentId } = document
  const unpaidPaise = document.grandTotalPaise - settledPaise - sumAmounts(payments)
  if (unpaidPaise < creditPaise) throw new RuleError('documents.errors.overpaid')
  if (partyId === null && unpaidPaise > 0) throw new RuleError('documents.errors.partyRequired')
  writeCounterPayments(context, change, document, payments)

  const isLinkedReturn = end.role === 'credit' && sourceDocumentId !== null
  if (partyId === null || (creditPaise === 0 && !isLinkedReturn)) return
  const openEntries = await listOpenEntries(change.transaction, {
    ...end,
    businessId: context.businessId,
    partyId,
    role: getOppositeRole(end.role),
  })
  const [ownBills, otherEntries] = partition(openEntries, ({ id }) => id === sourceDocumentId)
  const creditTargets = planAllocations(creditPaise, otherEntries)
  if (sumAmounts(creditTargets) < creditPaise) {
    throw new RuleError('documents.errors.advanceExceeded', {
      amount: formatMoneyShort(sumAmounts(creditTargets)),
    })
  }
  const returnTargets = planAllocations(unpaidPaise - creditPaise, ownBills)
  writeAllocations(context, change, end, [...returnTargets, ...creditTargets])
}

/**
 * Reduces the allocations of `documentId` to `limitPaise` in total, newest first, and returns what
 * stays allocated. What is released becomes the party's advance, and a later edit that raises the
 * total again cannot take it back from another bill.
 */
export async function trimAllocations(
  context: ServiceContext,
  change: ChangeWriter,
  documentId: string,
  limitPaise: number,
): Promise<number> {
  let settledPaise = 0
  for (const allocation of await listDocumentAllocations(change.transaction, documentId)) {
    const amountPaise = Math.min(allocation.appliedPaise, limitPaise - settledPaise)
    settledPaise += amountPaise
    const fields = amountPaise > 0 ? { amountPaise } : { cancelledAt: context.getTime() }
    change.updateRecord('allocation', allocation.id, fields)
  }
  return settledPaise
}

/** Returns null for a type that changes no balance. */
function getAllocationEnd({ id, storeId, type }: PaidDocument): AllocationEnd | null {
  const { ledgerType, ledgerRole } = DOCUMENT_RULES[type]
  return ledgerRole && { id, storeId, ledgerType, role: ledgerRole }
}

function sumAmounts(parts: readonly { amountPaise: number }[]): number {
  return sumBy(parts, (part) => part.amountPaise)
}
