import { useStore } from '@tanstack/react-form'
import { useState, type ReactNode } from 'react'

import { QueryView } from '@/components/data/query-view'
import { FormScreen } from '@/components/form/form-screen'
import { useSchemaForm } from '@/components/form/use-schema-form'
import { navigateBack } from '@/components/layout/navigation'
import { confirmAction } from '@/components/overlay/dialog'
import { Card } from '@/components/ui/card'
import {
  usePermission,
  useServiceContext,
  useWorkspace,
} from '@/features/businesses/components/use-workspace'
import { useFeedback } from '@/hooks/use-feedback'
import { useLocalQuery } from '@/hooks/use-local-query'
import { useTranslate } from '@/i18n/use-translate'

import {
  createEmptySnapshot,
  loadItemSnapshot,
  saveItemForm,
  type ItemSnapshot,
} from '../item-editing'
import { buildItemFormInput, itemFormSchema } from '../item-form'
import { findItemByBarcode } from '../item-repository'
import type { ItemFields } from '../item-service'
import { BarcodeField } from './barcode-field'
import { ItemExtraFields } from './item-extra-fields'
import { ItemMainFields } from './item-main-fields'
import { ItemStockFields } from './item-stock-fields'
import { useNewItemDefaults } from './use-new-item-defaults'

/** The stores whose opening stock the member can set. */
function useOpeningStoreIds(): string[] {
  const { stores } = useWorkspace()
  const canManageStock = usePermission('manage_stock')
  return stores.filter((store) => canManageStock && store.isActive).map((store) => store.id)
}

export function NewItemScreen({ barcode }: { barcode?: string }): ReactNode {
  const t = useTranslate()
  const snapshot = createEmptySnapshot(useOpeningStoreIds())
  return (
    <QueryView query={useNewItemDefaults()} screenTitle={t('items.newItem')}>
      {(defaults) => <ItemEditor snapshot={snapshot} newFields={{ ...defaults, barcode }} />}
    </QueryView>
  )
}

export function EditItemScreen({ itemId }: { itemId: string }): ReactNode {
  const t = useTranslate()
  const storeIds = useOpeningStoreIds()
  const query = useLocalQuery(['itemSnapshot', itemId], (context) =>
    loadItemSnapshot(context, itemId, storeIds),
  )
  return (
    <QueryView query={query} screenTitle={t('items.editItem')}>
      {(snapshot) => <ItemEditor snapshot={snapshot} />}
    </QueryView>
  )
}

function ItemEditor(props: { snapshot: ItemSnapshot; newFields?: Partial<ItemFields> }): ReactNode {
  const t = useTranslate()
  const context = useServiceContext()
  const recoversTax = useWorkspace().business.registrationType === 'regular'
  const canViewCosts = usePermission('view_costs')
  const { showSuccess } = useFeedback()
  const [snapshot] = useState(props.snapshot)
  const { item, openings } = snapshot

  async function confirmBarcode(barcode: string | null): Promise<boolean> {
    const duplicate = barcode && (await findItemByBarcode(context, barcode, item?.id))
    if (!duplicate || barcode === item?.barcode) return true
    return confirmAction({
      title: t('items.duplicateTitle'),
      message: t('items.duplicateMessage', { name: duplicate.name }),
      confirmLabel: t('items.saveAnyway'),
    })
  }

  const form = useSchemaForm({
    schema: itemFormSchema,
    defaultValues: buildItemFormInput(item ?? props.newFields ?? {}, openings),
    async onSubmit(values) {
      if (!(await confirmBarcode(values.barcode))) return false
      await saveItemForm(context, snapshot, values)
      showSuccess(t('items.saved'))
      navigateBack()
    },
  })
  const isService = useStore(form.store, (state) => state.values.isService)
  const isSaved = useStore(
    form.store,
    (state) => state.isSubmitting || (state.isSubmitted && state.isDefaultValue),
  )

  return (
    <FormScreen
      form={form}
      title={t(item ? 'items.editItem' : 'items.newItem')}
      submitLabel={t('common.save')}
    >
      <Card>
        <ItemMainFields form={form} />
      </Card>
      <Card>
        <form.AppField name="barcode">
          {() => <BarcodeField itemId={item?.id} isSaved={isSaved} />}
        </form.AppField>
        {canViewCosts && (
          <form.AppField name="purchasePricePaise">
            {(field) => (
              <field.TextField
                kind="money"
                label={t('items.purchasePrice')}
                suffix={recoversTax ? t('items.withoutGst') : undefined}
              />
            )}
          </form.AppField>
        )}
        {!isService && <ItemStockFields form={form} openings={openings} />}
      </Card>
      <ItemExtraFields form={form} />
    </FormScreen>
  )
}
