import { expect, test } from 'vitest'

import { requireApiUrl } from './api-url'

test('a release build accepts an HTTPS address', () => {
  expect(requireApiUrl('https://api.example.com', false)).toBe('https://api.example.com')
})

test.each(['http://api.example.com', 'api.example.com'])('a release build refuses %s', (apiUrl) => {
  expect(() => requireApiUrl(apiUrl, false)).toThrow('must start with https://')
})

test('a development build accepts an HTTP address', () => {
  expect(requireApiUrl('http://localhost:8000', true)).toBe('http://localhost:8000')
})

test('a missing address is refused', () => {
  expect(() => requireApiUrl(undefined, true)).toThrow('EXPO_PUBLIC_API_URL is not set')
})
