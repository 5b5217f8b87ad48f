import type { ReactNode } from 'react'

import { Icon, type IconName } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { createStyles } from '@/theme/theme'
import { MIN_TOUCH_SIZE, radius, spacing, type ColorName } from '@/theme/tokens'

interface DrawerRowProps {
  icon: IconName
  label: string
  onPress(): void
  /** Makes the row a radio button. */
  isSelected?: boolean
  color?: ColorName
}

export function DrawerRow({
  icon,
  label,
  onPress,
  isSelected,
  color = 'onNavigationMuted',
}: DrawerRowProps): ReactNode {
  const styles = useStyles()
  const textColor = isSelected ? 'onNavigation' : color
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      <Icon name={icon} size={20} color={textColor} />
      <Text
        variant={isSelected ? 'heading' : 'body'}
        color={textColor}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {isSelected && <Icon name="checkmark" size={20} color={textColor} />}
    </Touchable>
  )
}

const useStyles = createStyles((colors) => ({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 22,
    paddingLeft: 18,
    paddingRight: spacing.md,
    borderRadius: radius.field,
  },
  selected: { backgroundColor: colors.navigationActive },
  label: { flex: 1 },
}))
