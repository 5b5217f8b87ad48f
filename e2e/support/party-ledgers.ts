/** A wholesaler's parties, bills and payments, dated relative to today. */
import type { DocumentType, Party } from '@/db/schema'
import { getToday } from '@/features/businesses/service-context'
import type { WorkspaceContext } from '@/features/businesses/workspace'
import { createListEntry } from '@/features/managed-lists/managed-list-service'
import { cancelPayment } from '@/features/payments/payment-service'
import { addDaysToDate } from '@/lib/dates'
import { saveDocument } from '@dev/demo/demo-state'
import { createTestItem, createTestParty, recordTestPayment } from '@dev/testing/factories'

export const LONG_PARTY_NAME = 'Annapurna Agro Foods and General Provision Wholesale Pvt Ltd'

export async function createPartyLedgers(context: WorkspaceContext): Promise<void> {
  const getPastDate = (dayCount: number): string => addDaysToDate(getToday(context), -dayCount)
  const item = await createTestItem(context, { taxRateBps: 0 })
  const addDocument = (
    type: DocumentType,
    party: Party,
    ratePaise: number,
    ageDays: number,
  ): Promise<unknown> =>
    saveDocument(context, type, {
      party,
      lines: [{ item, ratePaise }],
      date: getPastDate(ageDays),
    })

  const sharma = await createTestParty(context, {
    phone: '9000000011',
    email: 'accounts@sharma.example.com',
    gstin: '27ZZZPZ0001Z1Z9',
    address: '22 Laxmi Road, Pune 411030',
    groupId: await createListEntry(context, 'party_group', 'Wholesale'),
    creditDays: 15,
  })
  await addDocument('invoice', sharma, 1_650_000, 30)
  await recordTestPayment(context, sharma, 650_000, { date: getPastDate(24) })
  await addDocument('sales_return', sharma, 80_000, 21)
  await addDocument('invoice', sharma, 1_267_600, 6)
  await recordTestPayment(context, sharma, 500_000, {
    date: getPastDate(3),
    mode: 'upi',
    reference: '400812345678',
  })

  const hotel = await createTestParty(context, {
    name: 'Hotel Annapurna',
    phone: '9100000000',
    groupId: await createListEntry(context, 'party_group', 'Hotels'),
    openingBalancePaise: 482_000,
  })
  await cancelPayment(context, await recordTestPayment(context, hotel, 100_000, { mode: 'cheque' }))
  await recordTestPayment(
    context,
    await createTestParty(context, { name: 'Khan Tea House' }),
    150_000,
  )
  await createTestParty(context, { name: 'Patil Caterers', type: 'both', phone: '9000000012' })

  const supplier = await createTestParty(context, {
    name: 'Mehta Distributors',
    type: 'supplier',
    phone: '9000000013',
  })
  await addDocument('purchase_bill', supplier, 5_840_000, 10)
  await recordTestPayment(context, supplier, 2_000_000, {
    ledgerType: 'purchase',
    direction: 'out',
    mode: 'bank',
  })
  await saveDocument(context, 'invoice', { item })
  await context.syncNow()
}
