/** Sets a party's advances and unused returns against bills that are already saved. */
import { and, eq, or, sql, type SQL } from 'drizzle-orm'
import { groupBy, partition, sumBy } from 'es-toolkit'

import { ledgerEntries, type LedgerEntry, type LedgerType } from '@/db/schema'
import { sumIntegers } from '@/db/sql-helpers'
import type { ServiceContext } from '@/features/businesses/service-context'
import { isVisibleLedger } from '@/features/parties/party-visibility'
import { commitChange, type ChangeWriter } from '@/features/sync/change-service'

import { planAllocations, writeAllocations, type AllocationTarget } from './allocations'
import { isOpenPartyEntry, OLDEST_FIRST, type PartyScope } from './ledger-repository'

export interface CreditScope extends PartyScope {
  /** Uses only this payment or return. */
  creditId?: string
  ledgerType?: LedgerType
}

/** What `applyCredit` would allocate. A credit settles only bills of its own store and ledger. */
export async function getUsableCredit(
  context: ServiceContext,
  scope: CreditScope,
): Promise<number> {
  const { remainingPaise, role, storeId, ledgerType } = ledgerEntries
  const creditPaise = sumIntegers(remainingPaise, eq(role, 'credit'))
  const debitPaise = sumIntegers(remainingPaise, eq(role, 'debit'))
  const ledgers = await context.database
    .select({ usablePaise: sql<number>`min(${creditPaise}, ${debitPaise})` })
    .from(ledgerEntries)
    .where(isInScope(context, scope))
    .groupBy(storeId, ledgerType)
  return sumBy(ledgers, (ledger) => ledger.usablePaise)
}

/** Allocates the oldest credits to the oldest bills. */
export function applyCredit(context: ServiceContext, scope: CreditScope): Promise<void> {
  return commitChange(context, async (change) => {
    const openEntries = await change.transaction
      .select()
      .from(ledgerEntries)
      .where(isInScope(context, scope))
      .orderBy(...OLDEST_FIRST)
    const ledgers = groupBy(openEntries, (entry): string => `${entry.storeId}:${entry.ledgerType}`)
    for (const entries of Object.values(ledgers)) allocateCredits(context, change, entries)
  })
}

function allocateCredits(
  context: ServiceContext,
  change: ChangeWriter,
  openEntries: readonly LedgerEntry[],
): void {
  const [credits, debits] = partition(openEntries, (entry) => entry.role === 'credit')
  let openDebits = debits
  for (const credit of credits) {
    const targets = planAllocations(credit.remainingPaise, openDebits)
    writeAllocations(context, change, credit, targets)
    openDebits = subtractTargets(openDebits, targets)
  }
}

/** `targets[index]` belongs to `debits[index]`. Returns the debits that stay open. */
function subtractTargets(
  debits: readonly LedgerEntry[],
  targets: readonly AllocationTarget[],
): LedgerEntry[] {
  return debits
    .map((debit, index) => ({
      ...debit,
      remainingPaise: debit.remainingPaise - (targets[index]?.amountPaise ?? 0),
    }))
    .filter((debit) => debit.remainingPaise > 0)
}

function isInScope(
  context: ServiceContext,
  { partyId, storeIds, creditId, ledgerType }: CreditScope,
): SQL | undefined {
  return and(
    isOpenPartyEntry(context.businessId, partyId, storeIds),
    isVisibleLedger(context.membership, ledgerEntries.ledgerType),
    ledgerType && eq(ledgerEntries.ledgerType, ledgerType),
    creditId ? or(eq(ledgerEntries.role, 'debit'), eq(ledgerEntries.id, creditId)) : undefined,
  )
}
