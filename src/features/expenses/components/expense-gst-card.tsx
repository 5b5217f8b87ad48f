import { useStore } from '@tanstack/react-form'
import type { ReactNode } from 'react'

import { DetailRow } from '@/components/data/detail-row'
import type { SchemaForm } from '@/components/form/use-schema-form'
import { Column } from '@/components/layout/flex'
import { Card, Divider } from '@/components/ui/card'
import { useWorkspace } from '@/features/businesses/components/use-workspace'
import { TaxRateField } from '@/features/gst/components/tax-rate-field'
import { gstinSchema } from '@/features/gst/gstin'
import { listTaxHeads } from '@/features/gst/tax-heads'
import { parseTypedAmount } from '@/features/payments/payment-form'
import { useTranslate } from '@/i18n/use-translate'
import { formatMoney } from '@/lib/number-format'

import type { ExpenseFormValues } from '../expense-form'
import { calculateExpenseTax } from '../expense-service'

interface ExpenseGstCardProps {
  form: SchemaForm<ExpenseFormValues>
}

export function ExpenseGstCard({ form }: ExpenseGstCardProps): ReactNode {
  const t = useTranslate()
  const { business } = useWorkspace()
  const { isEnabled, hasInputCredit } = useStore(form.store, (state) => state.values.gst)
  return (
    <Card>
      <form.AppField name="gst.isEnabled">
        {(field) => <field.SwitchField label={t('expenses.editor.isGst')} />}
      </form.AppField>
      {isEnabled && (
        <>
          <form.AppField name="gst.taxRateBps">
            {(field) => <TaxRateField value={field.state.value} onChange={field.handleChange} />}
          </form.AppField>
          <form.AppField name="gst.supplierGstin">
            {(field) => <field.TextField kind="code" label={t('expenses.editor.supplierGstin')} />}
          </form.AppField>
          <form.AppField name="gst.billNumber">
            {(field) => <field.TextField kind="code" label={t('expenses.editor.billNumber')} />}
          </form.AppField>
          {(business.registrationType === 'regular' || hasInputCredit) && (
            <form.AppField name="gst.hasInputCredit">
              {(field) => <field.SwitchField label={t('expenses.editor.claimCredit')} />}
            </form.AppField>
          )}
          <Divider />
          <TaxSplit form={form} />
        </>
      )}
    </Card>
  )
}

function TaxSplit({ form }: ExpenseGstCardProps): ReactNode {
  const t = useTranslate()
  const { business } = useWorkspace()
  const { amount, gst } = useStore(form.store, (state) => state.values)
  const tax = calculateExpenseTax(business, parseTypedAmount(amount), {
    taxRateBps: gst.taxRateBps,
    supplierGstin: gstinSchema.safeParse(gst.supplierGstin).data ?? null,
  })

  return (
    <Column gap="xs">
      <DetailRow label={t('expenses.editor.taxableValue')} value={formatMoney(tax.taxablePaise)} />
      {listTaxHeads(tax, business.stateCode).map(({ name, amountPaise }) => (
        <DetailRow key={name} label={name} value={formatMoney(amountPaise)} valueColor="tax" />
      ))}
    </Column>
  )
}
