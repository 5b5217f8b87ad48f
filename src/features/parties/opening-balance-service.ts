import { and, eq } from 'drizzle-orm'

import { openingBalances, type LedgerType, type PartyType } from '@/db/schema'
import { sumIntegers } from '@/db/sql-helpers'
import { requireUnlockedDates } from '@/features/businesses/books-lock'
import { requirePermission } from '@/features/businesses/permissions'
import { getToday, type ServiceContext } from '@/features/businesses/service-context'
import { LEDGER_TYPES } from '@/features/documents/document-rules'
import type { ChangeWriter } from '@/features/sync/change-service'
import { loadRecords } from '@/features/sync/record-repository'
import type { BusinessDate } from '@/lib/dates'
import { deriveId } from '@/lib/ids'

export interface OpeningBalanceInput {
  partyId: string
  partyType: PartyType
  /** Positive when the party owes the business. */
  amountPaise: number
}

function chooseLedgerType({ partyType, amountPaise }: OpeningBalanceInput): LedgerType {
  if (partyType === 'both') return amountPaise < 0 ? 'purchase' : 'sales'
  return partyType === 'supplier' ? 'purchase' : 'sales'
}

/**
 * Adds to `change` the opening balances in the context's store that differ from the stored ones.
 * A party has one record per store and ledger, so setting its balance again never doubles it.
 */
export async function writeOpeningBalances(
  context: ServiceContext,
  change: ChangeWriter,
  inputs: readonly OpeningBalanceInput[],
): Promise<void> {
  const { storeId } = context
  const balances = inputs.flatMap((input) =>
    LEDGER_TYPES.map((ledgerType) => ({
      id: deriveId(input.partyId, `opening-balance:${storeId}:${ledgerType}`),
      partyId: input.partyId,
      ledgerType,
      amountPaise: ledgerType === chooseLedgerType(input) ? input.amountPaise : 0,
    })),
  )
  const storedBalances = await loadRecords(
    change.transaction,
    'opening_balance',
    balances.map(({ id }) => id),
  )
  const storedById = new Map(storedBalances.map((balance) => [balance.id, balance]))

  const changedDates: BusinessDate[] = []
  for (const { id, ...balance } of balances) {
    const stored = storedById.get(id)
    if (balance.amountPaise === (stored?.amountPaise ?? 0)) continue
    const date = stored?.date ?? getToday(context)
    changedDates.push(date)
    change.createRecord('opening_balance', id, { ...balance, storeId, date })
  }
  if (changedDates.length === 0) return
  requirePermission(context.membership, 'manage_parties')
  await requireUnlockedDates(change.transaction, context.businessId, changedDates)
}

/** The party's opening balance in the context's store; positive when the party owes. */
export async function getOpeningBalance(context: ServiceContext, partyId: string): Promise<number> {
  const [row] = await context.database
    .select({ amountPaise: sumIntegers(openingBalances.amountPaise) })
    .from(openingBalances)
    .where(and(eq(openingBalances.partyId, partyId), eq(openingBalances.storeId, context.storeId)))
  return row!.amountPaise
}
