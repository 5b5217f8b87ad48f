/** The server owns the role-to-permission table and sends each membership's resolved list. */
import type { Membership, Permission } from '@/db/schema'
import { RuleError } from '@/lib/rule-error'

export function hasPermission(membership: Membership, permission: Permission): boolean {
  return membership.permissions.includes(permission)
}

export function hasStoreAccess(membership: Membership, storeId: string): boolean {
  return hasPermission(membership, 'access_all_stores') || membership.storeIds.includes(storeId)
}

export function requirePermission(membership: Membership, permission: Permission): void {
  if (!hasPermission(membership, permission)) throw new RuleError('errors.forbidden')
}
