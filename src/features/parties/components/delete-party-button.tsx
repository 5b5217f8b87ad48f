import type { ReactNode } from 'react'

import { navigateBack } from '@/components/layout/navigation'
import { Button } from '@/components/ui/button'
import type { Party } from '@/db/schema'
import { usePermission, useServiceContext } from '@/features/businesses/components/use-workspace'
import { useConfirmedAction } from '@/hooks/use-confirmed-action'
import { useFeedback } from '@/hooks/use-feedback'
import { useTranslate } from '@/i18n/use-translate'

import { deleteParty } from '../party-service'

export function DeletePartyButton({ party }: { party: Party }): ReactNode {
  const t = useTranslate()
  const context = useServiceContext()
  const { showSuccess } = useFeedback()
  const canDelete = usePermission('manage_parties')

  const deletion = useConfirmedAction(
    {
      title: t('parties.detail.deleteTitle', { name: party.name }),
      message: t('parties.detail.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    },
    async () => {
      await deleteParty(context, party.id)
      showSuccess(t('parties.detail.deleted'))
      navigateBack()
    },
  )

  if (!canDelete || party.deletedAt !== null) return null
  return (
    <Button
      variant="destructive"
      icon="trash-outline"
      label={t('parties.detail.delete')}
      onPress={deletion.run}
    />
  )
}
