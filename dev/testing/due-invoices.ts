import type { Party, TradeDocument } from '@/db/schema'
import { getToday, type ServiceContext } from '@/features/businesses/service-context'
import { addDaysToDate } from '@/lib/dates'

import { createTestInvoice, createTestItem, createTestParty } from './factories'

interface DueInvoiceOptions {
  /** Negative for an overdue invoice. */
  daysUntilDue: number
  amountPaise?: number
  party?: Party
}

/** An unpaid invoice, by default of ₹1,180 to a new party. */
export async function createDueInvoice(
  context: ServiceContext,
  { daysUntilDue, amountPaise = 118_000, party }: DueInvoiceOptions,
): Promise<TradeDocument> {
  const today = getToday(context)
  return createTestInvoice(context, {
    party: party ?? (await createTestParty(context)),
    item: await createTestItem(context, { salePricePaise: amountPaise, taxRateBps: 0 }),
    date: addDaysToDate(today, Math.min(daysUntilDue, 0)),
    dueDate: addDaysToDate(today, daysUntilDue),
  })
}
