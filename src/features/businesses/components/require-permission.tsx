import { Redirect } from 'expo-router'
import type { PropsWithChildren, ReactNode } from 'react'

import type { Permission } from '@/db/schema'

import { usePermission } from './use-workspace'

/** Guards a route: a member without `permission` lands on the dashboard. */
export function RequirePermission({
  permission,
  children,
}: PropsWithChildren<{ permission: Permission }>): ReactNode {
  return usePermission(permission) ? children : <Redirect href="/" />
}
