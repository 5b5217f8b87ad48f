import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native'

import { useColors } from '@/theme/theme'
import { radius, spacing, type ColorName } from '@/theme/tokens'

import { Icon, type IconName } from './icon'
import { Text } from './text'
import { Touchable } from './touchable'

type ButtonVariant = 'primary' | 'secondary' | 'outline' | 'plain' | 'destructive'

const VARIANTS: Record<
  ButtonVariant,
  { text: ColorName; background?: ColorName; border?: ColorName }
> = {
  primary: { text: 'onPrimary', background: 'primary' },
  secondary: { text: 'primary', background: 'accent' },
  outline: { text: 'foreground', background: 'card', border: 'border' },
  plain: { text: 'primary' },
  destructive: { text: 'destructive', background: 'destructiveTint' },
}

export interface ButtonProps {
  label: string
  onPress(): unknown
  variant?: ButtonVariant
  icon?: IconName
  isBusy?: boolean
  isDisabled?: boolean
  /** This button's share of the spare width in a row. */
  grow?: number
  style?: StyleProp<ViewStyle>
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  grow,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors()
  const { text, background, border } = VARIANTS[variant]
  // A one-word label could wrap only in the middle of its word.
  const flexShrink = label.includes(' ') ? 1 : 0
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        border && { borderColor: colors[border], borderWidth: 1 },
        grow !== undefined && { flexGrow: grow, flexShrink, paddingHorizontal: spacing.md },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[text]} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={text} />}
      <Text variant="heading" color={text} align="center">
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
  },
})
