import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'

import { ListRow } from '@/components/data/list-row'
import { Footer } from '@/components/layout/footer'
import { Screen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { MenuSheet } from '@/components/overlay/menu-sheet'
import { Badge } from '@/components/ui/badge'
import { Button } from '@/components/ui/button'
import { RowCard } from '@/components/ui/card'
import { IconTile } from '@/components/ui/icon-tile'
import type { Store } from '@/db/schema'
import { useAction } from '@/hooks/use-action'
import { useFeedback } from '@/hooks/use-feedback'
import { useTranslate } from '@/i18n/use-translate'

import { deleteStore, updateStore } from '../store-service'
import { DeletionSheet } from './deletion-sheet'
import { useServiceContext, useWorkspace } from './use-workspace'

export function StoresScreen(): ReactNode {
  const t = useTranslate()
  const context = useServiceContext()
  const { business, stores } = useWorkspace()
  const { showSuccess } = useFeedback()
  const [selectedStore, setSelectedStore] = useState<Store | null>(null)
  const [storeToDelete, setStoreToDelete] = useState<Store | null>(null)

  return (
    <Screen title={t('shell.links.stores')} subtitle={business.name}>
      <ScrollContent>
        <RowCard>
          {stores.map((store) => (
            <ListRow
              key={store.id}
              title={store.name}
              subtitle={store.address}
              leading={
                <IconTile icon="storefront-outline" tone={store.isActive ? 'primary' : 'neutral'} />
              }
              trailing={
                !store.isActive && <Badge tone="neutral" label={t('businesses.stores.inactive')} />
              }
              hasChevron
              onPress={() => setSelectedStore(store)}
            />
          ))}
        </RowCard>
      </ScrollContent>
      <Footer>
        <Button
          grow={1}
          icon="add"
          label={t('businesses.stores.add')}
          onPress={() => router.push('/stores/new')}
        />
      </Footer>
      {selectedStore && (
        <StoreMenu
          store={selectedStore}
          onDelete={() => setStoreToDelete(selectedStore)}
          onClose={() => setSelectedStore(null)}
        />
      )}
      {storeToDelete && (
        <DeletionSheet
          title={t('businesses.stores.delete')}
          consequences={[t('businesses.stores.deleteMessage'), t('businesses.deletion.retention')]}
          confirmationText={storeToDelete.name}
          canExport
          onDelete={async () => {
            await deleteStore(context, storeToDelete.id)
            showSuccess(t('businesses.stores.deleted'))
          }}
          onClose={() => setStoreToDelete(null)}
        />
      )}
    </Screen>
  )
}

interface StoreMenuProps {
  store: Store
  onDelete(): void
  onClose(): void
}

function StoreMenu({ store, onDelete, onClose }: StoreMenuProps): ReactNode {
  const t = useTranslate()
  const context = useServiceContext()
  const { showSuccess } = useFeedback()
  const canRemove = useWorkspace().stores.some(({ id, isActive }) => id !== store.id && isActive)
  const activation = useAction(async (isActive: boolean) => {
    await updateStore(context, store.id, { isActive })
    showSuccess(t(isActive ? 'businesses.stores.activated' : 'businesses.stores.deactivated'))
  })

  return (
    <MenuSheet
      title={store.name}
      onClose={onClose}
      actions={[
        {
          icon: 'create-outline',
          label: t('businesses.stores.edit'),
          onPress: () => router.push(`/stores/${store.id}`),
        },
        !store.isActive && {
          icon: 'play-outline',
          label: t('businesses.stores.activate'),
          onPress: () => activation.run(true),
        },
        store.isActive &&
          canRemove && {
            icon: 'pause-outline',
            label: t('businesses.stores.deactivate'),
            detail: t('businesses.stores.deactivateDetail'),
            onPress: () => activation.run(false),
          },
        canRemove && {
          icon: 'trash-outline',
          label: t('businesses.stores.delete'),
          isDestructive: true,
          onPress: onDelete,
        },
      ]}
    />
  )
}
