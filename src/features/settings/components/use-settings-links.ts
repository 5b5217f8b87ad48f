import type { IconName } from '@/components/ui/icon'
import type { Permission } from '@/db/schema'
import { useLockRecord } from '@/features/app-lock/components/use-app-lock'
import { useWorkspace } from '@/features/businesses/components/use-workspace'
import { formatExampleNumber } from '@/features/numbering/series-form'
import { listSeriesSettings } from '@/features/numbering/series-repository'
import { usePrinterSettings } from '@/features/printing/components/use-printer-settings'
import { filterPermitted } from '@/features/shell/components/destinations'
import { useLocalQuery } from '@/hooks/use-local-query'
import { formatDate } from '@/i18n/date-format'
import { useTranslate } from '@/i18n/use-translate'

export interface SettingsLink {
  href: string
  icon: IconName
  title: string
  /** The current value, where the setting has one. */
  detail: string | undefined
  permission?: Permission
}

export function useBillingLinks(): SettingsLink[] {
  const t = useTranslate()
  const { business, membership } = useWorkspace()
  const invoiceSeries = useLocalQuery(['invoiceSeries'], (context) =>
    listSeriesSettings(context, context.storeId, ['invoice']),
  ).data?.[0]
  const printerSettings = usePrinterSettings().data
  return filterPermitted<SettingsLink>(membership, [
    {
      href: '/settings/business',
      icon: 'business-outline',
      title: t('shell.links.profile'),
      detail: business.name,
      permission: 'manage_business',
    },
    {
      href: '/settings/numbering',
      icon: 'list-outline',
      title: t('numbering.title'),
      detail: invoiceSeries && formatExampleNumber(invoiceSeries),
      permission: 'manage_number_series',
    },
    {
      href: '/settings/templates',
      icon: 'document-text-outline',
      title: t('printing.template.title'),
      detail: t(`printing.template.${business.defaultTemplateId}`),
      permission: 'manage_business',
    },
    {
      href: '/settings/printers',
      icon: 'print-outline',
      title: t('printing.printers.title'),
      detail: printerSettings && (printerSettings.printer?.name ?? t('settings.noPrinter')),
    },
    {
      href: '/settings/reminders',
      icon: 'notifications-outline',
      title: t('settings.reminders'),
      detail: t('settings.remindersDetail'),
    },
  ])
}

export function useBooksLinks(): SettingsLink[] {
  const t = useTranslate()
  const { business, membership } = useWorkspace()
  return filterPermitted<SettingsLink>(membership, [
    {
      href: '/settings/lock-books',
      icon: 'calendar-outline',
      title: t('gstReports.lock.title'),
      detail: business.booksLockedThrough
        ? t('gstReports.lock.lockedThrough', { date: formatDate(business.booksLockedThrough) })
        : t('settings.notLocked'),
      permission: 'manage_business',
    },
    {
      href: '/settings/export',
      icon: 'share-outline',
      title: t('exports.title'),
      detail: t('settings.exportDetail'),
      permission: 'manage_business',
    },
  ])
}

export function useAppLockLink(): SettingsLink {
  const t = useTranslate()
  return {
    href: '/settings/app-lock',
    icon: 'lock-closed-outline',
    title: t('appLock.title'),
    detail: t(useLockRecord() ? 'appLock.on' : 'appLock.off'),
  }
}
