import { useStore } from '@tanstack/react-form'
import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { DetailRow } from '@/components/data/detail-row'
import { QueryView } from '@/components/data/query-view'
import { FormScreen } from '@/components/form/form-screen'
import { useSchemaForm } from '@/components/form/use-schema-form'
import { navigateBack } from '@/components/layout/navigation'
import { useServiceContext, useWorkspace } from '@/features/businesses/components/use-workspace'
import { useFeedback } from '@/hooks/use-feedback'
import { useLocalQuery } from '@/hooks/use-local-query'
import { useTranslate } from '@/i18n/use-translate'
import { formatMoneyShort } from '@/lib/number-format'

import { NO_DUES } from '../payment-dues'
import {
  buildDefaultAllocations,
  parseTypedAmount,
  paymentFormSchema,
  sumTypedAllocations,
  type PaymentFormValues,
} from '../payment-form'
import { getUnallocatedLabel } from '../payment-labels'
import { recordPayment } from '../payment-service'
import { loadPaymentFormValues, type PaymentStart } from '../payment-start'
import { AllocationSection } from './allocation-section'
import { PaymentFields } from './payment-fields'
import { useDues } from './use-dues'

export function RecordPaymentScreen(start: PaymentStart): ReactNode {
  const t = useTranslate()
  const { storeIds } = useWorkspace()
  const query = useLocalQuery(['paymentFormValues', start], (context) =>
    loadPaymentFormValues(context, start, storeIds),
  )
  return (
    <QueryView query={query} screenTitle={t('payments.record')}>
      {(values) => <PaymentForm defaultValues={values} documentId={start.documentId} />}
    </QueryView>
  )
}

interface PaymentFormProps {
  defaultValues: PaymentFormValues
  documentId: string | undefined
}

function PaymentForm({ defaultValues, documentId }: PaymentFormProps): ReactNode {
  const t = useTranslate()
  const context = useServiceContext()
  const { stores } = useWorkspace()
  const { showSuccess } = useFeedback()
  const form = useSchemaForm({
    schema: paymentFormSchema,
    defaultValues,
    async onSubmit({ storeId, ...payment }) {
      const paymentId = await recordPayment(
        { ...context, storeId },
        { ...payment, firstEntryId: documentId },
      )
      showSuccess(t('payments.form.saved'))
      if (documentId) navigateBack()
      else router.replace(`/payments/${paymentId}`)
    },
  })

  const values = useStore(form.store, (state) => state.values)
  const duesQuery = useDues(values, documentId)
  const { openEntries, netPaise } = duesQuery.data ?? NO_DUES
  const amountPaise = parseTypedAmount(values.amount)
  const allocations = values.allocations ?? buildDefaultAllocations(amountPaise, openEntries)
  const unallocatedPaise = amountPaise - sumTypedAllocations(allocations)

  return (
    <FormScreen
      form={form}
      title={t(`payments.action.${values.ledgerType}.${values.direction}`)}
      subtitle={stores.length > 1 && stores.find(({ id }) => id === values.storeId)?.name}
      submitLabel={t('payments.form.save')}
      footerSummary={
        duesQuery.data &&
        unallocatedPaise > 0 && (
          <DetailRow
            label={getUnallocatedLabel(values)}
            value={formatMoneyShort(unallocatedPaise)}
          />
        )
      }
    >
      <PaymentFields form={form} fullAmountPaise={netPaise} />
      <QueryView query={duesQuery}>
        {() => (
          <form.AppField name="allocations">
            {() => <AllocationSection openEntries={openEntries} allocations={allocations} />}
          </form.AppField>
        )}
      </QueryView>
    </FormScreen>
  )
}
