/** A party's ledger with its running balance: whole for a statement, paged for the screen. */
import { and, between, desc, eq, gt, sql, type SQL } from 'drizzle-orm'

import { ledgerEntries, type Party } from '@/db/schema'
import { isOneOf, sumIntegers } from '@/db/sql-helpers'
import type { ServiceContext } from '@/features/businesses/service-context'
import type { PartyScope } from '@/features/payments/ledger-repository'
import { selectLedgerRows, type LedgerRow } from '@/features/payments/ledger-rows'
import type { DateRange } from '@/lib/date-ranges'
import { createPage, PAGE_SIZE, type Page } from '@/lib/paging'

import { requirePartySummary } from './party-repository'
import { isVisibleLedger } from './party-visibility'

/** Ids sort by creation time, except an opening balance's, which belongs first in its day. */
const DAY_RANK = sql`(${ledgerEntries.sourceType} <> 'opening_balance')`
const NEWEST_FIRST = [desc(ledgerEntries.date), desc(DAY_RANK), desc(ledgerEntries.id)]

export interface StatementRow extends LedgerRow {
  /** The balance after this row. */
  balancePaise: number
}

/** Balances are positive when the party owes the business. */
export interface PartyStatement {
  party: Party
  range: DateRange
  /** The balance before `range.from`. */
  openingBalancePaise: number
  /** Oldest first. */
  rows: StatementRow[]
  closingBalancePaise: number
}

interface LedgerFilter extends PartyScope {
  range: DateRange
}

export async function loadPartyStatement(
  context: ServiceContext,
  partyId: string,
  range: DateRange,
  storeIds: readonly string[],
): Promise<PartyStatement> {
  const filter = { partyId, range, storeIds }
  const { party } = await requirePartySummary(context, partyId, storeIds)
  const closingBalancePaise = await getClosingBalance(context, filter)
  const ledgerRows = await selectLedgerRows(context.database, {
    where: and(isPartyEntry(context, filter), between(ledgerEntries.date, range.from, range.to)),
    orderBy: NEWEST_FIRST,
  })
  const rows = addRunningBalance(ledgerRows, closingBalancePaise).reverse()
  const openingBalancePaise = rows[0] ? getBalanceBefore(rows[0]) : closingBalancePaise
  return { party, range, openingBalancePaise, rows, closingBalancePaise }
}

/** Newest first. The balance runs backwards from today's, so no page reads the older entries. */
export async function listPartyLedgerPage(
  context: ServiceContext,
  filter: LedgerFilter,
  cursor: StatementRow | null,
): Promise<Page<StatementRow, StatementRow>> {
  const ledgerRows = await selectLedgerRows(context.database, {
    where: and(
      isPartyEntry(context, filter),
      between(ledgerEntries.date, filter.range.from, cursor?.date ?? filter.range.to),
      cursor ? isOlderThan(cursor) : undefined,
    ),
    orderBy: NEWEST_FIRST,
    limit: PAGE_SIZE,
  })
  const balancePaise = cursor ? getBalanceBefore(cursor) : await getClosingBalance(context, filter)
  return createPage(addRunningBalance(ledgerRows, balancePaise), (lastRow) => lastRow)
}

async function getClosingBalance(context: ServiceContext, filter: LedgerFilter): Promise<number> {
  const { balancePaise } = await requirePartySummary(context, filter.partyId, filter.storeIds)
  const [laterEntries] = await context.database
    .select({ changePaise: sumIntegers(ledgerEntries.balanceChangePaise) })
    .from(ledgerEntries)
    .where(and(isPartyEntry(context, filter), gt(ledgerEntries.date, filter.range.to)))
  return balancePaise - laterEntries!.changePaise
}

/** `rows` are newest first, and `closingBalancePaise` is the balance after the first of them. */
function addRunningBalance(
  rows: readonly LedgerRow[],
  closingBalancePaise: number,
): StatementRow[] {
  let balancePaise = closingBalancePaise
  return rows.map((row) => {
    const statementRow = { ...row, balancePaise }
    balancePaise = getBalanceBefore(statementRow)
    return statementRow
  })
}

function getBalanceBefore(row: StatementRow): number {
  return row.balancePaise - row.balanceChangePaise
}

function isPartyEntry(context: ServiceContext, filter: LedgerFilter): SQL | undefined {
  return and(
    eq(ledgerEntries.partyId, filter.partyId),
    isOneOf(ledgerEntries.storeId, filter.storeIds),
    isVisibleLedger(context.membership, ledgerEntries.ledgerType),
  )
}

function isOlderThan({ date, sourceType, id }: LedgerRow): SQL {
  const dayRank = sourceType === 'opening_balance' ? 0 : 1
  return sql`(${ledgerEntries.date}, ${DAY_RANK}, ${ledgerEntries.id}) < (${date}, ${dayRank}, ${id})`
}
