import type { Page } from '@playwright/test'

import { getButton, setPreviewSetting, tapButton } from './app'
import { captureScreen } from './capture'

/** Add it to `expectedErrors` before `captureListStates`. */
export const SIMULATED_SQL_ERROR = /Simulated SQLite failure|Failed query/

/** Captures the loading, error and empty states of a list whose query contains `sqlFragment`. */
export async function captureListStates(
  page: Page,
  directoryName: string,
  sqlFragment: string,
  openList: () => Promise<void>,
): Promise<void> {
  await setPreviewSetting(page, 'stalledSql', sqlFragment)
  await openList()
  await captureScreen(page, `${directoryName}/loading`)
  await setPreviewSetting(page, 'failingSql', sqlFragment)
  await setPreviewSetting(page, 'stalledSql', null)
  await captureScreen(page, `${directoryName}/error`)
  await setPreviewSetting(page, 'failingSql', null)
  await tapButton(page, 'Retry')
  await getButton(page, 'Retry').waitFor({ state: 'hidden' })
  await captureScreen(page, `${directoryName}/empty`)
}
