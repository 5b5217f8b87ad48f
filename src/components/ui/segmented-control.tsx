import type { ReactNode } from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'

import { createStyles } from '@/theme/theme'
import { radius, shadows, spacing } from '@/theme/tokens'

import type { Option } from './option'
import { Text } from './text'
import { Touchable } from './touchable'

export interface SegmentedControlProps<Value> {
  options: readonly Option<Value>[]
  value: Value
  onChange(value: Value): void
  style?: StyleProp<ViewStyle>
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles()
  return (
    <View role="tablist" style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            hitSlop={2}
            onPress={() => onChange(option.value)}
            style={styles.touchArea}
          >
            <View collapsable={false} style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                color={isSelected ? 'foreground' : 'mutedForeground'}
                numberOfLines={1}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = createStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: radius.field, backgroundColor: colors.muted },
  touchArea: { flex: 1, padding: 3 },
  segment: {
    flexGrow: 1,
    minHeight: 38,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.field - 2,
  },
  selected: { backgroundColor: colors.card, boxShadow: shadows.card },
  label: { fontSize: 14 },
}))
