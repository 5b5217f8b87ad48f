import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { MenuButton } from '@/components/overlay/menu-button'
import { usePermission } from '@/features/businesses/components/use-workspace'
import { useCanTransfer } from '@/features/stock/components/store-options'
import { useTranslate } from '@/i18n/use-translate'

export function ItemsMenuButton(): ReactNode {
  const t = useTranslate()
  const canManageStock = usePermission('manage_stock')
  const canTransfer = useCanTransfer()
  const canImport = usePermission('edit_items')
  return (
    <MenuButton
      title={t('items.title')}
      actions={[
        canManageStock && {
          label: t('stock.adjust'),
          icon: 'clipboard-outline',
          onPress: () => router.push('/stock/adjust'),
        },
        canTransfer && {
          label: t('stock.transfer'),
          icon: 'swap-horizontal-outline',
          onPress: () => router.push('/stock/transfer'),
        },
        canManageStock && {
          label: t('stock.title'),
          icon: 'time-outline',
          onPress: () => router.push('/stock'),
        },
        {
          label: t('items.printLabels'),
          icon: 'pricetags-outline',
          onPress: () => router.push('/labels'),
        },
        canImport && {
          label: t('items.importItems'),
          icon: 'download-outline',
          onPress: () => router.push('/import?kind=items'),
        },
      ]}
    />
  )
}
