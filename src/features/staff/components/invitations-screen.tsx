import { router } from 'expo-router'
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react'

import { EmptyState } from '@/components/data/empty-state'
import { QueryView } from '@/components/data/query-view'
import { Screen } from '@/components/layout/screen'
import type { ScreenHeaderProps } from '@/components/layout/screen-header'
import { ScrollContent } from '@/components/layout/scroll-content'
import { useSession } from '@/features/auth/components/use-session'
import { useWorkspaceState } from '@/features/businesses/components/use-workspace'
import { useFeedback } from '@/hooks/use-feedback'
import { useTranslate } from '@/i18n/use-translate'

import { InvitationCard } from './invitation-card'
import { InvitationCodeButton } from './invitation-code-button'
import { useInvitationsQuery } from './use-staff-queries'

/** `children` follow the invitations. */
export function InvitationsScreen({
  leading,
  actions,
  children,
}: PropsWithChildren<Pick<ScreenHeaderProps, 'leading' | 'actions'>>): ReactNode {
  const t = useTranslate()
  const { user } = useSession()
  const { showSuccess } = useFeedback()
  const query = useInvitationsQuery()
  const [hasJoined, setHasJoined] = useState(false)

  // The dashboard's route exists only after the first workspace has loaded.
  const canOpenDashboard = useWorkspaceState().workspace !== null && hasJoined
  useEffect(() => {
    if (canOpenDashboard) router.dismissTo('/')
  }, [canOpenDashboard])

  async function finishJoining(): Promise<void> {
    await query.refetch()
    showSuccess(t('staff.invitations.joined'))
    setHasJoined(true)
  }

  return (
    <Screen title={t('staff.invitations.title')} leading={leading} actions={actions}>
      <QueryView query={query}>
        {(invitations) => (
          <ScrollContent>
            {invitations.map((invitation) => (
              <InvitationCard
                key={invitation.id}
                invitation={invitation}
                onJoin={finishJoining}
                onDecline={query.refetch}
              />
            ))}
            {invitations.length === 0 && (
              <EmptyState
                icon="mail-open-outline"
                title={t('staff.invitations.emptyTitle')}
                message={t('staff.invitations.emptyMessage', { email: user.email })}
              />
            )}
            <InvitationCodeButton onJoin={finishJoining} />
            {children}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  )
}
