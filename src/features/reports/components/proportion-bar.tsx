import { clamp } from 'es-toolkit'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { createStyles } from '@/theme/theme'
import { radius } from '@/theme/tokens'

/** One bar of a horizontal chart. The figure beside it is what a screen reader says. */
export function ProportionBar({ value, maxValue }: { value: number; maxValue: number }): ReactNode {
  const styles = useStyles()
  const percent = maxValue > 0 ? clamp(value / maxValue, 0, 1) * 100 : 0
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  )
}

const useStyles = createStyles((colors) => ({
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.muted },
  fill: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.chartBar },
}))
