import { expect, jest, test } from '@jest/globals'
import { addNetworkStateListener } from 'expo-network'

import { network } from './network'

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }))

test.each([
  [true, true],
  [false, false],
  [undefined, false],
])('isConnected %s is reported as %s', (isConnected, expected) => {
  const listener = jest.fn()
  network.subscribe(listener)

  jest.mocked(addNetworkStateListener).mock.lastCall![0]({ isConnected })

  expect(listener).toHaveBeenCalledWith(expected)
})
