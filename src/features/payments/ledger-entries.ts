/** How each record counts towards a party's balance. */
import type {
  DocumentHeader,
  LedgerEntry,
  LedgerRole,
  LedgerType,
  OpeningBalance,
  Payment,
  PaymentDirection,
  PaymentMode,
} from '@/db/schema'
import { DOCUMENT_RULES } from '@/features/documents/document-rules'

export const PAYMENT_MODES: readonly PaymentMode[] = ['cash', 'upi', 'card', 'bank', 'cheque']
export const PAYMENT_DIRECTIONS: readonly PaymentDirection[] = ['in', 'out']

type LedgerSource = Pick<LedgerEntry, 'id' | 'businessId' | 'storeId' | 'partyId' | 'date'>
type LedgerEffect = Pick<
  LedgerEntry,
  'sourceType' | 'ledgerType' | 'role' | 'amountPaise' | 'dueDate'
>

/** The direction of the payment that settles an entry with `role`. */
export function getSettlingDirection(ledgerType: LedgerType, role: LedgerRole): PaymentDirection {
  return raisesPartyBalance(ledgerType, role) ? 'in' : 'out'
}

/** A receipt from a customer or a payment to a supplier is a credit; a refund is a debit. */
export function getPaymentRole(ledgerType: LedgerType, direction: PaymentDirection): LedgerRole {
  return direction === getSettlingDirection(ledgerType, 'debit') ? 'credit' : 'debit'
}

/** The role of the entries that such a payment settles. */
export function getSettledRole(ledgerType: LedgerType, direction: PaymentDirection): LedgerRole {
  return getOppositeRole(getPaymentRole(ledgerType, direction))
}

/** Money in lowers what the party owes, on either ledger. */
export function getPaymentDirection(paymentEntry: LedgerEntry): PaymentDirection {
  return paymentEntry.balanceChangePaise < 0 ? 'in' : 'out'
}

export function isRefund(payment: Pick<Payment, 'ledgerType' | 'direction'>): boolean {
  return getPaymentRole(payment.ledgerType, payment.direction) === 'debit'
}

export function getOppositeRole(role: LedgerRole): LedgerRole {
  return role === 'debit' ? 'credit' : 'debit'
}

export function buildDocumentEntry(document: DocumentHeader): LedgerEntry | null {
  const { ledgerType, ledgerRole } = DOCUMENT_RULES[document.type]
  if (ledgerRole === null || document.cancelledAt !== null) return null
  return buildEntry(document, {
    sourceType: document.type,
    ledgerType,
    role: ledgerRole,
    amountPaise: document.grandTotalPaise,
    dueDate: ledgerRole === 'debit' ? (document.dueDate ?? document.date) : null,
  })
}

/**
 * A walk-in payment follows its document, so cash stays right when two offline phones edit or
 * cancel the same sale: only the payments of the winning revision count.
 */
export function buildPaymentEntry(
  payment: Payment,
  walkInDocument: Pick<DocumentHeader, 'revisionId' | 'cancelledAt'> | null,
): LedgerEntry | null {
  const isSuperseded =
    walkInDocument !== null &&
    (walkInDocument.cancelledAt !== null || walkInDocument.revisionId !== payment.walkInRevisionId)
  if (payment.cancelledAt !== null || isSuperseded) return null
  return buildEntry(payment, {
    sourceType: 'payment',
    ledgerType: payment.ledgerType,
    role: getPaymentRole(payment.ledgerType, payment.direction),
    amountPaise: payment.amountPaise,
    dueDate: null,
  })
}

export function buildOpeningBalanceEntry(balance: OpeningBalance): LedgerEntry | null {
  if (balance.amountPaise === 0) return null
  const isOwedByParty = balance.amountPaise > 0
  return buildEntry(balance, {
    sourceType: 'opening_balance',
    ledgerType: balance.ledgerType,
    role: isOwedByParty === raisesPartyBalance(balance.ledgerType, 'debit') ? 'debit' : 'credit',
    amountPaise: Math.abs(balance.amountPaise),
    dueDate: null,
  })
}

function raisesPartyBalance(ledgerType: LedgerType, role: LedgerRole): boolean {
  return ledgerType === 'sales' ? role === 'debit' : role === 'credit'
}

function buildEntry(source: LedgerSource, effect: LedgerEffect): LedgerEntry {
  const { id, businessId, storeId, partyId, date } = source
  const sign = raisesPartyBalance(effect.ledgerType, effect.role) ? 1 : -1
  return {
    id,
    businessId,
    storeId,
    partyId,
    date,
    ...effect,
    balanceChangePaise: sign * effect.amountPaise,
    remainingPaise: effect.amountPaise,
  }
}
