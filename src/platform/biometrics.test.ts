import { expect, jest, test } from '@jest/globals'
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication'

import { biometrics } from './biometrics'

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual<object>('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}))

const labels = { promptMessage: 'Unlock Tarazu', cancelLabel: 'Use PIN' }

test.each<[keyof typeof SecurityLevel, boolean]>([
  ['SECRET', false],
  ['BIOMETRIC_WEAK', false],
  ['BIOMETRIC_STRONG', true],
])('security level %s counts as enrolled: %s', async (level, expected) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel[level])

  expect(await biometrics.isEnrolled()).toBe(expected)
})

test('a match authenticates, with no fallback to the passcode', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true })

  expect(await biometrics.authenticateUser(labels)).toBe(true)
  expect(authenticateAsync).toHaveBeenCalledWith(
    expect.objectContaining({ disableDeviceFallback: true }),
  )
})

test('a cancelled prompt does not authenticate', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'user_cancel' })

  expect(await biometrics.authenticateUser(labels)).toBe(false)
})
