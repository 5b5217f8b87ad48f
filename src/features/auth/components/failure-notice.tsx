import type { ReactNode } from 'react'

import { hasApiErrorCode } from '@/api/api-error'
import { Notice } from '@/components/ui/notice'
import { describeError } from '@/i18n/describe-error'
import { useTranslate } from '@/i18n/use-translate'

import type { SignInFailure } from './use-sign-in-request'

export function FailureNotice({ error, retry }: SignInFailure): ReactNode {
  const t = useTranslate()
  // The server also refuses reserved domains such as .test, which the form accepts.
  if (error.code === 'invalid_request') {
    return <Notice tone="destructive" message={t('validation.email')} />
  }
  const canRetry = !hasApiErrorCode(error, 'invalid_code', 'email_unverified', 'rate_limited')
  return (
    <Notice
      tone="destructive"
      message={describeError(error)}
      action={canRetry ? { label: t('common.retry'), onPress: retry } : undefined}
    />
  )
}
