import { parties } from '@/db/schema'
import { createTestParty } from '@dev/testing/factories'

import {
  expectFigure,
  fillField,
  getButton,
  openTab,
  setPreviewSetting,
  signIn,
  tapButton,
} from './support/app'
import { addShopStaff } from './support/auth-steps'
import { expect, test } from './support/fixtures'
import {
  confirmDialog,
  enterParty,
  expectAmountToCollect,
  expectPartyRefused,
  getRow,
} from './support/party-steps'

test('a party is saved with what was typed, after its GSTIN is corrected', async ({
  page,
  shop,
}) => {
  await signIn(page, shop.email)
  await enterParty(page, { name: 'Patil Caterers', gstin: '29ZZZCZ0002Z1Z' })
  await fillField(page, 'Opening balance', '2,500')
  await tapButton(page, 'More details')
  await tapButton(page, /^Group: /)
  await page.getByRole('searchbox').fill('Hotels')
  await getRow(page, 'New Group').click()
  await tapButton(page, 'Save')
  await expectPartyRefused(page, 'A GSTIN has 15 characters. This one has 14.')

  await fillField(page, 'GSTIN', '29ZZZCZ0002Z1Z1')
  await tapButton(page, 'Save party')
  await confirmDialog(page, 'Save anyway')

  await expectAmountToCollect(page, 'Patil Caterers', '₹2,500')
  await openTab(page, 'Details')
  await expectFigure(page, 'State', 'Karnataka (29)')
  await expectFigure(page, 'Group', 'Hotels')
})

test('editing a party replaces its opening balance', async ({ page, shop }) => {
  const party = await createTestParty(shop.context, { openingBalancePaise: 68_000 })
  await shop.context.syncNow()
  await signIn(page, shop.email)
  await expectAmountToCollect(page, party.name, '₹680')

  await tapButton(page, 'Edit')
  await openTab(page, 'To pay')
  await tapButton(page, 'Save party')

  await expectFigure(page, 'Advance', '₹680')
})

test('a cashier sees no suppliers, payables or opening balance', async ({ page, shop }) => {
  await createTestParty(shop.context, { openingBalancePaise: 68_000 })
  await createTestParty(shop.context, {
    name: 'Mehta Distributors',
    type: 'supplier',
    openingBalancePaise: -90_000,
  })
  await shop.context.syncNow()
  await signIn(page, await addShopStaff(shop, 'cashier'))

  await openTab(page, 'Parties')
  await expect(getRow(page, 'Sharma Traders')).toBeVisible()
  await expect(page.getByText(/Mehta|To pay/)).toHaveCount(0)
  await tapButton(page, 'New Party')
  await expect(getButton(page, 'Save party')).toBeVisible()
  await expect(page.getByText(/Supplier|Opening balance/)).toHaveCount(0)
})

test('Select all imports 4,000 contacts except one that is already a party', async ({
  page,
  shop,
}) => {
  await createTestParty(shop.context, { phone: '9100000001' })
  await shop.context.syncNow()
  await signIn(page, shop.email)
  await page.goto('/parties/contacts')

  await tapButton(page, 'Select all')
  await page.getByRole('searchbox').fill('+91 91000 00001')
  await expect(page.getByRole('checkbox', { name: /Saved as Sharma Traders/ })).not.toBeChecked()
  await tapButton(page, 'Add 3999 customers')

  await expect
    .poll(
      async () => {
        await shop.context.syncNow()
        return shop.context.database.$count(parties)
      },
      { timeout: 60_000 },
    )
    .toBe(4000)
})

test('denied contacts access offers the system settings', async ({ page, shop }) => {
  await signIn(page, shop.email)
  await setPreviewSetting(page, 'contacts', 'denied')
  await openTab(page, 'Parties')

  await tapButton(page, 'Import from contacts')
  await tapButton(page, 'Open Settings')

  await expect(page.getByText('A phone would open the system settings')).toBeVisible()
})
