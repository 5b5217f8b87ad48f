import type { ReactNode } from 'react'

import { Text } from '@/components/ui/text'
import { useToday } from '@/features/businesses/components/use-workspace'
import { useLocalQuery } from '@/hooks/use-local-query'
import { translate } from '@/i18n/translate'
import { countDaysBetween, getBusinessDate, type BusinessDate } from '@/lib/dates'

import { findLastReminderTime } from '../reminder-repository'

export function formatLastReminder(timeMs: number, today: BusinessDate): string {
  const count = countDaysBetween(getBusinessDate(timeMs), today)
  return translate(count > 0 ? 'reminders.remindedAgo' : 'reminders.remindedToday', { count })
}

/** Renders nothing for a party that has never been reminded. */
export function LastReminder({ partyId }: { partyId: string }): ReactNode {
  const today = useToday()
  const { data: timeMs } = useLocalQuery(['lastReminderTime', partyId], (context) =>
    findLastReminderTime(context, partyId),
  )
  return timeMs ? <Text variant="caption">{formatLastReminder(timeMs, today)}</Text> : null
}
