import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { confirmAction } from '@/components/overlay/dialog'
import { MenuSheet } from '@/components/overlay/menu-sheet'
import { useServiceContext, useWorkspace } from '@/features/businesses/components/use-workspace'
import { useAction } from '@/hooks/use-action'
import { useFeedback } from '@/hooks/use-feedback'
import { useTranslate } from '@/i18n/use-translate'
import { RuleError } from '@/lib/rule-error'

import { createStaffFormInput } from '../staff-form'
import { inviteStaff, revokeStaff, type StaffMember } from '../staff-service'

interface StaffMenuProps {
  member: StaffMember
  onChange(): Promise<unknown>
  onClose(): void
}

export function StaffMenu({ member, onChange, onClose }: StaffMenuProps): ReactNode {
  const t = useTranslate()
  const context = useServiceContext()
  const { stores } = useWorkspace()
  const { showSuccess } = useFeedback()
  const name = member.name ?? member.email
  const isInvitation = member.status === 'invited' || member.status === 'expired'
  const isRevoked = member.status === 'revoked'

  const resend = useAction(async () => {
    const invitation = createStaffFormInput(member, stores)
    if (invitation.storeIds.length === 0) throw new RuleError('staff.errors.noStore')
    await inviteStaff(context, invitation)
    await onChange()
    showSuccess(t('staff.sent', { email: member.email }))
  })

  const revocation = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t(isInvitation ? 'staff.cancelInvitationTitle' : 'staff.revokeTitle', { name }),
      message: t(isInvitation ? 'staff.cancelInvitationMessage' : 'staff.revokeMessage', { name }),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    })
    if (!isConfirmed) return
    await revokeStaff(context, member.id)
    await onChange()
    showSuccess(t('staff.revoked', { name }))
  })

  return (
    <MenuSheet
      title={name}
      onClose={onClose}
      actions={[
        isInvitation && { icon: 'mail-outline', label: t('staff.resend'), onPress: resend.run },
        {
          icon: isRevoked ? 'person-add-outline' : 'create-outline',
          label: t(isRevoked ? 'staff.inviteAgain' : 'staff.edit'),
          onPress: () => router.push(`/staff/${member.id}`),
        },
        !isRevoked && {
          icon: 'person-remove-outline',
          label: t(isInvitation ? 'staff.cancelInvitation' : 'staff.revoke'),
          isDestructive: true,
          onPress: revocation.run,
        },
      ]}
    />
  )
}
