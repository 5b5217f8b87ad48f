import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Column } from '@/components/layout/flex'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { spacing, type ColorName } from '@/theme/tokens'

export interface ListRowProps {
  title: string
  titleColor?: ColorName
  subtitle?: ReactNode
  /** Usually an `IconTile`. */
  leading?: ReactNode
  /** The figure at the end of the row. */
  value?: string
  valueColor?: ColorName
  isValueStruck?: boolean
  /** Text or a `Badge` under `value`. */
  valueDetail?: ReactNode
  trailing?: ReactNode
  hasChevron?: boolean
  onPress?(): unknown
  role?: 'button' | 'radio' | 'checkbox'
  isChecked?: boolean
}

export function ListRow(props: ListRowProps): ReactNode {
  const { title, titleColor, subtitle, value, valueColor, isValueStruck, valueDetail, onPress } =
    props
  const content = (
    <>
      {props.leading}
      <Column flex={1}>
        <Text variant="bodyMedium" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {renderDetail(subtitle)}
      </Column>
      {(value !== undefined || valueDetail !== undefined) && (
        <View style={styles.values}>
          {value !== undefined && (
            <Text
              variant="heading"
              color={isValueStruck ? 'mutedForeground' : valueColor}
              style={isValueStruck && styles.struck}
            >
              {value}
            </Text>
          )}
          {renderDetail(valueDetail)}
        </View>
      )}
      {props.trailing}
      {props.hasChevron && <Icon name="chevron-forward" size={18} color="mutedForeground" />}
    </>
  )
  if (!onPress) return <View style={styles.row}>{content}</View>
  return (
    <Touchable
      role={props.role}
      aria-checked={props.isChecked}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  )
}

function renderDetail(detail: ReactNode): ReactNode {
  if (typeof detail !== 'string') return detail
  if (detail === '') return null
  return (
    <Text variant="caption" numberOfLines={2}>
      {detail}
    </Text>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  values: { maxWidth: '55%', alignItems: 'flex-end', gap: 1 },
  struck: { textDecorationLine: 'line-through' },
})
