import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from '@/platform/notifications'

import { PREVIEW_SETTING_PREFIX } from './preview-storage'

const SCHEDULE_KEY = `${PREVIEW_SETTING_PREFIX}notifications`
const PERMISSION_KEY = `${PREVIEW_SETTING_PREFIX}notificationPermission`
const TAP_KEY = `${PREVIEW_SETTING_PREFIX}notificationTap`
const TAP_POLL_INTERVAL_MS = 250

/**
 * Keeps the schedule in the setting `notifications`. Setting `notificationTap` to a payload's JSON
 * simulates a tap, and `notificationPermission` is `requestable` or `denied`.
 */
export function createNotifications(
  storage: Pick<Storage, 'getItem' | 'setItem' | 'removeItem'>,
): Notifications {
  function readSchedule(): LocalNotification[] {
    return JSON.parse(storage.getItem(SCHEDULE_KEY) ?? '[]')
  }

  async function writeSchedule(schedule: LocalNotification[]): Promise<void> {
    storage.setItem(SCHEDULE_KEY, JSON.stringify(schedule))
  }

  return {
    getPermission: async () =>
      (storage.getItem(PERMISSION_KEY) as NotificationPermission | null) ?? 'granted',
    requestPermission: async () => storage.removeItem(PERMISSION_KEY),
    listScheduled: async () => readSchedule(),
    scheduleNotification: (notification) => writeSchedule([...readSchedule(), notification]),
    cancelNotification: (id) => writeSchedule(readSchedule().filter((entry) => entry.id !== id)),
    clearNotifications: () => writeSchedule([]),
    subscribeToTaps(listener) {
      function deliverTap(): void {
        const payload = storage.getItem(TAP_KEY)
        if (payload === null) return
        storage.removeItem(TAP_KEY)
        listener(JSON.parse(payload))
      }
      deliverTap()
      const timer = setInterval(deliverTap, TAP_POLL_INTERVAL_MS)
      return () => clearInterval(timer)
    },
  }
}
