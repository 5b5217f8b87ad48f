import { eq } from 'drizzle-orm'

import type { Executor } from '@/db/database'
import {
  appliedAllocations,
  ledgerEntries,
  lowStockItems,
  partyBalances,
  pendingDocuments,
  stockLevels,
  stockMovements,
} from '@/db/schema'
import { findSourceIds, refreshPendingDocuments } from '@/features/documents/pending-derivation'
import { refreshLedger } from '@/features/payments/ledger-derivation'
import { refreshLowStock } from '@/features/stock/low-stock-derivation'
import { findRepricedItemIds, refreshStock } from '@/features/stock/stock-derivation'

import { deleteRecordRows, loadRecords, writeRecordRows } from './record-repository'
import { RECORD_TYPES, selectBatch, type RecordState } from './records'

export const DERIVED_TABLES = [
  ledgerEntries,
  appliedAllocations,
  partyBalances,
  stockMovements,
  stockLevels,
  lowStockItems,
  pendingDocuments,
]

/**
 * The only write path for synced records, local or pulled. Afterwards the derived tables depend
 * only on the stored records, never on the order of arrival. `states` must have distinct keys.
 */
export async function storeRecords(
  transaction: Executor,
  states: readonly RecordState[],
): Promise<void> {
  const documents = selectBatch(states, 'document')
  const items = selectBatch(states, 'item')
  const allocations = selectBatch(states, 'allocation')
  const previousAllocations = await loadRecords(transaction, 'allocation', allocations.ids)
  const sourceIds = await findSourceIds(transaction, documents)
  const repricedItemIds = await findRepricedItemIds(transaction, items)

  for (const recordType of RECORD_TYPES) {
    await writeRecordRows(transaction, recordType, selectBatch(states, recordType))
  }

  await refreshLedger(transaction, {
    documents,
    payments: selectBatch(states, 'payment'),
    openingBalances: selectBatch(states, 'opening_balance'),
    allocations: [...previousAllocations, ...allocations.records],
  })
  const movedItemIds = await refreshStock(transaction, {
    documents,
    stockEntries: selectBatch(states, 'stock_entry'),
    repricedItemIds,
  })
  await refreshLowStock(transaction, 'item_id', [...items.ids, ...movedItemIds])
  await refreshLowStock(transaction, 'store_id', selectBatch(states, 'store').ids)
  await refreshPendingDocuments(transaction, [...documents.ids, ...sourceIds])
}

export async function deleteBusinessRecords(
  transaction: Executor,
  businessId: string,
): Promise<void> {
  await deleteRecordRows(transaction, businessId)
  for (const table of DERIVED_TABLES) {
    await transaction.delete(table).where(eq(table.businessId, businessId))
  }
}
