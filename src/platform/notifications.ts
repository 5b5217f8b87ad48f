import * as ExpoNotifications from 'expo-notifications'

import { translate } from '@/i18n/translate'

const CHANNEL_ID = 'due-dates'

/** `requestable`: the system will show its prompt. `denied`: only the system settings can allow it. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied'

export interface LocalNotification {
  id: string
  timeMs: number
  title: string
  body: string
  /** A JSON value, which the tap listener receives. */
  payload: unknown
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>
  requestPermission(): Promise<void>
  listScheduled(): Promise<LocalNotification[]>
  /** iOS rejects a `timeMs` that is not in the future. */
  scheduleNotification(notification: LocalNotification): Promise<void>
  cancelNotification(id: string): Promise<void>
  /** Removes the scheduled notifications, the delivered ones and any unhandled tap. */
  clearNotifications(): Promise<void>
  /** Reports each tap once, including one that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (payload: unknown) => void): () => void
}

/** Has no effect on iOS. */
async function createChannel(): Promise<void> {
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: translate('reminders.settings.alerts'),
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
  })
}

async function getPermission(): Promise<NotificationPermission> {
  const { status, canAskAgain } = await ExpoNotifications.getPermissionsAsync()
  if (status === 'granted') return 'granted'
  // Android 13 and later report the status `denied` even before the first prompt.
  return canAskAgain ? 'requestable' : 'denied'
}

async function requestPermission(): Promise<void> {
  await createChannel()
  await ExpoNotifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })
}

async function listScheduled(): Promise<LocalNotification[]> {
  const requests = await ExpoNotifications.getAllScheduledNotificationsAsync()
  return requests.map(({ identifier, content }) => ({
    id: identifier,
    timeMs: Number(content.data?.timeMs),
    title: content.title ?? '',
    body: content.body ?? '',
    payload: content.data?.payload,
  }))
}

async function scheduleNotification(notification: LocalNotification): Promise<void> {
  const { id, timeMs, title, body, payload } = notification
  await createChannel()
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    // iOS stores a date trigger as an interval, so `listScheduled` reads `timeMs` from `data`.
    content: { title, body, sound: true, data: { timeMs, payload } },
    trigger: {
      type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
      date: timeMs,
      channelId: CHANNEL_ID,
    },
  })
}

async function clearNotifications(): Promise<void> {
  ExpoNotifications.clearLastNotificationResponse()
  await ExpoNotifications.cancelAllScheduledNotificationsAsync()
  await ExpoNotifications.dismissAllNotificationsAsync()
}

function subscribeToTaps(listener: (payload: unknown) => void): () => void {
  function handleResponse(response: ExpoNotifications.NotificationResponse): void {
    ExpoNotifications.clearLastNotificationResponse()
    listener(response.notification.request.content.data?.payload)
  }
  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse)
  const launchResponse = ExpoNotifications.getLastNotificationResponse()
  if (launchResponse) handleResponse(launchResponse)
  return () => subscription.remove()
}

export function createNotifications(): Notifications {
  // Without a handler, a notification that fires while the app is open is dropped.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  })
  return {
    getPermission,
    requestPermission,
    listScheduled,
    scheduleNotification,
    cancelNotification: ExpoNotifications.cancelScheduledNotificationAsync,
    clearNotifications,
    subscribeToTaps,
  }
}
