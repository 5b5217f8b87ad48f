import type { ReactNode } from 'react'

import type { SchemaForm } from '@/components/form/use-schema-form'
import { Card } from '@/components/ui/card'
import { useWorkspace } from '@/features/businesses/components/use-workspace'
import { useTranslate } from '@/i18n/use-translate'

import { BALANCE_SIDES } from '../balance-side'
import type { PartyFormValues } from '../party-form'

export function OpeningBalanceCard({ form }: { form: SchemaForm<PartyFormValues> }): ReactNode {
  const t = useTranslate()
  const { store, stores } = useWorkspace()
  const label = t('parties.openingBalance')
  return (
    <Card>
      <form.AppField name="openingAmount">
        {(field) => (
          <field.TextField
            kind="money"
            label={stores.length > 1 ? `${label} · ${store.name}` : label}
            placeholder="0"
          />
        )}
      </form.AppField>
      <form.AppField name="openingSide">
        {(field) => (
          <field.SegmentedControl
            options={BALANCE_SIDES.map((side) => ({ value: side, label: t(`common.${side}`) }))}
          />
        )}
      </form.AppField>
    </Card>
  )
}
