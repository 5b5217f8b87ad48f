import type { IconName } from '@/components/ui/icon'
import type { Membership, Permission } from '@/db/schema'
import { hasPermission } from '@/features/businesses/permissions'
import type { TranslationKey } from '@/i18n/translate'

export interface Destination {
  href: string
  icon: IconName
  labelKey: TranslationKey
  permission?: Permission
}

export const DESTINATIONS = {
  payments: { href: '/payments', icon: 'wallet-outline', labelKey: 'shell.links.payments' },
  overdue: { href: '/overdue', icon: 'notifications-outline', labelKey: 'shell.links.overdue' },
  expenses: {
    href: '/expenses',
    icon: 'card-outline',
    labelKey: 'shell.links.expenses',
    permission: 'manage_expenses',
  },
  stock: {
    href: '/stock',
    icon: 'swap-horizontal-outline',
    labelKey: 'shell.links.stock',
    permission: 'manage_stock',
  },
  reports: {
    href: '/reports',
    icon: 'bar-chart-outline',
    labelKey: 'shell.links.reports',
    permission: 'view_reports',
  },
  profile: {
    href: '/settings/business',
    icon: 'business-outline',
    labelKey: 'shell.links.profile',
    permission: 'manage_business',
  },
  stores: {
    href: '/stores',
    icon: 'storefront-outline',
    labelKey: 'shell.links.stores',
    permission: 'manage_business',
  },
  staff: {
    href: '/staff',
    icon: 'id-card-outline',
    labelKey: 'shell.links.staff',
    permission: 'manage_staff',
  },
  import: {
    href: '/import',
    icon: 'download-outline',
    labelKey: 'shell.links.import',
    permission: 'edit_items',
  },
  sync: { href: '/sync', icon: 'cloud-done-outline', labelKey: 'shell.links.sync' },
  settings: { href: '/settings', icon: 'settings-outline', labelKey: 'shell.links.settings' },
} satisfies Record<string, Destination>

export function filterPermitted<Entry extends { href: string; permission?: Permission }>(
  membership: Membership,
  entries: readonly Entry[],
): Entry[] {
  return entries.filter(({ permission }) => !permission || hasPermission(membership, permission))
}
