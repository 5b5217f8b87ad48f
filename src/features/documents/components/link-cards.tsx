/** The cards that show a document's conversions and returns. */
import type { ReactNode } from 'react'

import { ListRow } from '@/components/data/list-row'
import { Badge } from '@/components/ui/badge'
import { RowCard } from '@/components/ui/card'
import { IconTile } from '@/components/ui/icon-tile'
import { SectionTitle } from '@/components/ui/section-title'
import { useToday } from '@/features/businesses/components/use-workspace'
import { formatUnitQuantity } from '@/features/items/units'
import { formatRelativeDate } from '@/i18n/date-format'
import { useTranslate } from '@/i18n/use-translate'
import { formatMoneyShort, formatQuantity } from '@/lib/number-format'

import type { PendingLine } from '../document-detail'
import type { DocumentSummary } from '../document-list-repository'
import { DOCUMENT_ICONS, getStatusBadge } from './document-labels'
import { openDocument } from './document-navigation'

export function LinkedDocuments({ links }: { links: readonly DocumentSummary[] }): ReactNode {
  const t = useTranslate()
  const today = useToday()
  return (
    <>
      <SectionTitle title={t('documents.view.linked')} />
      <RowCard>
        {links.map((link) => (
          <ListRow
            key={link.id}
            leading={<IconTile icon={DOCUMENT_ICONS[link.type]} />}
            title={link.number}
            subtitle={`${t(`common.documentType.${link.type}`)} · ${formatRelativeDate(link.date, today)}`}
            value={formatMoneyShort(link.grandTotalPaise)}
            isValueStruck={link.status === 'cancelled'}
            valueDetail={<Badge {...getStatusBadge(link, today)} />}
            onPress={() => openDocument(link.id)}
          />
        ))}
      </RowCard>
    </>
  )
}

export function PendingLines({ lines }: { lines: readonly PendingLine[] }): ReactNode {
  const t = useTranslate()
  return (
    <>
      <SectionTitle title={t('documents.status.pending')} />
      <RowCard>
        {lines.map((line) => (
          <ListRow
            key={line.id}
            title={line.description}
            value={formatUnitQuantity(line.pendingMilli, line.unit)}
            valueDetail={t('documents.view.outOf', {
              quantity: formatQuantity(line.quantityMilli),
            })}
          />
        ))}
      </RowCard>
    </>
  )
}
