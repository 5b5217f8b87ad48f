import { StatusBar } from 'expo-status-bar'
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react'
import { BackHandler, Keyboard, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Column } from '@/components/layout/flex'
import { Dialog } from '@/components/overlay/dialog'
import { Logo } from '@/components/ui/logo'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { useSessionController } from '@/features/auth/components/use-session'
import { useBackHandler } from '@/hooks/use-back-handler'
import { useServices } from '@/hooks/use-services'
import { describeError } from '@/i18n/describe-error'
import { useTranslate } from '@/i18n/use-translate'
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens'

import type { LockRecord } from '../lock-record'
import { PinPad } from './pin-pad'
import { useHasBiometrics, useLockController, useWrongPinMessage } from './use-app-lock'

export function LockScreen({ record }: { record: LockRecord }): ReactNode {
  const t = useTranslate()
  const insets = useSafeAreaInsets()
  const { crashReporter } = useServices()
  const lockController = useLockController()
  const sessionController = useSessionController()
  const offersBiometrics = useHasBiometrics() && record.allowsBiometrics
  const wrongPinMessage = useWrongPinMessage(record)
  // The app's toasts and dialogs are behind this screen, so it shows its own.
  const [failureMessage, setFailureMessage] = useState<string>()
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false)

  function showFailure(error: unknown): void {
    crashReporter.reportError(error)
    setFailureMessage(describeError(error))
  }

  async function submitPin(pin: string): Promise<void> {
    setFailureMessage(undefined)
    await lockController.verifyPin(pin).catch(showFailure)
  }

  function promptBiometrics(): void {
    lockController.unlockWithBiometrics().catch(showFailure)
  }

  function closeSignOutDialog(isConfirmed: boolean): void {
    setIsConfirmingSignOut(false)
    if (isConfirmed) sessionController.endSession('signed_out').catch(showFailure)
  }

  const promptOnOpen = useEffectEvent(promptBiometrics)
  useEffect(() => {
    if (offersBiometrics) promptOnOpen()
  }, [offersBiometrics])
  useBackHandler(() => BackHandler.exitApp())
  useDismissedKeyboard()

  return (
    <>
      <StatusBar style="light" />
      <View
        role="dialog"
        aria-label={t('appLock.title')}
        aria-hidden={isConfirmingSignOut}
        style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <Column gap="md" align="center" justify="flex-end" style={styles.heading}>
            <Logo size={64} />
            <Text role="heading" variant="title" color="onNavigation">
              {t('appLock.enterPin')}
            </Text>
          </Column>
          <PinPad
            isNavy
            pinLength={record.pinLength}
            error={failureMessage ?? wrongPinMessage}
            extraKey={
              offersBiometrics && {
                icon: 'finger-print',
                label: t('appLock.biometrics'),
                onPress: promptBiometrics,
              }
            }
            onSubmit={submitPin}
          />
          <Column align="center" justify="flex-end" style={styles.footer}>
            <Touchable onPress={() => setIsConfirmingSignOut(true)} style={styles.link}>
              <Text variant="bodyMedium" color="navigationLink">
                {t('appLock.forgotPin')}
              </Text>
            </Touchable>
          </Column>
        </ScrollView>
      </View>
      {isConfirmingSignOut && (
        <Dialog
          title={t('appLock.forgotPin')}
          message={t('appLock.forgotMessage')}
          confirmLabel={t('account.signOut')}
          onClose={closeSignOutDialog}
        />
      )}
    </>
  )
}

/** A link can open a screen behind the lock whose field takes the focus. */
function useDismissedKeyboard(): void {
  useEffect(() => {
    Keyboard.dismiss()
    const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss())
    return () => subscription.remove()
  }, [])
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.lg,
  },
  heading: { flexGrow: 3 },
  footer: { flexGrow: 1 },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.lg },
})
