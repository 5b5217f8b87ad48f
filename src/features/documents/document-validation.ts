import { intersectionBy, sumBy } from 'es-toolkit'

import type { DocumentType } from '@/db/schema'
import { getTotalPaise } from '@/features/gst/tax-amounts'
import { formatDate } from '@/i18n/date-format'
import { MAX_AMOUNT_PAISE, MAX_QUANTITY_MILLI, multiplyByQuantity } from '@/lib/money'
import { formatMoneyShort, formatQuantity } from '@/lib/number-format'
import { RuleError } from '@/lib/rule-error'

import { calculateBillDiscount, type DocumentContent } from './document-content'
import { type DocumentDraft, isReturnFromBill } from './document-draft'
import { canLinkTypes, MAX_CHARGE_COUNT, MAX_LINE_COUNT } from './document-rules'
import { findSourceLine, type DraftSource } from './draft-source'

/** Refuses on the phone what the server would reject after the bill is printed. */
export function requireValidContent(draft: DocumentDraft, content: DocumentContent): void {
  const { lines, charges } = content
  if (lines.length === 0) throw new RuleError('documents.errors.noLines')
  if (lines.length > MAX_LINE_COUNT)
    throw new RuleError('documents.errors.tooManyLines', { limit: MAX_LINE_COUNT })
  if (charges.length > MAX_CHARGE_COUNT)
    throw new RuleError('documents.errors.tooManyCharges', { limit: MAX_CHARGE_COUNT })
  if (lines.some((line) => line.quantityMilli <= 0))
    throw new RuleError('documents.errors.zeroQuantity')
  if (lines.some((line) => line.quantityMilli > MAX_QUANTITY_MILLI))
    throw new RuleError('validation.quantity.tooLarge')
  // A return from a bill takes that bill's discount and ignores the draft's.
  if (!isReturnFromBill(draft) && calculateBillDiscount(draft) > content.billDiscountPaise)
    throw new RuleError('documents.errors.discountTooLarge')
  if (content.grandTotalPaise < 0) throw new RuleError('documents.errors.negativeTotal')

  const grossAmounts = lines.map((line) => multiplyByQuantity(line.ratePaise, line.quantityMilli))
  const amounts = [
    ...grossAmounts,
    content.billDiscountPaise,
    getTotalPaise(content),
    content.grandTotalPaise,
  ]
  if (amounts.some((amountPaise) => amountPaise > MAX_AMOUNT_PAISE))
    throw new RuleError('validation.amount.tooLarge')
}

export function requireUsableSource(
  source: DraftSource | null,
  businessId: string,
  type: DocumentType,
): asserts source is DraftSource {
  if (source?.document.businessId !== businessId) throw new RuleError('errors.notFound')
  const { type: sourceType, number, cancelledAt } = source.document
  if (!canLinkTypes(sourceType, type))
    throw new RuleError('documents.errors.cannotLink', { number })
  if (cancelledAt !== null) throw new RuleError('documents.linkProblem.sourceCancelled', { number })
}

/** Refuses a conversion or return that takes more than its source has left. */
export function requireValidLink(
  content: DocumentContent,
  source: DraftSource | null,
  businessId: string,
): void {
  if (content.sourceDocumentId === null) return
  requireUsableSource(source, businessId, content.type)
  const { number, partyId } = source.document
  const canChooseParty = source.kind === 'conversion' && partyId === null
  if (!canChooseParty && content.partyId !== partyId)
    throw new RuleError('documents.errors.partyDiffers', { number })

  for (const line of content.lines) {
    if (source.kind === 'conversion' && line.sourceLineId === null) continue
    const values = { number, item: line.description }
    const sourceLine = findSourceLine(source, line)
    if (sourceLine?.original.itemId !== line.itemId)
      throw new RuleError('documents.errors.lineNotInSource', values)
    const takenLines = content.lines.filter((other) => other.sourceLineId === line.sourceLineId)
    if (sumBy(takenLines, (taken) => taken.quantityMilli) > sourceLine.limitMilli) {
      const quantity = formatQuantity(sourceLine.limitMilli)
      throw new RuleError('documents.errors.quantityExceeded', { ...values, quantity })
    }
    const limitPaise = getTotalPaise(sourceLine.remainingAmounts)
    if (source.kind === 'return' && sumBy(takenLines, getTotalPaise) > limitPaise) {
      const amount = formatMoneyShort(limitPaise)
      throw new RuleError('documents.errors.lineAmountExceeded', { ...values, amount })
    }
  }
  if (source.kind === 'return') requireReturnWithinBill(content, source)
}

function requireReturnWithinBill(content: DocumentContent, source: DraftSource): void {
  const { number, date } = source.document
  if (content.date < date)
    throw new RuleError('documents.errors.dateBeforeSource', { number, date: formatDate(date) })
  if (getTotalPaise(content) > source.remainingTotalPaise) {
    const amount = formatMoneyShort(source.remainingGrandTotalPaise)
    throw new RuleError('documents.errors.amountExceeded', { number, amount })
  }
  for (const charge of intersectionBy(content.charges, source.document.charges, ({ id }) => id)) {
    const limitPaise = source.remainingCharges.find(({ id }) => id === charge.id)?.taxablePaise ?? 0
    if (charge.taxablePaise > limitPaise) {
      const values = { number, item: charge.label, amount: formatMoneyShort(limitPaise) }
      throw new RuleError('documents.errors.lineAmountExceeded', values)
    }
  }
}
