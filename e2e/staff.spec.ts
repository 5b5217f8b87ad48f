import { createBusiness } from '@/features/businesses/business-service'
import { inviteStaff, listStaff } from '@/features/staff/staff-service'
import { readInvitationCode } from '@dev/mailbox'
import { openNodeDevice } from '@dev/node/device'
import { TEST_BUSINESS } from '@dev/testing/test-context'

import { fillField, getButton, openAppAs, signIn, tapButton } from './support/app'
import {
  addShopStaff,
  addShopStore,
  expectDashboard,
  openFromMore,
  openSwitcher,
} from './support/auth-steps'
import { createUniqueEmail, expect, getApiTransport, test, type Shop } from './support/fixtures'

async function inviteCashier({ context }: Shop) {
  const email = createUniqueEmail()
  const storeIds = [context.storeId]
  await inviteStaff(context, { email, role: 'cashier', storeIds, canEditDocuments: false })
  return email
}

test('an invited newcomer joins and sees only the assigned store', async ({
  page,
  shop,
  openDevice,
}) => {
  const email = createUniqueEmail()
  await addShopStore(shop, 'Kothrud')
  await signIn(page, shop.email)
  await openFromMore(page, 'Staff')
  await tapButton(page, 'Invite staff')
  await fillField(page, 'Email', email)
  await page.getByRole('checkbox', { name: 'Main' }).uncheck()
  await page.getByRole('checkbox', { name: 'Kothrud' }).check()
  await tapButton(page, 'Send invitation')
  await expect(getButton(page, /Cashier · Kothrud.*Invited/)).toBeVisible()

  const cashierPage = await openDevice()
  await openAppAs(cashierPage, email)
  await tapButton(cashierPage, 'Join')

  await expect(await openSwitcher(cashierPage, TEST_BUSINESS.name)).toHaveText([/Kothrud/])
})

test('a user with another email joins with the code, after a wrong one', async ({
  page,
  shop,
  expectedErrors,
}) => {
  expectedErrors.push(/status of 404/)
  const code = await readInvitationCode(getApiTransport(), await inviteCashier(shop))
  await openAppAs(page, createUniqueEmail())
  await tapButton(page, 'Enter an invitation code')
  await fillField(page, 'Invitation code', '0000-0000')
  await tapButton(page, 'Join')
  await expect(page.getByRole('alert')).toContainText('wrong, used or expired')

  await fillField(page, 'Invitation code', code.toLowerCase())
  await tapButton(page, 'Join')

  await expectDashboard(page)
})

test('a user who has a business finds an invitation in the drawer', async ({ page, shop }) => {
  const email = await inviteCashier(shop)
  const { context } = await openNodeDevice(getApiTransport(), email)
  await createBusiness(context, context.generateId(), { name: 'Own Shop', stateCode: '27' })
  await signIn(page, email)

  await tapButton(page, 'Open menu')
  await tapButton(page, '1 invitation')
  await tapButton(page, 'Join')

  await expect(await openSwitcher(page, TEST_BUSINESS.name)).toBeChecked()
})

test('the owner lets a cashier edit bills', async ({ page, shop }) => {
  const email = await addShopStaff(shop, 'cashier')
  await signIn(page, shop.email)
  await openFromMore(page, 'Staff')

  await tapButton(page, /Cashier · Main/)
  await tapButton(page, 'Change role or stores')
  await page.getByRole('switch', { name: 'Can edit and cancel bills' }).click()
  await tapButton(page, 'Save')

  await expect(page.getByText('Access changed')).toBeVisible()
  expect(await listStaff(shop.context)).toContainEqual(
    expect.objectContaining({ email, canEditDocuments: true }),
  )
})

test('the owner removes a member', async ({ page, shop }) => {
  await addShopStaff(shop, 'manager')
  await signIn(page, shop.email)
  await openFromMore(page, 'Staff')

  await tapButton(page, /Manager · Main/)
  await tapButton(page, 'Remove from staff')
  await tapButton(page, 'Remove')

  await expect(getButton(page, /Manager · Main.*Removed/)).toBeVisible()
})

test("a manager's link to an owner's screen opens the dashboard", async ({ page, shop }) => {
  await signIn(page, await addShopStaff(shop, 'manager'))

  for (const path of ['/staff', '/stores', '/settings/business']) {
    await page.goto(path)
    await expectDashboard(page)
  }
})
