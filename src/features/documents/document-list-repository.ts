import { and, eq, isNull, lt, or, sql, type SQL } from 'drizzle-orm'

import { matchesDatePage, orderNewestFirst, type DateCursor } from '@/db/date-paging'
import {
  documents,
  ledgerEntries,
  type DocumentHeader,
  type DocumentType,
  type LedgerType,
} from '@/db/schema'
import { containsText, isOneOf, sumIntegers } from '@/db/sql-helpers'
import { getToday, type ServiceContext } from '@/features/businesses/service-context'
import { ALL_TIME, type DateRange } from '@/lib/date-ranges'
import { createPage, PAGE_SIZE, type Page } from '@/lib/paging'

import { DOCUMENT_RULES, listDocumentTypes } from './document-rules'
import {
  BALANCE_PAISE,
  DOCUMENT_STATUS,
  isOverdueOn,
  LEDGER_SIGN,
  RETURNED_PAISE,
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

/** False when `filter` lists only offers, orders or challans. */
export function hasBalances({ type, status }: Pick<DocumentFilter, 'type' | 'status'>): boolean {
  if (type) return DOCUMENT_RULES[type].ledgerRole !== null
  return status !== 'pending' && status !== 'converted'
}

export function isUnsettledStatus(status: StatusFilter | undefined): boolean {
  return status === 'unpaid' || status === 'overdue' || status === 'partial'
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

/** SQLite tests the conditions in order, so the search, which rejects most rows, comes early. */
function matchesFilter(
  context: ServiceContext,
  filter: DocumentFilter,
  cursor: DateCursor | null,
): SQL | undefined {
  const { storeIds, ledgerType, range, type, status, partyId } = filter
  const searchText = filter.searchText?.trim()
  return and(
    matchesBusiness(context.businessId, status),
    matchesDatePage(documents, range, cursor),
    searchText ? matchesSearch(searchText) : undefined,
    isOneOf(documents.storeId, storeIds),
    isOneOf(documents.type, type ? [type] : listDocumentTypes(ledgerType)),
    partyId ? eq(documents.partyId, partyId) : undefined,
    status && matchesStatus(context, status),
  )
}

/** Unsettled documents are found through `open_ledger_entries`, which omits paid history. */
function matchesBusiness(businessId: string, status: StatusFilter | undefined): SQL {
  if (!isUnsettledStatus(status)) return eq(documents.businessId, businessId)
  return sql`${documents.id} IN (
    SELECT entry.id FROM ledger_entries entry
    WHERE entry.business_id = ${businessId} AND entry.remaining_paise > 0)`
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
