import { expect, jest, test } from '@jest/globals'

import { locale } from './locale'

jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageTag: 'hi-IN', languageCode: 'hi' },
    { languageTag: 'en-IN', languageCode: 'en' },
  ],
}))

test('the language is the first preferred one, without its region', () => {
  expect(locale.getLanguageCode()).toBe('hi')
})
