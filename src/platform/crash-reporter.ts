import type * as Crashlytics from '@react-native-firebase/crashlytics'
import Constants from 'expo-constants'
import { Platform } from 'react-native'

import { sanitizeError } from '@/features/crash-reports/sanitize-error'

export interface CrashReporter {
  reportError(error: unknown): void
}

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean
    onUnhandled(rejectionId: number, reason: unknown): void
  }): void
}

const consoleReporter: CrashReporter = {
  reportError: (error) => console.error(__DEV__ ? error : sanitizeError(error)),
}

/** Also reports uncaught errors and unhandled rejections. Without Firebase, it only logs. */
export function createCrashReporter(): CrashReporter {
  const platformConfig = Constants.expoConfig?.[Platform.OS === 'ios' ? 'ios' : 'android']
  if (!platformConfig?.googleServicesFile) return consoleReporter

  // eslint-disable-next-line @typescript-eslint/no-require-imports -- loading it throws in a build without Firebase
  const library = require('@react-native-firebase/crashlytics') as typeof Crashlytics
  const crashlytics = library.getCrashlytics()
  // Collection is off in debug builds, whose error overlay needs the original messages.
  if (!crashlytics.isCrashlyticsCollectionEnabled) return consoleReporter

  function reportError(error: unknown): void {
    library.recordError(crashlytics, sanitizeError(error))
  }

  // getCrashlytics() has installed a global handler that sends each error's message unchanged.
  const handleUncaughtError = ErrorUtils.getGlobalHandler()
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    handleUncaughtError(sanitizeError(error), isFatal),
  )
  // The library's own rejection tracker watches only the `promise` polyfill, which Hermes replaces.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_, reason) => reportError(reason),
  })
  return { reportError }
}
