import { compact } from 'es-toolkit'
import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { ListRow } from '@/components/data/list-row'
import { IconTile } from '@/components/ui/icon-tile'
import { getTaxPaise } from '@/features/gst/tax-amounts'
import { useTranslate } from '@/i18n/use-translate'
import { formatMoneyShort } from '@/lib/number-format'

import type { ExpenseSummary } from '../expense-repository'

export function ExpenseRow({ summary }: { summary: ExpenseSummary }): ReactNode {
  const { expense, categoryName } = summary
  const t = useTranslate()
  const title = categoryName ?? t('expenses.defaultCategories.other')
  const taxPaise = getTaxPaise(expense)
  return (
    <ListRow
      title={title}
      subtitle={compact([t(`common.paymentMode.${expense.mode}`), expense.note]).join(' · ')}
      leading={<IconTile name={title} tone="outflow" />}
      value={formatMoneyShort(expense.amountPaise)}
      valueDetail={taxPaise > 0 && t('expenses.gstAmount', { amount: formatMoneyShort(taxPaise) })}
      onPress={() => router.push(`/expenses/${expense.id}`)}
    />
  )
}
