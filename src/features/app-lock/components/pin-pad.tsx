import { range } from 'es-toolkit'
import { useEffect, useState, type ReactNode } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'

import { Column, Row } from '@/components/layout/flex'
import { Button } from '@/components/ui/button'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { useAction } from '@/hooks/use-action'
import { useTranslate } from '@/i18n/use-translate'
import { useColors } from '@/theme/theme'
import { radius } from '@/theme/tokens'

import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../lock-record'
import { Keypad, type KeypadProps } from './keypad'

interface PinPadProps extends Pick<KeypadProps, 'isNavy' | 'extraKey'> {
  /** The last digit submits. Without it, the user chooses the length and taps Continue. */
  pinLength?: number
  error?: string
  onSubmit(pin: string): unknown
}

export function PinPad({ pinLength, error, onSubmit, ...keypad }: PinPadProps): ReactNode {
  const t = useTranslate()
  const color = useColors()[keypad.isNavy ? 'onNavigation' : 'primary']
  const [pin, setPin] = useState('')
  const submission = useAction(async (enteredPin: string) => {
    try {
      await onSubmit(enteredPin)
    } finally {
      setPin('')
    }
  })

  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error)
  }, [error])

  function appendDigit(digit: string): void {
    if (submission.isRunning || pin.length === MAX_PIN_LENGTH) return
    const enteredPin = pin + digit
    setPin(enteredPin)
    if (enteredPin.length === pinLength) void submission.run(enteredPin)
  }

  return (
    <Column gap="md" style={styles.pad}>
      <Row
        accessible
        role="img"
        aria-label={t('appLock.digitCount', { digitCount: pin.length })}
        gap="lg"
        justify="center"
        style={styles.dots}
      >
        {range(pinLength ?? Math.max(MIN_PIN_LENGTH, pin.length)).map((index) => (
          <View
            key={index}
            style={[
              styles.dot,
              { borderColor: color },
              index < pin.length && { backgroundColor: color },
            ]}
          />
        ))}
      </Row>
      <View style={styles.message}>
        {error !== undefined && <Notice tone="destructive" message={error} />}
        {error === undefined && pinLength === undefined && (
          <Text variant="caption" align="center">
            {t('appLock.pinRule')}
          </Text>
        )}
      </View>
      <Keypad {...keypad} onDigit={appendDigit} onDelete={() => setPin(pin.slice(0, -1))} />
      {pinLength === undefined && (
        <Button
          label={t('appLock.continue')}
          isDisabled={pin.length < MIN_PIN_LENGTH}
          onPress={() => submission.run(pin)}
        />
      )}
    </Column>
  )
}

const styles = StyleSheet.create({
  pad: { width: '100%', maxWidth: 400, alignSelf: 'center' },
  dots: { height: 32 },
  dot: { width: 16, height: 16, borderRadius: radius.pill, borderWidth: 2 },
  // Reserved, so that the keys do not move under the thumb when an error appears.
  message: { minHeight: 40, justifyContent: 'center' },
})
