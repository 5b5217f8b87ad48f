import { getTotalPaise } from '@/features/gst/tax-amounts'
import { MAX_AMOUNT_PAISE, MAX_QUANTITY_MILLI, multiplyByQuantity } from '@/lib/money'
import { RuleError } from '@/lib/rule-error'

import { calculateBillDiscount, type DocumentContent } from './document-content'
import type { DocumentDraft } from './document-draft'
import { MAX_CHARGE_COUNT, MAX_LINE_COUNT } from './document-rules'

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
  if (calculateBillDiscount(draft) > content.billDiscountPaise)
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
