import { clamp } from 'es-toolkit'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { createStyles } from '@/theme/theme'
import { radius } from '@/theme/tokens'

/** `fraction` runs from 0 to 1. `label` is read by screen readers. */
export function ProgressBar({ fraction, label }: { fraction: number; label: string }): ReactNode {
  const styles = useStyles()
  const percent = Math.round(clamp(fraction, 0, 1) * 100)
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  )
}

const useStyles = createStyles((colors) => ({
  track: {
    alignSelf: 'stretch',
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.muted,
  },
  fill: { height: 6, borderRadius: radius.pill, backgroundColor: colors.inflow },
}))
