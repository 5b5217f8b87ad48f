import { and, eq, isNull } from 'drizzle-orm'

import type { Executor } from '@/db/database'
import { ledgerEntries, payments, type DocumentHeader } from '@/db/schema'
import type { ServiceContext } from '@/features/businesses/service-context'
import { getSettlingDirection } from '@/features/payments/ledger-entries'
import { writePayment } from '@/features/payments/payment-service'
import type { ChangeWriter } from '@/features/sync/change-service'

import type { CounterPayment } from './document-draft'
import { DOCUMENT_RULES } from './document-rules'

export type PaidDocument = Pick<
  DocumentHeader,
  'id' | 'revisionId' | 'storeId' | 'type' | 'partyId' | 'date'
>

/** Adds `counterPayments` and their allocations to the change that saves `document`. */
export function writeCounterPayments(
  context: ServiceContext,
  change: ChangeWriter,
  document: PaidDocument,
  counterPayments: readonly CounterPayment[],
): void {
  const { ledgerType, ledgerRole } = DOCUMENT_RULES[document.type]
  if (ledgerRole === null) return
  const isWalkIn = document.partyId === null

  for (const { mode, amountPaise } of counterPayments) {
    if (amountPaise === 0) continue
    const fields = {
      storeId: document.storeId,
      partyId: document.partyId,
      ledgerType,
      direction: getSettlingDirection(ledgerType, ledgerRole),
      amountPaise,
      mode,
      date: document.date,
      reference: null,
      walkInDocumentId: isWalkIn ? document.id : null,
      walkInRevisionId: isWalkIn ? document.revisionId : null,
      cancelledAt: null,
    }
    writePayment(context, change, fields, [{ entryId: document.id, amountPaise }])
  }
}

/** The payments of a walk-in document's current revision. A party's document has none. */
export function listWalkInPayments(
  executor: Executor,
  documentId: string,
): Promise<CounterPayment[]> {
  return executor
    .select({ mode: payments.mode, amountPaise: payments.amountPaise })
    .from(payments)
    .innerJoin(ledgerEntries, eq(ledgerEntries.id, payments.id))
    .where(eq(payments.walkInDocumentId, documentId))
    .orderBy(payments.id)
}

/** Keeps the modes of `counterPayments` and changes the last ones to add up to `totalPaise`. */
export function resizePayments(
  counterPayments: readonly CounterPayment[],
  totalPaise: number,
): CounterPayment[] {
  let unpaidPaise = totalPaise
  return counterPayments.map(({ mode, amountPaise }, index) => {
    const isLast = index === counterPayments.length - 1
    const sharePaise = isLast ? unpaidPaise : Math.min(amountPaise, unpaidPaise)
    unpaidPaise -= sharePaise
    return { mode, amountPaise: sharePaise }
  })
}

export async function cancelWalkInPayments(
  context: ServiceContext,
  change: ChangeWriter,
  documentId: string,
): Promise<void> {
  const walkInPayments = await change.transaction
    .select({ id: payments.id })
    .from(payments)
    .where(and(eq(payments.walkInDocumentId, documentId), isNull(payments.cancelledAt)))
  for (const { id } of walkInPayments)
    change.updateRecord('payment', id, { cancelledAt: context.getTime() })
}
