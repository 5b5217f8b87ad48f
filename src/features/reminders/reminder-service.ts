import type { ReminderStatus } from '@/db/schema'
import { requireBusinessRecord } from '@/features/businesses/business-record'
import { requirePermission } from '@/features/businesses/permissions'
import type { ServiceContext } from '@/features/businesses/service-context'
import { commitChange } from '@/features/sync/change-service'
import type { RecordFields } from '@/features/sync/records'
import { RuleError } from '@/lib/rule-error'
import type { MessageOutcome } from '@/platform/messaging'

export type NewReminder = Pick<RecordFields<'reminder'>, 'partyId' | 'documentId' | 'channel'>

interface Composer {
  openComposer(): Promise<MessageOutcome>
  /** Asks the user whether they sent the message, when the system does not report it. */
  confirmSent(): Promise<boolean>
}

/** Resolves to false, and records nothing, when the user did not send the message. */
export async function sendReminder(
  context: ServiceContext,
  reminder: NewReminder,
  { openComposer, confirmSent }: Composer,
): Promise<boolean> {
  requirePermission(context.membership, 'create_sales')
  switch (await openComposer()) {
    case 'sent':
      await recordReminder(context, reminder, 'sent')
      return true
    case 'unknown':
      if (!(await confirmSent())) return false
      // The status `sent` is reserved for what the system has confirmed.
      await recordReminder(context, reminder, 'queued')
      return true
    case 'cancelled':
      return false
    case 'failed':
      await recordReminder(context, reminder, 'failed')
      throw new RuleError('reminders.errors.smsFailed')
    case 'unavailable':
      throw new RuleError('reminders.errors.smsUnavailable')
  }
}

function recordReminder(
  context: ServiceContext,
  { partyId, documentId, channel }: NewReminder,
  status: ReminderStatus,
): Promise<void> {
  return commitChange(context, async (change) => {
    const { storeId } =
      documentId === null
        ? context
        : await requireBusinessRecord(
            change.transaction,
            context.businessId,
            'document',
            documentId,
          )
    change.createRecord('reminder', context.generateId(), {
      storeId,
      partyId,
      documentId,
      channel,
      status,
      sentAt: context.getTime(),
    })
  })
}
