import { and, asc, eq, sql, type SQL } from 'drizzle-orm'
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core'
import { sumBy } from 'es-toolkit'

import type { Executor } from '@/db/database'
import type { DateCursor } from '@/db/date-paging'
import { ledgerEntries, type LedgerEntry } from '@/db/schema'
import { isOneOf } from '@/db/sql-helpers'
import type { ServiceContext } from '@/features/businesses/service-context'
import { isVisibleLedger } from '@/features/parties/party-visibility'
import { createPage, PAGE_SIZE, type Page } from '@/lib/paging'

import { selectLedgerRows, type LedgerRow } from './ledger-rows'

/** The literal 0 lets SQLite use the partial index `open_ledger_entries`. */
export const IS_OPEN_ENTRY = sql`${ledgerEntries.remainingPaise} > 0`

/** An opening balance is older than any bill, whenever it was entered. */
export const OLDEST_FIRST = [
  sql`${ledgerEntries.sourceType} <> 'opening_balance'`,
  asc(ledgerEntries.date),
  asc(ledgerEntries.id),
]

export interface PartyScope {
  partyId: string
  storeIds: readonly string[]
}

export type OpenEntryFilter = Pick<
  LedgerEntry,
  'businessId' | 'storeId' | 'ledgerType' | 'role'
> & { partyId: string }

/** Returns a party's unsettled entries in the order in which a payment settles them. */
export function listOpenEntries(executor: Executor, filter: OpenEntryFilter): Promise<LedgerRow[]> {
  return selectLedgerRows(executor, {
    where: and(
      isOpenPartyEntry(filter.businessId, filter.partyId, [filter.storeId]),
      eq(ledgerEntries.role, filter.role),
      eq(ledgerEntries.ledgerType, filter.ledgerType),
    ),
    orderBy: OLDEST_FIRST,
  })
}

/** What the party has paid or returned that no bill has used. */
export async function getPartyAdvance(
  executor: Executor,
  filter: Omit<OpenEntryFilter, 'role'>,
): Promise<number> {
  const credits = await listOpenEntries(executor, { ...filter, role: 'credit' })
  return sumBy(credits, (credit) => credit.remainingPaise)
}

/** A party's unsettled bills on either ledger, oldest first. */
export async function listUnpaidPage(
  context: ServiceContext,
  { partyId, storeIds }: PartyScope,
  cursor: DateCursor | null,
): Promise<Page<LedgerRow, DateCursor>> {
  const { date, id } = ledgerEntries
  const rows = await selectLedgerRows(context.database, {
    where: and(
      isOpenPartyEntry(context.businessId, partyId, storeIds),
      eq(ledgerEntries.role, 'debit'),
      isVisibleLedger(context.membership, ledgerEntries.ledgerType),
      cursor ? sql`(${date}, ${id}) > (${cursor.date}, ${cursor.id})` : undefined,
    ),
    orderBy: [asc(date), asc(id)],
    limit: PAGE_SIZE,
  })
  return createPage(rows, (lastRow) => lastRow)
}

export function isOpenPartyEntry(
  businessId: string,
  partyId: string | SQLiteColumn,
  storeIds: readonly string[],
): SQL | undefined {
  return and(
    IS_OPEN_ENTRY,
    eq(ledgerEntries.businessId, businessId),
    eq(ledgerEntries.partyId, partyId),
    isOneOf(ledgerEntries.storeId, storeIds),
  )
}

/** Returns null for a record that is cancelled or changes no balance. */
export async function findLedgerEntry(
  executor: Executor,
  recordId: string,
): Promise<LedgerEntry | null> {
  const [entry] = await executor.select().from(ledgerEntries).where(eq(ledgerEntries.id, recordId))
  return entry ?? null
}
