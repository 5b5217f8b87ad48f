import { expect, jest, test } from '@jest/globals'
import { Platform } from 'react-native'

import { uptime } from './uptime'

jest.mock('expo', () => ({ requireNativeModule: () => ({ getElapsedRealtime: () => 90_000 }) }))

test('uptime comes from the clock that includes sleep on this platform', () => {
  jest.spyOn(performance, 'now').mockReturnValueOnce(1000)

  expect(uptime.getUptimeMs()).toBe(Platform.select({ android: 90_000, ios: 1000 }))
})
