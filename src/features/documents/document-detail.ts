/** Everything that the screen of one document shows. */
import { eq, or } from 'drizzle-orm'
import { compact } from 'es-toolkit'

import type { Executor } from '@/db/database'
import { documents, type DocumentLine, type TradeDocument } from '@/db/schema'
import { isOneOf } from '@/db/sql-helpers'
import type { ServiceContext } from '@/features/businesses/service-context'
import { getPartyAdvance } from '@/features/payments/ledger-repository'
import { listSettledRows, type SettledRow } from '@/features/payments/payment-repository'

import { SUMMARY_COLUMNS, type DocumentSummary } from './document-list-repository'
import { loadDocument, loadRemainingQuantities } from './document-repository'
import { DOCUMENT_RULES } from './document-rules'

export interface PendingLine extends DocumentLine {
  pendingMilli: number
}

export interface DocumentDetail extends DocumentSummary {
  document: TradeDocument
  /** The payments and other entries that settle the document. */
  settlements: SettledRow[]
  /** Its source, then its conversions and returns. */
  links: DocumentSummary[]
  /** Empty when nothing can be converted. */
  pendingLines: PendingLine[]
  isReturnable: boolean
  /** How much of the balance the party's advance can settle. */
  advancePaise: number
}

export async function loadDocumentDetail(
  context: ServiceContext,
  documentId: string,
): Promise<DocumentDetail> {
  const { database } = context
  const document = await loadDocument(context, documentId)
  const summaries = await database
    .select(SUMMARY_COLUMNS)
    .from(documents)
    .where(
      or(
        isOneOf(documents.id, compact([documentId, document.sourceDocumentId])),
        eq(documents.sourceDocumentId, documentId),
      ),
    )
    .orderBy(documents.createdAt)
  const summary = summaries.find(({ id }) => id === documentId)!
  const isLive = document.cancelledAt === null
  return {
    ...summary,
    document,
    settlements: await listSettledRows(context, documentId),
    links: summaries.filter(({ id }) => id !== documentId),
    pendingLines: isLive ? await listPendingLines(database, document) : [],
    isReturnable: isLive && (await hasReturnableLine(database, document)),
    advancePaise: Math.min(summary.balancePaise, await getUsableAdvance(database, document)),
  }
}

async function listPendingLines(
  executor: Executor,
  document: TradeDocument,
): Promise<PendingLine[]> {
  if (DOCUMENT_RULES[document.type].conversionTypes.length === 0) return []
  const quantities = await loadRemainingQuantities(executor, document.id, 'conversion')
  return document.lines
    .map((line) => ({ ...line, pendingMilli: quantities.get(line.id) ?? 0 }))
    .filter((line) => line.pendingMilli > 0)
}

async function hasReturnableLine(executor: Executor, document: TradeDocument): Promise<boolean> {
  if (DOCUMENT_RULES[document.type].returnTypes.length === 0) return false
  const quantities = await loadRemainingQuantities(executor, document.id, 'return')
  return [...quantities.values()].some((quantityMilli) => quantityMilli > 0)
}

async function getUsableAdvance(executor: Executor, document: TradeDocument): Promise<number> {
  const { businessId, storeId, partyId } = document
  const { ledgerType, ledgerRole } = DOCUMENT_RULES[document.type]
  if (partyId === null || ledgerRole !== 'debit') return 0
  return getPartyAdvance(executor, { businessId, storeId, partyId, ledgerType })
}
