import { beforeEach, expect, jest, test } from '@jest/globals'
import { GoogleSignin, type User } from '@react-native-google-signin/google-signin'
import { Platform } from 'react-native'

import { createGoogleSignIn } from './google-sign-in'

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}))

const library = jest.mocked(GoogleSignin)

function requestIdToken() {
  return createGoogleSignIn({ webClientId: 'web', iosClientId: 'ios' })!.requestIdToken()
}

beforeEach(() => {
  jest.clearAllMocks()
  library.hasPlayServices.mockResolvedValue(true)
  library.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'id-token' } as User })
})

test('Google is unavailable without a web client id', () => {
  expect(createGoogleSignIn({ iosClientId: 'ios' })).toBeNull()
})

test('only iOS also needs an iOS client id', () => {
  expect(createGoogleSignIn({ webClientId: 'web' }) === null).toBe(Platform.OS === 'ios')
})

test('a sign-in resolves to the ID token', async () => {
  expect(await requestIdToken()).toBe('id-token')
})

test('a sign-in leaves no Google account selected', async () => {
  await requestIdToken()

  expect(library.signOut).toHaveBeenCalled()
})

test('a cancelled sign-in resolves to null', async () => {
  library.signIn.mockResolvedValue({ type: 'cancelled', data: null })

  expect(await requestIdToken()).toBeNull()
})

test('a phone without Play services gets its own message', async () => {
  library.hasPlayServices.mockRejectedValue(new Error('Play services not available'))

  await expect(requestIdToken()).rejects.toThrow('auth.errors.noPlayServices')
})
