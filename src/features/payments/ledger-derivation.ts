import { and, eq, or } from 'drizzle-orm'
import { compact } from 'es-toolkit'

import type { Executor } from '@/db/database'
import {
  appliedAllocations,
  documents,
  ledgerEntries,
  partyBalances,
  payments,
  type Allocation,
  type LedgerEntry,
  type PartyBalance,
} from '@/db/schema'
import { isOneOf, replaceRows } from '@/db/sql-helpers'
import type { RecordBatch } from '@/features/sync/records'

import { buildDocumentEntry, buildOpeningBalanceEntry, buildPaymentEntry } from './ledger-entries'
import { refreshSettlement } from './settlement-derivation'

interface LedgerChanges {
  documents: RecordBatch<'document'>
  payments: RecordBatch<'payment'>
  openingBalances: RecordBatch<'opening_balance'>
  /** Each changed allocation, before and after the change. */
  allocations: Allocation[]
}

export async function refreshLedger(transaction: Executor, changes: LedgerChanges): Promise<void> {
  const entryIds = await refreshEntries(transaction, changes)
  if (changes.allocations.length > 0) {
    const allocationIds = changes.allocations.map((allocation) => allocation.id)
    await transaction
      .delete(appliedAllocations)
      .where(isOneOf(appliedAllocations.allocationId, allocationIds))
  }
  const allocationEndIds = changes.allocations.flatMap(({ creditId, debitId }) => [
    creditId,
    debitId,
  ])
  await refreshSettlement(transaction, new Set([...entryIds, ...allocationEndIds]))
}

/** Returns the ids of the entries that were rewritten or removed. */
async function refreshEntries(transaction: Executor, changes: LedgerChanges): Promise<string[]> {
  const changedIds = [
    ...changes.documents.ids,
    ...changes.payments.ids,
    ...changes.openingBalances.ids,
  ]
  if (changedIds.length === 0) return []

  const paymentRows = await transaction
    .select({
      payment: payments,
      walkInDocument: { revisionId: documents.revisionId, cancelledAt: documents.cancelledAt },
    })
    .from(payments)
    .leftJoin(documents, eq(documents.id, payments.walkInDocumentId))
    .where(
      or(
        isOneOf(payments.id, changes.payments.ids),
        isOneOf(payments.walkInDocumentId, changes.documents.ids),
      ),
    )
  const entryIds = [...changedIds, ...paymentRows.map((row) => row.payment.id)]
  const entries = compact([
    ...changes.documents.records.map(buildDocumentEntry),
    ...paymentRows.map((row) => buildPaymentEntry(row.payment, row.walkInDocument)),
    ...changes.openingBalances.records.map(buildOpeningBalanceEntry),
  ])

  const previousEntries = await transaction
    .delete(ledgerEntries)
    .where(isOneOf(ledgerEntries.id, entryIds))
    .returning()
  await replaceRows(transaction, ledgerEntries, entries)
  await adjustPartyBalances(transaction, previousEntries, entries)
  return entryIds
}

/** Applies the difference, so the cost does not grow with a party's history. */
async function adjustPartyBalances(
  transaction: Executor,
  removedEntries: readonly LedgerEntry[],
  addedEntries: readonly LedgerEntry[],
): Promise<void> {
  const deltas = [
    ...removedEntries.map((entry) => ({ ...entry, balancePaise: -entry.balanceChangePaise })),
    ...addedEntries.map((entry) => ({ ...entry, balancePaise: entry.balanceChangePaise })),
  ].flatMap(({ partyId, ...delta }): PartyBalance[] => (partyId ? [{ partyId, ...delta }] : []))
  if (deltas.length === 0) return

  const isAffected = isOneOf(partyBalances.partyId, new Set(deltas.map((delta) => delta.partyId)))
  const storedBalances = await transaction.select().from(partyBalances).where(isAffected)
  const balances = new Map<string, PartyBalance>()
  for (const row of [...storedBalances, ...deltas]) {
    const key = `${row.partyId}:${row.storeId}:${row.ledgerType}`
    const balancePaise = (balances.get(key)?.balancePaise ?? 0) + row.balancePaise
    balances.set(key, { ...row, balancePaise })
  }
  await replaceRows(transaction, partyBalances, [...balances.values()])
  await transaction.delete(partyBalances).where(and(isAffected, eq(partyBalances.balancePaise, 0)))
}
