import type { Page } from '@playwright/test'
import { escapeRegExp } from 'es-toolkit'

import type { ReportId } from '@/features/reports/report-types'
import * as en from '@/i18n/en'

import { tapButton } from './app'
import { captureScreen } from './capture'
import { expect } from './fixtures'

/** Opens a report from the catalogue. `messages` are those of the app's language. */
export async function openReport(page: Page, id: ReportId, messages = en): Promise<void> {
  const { title } = messages.reportTitles[id]
  const searchBox = page.getByRole('searchbox', { name: messages.reports.search })
  await searchBox.fill(title)
  await tapButton(
    page,
    new RegExp(`^${escapeRegExp(`${title} ${messages.reportTitles[id].question}`)}`),
  )
  await expect(searchBox).toBeHidden()
}

/** Opens the sheet of the button `buttonName`, captures it as `name`, and closes it. */
export async function captureSheet(
  page: Page,
  buttonName: string | RegExp,
  name: string,
): Promise<void> {
  await tapButton(page, buttonName)
  await captureScreen(page, name)
  await tapButton(page, 'Close')
}
