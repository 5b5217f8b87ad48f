import { useState, type ReactNode } from 'react'

import { Screen } from '@/components/layout/screen'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { useToday, useWorkspace } from '@/features/businesses/components/use-workspace'
import { useTranslate } from '@/i18n/use-translate'
import { ALL_TIME, type DateRange } from '@/lib/date-ranges'
import { addDaysToDate, type BusinessDate } from '@/lib/dates'

import { DueBillList } from './due-bill-list'

const TABS = ['overdue', 'today', 'upcoming'] as const
type Tab = (typeof TABS)[number]

function getDueDates(tab: Tab, today: BusinessDate): DateRange {
  switch (tab) {
    case 'overdue':
      return { ...ALL_TIME, to: addDaysToDate(today, -1) }
    case 'today':
      return { from: today, to: today }
    case 'upcoming':
      return { ...ALL_TIME, from: addDaysToDate(today, 1) }
  }
}

export function OverdueScreen(): ReactNode {
  const t = useTranslate()
  const { business, storeIds } = useWorkspace()
  const [tab, setTab] = useState<Tab>('overdue')
  const dueDates = getDueDates(tab, useToday())
  const options = TABS.map((value) => ({ value, label: t(`reminders.list.tabs.${value}`) }))
  return (
    <Screen title={t('shell.links.overdue')}>
      <DueBillList
        filter={{ businessId: business.id, storeIds, dueDates }}
        header={<SegmentedControl options={options} value={tab} onChange={setTab} />}
        emptyTitle={t(`reminders.list.empty.${tab}`)}
      />
    </Screen>
  )
}
