import { Fragment, type ReactNode } from 'react'
import { View } from 'react-native'

import { Row } from '@/components/layout/flex'
import { AmountText } from '@/components/ui/amount-text'
import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { createStyles } from '@/theme/theme'
import { spacing, type ColorName } from '@/theme/tokens'

/** The characters that fit across a card on a 360-point screen. */
const ROW_LENGTH = 31

export interface Figure {
  label: string
  value: string
  color?: ColorName
  onPress?(): void
}

/** Two or three figures side by side. Each one's accessible name is `label: value`. */
export function FigureRow({ figures }: { figures: readonly Figure[] }): ReactNode {
  const styles = useStyles()
  return (
    <Row gap="md" align="stretch">
      {figures.map(({ label, value, color, onPress }, index) => {
        const props = { 'aria-label': `${label}: ${value}`, style: styles.figure }
        const content = (
          <>
            <Text variant="caption" numberOfLines={2}>
              {label}
            </Text>
            <AmountText color={color} fullSizeLength={ROW_LENGTH / figures.length}>
              {value}
            </AmountText>
          </>
        )
        return (
          <Fragment key={label}>
            {index > 0 && <View style={styles.separator} />}
            {onPress ? (
              <Touchable {...props} hitSlop={spacing.xs} onPress={onPress}>
                {content}
              </Touchable>
            ) : (
              <View {...props} accessible role="group">
                {content}
              </View>
            )}
          </Fragment>
        )
      })}
    </Row>
  )
}

/** The totals above a list. They cover the whole filter, so they come from SQL. */
export function SummaryStrip({ figures }: { figures: readonly Figure[] }): ReactNode {
  return (
    <Card style={useStyles().strip}>
      <FigureRow figures={figures} />
    </Card>
  )
}

const useStyles = createStyles((colors) => ({
  strip: { paddingVertical: 10 },
  figure: { flex: 1, justifyContent: 'space-between' },
  separator: { width: 1, backgroundColor: colors.border },
}))
