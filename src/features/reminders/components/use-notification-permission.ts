import type { UseQueryResult } from '@tanstack/react-query'

import { useForegroundQuery } from '@/hooks/use-foreground-query'
import { useServices } from '@/hooks/use-services'
import type { NotificationPermission } from '@/platform/notifications'

export function useNotificationPermission(): UseQueryResult<NotificationPermission> {
  return useForegroundQuery(['notificationPermission'], useServices().notifications.getPermission)
}
