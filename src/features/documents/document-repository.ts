import { and, eq, isNull, or, sql } from 'drizzle-orm'

import type { Executor } from '@/db/database'
import {
  allocations,
  appliedAllocations,
  documentLines,
  documents,
  type TradeDocument,
} from '@/db/schema'
import { loadRecords, requireRecord } from '@/features/sync/record-repository'
import { RuleError } from '@/lib/rule-error'

import type { LinkKind } from './document-rules'
import { buildRemainingQuantity } from './document-sql'

export interface DocumentAllocation {
  id: string
  /** The payment, document or opening balance at the other end. */
  entryId: string
  amountPaise: number
  appliedPaise: number
}

/** Refuses a document of another business as not found. */
export async function requireDocument(
  executor: Executor,
  businessId: string,
  documentId: string,
): Promise<TradeDocument> {
  const document = await requireRecord(executor, 'document', documentId)
  if (document.businessId !== businessId) throw new RuleError('errors.notFound')
  return document
}

/** The conversions and returns of `sourceId` that are not cancelled. */
export async function loadLinkedDocuments(
  executor: Executor,
  sourceId: string,
): Promise<TradeDocument[]> {
  const rows = await executor
    .select({ id: documents.id })
    .from(documents)
    .where(and(eq(documents.sourceDocumentId, sourceId), isNull(documents.cancelledAt)))
  const ids = rows.map((row) => row.id)
  return loadRecords(executor, 'document', ids)
}

/** Maps each line id of `documentId` to the quantity that a new link of `kind` can take. */
export async function loadRemainingQuantities(
  executor: Executor,
  documentId: string,
  kind: LinkKind,
  excludedId: string | null = null,
): Promise<Map<string, number>> {
  const quantityMilli = buildRemainingQuantity(kind, excludedId)
  const rows = await executor
    .select({ lineId: documentLines.id, quantityMilli })
    .from(documents)
    .innerJoin(documentLines, eq(documentLines.documentId, documents.id))
    .where(eq(documents.id, documentId))
  return new Map(rows.map((row) => [row.lineId, row.quantityMilli]))
}

/** The allocations of `documentId` that are not cancelled, in the order in which they apply. */
export function listDocumentAllocations(
  executor: Executor,
  documentId: string,
): Promise<DocumentAllocation[]> {
  const { id, creditId, debitId, amountPaise, cancelledAt } = allocations
  return executor
    .select({
      id,
      entryId: sql<string>`iif(${creditId} = ${documentId}, ${debitId}, ${creditId})`,
      amountPaise,
      appliedPaise: sql<number>`coalesce(${appliedAllocations.appliedPaise}, 0)`,
    })
    .from(allocations)
    .leftJoin(appliedAllocations, eq(appliedAllocations.allocationId, id))
    .where(and(or(eq(creditId, documentId), eq(debitId, documentId)), isNull(cancelledAt)))
    .orderBy(id)
}
