import { useStore } from '@tanstack/react-form'
import type { ReactNode } from 'react'

import { Row } from '@/components/layout/flex'
import { useWorkspace } from '@/features/businesses/components/use-workspace'
import { useTranslate } from '@/i18n/use-translate'

import type { StoreOpening } from '../item-service'
import { getPluralUnitLabel } from '../units'
import type { ItemFormProps } from './item-main-fields'

export function ItemStockFields({
  form,
  openings,
}: ItemFormProps & { openings: readonly StoreOpening[] }): ReactNode {
  const t = useTranslate()
  const { stores } = useWorkspace()
  const suffix = getPluralUnitLabel(useStore(form.store, (state) => state.values.unit))

  function getOpeningLabel(storeId: string): string {
    const store = stores.find(({ id }) => id === storeId)
    return store && stores.length > 1
      ? t('items.openingStockIn', { store: store.name })
      : t('items.openingStock')
  }

  return (
    <>
      {openings.map(({ storeId, quantityMilli }, index) => (
        <Row key={storeId} gap="md" align="flex-end">
          <form.AppField name={`openings[${index}].quantityMilli`}>
            {(field) => (
              <field.TextField
                kind="decimal"
                label={getOpeningLabel(storeId)}
                suffix={suffix}
                flex={3}
              />
            )}
          </form.AppField>
          {/* New opening stock takes the purchase price. A saved one keeps its own cost. */}
          {quantityMilli !== 0 && (
            <form.AppField name={`openings[${index}].unitCostPaise`}>
              {(field) => <field.TextField kind="money" label={t('items.openingCost')} flex={2} />}
            </form.AppField>
          )}
        </Row>
      ))}
      <form.AppField name="lowStockLevelMilli">
        {(field) => (
          <field.TextField kind="decimal" label={t('items.lowStockLevel')} suffix={suffix} />
        )}
      </form.AppField>
    </>
  )
}
