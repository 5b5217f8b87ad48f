import { useStore } from '@tanstack/react-form'
import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { EmptyState } from '@/components/data/empty-state'
import { QueryView } from '@/components/data/query-view'
import { FormScreen } from '@/components/form/form-screen'
import { useSchemaForm } from '@/components/form/use-schema-form'
import { Row } from '@/components/layout/flex'
import { Screen } from '@/components/layout/screen'
import { Card } from '@/components/ui/card'
import type { Option } from '@/components/ui/option'
import type { Item } from '@/db/schema'
import {
  usePermission,
  useServiceContext,
  useToday,
  useWorkspace,
} from '@/features/businesses/components/use-workspace'
import { requireItem } from '@/features/items/item-repository'
import { useFeedback } from '@/hooks/use-feedback'
import { useLocalQuery } from '@/hooks/use-local-query'
import { useTranslate } from '@/i18n/use-translate'

import { transferFormSchema } from '../stock-forms'
import { listBusinessStores } from '../stock-repository'
import { createStockEntry } from '../stock-service'
import { listActiveStoreOptions } from './store-options'
import { TransferLines } from './transfer-lines'

export function TransferScreen({ itemId }: { itemId?: string }): ReactNode {
  const t = useTranslate()
  const query = useLocalQuery(['newTransfer', itemId], async (context) => ({
    initialItem: itemId ? await requireItem(context, itemId) : null,
    businessStores: listActiveStoreOptions(await listBusinessStores(context)),
  }))
  const canAddStore = usePermission('manage_business')
  const addAction = { label: t('businesses.stores.add'), onPress: () => router.push('/stores/new') }
  const singleStoreState = (
    <Screen title={t('stock.transfer')}>
      <EmptyState
        icon="storefront-outline"
        title={t('stock.oneStoreTitle')}
        message={t('stock.oneStoreMessage')}
        action={canAddStore ? addAction : undefined}
      />
    </Screen>
  )
  return (
    <QueryView query={query} screenTitle={t('stock.transfer')}>
      {(data) => (data.businessStores.length > 1 ? <TransferForm {...data} /> : singleStoreState)}
    </QueryView>
  )
}

interface TransferFormProps {
  initialItem: Item | null
  businessStores: Option<string>[]
}

function TransferForm({ initialItem, businessStores }: TransferFormProps): ReactNode {
  const t = useTranslate()
  const context = useServiceContext()
  const today = useToday()
  const sourceOptions = listActiveStoreOptions(useWorkspace().stores)
  const { showSuccess } = useFeedback()

  function listDestinations(sourceId: string): Option<string>[] {
    return businessStores.filter((option) => option.value !== sourceId)
  }

  function getDefaultDestination(sourceId: string): string {
    const destinations = listDestinations(sourceId)
    return destinations.length === 1 ? destinations[0]!.value : ''
  }

  const form = useSchemaForm({
    schema: transferFormSchema,
    defaultValues: {
      storeId: context.storeId,
      destinationStoreId: getDefaultDestination(context.storeId),
      lines: initialItem ? [{ item: initialItem, quantityMilli: '' }] : [],
      date: today,
      note: '',
    },
    async onSubmit({ storeId, ...values }) {
      const lines = values.lines.map(({ item, quantityMilli }) => ({
        itemId: item.id,
        quantityMilli,
      }))
      const entryId = await createStockEntry(
        { ...context, storeId },
        { ...values, type: 'transfer', lines },
      )
      showSuccess(t('stock.transferred'))
      router.replace(`/stock/${entryId}`)
    },
  })
  const storeId = useStore(form.store, (state) => state.values.storeId)

  function resetDestination({ value: sourceId }: { value: string }): void {
    if (sourceId !== form.state.values.destinationStoreId) return
    form.setFieldValue('destinationStoreId', getDefaultDestination(sourceId))
  }

  return (
    <FormScreen form={form} title={t('stock.transfer')} submitLabel={t('common.save')}>
      <Card>
        <Row gap="md" align="flex-start">
          <form.AppField name="storeId" listeners={{ onChange: resetDestination }}>
            {(field) => (
              <field.SelectField label={t('stock.from')} options={sourceOptions} flex={1} />
            )}
          </form.AppField>
          <form.AppField name="destinationStoreId">
            {(field) => (
              <field.SelectField
                label={t('stock.to')}
                options={listDestinations(storeId)}
                flex={1}
              />
            )}
          </form.AppField>
        </Row>
      </Card>
      <Card>
        <form.AppField name="lines">
          {() => <TransferLines form={form} storeId={storeId} />}
        </form.AppField>
      </Card>
      <Card>
        <form.AppField name="date">
          {(field) => <field.DateField label={t('common.date')} />}
        </form.AppField>
        <form.AppField name="note">
          {(field) => <field.TextField label={t('stock.note')} />}
        </form.AppField>
      </Card>
    </FormScreen>
  )
}
