import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Column, Row } from '@/components/layout/flex'
import { Icon, type IconName } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { useTranslate } from '@/i18n/use-translate'
import { useColors } from '@/theme/theme'
import { fontFamilies, radius } from '@/theme/tokens'

const DIGIT_ROWS = ['123', '456', '789']

interface IconKey {
  icon: IconName
  label: string
  onPress(): unknown
}

export interface KeypadProps {
  onDigit(digit: string): void
  onDelete(): void
  isNavy?: boolean
  /** Sits to the left of 0. */
  extraKey?: IconKey | false
}

export function Keypad({ onDigit, onDelete, isNavy = false, extraKey }: KeypadProps): ReactNode {
  const t = useTranslate()
  const backgroundColor = useColors()[isNavy ? 'navigationActive' : 'muted']
  const color = isNavy ? 'onNavigation' : 'foreground'

  function renderDigitKey(digit: string): ReactNode {
    return (
      <Touchable
        key={digit}
        onPress={() => onDigit(digit)}
        style={[styles.key, { backgroundColor }]}
      >
        <Text color={color} style={styles.digit}>
          {digit}
        </Text>
      </Touchable>
    )
  }

  function renderIconKey({ icon, label, onPress }: IconKey): ReactNode {
    return (
      <Touchable aria-label={label} onPress={() => onPress()} style={styles.key}>
        <Icon name={icon} size={28} color={color} />
      </Touchable>
    )
  }

  return (
    <Column gap="sm">
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits}>{[...digits].map(renderDigitKey)}</Row>
      ))}
      <Row>
        {extraKey ? renderIconKey(extraKey) : <View style={styles.key} />}
        {renderDigitKey('0')}
        {renderIconKey({
          icon: 'backspace-outline',
          label: t('appLock.deleteDigit'),
          onPress: onDelete,
        })}
      </Row>
    </Column>
  )
}

const styles = StyleSheet.create({
  key: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  digit: { fontSize: 24, lineHeight: 34, fontFamily: fontFamilies.medium },
})
