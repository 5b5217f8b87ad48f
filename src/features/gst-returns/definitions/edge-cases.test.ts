import { beforeEach, describe, expect, test } from 'vitest'

import { updateBusiness } from '@/features/businesses/business-service'
import { cancelDocument } from '@/features/documents/document-service'
import type { ReportId } from '@/features/reports/report-types'
import {
  createTestDocument,
  createTestInvoice,
  createTestItem,
  createTestParty,
} from '@dev/testing/factories'
import { runReport } from '@dev/testing/report-runner'
import {
  createTestContext,
  storeServerRecord,
  TEST_DATE,
  type TestContext,
} from '@dev/testing/test-context'

let context: TestContext
beforeEach(async () => void (context = await createTestContext()))

const listRows = async (id: ReportId) => (await runReport(context, id)).rows

test.each(['gstr1-summary', 'gstr3b-summary'] as const)(
  '%s taxes ₹1,000 after a ₹100 bill discount as 900 + 81 + 81',
  async (id) => {
    await createTestInvoice(context, { billDiscount: { kind: 'amount', amountPaise: 10_000 } })

    expect((await listRows(id))[0]).toMatchObject({
      taxablePaise: 90_000,
      cgstPaise: 8100,
      sgstPaise: 8100,
    })
  },
)

test.each(['hsn-summary', 'gstr1-summary'] as const)(
  '%s shows goods of ₹1,000 and freight of ₹100 as 1,100 and 198',
  async (id) => {
    await createTestInvoice(context, {
      charges: [{ label: 'Freight', amountPaise: 10_000, taxRateBps: 1800 }],
    })

    expect(await listRows(id)).toMatchObject([{ taxablePaise: 110_000, taxPaise: 19_800 }])
  },
)

test('gstr1-b2b counts an invoice with two rates, and its value, once', async () => {
  const item = await createTestItem(context)
  const party = await createTestParty(context, { gstin: '29ZZZCZ0002Z1ZV', stateCode: '29' })
  await createTestInvoice(context, { party, lines: [{ item }, { item, taxRateBps: 500 }] })

  const { totals } = await runReport(context, 'gstr1-b2b')

  expect(totals).toMatchObject({ billCount: 1, billValuePaise: 223_000, taxablePaise: 200_000 })
})

test('gstr3b-summary lists an exempt purchase by the state of its supplier', async () => {
  await createTestDocument(context, 'purchase_bill', {
    party: await createTestParty(context, { type: 'supplier', stateCode: '29' }),
    item: await createTestItem(context, { taxRateBps: 0, zeroRateType: 'exempt' }),
  })

  const rows = await listRows('gstr3b-summary')

  expect(rows.filter((row) => row.returnSection === 'untaxedPurchases')).toMatchObject([
    { returnLine: 'exemptInterState', taxablePaise: 60_000 },
  ])
})

test('input-tax-register gives a composition business no credit', async () => {
  await updateBusiness(context, { registrationType: 'composition' })
  const item = await createTestItem(context)
  await createTestDocument(context, 'purchase_bill', {
    isGst: true,
    lines: [{ item, priceIncludesTax: false }],
  })

  expect(await listRows('input-tax-register')).toMatchObject([
    { taxPaise: 10_800, inputCreditPaise: 0 },
  ])
})

describe('gst-data-errors', () => {
  const listProblems = async () =>
    (await listRows('gst-data-errors')).map((row) => row.filingProblem)

  test('a correct invoice has no problem', async () => {
    await createTestInvoice(context)

    expect(await listProblems()).toEqual([])
  })

  test('a wrong check character is listed with the bill to open', async () => {
    const party = await createTestParty(context, { gstin: '29ZZZCZ0002Z1ZA', stateCode: '29' })
    const invoice = await createTestInvoice(context, { party })

    expect(await listRows('gst-data-errors')).toMatchObject([
      { recordType: 'document', recordId: invoice.id, filingProblem: 'invalidGstin' },
    ])
  })

  test.each([
    [{ hsnSac: '73231' }, 'invalidHsn'],
    [{ unit: 'dabba' }, 'unknownUnit'],
  ])('a line with %o is listed as %s', async (fields, expectedProblem) => {
    await createTestInvoice(context, {
      lines: [{ item: await createTestItem(context), ...fields }],
    })

    expect(await listProblems()).toEqual([expectedProblem])
  })

  test.each([
    [{ placeOfSupply: '29' }, 'taxSplit'],
    [{ businessGstin: null }, 'ownGstin'],
    [{ number: 'INVX/26-27/100000' }, 'invalidNumber'],
  ])('a stored invoice with %o is listed as %s', async (fields, expectedProblem) => {
    const invoice = await createTestInvoice(context)
    await storeServerRecord(context, 'document', invoice.id, { ...invoice, ...fields })

    expect(await listProblems()).toEqual([expectedProblem])
  })

  test('two invoices with one number are both listed', async () => {
    await storeServerRecord(
      context,
      'document',
      context.generateId(),
      await createTestInvoice(context),
    )

    expect(await listProblems()).toEqual(['invalidNumber', 'invalidNumber'])
  })

  test('a queued cancellation in a locked period is listed, but not a bill synced earlier', async () => {
    const syncedInvoice = await createTestInvoice(context)
    await storeServerRecord(context, 'document', syncedInvoice.id, syncedInvoice)
    const cancelledInvoice = await createTestInvoice(context)
    await cancelDocument(context, cancelledInvoice.id)
    await updateBusiness(context, {
      booksLockedThrough: TEST_DATE,
      booksLockedAt: context.getTime(),
    })

    expect(await listRows('gst-data-errors')).toMatchObject([
      { recordId: cancelledInvoice.id, filingProblem: 'changedAfterLock' },
    ])
  })
})
