import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'

import { QueryView } from '@/components/data/query-view'
import { Column, Row } from '@/components/layout/flex'
import { confirmAction } from '@/components/overlay/dialog'
import { Sheet } from '@/components/overlay/sheet'
import { Button } from '@/components/ui/button'
import { Notice } from '@/components/ui/notice'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { Text } from '@/components/ui/text'
import type { Party } from '@/db/schema'
import {
  usePermission,
  useServiceContext,
  useWorkspace,
} from '@/features/businesses/components/use-workspace'
import { getEditPermission } from '@/features/parties/party-service'
import { useAction } from '@/hooks/use-action'
import { useFeedback } from '@/hooks/use-feedback'
import { useLocalQuery } from '@/hooks/use-local-query'
import { useServices } from '@/hooks/use-services'
import { getLanguage, LANGUAGE_OPTIONS } from '@/i18n/translate'
import { useTranslate } from '@/i18n/use-translate'
import { formatPhone } from '@/lib/phone'

import { buildReminderMessage } from '../reminder-message'
import { loadReminderDetail, type AmountDue, type ReminderTarget } from '../reminder-repository'
import { sendReminder } from '../reminder-service'
import { reminderSettings, type ReminderSettings } from '../reminder-settings'
import { LastReminder } from './last-reminder'
import { MessagePreview } from './message-preview'

interface ReminderSheetProps {
  target: ReminderTarget
  onClose(): void
}

export function ReminderSheet({ target, onClose }: ReminderSheetProps): ReactNode {
  const t = useTranslate()
  const query = useLocalQuery(['reminderDetail', target], async (context) => ({
    ...(await loadReminderDetail(context, target)),
    settings: await reminderSettings.read(context.database),
  }))
  return (
    <Sheet title={t('reminders.send')} onClose={onClose}>
      <QueryView query={query}>
        {({ party, due, settings }) =>
          due ? (
            <ReminderComposer {...{ target, party, due, settings, onClose }} />
          ) : (
            <Notice tone="inflow" icon="checkmark-done" message={t('reminders.sheet.nothingDue')} />
          )
        }
      </QueryView>
    </Sheet>
  )
}

interface ReminderComposerProps extends ReminderSheetProps {
  party: Party
  due: AmountDue
  settings: ReminderSettings
}

function ReminderComposer(props: ReminderComposerProps): ReactNode {
  const { target, party, due, settings, onClose } = props
  const t = useTranslate()
  const context = useServiceContext()
  const { business } = useWorkspace()
  const { messaging } = useServices()
  const { showSuccess } = useFeedback()
  const [language, setLanguage] = useState(getLanguage)
  const template = settings.templates[language]
  const message = buildReminderMessage({ language, template, business, partyName: party.name, due })

  function confirmSent(): Promise<boolean> {
    return confirmAction({
      title: t('reminders.sheet.confirmTitle'),
      message: t('reminders.sheet.confirmMessage', { name: party.name }),
      confirmLabel: t('reminders.sheet.confirmYes'),
      cancelLabel: t('reminders.sheet.confirmNo'),
    })
  }

  const sending = useAction(async (channel: 'sms' | 'share') => {
    const reminder = { partyId: party.id, documentId: target.documentId, channel }
    const isSent = await sendReminder(context, reminder, {
      openComposer: () =>
        channel === 'sms'
          ? messaging.composeSms(`+91${party.phone}`, message)
          : messaging.shareText(message),
      confirmSent,
    })
    if (!isSent) return
    showSuccess(t('reminders.sheet.sent'))
    onClose()
  })

  return (
    <>
      <Column>
        <Text variant="bodyMedium">{party.name}</Text>
        {party.phone !== null && <Text variant="caption">{formatPhone(party.phone)}</Text>}
        <LastReminder partyId={party.id} />
      </Column>
      <SegmentedControl options={LANGUAGE_OPTIONS} value={language} onChange={setLanguage} />
      <MessagePreview message={message} />
      {party.phone === null && <NoPhoneNotice party={party} onNavigate={onClose} />}
      <Row align="stretch">
        <Button
          grow={1}
          variant={party.phone === null ? 'primary' : 'secondary'}
          icon="share-social-outline"
          label={t('common.share')}
          isDisabled={sending.isRunning}
          onPress={() => sending.run('share')}
        />
        {party.phone !== null && (
          <Button
            grow={1}
            icon="chatbubble-outline"
            label={t('reminders.sheet.sms')}
            isDisabled={sending.isRunning}
            onPress={() => sending.run('sms')}
          />
        )}
      </Row>
    </>
  )
}

function NoPhoneNotice({ party, onNavigate }: { party: Party; onNavigate(): void }): ReactNode {
  const t = useTranslate()
  const canEdit = usePermission(getEditPermission(party))

  function openPartyEditor(): void {
    onNavigate()
    router.push(`/parties/${party.id}/edit`)
  }

  const action = { label: t('reminders.sheet.addPhone'), onPress: openPartyEditor }
  return <Notice message={t('reminders.sheet.noPhone')} action={canEdit ? action : undefined} />
}
