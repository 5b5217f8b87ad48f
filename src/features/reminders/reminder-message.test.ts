import { expect, test } from 'vitest'

import { LANGUAGES } from '@/i18n/translate'

import { getDefaultTemplate, templateSchema } from './message-template'
import { buildReminderMessage } from './reminder-message'

const INPUT = {
  language: 'en' as const,
  template: '{amount}',
  business: { name: 'Gupta Store', upiId: null },
  partyName: 'Anil',
  due: {
    amountPaise: 68_050,
    dueDate: '2027-01-05',
    billNumbers: ['INV/1'],
    totalBalancePaise: null,
  },
}

test.each([
  ['en', 'Dear Anil, ₹680.50 is pending on bill INV/1. Due date: 5 January 2027.'],
  ['hi', 'नमस्ते Anil, बिल INV/1 के ₹680.50 बाकी हैं। पेमेंट की तारीख: 5 जनवरी 2027।'],
] as const)('the default message in %s states the amount and due date', (language, expected) => {
  const template = getDefaultTemplate(language)

  expect(buildReminderMessage({ ...INPUT, language, template })).toContain(expected)
})

test.each([
  [[], 'your account'],
  [['INV/1', 'INV/2'], '2 bills'],
])('bill numbers %j are described as "%s"', (billNumbers, expected) => {
  const due = { ...INPUT.due, billNumbers }

  expect(buildReminderMessage({ ...INPUT, template: '{bills}', due })).toBe(expected)
})

test('a larger total balance gets its own line', () => {
  const due = { ...INPUT.due, totalBalancePaise: 200_000 }

  expect(buildReminderMessage({ ...INPUT, due })).toBe('₹680.50\nTotal balance: ₹2,000')
})

test('the UPI ID gets its own line', () => {
  const business = { ...INPUT.business, upiId: 'gupta@example' }

  expect(buildReminderMessage({ ...INPUT, business })).toBe('₹680.50\nPay by UPI: gupta@example')
})

test('a name is inserted literally', () => {
  const partyName = '{amount} $& Sons'

  expect(buildReminderMessage({ ...INPUT, template: '{name}', partyName })).toBe(partyName)
})

test.each(LANGUAGES)('the default template in %s is valid', (language) => {
  expect(templateSchema.safeParse(getDefaultTemplate(language)).success).toBe(true)
})

test.each([
  ['Pay {amount}', 'reminders.errors.missingPlaceholder', '{date}'],
  ['Pay by {date}', 'reminders.errors.missingPlaceholder', '{amount}'],
  ['{customer}: {amount} by {date}', 'reminders.errors.unknownPlaceholder', '{customer}'],
])('the template "%s" is refused', (template, message, placeholder) => {
  expect(templateSchema.safeParse(template).error?.issues).toMatchObject([
    { message, params: { placeholder } },
  ])
})
