import type { ReactNode } from 'react'

import { Row } from '@/components/layout/flex'
import { Icon, type IconName } from '@/components/ui/icon'
import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { useTranslate } from '@/i18n/use-translate'
import { spacing } from '@/theme/tokens'

import { FieldFrame, type FieldFrameProps } from './field-frame'
import { useFieldStyles } from './field-styles'

interface PickerFieldProps extends FieldFrameProps {
  /** The chosen value as the user reads it. */
  valueLabel: string | null
  onPress(): void
  onClear?(): void
  icon?: IconName
  isDisabled?: boolean
}

/** A field that opens a sheet or picker. Its accessible name is `label: value`. */
export function PickerField({
  valueLabel,
  onPress,
  onClear,
  icon = 'chevron-down',
  isDisabled,
  ...frame
}: PickerFieldProps): ReactNode {
  const t = useTranslate()
  const styles = useFieldStyles()
  const text = valueLabel ?? t('common.choose')
  return (
    <FieldFrame {...frame}>
      <Row gap="xs">
        <Touchable
          aria-label={`${frame.label}: ${text}`}
          disabled={isDisabled}
          onPress={onPress}
          style={[styles.box, frame.error !== undefined && styles.invalid, { flex: 1 }]}
        >
          <Text
            color={valueLabel === null ? 'mutedForeground' : 'foreground'}
            numberOfLines={2}
            style={{ flex: 1, paddingVertical: spacing.xs }}
          >
            {text}
          </Text>
          <Icon name={icon} size={18} color="mutedForeground" />
        </Touchable>
        {onClear && valueLabel !== null && (
          <IconButton
            icon="close"
            label={t('common.clearField', { label: frame.label })}
            color="mutedForeground"
            onPress={onClear}
          />
        )}
      </Row>
    </FieldFrame>
  )
}
