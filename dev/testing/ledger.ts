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
