import { Redirect } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { z } from 'zod'

import { FormScreen } from '@/components/form/form-screen'
import { useSchemaForm } from '@/components/form/use-schema-form'
import { navigateBack } from '@/components/layout/navigation'
import { Card } from '@/components/ui/card'
import type { Store } from '@/db/schema'
import { pickChangedFields } from '@/features/sync/patches'
import { useFeedback } from '@/hooks/use-feedback'
import { useTranslate } from '@/i18n/use-translate'
import { allowBlank, longTextSchema, shortTextSchema } from '@/lib/field-schemas'

import { createStore, updateStore } from '../store-service'
import { useServiceContext, useWorkspace } from './use-workspace'

const storeFormSchema = z.object({ name: shortTextSchema, address: allowBlank(longTextSchema) })

export function EditStoreScreen({ storeId }: { storeId: string }): ReactNode {
  const store = useWorkspace().stores.find(({ id }) => id === storeId)
  return store ? <StoreEditorScreen store={store} /> : <Redirect href="/stores" />
}

/** Creates a store when `store` is omitted. */
export function StoreEditorScreen(props: { store?: Store }): ReactNode {
  const t = useTranslate()
  const context = useServiceContext()
  const { business } = useWorkspace()
  const { showSuccess } = useFeedback()
  const [store] = useState(props.store)
  const [newStoreId] = useState(context.generateId)
  const form = useSchemaForm({
    schema: storeFormSchema,
    defaultValues: { name: store?.name ?? '', address: store?.address ?? '' },
    async onSubmit(values) {
      if (store) await updateStore(context, store.id, pickChangedFields('store', store, values))
      else await createStore(context, business.id, { ...values, id: newStoreId })
      showSuccess(t('businesses.stores.saved'))
      navigateBack()
    },
  })

  return (
    <FormScreen
      form={form}
      title={t(store ? 'businesses.stores.edit' : 'shell.addStore')}
      subtitle={business.name}
      submitLabel={t('businesses.stores.save')}
    >
      <Card>
        <form.AppField name="name">
          {(field) => <field.TextField kind="name" label={t('businesses.stores.name')} />}
        </form.AppField>
        <form.AppField name="address">
          {(field) => (
            <field.TextField
              kind="multiline"
              label={t('common.address')}
              placeholder={t('businesses.optional')}
            />
          )}
        </form.AppField>
      </Card>
    </FormScreen>
  )
}
