import { readFileSync } from 'node:fs'

import type { Locator, Page } from '@playwright/test'
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader'

import { renderPage, type PrintPage } from '@/features/printing/print-page'
import { readPrintFonts } from '@dev/node/print-fonts'

import { getButton, tapButton } from './app'
import { expect } from './fixtures'

// By default the library downloads its WebAssembly file.
prepareZXingModule({
  overrides: {
    wasmBinary: new Uint8Array(readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')))
      .buffer,
  },
})

/** Returns the text of the barcode or QR code in a screenshot of `locator`. */
export async function scanCode(locator: Locator): Promise<string | undefined> {
  const [result] = await readBarcodes(new Uint8Array(await locator.screenshot()))
  return result?.text
}

/** Loads `printPage` on its own, without the app. */
export async function showPrintPage(page: Page, printPage: PrintPage): Promise<void> {
  await page.setContent(renderPage(printPage, readPrintFonts()))
  await page.evaluate(() => document.fonts.ready)
}

/** The canvas on which the stand-in printer draws. It contains the text of a text-mode receipt. */
export function getPrintedReceipt(page: Page): Locator {
  return page.getByRole('dialog', { name: 'Printed receipt' }).locator('canvas')
}

export async function choosePrinter(page: Page): Promise<void> {
  await page.goto('/settings/printers')
  await tapButton(page, 'Choose printer')
  await tapButton(page, /^Counter printer/)
  await expect(getButton(page, 'Test print')).toBeVisible()
}

export async function printReceipt(page: Page): Promise<void> {
  await tapButton(page, 'Print')
  await tapButton(page, /^Print receipt/)
}

/** Taps `buttonName`, and returns the page that the stand-in downloads in place of a PDF. */
export async function sharePdf(
  page: Page,
  buttonName: string | RegExp,
): Promise<{ fileName: string; html: string }> {
  const [download] = await Promise.all([page.waitForEvent('download'), tapButton(page, buttonName)])
  return {
    fileName: download.suggestedFilename().replace(/\.html$/, ''),
    html: readFileSync(await download.path(), 'utf8'),
  }
}
