import { expect, jest, test } from '@jest/globals'
import * as library from 'expo-screen-capture'
import { Platform } from 'react-native'

import { screenPrivacy } from './screen-privacy'

jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}))

const isIos = Platform.OS === 'ios'

test('protection blurs the switcher on iOS and secures the window on Android', async () => {
  await screenPrivacy.enableProtection()

  expect(library.enableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(isIos ? 1 : 0)
  expect(library.preventScreenCaptureAsync).toHaveBeenCalledTimes(isIos ? 0 : 1)
})

test('disabling removes the protection of the same platform', async () => {
  await screenPrivacy.disableProtection()

  expect(library.disableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(isIos ? 1 : 0)
  expect(library.allowScreenCaptureAsync).toHaveBeenCalledTimes(isIos ? 0 : 1)
})
