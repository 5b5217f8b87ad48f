import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { ListRow } from '@/components/data/list-row'
import { Row } from '@/components/layout/flex'
import { RowCard } from '@/components/ui/card'
import { IconTile } from '@/components/ui/icon-tile'
import { Text } from '@/components/ui/text'
import { useTranslate } from '@/i18n/use-translate'

import type { Dashboard } from '../dashboard'

export function LowStockCard({ itemCount, firstNames }: Dashboard['lowStock']): ReactNode {
  const t = useTranslate()
  const otherCount = itemCount - firstNames.length
  const subtitle = itemCount > 0 && (
    <Row gap="xs">
      <Text variant="caption" numberOfLines={1}>
        {firstNames.join(', ')}
      </Text>
      {otherCount > 0 && (
        <Text variant="caption" style={{ flexShrink: 0 }}>
          {t('dashboard.andMore', { otherCount })}
        </Text>
      )}
    </Row>
  )
  return (
    <RowCard>
      <ListRow
        hasChevron
        title={t('dashboard.lowStock', { count: itemCount })}
        subtitle={subtitle}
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
