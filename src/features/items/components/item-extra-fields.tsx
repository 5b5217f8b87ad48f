import { useStore } from '@tanstack/react-form'
import type { ReactNode } from 'react'

import { CollapsibleSection } from '@/components/form/collapsible-section'
import { Row } from '@/components/layout/flex'
import { useWorkspace } from '@/features/businesses/components/use-workspace'
import { ImageField } from '@/features/images/components/image-field'
import { useTranslate } from '@/i18n/use-translate'

import { CategoryField } from './category-field'
import type { ItemFormProps } from './item-main-fields'

export function ItemExtraFields({ form }: ItemFormProps): ReactNode {
  const t = useTranslate()
  const { business } = useWorkspace()
  const isService = useStore(form.store, (state) => state.values.isService)
  const imageHash = useStore(form.store, (state) => state.values.imageHash)
  return (
    <CollapsibleSection title={t('common.moreDetails')} summary={t('items.moreDetails')}>
      <Row gap="md" align="flex-start">
        <form.AppField name="hsnSac">
          {(field) => (
            <field.TextField
              kind="integer"
              label={t(isService ? 'items.sac' : 'items.hsn')}
              flex={1}
            />
          )}
        </form.AppField>
        <form.AppField name="mrpPaise">
          {(field) => <field.TextField kind="money" label={t('items.mrp')} flex={1} />}
        </form.AppField>
      </Row>
      <form.AppField name="sku">
        {(field) => <field.TextField kind="code" label={t('items.sku')} />}
      </form.AppField>
      <form.AppField name="category">{() => <CategoryField />}</form.AppField>
      <form.AppField name="imageHash">
        {(field) => (
          <ImageField
            label={t('items.photo')}
            businessId={business.id}
            value={imageHash}
            onChange={field.handleChange}
          />
        )}
      </form.AppField>
    </CollapsibleSection>
  )
}
