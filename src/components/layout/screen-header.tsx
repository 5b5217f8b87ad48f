import { useNavigation } from 'expo-router'
import { DrawerActions } from 'expo-router/react-navigation'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { useTranslate } from '@/i18n/use-translate'
import { spacing } from '@/theme/tokens'

import { Column, Row } from './flex'
import { navigateBack } from './navigation'

const LEADING_BUTTONS = {
  back: { icon: 'arrow-back', labelKey: 'common.back' },
  close: { icon: 'close', labelKey: 'common.close' },
  menu: { icon: 'menu', labelKey: 'common.openMenu' },
} as const

export interface ScreenHeaderProps {
  title: string
  subtitle?: ReactNode
  /** `menu` for a tab, `close` for an editor. */
  leading?: keyof typeof LEADING_BUTTONS | 'none'
  /** Replaces the default of going back. */
  onLeave?(): void
  /** Icon buttons or a chip. On a navy header, give them the colour `onNavigation`. */
  actions?: ReactNode
}

export function useOpenDrawer(): () => void {
  const navigation = useNavigation()
  return () => navigation.dispatch(DrawerActions.openDrawer())
}

export function ScreenHeader({
  title,
  subtitle,
  leading = 'back',
  onLeave = navigateBack,
  actions,
  isNavy,
}: ScreenHeaderProps & { isNavy: boolean }): ReactNode {
  const t = useTranslate()
  const openDrawer = useOpenDrawer()
  const color = isNavy ? 'onNavigation' : 'foreground'
  return (
    <Row style={[styles.header, leading === 'none' && styles.withoutLeading]}>
      {leading !== 'none' && (
        <IconButton
          icon={LEADING_BUTTONS[leading].icon}
          label={t(LEADING_BUTTONS[leading].labelKey)}
          color={color}
          onPress={leading === 'menu' ? openDrawer : onLeave}
        />
      )}
      <Column flex={1} style={styles.titles}>
        <Text role="heading" variant="title" color={color} numberOfLines={2}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text
            variant="caption"
            color={isNavy ? 'onNavigationMuted' : undefined}
            numberOfLines={1}
          >
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </Column>
      {actions}
    </Row>
  )
}

const styles = StyleSheet.create({
  header: { minHeight: 60, gap: 0, paddingHorizontal: spacing.xs },
  withoutLeading: { paddingLeft: spacing.lg },
  titles: { paddingRight: spacing.sm, paddingVertical: 6 },
})
