import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { navigateBack } from '@/components/layout/navigation'
import { MenuButton } from '@/components/overlay/menu-button'
import { IconButton } from '@/components/ui/icon-button'
import type { Item } from '@/db/schema'
import { usePermission, useServiceContext } from '@/features/businesses/components/use-workspace'
import { useConfirmedAction } from '@/hooks/use-confirmed-action'
import { useFeedback } from '@/hooks/use-feedback'
import { useTranslate } from '@/i18n/use-translate'

import { deleteItem } from '../item-service'

/** The buttons in the item screen's navy header. */
export function ItemActions({ item }: { item: Item }): ReactNode {
  const t = useTranslate()
  const context = useServiceContext()
  const canEdit = usePermission('edit_items')
  const { showSuccess } = useFeedback()

  const deletion = useConfirmedAction(
    {
      title: t('items.deleteTitle', { name: item.name }),
      message: t('items.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    },
    async () => {
      await deleteItem(context, item.id)
      showSuccess(t('items.deleted'))
      navigateBack()
    },
  )

  return (
    <>
      {canEdit && (
        <IconButton
          icon="create-outline"
          label={t('common.edit')}
          color="onNavigation"
          onPress={() => router.push(`/items/${item.id}/edit`)}
        />
      )}
      <MenuButton
        color="onNavigation"
        title={item.name}
        actions={[
          {
            label: t('items.printLabels'),
            icon: 'pricetags-outline',
            onPress: () => router.push(`/labels?itemId=${item.id}`),
          },
          canEdit && {
            label: t('items.deleteItem'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: deletion.run,
          },
        ]}
      />
    </>
  )
}
