import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { DataList } from '@/components/data/data-list'
import { ListRow } from '@/components/data/list-row'
import { SummaryStrip } from '@/components/data/summary-strip'
import { Column, Row } from '@/components/layout/flex'
import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { useToday } from '@/features/businesses/components/use-workspace'
import { openDocument } from '@/features/documents/components/document-navigation'
import { DueBadge } from '@/features/payments/components/due-badge'
import { useLocalQuery, usePagedQuery } from '@/hooks/use-local-query'
import { useTranslate } from '@/i18n/use-translate'
import { formatCount, formatMoneyShort } from '@/lib/number-format'
import { spacing } from '@/theme/tokens'

import {
  getDueBillTotals,
  listDueBillPage,
  type DueBill,
  type DueBillCursor,
  type DueBillFilter,
} from '../due-bill-repository'
import type { ReminderTarget } from '../reminder-repository'
import { formatLastReminder } from './last-reminder'
import { ReminderSheet } from './reminder-sheet'

interface DueBillListProps {
  filter: DueBillFilter
  /** Rendered above the totals. */
  header: ReactNode
  emptyTitle: string
}

export function DueBillList({ filter, header, emptyTitle }: DueBillListProps): ReactNode {
  const [target, setTarget] = useState<ReminderTarget | null>(null)
  const query = usePagedQuery(['dueBills', filter], ({ database }, cursor: DueBillCursor | null) =>
    listDueBillPage(database, filter, cursor),
  )
  return (
    <>
      <DataList
        query={query}
        header={
          <>
            {header}
            <DueBillSummary filter={filter} />
          </>
        }
        getKey={(bill) => bill.id}
        renderRow={(bill) => <DueBillRow bill={bill} onRemind={setTarget} />}
        empty={{ icon: 'checkmark-done', tone: 'inflow', title: emptyTitle }}
      />
      {target && <ReminderSheet target={target} onClose={() => setTarget(null)} />}
    </>
  )
}

function DueBillSummary({ filter }: { filter: DueBillFilter }): ReactNode {
  const t = useTranslate()
  const { data: totals } = useLocalQuery(['dueBillTotals', filter], ({ reportDatabase }) =>
    getDueBillTotals(reportDatabase, filter),
  )
  if (!totals?.billCount) return null
  return (
    <SummaryStrip
      figures={[
        { label: t('common.toCollect'), value: formatMoneyShort(totals.amountPaise) },
        { label: t('reminders.list.billCount'), value: formatCount(totals.billCount) },
      ]}
    />
  )
}

interface DueBillRowProps {
  bill: DueBill
  onRemind(target: ReminderTarget): void
}

function DueBillRow({ bill, onRemind }: DueBillRowProps): ReactNode {
  const t = useTranslate()
  const today = useToday()
  const { id, number, partyId, storeId, lastReminderTime } = bill
  return (
    <Row style={styles.row}>
      <Column flex={1}>
        <ListRow
          title={bill.partyName}
          subtitle={
            <>
              <Text variant="caption">{number}</Text>
              {lastReminderTime !== null && (
                <Text variant="caption">{formatLastReminder(lastReminderTime, today)}</Text>
              )}
            </>
          }
          value={formatMoneyShort(bill.remainingPaise)}
          valueDetail={<DueBadge dueDate={bill.dueDate} />}
          onPress={() => openDocument(id)}
        />
      </Column>
      <Column style={styles.button}>
        <IconButton
          icon="notifications-outline"
          color="primary"
          label={t('reminders.sendForBill', { number })}
          onPress={() => onRemind({ partyId, documentId: id, storeIds: [storeId] })}
        />
      </Column>
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { gap: 0 },
  // The button has its own padding, so it overlaps that of `ListRow`.
  button: { marginLeft: -spacing.lg },
})
