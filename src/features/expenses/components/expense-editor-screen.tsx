import { useState, type ReactNode } from 'react'

import { QueryView } from '@/components/data/query-view'
import { FormScreen } from '@/components/form/form-screen'
import { useSchemaForm } from '@/components/form/use-schema-form'
import { Row } from '@/components/layout/flex'
import { navigateBack } from '@/components/layout/navigation'
import { confirmAction } from '@/components/overlay/dialog'
import { Card } from '@/components/ui/card'
import { IconButton } from '@/components/ui/icon-button'
import type { Expense } from '@/db/schema'
import { requireBusinessRecord } from '@/features/businesses/business-record'
import {
  useServiceContext,
  useToday,
  useWorkspace,
} from '@/features/businesses/components/use-workspace'
import { confirmGstin } from '@/features/gst/components/confirm-gstin'
import { ListEntryField } from '@/features/managed-lists/components/list-entry-field'
import { listModeOptions } from '@/features/payments/components/payment-options'
import { useAction } from '@/hooks/use-action'
import { useFeedback } from '@/hooks/use-feedback'
import { useLocalQuery } from '@/hooks/use-local-query'
import { useTranslate } from '@/i18n/use-translate'
import { formatMoneyShort } from '@/lib/number-format'

import { buildExpenseFormValues, expenseFormSchema } from '../expense-form'
import { createExpense, deleteExpense, updateExpense } from '../expense-service'
import { ExpenseGstCard } from './expense-gst-card'
import { useDefaultCategories } from './use-default-categories'

export function NewExpenseScreen(): ReactNode {
  useDefaultCategories()
  return <ExpenseEditor expense={null} />
}

export function EditExpenseScreen({ expenseId }: { expenseId: string }): ReactNode {
  const t = useTranslate()
  const query = useLocalQuery(['expense', expenseId], ({ database, businessId }) =>
    requireBusinessRecord(database, businessId, 'expense', expenseId),
  )
  return (
    <QueryView query={query} screenTitle={t('expenses.editor.editTitle')}>
      {(expense) => <ExpenseEditor expense={expense} />}
    </QueryView>
  )
}

function ExpenseEditor(props: { expense: Expense | null }): ReactNode {
  const t = useTranslate()
  const context = useServiceContext()
  const { stores } = useWorkspace()
  const { showSuccess } = useFeedback()
  const [expense] = useState(props.expense)
  const storeId = expense?.storeId ?? context.storeId
  const form = useSchemaForm({
    schema: expenseFormSchema,
    defaultValues: buildExpenseFormValues(expense, useToday()),
    async onSubmit(input) {
      if (!(await confirmGstin(input.gst?.supplierGstin ?? null))) return false
      if (expense) await updateExpense(context, expense.id, input, expense)
      else await createExpense(context, input)
      showSuccess(t('expenses.editor.saved'))
      navigateBack()
    },
  })

  const deletion = useAction(async ({ id, amountPaise }: Expense) => {
    const isConfirmed = await confirmAction({
      title: t('expenses.editor.deleteTitle'),
      message: t('expenses.editor.deleteMessage', { amount: formatMoneyShort(amountPaise) }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    })
    if (!isConfirmed) return
    await deleteExpense(context, id)
    // Unsaved edits would otherwise trigger the discard question.
    form.reset()
    showSuccess(t('expenses.editor.deleted'))
    navigateBack()
  })

  return (
    <FormScreen
      form={form}
      title={t(expense ? 'expenses.editor.editTitle' : 'expenses.editor.newTitle')}
      subtitle={stores.length > 1 && stores.find(({ id }) => id === storeId)?.name}
      actions={
        expense && (
          <IconButton
            icon="trash-outline"
            color="destructive"
            label={t('expenses.editor.delete')}
            onPress={() => deletion.run(expense)}
          />
        )
      }
      submitLabel={t('expenses.editor.save')}
    >
      <Card>
        <Row gap="md" align="flex-start">
          <form.AppField name="amount">
            {(field) => (
              <field.TextField
                flex={1}
                kind="money"
                label={t('common.amount')}
                autoFocus={!expense}
              />
            )}
          </form.AppField>
          <form.AppField name="date">
            {(field) => <field.DateField flex={1} label={t('common.date')} />}
          </form.AppField>
        </Row>
        <form.AppField name="categoryId">
          {() => <ListEntryField listType="expense_category" />}
        </form.AppField>
        <form.AppField name="mode">
          {(field) => (
            <field.ChoiceField label={t('expenses.editor.paidFrom')} options={listModeOptions(t)} />
          )}
        </form.AppField>
        <form.AppField name="note">
          {(field) => <field.TextField label={t('expenses.editor.note')} />}
        </form.AppField>
      </Card>
      <ExpenseGstCard form={form} />
    </FormScreen>
  )
}
