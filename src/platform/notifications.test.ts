import { beforeEach, expect, jest, test } from '@jest/globals'
import * as ExpoNotifications from 'expo-notifications'

import { createNotifications } from './notifications'

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}))

const nativeModule = jest.mocked(ExpoNotifications)
const PAYLOAD = { dueDate: '2027-01-10' }
const NOTIFICATION = {
  id: 'due',
  timeMs: 1_799_555_400_000,
  title: '1 bill',
  body: '₹680',
  payload: PAYLOAD,
}
const RESPONSE = { notification: { request: { content: { data: { payload: PAYLOAD } } } } } as never

beforeEach(() => {
  jest.resetAllMocks()
})

test.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', canAskAgain: true }, 'requestable'],
  [{ status: 'denied', canAskAgain: true }, 'requestable'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
])('the permission response %j is %s', async (response, expected) => {
  nativeModule.getPermissionsAsync.mockResolvedValue(response as never)

  expect(await createNotifications().getPermission()).toBe(expected)
})

test('a notification is scheduled for its time on a channel that exists', async () => {
  await createNotifications().scheduleNotification(NOTIFICATION)

  const [channelId] = nativeModule.setNotificationChannelAsync.mock.calls[0]!
  const [request] = nativeModule.scheduleNotificationAsync.mock.calls[0]!
  expect(request.trigger).toEqual({ type: 'date', date: NOTIFICATION.timeMs, channelId })
})

test('a scheduled notification is listed unchanged', async () => {
  const notifications = createNotifications()
  await notifications.scheduleNotification(NOTIFICATION)
  const [request] = nativeModule.scheduleNotificationAsync.mock.calls[0]!
  nativeModule.getAllScheduledNotificationsAsync.mockResolvedValue([request as never])

  expect(await notifications.listScheduled()).toEqual([NOTIFICATION])
})

test('clearing removes delivered notifications as well as scheduled ones', async () => {
  await createNotifications().clearNotifications()

  expect(nativeModule.cancelAllScheduledNotificationsAsync).toHaveBeenCalled()
  expect(nativeModule.dismissAllNotificationsAsync).toHaveBeenCalled()
})

test('a tap while the app runs reports its payload', () => {
  const listener = jest.fn()
  createNotifications().subscribeToTaps(listener)

  const [emitResponse] = nativeModule.addNotificationResponseReceivedListener.mock.calls[0]!
  emitResponse(RESPONSE)

  expect(listener.mock.calls).toEqual([[PAYLOAD]])
})

test('the tap that launched the app is reported once', () => {
  nativeModule.getLastNotificationResponse.mockReturnValue(RESPONSE)
  nativeModule.clearLastNotificationResponse.mockImplementation(() => {
    nativeModule.getLastNotificationResponse.mockReturnValue(null)
  })
  const notifications = createNotifications()
  const listener = jest.fn()

  notifications.subscribeToTaps(listener)
  notifications.subscribeToTaps(listener)

  expect(listener.mock.calls).toEqual([[PAYLOAD]])
})
