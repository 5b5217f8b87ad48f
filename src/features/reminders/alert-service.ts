/** Keeps the system's scheduled notifications equal to the plan. */
import { Mutex } from 'async-mutex'
import { differenceWith, isEqual } from 'es-toolkit'

import { definePreference } from '@/db/preference'
import type { SessionController, SessionState } from '@/features/auth/session-controller'
import type { DeviceContext } from '@/features/businesses/service-context'
import type { LocalNotification, Notifications } from '@/platform/notifications'
import type { AppServices } from '@/platform/services'

/** An alert's time must still be in the future when the native call runs. */
const MIN_LEAD_TIME_MS = 5000

// Without it, a sign-out could clear the schedule while the rest of a plan is being written.
const scheduleMutex = new Mutex()

const hasRequestedPermission = definePreference('hasRequestedNotificationPermission', false)

/** Cancels and schedules only the notifications that differ from `alerts`. */
export function scheduleAlerts(
  context: DeviceContext,
  notifications: Notifications,
  alerts: readonly LocalNotification[],
): Promise<void> {
  return scheduleMutex.runExclusive(async () => {
    const scheduled = await notifications.listScheduled()
    for (const { id } of differenceWith(scheduled, alerts, isEqual)) {
      await notifications.cancelNotification(id)
    }
    if ((await notifications.getPermission()) !== 'granted') return
    for (const alert of differenceWith(alerts, scheduled, isEqual)) {
      const isInFuture = alert.timeMs > context.getTime() + MIN_LEAD_TIME_MS
      if (isInFuture) await notifications.scheduleNotification(alert)
    }
  })
}

/** Android would show its prompt again after a refusal, so the first request is recorded. */
export async function requestPermissionOnce(
  { database }: DeviceContext,
  notifications: Notifications,
): Promise<void> {
  if (await hasRequestedPermission.read(database)) return
  await hasRequestedPermission.write(database, true)
  await notifications.requestPermission()
}

/** Clears the notifications whenever there is no session, including at startup. */
export function clearAlertsOnSessionEnd(
  { state }: SessionController,
  { notifications, crashReporter }: Pick<AppServices, 'notifications' | 'crashReporter'>,
): void {
  function handleState({ session }: SessionState): void {
    if (session !== null) return
    scheduleMutex.runExclusive(notifications.clearNotifications).catch(crashReporter.reportError)
  }
  handleState(state.getState())
  state.subscribe(handleState)
}
