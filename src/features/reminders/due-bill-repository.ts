/** Unpaid invoices by due date. */
import { and, between, count, eq, sql, type SQL } from 'drizzle-orm'

import type { Executor } from '@/db/database'
import { documents, ledgerEntries, parties } from '@/db/schema'
import { isOneOf, sumIntegers } from '@/db/sql-helpers'
import { IS_OPEN_ENTRY } from '@/features/payments/ledger-repository'
import type { DateRange } from '@/lib/date-ranges'
import type { BusinessDate } from '@/lib/dates'
import { createPage, PAGE_SIZE, type Page } from '@/lib/paging'

import { LAST_REMINDER_TIME } from './reminder-repository'

/** An invoice's entry always has a due date. */
const DUE_DATE = sql<BusinessDate>`${ledgerEntries.dueDate}`
const TOTAL_COLUMNS = { billCount: count(), amountPaise: sumIntegers(ledgerEntries.remainingPaise) }

export interface DueBillFilter {
  businessId: string
  storeIds: readonly string[]
  dueDates: DateRange
}

export interface DueBill {
  id: string
  storeId: string
  number: string
  dueDate: BusinessDate
  remainingPaise: number
  partyId: string
  partyName: string
  lastReminderTime: number | null
}

export interface DueBillTotals {
  billCount: number
  amountPaise: number
}

export type DueBillCursor = Pick<DueBill, 'dueDate' | 'id'>

/** Earliest due date first. */
export async function listDueBillPage(
  executor: Executor,
  filter: DueBillFilter,
  cursor: DueBillCursor | null,
): Promise<Page<DueBill, DueBillCursor>> {
  const { id, storeId, dueDate, remainingPaise } = ledgerEntries
  const dueDates = { ...filter.dueDates, from: cursor?.dueDate ?? filter.dueDates.from }
  const rows = await executor
    .select({
      id,
      storeId,
      number: documents.number,
      dueDate: DUE_DATE,
      remainingPaise,
      partyId: parties.id,
      partyName: parties.name,
      lastReminderTime: LAST_REMINDER_TIME,
    })
    .from(ledgerEntries)
    .innerJoin(documents, eq(documents.id, id))
    .innerJoin(parties, eq(parties.id, ledgerEntries.partyId))
    .where(
      and(
        matchesFilter({ ...filter, dueDates }),
        cursor ? sql`(${dueDate}, ${id}) > (${cursor.dueDate}, ${cursor.id})` : undefined,
      ),
    )
    .orderBy(dueDate, id)
    .limit(PAGE_SIZE)
  return createPage(rows, (lastRow) => lastRow)
}

export async function getDueBillTotals(
  executor: Executor,
  filter: DueBillFilter,
): Promise<DueBillTotals> {
  const [totals] = await executor
    .select(TOTAL_COLUMNS)
    .from(ledgerEntries)
    .where(matchesFilter(filter))
  return totals!
}

export function listTotalsByDueDate(
  executor: Executor,
  filter: DueBillFilter,
): Promise<(DueBillTotals & { dueDate: BusinessDate })[]> {
  return executor
    .select({ ...TOTAL_COLUMNS, dueDate: DUE_DATE })
    .from(ledgerEntries)
    .where(matchesFilter(filter))
    .groupBy(ledgerEntries.dueDate)
}

function matchesFilter({ businessId, storeIds, dueDates }: DueBillFilter): SQL | undefined {
  return and(
    IS_OPEN_ENTRY,
    // The literal lets SQLite use the partial index `unpaid_invoices_by_due_date`.
    sql`${ledgerEntries.sourceType} = 'invoice'`,
    eq(ledgerEntries.businessId, businessId),
    isOneOf(ledgerEntries.storeId, storeIds),
    between(ledgerEntries.dueDate, dueDates.from, dueDates.to),
  )
}
