import { expect, test } from '@jest/globals'
import { act, screen } from '@testing-library/react-native'
import { DeviceEventEmitter } from 'react-native'

import {
  enterSale,
  fillField,
  launchAsOwner,
  openStoreForm,
  pressButton,
} from '@dev/testing/jest-app'

function pressBack() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'))
}

test('back closes a sheet and keeps the screen under it', async () => {
  await launchAsOwner()
  await pressButton('New Sale')
  await pressButton('Search or add an item')
  await screen.findByText('Add to this bill only')

  await pressBack()

  expect(screen.queryByText('Add to this bill only')).toBeNull()
  expect(screen.queryByRole('button', { name: 'Bill options' })).not.toBeNull()
})

test('back leaves a form without edits', async () => {
  await launchAsOwner()
  await openStoreForm()

  await pressBack()

  expect(await screen.findByRole('button', { name: 'New Sale' })).toBeDefined()
})

test('back leaves an edited form after Discard', async () => {
  await launchAsOwner()
  await openStoreForm()
  await fillField('Store name', 'Station Road')

  await pressBack()
  await pressButton('Discard')

  expect(await screen.findByRole('button', { name: 'New Sale' })).toBeDefined()
})

test('back cancels the discard dialog and keeps the edits', async () => {
  await launchAsOwner()
  await openStoreForm()
  await fillField('Store name', 'Station Road')
  await pressBack()
  await screen.findByText('Discard changes?')

  await pressBack()

  expect(screen.queryByText('Discard changes?')).toBeNull()
  expect(screen.queryByDisplayValue('Station Road')).not.toBeNull()
})

test('back asks before it discards a bill', async () => {
  await launchAsOwner()
  await enterSale('Gift wrap', '50')

  await pressBack()

  expect(await screen.findByText('Discard changes?')).toBeDefined()
})
