import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Column } from '@/components/layout/flex'
import { Button, type ButtonProps } from '@/components/ui/button'
import type { IconName } from '@/components/ui/icon'
import { IconTile } from '@/components/ui/icon-tile'
import { Text } from '@/components/ui/text'
import { spacing, type Tone } from '@/theme/tokens'

export interface EmptyStateProps {
  icon: IconName
  title: string
  message?: string
  tone?: Tone
  action?: ButtonProps
  children?: ReactNode
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <Column gap="xl" align="center" justify="center" style={styles.state}>
      <IconTile icon={icon} tone={tone} size={96} />
      <Column gap="xs">
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="mutedForeground" align="center">
            {message}
          </Text>
        )}
      </Column>
      {action && <Button style={styles.action} {...action} />}
      {children}
    </Column>
  )
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, padding: spacing.xxxl },
  action: { minWidth: 140 },
})
