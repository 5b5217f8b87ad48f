import { and, eq } from 'drizzle-orm'

import { partyBalances } from '@/db/schema'
import { isOneOf, sumIntegers } from '@/db/sql-helpers'
import type { ServiceContext } from '@/features/businesses/service-context'
import { findLedgerEntry } from '@/features/payments/ledger-repository'

/** What is unsettled on each document or payment; null for one that is cancelled. */
export async function listRemainingPaise(
  context: ServiceContext,
  ...entryIds: string[]
): Promise<(number | null)[]> {
  const entries = await Promise.all(entryIds.map((id) => findLedgerEntry(context.database, id)))
  return entries.map((entry) => entry?.remainingPaise ?? null)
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
