/** What the conversions and returns of a document forbid. */
import { compact, isEqual, pick, uniq } from 'es-toolkit'

import type { Executor } from '@/db/database'
import type { TradeDocument } from '@/db/schema'
import { RuleError } from '@/lib/rule-error'

import type { DocumentContent } from './document-content'
import { toDraftLine } from './document-draft'
import { loadLinkedDocuments } from './document-repository'
import { getLinkKind } from './document-rules'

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
