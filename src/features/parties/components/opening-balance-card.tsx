import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import type { SchemaForm } from '@/components/form/use-schema-form'
import { Row } from '@/components/layout/flex'
import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { useWorkspace } from '@/features/businesses/components/use-workspace'
import { useTranslate } from '@/i18n/use-translate'
import { MIN_TOUCH_SIZE } from '@/theme/tokens'

import { BALANCE_SIDES } from '../balance-side'
import type { PartyFormValues } from '../party-form'

export function OpeningBalanceCard({ form }: { form: SchemaForm<PartyFormValues> }): ReactNode {
  const t = useTranslate()
  const { store, stores } = useWorkspace()
  const label = t('parties.openingBalance')
  return (
    <Card gap="sm">
      <Text variant="label">{stores.length > 1 ? `${label} · ${store.name}` : label}</Text>
      <Row align="flex-start">
        <form.AppField name="openingAmount">
          {(field) => (
            <field.TextField isLabelHidden flex={4} kind="money" label={label} placeholder="0" />
          )}
        </form.AppField>
        <form.AppField name="openingSide">
          {(field) => (
            <field.SegmentedControl
              options={BALANCE_SIDES.map((side) => ({ value: side, label: t(`common.${side}`) }))}
              style={styles.sides}
            />
          )}
        </form.AppField>
      </Row>
    </Card>
  )
}

const styles = StyleSheet.create({ sides: { flex: 5, minHeight: MIN_TOUCH_SIZE } })
