import type { PropsWithChildren, ReactNode } from 'react'
import { ScrollView, View } from 'react-native'

import { createStyles } from '@/theme/theme'
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens'

import { Icon, type IconName } from './icon'
import { Text } from './text'
import { Touchable } from './touchable'

const CHIP_HEIGHT = 36
const TOUCH_PADDING = (MIN_TOUCH_SIZE - CHIP_HEIGHT) / 2

interface ChipProps {
  label: string
  onPress(): unknown
  accessibilityLabel?: string
  icon?: IconName
  isSelected?: boolean
  /** Shows a chevron, for a chip that opens a sheet. */
  hasMenu?: boolean
  role?: 'button' | 'radio' | 'checkbox'
}

export function Chip({
  label,
  onPress,
  accessibilityLabel,
  icon,
  isSelected = false,
  hasMenu = false,
  role = 'button',
}: ChipProps): ReactNode {
  const styles = useStyles()
  const color = isSelected ? 'onPrimary' : 'foreground'
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.touchArea}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color} numberOfLines={1}>
          {label}
        </Text>
        {hasMenu && <Icon name="chevron-down" size={14} color={color} />}
      </View>
    </Touchable>
  )
}

/** Scrolls sideways to the screen's edges, or with `wraps` continues on the next line. */
export function ChipRow({
  children,
  wraps = false,
}: PropsWithChildren<{ wraps?: boolean }>): ReactNode {
  const styles = useStyles()
  if (wraps) return <View style={styles.wrappingRow}>{children}</View>
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollingRow}
      contentContainerStyle={styles.scrollingContent}
    >
      {children}
    </ScrollView>
  )
}

const useStyles = createStyles((colors) => ({
  touchArea: { paddingVertical: TOUCH_PADDING, maxWidth: 260 },
  chip: {
    minHeight: CHIP_HEIGHT,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -TOUCH_PADDING,
  },
  scrollingRow: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -TOUCH_PADDING,
  },
  scrollingContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}))
