import type { ReactNode } from 'react'

import type { SchemaForm } from '@/components/form/use-schema-form'
import { Column, Row } from '@/components/layout/flex'
import { RowCard } from '@/components/ui/card'
import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import type { Item } from '@/db/schema'
import { usePermission } from '@/features/businesses/components/use-workspace'
import { useTranslate } from '@/i18n/use-translate'
import { spacing } from '@/theme/tokens'

import type { LabelFormValues } from '../labels/label-form'

interface LabelItemListProps {
  form: SchemaForm<LabelFormValues>
  items: readonly Item[]
}

export function LabelItemList({ form, items }: LabelItemListProps): ReactNode {
  const t = useTranslate()
  const canEditItems = usePermission('edit_items')
  const missingBarcodeText = t(
    canEditItems ? 'printing.labels.getsBarcode' : 'printing.labels.lacksBarcode',
  )
  return (
    <RowCard>
      {items.map((item, index) => (
        <Row
          key={item.id}
          align="flex-start"
          style={{ paddingLeft: spacing.lg, paddingVertical: spacing.md }}
        >
          <Column flex={3}>
            <Text variant="bodyMedium" numberOfLines={2}>
              {item.name}
            </Text>
            <Text variant="caption" numberOfLines={2}>
              {item.barcode ?? missingBarcodeText}
            </Text>
          </Column>
          <form.AppField name={`rows[${index}].count`}>
            {(field) => (
              <field.TextField
                flex={2}
                isLabelHidden
                kind="integer"
                label={t('printing.labels.countFor', { name: item.name })}
              />
            )}
          </form.AppField>
          <IconButton
            icon="close"
            color="mutedForeground"
            label={t('printing.labels.removeItem', { name: item.name })}
            onPress={() => form.removeFieldValue('rows', index)}
          />
        </Row>
      ))}
    </RowCard>
  )
}
