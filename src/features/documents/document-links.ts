/** What the conversions and returns of a document forbid, and links that offline edits broke. */
import { sql } from 'drizzle-orm'
import { compact, isEqual, pick, uniq } from 'es-toolkit'

import type { Executor } from '@/db/database'
import type { DocumentHeader, TradeDocument } from '@/db/schema'
import { RuleError } from '@/lib/rule-error'

import type { DocumentContent } from './document-content'
import { toDraftLine } from './document-draft'
import { loadLinkedDocuments } from './document-repository'
import { getLinkKind } from './document-rules'
import { LEDGER_SIGN, PENDING_QUANTITY_MILLI, RETURNABLE_QUANTITY_MILLI } from './document-sql'

export type LinkProblem = 'sourceMissing' | 'sourceCancelled' | 'overConverted' | 'overReturned'

export interface BrokenLink extends Pick<DocumentHeader, 'id' | 'type' | 'number' | 'date'> {
  /** Null when the source is missing. */
  sourceNumber: string | null
  /** Its text is `documents.linkProblem.<problem>`, with `{ number: sourceNumber }`. */
  problem: LinkProblem
}

/** The lines of `documentId` that a live conversion or return refers to. */
export async function listLockedLineIds(executor: Executor, documentId: string): Promise<string[]> {
  const linkedDocuments = await loadLinkedDocuments(executor, documentId)
  return uniq(linkedDocuments.flatMap(listSourceLineIds))
}

/** Refuses `content` when it changes what a live conversion or return took from `stored`. */
export async function requireIntactLinks(
  executor: Executor,
  stored: TradeDocument,
  content: DocumentContent,
): Promise<void> {
  for (const linked of await loadLinkedDocuments(executor, stored.id)) {
    if (!isEqual(selectLockedValues(stored, linked), selectLockedValues(content, linked))) {
      throw new RuleError(`documents.errors.lockedBy.${getLinkKind(linked.type)}`, {
        number: linked.number,
      })
    }
  }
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

function listSourceLineIds(linked: TradeDocument): string[] {
  return compact(linked.lines.map((line) => line.sourceLineId))
}

/** A conversion depends on its source's party and lines. A return also depends on their tax. */
function selectLockedValues(source: DocumentContent, linked: TradeDocument): object {
  const lineIds = new Set(listSourceLineIds(linked))
  const lines = source.lines.filter((line) => lineIds.has(line.id))
  if (getLinkKind(linked.type) === 'conversion') {
    return { partyId: source.partyId, lines: lines.map(toDraftLine) }
  }
  const chargeIds = new Set(linked.charges.map((charge) => charge.id))
  return {
    ...pick(source, ['partyId', 'date', 'isGst', 'placeOfSupply']),
    lines,
    charges: source.charges.filter((charge) => chargeIds.has(charge.id)),
  }
}
