import { beforeAll, describe, expect, test } from 'vitest'

import type { TradeDocument } from '@/db/schema'
import { DOCUMENT_TYPES } from '@/features/documents/document-rules'
import { translate } from '@/i18n/translate'
import { addLetterhead, createWholesaleInvoice, LOGO_BASE64 } from '@dev/testing/printed-invoices'
import { createTestContext, type TestContext } from '@dev/testing/test-context'

import { buildTemplatePage, TEMPLATE_IDS, type CopySelection } from './template-page'
import { loadDocumentModel } from '../models/document-model'

let context: TestContext
let invoice: TradeDocument

beforeAll(async () => {
  context = await createTestContext()
  await addLetterhead(context)
  invoice = await createWholesaleInvoice(context)
})

describe.each(TEMPLATE_IDS)('the %s template', (templateId) => {
  async function renderMarkup(changes: Partial<TradeDocument> = {}, copies?: CopySelection) {
    const model = await loadDocumentModel(context.database, { ...invoice, templateId, ...changes })
    return buildTemplatePage(model, copies).body.markup
  }

  async function listMissingTexts(expectedTexts: string[]) {
    const text = (await renderMarkup()).replace(/(<[^>]*>|\s)+/g, ' ')
    return expectedTexts.filter((expected) => !text.includes(expected))
  }

  test('has the fields of CGST Rule 46', async () => {
    const missingTexts = await listMissingTexts([
      'Tax Invoice',
      'Gupta General Store 14 Market Road, Pune 411002',
      'GSTIN 27ZZZPZ0001Z1Z9',
      'Sharma Traders Shop 3, Station Road, Pune',
      `GSTIN ${invoice.partyGstin}`,
      'INV/26-27/0001',
      '8 Jan 2027',
      'Place of supply Maharashtra (27)',
      'Basmati Rice 25 kg 1006 4 bags 2,400.00 5% 9,600.00',
      'Taxable value 11,800.00 CGST 438.00 SGST 438.00 Total ₹12,676.00',
      '9,600.00 2.5% 240.00 2.5% 240.00',
      'Reverse charge No',
      'Authorised signatory',
    ])

    expect(missingTexts).toEqual([])
  })

  test('has the payment details and terms', async () => {
    const missingTexts = await listMissingTexts([
      'Twelve Thousand Six Hundred Seventy Six Rupees Only',
      'Paid 5,000.00 Balance ₹7,676.00',
      'Due date 23 Jan 2027',
      'Pay ₹7,676 by UPI',
      'Example Bank, A/c 000111222333, IFSC ZZZZ0000001',
      'Subject to Pune jurisdiction.',
    ])

    expect(missingTexts).toEqual([])
  })

  test('embeds the logo as a data URI', async () => {
    expect(await renderMarkup()).toContain(`src="data:image/png;base64,${LOGO_BASE64}"`)
  })

  test('prints markup in user text as text', async () => {
    const text = '<script>alert(1)</script>'
    const lines = [{ ...invoice.lines[0]!, description: text }]

    const markup = await renderMarkup({ partyName: text, businessName: text, notes: text, lines })

    expect(markup).toContain('&lt;script&gt;alert(1)')
    expect(markup).not.toContain('<script')
  })

  test('marks only a cancelled document', async () => {
    expect(await renderMarkup({ cancelledAt: 1 })).toContain('CANCELLED')
    expect(await renderMarkup()).not.toContain('CANCELLED')
  })

  test('labels each copy', async () => {
    expect((await renderMarkup({}, 'all')).match(/\w+ for \w+/g)).toEqual([
      'Original for recipient',
      'Duplicate for transporter',
      'Triplicate for supplier',
    ])
  })

  test.each(DOCUMENT_TYPES)('has the title of a %s', async (type) => {
    expect(await renderMarkup({ type })).toContain(
      `${translate(`common.documentType.${type}`)}</h1>`,
    )
  })
})
