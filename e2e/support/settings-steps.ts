import type { Locator, Page } from '@playwright/test'

import { tapButton } from './app'
import { openFromMore } from './auth-steps'
import { expect } from './fixtures'

export function getLockScreen(page: Page): Locator {
  return page.getByRole('dialog', { name: 'App lock' })
}

export async function enterPin(page: Page, pin: string): Promise<void> {
  for (const digit of pin) await tapButton(page, digit)
}

/** Starts on any tab. `title` is the start of a row of Settings. */
export async function openSetting(page: Page, title: string): Promise<void> {
  await openFromMore(page, 'Settings')
  await tapButton(page, new RegExp(`^${title}`))
}

/** Starts on any tab, and ends on the App lock screen. */
export async function turnOnAppLock(page: Page, pin: string): Promise<void> {
  await openSetting(page, 'App lock')
  await tapButton(page, 'Set a PIN')
  await enterPin(page, pin)
  await tapButton(page, 'Continue')
  await enterPin(page, pin)
  await expect(page.getByText('App lock is on')).toBeVisible()
}

/** Advances the page's wall clock instead of waiting, as a phone's sleep does. */
export async function sendToBackground(page: Page, durationMs: number): Promise<void> {
  await setVisibility(page, 'hidden')
  await page.evaluate((offsetMs) => {
    const getTime = Date.now
    Date.now = () => getTime() + offsetMs
  }, durationMs)
  await setVisibility(page, 'visible')
}

function setVisibility(page: Page, visibility: DocumentVisibilityState): Promise<void> {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true })
    document.dispatchEvent(new Event('visibilitychange'))
  }, visibility)
}
