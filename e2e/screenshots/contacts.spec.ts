import { i18n } from '@/i18n/translate'
import { createTestParty } from '@dev/testing/factories'

import { openTab, setPreviewSetting, signIn, tapButton } from '../support/app'
import { captureScreen, SMALL_HINDI_PHONE } from '../support/capture'
import { test } from '../support/fixtures'

test.beforeEach(async ({ page, shop }) => {
  await createTestParty(shop.context, { name: 'Hotel Annapurna', phone: '9100000000' })
  await shop.context.syncNow()
  await signIn(page, shop.email)
})

test('contact import', async ({ page }) => {
  await openTab(page, 'Parties')
  for (const state of ['denied', 'limited', 'empty']) {
    await setPreviewSetting(page, 'contacts', state)
    await tapButton(page, 'More options')
    await tapButton(page, 'Import from contacts')
    await captureScreen(page, `contacts/${state}`)
    await tapButton(page, 'Close')
  }
  await setPreviewSetting(page, 'contacts', null)
  await tapButton(page, 'New Party')
  await tapButton(page, 'From contacts')
  await page.getByRole('checkbox').nth(1).click()
  await page.getByRole('checkbox').nth(3).click()
  await captureScreen(page, 'contacts/list')
})

test.describe('on a small phone in Hindi', () => {
  test.use(SMALL_HINDI_PHONE)
  const t = i18n.getFixedT('hi')

  test('contact import', async ({ page }) => {
    await setPreviewSetting(page, 'contacts', 'denied')
    await openTab(page, t('shell.tabs.parties'))
    await tapButton(page, t('parties.new'))
    await tapButton(page, t('parties.editor.fromContacts'))
    await page.getByText(t('contacts.deniedTitle')).waitFor()
    await captureScreen(page, 'contacts/small-denied')
    await tapButton(page, t('common.close'))

    await setPreviewSetting(page, 'contacts', 'limited')
    await tapButton(page, t('parties.new'))
    await tapButton(page, t('parties.editor.fromContacts'))
    await page.getByRole('checkbox').nth(1).click()
    await captureScreen(page, 'contacts/small-list')
  })
})
