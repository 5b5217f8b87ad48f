import { and, eq, isNull, lt, sql, type SQL } from 'drizzle-orm'

import { orderNewestFirst, type DateCursor } from '@/db/date-paging'
import { documents, ledgerEntries, type DocumentHeader } from '@/db/schema'
import { sumIntegers } from '@/db/sql-helpers'
import { getToday, type ServiceContext } from '@/features/businesses/service-context'
import { ALL_TIME } from '@/lib/date-ranges'
import { createPage, PAGE_SIZE, type Page } from '@/lib/paging'

import { hasBalances, matchesFilter, type DocumentFilter } from './document-filter'
import {
  BALANCE_PAISE,
  DOCUMENT_STATUS,
  LEDGER_SIGN,
  RETURNED_PAISE,
  type DocumentStatus,
} from './document-sql'

export interface DocumentSummary extends Pick<
  DocumentHeader,
  'id' | 'type' | 'number' | 'date' | 'dueDate' | 'partyName' | 'grandTotalPaise' | 'syncedAt'
> {
  status: DocumentStatus
  balancePaise: number
  returnedPaise: number
}

export interface DocumentSums {
  /** The documents that add to `totalPaise`. */
  documentCount: number
  /** With tax: bills less returns and notes, or the plain sum when the filter excludes bills. */
  totalPaise: number
}

export interface DocumentListTotals extends DocumentSums {
  /** What is unsettled on the documents that `documentCount` counts. */
  balancePaise: number
  overduePaise: number
}

export const SUMMARY_COLUMNS = {
  id: documents.id,
  type: documents.type,
  number: documents.number,
  date: documents.date,
  dueDate: documents.dueDate,
  partyName: documents.partyName,
  grandTotalPaise: documents.grandTotalPaise,
  syncedAt: documents.syncedAt,
  status: DOCUMENT_STATUS,
  balancePaise: BALANCE_PAISE,
  returnedPaise: RETURNED_PAISE,
}

/** Newest first. A search can read every document, so it stays off the connection that saves. */
export async function listDocumentPage(
  context: ServiceContext,
  filter: DocumentFilter,
  cursor: DateCursor | null,
): Promise<Page<DocumentSummary, DateCursor>> {
  const rows = await context.reportDatabase
    .select(SUMMARY_COLUMNS)
    .from(documents)
    .where(matchesFilter(context, filter, cursor))
    .orderBy(...orderNewestFirst(documents))
    .limit(PAGE_SIZE)
  return createPage(rows, ({ date, id }) => ({ date, id }))
}

/** The part of `getDocumentTotals` that needs no ledger entry, at a third of its cost. */
export async function getDocumentSums(
  context: ServiceContext,
  filter: DocumentFilter,
): Promise<DocumentSums> {
  const [sums] = await context.reportDatabase
    .select(selectSums(filter))
    .from(documents)
    .where(matchesTotals(context, filter))
  return sums!
}

export async function getDocumentTotals(
  context: ServiceContext,
  filter: DocumentFilter,
): Promise<DocumentListTotals> {
  const { remainingPaise, dueDate } = ledgerEntries
  const [totals] = await context.reportDatabase
    .select({
      ...selectSums(filter),
      balancePaise: sumIntegers(remainingPaise, sql`${getTotalSign(filter)} > 0`),
      overduePaise: sumIntegers(remainingPaise, lt(dueDate, getToday(context))),
    })
    .from(documents)
    .leftJoin(ledgerEntries, eq(ledgerEntries.id, documents.id))
    .where(matchesTotals(context, filter))
  return totals!
}

export async function hasDocuments(
  context: ServiceContext,
  filter: Pick<DocumentFilter, 'storeIds' | 'ledgerType'>,
): Promise<boolean> {
  const rows = await context.reportDatabase
    .select({ id: documents.id })
    .from(documents)
    .where(matchesFilter(context, { ...filter, range: ALL_TIME }, null))
    .limit(1)
  return rows.length > 0
}

function getTotalSign(filter: DocumentFilter): SQL {
  return filter.type || !hasBalances(filter) ? sql`1` : LEDGER_SIGN
}

function selectSums(filter: DocumentFilter): Record<keyof DocumentSums, SQL<number>> {
  const sign = getTotalSign(filter)
  return {
    documentCount: sumIntegers(sql`${sign} > 0`),
    totalPaise: sumIntegers(sql`${sign} * ${documents.grandTotalPaise}`),
  }
}

function matchesTotals(context: ServiceContext, filter: DocumentFilter): SQL | undefined {
  return and(matchesFilter(context, filter, null), isNull(documents.cancelledAt))
}
