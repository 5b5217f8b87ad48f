/** Steps in the bill editor. */
import type { Locator, Page } from '@playwright/test'
import { escapeRegExp } from 'es-toolkit'

import type { Item } from '@/db/schema'
import type { ServiceContext } from '@/features/businesses/service-context'
import { createTestItem } from '@dev/testing/factories'

import { fillField, getButton, tapButton } from './app'
import { expect } from './fixtures'

interface SaleDetails {
  itemName: string
  /** Omit it for a walk-in customer. */
  partyName?: string
  quantity?: string
}

const GROCERIES = [
  {
    name: 'Basmati Rice 5 kg',
    salePricePaise: 62_000,
    purchasePricePaise: 52_000,
    taxRateBps: 500,
    barcode: '8901234567890',
  },
  {
    name: 'Toor Dal',
    salePricePaise: 14_000,
    purchasePricePaise: 12_000,
    taxRateBps: 0,
    unit: 'KGS',
    openingQuantityMilli: 1000,
  },
  { name: 'Detergent 1 kg', salePricePaise: 13_500, purchasePricePaise: 9_600, taxRateBps: 1800 },
]

/** Three items that cost ₹895 together. */
export function createGroceries(context: ServiceContext): Promise<Item[]> {
  const defaults = { priceIncludesTax: true, openingQuantityMilli: 40_000 }
  return Promise.all(GROCERIES.map((item) => createTestItem(context, { ...defaults, ...item })))
}

/** Taps the frequent-item chip of each item from `createGroceries`. */
export async function addGroceries(page: Page): Promise<void> {
  for (const { name } of GROCERIES) await tapButton(page, `Add ${name}`)
}

/** The sheet on top. */
export function getTopSheet(page: Page): Locator {
  return page.getByRole('dialog').last()
}

/** Starts on the dashboard, or on a sale that was just saved. */
export async function startSale(page: Page): Promise<void> {
  await tapButton(page, 'New Sale')
  await expect(getButton(page, 'Bill options')).toBeVisible()
}

async function pickSearchResult(page: Page, name: string): Promise<void> {
  const sheet = getTopSheet(page)
  await sheet.getByRole('searchbox').fill(name)
  await tapButton(sheet, new RegExp(`^${escapeRegExp(name)}`))
}

export async function chooseParty(page: Page, partyName: string): Promise<void> {
  await tapButton(page, /Choose party$/)
  await pickSearchResult(page, partyName)
}

export async function addItemBySearch(page: Page, itemName: string): Promise<void> {
  await tapButton(page, 'Search or add an item')
  await pickSearchResult(page, itemName)
}

export function openLine(page: Page, itemName: string): Promise<void> {
  return tapButton(page, new RegExp(`^${escapeRegExp(itemName)} ₹`))
}

/** Fills the open sheet's fields, given by label, and taps Done. */
export async function submitSheet(page: Page, fields: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(fields))
    await fillField(getTopSheet(page), label, value)
  await tapButton(getTopSheet(page), 'Done')
}

/** Also holds for the latest scanned line while the scanner is open. */
export async function expectLineQuantity(
  page: Page,
  itemName: string,
  quantity: string,
): Promise<void> {
  const name = `Quantity of ${itemName}: ${quantity}`
  await expect(page.getByRole('group', { name, exact: true })).toBeVisible()
}

/** Leaves the unsaved invoice open, where `expectFigure` reads CGST, SGST, IGST and Total. */
export async function enterSale(
  page: Page,
  { itemName, partyName, quantity }: SaleDetails,
): Promise<void> {
  await startSale(page)
  if (partyName) await chooseParty(page, partyName)
  await addItemBySearch(page, itemName)
  if (!quantity) return
  await openLine(page, itemName)
  await submitSheet(page, { Quantity: quantity })
}

/** Taps `buttonName`, waits for the saved document's screen and returns the document's number. */
export async function saveBill(
  page: Page,
  buttonName: 'Save' | 'Cash' | 'UPI' = 'Save',
): Promise<string> {
  await tapButton(page, buttonName)
  await page.waitForURL(/\/documents\/[\da-f-]{36}(\?|$)/)
  return page.getByRole('heading', { name: /^\w+\/\d\d-\d\d\/\d+$/ }).innerText()
}

/** A credit invoice for a party, or else a cash sale. Returns its number. */
export async function createSale(page: Page, details: SaleDetails): Promise<string> {
  await enterSale(page, details)
  return saveBill(page, details.partyName ? 'Save' : 'Cash')
}
