import { createCsvFile, readFixtureText } from '@dev/testing/import-files'

import { getButton, openTab, setPreviewSetting, signIn, tapButton } from '../support/app'
import { addShopStore } from '../support/auth-steps'
import { captureScreen, SMALL_HINDI_PHONE } from '../support/capture'
import { expect, test } from '../support/fixtures'
import { chooseImportFile } from '../support/import-steps'

const ITEM_FILE = createCsvFile(
  readFixtureText('vyapar-items').trim(),
  'Premium Organic Cold Pressed Groundnut Oil Family Pack 5 Ltr,8.9E+12,,,,,"12,50"',
  'Toned Milk 1 L,012345678905',
)

test('import', async ({ page, shop }) => {
  await addShopStore(shop, 'Kothrud')
  await signIn(page, shop.email)
  await openTab(page, 'Items')
  await tapButton(page, 'Import items')
  await captureScreen(page, 'imports/file')

  await chooseImportFile(page, { ...ITEM_FILE, fileName: 'items.xls' })
  await expect(page.getByText('This is an old Excel file')).toBeVisible()
  await captureScreen(page, 'imports/file-refused')

  await chooseImportFile(page, ITEM_FILE)
  await expect(getButton(page, 'Continue')).toBeVisible()
  await captureScreen(page, 'imports/columns')

  await tapButton(page, /^Sale price Sale price/)
  await captureScreen(page, 'imports/column-sheet')
  await page.getByRole('radio', { name: /^Sale price/ }).click()

  await tapButton(page, 'Continue')
  await expect(getButton(page, 'Import 5 rows')).toBeDisabled()
  await captureScreen(page, 'imports/preview')

  await tapButton(page, 'Back')
  await tapButton(page, 'Continue')
  await page.getByRole('radio', { name: '5%', exact: true }).click()
  await tapButton(page, 'Import 5 rows')
  await expect(getButton(page, 'View items')).toBeVisible()
  await captureScreen(page, 'imports/result')

  await tapButton(page, 'Another file')
  await chooseImportFile(page, createCsvFile('Goods,Amount', 'Matchbox,2'))
  await expect(getButton(page, 'Continue')).toBeDisabled()
  await captureScreen(page, 'imports/columns-no-name')
  await tapButton(page, /^Item name/)
  await page.getByRole('radio', { name: /^Goods/ }).click()
  await tapButton(page, 'Continue')
  await expect(page.getByText('There is nothing to add or change.')).toBeVisible()
  await captureScreen(page, 'imports/preview-no-change')

  await tapButton(page, 'Another file')
  await page.getByRole('tab', { name: 'Parties' }).last().click()
  await chooseImportFile(page, createCsvFile(readFixtureText('vyapar-parties')))
  await tapButton(page, 'Continue')
  await expect(getButton(page, 'Import 3 rows')).toBeVisible()
  await captureScreen(page, 'imports/preview-parties')

  await setPreviewSetting(page, 'stalledSql', 'party_groups')
  await tapButton(page, 'Import 3 rows')
  await captureScreen(page, 'imports/progress')
})

test('export', async ({ page, shop }) => {
  await signIn(page, shop.email)
  await page.goto('/settings/export')
  await expect(getButton(page, 'Export and share')).toBeVisible()
  await captureScreen(page, 'exports/start')
})

test.describe('small phone in Hindi', () => {
  test.use(SMALL_HINDI_PHONE)

  test('import and export', async ({ page, shop }) => {
    await signIn(page, shop.email)
    await page.goto('/import')
    await expect(getButton(page, 'फ़ाइल चुनें')).toBeVisible()
    await captureScreen(page, 'imports/file-hindi')

    await chooseImportFile(page, ITEM_FILE, 'फ़ाइल चुनें')
    await tapButton(page, 'आगे बढ़ें')
    await expect(page.getByRole('radio').first()).toBeVisible()
    await captureScreen(page, 'imports/preview-hindi')

    await page.goto('/settings/export')
    await expect(getButton(page, 'एक्सपोर्ट करके शेयर करें')).toBeVisible()
    await captureScreen(page, 'exports/start-hindi')

    await setPreviewSetting(page, 'stalledSql', 'party_groups')
    await tapButton(page, 'एक्सपोर्ट करके शेयर करें')
    await captureScreen(page, 'exports/progress-hindi')
  })
})
