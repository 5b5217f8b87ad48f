import type { ReactNode } from 'react'

import { Notice } from '@/components/ui/notice'
import { usePermission, useServiceContext } from '@/features/businesses/components/use-workspace'
import { useAction } from '@/hooks/use-action'
import { useFeedback } from '@/hooks/use-feedback'
import { useTranslate } from '@/i18n/use-translate'

import { restoreParty } from '../party-service'

export function DeletedPartyNotice({ partyId }: { partyId: string }): ReactNode {
  const t = useTranslate()
  const context = useServiceContext()
  const { showSuccess } = useFeedback()
  const canRestore = usePermission('manage_parties')
  const restoration = useAction(async () => {
    await restoreParty(context, partyId)
    showSuccess(t('parties.detail.restored'))
  })
  return (
    <Notice
      icon="trash-outline"
      message={t('parties.detail.deletedNotice')}
      action={
        canRestore ? { label: t('parties.detail.restore'), onPress: restoration.run } : undefined
      }
    />
  )
}
