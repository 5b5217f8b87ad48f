import { expect, test } from '@jest/globals'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { documents } from '@/db/schema'
import { readSignInCode } from '@dev/mailbox'
import {
  appNetwork,
  backend,
  enterSale,
  fillField,
  launchApp,
  launchAsOwner,
  pressButton,
  restartApp,
} from '@dev/testing/jest-app'
import { dropRequest } from '@dev/testing/test-network'

const FIRST_INVOICE_NUMBER = /^INV\/\d\d-\d\d\/0*1$/

async function signIn(email: string) {
  await fillField('Email', email)
  await pressButton('Send code')
  await screen.findByText('Check your email')
  await fillField('Sign-in code', await readSignInCode(backend, email))
}

async function createBusiness(name: string) {
  await fillField('Business name', name)
  await pressButton(/^State: /)
  await fillField('Search', 'Maharashtra')
  fireEvent.press(await screen.findByRole('radio', { name: /^Maharashtra/ }))
  await pressButton('Create business')
}

test('a new user signs in, creates a business and saves a sale', async () => {
  launchApp()
  await signIn('new.owner@example.com')
  await createBusiness('Gupta Stores')

  await enterSale('Gift wrap', '50')
  await pressButton('Cash')

  expect(await screen.findByRole('heading', { name: FIRST_INVOICE_NUMBER })).toBeDefined()
})

test('an unsaved bill continues after a restart without a connection', async () => {
  await launchAsOwner()
  await enterSale('Gift wrap', '50')
  appNetwork.setInterceptor('/', dropRequest)

  restartApp()
  await pressButton('New Sale')

  expect(await screen.findByLabelText('Quantity of Gift wrap: 1')).toBeDefined()
})

test('a sale that was not pushed before a restart is pushed after it', async () => {
  const otherDevice = await launchAsOwner()
  await enterSale('Gift wrap', '50')
  appNetwork.setInterceptor('/sync/push', dropRequest)
  await pressButton('Cash')
  await screen.findByRole('heading', { name: /^INV\// })

  appNetwork.clearInterceptor()
  restartApp()

  await waitFor(async () => {
    await otherDevice.syncNow()
    expect(await otherDevice.database.select().from(documents)).toMatchObject([
      { grandTotalPaise: 5000 },
    ])
  })
})
