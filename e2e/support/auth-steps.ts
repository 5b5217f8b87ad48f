import type { Locator, Page } from '@playwright/test'

import { createStore } from '@/features/businesses/store-service'
import type { StaffAssignment } from '@/features/staff/staff-service'
import { readSignInCode } from '@dev/mailbox'
import { addStaffMember } from '@dev/node/staff'

import { chooseOption, fillField, openTab, tapButton } from './app'
import { createUniqueEmail, expect, getApiTransport, type Shop } from './fixtures'

export async function requestSignInCode(page: Page, email: string): Promise<void> {
  await fillField(page, 'Email', email)
  await tapButton(page, 'Send code')
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible()
}

export async function enterSignInCode(page: Page, email: string): Promise<void> {
  await fillField(page, 'Sign-in code', await readSignInCode(getApiTransport(), email))
}

/** Opens the app and signs in through its screens. */
export async function signInWithEmailCode(page: Page, email: string): Promise<void> {
  await page.goto('/')
  await requestSignInCode(page, email)
  await enterSignInCode(page, email)
}

/** Submits the open Create business form, and waits for the dashboard. */
export async function submitNewBusiness(page: Page, name: string): Promise<void> {
  await fillField(page, 'Business name', name)
  await chooseOption(page, 'State', 'Maharashtra')
  await tapButton(page, 'Create business')
  await expectDashboard(page)
}

export function expectDashboard(page: Page): Promise<void> {
  return expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible()
}

/** Opens the drawer, and returns the store rows of `businessName`. */
export async function openSwitcher(page: Page, businessName: string): Promise<Locator> {
  await tapButton(page, 'Open menu')
  return page.getByRole('radiogroup', { name: businessName }).getByRole('radio')
}

export async function openFromMore(page: Page, name: string): Promise<void> {
  await openTab(page, 'More')
  await tapButton(page, name)
}

export async function confirmDeletion(page: Page, title: string, text: string): Promise<void> {
  const sheet = page.getByRole('dialog', { name: title })
  await sheet.getByRole('textbox').fill(text)
  await tapButton(sheet, title)
}

/** Adds a store from the owner's other device, and returns its id. */
export async function addShopStore(
  { context }: Shop,
  name: string,
  address: string | null = null,
): Promise<string> {
  const id = context.generateId()
  await createStore(context, context.businessId, { id, name, address })
  return id
}

/** Adds a member from the owner's other device, and returns the member's email. */
export async function addShopStaff(
  { context }: Shop,
  role: StaffAssignment['role'],
  storeIds = [context.storeId],
): Promise<string> {
  const email = createUniqueEmail()
  await addStaffMember(getApiTransport(), context, { email, role, storeIds })
  return email
}
