import { describe, expect, test } from 'vitest'

import { getStockQuantity } from '@/features/stock/stock-repository'
import { createTestInvoice, createTestParty, recordTestPayment } from '@dev/testing/factories'
import { getPartyBalance } from '@dev/testing/ledger'
import { editTestDocument } from '@dev/testing/linked-documents'
import { assumeRole } from '@dev/testing/test-context'
import { createTradeScenario } from '@dev/testing/trade-scenario'

import { listWalkInPayments } from './counter-payments'
import { loadDocumentDetail } from './document-detail'
import { applyAdvance, cancelDocument, updateDocument } from './document-service'
import { loadEditDraft } from './draft-loaders'

test('an edit moves stock and the balance by the difference, and keeps the number', async () => {
  const { context, party, item, document } = await createTradeScenario('invoice')

  const edited = await editTestDocument(context, document, { quantitiesMilli: [4000] })

  expect(edited.number).toBe(document.number)
  expect(await getStockQuantity(context, item.id)).toBe(46_000)
  expect(await getPartyBalance(context, party.id)).toBe(472_000)
})

test('an edit keeps a manual round-off', async () => {
  const { context, document } = await createTradeScenario('purchase_bill', {
    roundOffOverridePaise: -300,
  })

  const edited = await editTestDocument(context, document, { dueDate: '2027-03-01' })

  expect(edited.roundOffPaise).toBe(-300)
})

test('an edit keeps "Goods returned" off', async () => {
  const { context, item, document } = await createTradeScenario('credit_note', {
    movesStock: false,
  })

  await editTestDocument(context, document, { quantitiesMilli: [4000] })

  expect(await getStockQuantity(context, item.id)).toBe(50_000)
})

describe('a walk-in sale', () => {
  const createWalkInSale = () =>
    createTradeScenario('invoice', {
      party: undefined,
      payments: [
        { mode: 'upi', amountPaise: 1_000_000 },
        { mode: 'cash', amountPaise: 180_000 },
      ],
    })

  test('keeps its revision when only the notes and template change', async () => {
    const { context, document } = await createWalkInSale()
    const changes = { notes: 'Deliver by noon', templateId: 'minimal' } as const

    const edited = await editTestDocument(context, document, changes)

    expect(edited).toMatchObject({ ...changes, revisionId: document.revisionId })
  })

  test('adds a higher total to its last payment', async () => {
    const { context, document } = await createWalkInSale()

    await editTestDocument(context, document, { quantitiesMilli: [11_000] })

    expect(await listWalkInPayments(context.database, document.id)).toEqual([
      { mode: 'upi', amountPaise: 1_000_000 },
      { mode: 'cash', amountPaise: 298_000 },
    ])
  })

  test('takes a lower total off its last payments', async () => {
    const { context, document } = await createWalkInSale()

    await editTestDocument(context, document, { quantitiesMilli: [1000] })

    expect(await listWalkInPayments(context.database, document.id)).toEqual([
      { mode: 'upi', amountPaise: 118_000 },
    ])
  })

  test('can change only its payment mode', async () => {
    const { context, document } = await createWalkInSale()
    const payments = [{ mode: 'card', amountPaise: 1_180_000 }] as const

    await editTestDocument(context, document, { payments })

    expect(await listWalkInPayments(context.database, document.id)).toEqual(payments)
  })

  test('credits what was paid to a party that is added later', async () => {
    const { context, party, document } = await createWalkInSale()

    await editTestDocument(context, document, { partyId: party.id, quantitiesMilli: [11_000] })

    expect(await getPartyBalance(context, party.id)).toBe(118_000)
    expect(await listWalkInPayments(context.database, document.id)).toEqual([])
  })
})

describe("a party's paid invoice", () => {
  async function createPaidInvoice() {
    const scenario = await createTradeScenario('invoice')
    await recordTestPayment(scenario.context, scenario.party, 1_180_000)
    return scenario
  }

  test('leaves the excess as an advance when its total falls', async () => {
    const { context, party, document } = await createPaidInvoice()

    await editTestDocument(context, document, { quantitiesMilli: [9000] })

    expect(await loadDocumentDetail(context, document.id)).toMatchObject({ status: 'paid' })
    expect(await getPartyBalance(context, party.id)).toBe(-118_000)
  })

  test('does not take that advance back from another bill when its total rises again', async () => {
    const { context, party, item, document } = await createPaidInvoice()
    await editTestDocument(context, document, { quantitiesMilli: [9000] })
    const laterInvoice = await createTestInvoice(context, { party, item })
    await applyAdvance(context, laterInvoice.id, 118_000)

    await editTestDocument(context, document, { quantitiesMilli: [10_000] })

    expect(await loadDocumentDetail(context, laterInvoice.id)).toMatchObject({ status: 'paid' })
    expect(await loadDocumentDetail(context, document.id)).toMatchObject({ balancePaise: 118_000 })
  })

  test('leaves the payment with the old party when the party changes', async () => {
    const { context, party, document } = await createPaidInvoice()
    const otherParty = await createTestParty(context, { name: 'Khan Tea House' })

    await editTestDocument(context, document, { partyId: otherParty.id })

    expect(await getPartyBalance(context, party.id)).toBe(-1_180_000)
    expect(await getPartyBalance(context, otherParty.id)).toBe(1_180_000)
  })

  test('refuses a further payment', async () => {
    const { context, document } = await createPaidInvoice()
    const payments = [{ mode: 'cash', amountPaise: 100 }] as const

    await expect(editTestDocument(context, document, { payments })).rejects.toThrow('overpaid')
  })
})

test('the date cannot move to another fiscal year', async () => {
  const { context, document } = await createTradeScenario('invoice')

  await expect(editTestDocument(context, document, { date: '2027-04-01' })).rejects.toThrow(
    'fiscalYearChanged',
  )
})

test('a document that was cancelled during the edit is not saved', async () => {
  const { context, document } = await createTradeScenario('invoice')
  const draft = await loadEditDraft(context, document.id)
  await cancelDocument(context, document.id)

  await expect(updateDocument(context, draft)).rejects.toThrow('errors.cancelled')
})

test('a cashier cannot edit', async () => {
  const { context, document } = await createTradeScenario('invoice')

  await expect(editTestDocument(assumeRole(context, 'cashier'), document, {})).rejects.toThrow(
    'forbidden',
  )
})

test('an edit of the notes keeps lines that changed while the editor was open', async () => {
  const { context, document } = await createTradeScenario('invoice')
  const draft = await loadEditDraft(context, document.id)
  await editTestDocument(context, document, { quantitiesMilli: [4000] })

  const edited = await updateDocument(context, { ...draft, notes: 'Fragile' }, {}, document)

  expect(edited).toMatchObject({ notes: 'Fragile', lines: [{ quantityMilli: 4000 }] })
})
