/** Steps that any feature's test uses. */
import type { Locator, Page } from '@playwright/test'
import { escapeRegExp } from 'es-toolkit'

import { CREDENTIALS_KEY } from '@/features/auth/credentials'
import { signInByEmail } from '@dev/mailbox'
import { PREVIEW_SETTING_PREFIX, SECURE_STORE_PREFIX } from '@dev/stand-ins/preview-storage'

import { expect, getApiTransport } from './fixtures'

const FIRST_SYNC_TIMEOUT_MS = 90_000

/** Stores a session for `email` and opens the app, skipping the sign-in screen. */
export async function openAppAs(page: Page, email: string): Promise<void> {
  const credentials = { ...(await signInByEmail(getApiTransport(), email)), issuedAt: Date.now() }
  await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }))
  await page.goto('/blank')
  await setStorageItem(page, SECURE_STORE_PREFIX + CREDENTIALS_KEY, JSON.stringify(credentials))
  await page.goto('/')
}

/** Opens the app as a member of a business, and waits for the dashboard. */
export async function signIn(page: Page, email: string): Promise<void> {
  await openAppAs(page, email)
  await expect(page.getByRole('tab').first()).toBeVisible({ timeout: FIRST_SYNC_TIMEOUT_MS })
}

/** Configures a stand-in; null restores its default. */
export function setPreviewSetting(page: Page, name: string, value: string | null): Promise<void> {
  return setStorageItem(page, PREVIEW_SETTING_PREFIX + name, value)
}

function setStorageItem(page: Page, key: string, value: string | null): Promise<void> {
  return page.evaluate(
    (item) =>
      item.value === null
        ? localStorage.removeItem(item.key)
        : localStorage.setItem(item.key, item.value),
    { key, value },
  )
}

/** A string must match the whole accessible name. */
export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true })
}

export function tapButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  return getButton(scope, name).click()
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click()
}

export function fillField(scope: Page | Locator, name: string, value: string): Promise<void> {
  return scope.getByRole('textbox', { name, exact: true }).fill(value)
}

/** Opens the select field or filter chip `label`, and chooses the option that starts with `option`. */
export async function chooseOption(page: Page, label: string, option: string): Promise<void> {
  await tapButton(page, new RegExp(`^${escapeRegExp(label)}: `))
  const sheet = page.getByRole('dialog', { name: label, exact: true })
  await sheet.getByRole('radio').first().waitFor()
  if (await sheet.getByRole('searchbox').isVisible())
    await sheet.getByRole('searchbox').fill(option)
  await sheet
    .getByRole('radio', { name: new RegExp(`^${escapeRegExp(option)}`) })
    .first()
    .click()
}

/** Asserts a `DetailRow` or a summary figure on the current screen. */
export async function expectFigure(page: Page, label: string, value: string): Promise<void> {
  const name = `${label}: ${value}`
  await expect(
    page.getByRole('group', { name, exact: true }).or(getButton(page, name)),
  ).toBeVisible()
}
