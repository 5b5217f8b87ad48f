import type { BadgeProps } from '@/components/ui/badge'
import type { IconName } from '@/components/ui/icon'
import type { DocumentType, LedgerType } from '@/db/schema'
import { translate } from '@/i18n/translate'
import { countDaysBetween, type BusinessDate } from '@/lib/dates'
import { formatMoneyShort } from '@/lib/number-format'

import type { DocumentSummary } from '../document-list-repository'
import { DOCUMENT_RULES } from '../document-rules'

export const DOCUMENT_ICONS: Record<DocumentType, IconName> = {
  invoice: 'receipt-outline',
  quotation: 'pricetags-outline',
  estimate: 'calculator-outline',
  proforma: 'document-text-outline',
  sales_order: 'clipboard-outline',
  delivery_challan: 'cube-outline',
  credit_note: 'reader-outline',
  sales_return: 'return-down-back-outline',
  purchase_bill: 'cart-outline',
  purchase_order: 'clipboard-outline',
  purchase_return: 'return-down-back-outline',
  debit_note: 'reader-outline',
}

export function getNoPartyLabel(ledgerType: LedgerType): string {
  return translate(ledgerType === 'sales' ? 'common.walkIn' : 'payments.cashPurchase')
}

export function getPartyLabel({ partyName, type }: DocumentSummary): string {
  return partyName ?? getNoPartyLabel(DOCUMENT_RULES[type].ledgerType)
}

export function getStatusBadge(summary: DocumentSummary, today: BusinessDate): BadgeProps {
  const { status } = summary
  const { ledgerRole } = DOCUMENT_RULES[summary.type]
  if (status === 'cancelled')
    return { label: translate('documents.status.cancelled'), tone: 'neutral' }
  if (ledgerRole === 'debit') return getBillBadge(summary, today)
  if (ledgerRole === 'credit') return getReturnBadge(summary)
  if (status === 'converted')
    return { label: translate('documents.status.converted'), tone: 'inflow' }
  if (status === 'partlyConverted')
    return { label: translate('documents.badge.partlyConverted'), tone: 'warning' }
  return { label: translate('documents.badge.open'), tone: 'neutral' }
}

function getBillBadge(summary: DocumentSummary, today: BusinessDate): BadgeProps {
  const isReturned = summary.returnedPaise > 0 && summary.returnedPaise >= summary.grandTotalPaise
  if (summary.status === 'paid' && isReturned)
    return { label: translate('documents.badge.returned'), tone: 'neutral' }
  if (summary.status === 'paid')
    return { label: translate('documents.status.paid'), tone: 'inflow' }
  const dueDate = summary.dueDate ?? summary.date
  if (summary.status === 'partial' && dueDate >= today) {
    const amount = formatMoneyShort(summary.balancePaise)
    return { label: translate('documents.badge.left', { amount }), tone: 'warning' }
  }
  return getDueBadge(dueDate, today)
}

export function getDueBadge(dueDate: BusinessDate, today: BusinessDate): BadgeProps {
  const daysUntilDue = countDaysBetween(today, dueDate)
  const count = Math.abs(daysUntilDue)
  if (daysUntilDue < 0)
    return { label: translate('documents.badge.overdue', { count }), tone: 'destructive' }
  const labelKey = daysUntilDue === 0 ? 'documents.badge.dueToday' : 'documents.badge.dueIn'
  return { label: translate(labelKey, { count }), tone: 'outflow' }
}

function getReturnBadge({ balancePaise }: DocumentSummary): BadgeProps {
  if (balancePaise === 0) return { label: translate('documents.badge.settled'), tone: 'inflow' }
  const amount = formatMoneyShort(balancePaise)
  return { label: translate('documents.badge.unused', { amount }), tone: 'outflow' }
}
