import { compact } from 'es-toolkit'
import type { ReactNode } from 'react'

import { ListRow, type ListRowProps } from '@/components/data/list-row'
import type { ChangeSummary } from '@/db/schema'
import { formatDateTime } from '@/i18n/date-format'
import type { Translate } from '@/i18n/translate'
import { useTranslate } from '@/i18n/use-translate'
import { formatMoney } from '@/lib/number-format'

import type { ChangeHeader } from '../outbox-repository'

interface ChangeRowProps extends Pick<ListRowProps, 'valueDetail' | 'onPress'> {
  change: ChangeHeader
}

function getTypeLabel(t: Translate, { recordType, documentType }: ChangeSummary): string {
  return t(documentType ? `common.documentType.${documentType}` : `sync.recordType.${recordType}`)
}

export function getChangeTitle(t: Translate, summary: ChangeSummary): string {
  const subject = summary.name ?? getTypeLabel(t, summary)
  const otherCount = summary.recordCount - 1
  return otherCount > 0 ? t('sync.recordCount', { subject, count: otherCount }) : subject
}

export function ChangeRow({ change: { summary, timestamp }, ...props }: ChangeRowProps): ReactNode {
  const t = useTranslate()
  const details = compact([
    summary.name && getTypeLabel(t, summary),
    summary.action !== 'created' && t(`sync.action.${summary.action}`),
    formatDateTime(timestamp, 'd MMM, h:mm a'),
  ])
  return (
    <ListRow
      title={getChangeTitle(t, summary)}
      subtitle={details.join(' · ')}
      value={summary.amountPaise === null ? undefined : formatMoney(summary.amountPaise)}
      {...props}
    />
  )
}
