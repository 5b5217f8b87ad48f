import { describe, expect, test } from 'vitest'

import type { TradeDocument } from '@/db/schema'
import { createTestInvoice } from '@dev/testing/factories'
import { createLinkedDocument, editTestDocument } from '@dev/testing/linked-documents'
import { storeServerRecord, type TestContext } from '@dev/testing/test-context'
import { createTradeScenario } from '@dev/testing/trade-scenario'

import { listBrokenLinks } from './broken-links'
import { loadDocumentDetail } from './document-detail'
import { listLockedLineIds } from './document-links'
import { cancelDocument } from './document-service'

/** Stores a copy of `document` under a new id, as if another phone had saved it too. */
function pullCopy(context: TestContext, document: TradeDocument) {
  return storeServerRecord(context, 'document', context.generateId(), document)
}

describe.each([
  ['sales_order', 'invoice', 'overConverted'],
  ['invoice', 'sales_return', 'overReturned'],
] as const)('%s with a linked %s', (sourceType, type, excessProblem) => {
  async function createLink() {
    const scenario = await createTradeScenario(sourceType)
    return {
      ...scenario,
      linked: await createLinkedDocument(scenario.context, scenario.document, type),
    }
  }

  test('shows the link on both ends', async () => {
    const { context, document, linked } = await createLink()

    expect((await loadDocumentDetail(context, document.id)).links).toMatchObject([
      { id: linked.id },
    ])
    expect((await loadDocumentDetail(context, linked.id)).links).toMatchObject([
      { id: document.id },
    ])
  })

  test('cannot be cancelled', async () => {
    const { context, document } = await createLink()

    await expect(cancelDocument(context, document.id)).rejects.toThrow('cancelLinkedFirst')
  })

  test('can be cancelled after the linked document', async () => {
    const { context, document, linked } = await createLink()
    await cancelDocument(context, linked.id)

    await cancelDocument(context, document.id)

    expect(await loadDocumentDetail(context, document.id)).toMatchObject({ status: 'cancelled' })
  })

  test.each([{ quantitiesMilli: [9000] }, { ratePaise: 90_000 }, { partyId: null }])(
    'refuses the edit %o',
    async (changes) => {
      const { context, document } = await createLink()

      await expect(editTestDocument(context, document, changes)).rejects.toThrow('lockedBy')
    },
  )

  test('is not listed as broken', async () => {
    const { context } = await createLink()

    expect(await listBrokenLinks(context.database, context.businessId)).toEqual([])
  })

  test('lists both linked documents when two phones took the same quantity', async () => {
    const { context, document, linked } = await createLink()

    await pullCopy(context, linked)

    const expected = { problem: excessProblem, sourceNumber: document.number }
    expect(await listBrokenLinks(context.database, context.businessId)).toMatchObject([
      expected,
      expected,
    ])
  })

  test('lists the linked document when another phone cancelled the source', async () => {
    const { context, document, linked } = await createLink()

    await storeServerRecord(context, 'document', document.id, {
      ...document,
      cancelledAt: context.getTime(),
    })

    expect(await listBrokenLinks(context.database, context.businessId)).toMatchObject([
      { id: linked.id, problem: 'sourceCancelled' },
    ])
  })
})

test('a document whose source is not stored is listed as broken', async () => {
  const { context, document } = await createTradeScenario('invoice')

  await pullCopy(context, { ...document, sourceDocumentId: context.generateId() })

  expect(await listBrokenLinks(context.database, context.businessId)).toMatchObject([
    { problem: 'sourceMissing', sourceNumber: null },
  ])
})

describe('an invoice with one of two lines returned', () => {
  async function createPartialReturn() {
    const { context, party, item } = await createTradeScenario('quotation')
    const invoice = await createTestInvoice(context, { party, lines: [{ item }, { item }] })
    await createLinkedDocument(context, invoice, 'sales_return', { quantitiesMilli: [1000, 0] })
    return { context, invoice }
  }

  test('locks only that line', async () => {
    const { context, invoice } = await createPartialReturn()

    expect(await listLockedLineIds(context.database, invoice.id)).toEqual([invoice.lines[0]!.id])
  })

  test('accepts an edit of the other line', async () => {
    const { context, invoice } = await createPartialReturn()

    await editTestDocument(context, invoice, { quantitiesMilli: [1000, 3000] })

    expect(await loadDocumentDetail(context, invoice.id)).toMatchObject({ balancePaise: 354_000 })
  })

  test("refuses a bill discount, which would change the returned line's value", async () => {
    const { context, invoice } = await createPartialReturn()
    const billDiscount = { kind: 'percent', bps: 500 } as const

    await expect(editTestDocument(context, invoice, { billDiscount })).rejects.toThrow('lockedBy')
  })
})
