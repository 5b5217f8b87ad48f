import { compact } from 'es-toolkit'
import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { ListRow } from '@/components/data/list-row'
import { Badge } from '@/components/ui/badge'
import { IconTile } from '@/components/ui/icon-tile'
import type { DocumentType, StockEntryType } from '@/db/schema'
import { usePermission, useToday } from '@/features/businesses/components/use-workspace'
import { formatQuantityChange } from '@/features/items/units'
import { formatRelativeDate } from '@/i18n/date-format'
import { useTranslate } from '@/i18n/use-translate'
import { formatQuantity } from '@/lib/number-format'

import type { StockLedgerRow } from '../stock-ledger-repository'

export function StockMovementRow({ row, unit }: { row: StockLedgerRow; unit: string }): ReactNode {
  const t = useTranslate()
  const today = useToday()
  const isDocument = row.sourceRecordType === 'document'
  const canOpen = usePermission('manage_stock') || isDocument
  const href = isDocument ? `/documents/${row.sourceId}` : `/stock/${row.sourceId}`
  const isCancelled = row.status === 'cancelled'
  const typeLabel = isDocument
    ? t(`common.documentType.${row.sourceType as DocumentType}`)
    : t(`stock.entryType.${row.sourceType as StockEntryType}`)
  const sourceName = row.documentNumber ?? typeLabel
  const [title, detail] =
    row.status === 'reversal'
      ? [t('stock.reversal'), sourceName]
      : [sourceName, row.description ?? (isDocument ? typeLabel : null)]

  return (
    <ListRow
      title={title}
      subtitle={compact([formatRelativeDate(row.date, today), detail]).join(' · ')}
      leading={<MovementIcon row={row} />}
      value={formatQuantityChange(row.quantityMilli, unit)}
      valueColor={row.quantityMilli > 0 ? 'inflow' : undefined}
      isValueStruck={isCancelled}
      valueDetail={
        isCancelled ? (
          <Badge label={t('stock.cancelled')} tone="neutral" />
        ) : (
          t('stock.balance', { quantity: formatQuantity(row.balanceQuantityMilli) })
        )
      }
      onPress={canOpen ? () => router.push(href) : undefined}
    />
  )
}

function MovementIcon({ row }: { row: StockLedgerRow }): ReactNode {
  if (row.status === 'reversal') return <IconTile icon="arrow-undo-outline" tone="neutral" />
  if (row.status === 'cancelled') return <IconTile icon="close" tone="neutral" />
  if (row.quantityMilli > 0) return <IconTile icon="arrow-down" tone="inflow" />
  return <IconTile icon="arrow-up" tone="outflow" />
}
