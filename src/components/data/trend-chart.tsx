import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { BarChart } from 'react-native-gifted-charts'

import { Row } from '@/components/layout/flex'
import { Text } from '@/components/ui/text'
import { useColors } from '@/theme/theme'
import { spacing } from '@/theme/tokens'

const BAR_WIDTH_SHARE = 0.64
const MAX_BAR_WIDTH = 44
const MIN_BAR_HEIGHT = 3

interface TrendChartProps {
  /** One bar each, the last one highlighted. A negative value is drawn in the loss colour. */
  values: readonly number[]
  /** One per bar, or fewer to spread from the first bar to the last. */
  labels: readonly string[]
  /** What a screen reader says instead of the bars. */
  description: string
  height?: number
}

export function TrendChart({
  values,
  labels,
  description,
  height = 72,
}: TrendChartProps): ReactNode {
  const colors = useColors()
  const [width, setWidth] = useState(0)
  const slotWidth = width / Math.max(values.length, 1)
  const barWidth = Math.min(slotWidth * BAR_WIDTH_SHARE, MAX_BAR_WIDTH)
  const maxValue = Math.max(1, ...values.map(Math.abs))
  const bars = values.map((value, index) => {
    const gainColor = index === values.length - 1 ? colors.inflow : colors.chartBar
    return {
      value: Math.max((Math.abs(value) / maxValue) * height, MIN_BAR_HEIGHT),
      frontColor: value < 0 ? colors.destructive : gainColor,
    }
  })
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {/* BarChart applies `initialSpacing` twice, so padding centres the bars on their labels. */}
      <View aria-hidden style={[styles.plot, { height, paddingLeft: (slotWidth - barWidth) / 2 }]}>
        {width > 0 && (
          <BarChart
            data={bars}
            width={width}
            height={height}
            maxValue={height}
            barWidth={barWidth}
            spacing={slotWidth - barWidth}
            initialSpacing={0}
            endSpacing={0}
            barBorderRadius={Math.min(barWidth / 2, spacing.xs)}
            yAxisExtraHeight={0}
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisThickness={0}
            xAxisLabelsHeight={0}
            hideYAxisText
            hideRules
            disablePress
            disableScroll
          />
        )}
      </View>
      <Row
        justify={labels.length === values.length ? 'space-around' : 'space-between'}
        style={styles.labels}
      >
        {labels.map((label, index) => (
          <Text key={index} variant="caption" numberOfLines={1}>
            {label}
          </Text>
        ))}
      </Row>
    </View>
  )
}

const styles = StyleSheet.create({
  plot: { overflow: 'hidden', pointerEvents: 'none' },
  labels: { gap: 0, marginTop: spacing.xs },
})
