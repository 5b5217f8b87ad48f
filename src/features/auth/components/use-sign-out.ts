import { confirmAction } from '@/components/overlay/dialog'
import { countQueuedChanges } from '@/features/sync/outbox-repository'
import { useAction, type Action } from '@/hooks/use-action'
import { useTranslate } from '@/i18n/use-translate'

import { useSession, useSessionController } from './use-session'

/** Asks first, and warns about changes that have not synced. */
export function useSignOut(): Action<[]> {
  const t = useTranslate()
  const session = useSession()
  const controller = useSessionController()
  return useAction(async () => {
    const count = await countQueuedChanges(session.context.database)
    const isConfirmed = await confirmAction({
      title: t('account.signOutTitle'),
      message: count > 0 ? t('account.signOutUnsynced', { count }) : t('account.signOutMessage'),
      confirmLabel: t('account.signOut'),
      isDestructive: count > 0,
    })
    if (isConfirmed) await controller.endSession('signed_out')
  })
}
