import { useStore } from '@tanstack/react-form'
import { range, uniq } from 'es-toolkit'
import type { ReactNode } from 'react'

import { QueryView } from '@/components/data/query-view'
import { FormScreen } from '@/components/form/form-screen'
import { useSchemaForm } from '@/components/form/use-schema-form'
import { navigateBack } from '@/components/layout/navigation'
import { Card } from '@/components/ui/card'
import { Notice } from '@/components/ui/notice'
import { useServiceContext, useToday } from '@/features/businesses/components/use-workspace'
import { useAction } from '@/hooks/use-action'
import { useFeedback } from '@/hooks/use-feedback'
import { useSessionQuery } from '@/hooks/use-local-query'
import { useServices } from '@/hooks/use-services'
import { formatDateTime } from '@/i18n/date-format'
import { LANGUAGES } from '@/i18n/translate'
import { useLanguage, useTranslate } from '@/i18n/use-translate'

import { getAlertTime } from '../alert-plan'
import {
  reminderSettings,
  reminderSettingsSchema,
  saveReminderSettings,
  type ReminderSettings,
} from '../reminder-settings'
import { TemplateEditor } from './template-editor'
import { useNotificationPermission } from './use-notification-permission'

/** Every half hour from 6:00 to 22:30. */
const ALERT_MINUTES_OF_DAY = range(6 * 60, 23 * 60, 30)
/** `10:00 AM` and `सुबह 10:00`. */
const TIME_PATTERNS = { en: 'h:mm a', hi: 'B h:mm' }

export function ReminderSettingsScreen(): ReactNode {
  const t = useTranslate()
  const query = useSessionQuery(['reminderSettings'], ({ database }) =>
    reminderSettings.read(database),
  )
  return (
    <QueryView query={query} screenTitle={t('settings.reminders')}>
      {(settings) => <ReminderSettingsForm settings={settings} />}
    </QueryView>
  )
}

function ReminderSettingsForm({ settings }: { settings: ReminderSettings }): ReactNode {
  const t = useTranslate()
  const today = useToday()
  const context = useServiceContext()
  const { showSuccess } = useFeedback()
  const appLanguage = useLanguage()
  const form = useSchemaForm({
    schema: reminderSettingsSchema,
    defaultValues: settings,
    async onSubmit(values) {
      await saveReminderSettings(context, values)
      showSuccess(t('reminders.settings.saved'))
      navigateBack()
    },
  })
  const isAlertEnabled = useStore(form.store, (state) => state.values.isAlertEnabled)
  const timeOptions = ALERT_MINUTES_OF_DAY.map((minuteOfDay) => ({
    value: minuteOfDay,
    label: formatDateTime(getAlertTime(today, minuteOfDay), TIME_PATTERNS[appLanguage]),
  }))

  return (
    <FormScreen form={form} title={t('settings.reminders')} submitLabel={t('common.save')}>
      <Card>
        <form.AppField name="isAlertEnabled">
          {(field) => (
            <field.SwitchField
              label={t('reminders.settings.alerts')}
              hint={t('reminders.settings.alertsHint')}
            />
          )}
        </form.AppField>
        {isAlertEnabled && (
          <>
            <PermissionNotice />
            <form.AppField name="alertMinuteOfDay">
              {(field) => (
                <field.SelectField label={t('reminders.settings.time')} options={timeOptions} />
              )}
            </form.AppField>
          </>
        )}
      </Card>
      {uniq([appLanguage, ...LANGUAGES]).map((language) => (
        <form.AppField key={language} name={`templates.${language}`}>
          {() => <TemplateEditor language={language} />}
        </form.AppField>
      ))}
    </FormScreen>
  )
}

function PermissionNotice(): ReactNode {
  const t = useTranslate()
  const { links, notifications } = useServices()
  const { data: permission, refetch } = useNotificationPermission()
  const request = useAction(async () => {
    if (permission === 'denied') await links.openAppSettings()
    else await notifications.requestPermission()
    await refetch()
  })
  if (permission === undefined || permission === 'granted') return null

  const label = t(permission === 'denied' ? 'common.openSettings' : 'reminders.settings.allow')
  return (
    <Notice
      icon="notifications-off-outline"
      message={t('reminders.settings.notAllowed')}
      action={{ label, onPress: request.run }}
    />
  )
}
