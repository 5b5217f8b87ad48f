import type { ReactNode } from 'react'

import { Column, Row } from '@/components/layout/flex'
import { confirmAction } from '@/components/overlay/dialog'
import { Badge } from '@/components/ui/badge'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { IconTile } from '@/components/ui/icon-tile'
import { Text } from '@/components/ui/text'
import { useSession } from '@/features/auth/components/use-session'
import { useAction } from '@/hooks/use-action'
import { useTranslate } from '@/i18n/use-translate'

import { acceptInvitation, declineInvitation, type Invitation } from '../staff-service'

interface InvitationCardProps {
  invitation: Invitation
  onJoin(): Promise<unknown>
  onDecline(): Promise<unknown>
}

export function InvitationCard({ invitation, onJoin, onDecline }: InvitationCardProps): ReactNode {
  const t = useTranslate()
  const { context } = useSession()
  const acceptance = useAction(async () => {
    await acceptInvitation(context, invitation.id)
    await onJoin()
  })
  const refusal = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('staff.invitations.declineTitle'),
      message: t('staff.invitations.declineMessage', { business: invitation.businessName }),
      confirmLabel: t('staff.invitations.decline'),
      isDestructive: true,
    })
    if (!isConfirmed) return
    await declineInvitation(context, invitation.id)
    await onDecline()
  })

  return (
    <Card gap="lg">
      <Row gap="md" align="flex-start">
        <IconTile name={invitation.businessName} size={48} />
        <Column flex={1} gap="xs" align="flex-start">
          <Text variant="title">{invitation.businessName}</Text>
          <Badge tone="primary" label={t(`common.role.${invitation.role}`)} />
          <Text variant="caption">
            {t('staff.invitations.sender', { email: invitation.ownerEmail })}
          </Text>
        </Column>
      </Row>
      <Row align="stretch">
        <Button
          grow={1}
          variant="secondary"
          label={t('staff.invitations.decline')}
          isDisabled={acceptance.isRunning}
          onPress={refusal.run}
        />
        <Button
          grow={2}
          label={t('staff.invitations.accept')}
          isBusy={acceptance.isRunning}
          onPress={acceptance.run}
        />
      </Row>
    </Card>
  )
}
