import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Row } from '@/components/layout/flex'
import { Text } from '@/components/ui/text'
import type { ColorName } from '@/theme/tokens'

interface DetailRowProps {
  label: string
  value: string
  valueColor?: ColorName
  isTotal?: boolean
}

/** A label and its value on one line of a `Card`. */
export function DetailRow({
  label,
  value,
  valueColor,
  isTotal = false,
}: DetailRowProps): ReactNode {
  return (
    <Row
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      gap="lg"
      align="flex-start"
      justify="space-between"
    >
      <Text
        variant={isTotal ? 'heading' : 'body'}
        color={isTotal ? 'foreground' : 'mutedForeground'}
        style={styles.label}
      >
        {label}
      </Text>
      <Text variant={isTotal ? 'heading' : 'bodyMedium'} color={valueColor} align="right">
        {value}
      </Text>
    </Row>
  )
}

const styles = StyleSheet.create({ label: { flexShrink: 0, maxWidth: '55%' } })
