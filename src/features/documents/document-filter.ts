import { and, eq, or, sql, type SQL } from 'drizzle-orm'

import { matchesDatePage, type DateCursor } from '@/db/date-paging'
import { documents, type DocumentType, type LedgerType } from '@/db/schema'
import { containsText, isOneOf } from '@/db/sql-helpers'
import { getToday, type ServiceContext } from '@/features/businesses/service-context'
import type { DateRange } from '@/lib/date-ranges'

import { DOCUMENT_RULES, listDocumentTypes } from './document-rules'
import { BALANCE_PAISE, DOCUMENT_STATUS, isOverdueOn, LEDGER_SIGN } from './document-sql'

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

/** False when `filter` lists only offers, orders or challans. */
export function hasBalances({ type, status }: Pick<DocumentFilter, 'type' | 'status'>): boolean {
  if (type) return DOCUMENT_RULES[type].ledgerRole !== null
  return status !== 'pending' && status !== 'converted'
}

export function isUnsettledStatus(status: StatusFilter | undefined): boolean {
  return status === 'unpaid' || status === 'overdue' || status === 'partial'
}

/** SQLite tests the conditions in order, so the search, which rejects most rows, comes early. */
export function matchesFilter(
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

/** Pending and unsettled documents are looked up by id, so finished history is not read. */
function matchesBusiness(businessId: string, status: StatusFilter | undefined): SQL {
  if (status === 'pending') {
    return sql`${documents.id} IN (
      SELECT pending.id FROM pending_documents pending WHERE pending.business_id = ${businessId})`
  }
  if (!isUnsettledStatus(status)) return eq(documents.businessId, businessId)
  return sql`${documents.id} IN (
    SELECT entry.id FROM ledger_entries entry
    WHERE entry.business_id = ${businessId} AND entry.remaining_paise > 0)`
}

function matchesSearch(searchText: string): SQL | undefined {
  const columns = [documents.number, documents.partyName, documents.supplierBillNumber]
  return or(...columns.map((column) => containsText(column, searchText)))
}

function matchesStatus(context: ServiceContext, status: StatusFilter): SQL | undefined {
  switch (status) {
    case 'unpaid':
      return sql`${LEDGER_SIGN} > 0 AND ${BALANCE_PAISE} > 0`
    case 'overdue':
      return isOverdueOn(getToday(context))
    case 'pending':
      // `matchesBusiness` selects exactly these.
      return undefined
    default:
      return sql`${DOCUMENT_STATUS} = ${status}`
  }
}
