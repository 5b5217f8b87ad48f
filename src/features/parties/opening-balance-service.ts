import { and, eq } from 'drizzle-orm'
import { groupBy, mapValues, sumBy } from 'es-toolkit'

import { openingBalances, type LedgerType, type PartyType } from '@/db/schema'
import { isOneOf, sumIntegers } from '@/db/sql-helpers'
import { requireUnlockedDates } from '@/features/businesses/books-lock'
import { requirePermission } from '@/features/businesses/permissions'
import { getToday, type ServiceContext } from '@/features/businesses/service-context'
import { LEDGER_TYPES } from '@/features/documents/document-rules'
import type { ChangeWriter } from '@/features/sync/change-service'
import type { RecordFields } from '@/features/sync/records'
import { deriveId } from '@/lib/ids'

import { getUsualSide } from './balance-side'

export interface OpeningBalanceInput {
  partyId: string
  partyType: PartyType
  /** The new balance in the context's store, positive when the party owes the business. */
  amountPaise?: number
}

type BalanceRecord = RecordFields<'opening_balance'> & { id: string }

/**
 * Adds to `change` each new balance, and moves the party's balances in other stores to the ledger
 * of `partyType`.
 */
export async function writeOpeningBalances(
  context: ServiceContext,
  change: ChangeWriter,
  inputs: readonly OpeningBalanceInput[],
): Promise<void> {
  const partyIds = inputs.map(({ partyId }) => partyId)
  const storedRecords = await change.transaction
    .select()
    .from(openingBalances)
    .where(isOneOf(openingBalances.partyId, partyIds))
  const storedByPartyId = groupBy(storedRecords, ({ partyId }) => partyId)
  const changedRecords = inputs.flatMap((input) =>
    planPartyRecords(context, input, storedByPartyId[input.partyId] ?? []),
  )
  if (changedRecords.length === 0) return

  requirePermission(context.membership, 'manage_parties')
  const dates = changedRecords.map(({ date }) => date)
  await requireUnlockedDates(change.transaction, context.businessId, dates)
  for (const { id, ...fields } of changedRecords) change.createRecord('opening_balance', id, fields)
}

/** The party's opening balance in the context's store; positive when the party owes. */
export async function getOpeningBalance(context: ServiceContext, partyId: string): Promise<number> {
  const [row] = await context.database
    .select({ amountPaise: sumIntegers(openingBalances.amountPaise) })
    .from(openingBalances)
    .where(and(eq(openingBalances.partyId, partyId), eq(openingBalances.storeId, context.storeId)))
  return row!.amountPaise
}

function planPartyRecords(
  context: ServiceContext,
  input: OpeningBalanceInput,
  storedRecords: readonly BalanceRecord[],
): BalanceRecord[] {
  const storedByStoreId = groupBy(storedRecords, ({ storeId }) => storeId)
  // A party of type `both` uses either ledger, so its stored balances need not move.
  const amountsByStoreId: Record<string, number> =
    input.partyType === 'both'
      ? {}
      : mapValues(storedByStoreId, (records) => sumBy(records, (record) => record.amountPaise))
  if (input.amountPaise !== undefined) amountsByStoreId[context.storeId] = input.amountPaise
  return Object.entries(amountsByStoreId).flatMap(([storeId, amountPaise]) =>
    planStoreRecords(
      { ...context, storeId },
      { ...input, amountPaise },
      storedByStoreId[storeId] ?? [],
    ),
  )
}

/** A party has one record per store and ledger, so setting its balance again never doubles it. */
function planStoreRecords(
  context: ServiceContext,
  { partyId, partyType, amountPaise: balancePaise }: Required<OpeningBalanceInput>,
  storedRecords: readonly BalanceRecord[],
): BalanceRecord[] {
  const { storeId } = context
  return LEDGER_TYPES.flatMap((ledgerType) => {
    const stored = storedRecords.find((record) => record.ledgerType === ledgerType)
    const amountPaise = ledgerType === getBalanceLedger(partyType, balancePaise) ? balancePaise : 0
    if (amountPaise === (stored?.amountPaise ?? 0)) return []
    const id = deriveId(partyId, `opening-balance:${storeId}:${ledgerType}`)
    const date = (stored ?? storedRecords[0])?.date ?? getToday(context)
    return { id, partyId, storeId, ledgerType, amountPaise, date }
  })
}

function getBalanceLedger(partyType: PartyType, amountPaise: number): LedgerType {
  return getUsualSide(partyType, amountPaise) === 'toPay' ? 'purchase' : 'sales'
}
