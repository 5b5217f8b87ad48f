import { z } from 'zod'

import { definePreference } from '@/db/preference'
import type { DeviceContext } from '@/features/businesses/service-context'

import { getDefaultTemplate, templateSchema } from './message-template'

export const reminderSettingsSchema = z.object({
  isAlertEnabled: z.boolean(),
  /** Minutes after midnight in India. */
  alertMinuteOfDay: z.number(),
  templates: z.object({ en: templateSchema, hi: templateSchema }),
})

export type ReminderSettings = z.infer<typeof reminderSettingsSchema>

export const reminderSettings = definePreference<ReminderSettings>('reminderSettings', {
  isAlertEnabled: true,
  alertMinuteOfDay: 10 * 60,
  templates: { en: getDefaultTemplate('en'), hi: getDefaultTemplate('hi') },
})

export async function saveReminderSettings(
  context: DeviceContext,
  settings: ReminderSettings,
): Promise<void> {
  await reminderSettings.write(context.database, settings)
  context.notifyChange('data')
}
