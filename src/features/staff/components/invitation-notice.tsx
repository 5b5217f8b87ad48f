import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { Notice } from '@/components/ui/notice'
import { useTranslate } from '@/i18n/use-translate'

import { useInvitationsQuery } from './use-staff-queries'

/** Renders nothing unless the user has a pending invitation. */
export function InvitationNotice(): ReactNode {
  const t = useTranslate()
  const invitation = useInvitationsQuery().data?.[0]
  if (!invitation) return null
  return (
    <Notice
      tone="primary"
      icon="mail-unread-outline"
      message={t('staff.invitations.notice', { business: invitation.businessName })}
      action={{ label: t('staff.invitations.view'), onPress: () => router.push('/invitations') }}
    />
  )
}
