import { useState } from 'react'

import { ApiError } from '@/api/api-error'
import { useAction } from '@/hooks/use-action'

export interface SignInFailure {
  error: ApiError
  retry(): Promise<void>
}

export interface SignInRequest<Name> {
  /** `name` identifies the control that shows the spinner. */
  run(name: Name, sendRequest: () => Promise<void>): Promise<void>
  runningName: Name | null
  failure: SignInFailure | null
  /** Call when the input changes, so that Retry cannot resend the old value. */
  clearFailure(): void
}

/** Runs one request at a time, and keeps an API failure on the screen so that it can be retried. */
export function useSignInRequest<Name extends string>(): SignInRequest<Name> {
  const [latestName, setLatestName] = useState<Name | null>(null)
  const [failedRequest, setFailedRequest] = useState<{
    name: Name
    sendRequest(): Promise<void>
    error: ApiError
  } | null>(null)

  const { run, isRunning } = useAction(async (name: Name, sendRequest: () => Promise<void>) => {
    setLatestName(name)
    setFailedRequest(null)
    try {
      await sendRequest()
    } catch (error) {
      if (!(error instanceof ApiError)) throw error
      setFailedRequest({ name, sendRequest, error })
    }
  })

  return {
    run,
    runningName: isRunning ? latestName : null,
    failure: failedRequest && {
      error: failedRequest.error,
      retry: () => run(failedRequest.name, failedRequest.sendRequest),
    },
    clearFailure: () => setFailedRequest(null),
  }
}
