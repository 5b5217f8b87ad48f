import { beforeEach, expect, jest, test } from '@jest/globals'
import { isAvailableAsync, sendSMSAsync } from 'expo-sms'
import { Platform, Share, type ShareAction } from 'react-native'

import { messaging } from './messaging'

jest.mock('expo-sms', () => ({ isAvailableAsync: jest.fn(), sendSMSAsync: jest.fn() }))

const PHONE_NUMBER = '+919000000011'

beforeEach(() => {
  jest.mocked(isAvailableAsync).mockResolvedValue(true)
})

test.each(['sent', 'cancelled', 'unknown'] as const)(
  'the composer result %s is passed on',
  async (result) => {
    jest.mocked(sendSMSAsync).mockResolvedValue({ result })

    expect(await messaging.composeSms(PHONE_NUMBER, 'Pay ₹680')).toBe(result)
    expect(sendSMSAsync).toHaveBeenLastCalledWith(PHONE_NUMBER, 'Pay ₹680')
  },
)

test('a device without telephony reports SMS as unavailable', async () => {
  jest.mocked(isAvailableAsync).mockResolvedValue(false)

  expect(await messaging.composeSms(PHONE_NUMBER, 'Pay ₹680')).toBe('unavailable')
})

test('a rejection is a failed message on iOS and a missing SMS app on Android', async () => {
  jest.mocked(sendSMSAsync).mockRejectedValue(new Error('Native rejection'))

  expect(await messaging.composeSms(PHONE_NUMBER, 'Pay ₹680')).toBe(
    Platform.select({ ios: 'failed', android: 'unavailable' }),
  )
})

test.each<[ShareAction['action'], string]>([
  ['sharedAction', 'sent'],
  ['dismissedAction', 'cancelled'],
])('the share result %s means %s on iOS only', async (action, iosOutcome) => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action })

  expect(await messaging.shareText('Pay ₹680')).toBe(
    Platform.select({ ios: iosOutcome, android: 'unknown' }),
  )
})
