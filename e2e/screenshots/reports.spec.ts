import path from 'node:path'

import type { Page } from '@playwright/test'
import { uniqBy } from 'es-toolkit'

import type { PrintPage } from '@/features/printing/print-page'
import { REPORTS } from '@/features/reports/report-catalogue'
import type { Report } from '@/features/reports/report-types'
import { PDF_SHARE_ACTION } from '@/features/reports/sharing/report-page'
import * as en from '@/i18n/en'
import * as hi from '@/i18n/hi'
import { OUTPUT_DIRECTORY } from '@dev/scripts/paths'
import { createTestInvoice, createTestItem, createTestParty } from '@dev/testing/factories'
import { buildTestRequest } from '@dev/testing/report-runner'

import { chooseOption, getButton, setPreviewSetting, signIn, tapButton } from '../support/app'
import { captureScreen, SMALL_HINDI_PHONE } from '../support/capture'
import { expect, test } from '../support/fixtures'
import { showPrintPage } from '../support/printing-steps'
import { captureSheet, openReport } from '../support/report-steps'

const A4_PIXELS = { short: 794, long: 1123 }

async function pickRecord(page: Page, buttonName: string, name: string) {
  await tapButton(page, buttonName)
  await page.getByRole('dialog').getByRole('searchbox').fill(name)
  await tapButton(page.getByRole('dialog'), new RegExp(`^${name}`))
}

async function applyFilters(page: Page, { period, option, partyFilter, itemFilter }: Report) {
  if (partyFilter === 'required') await pickRecord(page, 'Choose a party', 'Sharma Traders')
  if (itemFilter === 'required') await pickRecord(page, 'Choose an item', 'Basmati Rice 5 kg')
  if (option) await chooseOption(page, 'Show', en.reports.options[option])
  // A short period can have no returns or transfers.
  if (period === 'month') await chooseOption(page, 'Period', 'All time')
}

test('every report on the demo shop', async ({ page, demoShop }) => {
  test.slow()
  await signIn(page, demoShop.email)
  await page.goto('/reports')
  for (const report of REPORTS) {
    await openReport(page, report.id)
    await applyFilters(page, report)
    await captureScreen(page, `reports/all/${report.id}${report.option ? `.${report.option}` : ''}`)
    await expect(getButton(page, 'Retry')).toBeHidden()
    if (report.statement) {
      await page.getByText('In detail').evaluate((heading) => heading.scrollIntoView())
      await captureScreen(page, `reports/all/${report.id}.detail`)
    }
    await tapButton(page, 'Back')
  }
})

test('every report as a PDF', async ({ page, demoShop: { context } }) => {
  for (const { id, period } of uniqBy(REPORTS, (report) => report.id)) {
    const request = await buildTestRequest(context, id, {
      period: period === 'month' || period === 'today' ? 'last30Days' : 'allTime',
    })
    const printPage = (await PDF_SHARE_ACTION.createContent(
      context,
      request,
      async () => undefined,
    )) as PrintPage
    const width = printPage.isLandscape ? A4_PIXELS.long : A4_PIXELS.short
    await page.setViewportSize({ width, height: A4_PIXELS.short })
    await showPrintPage(page, printPage)
    await page.pdf({
      path: path.join(OUTPUT_DIRECTORY, 'screenshots', 'reports', 'pdf', `${id}.pdf`),
      preferCSSPageSize: true,
    })
    expect.soft(await page.evaluate(() => document.body.scrollWidth), id).toBeLessThanOrEqual(width)
  }
})

test('the catalogue, sheets and states', async ({ page, demoShop, expectedErrors }) => {
  expectedErrors.push(/Simulated SQLite failure/)
  await signIn(page, demoShop.email)
  await page.goto('/reports')
  await tapButton(page, 'Add Sales by day or month to favourites')
  await expect(page.getByRole('heading', { name: 'Favourites' })).toBeVisible()
  await captureScreen(page, 'reports/catalogue')
  await page.getByRole('radio', { name: 'GST', exact: true }).click()
  await captureScreen(page, 'reports/catalogue-gst')
  await page.getByRole('radio', { name: 'All', exact: true }).click()
  await page.getByRole('searchbox').fill('salary slip')
  await captureScreen(page, 'reports/catalogue-no-match')

  await openReport(page, 'party-statement')
  await captureScreen(page, 'reports/choose-party')
  await tapButton(page, 'Back')
  await openReport(page, 'item-ledger')
  await captureScreen(page, 'reports/choose-item')
  await tapButton(page, 'Back')
  await openReport(page, 'unsold-stock')
  await captureSheet(page, /^Show: /, 'reports/option-sheet')
  await captureSheet(page, /^As on: /, 'reports/as-of-sheet')
  await tapButton(page, 'Back')

  await setPreviewSetting(page, 'stalledSql', 'AS rowCount')
  await openReport(page, 'sales-register')
  await captureScreen(page, 'reports/loading')
  await setPreviewSetting(page, 'failingSql', 'AS rowCount')
  await setPreviewSetting(page, 'stalledSql', null)
  await captureScreen(page, 'reports/error')
  await setPreviewSetting(page, 'failingSql', null)
  await chooseOption(page, 'Period', 'All time')

  await captureSheet(page, /^Store: /, 'reports/store-sheet')
  await captureSheet(page, 'Totals', 'reports/totals-sheet')
  await tapButton(page, 'Sort')
  await page.getByRole('radio', { name: 'Total' }).click()
  await captureScreen(page, 'reports/sort-sheet')
  await tapButton(page, 'Done')
  await captureScreen(page, 'reports/sorted')
  await tapButton(page, 'Share')
  await captureScreen(page, 'reports/share-sheet')
  await setPreviewSetting(page, 'stalledSql', 'AS rowCount')
  await tapButton(page, /^Excel/)
  await captureScreen(page, 'reports/share-progress')
  await tapButton(page, 'Cancel')
  await setPreviewSetting(page, 'stalledSql', null)
})

test('a new business', async ({ page, shop }) => {
  await createTestParty(shop.context)
  await shop.context.syncNow()
  await signIn(page, shop.email)
  await page.goto('/reports')
  await openReport(page, 'overdue-invoices')
  await expect(page.getByRole('heading', { name: 'No bill is late' })).toBeVisible()
  await captureScreen(page, 'reports/all-clear')
  await tapButton(page, 'Back')
  await openReport(page, 'sales-register')
  await expect(getButton(page, 'Show all time')).toBeVisible()
  await captureScreen(page, 'reports/empty')
  await pickRecord(page, 'Party', 'Sharma Traders')
  await captureScreen(page, 'reports/empty-for-party')
})

test.describe('on a small phone in Hindi', () => {
  test.use(SMALL_HINDI_PHONE)

  test('long names, large amounts and a missing cost', async ({
    page,
    shop: { context, email },
  }) => {
    const name = 'Shree Siddhivinayak Wholesale Kirana and General Merchandise'
    const item = await createTestItem(context, {
      name,
      salePricePaise: 99_999_999_900,
      purchasePricePaise: 12_345_678_950,
      taxRateBps: 0,
    })
    await createTestInvoice(context, { item, party: await createTestParty(context, { name }) })
    await createTestInvoice(context, {
      item: await createTestItem(context, { name: 'चीनी', purchasePricePaise: null }),
    })
    await context.syncNow()
    await signIn(page, email)
    await page.goto('/reports')
    await expect(page.getByRole('searchbox')).toBeVisible()
    await captureScreen(page, 'reports/hindi-catalogue')
    for (const id of [
      'sales-register',
      'profit-and-loss',
      'profit-by-item',
      'receivables-ageing',
      'negative-stock',
    ] as const) {
      await openReport(page, id, hi)
      await captureScreen(page, `reports/hindi-${id}`)
      await tapButton(page, hi.common.back)
    }
  })
})
