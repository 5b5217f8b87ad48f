import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { ListRow } from '@/components/data/list-row'
import { RowCard } from '@/components/ui/card'
import { IconTile } from '@/components/ui/icon-tile'
import { useTranslate } from '@/i18n/use-translate'

import type { Dashboard } from '../dashboard'

export function LowStockCard({ itemCount, firstNames }: Dashboard['lowStock']): ReactNode {
  const t = useTranslate()
  const names = firstNames.join(', ')
  const otherCount = itemCount - firstNames.length
  return (
    <RowCard>
      <ListRow
        hasChevron
        title={t('dashboard.lowStock', { count: itemCount })}
        subtitle={otherCount > 0 ? t('dashboard.namesAndMore', { names, otherCount }) : names}
        leading={
          itemCount > 0 ? (
            <IconTile icon="alert-circle-outline" tone="warning" />
          ) : (
            <IconTile icon="cube-outline" />
          )
        }
        onPress={() => router.navigate('/items?filter=low')}
      />
    </RowCard>
  )
}
