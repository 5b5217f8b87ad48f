import type { ReactNode } from 'react'

import { SummaryStrip, type Figure } from '@/components/data/summary-strip'
import { useLocalQuery } from '@/hooks/use-local-query'
import { useTranslate } from '@/i18n/use-translate'
import { formatCount, formatMoneyShort } from '@/lib/number-format'

import { hasBalances, type DocumentFilter } from '../document-filter'
import { getDocumentTotals } from '../document-list-repository'
import { getLinkKind } from '../document-rules'

/** Keeps the strip's height while the totals load, so that the rows below it do not move. */
const PENDING_VALUE = '–'

function formatTotal(amountPaise: number | undefined): string {
  return amountPaise === undefined ? PENDING_VALUE : formatMoneyShort(amountPaise)
}

export function BillTotals({ filter }: { filter: DocumentFilter }): ReactNode {
  const t = useTranslate()
  const { data: totals } = useLocalQuery(['documentTotals', filter], (context) =>
    getDocumentTotals(context, filter),
  )

  const total: Figure = { label: t('common.total'), value: formatTotal(totals?.totalPaise) }
  const count: Figure = {
    label: t('documents.list.count'),
    value: totals ? formatCount(totals.documentCount) : PENDING_VALUE,
  }
  const balance = formatTotal(totals?.balancePaise)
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
          value: formatTotal(totals?.overduePaise),
          color: totals?.overduePaise ? 'destructive' : undefined,
        },
      ]}
    />
  )
}
