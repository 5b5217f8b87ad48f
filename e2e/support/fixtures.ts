import { randomUUID } from 'node:crypto'

import { test as base, expect, type BrowserContext, type Page } from '@playwright/test'

import type { ApiTransport } from '@/api/api-client'
import type { Role } from '@/db/schema'
import { createBusiness } from '@/features/businesses/business-service'
import type { WorkspaceContext } from '@/features/businesses/workspace'
import { createDemoShop } from '@dev/demo/demo-shop'
import { openNodeDevice, openWorkspace } from '@dev/node/device'
import { PREVIEW_SETTING_PREFIX } from '@dev/stand-ins/preview-storage'
import { TEST_BUSINESS } from '@dev/testing/test-context'

export { expect }

export interface Shop {
  /** The owner's address. */
  email: string
  /** The owner's other device, in Node. Arrange data with it, then call `context.syncNow()`. */
  context: WorkspaceContext
}

interface Fixtures {
  /** A new business in state 27 with its Main store and nothing else. */
  shop: Shop
  /** Console errors that match none of these fail the test. Push one for an error that it causes. */
  expectedErrors: RegExp[]
  /** Opens another browser context, which is another device. */
  openDevice(): Promise<Page>
  prepareContext(context: BrowserContext): Promise<void>
}

interface WorkerFixtures {
  /** Three stores and 90 days of trade. It is slow to create, so a worker's tests share it. */
  demoShop: Shop & { logins: Record<Role, string> }
}

export function getApiTransport(): ApiTransport {
  return { baseUrl: process.env.API_URL! }
}

export function createUniqueEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`
}

export const test = base.extend<Fixtures, WorkerFixtures>({
  demoShop: [
    async ({}, provide) => {
      const logins = {
        owner: createUniqueEmail(),
        manager: createUniqueEmail(),
        cashier: createUniqueEmail(),
      }
      await provide({
        email: logins.owner,
        logins,
        context: await createDemoShop(getApiTransport(), logins),
      })
    },
    { scope: 'worker', timeout: 300_000 },
  ],

  baseURL: ({}, provide) => provide(process.env.PREVIEW_URL),

  // Only `context.setOffline` causes this one.
  expectedErrors: ({}, provide) => provide([/ERR_INTERNET_DISCONNECTED/]),

  async prepareContext({ expectedErrors }, provide) {
    const errors: string[] = []
    await provide(async (context) => {
      context.on('console', (message) => message.type() === 'error' && errors.push(message.text()))
      context.on('weberror', (webError) => errors.push(String(webError.error().stack)))
      // A live preview would otherwise reload the page when a file changes.
      await context.routeWebSocket(/./, () => undefined)
      await context.addInitScript(
        ({ key, value }) =>
          window === top && location.protocol === 'http:' && localStorage.setItem(key, value),
        { key: `${PREVIEW_SETTING_PREFIX}apiUrl`, value: getApiTransport().baseUrl },
      )
    })
    const unexpectedErrors = errors.filter(
      (error) => !expectedErrors.some((pattern) => pattern.test(error)),
    )
    expect(unexpectedErrors, 'console errors').toEqual([])
  },

  async context({ context, prepareContext }, provide) {
    await prepareContext(context)
    await provide(context)
  },

  async openDevice({ browser, prepareContext }, provide) {
    const contexts: BrowserContext[] = []
    await provide(async () => {
      const context = await browser.newContext()
      contexts.push(context)
      await prepareContext(context)
      return context.newPage()
    })
    await Promise.all(contexts.map((context) => context.close()))
  },

  async shop({}, provide) {
    const email = createUniqueEmail()
    const session = await openNodeDevice(getApiTransport(), email)
    await createBusiness(session.context, session.context.generateId(), TEST_BUSINESS)
    await provide({ email, context: await openWorkspace(session.context) })
    await session.close()
  },
})
