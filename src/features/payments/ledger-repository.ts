import { and, eq, sql } from 'drizzle-orm'

import type { Executor } from '@/db/database'
import { ledgerEntries, partyBalances, type LedgerEntry } from '@/db/schema'
import { isOneOf, sumIntegers } from '@/db/sql-helpers'
import type { ServiceContext } from '@/features/businesses/service-context'

/** The literal 0 lets SQLite use the partial index `open_ledger_entries`. */
export const IS_OPEN_ENTRY = sql`${ledgerEntries.remainingPaise} > 0`

export type OpenEntryFilter = Pick<
  LedgerEntry,
  'businessId' | 'storeId' | 'ledgerType' | 'role'
> & { partyId: string }

/** Returns a party's unsettled entries: the opening balance, then oldest first. */
export function listOpenEntries(
  executor: Executor,
  filter: OpenEntryFilter,
): Promise<LedgerEntry[]> {
  return executor
    .select()
    .from(ledgerEntries)
    .where(
      and(
        IS_OPEN_ENTRY,
        eq(ledgerEntries.businessId, filter.businessId),
        eq(ledgerEntries.partyId, filter.partyId),
        eq(ledgerEntries.role, filter.role),
        eq(ledgerEntries.storeId, filter.storeId),
        eq(ledgerEntries.ledgerType, filter.ledgerType),
      ),
    )
    .orderBy(
      sql`${ledgerEntries.sourceType} <> 'opening_balance'`,
      ledgerEntries.date,
      ledgerEntries.id,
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

/** Positive when the party owes the business. */
export async function getPartyBalance(
  context: ServiceContext,
  partyId: string,
  storeIds: readonly string[] = [context.storeId],
): Promise<number> {
  const [row] = await context.database
    .select({ balancePaise: sumIntegers(partyBalances.balancePaise) })
    .from(partyBalances)
    .where(and(eq(partyBalances.partyId, partyId), isOneOf(partyBalances.storeId, storeIds)))
  return row?.balancePaise ?? 0
}
