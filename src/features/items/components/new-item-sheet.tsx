import type { ReactNode } from 'react'

import { DetailRow } from '@/components/data/detail-row'
import { FormSheet } from '@/components/form/form-sheet'
import { useSchemaForm } from '@/components/form/use-schema-form'
import type { Item } from '@/db/schema'
import { useServiceContext } from '@/features/businesses/components/use-workspace'
import { requireRecord } from '@/features/sync/record-repository'
import { useTranslate } from '@/i18n/use-translate'

import { buildItemFormInput, itemFormSchema } from '../item-form'
import { createItem, type ItemFields } from '../item-service'
import { ItemMainFields } from './item-main-fields'
import { useNewItemDefaults } from './use-new-item-defaults'

interface NewItemSheetProps {
  initialName?: string
  initialBarcode?: string
  /** Called after `onClose`. */
  onCreate(item: Item): void
  onClose(): void
}

/** Adds an item without leaving the bill. */
export function NewItemSheet(props: NewItemSheetProps): ReactNode {
  const { data: defaults, error } = useNewItemDefaults()
  return (defaults || error) && <NewItemForm {...props} defaults={defaults} />
}

function NewItemForm({
  defaults,
  initialName,
  initialBarcode,
  onCreate,
  onClose,
}: NewItemSheetProps & { defaults?: Partial<ItemFields> }): ReactNode {
  const t = useTranslate()
  const context = useServiceContext()
  const form = useSchemaForm({
    schema: itemFormSchema,
    defaultValues: buildItemFormInput({ ...defaults, name: initialName, barcode: initialBarcode }),
    async onSubmit({ openings: _openings, ...fields }) {
      const itemId = await createItem(context, fields)
      const item = await requireRecord(context.database, 'item', itemId)
      onClose()
      onCreate(item)
    },
  })

  return (
    <FormSheet
      form={form}
      title={t('items.newItem')}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <ItemMainFields form={form} />
      {initialBarcode !== undefined && (
        <DetailRow label={t('items.barcode')} value={initialBarcode} />
      )}
    </FormSheet>
  )
}
