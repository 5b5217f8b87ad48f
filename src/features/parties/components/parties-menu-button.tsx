import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'

import { MenuSheet } from '@/components/overlay/menu-sheet'
import { IconButton } from '@/components/ui/icon-button'
import { usePermission } from '@/features/businesses/components/use-workspace'
import { useTranslate } from '@/i18n/use-translate'

export function PartiesMenuButton(): ReactNode {
  const t = useTranslate()
  const canManageParties = usePermission('manage_parties')
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        label={t('common.moreOptions')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={t('parties.title')}
          actions={[
            {
              icon: 'people-outline',
              label: t('contacts.title'),
              onPress: () => router.push('/parties/contacts'),
            },
            canManageParties && {
              icon: 'download-outline',
              label: t('shell.links.import'),
              onPress: () => router.push('/import?kind=parties'),
            },
            canManageParties && {
              icon: 'pricetags-outline',
              label: t('managedLists.party_group.title'),
              onPress: () => router.push('/parties/groups'),
            },
          ]}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}
