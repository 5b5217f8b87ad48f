import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { useFieldBinding } from '@/components/form/bound-fields'
import { TextField } from '@/components/form/text-field'
import { Column, Row } from '@/components/layout/flex'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Chip } from '@/components/ui/chip'
import { Text } from '@/components/ui/text'
import { useToday } from '@/features/businesses/components/use-workspace'
import { formatRelativeDate } from '@/i18n/date-format'
import { useTranslate } from '@/i18n/use-translate'
import { formatMoneyShort } from '@/lib/number-format'

import { getLedgerRowTitle, type LedgerRow } from '../ledger-rows'
import { findAllocationIssue, type TypedAllocations } from '../payment-form'

/** A wholesaler can have thousands of open bills, and each row has a text input. */
const ROWS_PER_STEP = 20

interface AllocationSectionProps {
  openEntries: readonly LedgerRow[]
  /** The user's allocations, or else the default ones. */
  allocations: TypedAllocations
}

/** Render it inside the `allocations` field of the payment form. */
export function AllocationSection({ openEntries, allocations }: AllocationSectionProps): ReactNode {
  const t = useTranslate()
  const { value, onChange, submitCount } = useFieldBinding<TypedAllocations | null>()
  const [rowCount, setRowCount] = useState(ROWS_PER_STEP)
  if (openEntries.length === 0) return null

  return (
    <Card>
      <Row justify="space-between" style={styles.header}>
        <Text role="heading" variant="heading">
          {t('payments.allocation.title')}
        </Text>
        <Chip
          role="radio"
          label={t('payments.allocation.automatic')}
          isSelected={value === null}
          onPress={() => onChange(null)}
        />
      </Row>
      {openEntries.slice(0, rowCount).map((entry) => (
        <AllocationRow
          key={entry.id}
          entry={entry}
          amount={allocations[entry.id]?.amount ?? ''}
          submitCount={submitCount}
          onChange={(amount) =>
            onChange({
              ...allocations,
              [entry.id]: { amount, remainingPaise: entry.remainingPaise },
            })
          }
        />
      ))}
      {openEntries.length > rowCount && (
        <Button
          variant="plain"
          label={t('payments.allocation.showMore', { count: openEntries.length - rowCount })}
          onPress={() => setRowCount(rowCount + ROWS_PER_STEP)}
        />
      )}
    </Card>
  )
}

interface AllocationRowProps {
  entry: LedgerRow
  amount: string
  submitCount: number
  onChange(amount: string): void
}

function AllocationRow({ entry, amount, submitCount, onChange }: AllocationRowProps): ReactNode {
  const t = useTranslate()
  const today = useToday()
  const title = getLedgerRowTitle(entry)
  const remaining = t('payments.allocation.left', {
    amount: formatMoneyShort(entry.remainingPaise),
  })
  const issue = findAllocationIssue({ amount, remainingPaise: entry.remainingPaise })
  return (
    <Row align="flex-start">
      <Column flex={5} style={styles.titles}>
        <Text variant="bodyMedium">{title}</Text>
        <Text variant="caption">{`${formatRelativeDate(entry.date, today)} · ${remaining}`}</Text>
      </Column>
      <TextField
        isLabelHidden
        flex={4}
        kind="money"
        label={t('payments.allocation.amountFor', { title })}
        placeholder="0"
        value={amount}
        error={issue ? t(issue.messageKey, issue.values) : undefined}
        submitCount={submitCount}
        onChangeText={onChange}
      />
    </Row>
  )
}

const styles = StyleSheet.create({ header: { marginVertical: -6 }, titles: { paddingTop: 3 } })
