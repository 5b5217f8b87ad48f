import type { ReactNode } from 'react'

import { Badge } from '@/components/ui/badge'
import { useToday } from '@/features/businesses/components/use-workspace'
import { useTranslate } from '@/i18n/use-translate'
import { countDaysBetween, type BusinessDate } from '@/lib/dates'

export function DueBadge({ dueDate }: { dueDate: BusinessDate }): ReactNode {
  const t = useTranslate()
  const count = countDaysBetween(useToday(), dueDate)
  if (count < 0)
    return <Badge label={t('documents.badge.overdue', { count: -count })} tone="destructive" />
  return (
    <Badge
      label={t(`documents.badge.${count === 0 ? 'dueToday' : 'dueIn'}`, { count })}
      tone="outflow"
    />
  )
}
