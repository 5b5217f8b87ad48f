import { sumBy } from 'es-toolkit'

import type { CounterPayment } from '@/features/documents/document-draft'

export interface TenderResult {
  /** The amounts kept. */
  payments: CounterPayment[]
  /** Cash to hand back. */
  changePaise: number
  unpaidPaise: number
  /** What the modes other than cash exceed the amount due by. They cannot give change. */
  excessPaise: number
}

/** Sets the amounts handed over (`tenders`, one per mode) against `duePaise`, cash last. */
export function settleTenders(duePaise: number, tenders: readonly CounterPayment[]): TenderResult {
  const nonCashTenders = tenders.filter((tender) => tender.mode !== 'cash')
  const cashPaise = tenders.find((tender) => tender.mode === 'cash')?.amountPaise ?? 0
  const nonCashPaise = sumBy(nonCashTenders, (tender) => tender.amountPaise)
  const cashDuePaise = Math.max(0, duePaise - nonCashPaise)
  const keptCash: CounterPayment = { mode: 'cash', amountPaise: Math.min(cashPaise, cashDuePaise) }
  return {
    payments: [...nonCashTenders, keptCash].filter((payment) => payment.amountPaise > 0),
    changePaise: cashPaise - keptCash.amountPaise,
    unpaidPaise: cashDuePaise - keptCash.amountPaise,
    excessPaise: Math.max(0, nonCashPaise - duePaise),
  }
}
