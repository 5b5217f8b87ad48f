import { router } from 'expo-router'
import { type ReactNode } from 'react'

import { Column, Row } from '@/components/layout/flex'
import { Icon } from '@/components/ui/icon'
import { IconTile } from '@/components/ui/icon-tile'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { useUser } from '@/features/auth/components/use-session'
import { useWorkspace } from '@/features/businesses/components/use-workspace'
import { useTranslate } from '@/i18n/use-translate'

/** For the navy header. */
export function AccountSummary(): ReactNode {
  const t = useTranslate()
  const { membership } = useWorkspace()
  const user = useUser()
  return (
    <Touchable
      aria-label={`${t('account.title')}: ${user.displayName}`}
      onPress={() => router.push('/account')}
    >
      <Row gap="md">
        <IconTile name={user.displayName} size={48} />
        <Column flex={1}>
          <Text variant="heading" color="onNavigation" numberOfLines={1}>
            {user.displayName}
          </Text>
          <Text variant="caption" color="onNavigationMuted" numberOfLines={1}>
            {t(`common.role.${membership.role}`)} · {user.email}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="onNavigationMuted" />
      </Row>
    </Touchable>
  )
}
