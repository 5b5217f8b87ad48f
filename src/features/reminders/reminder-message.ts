import { compact } from 'es-toolkit'

import type { Business } from '@/db/schema'
import { formatDate } from '@/i18n/date-format'
import { i18n, type Language, type Translate } from '@/i18n/translate'
import { formatMoneyShort } from '@/lib/number-format'

import { fillTemplate } from './message-template'
import type { AmountDue } from './reminder-repository'

interface MessageInput {
  /** The customer's language, which need not be the app's. */
  language: Language
  template: string
  business: Pick<Business, 'name' | 'upiId'>
  partyName: string
  due: AmountDue
}

export function buildReminderMessage(input: MessageInput): string {
  const { language, template, business, partyName, due } = input
  const t = i18n.getFixedT(language) as Translate
  return compact([
    fillTemplate(template, {
      name: partyName,
      amount: formatMoneyShort(due.amountPaise),
      date: formatDate(due.dueDate, 'd MMMM yyyy', language),
      bills: describeBills(t, due.billNumbers),
      shop: business.name,
    }),
    due.totalBalancePaise !== null &&
      t('reminders.message.balance', { amount: formatMoneyShort(due.totalBalancePaise) }),
    business.upiId !== null && t('reminders.message.upi', { upiId: business.upiId }),
  ]).join('\n')
}

function describeBills(t: Translate, billNumbers: readonly string[]): string {
  const [number] = billNumbers
  if (number === undefined) return t('reminders.message.account')
  if (billNumbers.length === 1) return t('reminders.message.bill', { number })
  return t('reminders.message.bills', { billCount: billNumbers.length })
}
