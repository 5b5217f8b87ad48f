import { useState, type ReactNode } from 'react'

import { ListRow } from '@/components/data/list-row'
import { Button } from '@/components/ui/button'
import { RowCard } from '@/components/ui/card'
import { IconTile } from '@/components/ui/icon-tile'
import { useWorkspace } from '@/features/businesses/components/use-workspace'
import type { DocumentDetail } from '@/features/documents/document-detail'
import type { PartySummary } from '@/features/parties/party-repository'
import { useTranslate } from '@/i18n/use-translate'

import { LastReminder } from './last-reminder'
import { ReminderSheet } from './reminder-sheet'

/** For a `Footer`. Renders nothing unless the party is a customer with a balance to collect. */
export function PartyReminderButton({ summary }: { summary: PartySummary }): ReactNode {
  const t = useTranslate()
  const { storeIds } = useWorkspace()
  const [isOpen, setIsOpen] = useState(false)
  const { party, balancePaise } = summary
  if (party.type === 'supplier' || balancePaise <= 0) return null

  const target = { partyId: party.id, documentId: null, storeIds }
  return (
    <>
      <Button
        grow={1}
        variant="secondary"
        icon="notifications-outline"
        label={t('reminders.send')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ReminderSheet target={target} onClose={() => setIsOpen(false)} />}
    </>
  )
}

/** Renders nothing unless the document is a party's invoice with a balance. */
export function InvoiceReminderCard({ detail }: { detail: DocumentDetail }): ReactNode {
  const t = useTranslate()
  const [isOpen, setIsOpen] = useState(false)
  const { id, type, partyId, storeId } = detail.document
  if (type !== 'invoice' || partyId === null || detail.balancePaise === 0) return null

  const target = { partyId, documentId: id, storeIds: [storeId] }
  return (
    <>
      <RowCard>
        <ListRow
          hasChevron
          leading={<IconTile icon="notifications-outline" />}
          title={t('reminders.send')}
          subtitle={<LastReminder partyId={partyId} />}
          onPress={() => setIsOpen(true)}
        />
      </RowCard>
      {isOpen && <ReminderSheet target={target} onClose={() => setIsOpen(false)} />}
    </>
  )
}
