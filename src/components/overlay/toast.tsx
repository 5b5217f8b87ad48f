import { useEffect, type ReactNode } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import Animated, { FadeIn } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { create } from 'zustand'

import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { useIsLocked } from '@/hooks/use-is-locked'
import { createStyles } from '@/theme/theme'
import { MOTION_DURATION_MS, radius, shadows, spacing } from '@/theme/tokens'

const TOAST_KINDS = {
  success: { icon: 'checkmark-circle', durationMs: 2500 },
  info: { icon: 'information-circle', durationMs: 4000 },
  error: { icon: 'alert-circle', durationMs: 6000 },
} as const

/** Clears a tab bar with a floating button, or a footer. */
const BOTTOM_OFFSET = 140

interface Toast {
  message: string
  kind: keyof typeof TOAST_KINDS
}

const useToast = create<Toast | null>(() => null)

export function showToast(message: string, kind: Toast['kind'] = 'info'): void {
  useToast.setState({ message, kind }, true)
}

export function ToastHost(): ReactNode {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height)
  const toast = useToast()
  const isLocked = useIsLocked()

  useEffect(() => {
    if (toast && !isLocked) AccessibilityInfo.announceForAccessibility(toast.message)
  }, [toast, isLocked])

  useEffect(() => {
    if (!toast) return
    const timer = setTimeout(
      () => useToast.setState(null, true),
      TOAST_KINDS[toast.kind].durationMs,
    )
    return () => clearTimeout(timer)
  }, [toast])

  if (!toast) return null
  // At the bottom, an error would cover the fields of the sheet that failed to save.
  const isError = toast.kind === 'error'
  const position = isError
    ? { top: insets.top + spacing.sm }
    : { bottom: Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET }
  return (
    <View style={[styles.container, position]}>
      <Animated.View
        role="status"
        entering={FadeIn.duration(MOTION_DURATION_MS)}
        style={[styles.toast, isError && styles.error]}
      >
        <Icon name={TOAST_KINDS[toast.kind].icon} size={20} color="background" />
        <Text variant="bodyMedium" color="background">
          {toast.message}
        </Text>
      </Animated.View>
    </View>
  )
}

const useStyles = createStyles((colors) => ({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.button,
    backgroundColor: colors.foreground,
    boxShadow: shadows.floating,
  },
  error: { backgroundColor: colors.destructive },
}))
