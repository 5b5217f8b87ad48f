import { readFile } from 'node:fs/promises'

import { createTestItem, createTestParty } from '@dev/testing/factories'
import { createCsvFile, createXlsxFile, readFixtureRows } from '@dev/testing/import-files'

import { expectFigure, getButton, openTab, signIn, tapButton } from './support/app'
import { enterSale, saveBill } from './support/editor-steps'
import { expect, test } from './support/fixtures'
import { chooseImportFile } from './support/import-steps'

test('an item from an imported workbook is billed from its opening stock', async ({
  page,
  shop,
}) => {
  await signIn(page, shop.email)
  await openTab(page, 'Items')
  await tapButton(page, 'Import items')
  await chooseImportFile(page, await createXlsxFile(readFixtureRows('vyapar-items')))
  await tapButton(page, 'Continue')
  await page.getByRole('radio', { name: '5%', exact: true }).click()
  await tapButton(page, 'Import 5 rows')
  await tapButton(page, 'View items')

  await openTab(page, 'Home')
  await enterSale(page, { itemName: 'Basmati Rice 10 kg', quantity: '2' })
  await expectFigure(page, 'CGST', '₹57.18')
  await saveBill(page, 'Cash')

  await page.goto('/items')
  await expect(getButton(page, /^Basmati Rice 10 kg.*40 bags/)).toBeVisible()
})

test('a file with unknown headings imports once its columns are chosen', async ({ page, shop }) => {
  await signIn(page, shop.email)
  await openTab(page, 'Parties')
  await tapButton(page, 'More options')
  await tapButton(page, 'Import from a spreadsheet')
  await chooseImportFile(page, createCsvFile('Grahak,Udhaar', 'Anita Joshi,680'))

  await tapButton(page, /^Party name/)
  await page.getByRole('radio', { name: /^Grahak/ }).click()
  await tapButton(page, /^Opening to collect/)
  await page.getByRole('radio', { name: /^Udhaar/ }).click()
  await tapButton(page, 'Continue')
  await tapButton(page, 'Import 1 row')
  await tapButton(page, 'View parties')

  await expect(getButton(page, /^Anita Joshi.*₹680/)).toBeVisible()
})

test('the exported workbook imports back with nothing to change', async ({ page, shop }) => {
  await createTestItem(shop.context)
  await createTestParty(shop.context, { name: 'Anita Joshi', openingBalancePaise: 68_000 })
  await shop.context.syncNow()
  await signIn(page, shop.email)
  await page.goto('/settings/export')
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapButton(page, 'Export and share'),
  ])
  const bytes = await readFile(await download.path())

  await page.goto('/import?kind=parties')
  await chooseImportFile(page, { fileName: download.suggestedFilename(), bytes })
  await tapButton(page, 'Continue')

  await expect(page.getByText('There is nothing to add or change.')).toBeVisible()
  await expect(page.getByText('Anita Joshi')).toBeVisible()
})
