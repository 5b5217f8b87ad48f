import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { DetailRow } from '@/components/data/detail-row'
import { ListRow } from '@/components/data/list-row'
import { QueryView } from '@/components/data/query-view'
import { Footer } from '@/components/layout/footer'
import { Screen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { Button } from '@/components/ui/button'
import { Card, RowCard } from '@/components/ui/card'
import { Notice } from '@/components/ui/notice'
import { SectionTitle } from '@/components/ui/section-title'
import { useServiceContext } from '@/features/businesses/components/use-workspace'
import { hasStoreAccess } from '@/features/businesses/permissions'
import { ItemThumbnail } from '@/features/items/components/item-row'
import { TransferSlipButtons } from '@/features/printing/components/record-buttons'
import { useConfirmedAction } from '@/hooks/use-confirmed-action'
import { useFeedback } from '@/hooks/use-feedback'
import { useLocalQuery } from '@/hooks/use-local-query'
import { formatDateTime, formatDate } from '@/i18n/date-format'
import { useTranslate } from '@/i18n/use-translate'

import { isItemOpeningEntry } from '../opening-stock'
import { loadStockEntryDetail, type StockEntryDetail } from '../stock-entry-repository'
import { cancelStockEntry } from '../stock-service'
import { formatTransferNumber } from '../transfer-number'
import { formatLineQuantity } from './stock-entry-format'

export function StockEntryScreen({ entryId }: { entryId: string }): ReactNode {
  const t = useTranslate()
  const query = useLocalQuery(['stockEntry', entryId], (context) =>
    loadStockEntryDetail(context, entryId),
  )
  return (
    <QueryView query={query} screenTitle={t('stock.stock')}>
      {(entry) => <StockEntryView entry={entry} />}
    </QueryView>
  )
}

function StockEntryView({ entry }: { entry: StockEntryDetail }): ReactNode {
  const t = useTranslate()
  const context = useServiceContext()
  const { showSuccess } = useFeedback()
  const { id, type, cancelledAt, destinationStoreName } = entry
  const isTransfer = type === 'transfer'
  const openingItem = entry.lines.find(({ item }) => isItemOpeningEntry(entry, item.id))?.item
  const canCancel =
    !openingItem && cancelledAt === null && hasStoreAccess(context.membership, entry.storeId)

  const cancellation = useConfirmedAction(
    {
      title: t('stock.cancelTitle'),
      message: t('stock.cancelMessage'),
      confirmLabel: t('stock.cancelEntry'),
      cancelLabel: t('stock.keepEntry'),
      isDestructive: true,
    },
    async () => {
      await cancelStockEntry(context, id)
      showSuccess(t('stock.entryCancelled'))
    },
  )

  return (
    <Screen title={t(`stock.entryType.${type}`)} subtitle={isTransfer && formatTransferNumber(id)}>
      <ScrollContent>
        {cancelledAt !== null && (
          <Notice
            tone="neutral"
            icon="close-circle-outline"
            message={t('stock.cancelledOn', { date: formatDateTime(cancelledAt) })}
          />
        )}
        <Card>
          <DetailRow label={t('common.date')} value={formatDate(entry.date)} />
          <DetailRow label={t(isTransfer ? 'stock.from' : 'stock.store')} value={entry.storeName} />
          {destinationStoreName !== null && (
            <DetailRow label={t('stock.to')} value={destinationStoreName} />
          )}
          {entry.note !== null && <DetailRow label={t('stock.note')} value={entry.note} />}
        </Card>
        <SectionTitle title={t('items.title')} />
        <RowCard>
          {entry.lines.map(({ id: lineId, item, quantityMilli }) => (
            <ListRow
              key={lineId}
              title={item.name}
              leading={<ItemThumbnail item={item} />}
              value={formatLineQuantity(type, quantityMilli, item.unit)}
              isValueStruck={cancelledAt !== null}
              onPress={() => router.push(`/items/${item.id}`)}
            />
          ))}
        </RowCard>
        {openingItem && (
          <Button
            variant="secondary"
            label={t('items.editItem')}
            onPress={() => router.push(`/items/${openingItem.id}/edit`)}
          />
        )}
        {canCancel && (
          <Button variant="destructive" label={t('stock.cancelEntry')} onPress={cancellation.run} />
        )}
      </ScrollContent>
      {isTransfer && cancelledAt === null && (
        <Footer>
          <TransferSlipButtons entryId={id} />
        </Footer>
      )}
    </Screen>
  )
}
