import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { Button } from '@/components/ui/button'
import { useTranslate } from '@/i18n/use-translate'

import { useCanTransfer } from './store-options'

/** For a `Footer`. */
export function StockButtons({ itemId }: { itemId?: string }): ReactNode {
  const t = useTranslate()
  const canTransfer = useCanTransfer()
  const search = itemId ? `?itemId=${itemId}` : ''
  return (
    <>
      {canTransfer && (
        <Button
          grow={1}
          variant="secondary"
          label={t('stock.transfer')}
          onPress={() => router.push(`/stock/transfer${search}`)}
        />
      )}
      <Button
        grow={1}
        label={t('stock.adjust')}
        onPress={() => router.push(`/stock/adjust${search}`)}
      />
    </>
  )
}
