import type { Locator, Page } from '@playwright/test'
import { escapeRegExp } from 'es-toolkit'

import { chooseOption, expectFigure, fillField, getButton, openTab, tapButton } from './app'
import { expect } from './fixtures'

interface PartyValues {
  name: string
  gstin?: string
  stateName?: string
}

/** A list row whose title starts with `title`. */
export function getRow(scope: Page | Locator, title: string): Locator {
  return getButton(scope, new RegExp(`^${escapeRegExp(title)}`))
}

/** Starts on any tab, and stops before saving. */
export async function enterParty(
  page: Page,
  { name, gstin, stateName }: PartyValues,
): Promise<void> {
  await openTab(page, 'Parties')
  await tapButton(page, /^(New Party|Add your first party)$/)
  await fillField(page, 'Name', name)
  if (gstin) await fillField(page, 'GSTIN', gstin)
  if (stateName) await chooseOption(page, 'State', stateName)
}

/** Starts on any tab, and ends on Parties. */
export async function addParty(page: Page, party: PartyValues): Promise<void> {
  await enterParty(page, party)
  await tapButton(page, 'Save party')
  await expect(getRow(page, party.name)).toBeVisible()
}

/** Taps Save in the party editor, and expects it to stay open with `message` on a field. */
export async function expectPartyRefused(page: Page, message: string): Promise<void> {
  await tapButton(page, 'Save party')
  await expect(page.getByRole('alert').filter({ hasText: message })).toBeVisible()
  await expect(getButton(page, 'Save party')).toBeVisible()
}

/** Starts on any tab. */
export async function openParty(page: Page, name: string): Promise<void> {
  await openTab(page, 'Parties')
  await getRow(page, name).click()
  await expect(page.getByRole('heading', { name })).toBeVisible()
}

/** Starts on any tab, and ends on the party. `amount` is written like `₹680`. */
export async function expectAmountToCollect(
  page: Page,
  name: string,
  amount: string,
): Promise<void> {
  await openParty(page, name)
  await expectFigure(page, 'To collect', amount)
}

/** Starts and ends on an unpaid document. */
export async function recordDocumentPayment(page: Page, amount: string): Promise<void> {
  await tapButton(page, 'Record Payment')
  await fillField(page, 'Amount', amount)
  await savePayment(page)
}

export async function savePayment(page: Page): Promise<void> {
  await tapButton(page, 'Save payment')
  await expect(getButton(page, 'Save payment')).toBeHidden()
}

export function confirmDialog(page: Page, buttonName: string): Promise<void> {
  return tapButton(page.getByRole('alertdialog'), buttonName)
}
