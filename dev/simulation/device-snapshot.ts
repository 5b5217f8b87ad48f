import { sortBy } from 'es-toolkit'

import {
  ledgerEntries,
  partyBalances,
  stockLevels,
  type LedgerEntry,
  type Membership,
  type PartyBalance,
  type RejectedChange,
  type StockLevel,
} from '@/db/schema'
import { findMembership } from '@/features/sync/membership-repository'
import { convertServerRecord, formatRecordKey, type RecordState } from '@/features/sync/records'
import { listRejectedChanges } from '@/features/sync/rejected-change-repository'
import type { SyncContext } from '@/features/sync/sync-context'

import type { SimulatedDevice } from './simulated-device'
import {
  loadAllRecords,
  readDerivedTables,
  rebuildDerivedTables,
  type DerivedTables,
} from '../testing/derived-tables'

export interface DeviceSnapshot {
  device: SimulatedDevice
  membership: Membership | null
  records: RecordState[]
  /** What a new device of the same user would download. */
  serverRecords: RecordState[]
  derivedTables: DerivedTables
  rebuiltTables: DerivedTables
  rejectedChanges: RejectedChange[]
  ledgerEntries: LedgerEntry[]
  partyBalances: PartyBalance[]
  stockLevels: StockLevel[]
}

export async function takeSnapshot(
  device: SimulatedDevice,
  businessId: string,
): Promise<DeviceSnapshot> {
  const { database } = device.context
  const membership = await findMembership(database, businessId)
  const serverRecords = membership ? await downloadRecords(device.context, businessId) : []
  return {
    device,
    membership,
    records: sortBy(await loadAllRecords(database), [formatRecordKey]),
    serverRecords: sortBy(serverRecords, [formatRecordKey]),
    derivedTables: await readDerivedTables(database),
    rebuiltTables: await rebuildDerivedTables(database),
    rejectedChanges: await listRejectedChanges(database),
    ledgerEntries: await database.select().from(ledgerEntries),
    partyBalances: await database.select().from(partyBalances),
    stockLevels: await database.select().from(stockLevels),
  }
}

/** A history's records fit in one page. */
async function downloadRecords({ api }: SyncContext, businessId: string): Promise<RecordState[]> {
  const page = await api.request('get', '/sync/pull', { query: { businessId } })
  return page.records.map(convertServerRecord)
}
