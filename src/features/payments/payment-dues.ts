import { and, desc, eq } from 'drizzle-orm'
import { sumBy } from 'es-toolkit'

import { ledgerEntries, type Payment } from '@/db/schema'
import type { ServiceContext } from '@/features/businesses/service-context'

import { prioritizeEntry } from './allocations'
import { getUsableCredit } from './credit-service'
import { getSettledRole } from './ledger-entries'
import { isOpenPartyEntry, listOpenEntries } from './ledger-repository'
import type { LedgerRow } from './ledger-rows'

interface DuesFilter extends Pick<Payment, 'storeId' | 'ledgerType' | 'direction'> {
  partyId: string
  firstEntryId?: string
}

export interface Dues {
  /** What a new payment can settle, in its default order. */
  openEntries: LedgerRow[]
  /** What is left on `openEntries`, less unallocated entries that could offset them. */
  netPaise: number
}

export const NO_DUES: Dues = { openEntries: [], netPaise: 0 }

export async function loadDues(context: ServiceContext, filter: DuesFilter): Promise<Dues> {
  const { database, businessId } = context
  const role = getSettledRole(filter.ledgerType, filter.direction)
  const entries = await listOpenEntries(database, { ...filter, businessId, role })
  const offsetPaise = await getUsableCredit(context, { ...filter, storeIds: [filter.storeId] })
  return {
    openEntries: prioritizeEntry(entries, filter.firstEntryId),
    netPaise: sumBy(entries, (entry) => entry.remainingPaise) - offsetPaise,
  }
}

/**
 * A payment settles only its own store's bills. Returns the context's store, unless it has nothing
 * to settle and another of `storeIds` has.
 */
export async function choosePaymentStore(
  context: ServiceContext,
  { partyId, ledgerType, direction }: Omit<DuesFilter, 'storeId'>,
  storeIds: readonly string[],
): Promise<string> {
  const [entry] = await context.database
    .select({ storeId: ledgerEntries.storeId })
    .from(ledgerEntries)
    .where(
      and(
        isOpenPartyEntry(context.businessId, partyId, storeIds),
        eq(ledgerEntries.role, getSettledRole(ledgerType, direction)),
        eq(ledgerEntries.ledgerType, ledgerType),
      ),
    )
    .orderBy(desc(eq(ledgerEntries.storeId, context.storeId)), ledgerEntries.date)
    .limit(1)
  return entry?.storeId ?? context.storeId
}
