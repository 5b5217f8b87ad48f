import { expect, jest, test } from '@jest/globals'
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store'

import { secureStore } from './secure-store'

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}))

const DEVICE_ONLY = { keychainAccessible: 'thisDeviceOnly' }

test('an item is stored for this device only', async () => {
  await secureStore.setItem('session', 'token')

  expect(setItemAsync).toHaveBeenCalledWith('session', 'token', DEVICE_ONLY)
})

test('an item is deleted with the options that stored it', async () => {
  await secureStore.deleteItem('session')

  expect(deleteItemAsync).toHaveBeenCalledWith('session', DEVICE_ONLY)
})

test('a failed read is not reported as a missing item', async () => {
  jest.mocked(getItemAsync).mockRejectedValue(new Error('Keystore is unavailable'))

  await expect(secureStore.getItem('app-lock')).rejects.toThrow('Keystore is unavailable')
})
