import type { ReactNode } from 'react'
import { Pressable, StyleSheet } from 'react-native'
import Animated, { FadeIn } from 'react-native-reanimated'

import { useColors } from '@/theme/theme'
import { MOTION_DURATION_MS } from '@/theme/tokens'

/** Hidden from screen readers: every overlay also has its own close button. */
export function Backdrop({ onPress }: { onPress(): void }): ReactNode {
  const backgroundColor = useColors().backdrop
  return (
    <Animated.View
      aria-hidden
      entering={FadeIn.duration(MOTION_DURATION_MS)}
      style={StyleSheet.absoluteFill}
    >
      <Pressable tabIndex={-1} onPress={onPress} style={{ flex: 1, backgroundColor }} />
    </Animated.View>
  )
}
