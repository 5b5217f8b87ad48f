/** Ledger entries with what names them on a screen or a statement. */
import { eq, getTableColumns, type SQL } from 'drizzle-orm'

import type { Executor } from '@/db/database'
import { documents, ledgerEntries, payments, type LedgerEntry, type PaymentMode } from '@/db/schema'
import { translate } from '@/i18n/translate'

import { getPaymentDirection } from './ledger-entries'

const NO_LIMIT = -1

export interface LedgerRow extends LedgerEntry {
  /** Set for a document. */
  number: string | null
  /** Set for a payment. */
  paymentMode: PaymentMode | null
  paymentReference: string | null
}

interface LedgerRowQuery {
  where: SQL | undefined
  orderBy: readonly SQL[]
  limit?: number
}

export function selectLedgerRows(
  executor: Executor,
  { where, orderBy, limit = NO_LIMIT }: LedgerRowQuery,
): Promise<LedgerRow[]> {
  return executor
    .select({
      ...getTableColumns(ledgerEntries),
      number: documents.number,
      paymentMode: payments.mode,
      paymentReference: payments.reference,
    })
    .from(ledgerEntries)
    .leftJoin(documents, eq(documents.id, ledgerEntries.id))
    .leftJoin(payments, eq(payments.id, ledgerEntries.id))
    .where(where)
    .orderBy(...orderBy)
    .limit(limit)
}

/** `INV/26-27/0142`, `Received by UPI` or `Opening balance`. */
export function getLedgerRowTitle(row: LedgerRow): string {
  if (row.number !== null) return row.number
  if (row.paymentMode === null) return translate('parties.openingBalance')
  return translate(`payments.byMode.${getPaymentDirection(row)}.${row.paymentMode}`)
}
