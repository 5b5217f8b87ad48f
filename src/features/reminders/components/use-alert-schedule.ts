import { useEffect } from 'react'

import { useSession, useSessionController } from '@/features/auth/components/use-session'
import { useToday } from '@/features/businesses/components/use-workspace'
import { useIsLocked } from '@/hooks/use-is-locked'
import { useSessionQuery } from '@/hooks/use-local-query'
import { useServices } from '@/hooks/use-services'
import { useLanguage } from '@/i18n/use-translate'

import { planAlerts } from '../alert-plan'
import { requestPermissionOnce, scheduleAlerts } from '../alert-service'
import { useNotificationPermission } from './use-notification-permission'

export function useAlertSchedule(): void {
  const { notifications, crashReporter } = useServices()
  const controller = useSessionController()
  const { context } = useSession()
  const isLocked = useIsLocked()
  const { data: permission, refetch: refetchPermission } = useNotificationPermission()
  // An equal result keeps its identity, so a change such as a cash sale causes no native call.
  const { data: alerts } = useSessionQuery(['alertPlan', useToday(), useLanguage()], planAlerts)

  useEffect(() => {
    if (alerts && permission)
      scheduleAlerts(context, notifications, alerts).catch(crashReporter.reportError)
  }, [alerts, permission, context, notifications, crashReporter])

  const needsPermission = permission === 'requestable' && Boolean(alerts?.length) && !isLocked
  useEffect(() => {
    if (!needsPermission) return
    requestPermissionOnce(context, notifications)
      .then(() => refetchPermission())
      .catch(crashReporter.reportError)
  }, [needsPermission, context, notifications, refetchPermission, crashReporter])

  // Losing the last business unmounts the workspace before the query has the empty plan.
  useEffect(
    () => () => {
      if (controller.state.getState().session === null) return
      planAlerts(context)
        .then((finalAlerts) => scheduleAlerts(context, notifications, finalAlerts))
        .catch(crashReporter.reportError)
    },
    [controller, context, notifications, crashReporter],
  )
}
