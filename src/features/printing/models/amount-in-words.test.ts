import { afterEach, expect, test } from 'vitest'

import { i18n } from '@/i18n/translate'

import { formatAmountInWords } from './amount-in-words'

afterEach(() => i18n.changeLanguage('en'))

test.each([
  [0, 'Zero Rupees Only'],
  [105, 'One Rupee And Five Paise Only'],
  [14_702_850, 'One Lakh Forty Seven Thousand Twenty Eight Rupees And Fifty Paise Only'],
  [2_500_000_000, 'Two Crore Fifty Lakh Rupees Only'],
])('%i paise is "%s"', (amountPaise, expected) => {
  expect(formatAmountInWords(amountPaise)).toBe(expected)
})

test('the words follow the language of the app', async () => {
  await i18n.changeLanguage('hi')

  expect(formatAmountInWords(1_267_600)).toBe('बारह हज़ार छह सौ छिहत्तर रुपये')
})
