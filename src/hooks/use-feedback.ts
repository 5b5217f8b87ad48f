import { useMemo } from 'react'

import { showToast } from '@/components/overlay/toast'
import { describeError, isExpectedError } from '@/i18n/describe-error'

import { useServices } from './use-services'

export interface Feedback {
  /** A toast and a haptic. */
  showSuccess(message: string): void
  /** A toast in the user's words. A defect is also reported. */
  showError(error: unknown): void
}

export function useFeedback(): Feedback {
  const { haptics, crashReporter } = useServices()
  return useMemo(
    () => ({
      showSuccess(message) {
        haptics.signalSuccess()
        showToast(message, 'success')
      },
      showError(error) {
        if (!isExpectedError(error)) crashReporter.reportError(error)
        showToast(describeError(error), 'error')
      },
    }),
    [haptics, crashReporter],
  )
}
