/** What a conversion or return can still take from its source document. */
import { sumBy } from 'es-toolkit'

import type { Executor } from '@/db/database'
import type { DocumentCharge, DocumentLine, TradeDocument } from '@/db/schema'
import type { LineTotals } from '@/features/gst/document-totals'
import { getTotalPaise, type TaxAmounts } from '@/features/gst/tax-amounts'
import { findRecord } from '@/features/sync/record-repository'

import type { DocumentDraft, DraftLine } from './document-draft'
import { loadLinkedDocuments, loadRemainingQuantities } from './document-repository'
import { getLinkKind, type LinkKind } from './document-rules'

export interface SourceLine {
  original: DocumentLine
  /** The largest quantity that the draft can take. */
  limitMilli: number
  remainingAmounts: LineTotals
}

/** Every limit and remaining amount leaves out the draft's own saved version. */
export interface DraftSource {
  kind: LinkKind
  document: TradeDocument
  /** Keyed by the id of the source's line, which is a draft line's `sourceLineId`. */
  lines: Record<string, SourceLine>
  /** A linked document's charge has the id of the source's charge that it takes from. */
  remainingCharges: DocumentCharge[]
  remainingDiscountPaise: number
  /** Taxable value plus tax, before round-off. */
  remainingTotalPaise: number
  remainingGrandTotalPaise: number
}

/** Returns null for a draft that stands alone, or whose source is not on this phone. */
export async function loadDraftSource(
  executor: Executor,
  draft: Pick<DocumentDraft, 'id' | 'type' | 'sourceDocumentId'>,
): Promise<DraftSource | null> {
  if (draft.sourceDocumentId === null) return null
  const document = await findRecord(executor, 'document', draft.sourceDocumentId)
  if (document === null) return null

  const kind = getLinkKind(draft.type)
  const siblings = (await loadLinkedDocuments(executor, document.id)).filter(
    (linked) => linked.id !== draft.id && getLinkKind(linked.type) === kind,
  )
  const quantities = await loadRemainingQuantities(executor, document.id, kind, draft.id)
  return buildDraftSource(kind, document, siblings, quantities)
}

/** `siblings` have already taken from `document`; `quantities` is what remains, by line id. */
export function buildDraftSource(
  kind: LinkKind,
  document: TradeDocument,
  siblings: readonly TradeDocument[],
  quantities: ReadonlyMap<string, number>,
): DraftSource {
  const siblingLines = siblings.flatMap((sibling) => sibling.lines)
  const siblingCharges = siblings.flatMap((sibling) => sibling.charges)

  const lines = document.lines.map((original): SourceLine => {
    const takenLines = siblingLines.filter((line) => line.sourceLineId === original.id)
    return {
      original,
      limitMilli: Math.max(0, quantities.get(original.id) ?? 0),
      remainingAmounts: {
        ...subtractTaxAmounts(original, takenLines),
        lineDiscountPaise: subtractParts(original, takenLines, (line) => line.lineDiscountPaise),
        billDiscountPaise: subtractParts(original, takenLines, (line) => line.billDiscountPaise),
      },
    }
  })
  const charges = document.charges.map((original) => {
    const takenCharges = siblingCharges.filter((charge) => charge.id === original.id)
    return { ...original, ...subtractTaxAmounts(original, takenCharges) }
  })
  return {
    kind,
    document,
    lines: Object.fromEntries(lines.map((line) => [line.original.id, line])),
    remainingCharges: charges.filter((charge) => charge.taxablePaise > 0),
    remainingDiscountPaise: subtractParts(document, siblings, (part) => part.billDiscountPaise),
    remainingTotalPaise: subtractParts(document, siblings, getTotalPaise),
    remainingGrandTotalPaise: subtractParts(document, siblings, (part) => part.grandTotalPaise),
  }
}

/** Returns null for a line that was added by hand. */
export function findSourceLine(
  source: DraftSource | null,
  line: Pick<DraftLine, 'sourceLineId'>,
): SourceLine | null {
  return line.sourceLineId === null ? null : (source?.lines[line.sourceLineId] ?? null)
}

/** Never negative, although two offline phones can take more than `whole`. */
function subtractParts<Part>(
  whole: Part,
  parts: readonly Part[],
  getAmount: (part: Part) => number,
): number {
  return Math.max(0, getAmount(whole) - sumBy(parts, getAmount))
}

function subtractTaxAmounts(whole: TaxAmounts, parts: readonly TaxAmounts[]): TaxAmounts {
  return {
    taxablePaise: subtractParts(whole, parts, (part) => part.taxablePaise),
    cgstPaise: subtractParts(whole, parts, (part) => part.cgstPaise),
    sgstPaise: subtractParts(whole, parts, (part) => part.sgstPaise),
    igstPaise: subtractParts(whole, parts, (part) => part.igstPaise),
  }
}
