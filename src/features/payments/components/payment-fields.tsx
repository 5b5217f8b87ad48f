import { useStore } from '@tanstack/react-form'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { SwitchField } from '@/components/form/switch-field'
import type { SchemaForm } from '@/components/form/use-schema-form'
import { Row } from '@/components/layout/flex'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { useServiceContext, useWorkspace } from '@/features/businesses/components/use-workspace'
import { canSeeSuppliers } from '@/features/parties/party-visibility'
import { useAction } from '@/hooks/use-action'
import { useTranslate } from '@/i18n/use-translate'
import { formatDecimalInput } from '@/lib/number-format'
import { MONEY_DECIMALS } from '@/lib/number-parsing'
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens'

import { isRefund } from '../ledger-entries'
import { choosePaymentStore } from '../payment-dues'
import { chooseLedgerType, parseTypedAmount, type PaymentFormValues } from '../payment-form'
import { listDirectionOptions, listModeOptions } from './payment-options'
import { PaymentPartyField } from './payment-party-field'

interface PaymentFieldsProps {
  form: SchemaForm<PaymentFormValues>
  /** The amount that clears the party's dues. */
  fullAmountPaise: number
}

export function PaymentFields({ form, fullAmountPaise }: PaymentFieldsProps): ReactNode {
  const t = useTranslate()
  const context = useServiceContext()
  const { membership, reportingStores, storeIds, showsAllStores } = useWorkspace()
  const values = useStore(form.store, (state) => state.values)

  function resetAllocations(): void {
    form.setFieldValue('allocations', null)
  }

  function resetLedgerType(): void {
    const { party, direction } = form.state.values
    form.setFieldValue('ledgerType', chooseLedgerType(membership, party, direction))
    resetAllocations()
  }

  const partyChange = useAction(async () => {
    resetLedgerType()
    const { party, storeId, ledgerType, direction } = form.state.values
    if (!party || !showsAllStores) return
    const filter = { partyId: party.id, ledgerType, direction }
    form.setFieldValue(
      'storeId',
      await choosePaymentStore({ ...context, storeId }, filter, storeIds),
    )
  })

  function toggleRefund(): void {
    form.setFieldValue('ledgerType', values.ledgerType === 'sales' ? 'purchase' : 'sales')
    resetAllocations()
  }

  const fullAmountButton = parseTypedAmount(values.amount) < fullAmountPaise && (
    <Button
      variant="plain"
      label={t('payments.form.fullAmount')}
      style={styles.fullAmountButton}
      onPress={() =>
        form.setFieldValue('amount', formatDecimalInput(fullAmountPaise, MONEY_DECIMALS))
      }
    />
  )

  return (
    <>
      <form.AppField name="direction" listeners={{ onChange: resetLedgerType }}>
        {(field) => <field.SegmentedControl options={listDirectionOptions(t)} />}
      </form.AppField>
      <Card>
        {showsAllStores && (
          <form.AppField name="storeId" listeners={{ onChange: resetAllocations }}>
            {(field) => (
              <field.SelectField
                label={t('payments.store')}
                options={reportingStores.map(({ id, name }) => ({ value: id, label: name }))}
              />
            )}
          </form.AppField>
        )}
        <form.AppField name="party" listeners={{ onChange: () => void partyChange.run() }}>
          {() => <PaymentPartyField storeId={values.storeId} ledgerType={values.ledgerType} />}
        </form.AppField>
        {values.party?.type === 'both' && canSeeSuppliers(membership) && (
          <SwitchField
            label={t('payments.refund')}
            hint={t(`payments.form.refundHint.${values.direction}`)}
            value={isRefund(values)}
            onChange={toggleRefund}
          />
        )}
        <form.AppField name="amount">
          {(field) => (
            <field.TextField kind="money" label={t('common.amount')} trailing={fullAmountButton} />
          )}
        </form.AppField>
        <form.AppField name="mode">
          {(field) => <field.ChoiceField label={t('payments.mode')} options={listModeOptions(t)} />}
        </form.AppField>
        <Row gap="md" align="flex-start">
          <form.AppField name="date">
            {(field) => <field.DateField flex={1} label={t('common.date')} />}
          </form.AppField>
          <form.AppField name="reference">
            {(field) => <field.TextField flex={1} kind="code" label={t('payments.reference')} />}
          </form.AppField>
        </Row>
      </Card>
    </>
  )
}

const styles = StyleSheet.create({
  fullAmountButton: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg },
})
