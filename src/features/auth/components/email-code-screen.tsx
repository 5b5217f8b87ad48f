import { useRef, type ReactNode } from 'react'
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry'

import { hasApiErrorCode } from '@/api/api-error'
import { Screen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { Button } from '@/components/ui/button'
import { MAX_FONT_SCALE, Text } from '@/components/ui/text'
import { useBackHandler } from '@/hooks/use-back-handler'
import { useFeedback } from '@/hooks/use-feedback'
import { useServices } from '@/hooks/use-services'
import { useTranslate } from '@/i18n/use-translate'
import { createStyles, useColors } from '@/theme/theme'
import { radius, spacing, typography } from '@/theme/tokens'

import { requestEmailCode, verifyEmailCode } from '../sign-in-service'
import { FailureNotice } from './failure-notice'
import { SignInProgress } from './sign-in-progress'
import { useCountdown } from './use-countdown'
import { useSessionController } from './use-session'
import { useSignInRequest } from './use-sign-in-request'

const CODE_LENGTH = 6
const RESEND_DELAY_SECONDS = 30

export function EmailCodeScreen({ email, onBack }: { email: string; onBack(): void }): ReactNode {
  const t = useTranslate()
  const inputTheme = useInputTheme()
  const colors = useColors()
  const { apiTransport } = useServices()
  const { showSuccess } = useFeedback()
  const controller = useSessionController()
  const request = useSignInRequest<'verify' | 'resend'>()
  const countdown = useCountdown(RESEND_DELAY_SECONDS)
  const inputRef = useRef<OtpInputRef>(null)
  useBackHandler(onBack)

  async function verifyCode(code: string): Promise<void> {
    try {
      await controller.startSession(await verifyEmailCode(apiTransport, email, code))
    } catch (error) {
      if (hasApiErrorCode(error, 'invalid_code')) inputRef.current?.clear()
      throw error
    }
  }

  async function resendCode(): Promise<void> {
    await requestEmailCode(apiTransport, email)
    inputRef.current?.clear()
    countdown.restart()
    showSuccess(t('auth.resent'))
  }

  const seconds = countdown.remainingSeconds
  return (
    <Screen
      isNavy
      title={t('auth.codeTitle')}
      summary={<Text color="onNavigationMuted">{t('auth.codeSent', { email })}</Text>}
      onLeave={onBack}
    >
      <ScrollContent>
        <OtpInput
          ref={inputRef}
          type="numeric"
          numberOfDigits={CODE_LENGTH}
          focusColor={colors.primary}
          theme={inputTheme}
          textProps={{ maxFontSizeMultiplier: MAX_FONT_SCALE }}
          textInputProps={{ 'aria-label': t('auth.code') }}
          onTextChange={request.clearFailure}
          onFilled={(code) => request.run('verify', () => verifyCode(code))}
        />
        {request.failure && <FailureNotice {...request.failure} />}
        {request.runningName === 'verify' && <SignInProgress />}
        {seconds > 0 ? (
          <Text color="mutedForeground" align="center">
            {t('auth.resendCountdown', { seconds })}
          </Text>
        ) : (
          <Button
            variant="secondary"
            label={t('auth.resend')}
            isBusy={request.runningName === 'resend'}
            onPress={() => request.run('resend', resendCode)}
          />
        )}
      </ScrollContent>
    </Screen>
  )
}

const useInputTheme = createStyles((colors) => ({
  containerStyle: { gap: spacing.sm, marginTop: spacing.xl, marginBottom: spacing.sm },
  pinCodeContainerStyle: {
    flex: 1,
    borderColor: colors.border,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
  focusedPinCodeContainerStyle: { borderWidth: 2 },
  pinCodeTextStyle: { ...typography.title, color: colors.foreground },
}))
