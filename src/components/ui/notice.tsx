import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useColors } from '@/theme/theme'
import { fontFamilies, MIN_TOUCH_SIZE, radius, spacing, TONES, type Tone } from '@/theme/tokens'

import { Icon, type IconName } from './icon'
import { Text } from './text'
import { Touchable } from './touchable'

interface NoticeProps {
  message: string
  tone?: Tone
  icon?: IconName
  action?: { label: string; onPress(): unknown }
}

/** A message that stays on the screen until its cause is gone. */
export function Notice({
  message,
  tone = 'warning',
  icon = 'alert-circle-outline',
  action,
}: NoticeProps): ReactNode {
  const { text, background } = TONES[tone]
  const backgroundColor = useColors()[background]
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon} size={18} color={text} />
      <Text variant="label" color={text} aria-live="polite" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="label" color={text} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.field,
  },
  message: { flex: 1, paddingVertical: 10 },
  action: { minHeight: MIN_TOUCH_SIZE, maxWidth: '40%', justifyContent: 'center' },
  actionLabel: { fontFamily: fontFamilies.semibold, textDecorationLine: 'underline' },
})
