/**
 * Allocations apply in id order, each capped by what both of its ends have left. An allocation
 * therefore depends only on earlier ones that share an end, and a change spreads outwards from the
 * changed entries only for as long as applied amounts keep changing.
 */
import { eq, getTableColumns, or, sql } from 'drizzle-orm'

import type { Executor } from '@/db/database'
import {
  allocations,
  appliedAllocations,
  ledgerEntries,
  type Allocation,
  type LedgerEntry,
} from '@/db/schema'
import { isOneOf, replaceRows } from '@/db/sql-helpers'

type AppliedAllocation = Allocation & { appliedPaise: number }

export async function refreshSettlement(
  transaction: Executor,
  changedEntryIds: ReadonlySet<string>,
): Promise<void> {
  let entryIds = changedEntryIds
  while (entryIds.size > 0) entryIds = await settleEntries(transaction, entryIds)
}

/** Recalculates the allocations of `entryIds`; returns the other entries that this affected. */
async function settleEntries(
  transaction: Executor,
  entryIds: ReadonlySet<string>,
): Promise<Set<string>> {
  const ownAllocations = await loadAllocations(transaction, entryIds)
  const reachedIds = new Set([...entryIds, ...ownAllocations.flatMap(getEndIds)])
  const reachedAllocations =
    reachedIds.size > entryIds.size
      ? await loadAllocations(transaction, reachedIds)
      : ownAllocations
  const storedEntries = await transaction
    .select()
    .from(ledgerEntries)
    .where(isOneOf(ledgerEntries.id, reachedIds))
  const entries = new Map(
    storedEntries.map((entry) => [entry.id, { ...entry, remainingPaise: entry.amountPaise }]),
  )

  const changedAllocations: AppliedAllocation[] = []
  for (const allocation of reachedAllocations) {
    const credit = entries.get(allocation.creditId)
    const debit = entries.get(allocation.debitId)
    const appliedPaise = getEndIds(allocation).some((id) => entryIds.has(id))
      ? calculateAppliedPaise(allocation, credit, debit)
      : allocation.appliedPaise
    if (credit) credit.remainingPaise -= appliedPaise
    if (debit) debit.remainingPaise -= appliedPaise
    if (appliedPaise !== allocation.appliedPaise) {
      changedAllocations.push({ ...allocation, appliedPaise })
    }
  }

  const changedEntries = storedEntries.flatMap((stored) => {
    const entry = entries.get(stored.id)!
    return entry.remainingPaise === stored.remainingPaise ? [] : [entry]
  })
  await replaceRows(transaction, ledgerEntries, changedEntries)
  await replaceRows(
    transaction,
    appliedAllocations,
    changedAllocations.map((allocation) => ({ ...allocation, allocationId: allocation.id })),
  )
  return new Set(changedAllocations.flatMap(getEndIds).filter((id) => !entryIds.has(id)))
}

function calculateAppliedPaise(
  allocation: Allocation,
  credit: LedgerEntry | undefined,
  debit: LedgerEntry | undefined,
): number {
  const isApplicable =
    allocation.cancelledAt === null &&
    credit?.role === 'credit' &&
    debit?.role === 'debit' &&
    credit.partyId === debit.partyId &&
    [credit, debit].every(
      (end) => end.storeId === allocation.storeId && end.ledgerType === allocation.ledgerType,
    )
  if (!isApplicable) return 0
  return Math.max(0, Math.min(allocation.amountPaise, credit.remainingPaise, debit.remainingPaise))
}

function getEndIds(allocation: Allocation): string[] {
  return [allocation.creditId, allocation.debitId]
}

function loadAllocations(
  transaction: Executor,
  entryIds: ReadonlySet<string>,
): Promise<AppliedAllocation[]> {
  return transaction
    .select({
      ...getTableColumns(allocations),
      appliedPaise: sql<number>`coalesce(${appliedAllocations.appliedPaise}, 0)`,
    })
    .from(allocations)
    .leftJoin(appliedAllocations, eq(appliedAllocations.allocationId, allocations.id))
    .where(or(isOneOf(allocations.creditId, entryIds), isOneOf(allocations.debitId, entryIds)))
    .orderBy(allocations.id)
}
