import { and, between, count, desc, eq, isNull, or, sql, type SQL } from 'drizzle-orm'

import { documents, type DocumentHeader, type DocumentType, type LedgerType } from '@/db/schema'
import { containsText, isOneOf, sumIntegers } from '@/db/sql-helpers'
import { getToday, type ServiceContext } from '@/features/businesses/service-context'
import type { DateRange } from '@/lib/date-ranges'
import { createPage, PAGE_SIZE, type Page } from '@/lib/paging'

import { listDocumentTypes } from './document-rules'
import {
  BALANCE_PAISE,
  DOCUMENT_STATUS,
  isOverdueOn,
  LEDGER_SIGN,
  type DocumentStatus,
} from './document-sql'

export const STATUS_FILTERS = [
  'unpaid',
  'overdue',
  'partial',
  'paid',
  'pending',
  'converted',
  'cancelled',
] as const

/** `unpaid` is any bill with a balance; `pending` is anything that is still to be converted. */
export type StatusFilter = (typeof STATUS_FILTERS)[number]

export interface DocumentFilter {
  storeIds: readonly string[]
  ledgerType: LedgerType
  range: DateRange
  type?: DocumentType
  status?: StatusFilter
  partyId?: string
  /** Part of a number, a supplier's bill number or a party's name. */
  searchText?: string
}

export type DocumentCursor = Pick<DocumentHeader, 'date' | 'id'>

export interface DocumentSummary extends Pick<
  DocumentHeader,
  'id' | 'type' | 'number' | 'date' | 'dueDate' | 'partyName' | 'grandTotalPaise' | 'syncedAt'
> {
  status: DocumentStatus
  balancePaise: number
}

export interface DocumentListTotals {
  /** Every row of the list, cancelled ones included. */
  documentCount: number
  /** With tax: bills less returns and notes, or the sum of one type when the filter names it. */
  totalPaise: number
  /** The part of `totalPaise` that is not settled. */
  balancePaise: number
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
}

/** Newest first. */
export async function listDocumentPage(
  context: ServiceContext,
  filter: DocumentFilter,
  cursor: DocumentCursor | null,
): Promise<Page<DocumentSummary, DocumentCursor>> {
  const range = { from: filter.range.from, to: cursor?.date ?? filter.range.to }
  const isAfterCursor = cursor
    ? sql`(${documents.date}, ${documents.id}) < (${cursor.date}, ${cursor.id})`
    : undefined
  const rows = await context.database
    .select(SUMMARY_COLUMNS)
    .from(documents)
    .where(and(matchesFilter(context, { ...filter, range }), isAfterCursor))
    .orderBy(desc(documents.date), desc(documents.id))
    .limit(PAGE_SIZE)
  return createPage(rows, ({ date, id }) => ({ date, id }))
}

export async function getDocumentTotals(
  context: ServiceContext,
  filter: DocumentFilter,
): Promise<DocumentListTotals> {
  const sign = filter.type ? sql`1` : LEDGER_SIGN
  const [totals] = await context.reportDatabase
    .select({
      documentCount: count(),
      totalPaise: sumIntegers(
        sql`${sign} * ${documents.grandTotalPaise}`,
        isNull(documents.cancelledAt),
      ),
      balancePaise: sumIntegers(sql`${sign} * ${BALANCE_PAISE}`),
    })
    .from(documents)
    .where(matchesFilter(context, filter))
  return totals!
}

function matchesFilter(context: ServiceContext, filter: DocumentFilter): SQL | undefined {
  const { storeIds, ledgerType, range, type, status, partyId } = filter
  const searchText = filter.searchText?.trim()
  return and(
    eq(documents.businessId, context.businessId),
    between(documents.date, range.from, range.to),
    isOneOf(documents.storeId, storeIds),
    isOneOf(documents.type, type ? [type] : listDocumentTypes(ledgerType)),
    partyId ? eq(documents.partyId, partyId) : undefined,
    searchText ? matchesSearch(searchText) : undefined,
    status && matchesStatus(context, status),
  )
}

function matchesSearch(searchText: string): SQL | undefined {
  const columns = [documents.number, documents.partyName, documents.supplierBillNumber]
  return or(...columns.map((column) => containsText(column, searchText)))
}

function matchesStatus(context: ServiceContext, status: StatusFilter): SQL {
  switch (status) {
    case 'unpaid':
      return sql`${LEDGER_SIGN} > 0 AND ${BALANCE_PAISE} > 0`
    case 'overdue':
      return isOverdueOn(getToday(context))
    case 'pending':
      return sql`${LEDGER_SIGN} = 0 AND ${DOCUMENT_STATUS} IN ('open', 'partlyConverted')`
    default:
      return sql`${DOCUMENT_STATUS} = ${status}`
  }
}
