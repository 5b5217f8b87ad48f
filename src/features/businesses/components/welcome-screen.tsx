import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'

import { Skeleton } from '@/components/data/skeleton'
import { Screen } from '@/components/layout/screen'
import { Button } from '@/components/ui/button'
import { IconButton } from '@/components/ui/icon-button'
import { InvitationCodeButton } from '@/features/staff/components/invitation-code-button'
import { InvitationNotice } from '@/features/staff/components/invitation-notice'
import { InvitationsScreen } from '@/features/staff/components/invitations-screen'
import { useInvitationsQuery } from '@/features/staff/components/use-staff-queries'
import { InitialSyncScreen } from '@/features/sync/components/initial-sync-screen'
import { NotSavedNotice } from '@/features/sync/components/not-saved-notice'
import { useTranslate } from '@/i18n/use-translate'

import { CreateBusinessScreen } from './create-business-screen'
import { NoStoreScreen } from './no-store-screen'
import { useWorkspaceState } from './use-workspace'

/** What a signed-in user sees until a store is open. */
export function WelcomeScreen(): ReactNode {
  const t = useTranslate()
  const { status } = useWorkspaceState()
  const { data: invitations = [], isFetched } = useInvitationsQuery()

  if (status === 'downloading') return <InitialSyncScreen actions={<AccountButton />} />
  if (status === 'empty' && isFetched) return <FirstStep hasInvitation={invitations.length > 0} />
  return (
    <Screen title={t('common.appName')} leading="none" actions={<AccountButton />}>
      <Skeleton />
    </Screen>
  )
}

function FirstStep({ hasInvitation }: { hasInvitation: boolean }): ReactNode {
  const t = useTranslate()
  const [businessWithoutStore] = useWorkspaceState().businesses
  // State, so that an invitation which arrives later does not replace a half-filled form.
  const [isCreating, setIsCreating] = useState(!hasInvitation && !businessWithoutStore)
  const createButton = (
    <Button
      variant="plain"
      icon="add"
      label={t('businesses.createOwn')}
      onPress={() => setIsCreating(true)}
    />
  )

  if (!isCreating && hasInvitation) {
    return (
      <InvitationsScreen leading="none" actions={<AccountButton />}>
        {createButton}
        <NotSavedNotice />
      </InvitationsScreen>
    )
  }
  if (!isCreating && businessWithoutStore) {
    return (
      <NoStoreScreen {...businessWithoutStore} actions={<AccountButton />}>
        <NotSavedNotice />
        <InvitationCodeButton />
        {createButton}
      </NoStoreScreen>
    )
  }
  return (
    <CreateBusinessScreen
      leading="none"
      actions={<AccountButton />}
      notices={
        <>
          <NotSavedNotice />
          <InvitationNotice />
        </>
      }
    >
      <InvitationCodeButton />
    </CreateBusinessScreen>
  )
}

function AccountButton(): ReactNode {
  const t = useTranslate()
  return (
    <IconButton
      icon="person-circle-outline"
      label={t('account.title')}
      onPress={() => router.push('/account')}
    />
  )
}
