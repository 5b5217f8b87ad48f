import type { ReactNode } from 'react'

import { SummaryStrip, type Figure } from '@/components/data/summary-strip'
import { useLocalQuery } from '@/hooks/use-local-query'
import { useTranslate } from '@/i18n/use-translate'
import { formatCount, formatMoneyShort } from '@/lib/number-format'

import { hasBalances, type DocumentFilter } from '../document-filter'
import { getDocumentTotals } from '../document-list-repository'
import { getLinkKind } from '../document-rules'

export function BillTotals({ filter }: { filter: DocumentFilter }): ReactNode {
  const t = useTranslate()
  const { data: totals } = useLocalQuery(['documentTotals', filter], (context) =>
    getDocumentTotals(context, filter),
  )
  if (totals === undefined) return null

  const total: Figure = { label: t('common.total'), value: formatMoneyShort(totals.totalPaise) }
  const count: Figure = {
    label: t('documents.list.count'),
    value: formatCount(totals.documentCount),
  }
  const balance = formatMoneyShort(totals.balancePaise)
  if (!hasBalances(filter)) return <SummaryStrip figures={[total, count]} />
  if (filter.type && getLinkKind(filter.type) === 'return') {
    return (
      <SummaryStrip
        figures={[total, { label: t('documents.list.unused'), value: balance }, count]}
      />
    )
  }
  return (
    <SummaryStrip
      figures={[
        { ...total, label: t(`documents.ledger.${filter.ledgerType}.title`) },
        { label: t('documents.status.unpaid'), value: balance },
        {
          label: t('documents.status.overdue'),
          value: formatMoneyShort(totals.overduePaise),
          color: totals.overduePaise > 0 ? 'destructive' : undefined,
        },
      ]}
    />
  )
}
