import type { Locator, Page } from '@playwright/test'
import { escapeRegExp } from 'es-toolkit'

import { OUT_OF_VIEW_TIMEOUT_MS } from '@/features/scanner/repeat-filter'

import { expectFigure, fillField, getButton, openTab, tapButton } from './app'
import { expect } from './fixtures'

interface NewItemValues {
  name: string
  salePrice: string
  /** The label of a rate chip, such as `18%`. */
  taxRate?: string
  barcode?: string
  /** For a business with one store. */
  openingStock?: string
}

/** Starts on any tab and ends on the Items tab. */
export async function addItem(page: Page, item: NewItemValues): Promise<void> {
  await openTab(page, 'Items')
  await tapButton(page, /^(New Item|Add your first item)$/)
  await fillField(page, 'Item name', item.name)
  await fillField(page, 'Sale price', item.salePrice)
  if (item.taxRate) await page.getByRole('radio', { name: item.taxRate, exact: true }).click()
  if (item.barcode) await fillField(page, 'Barcode', item.barcode)
  if (item.openingStock) await fillField(page, 'Opening stock', item.openingStock)
  await tapButton(page, 'Save')
  await expect(getItemRow(page, item.name)).toBeVisible()
}

export function getItemRow(page: Page, name: string): Locator {
  return getButton(page, /₹/).filter({ has: page.getByText(name, { exact: true }) })
}

/** Starts on any tab and ends on the item's screen. */
export async function openItem(page: Page, name: string): Promise<void> {
  await openTab(page, 'Items')
  await page.getByRole('searchbox', { name: 'Name, SKU or barcode' }).fill(name)
  await getItemRow(page, name).click()
}

/** On the item's screen. `quantity` includes the unit: `7 pieces`. */
export function expectStock(page: Page, quantity: string): Promise<void> {
  return expectFigure(page, 'In stock', quantity)
}

/** On the item's screen. `change` is `+3 pieces`, or `−3 pieces` with U+2212. */
export function getStockLedgerRow(page: Page, change: string): Locator {
  return getButton(page, new RegExp(` ${escapeRegExp(change)} `))
}

/** With the scanner open: holds `code` before the camera, then takes it out of view. */
export async function presentBarcode(page: Page, code: string): Promise<void> {
  const camera = page.getByRole('textbox', { name: 'Show a code to the camera' })
  await camera.click()
  await camera.fill(code)
  await camera.press('Enter')
  await expect(camera.and(page.locator('[aria-busy=true]'))).toHaveCount(0)
  await page.waitForTimeout(OUT_OF_VIEW_TIMEOUT_MS)
}

/** Fills the `ImageField` named `label` from the gallery. */
export async function chooseImage(
  page: Page,
  label: string,
  filePath = 'assets/icon.png',
): Promise<void> {
  await tapButton(page, `Choose ${label}`)
  const fileChooser = page.waitForEvent('filechooser')
  await tapButton(page, 'Choose from gallery')
  await (await fileChooser).setFiles(filePath)
  await expect(getButton(page, `Clear ${label}`)).toBeVisible()
}
