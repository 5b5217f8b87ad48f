/**
 * A ledger small enough to work out on paper. Amounts are in rupees; today is Friday 8 Jan 2027.
 *
 * Date    Entry                                             Taxable     GST   Total  Cost
 * 1 Jun   Opening: 10 Kettle at 600 and 5 Lamp at 200; Sharma owes 500; Agarwal is owed 1,000
 * 2 Nov   PB 1, Agarwal: 10 Kettle at 700, 20 Rice at 400,
 *           freight 100. A Kettle now costs 650              15,100   1,678  16,778
 * 3 Nov   INV 1, Mehta (another state): 2 Kettle              2,000     360   2,360  1,300
 * 13 Nov  Mehta pays 1,000 by bank
 * 1 Dec   PR 1 on PB 1: 2 Rice                                  800      40     840
 *         Agarwal is paid 10,000 by cheque on PB 1. Rent of 2,000 is paid in cash
 * 7 Dec   4 Kettle go to Branch                                                      2,600
 *         QT 1, Sharma: 5 Kettle, 4 Rice; it becomes SO 1     7,000   1,000   8,000
 *         EST 1, Mehta: 1 Lamp                                  300      54     354
 * 14 Dec  DC 1 from SO 1: 3 Kettle                            3,000     540   3,540  1,950
 * 21 Dec  INV 2 from DC 1: 2 Kettle                           2,000     360   2,360  1,300
 * 4 Jan   PO 1, Bharat: 10 Rice at 440                        4,400     220   4,620
 *         PB 2 from PO 1: 6 Rice. Rice now costs 410          2,640     132   2,772
 * 5 Jan   INV 3, Sharma: 3 Kettle less 10% (2,430), 12 Rice
 *           (5,400), after 900 off the bill; delivery 100     7,930  725.40   8,655  6,870
 * 6 Jan   SR 1 on INV 3: 2 Rice                                 900      45     945    820
 *         Sharma pays 2,000 by UPI on INV 3. Mehta leaves an advance of 300 in cash
 * 7 Jan   INV 4, walk-in: 1 Kettle, cancelled. 1 Kettle is damaged. Mehta is reminded
 * 8 Jan   Branch, by Ravi: 1 Kettle and 2 Soap (no cost, no
 *           stock), paid 280 in cash and 1,000 by UPI         1,100     180   1,280    650
 *         Branch pays electricity by UPI, with input credit     500      90     590
 */
import type { Item, Party } from '@/db/schema'
import { cancelDocument } from '@/features/documents/document-service'
import { createExpense } from '@/features/expenses/expense-service'
import { createListEntry } from '@/features/managed-lists/managed-list-service'
import { createStockEntry } from '@/features/stock/stock-service'

import {
  createTestDocument,
  createTestInvoice,
  createTestItem,
  createTestParty,
  recordTestPayment,
} from './factories'
import { createLinkedDocument } from './linked-documents'
import {
  addTestStore,
  createTestContext,
  storeServerRecord,
  type TestContext,
} from './test-context'

export interface ReportLedger
  extends
    Record<'main' | 'branch', TestContext>,
    Record<'kettle' | 'rice' | 'soap' | 'lamp', Item>,
    Record<'sharma' | 'mehta' | 'agarwal' | 'bharat', Party> {}

export async function createReportLedger(): Promise<ReportLedger> {
  const ledger = await createOpeningRecords()
  await enterNovember(ledger)
  await enterDecember(ledger)
  await enterJanuary(ledger)
  await enterBranchDay(ledger)
  return ledger
}

async function createOpeningRecords(): Promise<ReportLedger> {
  const main = await createTestContext({ date: '2026-06-01' })
  const groupId = await createListEntry(main, 'party_group', 'Wholesale')
  return {
    main,
    branch: await addTestStore(main, 'Branch'),
    kettle: await createTestItem(main, {
      name: 'Kettle',
      sku: 'KT-1',
      openingQuantityMilli: 10_000,
    }),
    rice: await createTestItem(main, {
      name: 'Rice',
      unit: 'BAG',
      hsnSac: '1006',
      salePricePaise: 52_500,
      priceIncludesTax: true,
      purchasePricePaise: 40_000,
      taxRateBps: 500,
      lowStockLevelMilli: 15_000,
    }),
    soap: await createTestItem(main, {
      name: 'Soap',
      hsnSac: null,
      salePricePaise: 5000,
      purchasePricePaise: null,
      taxRateBps: 0,
    }),
    lamp: await createTestItem(main, {
      name: 'Lamp',
      hsnSac: '9405',
      salePricePaise: 30_000,
      purchasePricePaise: 20_000,
      openingQuantityMilli: 5000,
    }),
    sharma: await createTestParty(main, {
      name: 'Sharma',
      phone: '9000000001',
      groupId,
      creditDays: 15,
      openingBalancePaise: 50_000,
    }),
    mehta: await createTestParty(main, {
      name: 'Mehta',
      gstin: '29ZZZCZ0002Z1ZV',
      stateCode: '29',
    }),
    agarwal: await createTestParty(main, {
      name: 'Agarwal',
      type: 'supplier',
      creditDays: 30,
      openingBalancePaise: -100_000,
    }),
    bharat: await createTestParty(main, { name: 'Bharat', type: 'supplier', creditDays: 5 }),
  }
}

/** Includes the settlement of November's purchase on 1 December. */
async function enterNovember({ main, kettle, rice, mehta, agarwal }: ReportLedger): Promise<void> {
  main.setDate('2026-11-02')
  const bill = await createTestDocument(main, 'purchase_bill', {
    party: agarwal,
    supplierBillNumber: 'A-17',
    lines: [
      { item: kettle, quantityMilli: 10_000, ratePaise: 70_000 },
      { item: rice, quantityMilli: 20_000 },
    ],
    charges: [{ label: 'Freight', amountPaise: 10_000, taxRateBps: 1800 }],
  })
  main.setDate('2026-11-03')
  await createTestInvoice(main, { party: mehta, item: kettle, quantityMilli: 2000 })
  main.setDate('2026-11-13')
  await recordTestPayment(main, mehta, 100_000, { mode: 'bank' })
  main.setDate('2026-12-01')
  await createLinkedDocument(main, bill, 'purchase_return', {
    quantitiesMilli: [0, 2000],
    charges: [],
  })
  await recordTestPayment(main, agarwal, 1_000_000, {
    ledgerType: 'purchase',
    direction: 'out',
    mode: 'cheque',
    reference: '000123',
    firstEntryId: bill.id,
  })
}

async function enterDecember(ledger: ReportLedger): Promise<void> {
  const { main, branch, kettle, rice, lamp, sharma, mehta } = ledger
  await createExpense(main, {
    categoryId: await createListEntry(main, 'expense_category', 'Rent'),
    date: '2026-12-01',
    mode: 'cash',
    amountPaise: 200_000,
    note: 'December',
    gst: null,
  })
  main.setDate('2026-12-07')
  await createStockEntry(main, {
    type: 'transfer',
    destinationStoreId: branch.storeId,
    date: '2026-12-07',
    note: null,
    lines: [{ itemId: kettle.id, quantityMilli: 4000 }],
  })
  const quotation = await createTestDocument(main, 'quotation', {
    party: sharma,
    lines: [
      { item: kettle, quantityMilli: 5000 },
      { item: rice, quantityMilli: 4000 },
    ],
  })
  const order = await createLinkedDocument(main, quotation, 'sales_order')
  await createTestDocument(main, 'estimate', { party: mehta, item: lamp })
  main.setDate('2026-12-14')
  const challan = await createLinkedDocument(main, order, 'delivery_challan', {
    quantitiesMilli: [3000, 0],
  })
  main.setDate('2026-12-21')
  await createLinkedDocument(main, challan, 'invoice', { quantitiesMilli: [2000] })
}

async function enterJanuary(ledger: ReportLedger): Promise<void> {
  const { main, kettle, rice, sharma, mehta, bharat } = ledger
  main.setDate('2027-01-04')
  const order = await createTestDocument(main, 'purchase_order', {
    party: bharat,
    lines: [{ item: rice, quantityMilli: 10_000, ratePaise: 44_000 }],
  })
  await createLinkedDocument(main, order, 'purchase_bill', { quantitiesMilli: [6000] })
  main.setDate('2027-01-05')
  const invoice = await createTestInvoice(main, {
    party: sharma,
    lines: [
      { item: kettle, quantityMilli: 3000, discountBps: 1000 },
      { item: rice, quantityMilli: 12_000 },
    ],
    billDiscount: { kind: 'amount', amountPaise: 90_000 },
    charges: [{ label: 'Delivery', amountPaise: 10_000, taxRateBps: 1800 }],
  })
  main.setDate('2027-01-06')
  await createLinkedDocument(main, invoice, 'sales_return', {
    quantitiesMilli: [0, 2000],
    charges: [],
  })
  await recordTestPayment(main, sharma, 200_000, { mode: 'upi', firstEntryId: invoice.id })
  await recordTestPayment(main, mehta, 30_000, { allocations: [] })
  main.setDate('2027-01-07')
  await cancelDocument(main, (await createTestInvoice(main, { item: kettle })).id, 'Wrong item')
  await createStockEntry(main, {
    type: 'damage',
    date: '2027-01-07',
    note: 'Dented',
    lines: [{ itemId: kettle.id, quantityMilli: -1000 }],
  })
  await storeServerRecord(main, 'reminder', main.generateId(), {
    storeId: main.storeId,
    partyId: mehta.id,
    documentId: null,
    channel: 'sms',
    status: 'sent',
    sentAt: main.getTime(),
  })
}

async function enterBranchDay({ branch, kettle, soap }: ReportLedger): Promise<void> {
  branch.setDate('2027-01-08')
  const ravi = { ...branch, userId: branch.generateId() }
  await storeServerRecord(branch, 'staff_name', branch.generateId(), {
    userId: ravi.userId,
    name: 'Ravi',
  })
  await createTestInvoice(ravi, {
    lines: [{ item: kettle }, { item: soap, quantityMilli: 2000 }],
    payments: [
      { mode: 'cash', amountPaise: 28_000 },
      { mode: 'upi', amountPaise: 100_000 },
    ],
  })
  await createExpense(branch, {
    categoryId: await createListEntry(branch, 'expense_category', 'Electricity'),
    date: '2027-01-08',
    mode: 'upi',
    amountPaise: 59_000,
    note: null,
    gst: { taxRateBps: 1800, supplierGstin: null, billNumber: 'E-1', hasInputCredit: true },
  })
}
