import { readFileSync } from 'node:fs'

import { getToday } from '@/features/businesses/service-context'
import { formatPeriod } from '@/i18n/date-format'
import { resolvePeriod } from '@/lib/date-ranges'
import { createTestInvoice, createTestItem, createTestParty } from '@dev/testing/factories'
import { editTestDocument } from '@dev/testing/linked-documents'

import { chooseOption, expectFigure, signIn, tapButton } from './support/app'
import { chooseDocumentAction } from './support/document-steps'
import { expect, test } from './support/fixtures'

const HISTORY_API_URL = '**/businesses/*/documents/*/history*'

test('the owner opens a faulty bill, then exports GSTR-1 past its warning', async ({
  page,
  shop: { context, email },
}) => {
  const invoice = await createTestInvoice(context, {
    item: await createTestItem(context, { hsnSac: null }),
  })
  await context.syncNow()
  await signIn(page, email)
  await page.goto('/reports')
  await tapButton(page, /^Send month to accountant/)
  await chooseOption(page, 'Period', formatPeriod(resolvePeriod('month', getToday(context))))

  await tapButton(page, /^Fix before filing/)
  await tapButton(page, new RegExp(invoice.number))
  await expect(page).toHaveURL(`/documents/${invoice.id}`)
  await tapButton(page, 'Back')
  await tapButton(page, 'Back')
  await tapButton(page, /^JSON for the portal/)
  await expect(page.getByText('“Fix before filing” lists one problem.')).toBeVisible()
  const [download] = await Promise.all([page.waitForEvent('download'), tapButton(page, 'Share')])

  const { b2cs } = JSON.parse(readFileSync(await download.path(), 'utf8'))
  expect(b2cs).toMatchObject([{ txval: 1000, camt: 90, samt: 90 }])
})

test("a bill's history needs a connection, then shows the edit", async ({
  page,
  shop: { context, email },
}) => {
  const invoice = await createTestInvoice(context, { party: await createTestParty(context) })
  await editTestDocument(context, invoice, { quantitiesMilli: [2000] })
  await context.syncNow()
  await signIn(page, email)
  await page.goto(`/documents/${invoice.id}`)
  await expect(page.getByRole('heading', { name: invoice.number })).toBeVisible()

  await page.route(HISTORY_API_URL, (route) => route.abort('internetdisconnected'))
  await chooseDocumentAction(page, 'History')
  await expect(page.getByRole('heading', { name: 'You are offline' })).toBeVisible()
  await page.unroute(HISTORY_API_URL)
  await tapButton(page, 'Retry')

  await expectFigure(page, 'Total', 'was ₹1,180, now ₹2,360')
})
