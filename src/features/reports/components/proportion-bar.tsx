import { clamp } from 'es-toolkit'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { createStyles, useColors } from '@/theme/theme'
import { radius } from '@/theme/tokens'

import { COLUMN_FORMATS } from '../report-columns'
import type { ColumnKey, ReportRow } from '../report-types'

interface ProportionBarProps {
  columnKey: ColumnKey
  row: ReportRow
  maxValue: number
}

/** One bar of a horizontal chart. The figure beside it is what a screen reader says. */
export function ProportionBar({ columnKey, row, maxValue }: ProportionBarProps): ReactNode {
  const styles = useStyles()
  const backgroundColor = useColors()[COLUMN_FORMATS[columnKey].barColor ?? 'inflow']
  const percent = maxValue > 0 ? clamp(Number(row[columnKey]) / maxValue, 0, 1) * 100 : 0
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />
    </View>
  )
}

const useStyles = createStyles((colors) => ({
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.muted },
  fill: { flex: 1, borderRadius: radius.pill, opacity: 0.5 },
}))
