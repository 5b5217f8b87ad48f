/** Steps on the Bills tab and on a saved document's screen. */
import type { FrameLocator, Locator, Page } from '@playwright/test'
import { escapeRegExp } from 'es-toolkit'

import { fillField, getButton, openTab, tapButton } from './app'
import { saveBill } from './editor-steps'
import { expect } from './fixtures'

/** A row of the Bills list, or a linked document. */
export function getDocumentRow(page: Page, number: string): Locator {
  return getButton(page, new RegExp(escapeRegExp(number)))
}

export function getDocumentPreview(page: Page): FrameLocator {
  return page.getByTitle('Bill preview').filter({ visible: true }).contentFrame()
}

/** Starts on any tab. */
export async function openDocument(page: Page, number: string): Promise<void> {
  await openTab(page, 'Bills')
  await getDocumentRow(page, number).click()
  await expect(page.getByRole('heading', { name: number })).toBeVisible()
}

/** `status` is the badge of the open document, such as Paid, Part paid or Converted. */
export async function expectDocumentStatus(page: Page, status: string): Promise<void> {
  await expect(page.getByRole('group', { name: `Status: ${status}`, exact: true })).toBeVisible()
}

export async function chooseDocumentAction(page: Page, action: string): Promise<void> {
  await tapButton(page, 'More options')
  await tapButton(page.getByRole('dialog'), action)
}

export async function cancelOpenDocument(page: Page, reason = ''): Promise<void> {
  await chooseDocumentAction(page, 'Cancel bill')
  await fillField(page, 'Reason', reason)
  await tapButton(page, 'Cancel bill')
  await expectDocumentStatus(page, 'Cancelled')
}

/** Taps `buttonName`, then the document type `typeName` in the sheet that opens. */
export async function startDocument(
  page: Page,
  buttonName: string,
  typeName: string,
): Promise<void> {
  await tapButton(page, buttonName)
  await tapButton(page.getByRole('dialog', { name: buttonName }), new RegExp(`^${typeName}`))
}

/** Converts the open document in full, ends on the new one and returns its number. */
export async function convertOpenDocument(page: Page, typeName: string): Promise<string> {
  await startDocument(page, 'Convert', typeName)
  return saveBill(page)
}
