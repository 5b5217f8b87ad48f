import type { Page } from '@playwright/test'

import type { PickedFile } from '@/platform/file-picker'

import { tapButton } from './app'

/** Starts on the first step of the import screen. */
export async function chooseImportFile(
  page: Page,
  { fileName, bytes }: PickedFile,
  buttonName = 'Choose file',
): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, buttonName),
  ])
  await chooser.setFiles({
    name: fileName,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  })
}
