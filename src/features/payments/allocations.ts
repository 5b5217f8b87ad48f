import { partition } from 'es-toolkit'

import type { LedgerEntry } from '@/db/schema'
import type { DeviceContext } from '@/features/businesses/service-context'
import type { ChangeWriter } from '@/features/sync/change-service'

/** An amount to set against the ledger entry `entryId`. */
export interface AllocationTarget {
  entryId: string
  amountPaise: number
}

/** Spreads `amountPaise` over `openEntries` in their order; any excess stays unallocated. */
export function planAllocations(
  amountPaise: number,
  openEntries: readonly Pick<LedgerEntry, 'id' | 'remainingPaise'>[],
): AllocationTarget[] {
  const targets: AllocationTarget[] = []
  let unallocatedPaise = amountPaise
  for (const entry of openEntries) {
    if (unallocatedPaise <= 0) break
    const sharePaise = Math.min(unallocatedPaise, entry.remainingPaise)
    targets.push({ entryId: entry.id, amountPaise: sharePaise })
    unallocatedPaise -= sharePaise
  }
  return targets
}

/** Moves the entry `entryId`, if it is among `entries`, to the front. */
export function prioritizeEntry<Entry extends { id: string }>(
  entries: readonly Entry[],
  entryId: string | undefined,
): Entry[] {
  return partition(entries, (entry) => entry.id === entryId).flat()
}

/** Adds to `change` one allocation between `source` and each target, which has the other role. */
export function writeAllocations(
  context: DeviceContext,
  change: ChangeWriter,
  source: Pick<LedgerEntry, 'id' | 'storeId' | 'ledgerType' | 'role'>,
  targets: readonly AllocationTarget[],
): void {
  for (const { entryId, amountPaise } of targets) {
    if (amountPaise === 0) continue
    change.createRecord('allocation', context.generateId(), {
      storeId: source.storeId,
      ledgerType: source.ledgerType,
      creditId: source.role === 'credit' ? source.id : entryId,
      debitId: source.role === 'debit' ? source.id : entryId,
      amountPaise,
      cancelledAt: null,
    })
  }
}
