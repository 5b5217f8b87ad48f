import { sumBy } from 'es-toolkit'

import type { Payment } from '@/db/schema'
import type { ServiceContext } from '@/features/businesses/service-context'

import { prioritizeEntry } from './allocations'
import { getUsableCredit } from './credit-service'
import { getOppositeRole, getPaymentRole } from './ledger-entries'
import { listOpenEntries } from './ledger-repository'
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
  const role = getOppositeRole(getPaymentRole(filter.ledgerType, filter.direction))
  const entries = await listOpenEntries(database, { ...filter, businessId, role })
  const offsetPaise = await getUsableCredit(context, { ...filter, storeIds: [filter.storeId] })
  return {
    openEntries: prioritizeEntry(entries, filter.firstEntryId),
    netPaise: sumBy(entries, (entry) => entry.remainingPaise) - offsetPaise,
  }
}
