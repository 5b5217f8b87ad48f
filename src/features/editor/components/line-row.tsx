import { memo, useState, type ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { ListRow } from '@/components/data/list-row'
import { Row } from '@/components/layout/flex'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import type { DraftLine } from '@/features/documents/document-draft'
import { findSourceLine } from '@/features/documents/draft-source'
import { calculateLineAmount } from '@/features/gst/document-totals'
import { formatUnitQuantity } from '@/features/items/units'
import { useTranslate } from '@/i18n/use-translate'
import { formatMoney, formatQuantity } from '@/lib/number-format'
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens'

import { findInsufficientStock } from '../editor-rules'
import { formatLastRate, formatLinePrice } from '../line-format'
import type { LastRate } from '../suggestion-repository'
import { LineSheet } from './line-sheet'
import { QuantityStepper } from './quantity-stepper'
import { useEditor, useEditorState } from './use-editor'

/** Below this width, or above this many characters, the amount moves above the stepper. */
const MIN_INLINE_WIDTH = 340
const MAX_INLINE_FIGURE_LENGTH = 12

interface LineRowProps {
  lineId: string
  /** Undefined while loading, and for a free-text line. */
  stockMilli: number | undefined
  lastRate: LastRate | undefined
}

export const LineRow = memo(function LineRow({
  lineId,
  stockMilli,
  lastRate,
}: LineRowProps): ReactNode {
  const t = useTranslate()
  const { width, fontScale } = useWindowDimensions()
  const { lockedLineIds } = useEditor().session
  const line = useEditorState(({ draft }) => draft.lines.find(({ id }) => id === lineId))
  const [isOpen, setIsOpen] = useState(false)
  if (!line) return null

  const amount = formatMoney(calculateLineAmount(line))
  if (lockedLineIds.includes(lineId)) {
    return (
      <ListRow
        title={line.description}
        subtitle={`${formatUnitQuantity(line.quantityMilli, line.unit)} · ${t('editor.line.locked')}`}
        value={amount}
        trailing={<Icon name="lock-closed-outline" size={16} color="mutedForeground" />}
      />
    )
  }

  const figureLength = amount.length + formatQuantity(line.quantityMilli).length
  const isStacked = width / fontScale < MIN_INLINE_WIDTH || figureLength > MAX_INLINE_FIGURE_LENGTH
  return (
    <Row style={styles.row}>
      <Touchable onPress={() => setIsOpen(true)} style={styles.summary}>
        <Text variant="bodyMedium" numberOfLines={2}>
          {line.description}
        </Text>
        <LineDetails line={line} stockMilli={stockMilli} lastRate={lastRate} />
      </Touchable>
      <View style={isStacked ? styles.stackedFigures : styles.inlineFigures}>
        <QuantityStepper line={line} />
        <Text variant="heading" align="right" style={styles.amount}>
          {amount}
        </Text>
      </View>
      {isOpen && <LineSheet line={line} lastRate={lastRate} onClose={() => setIsOpen(false)} />}
    </Row>
  )
})

function LineDetails({
  line,
  stockMilli,
  lastRate,
}: Omit<LineRowProps, 'lineId'> & { line: DraftLine }): ReactNode {
  const t = useTranslate()
  const { source, savedDocument } = useEditor().session
  const isGst = useEditorState(({ content }) => content.isGst)
  const availableMilli = useEditorState(({ content }) =>
    line.itemId === null || stockMilli === undefined
      ? null
      : findInsufficientStock(line.itemId, stockMilli, content.lines, savedDocument?.lines),
  )
  const sourceLine = findSourceLine(source, line)
  const lastRateLabel = formatLastRate(line, lastRate)
  return (
    <View style={styles.details}>
      <Text variant="caption">{formatLinePrice(line, isGst)}</Text>
      {line.ratePaise === 0 && (
        <Text variant="caption" color="warning">
          {t('editor.line.zeroRate')}
        </Text>
      )}
      {sourceLine && (
        <Text variant="caption" color="outflow">
          {t('editor.line.limit', { quantity: formatQuantity(sourceLine.limitMilli) })}
        </Text>
      )}
      {availableMilli !== null && (
        <Text variant="caption" color="warning">
          {availableMilli > 0
            ? t('editor.line.inStock', { quantity: formatUnitQuantity(availableMilli, line.unit) })
            : t('editor.line.outOfStock')}
        </Text>
      )}
      {lastRateLabel !== null && (
        <Text variant="caption" color="outflow">
          {lastRateLabel}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  summary: { flex: 1, alignSelf: 'stretch', minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  inlineFigures: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackedFigures: { flexDirection: 'column-reverse', alignItems: 'flex-end' },
  amount: { minWidth: 72 },
})
