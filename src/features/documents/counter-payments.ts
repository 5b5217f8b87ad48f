import { and, eq, isNull } from 'drizzle-orm'
import { sumBy } from 'es-toolkit'

import { payments, type DocumentHeader } from '@/db/schema'
import type { ServiceContext } from '@/features/businesses/service-context'
import { getSettlingDirection } from '@/features/payments/ledger-entries'
import { writePayment } from '@/features/payments/payment-service'
import type { ChangeWriter } from '@/features/sync/change-service'
import { RuleError } from '@/lib/rule-error'

import type { CounterPayment } from './document-draft'
import { DOCUMENT_RULES } from './document-rules'

type PaidDocument = Pick<
  DocumentHeader,
  'id' | 'revisionId' | 'storeId' | 'type' | 'partyId' | 'date' | 'grandTotalPaise'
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
  const paidPaise = sumBy(counterPayments, (payment) => payment.amountPaise)
  if (paidPaise > document.grandTotalPaise) throw new RuleError('documents.errors.overpaid')
  if (isWalkIn && paidPaise < document.grandTotalPaise)
    throw new RuleError('documents.errors.partyRequired')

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
