import { beforeEach, expect, jest, test } from '@jest/globals'
import { getCrashlytics, recordError, type Crashlytics } from '@react-native-firebase/crashlytics'
import Constants from 'expo-constants'
import { Platform } from 'react-native'

import { createCrashReporter } from './crash-reporter'

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}))
jest.mock('expo-constants', () => ({ expoConfig: {} }))

const error = new TypeError('Sharma Traders owes 1180')
const sanitizedError = new Error('TypeError')
const libraryHandler = jest.fn()
const enablePromiseRejectionTracker =
  jest.fn<(options: { onUnhandled(id: number, reason: unknown): void }) => void>()

function configureFirebase(
  googleServicesFile: string | undefined,
  isCrashlyticsCollectionEnabled = true,
) {
  Object.assign(Constants.expoConfig!, { [Platform.OS]: { googleServicesFile } })
  jest.mocked(getCrashlytics).mockImplementation(() => {
    ErrorUtils.setGlobalHandler(libraryHandler)
    return { isCrashlyticsCollectionEnabled } as Crashlytics
  })
}

beforeEach(() => {
  jest.clearAllMocks()
  Object.assign(globalThis, { HermesInternal: { enablePromiseRejectionTracker } })
  configureFirebase('./firebase-file')
})

test('a reported error is recorded without its message', () => {
  createCrashReporter().reportError(error)

  expect(recordError).toHaveBeenCalledWith(expect.anything(), sanitizedError)
})

test('a crash reaches the handler of Crashlytics without its message', () => {
  createCrashReporter()

  ErrorUtils.getGlobalHandler()(error, true)

  expect(libraryHandler).toHaveBeenCalledWith(sanitizedError, true)
})

test('an unhandled rejection is recorded without its message', () => {
  createCrashReporter()

  enablePromiseRejectionTracker.mock.lastCall![0].onUnhandled(1, error)

  expect(recordError).toHaveBeenCalledWith(expect.anything(), sanitizedError)
})

test('a debug build keeps the message of an uncaught error', () => {
  configureFirebase('./firebase-file', false)
  createCrashReporter()

  ErrorUtils.getGlobalHandler()(error, true)

  expect(libraryHandler).toHaveBeenCalledWith(error, true)
})

test('a build without Firebase logs errors and does not start Crashlytics', () => {
  configureFirebase(undefined)
  const logError = jest.spyOn(console, 'error').mockReturnValueOnce()

  createCrashReporter().reportError(error)

  expect(logError).toHaveBeenCalledTimes(1)
  expect(getCrashlytics).not.toHaveBeenCalled()
})
