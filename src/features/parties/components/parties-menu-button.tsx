import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { MenuButton } from '@/components/overlay/menu-button'
import { usePermission } from '@/features/businesses/components/use-workspace'
import { useTranslate } from '@/i18n/use-translate'

export function PartiesMenuButton(): ReactNode {
  const t = useTranslate()
  const canManageParties = usePermission('manage_parties')
  return (
    <MenuButton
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
    />
  )
}
