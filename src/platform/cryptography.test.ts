import { expect, jest, test } from '@jest/globals'

import { cryptography } from './cryptography'

jest.mock('expo-crypto', () => {
  const { webcrypto } = jest.requireActual<{ webcrypto: Crypto }>('node:crypto')
  return {
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    digest: webcrypto.subtle.digest.bind(webcrypto.subtle),
    getRandomValues: webcrypto.getRandomValues.bind(webcrypto),
  }
})

test('a SHA-256 hash is lower-case hexadecimal with two digits per byte', async () => {
  expect(await cryptography.calculateSha256(new TextEncoder().encode('abc'))).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  )
})

test('random bytes have the requested length', () => {
  expect(cryptography.getRandomBytes(16)).toHaveLength(16)
})

test('random bytes differ between calls', () => {
  expect(cryptography.getRandomBytes(16)).not.toEqual(cryptography.getRandomBytes(16))
})
