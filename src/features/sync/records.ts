import * as schema from '@/db/schema'
import type { RecordType, ServerRecord } from '@/db/schema'

export interface RecordsByType {
  business: schema.Business
  store: schema.Store
  staff_name: schema.StaffName
  number_series: schema.NumberSeries
  party: schema.Party
  party_group: schema.PartyGroup
  opening_balance: schema.OpeningBalance
  item: schema.Item
  document: schema.TradeDocument
  payment: schema.Payment
  allocation: schema.Allocation
  stock_entry: schema.StockEntry
  expense: schema.Expense
  expense_category: schema.ExpenseCategory
  reminder: schema.Reminder
}

export const RECORD_TABLES = {
  business: schema.businesses,
  store: schema.stores,
  staff_name: schema.staffNames,
  number_series: schema.numberSeries,
  party: schema.parties,
  party_group: schema.partyGroups,
  opening_balance: schema.openingBalances,
  item: schema.items,
  document: schema.documents,
  payment: schema.payments,
  allocation: schema.allocations,
  stock_entry: schema.stockEntries,
  expense: schema.expenses,
  expense_category: schema.expenseCategories,
  reminder: schema.reminders,
} satisfies Record<RecordType, unknown>

export const RECORD_TYPES = Object.keys(RECORD_TABLES) as RecordType[]

export type LocalRecord = RecordsByType[RecordType]

/** The fields that a service sets. Sync sets the others. */
export type RecordFields<Type extends RecordType> = Omit<
  RecordsByType[Type],
  'id' | 'businessId' | 'createdBy' | 'createdAt' | 'updatedAt' | 'syncedAt'
>

export interface RecordKey {
  recordType: RecordType
  id: string
}

/** The full state of one record; null when it does not exist on this phone. */
export interface RecordState extends RecordKey {
  record: LocalRecord | null
}

/** The states of one type: `ids` has them all, `records` only those that exist. */
export interface RecordBatch<Type extends RecordType> {
  ids: string[]
  records: RecordsByType[Type][]
}

export function formatRecordKey(key: RecordKey): string {
  return `${key.recordType}:${key.id}`
}

export function selectBatch<Type extends RecordType>(
  states: readonly RecordState[],
  recordType: Type,
): RecordBatch<Type> {
  const selected = states.filter((state) => state.recordType === recordType)
  return {
    ids: selected.map((state) => state.id),
    records: selected.flatMap((state) =>
      state.record ? [state.record as RecordsByType[Type]] : [],
    ),
  }
}

/** Fields that the server withholds from a cashier become null. */
export function convertServerRecord(serverRecord: ServerRecord): RecordState {
  const key = { recordType: serverRecord.recordType, id: serverRecord.id }
  switch (serverRecord.recordType) {
    case 'item':
      return { ...key, record: { purchasePricePaise: null, ...serverRecord } }
    case 'stock_entry': {
      const lines = serverRecord.lines.map((line) => ({ unitCostPaise: null, ...line }))
      return { ...key, record: { note: null, ...serverRecord, lines } }
    }
    default:
      return { ...key, record: serverRecord }
  }
}
