import { expect, jest, test } from '@jest/globals'
import { notificationAsync } from 'expo-haptics'

import { haptics } from './haptics'

jest.mock('expo-haptics', () => ({
  ...jest.requireActual<object>('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}))

test('a success plays the success pattern', () => {
  haptics.signalSuccess()

  expect(notificationAsync).toHaveBeenCalledWith('success')
})
