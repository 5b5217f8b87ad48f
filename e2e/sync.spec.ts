import { documents } from '@/db/schema'
import { assignRole, revokeMember } from '@dev/testing/test-devices'

import { getButton, tapButton } from './support/app'
import { addShopStore } from './support/auth-steps'
import { expect, test, type Shop } from './support/fixtures'
import {
  createDuplicateSale,
  createOfflineSale,
  expectHeading,
  openRejectedChange,
  openSyncScreen,
  signInCashier,
} from './support/sync-steps'

// A phone that has lost its store is refused the number block that it asked for.
test.beforeEach(({ expectedErrors }) => void expectedErrors.push(/status of 403/))

async function pullNumbers({ context }: Shop) {
  await context.syncNow()
  return (await context.database.select().from(documents)).map((document) => document.number).sort()
}

test('an offline sale waits on the Sync screen until the phone reconnects', async ({
  page,
  shop,
}) => {
  await signInCashier(page, shop)
  const number = await createOfflineSale(page)
  await openSyncScreen(page)
  await expectHeading(page, 'Waiting to sync · 1')

  await page.context().setOffline(false)

  await expectHeading(page, 'Synced')
  expect(await pullNumbers(shop)).toEqual([number])
})

test('a revoked cashier is told of a rejected bill and can still share it', async ({
  page,
  shop,
}) => {
  const email = await signInCashier(page, shop)
  const number = await createOfflineSale(page)
  await revokeMember(shop.context, { email })

  await page.context().setOffline(false)

  await expect(page.getByText('1 change was not saved. It is kept under Sync.')).toBeVisible()
  await openRejectedChange(page, number)
  const download = page.waitForEvent('download')
  await tapButton(page, 'Share')
  expect((await download).suggestedFilename()).toContain(number.slice(-4))
})

test('Retry all saves a bill once its store is assigned again', async ({ page, shop }) => {
  const email = await signInCashier(page, shop)
  const number = await createOfflineSale(page)
  await assignRole(shop.context, { email }, 'cashier', [await addShopStore(shop, 'Godown')])
  await page.context().setOffline(false)
  await tapButton(page, '1 not saved')
  await tapButton(page, 'Review')
  await assignRole(shop.context, { email }, 'cashier')

  await tapButton(page, 'Retry all')

  await expect.poll(() => pullNumbers(shop)).toEqual([number])
})

test('Renumber saves a bill whose number was taken', async ({ page, shop }) => {
  const number = await createDuplicateSale(page, shop)
  await openSyncScreen(page)
  await openRejectedChange(page, number)

  await tapButton(page, 'Renumber')
  await tapButton(page.getByRole('alertdialog'), 'Renumber')

  await expect.poll(() => pullNumbers(shop)).toEqual([number, number.replace('0001', '0002')])
})

test('Discard removes a rejected bill only after confirmation', async ({ page, shop }) => {
  const number = await createDuplicateSale(page, shop)
  await openSyncScreen(page)
  await openRejectedChange(page, number)
  await tapButton(page, 'Discard')
  await tapButton(page, 'Cancel')
  await expect(getButton(page, 'Renumber')).toBeVisible()

  await tapButton(page, 'Discard')
  await tapButton(page.getByRole('alertdialog'), 'Discard')

  await expectHeading(page, 'Nothing left to save')
})
