import { eq } from 'drizzle-orm'

import { definePreference, type Preference } from '@/db/preference'
import { documents, items } from '@/db/schema'
import { getToday, type ServiceContext } from '@/features/businesses/service-context'
import { printerSettings } from '@/features/printing/printer-settings'
import { requireRecord } from '@/features/sync/record-repository'
import { countDaysBetween } from '@/lib/dates'

/** After this many days of billing, the checklist does not appear, even on a new phone. */
const NEW_BUSINESS_DAY_COUNT = 30

export const SETUP_STEPS = ['items', 'bill', 'upi', 'printer'] as const
export type SetupStep = (typeof SETUP_STEPS)[number]

function getDismissal(businessId: string): Preference<boolean> {
  return definePreference(`setupChecklistDismissed:${businessId}`, false)
}

/** Returns whether each step is done, or null when the checklist is not to be shown. */
export async function loadSetupChecklist(
  context: ServiceContext,
): Promise<Record<SetupStep, boolean> | null> {
  const { database, businessId } = context
  if (await getDismissal(businessId).read(database)) return null

  const [firstDocument] = await database
    .select({ date: documents.date })
    .from(documents)
    .where(eq(documents.businessId, businessId))
    .orderBy(documents.date)
    .limit(1)
  const isEstablished =
    firstDocument &&
    countDaysBetween(firstDocument.date, getToday(context)) > NEW_BUSINESS_DAY_COUNT
  if (isEstablished) return null

  const [firstItem] = await database
    .select({ id: items.id })
    .from(items)
    .where(eq(items.businessId, businessId))
    .limit(1)
  const steps = {
    items: firstItem !== undefined,
    bill: firstDocument !== undefined,
    upi: (await requireRecord(database, 'business', businessId)).upiId !== null,
    printer: (await printerSettings.read(database)).printer !== null,
  }
  return Object.values(steps).every(Boolean) ? null : steps
}

export async function dismissSetupChecklist(context: ServiceContext): Promise<void> {
  await getDismissal(context.businessId).write(context.database, true)
  context.notifyChange('data')
}
