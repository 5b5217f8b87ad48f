import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import type { DraftLine } from '@/features/documents/document-draft'
import { useTranslate } from '@/i18n/use-translate'
import { formatQuantity } from '@/lib/number-format'
import { createStyles } from '@/theme/theme'
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens'

import { getQuantityLimit, stepQuantity } from '../draft-edits'
import { useEditor } from './use-editor'

export function QuantityStepper({ line }: { line: DraftLine }): ReactNode {
  const t = useTranslate()
  const styles = useStyles()
  const { session, updateDraft } = useEditor()
  const name = line.description
  const quantity = formatQuantity(line.quantityMilli)

  function stepLine(direction: 1 | -1): void {
    updateDraft((draft) => stepQuantity(draft, line.id, direction, session.source))
  }

  return (
    <View
      role="group"
      aria-label={t('editor.line.quantityOf', { name, quantity })}
      style={styles.stepper}
    >
      <View style={styles.track} />
      <Touchable
        aria-label={t('editor.line.decrease', { name })}
        onPress={() => stepLine(-1)}
        style={styles.button}
      >
        <Icon name="remove" size={18} color="primary" />
      </Touchable>
      <View style={styles.quantity}>
        <Text variant="heading" align="center" aria-live="polite">
          {quantity}
        </Text>
      </View>
      <Touchable
        aria-label={t('editor.line.increase', { name })}
        disabled={line.quantityMilli >= getQuantityLimit(line, session.source)}
        onPress={() => stepLine(1)}
        style={styles.button}
      >
        <Icon name="add" size={18} color="primary" />
      </Touchable>
    </View>
  )
}

// The buttons are full touch targets that extend past the track and under the quantity.
const useStyles = createStyles((colors) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.xs },
  track: {
    position: 'absolute',
    inset: spacing.xs,
    borderRadius: radius.field,
    backgroundColor: colors.muted,
  },
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  quantity: { minWidth: 38, marginHorizontal: -spacing.md, pointerEvents: 'none' },
}))
