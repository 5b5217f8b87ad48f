import { compact, isEqual } from 'es-toolkit'

import type { DraftLine } from '@/features/documents/document-draft'
import { formatUnitPrice } from '@/features/items/item-format'
import { translate } from '@/i18n/translate'
import { formatPercent } from '@/lib/number-format'

import type { LastRate } from './suggestion-repository'

/** `₹620 · 10% off · incl. 5%` */
export function formatLinePrice(line: DraftLine, showsTax: boolean): string {
  const taxKey = line.priceIncludesTax ? 'editor.line.taxIncluded' : 'editor.line.taxAdded'
  return compact([
    formatUnitPrice(line.ratePaise, line.unit),
    line.discountBps > 0 &&
      translate('editor.line.discount', { rate: formatPercent(line.discountBps) }),
    showsTax && line.taxRateBps > 0 && translate(taxKey, { rate: formatPercent(line.taxRateBps) }),
  ]).join(' · ')
}

/** `Last rate ₹600`, or null when `line` already has those terms. */
export function formatLastRate(line: DraftLine, lastRate: LastRate | undefined): string | null {
  const lastLine = { ...line, ...lastRate }
  if (isEqual(lastLine, line)) return null
  const price = formatLinePrice(lastLine, lastLine.priceIncludesTax !== line.priceIncludesTax)
  return translate('editor.line.lastRate', { price })
}
