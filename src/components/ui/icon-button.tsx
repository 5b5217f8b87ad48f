import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { MIN_TOUCH_SIZE, type ColorName } from '@/theme/tokens'

import { Icon, type IconName } from './icon'
import { Touchable } from './touchable'

interface IconButtonProps {
  icon: IconName
  /** Read by screen readers. */
  label: string
  onPress(): unknown
  color?: ColorName
  isDisabled?: boolean
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isDisabled,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
