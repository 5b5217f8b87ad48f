/** Links between documents that offline edits on two phones broke. */
import { sql } from 'drizzle-orm'

import type { Executor } from '@/db/database'
import type { DocumentHeader } from '@/db/schema'

import { LEDGER_SIGN, PENDING_QUANTITY_MILLI, RETURNABLE_QUANTITY_MILLI } from './document-sql'

export type LinkProblem = 'sourceMissing' | 'sourceCancelled' | 'overConverted' | 'overReturned'

export interface BrokenLink extends Pick<DocumentHeader, 'id' | 'type' | 'number' | 'date'> {
  /** Null when the source is missing. */
  sourceNumber: string | null
  /** Its text is `documents.linkProblem.<problem>`, with `{ number: sourceNumber }`. */
  problem: LinkProblem
}

/** Live documents whose source is cancelled, missing or exceeded, newest first. */
export function listBrokenLinks(executor: Executor, businessId: string): Promise<BrokenLink[]> {
  // In the outer query, `documents` and `document_lines` are the source and its lines.
  return executor.selectRows<BrokenLink>(sql`
    WITH target AS MATERIALIZED (
      SELECT id, type, number, date, source_document_id, ${LEDGER_SIGN} < 0 AS is_return
      FROM documents INDEXED BY documents_by_source
      WHERE source_document_id IS NOT NULL AND business_id = ${businessId} AND cancelled_at IS NULL)
    SELECT target.id, target.type, target.number, target.date, documents.number AS sourceNumber,
      CASE
        WHEN documents.id IS NULL THEN 'sourceMissing'
        WHEN documents.cancelled_at IS NOT NULL THEN 'sourceCancelled'
        WHEN target.is_return THEN 'overReturned'
        ELSE 'overConverted' END AS problem
    FROM target
    LEFT JOIN documents ON documents.id = target.source_document_id
    WHERE documents.id IS NULL OR documents.cancelled_at IS NOT NULL OR EXISTS (
      SELECT 1 FROM document_lines target_line
      LEFT JOIN document_lines ON document_lines.document_id = documents.id
        AND document_lines.id = target_line.source_line_id
      WHERE target_line.document_id = target.id AND target_line.source_line_id IS NOT NULL
        AND (document_lines.id IS NULL
          OR iif(target.is_return, ${RETURNABLE_QUANTITY_MILLI}, ${PENDING_QUANTITY_MILLI}) < 0))
    ORDER BY target.date DESC, target.id DESC`)
}
