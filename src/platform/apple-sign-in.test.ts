import { expect, jest, test } from '@jest/globals'
import { signInAsync, type AppleAuthenticationCredential } from 'expo-apple-authentication'
import { Platform } from 'react-native'

import { createAppleSignIn } from './apple-sign-in'

jest.mock('expo-apple-authentication', () => ({
  signInAsync: jest.fn(),
  AppleAuthenticationScope: { FULL_NAME: 0, EMAIL: 1 },
}))

function requestCredential() {
  jest.replaceProperty(Platform, 'OS', 'ios')
  return createAppleSignIn(true)!.requestCredential('nonce-hash')
}

function mockCredential(givenName: string | null, familyName: string | null) {
  jest.mocked(signInAsync).mockResolvedValue({
    identityToken: 'id-token',
    authorizationCode: 'code',
    fullName: { givenName, familyName },
  } as AppleAuthenticationCredential)
}

test.each<['android' | 'ios', boolean]>([
  ['android', true],
  ['ios', false],
])('Apple is unavailable on %s when isEnabled is %s', (platform, isEnabled) => {
  jest.replaceProperty(Platform, 'OS', platform)

  expect(createAppleSignIn(isEnabled)).toBeNull()
})

test('the first sign-in resolves to the token, code and name', async () => {
  mockCredential('Asha', 'Gupta')

  expect(await requestCredential()).toEqual({
    idToken: 'id-token',
    authorizationCode: 'code',
    fullName: 'Asha Gupta',
  })
})

test('a later sign-in has no name', async () => {
  mockCredential(null, null)

  expect((await requestCredential())?.fullName).toBeNull()
})

test('the nonce hash is passed to Apple', async () => {
  mockCredential(null, null)

  await requestCredential()

  expect(signInAsync).toHaveBeenLastCalledWith(expect.objectContaining({ nonce: 'nonce-hash' }))
})

test('a cancelled sign-in resolves to null', async () => {
  jest.mocked(signInAsync).mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' })

  expect(await requestCredential()).toBeNull()
})

test('any other failure rejects', async () => {
  jest.mocked(signInAsync).mockRejectedValue({ code: 'ERR_REQUEST_FAILED' })

  await expect(requestCredential()).rejects.toEqual({ code: 'ERR_REQUEST_FAILED' })
})
