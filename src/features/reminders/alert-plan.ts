/** Decides which due-date notifications the phone should hold. */
import { groupBy, sortBy, sumBy } from 'es-toolkit'
import { z } from 'zod'

import type { Executor } from '@/db/database'
import { getToday, type DeviceContext } from '@/features/businesses/service-context'
import { loadWorkspaceState } from '@/features/businesses/workspace'
import { translate } from '@/i18n/translate'
import { ALL_TIME, type DateRange } from '@/lib/date-ranges'
import { INDIA_UTC_OFFSET_MS, type BusinessDate } from '@/lib/dates'
import { formatMoneyShort } from '@/lib/number-format'
import type { LocalNotification } from '@/platform/notifications'

import { listTotalsByDueDate, type DueBillTotals } from './due-bill-repository'
import { reminderSettings } from './reminder-settings'

/** iOS keeps at most 64 pending notifications for an app. */
const MAX_ALERT_COUNT = 60
const MINUTE_MS = 60_000

export const alertPayloadSchema = z.object({
  dueDate: z.iso.date(),
  businessIds: z.array(z.string()),
})

export type AlertPayload = z.infer<typeof alertPayloadSchema>

export interface BusinessDues extends DueBillTotals {
  businessId: string
  businessName: string
  dueDate: BusinessDate
}

/** One notification for each due date from today on, earliest first. */
export async function planAlerts(context: DeviceContext): Promise<LocalNotification[]> {
  const { isAlertEnabled, alertMinuteOfDay } = await reminderSettings.read(context.database)
  if (!isAlertEnabled) return []
  const dues = await listBusinessDues(context.database, { ...ALL_TIME, from: getToday(context) })
  const alerts = Object.entries(groupBy(dues, ({ dueDate }) => dueDate)).map(([dueDate, dayDues]) =>
    buildAlert(dueDate, alertMinuteOfDay, dayDues),
  )
  return sortBy(alerts, ['timeMs']).slice(0, MAX_ALERT_COUNT)
}

/** One row per business and due date, over every store that the user can open. */
export async function listBusinessDues(
  executor: Executor,
  dueDates: DateRange,
): Promise<BusinessDues[]> {
  const { businesses } = await loadWorkspaceState(executor)
  const dues: BusinessDues[] = []
  for (const { business, stores } of businesses) {
    const businessId = business.id
    const storeIds = stores.map((store) => store.id)
    const rows = await listTotalsByDueDate(executor, { businessId, storeIds, dueDates })
    dues.push(...rows.map((row) => ({ ...row, businessId, businessName: business.name })))
  }
  return dues
}

export function describeBusinessDues({ businessName, amountPaise }: BusinessDues): string {
  return translate('reminders.alert.total', {
    business: businessName,
    amount: formatMoneyShort(amountPaise),
  })
}

export function getAlertTime(date: BusinessDate, minuteOfDay: number): number {
  return Date.parse(date) - INDIA_UTC_OFFSET_MS + minuteOfDay * MINUTE_MS
}

function buildAlert(
  dueDate: BusinessDate,
  minuteOfDay: number,
  dues: readonly BusinessDues[],
): LocalNotification {
  const payload: AlertPayload = { dueDate, businessIds: dues.map((row) => row.businessId) }
  return {
    id: `due-${dueDate}`,
    timeMs: getAlertTime(dueDate, minuteOfDay),
    title: translate('reminders.alert.title', { count: sumBy(dues, (row) => row.billCount) }),
    body: dues.map(describeBusinessDues).join('\n'),
    payload,
  }
}
