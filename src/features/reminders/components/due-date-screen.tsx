import type { ReactNode } from 'react'

import { Screen } from '@/components/layout/screen'
import { Notice } from '@/components/ui/notice'
import { useWorkspace } from '@/features/businesses/components/use-workspace'
import { useSessionQuery } from '@/hooks/use-local-query'
import { formatDate } from '@/i18n/date-format'
import { useTranslate } from '@/i18n/use-translate'
import type { BusinessDate } from '@/lib/dates'

import { describeBusinessDues, listBusinessDues } from '../alert-plan'
import { DueBillList } from './due-bill-list'
import { openDueBills } from './use-alert-navigation'

/** The bills of one notification. Like its totals, they cover all of the member's stores. */
export function DueDateScreen({ dueDate }: { dueDate: BusinessDate }): ReactNode {
  const t = useTranslate()
  const { business, stores } = useWorkspace()
  const dueDates = { from: dueDate, to: dueDate }
  const { data: allDues = [] } = useSessionQuery(['businessDues', dueDates], ({ database }) =>
    listBusinessDues(database, dueDates),
  )
  const otherBusinessNotices = allDues
    .filter((dues) => dues.businessId !== business.id)
    .map((dues) => (
      <Notice
        key={dues.businessId}
        tone="primary"
        icon="business-outline"
        message={describeBusinessDues(dues)}
        action={{
          label: t('reminders.list.openBusiness'),
          onPress: () => openDueBills({ dueDate, businessIds: [dues.businessId] }),
        }}
      />
    ))

  return (
    <Screen
      title={t('reminders.list.dateTitle', { date: formatDate(dueDate, 'd MMM') })}
      subtitle={business.name}
    >
      <DueBillList
        filter={{ businessId: business.id, storeIds: stores.map((store) => store.id), dueDates }}
        header={otherBusinessNotices}
        emptyTitle={t('reminders.list.dateEmpty')}
      />
    </Screen>
  )
}
