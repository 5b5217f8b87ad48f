import { and, eq, isNull, or, sql } from 'drizzle-orm'

import type { Executor } from '@/db/database'
import {
  allocations,
  appliedAllocations,
  documentLines,
  documents,
  type TradeDocument,
} from '@/db/schema'
import { requireBusinessRecord } from '@/features/businesses/business-record'
import type { ServiceContext } from '@/features/businesses/service-context'
import { loadRecords } from '@/features/sync/record-repository'

import type { LinkKind } from './document-rules'
import { buildRemainingQuantity } from './document-sql'

export interface DocumentAllocation {
  id: string
  amountPaise: number
  appliedPaise: number
}

export function loadDocument(
  context: ServiceContext,
  documentId: string,
  executor: Executor = context.database,
): Promise<TradeDocument> {
  return requireBusinessRecord(executor, context.businessId, 'document', documentId)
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
      amountPaise,
      appliedPaise: sql<number>`coalesce(${appliedAllocations.appliedPaise}, 0)`,
    })
    .from(allocations)
    .leftJoin(appliedAllocations, eq(appliedAllocations.allocationId, id))
    .where(and(or(eq(creditId, documentId), eq(debitId, documentId)), isNull(cancelledAt)))
    .orderBy(id)
}
