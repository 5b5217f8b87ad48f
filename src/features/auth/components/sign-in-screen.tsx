import { useState, type ReactNode } from 'react'
import { z } from 'zod'
import { useStore } from 'zustand'

import { useSchemaForm } from '@/components/form/use-schema-form'
import { Button } from '@/components/ui/button'
import { Notice } from '@/components/ui/notice'
import { useServices } from '@/hooks/use-services'
import { useTranslate } from '@/i18n/use-translate'
import { emailSchema } from '@/lib/field-schemas'

import { requestEmailCode } from '../sign-in-service'
import { EmailCodeScreen } from './email-code-screen'
import { FailureNotice } from './failure-notice'
import { ProviderButtons, type SignInMethod } from './provider-buttons'
import { SignInLayout } from './sign-in-layout'
import { useSessionController } from './use-session'
import { useSignInRequest } from './use-sign-in-request'

const signInSchema = z.object({ email: emailSchema })

export function SignInScreen(): ReactNode {
  const t = useTranslate()
  const { apiTransport, SignInFooter } = useServices()
  const endReason = useStore(useSessionController().state, (state) => state.endReason)
  const request = useSignInRequest<SignInMethod>()
  const [codeRecipient, setCodeRecipient] = useState<string | null>(null)
  const form = useSchemaForm({
    schema: signInSchema,
    defaultValues: { email: '' },
    onSubmit: ({ email }) =>
      request.run('email', async () => {
        await requestEmailCode(apiTransport, email)
        setCodeRecipient(email)
      }),
  })

  if (codeRecipient !== null) {
    return <EmailCodeScreen email={codeRecipient} onBack={() => setCodeRecipient(null)} />
  }
  return (
    <SignInLayout>
      {endReason && (
        <Notice
          tone="primary"
          icon="information-circle-outline"
          message={t(`auth.endReason.${endReason}`)}
        />
      )}
      <form.AppField name="email" listeners={{ onChange: request.clearFailure }}>
        {(field) => (
          <field.TextField
            kind="email"
            label={t('common.email')}
            placeholder={t('auth.emailPlaceholder')}
            autoComplete="email"
            enterKeyHint="send"
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.AppField>
      {request.failure && <FailureNotice {...request.failure} />}
      <Button
        label={t('auth.sendCode')}
        isBusy={request.runningName === 'email'}
        onPress={form.handleSubmit}
      />
      <ProviderButtons request={request} />
      {SignInFooter && <SignInFooter />}
    </SignInLayout>
  )
}
