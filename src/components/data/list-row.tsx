import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Column, Row } from '@/components/layout/flex'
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
  const { onPress } = props
  const content = (
    <>
      {props.leading}
      <RowTexts {...props} />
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

function RowTexts(props: ListRowProps): ReactNode {
  const title = (
    <Text variant="bodyMedium" color={props.titleColor} numberOfLines={2}>
      {props.title}
    </Text>
  )
  const value = props.value !== undefined && (
    <Text
      variant="heading"
      align="right"
      color={props.isValueStruck ? 'mutedForeground' : props.valueColor}
      style={props.isValueStruck && styles.struck}
    >
      {props.value}
    </Text>
  )
  const subtitle = renderDetail(props.subtitle, 'left')
  const valueDetail = renderDetail(props.valueDetail, 'right')

  // Each line divides its own width, so a wide `valueDetail` does not wrap the title.
  if (subtitle && value && valueDetail) {
    return (
      <Column flex={1}>
        <Row gap="md" align="flex-end">
          <Column flex={1}>{title}</Column>
          <View style={styles.lineValue}>{value}</View>
        </Row>
        <Row gap="md" align="flex-start">
          <Column flex={1}>{subtitle}</Column>
          <View style={styles.lineValue}>{valueDetail}</View>
        </Row>
      </Column>
    )
  }
  return (
    <>
      <Column flex={1}>
        {title}
        {subtitle}
      </Column>
      {(value || valueDetail) && (
        <View style={styles.values}>
          {value}
          {valueDetail}
        </View>
      )}
    </>
  )
}

function renderDetail(detail: ReactNode, align: 'left' | 'right'): ReactNode {
  if (typeof detail !== 'string') return detail
  if (detail === '') return null
  return (
    <Text variant="caption" align={align} numberOfLines={2}>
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
  lineValue: { maxWidth: '70%' },
  struck: { textDecorationLine: 'line-through' },
})
