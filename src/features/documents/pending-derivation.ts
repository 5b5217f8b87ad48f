import { and, inArray, or, sql } from 'drizzle-orm'
import { compact } from 'es-toolkit'

import type { Executor } from '@/db/database'
import { documents, pendingDocuments } from '@/db/schema'
import { isOneOf } from '@/db/sql-helpers'
import type { RecordBatch } from '@/features/sync/records'

import { DOCUMENT_STATUS, LEDGER_SIGN } from './document-sql'

const IS_PENDING = sql`${LEDGER_SIGN} = 0 AND ${DOCUMENT_STATUS} IN ('open', 'partlyConverted')`

/** Call before `batch` is written: it returns the sources of the stored and the new versions. */
export async function findSourceIds(
  transaction: Executor,
  batch: RecordBatch<'document'>,
): Promise<string[]> {
  if (batch.ids.length === 0) return []
  const storedDocuments = await transaction
    .select({ sourceDocumentId: documents.sourceDocumentId })
    .from(documents)
    .where(isOneOf(documents.id, batch.ids))
  return compact([...storedDocuments, ...batch.records].map((row) => row.sourceDocumentId))
}

/** Recalculates `documentIds` and the documents made from them, whose status depends on theirs. */
export async function refreshPendingDocuments(
  transaction: Executor,
  documentIds: readonly string[],
): Promise<void> {
  if (documentIds.length === 0) return
  const { id, businessId, sourceDocumentId } = documents
  const isLinked = isOneOf(sourceDocumentId, documentIds)
  const linkedIds = transaction.select({ id }).from(documents).where(isLinked)
  await transaction
    .delete(pendingDocuments)
    .where(or(isOneOf(pendingDocuments.id, documentIds), inArray(pendingDocuments.id, linkedIds)))
  await transaction.insert(pendingDocuments).select(
    transaction
      .select({ id, businessId })
      .from(documents)
      .where(and(or(isOneOf(id, documentIds), isLinked), IS_PENDING)),
  )
}
