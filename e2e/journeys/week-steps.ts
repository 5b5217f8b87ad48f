/** Each journey runs from Monday 5 to Sunday 11 October 2026, on the browser's clock. */
import type { Page } from '@playwright/test'
import { millisecondsInDay } from 'date-fns/constants'

import type { WorkspaceContext } from '@/features/businesses/workspace'

import { expectFigure, fillField, getButton, openTab, signIn, tapButton } from '../support/app'
import { addItemBySearch, openLine, submitSheet } from '../support/editor-steps'
import { expect, test, type Shop } from '../support/fixtures'

const MONDAY_MORNING_MS = Date.parse('2026-10-05T09:00:00+05:30')
const WEEK_SYNC_TIMEOUT_MS = 60_000

/** For records that must exist before the week, such as opening stock. */
export function getSetupContext({ context }: Shop): WorkspaceContext {
  return { ...context, getTime: () => MONDAY_MORNING_MS - millisecondsInDay }
}

export async function startWeek(page: Page, shop: Shop): Promise<void> {
  await shop.context.syncNow()
  await page.clock.install({ time: MONDAY_MORNING_MS })
  await signIn(page, shop.email)
}

/** `runActions` starts on the dashboard. The clock then moves to the next morning. */
export function runDay(page: Page, title: string, runActions: () => Promise<void>): Promise<void> {
  return test.step(title, async () => {
    await runActions()
    await returnToDashboard(page)
    await page.clock.fastForward(millisecondsInDay)
  })
}

export async function returnToDashboard(page: Page): Promise<void> {
  const homeTab = page.getByRole('tab', { name: 'Home' })
  await expect(homeTab.or(getButton(page, 'Back'))).toBeVisible()
  if (await homeTab.isVisible()) return openTab(page, 'Home')

  const url = page.url()
  await tapButton(page, 'Back')
  await expect(page).not.toHaveURL(url)
  await returnToDashboard(page)
}

export async function reconnectAndSync(page: Page): Promise<void> {
  await expect(getButton(page, /^Offline · \d+ to sync$/)).toBeVisible()
  await page.context().setOffline(false)
  await expect(getButton(page, 'Synced')).toBeVisible({ timeout: WEEK_SYNC_TIMEOUT_MS })
}

export async function signInOnSunday(page: Page, shop: Shop): Promise<void> {
  await page.clock.install({ time: MONDAY_MORNING_MS + 6 * millisecondsInDay })
  await signIn(page, shop.email)
}

export async function expectFigures(page: Page, figures: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(figures)) await expectFigure(page, label, value)
}

export async function fillFields(page: Page, fields: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(fields)) await fillField(page, label, value)
}

export function chooseRadio(page: Page, name: string): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).click()
}

export async function editLine(
  page: Page,
  itemName: string,
  fields: Record<string, string>,
): Promise<void> {
  await openLine(page, itemName)
  await submitSheet(page, fields)
}

export async function addLine(
  page: Page,
  itemName: string,
  fields: Record<string, string>,
): Promise<void> {
  await addItemBySearch(page, itemName)
  await editLine(page, itemName, fields)
}
