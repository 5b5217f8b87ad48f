import type { ReactNode } from 'react'

import { Column, Row } from '@/components/layout/flex'
import { Button } from '@/components/ui/button'
import { Divider } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { useServices } from '@/hooks/use-services'
import { useTranslate } from '@/i18n/use-translate'

import { signInWithApple, signInWithGoogle, type SessionResponse } from '../sign-in-service'
import { SignInProgress } from './sign-in-progress'
import { useSessionController } from './use-session'
import type { SignInRequest } from './use-sign-in-request'

export type SignInMethod = 'email' | 'google' | 'apple'

export function ProviderButtons({ request }: { request: SignInRequest<SignInMethod> }): ReactNode {
  const t = useTranslate()
  const { apiTransport, appleSignIn, googleSignIn, cryptography } = useServices()
  const controller = useSessionController()
  if (!googleSignIn && !appleSignIn) return null

  function startSignIn(method: SignInMethod, signIn: () => Promise<SessionResponse | null>): void {
    void request.run(method, async () => {
      const response = await signIn()
      if (response) await controller.startSession(response)
    })
  }

  return (
    <>
      <Row gap="md">
        <Column flex={1}>
          <Divider />
        </Column>
        <Text variant="caption">{t('auth.or')}</Text>
        <Column flex={1}>
          <Divider />
        </Column>
      </Row>
      {googleSignIn && (
        <Button
          variant="outline"
          icon="logo-google"
          label={t('auth.google')}
          isBusy={request.runningName === 'google'}
          onPress={() => startSignIn('google', () => signInWithGoogle(apiTransport, googleSignIn))}
        />
      )}
      {request.runningName === 'apple' && <SignInProgress />}
      {request.runningName !== 'apple' && appleSignIn && (
        <appleSignIn.Button
          onPress={() =>
            startSignIn('apple', () => signInWithApple(apiTransport, appleSignIn, cryptography))
          }
        />
      )}
    </>
  )
}
