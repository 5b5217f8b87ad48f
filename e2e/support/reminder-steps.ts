import type { Locator, Page } from '@playwright/test'

import { createBusiness } from '@/features/businesses/business-service'
import type { WorkspaceContext } from '@/features/businesses/workspace'
import type { LocalNotification } from '@/platform/notifications'
import { openWorkspace } from '@dev/node/device'
import { PREVIEW_SETTING_PREFIX } from '@dev/stand-ins/preview-storage'

import { setPreviewSetting } from './app'
import { expect, type Shop } from './fixtures'

function readJsonSetting<Value>(page: Page, name: string): Promise<Value | null> {
  return page.evaluate(
    (key) => JSON.parse(localStorage.getItem(key) ?? 'null'),
    PREVIEW_SETTING_PREFIX + name,
  )
}

/** What the app last passed to the SMS composer or the share sheet. */
export function readLastMessage(page: Page): Promise<object | null> {
  return readJsonSetting(page, 'lastMessage')
}

export async function listNotifications(page: Page): Promise<LocalNotification[]> {
  return (await readJsonSetting<LocalNotification[]>(page, 'notifications')) ?? []
}

export async function tapFirstNotification(page: Page): Promise<void> {
  await expect.poll(() => listNotifications(page)).not.toEqual([])
  const [notification] = await listNotifications(page)
  await setPreviewSetting(page, 'notificationTap', JSON.stringify(notification!.payload))
}

export function getReminderSheet(page: Page): Locator {
  return page.getByRole('dialog', { name: 'Send Reminder' })
}

/** Adds a business from the owner's other device, and returns its context. */
export async function addShopBusiness({ context }: Shop, name: string): Promise<WorkspaceContext> {
  await createBusiness(context, context.generateId(), { name, stateCode: '27' })
  return openWorkspace(context)
}
