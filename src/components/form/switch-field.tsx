import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Column } from '@/components/layout/flex'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { createStyles } from '@/theme/theme'
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens'

export interface SwitchFieldProps {
  label: string
  hint?: string
  value: boolean
  onChange(value: boolean): void
  isDisabled?: boolean
}

/** The whole row is the switch. */
export function SwitchField({
  label,
  hint,
  value,
  onChange,
  isDisabled,
}: SwitchFieldProps): ReactNode {
  const styles = useStyles()
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column flex={1}>
        <Text variant="bodyMedium">{label}</Text>
        {hint !== undefined && <Text variant="caption">{hint}</Text>}
      </Column>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  )
}

const useStyles = createStyles((colors) => ({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  track: { width: 48, padding: 4, borderRadius: radius.pill, backgroundColor: colors.border },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 20,
    height: 20,
    borderRadius: radius.pill,
    backgroundColor: colors.mutedForeground,
  },
  thumbOn: { backgroundColor: colors.onPrimary },
}))
