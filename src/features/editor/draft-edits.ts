/** Edits of a draft. Each returns a new value and keeps the identity of the untouched lines. */
import type { Business, DocumentType, Party } from '@/db/schema'
import {
  setDraftParty,
  type DocumentDraft,
  type DraftCharge,
  type DraftLine,
} from '@/features/documents/document-draft'
import { DOCUMENT_RULES, MAX_LINE_COUNT } from '@/features/documents/document-rules'
import { findSourceLine, type DraftSource } from '@/features/documents/draft-source'
import { DEFAULT_ITEM_FIELDS } from '@/features/items/item-service'
import { addDaysToDate, countDaysBetween, type BusinessDate } from '@/lib/dates'
import { MAX_QUANTITY_MILLI, MILLI_PER_UNIT } from '@/lib/money'
import { RuleError } from '@/lib/rule-error'

export interface LineLimits {
  source: DraftSource | null
  /** The lines that a conversion or return of this document refers to. */
  lockedLineIds: readonly string[]
}

/** Replaces the entry that has `entry`'s id, or appends `entry`. */
export function upsertEntry<Entry extends { id: string }>(
  entries: readonly Entry[],
  entry: Entry,
): Entry[] {
  if (!entries.some(({ id }) => id === entry.id)) return [...entries, entry]
  return entries.map((existing) => (existing.id === entry.id ? entry : existing))
}

export function removeLine(draft: DocumentDraft, lineId: string): DocumentDraft {
  return { ...draft, lines: draft.lines.filter((line) => line.id !== lineId) }
}

export function getQuantityLimit(line: DraftLine, source: DraftSource | null): number {
  return findSourceLine(source, line)?.limitMilli ?? MAX_QUANTITY_MILLI
}

/** Adds or subtracts one unit, within the line's limit. A line with nothing left is removed. */
export function stepQuantity(
  draft: DocumentDraft,
  lineId: string,
  direction: 1 | -1,
  source: DraftSource | null,
): DocumentDraft {
  const lines = draft.lines.flatMap((line) => {
    if (line.id !== lineId) return [line]
    const quantityMilli = Math.min(
      line.quantityMilli + direction * MILLI_PER_UNIT,
      getQuantityLimit(line, source),
    )
    return quantityMilli > 0 ? [{ ...line, quantityMilli }] : []
  })
  return { ...draft, lines }
}

/** Appends `itemLine`, or adds one unit to a line of the same item that has room for it. */
export function addItemLine(
  draft: DocumentDraft,
  itemLine: DraftLine,
  { source, lockedLineIds }: LineLimits,
): DocumentDraft {
  const existing = draft.lines.find(
    (line) =>
      line.itemId === itemLine.itemId &&
      !lockedLineIds.includes(line.id) &&
      line.quantityMilli + MILLI_PER_UNIT <= getQuantityLimit(line, source),
  )
  return existing ? stepQuantity(draft, existing.id, 1, source) : upsertLine(draft, itemLine)
}

export function upsertLine(draft: DocumentDraft, line: DraftLine): DocumentDraft {
  const lines = upsertEntry(draft.lines, line)
  if (lines.length > MAX_LINE_COUNT)
    throw new RuleError('documents.errors.tooManyLines', { limit: MAX_LINE_COUNT })
  return { ...draft, lines }
}

/** A line for something that is not in the catalogue. It moves no stock. */
export function createFreeTextLine(id: string, description: string): DraftLine {
  const { hsnSac, unit, isService, priceIncludesTax, taxRateBps, zeroRateType } =
    DEFAULT_ITEM_FIELDS
  return {
    id,
    description,
    itemId: null,
    sourceLineId: null,
    quantityMilli: MILLI_PER_UNIT,
    ratePaise: 0,
    discountBps: 0,
    hsnSac,
    unit,
    isService,
    priceIncludesTax,
    taxRateBps,
    zeroRateType,
  }
}

/** A charge follows the highest rate on the bill (CGST Act, section 8). */
export function createCharge(id: string, lines: readonly DraftLine[]): DraftCharge {
  const taxRateBps = Math.max(0, ...lines.map((line) => line.taxRateBps))
  return { id, label: '', amountPaise: 0, taxRateBps }
}

/** The due date that keeps the credit period when the date becomes `newDate`. */
export function shiftDueDate(
  { date, dueDate }: Pick<DocumentDraft, 'date' | 'dueDate'>,
  newDate: BusinessDate,
): BusinessDate | null {
  return dueDate && addDaysToDate(dueDate, countDaysBetween(date, newDate))
}

/** Moves a draft that had the default date on `previousDay` to `today`. A chosen date stays. */
export function advanceDraftDate(
  draft: DocumentDraft,
  previousDay: BusinessDate,
  today: BusinessDate,
): DocumentDraft {
  if (draft.date !== previousDay) return draft
  return { ...draft, date: today, dueDate: shiftDueDate(draft, today) }
}

/** Moves a place of supply that defaulted to `previousStateCode`, the business's, to `stateCode`. */
export function updateDefaultPlaceOfSupply(
  draft: DocumentDraft,
  previousStateCode: string,
  stateCode: string,
): DocumentDraft {
  const isPartyState =
    DOCUMENT_RULES[draft.type].ledgerType === 'sales' && draft.partyStateCode !== null
  if (isPartyState || draft.placeOfSupply !== previousStateCode) return draft
  return { ...draft, placeOfSupply: stateCode }
}

/** A supplier without a GSTIN cannot charge GST, so choosing one also switches GST off. */
export function changeDraftParty(
  draft: DocumentDraft,
  party: Party | null,
  business: Business,
): DocumentDraft {
  const updated = setDraftParty(draft, party, business)
  if (DOCUMENT_RULES[draft.type].ledgerType === 'sales' || party === null) return updated
  return { ...updated, isGst: party.gstin !== null }
}

/** Changes to another type of the same ledger, and clears the fields that `type` lacks. */
export function changeDraftType(draft: DocumentDraft, type: DocumentType): DocumentDraft {
  const { ledgerRole } = DOCUMENT_RULES[type]
  return {
    ...draft,
    type,
    ...(ledgerRole !== 'debit' && {
      dueDate: null,
      supplierBillNumber: null,
      supplierBillDate: null,
    }),
    ...(ledgerRole !== 'credit' && { originalNumber: null, originalDate: null }),
  }
}
