import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'

import { MenuSheet } from '@/components/overlay/menu-sheet'
import { Notice } from '@/components/ui/notice'
import { updateBusiness } from '@/features/businesses/business-service'
import { usePermission, useServiceContext } from '@/features/businesses/components/use-workspace'
import { useAction } from '@/hooks/use-action'
import { useTranslate } from '@/i18n/use-translate'

import { useEditorState, useLedgerType } from './use-editor'

/** Asks the owner of a business that charges GST without a GSTIN. It never blocks saving. */
export function GstinNotice(): ReactNode {
  const t = useTranslate()
  const context = useServiceContext()
  const canManageBusiness = usePermission('manage_business')
  const isSale = useLedgerType() === 'sales'
  const lacksGstin = useEditorState(
    ({ content }) => content.isGst && content.businessGstin === null,
  )
  const [isOpen, setIsOpen] = useState(false)
  const unregistration = useAction(() =>
    updateBusiness(context, { registrationType: 'unregistered' }),
  )

  if (!canManageBusiness || !isSale || !lacksGstin) return null
  return (
    <>
      <Notice
        message={t('editor.gstin.missing')}
        action={{ label: t('editor.gstin.fix'), onPress: () => setIsOpen(true) }}
      />
      {isOpen && (
        <MenuSheet
          title={t('editor.gstin.title')}
          onClose={() => setIsOpen(false)}
          actions={[
            {
              icon: 'create-outline',
              label: t('editor.gstin.add'),
              detail: t('editor.gstin.addDetail'),
              onPress: () => router.push('/settings/business'),
            },
            {
              icon: 'remove-circle-outline',
              label: t('editor.gstin.unregistered'),
              detail: t('editor.gstin.unregisteredDetail'),
              onPress: unregistration.run,
            },
          ]}
        />
      )}
    </>
  )
}
