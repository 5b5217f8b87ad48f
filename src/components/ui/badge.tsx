import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useColors } from '@/theme/theme'
import { radius, spacing, TONES, type Tone } from '@/theme/tokens'

import { Text } from './text'

export interface BadgeProps {
  label: string
  tone: Tone
}

export function Badge({ label, tone }: BadgeProps): ReactNode {
  const backgroundColor = useColors()[TONES[tone].background]
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Text variant="small" color={TONES[tone].text} numberOfLines={1}>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: { borderRadius: radius.pill, paddingHorizontal: spacing.sm, paddingVertical: 1 },
})
