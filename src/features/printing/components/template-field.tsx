import type { ReactNode } from 'react'

import { ChoiceField } from '@/components/form/choice-field'
import type { TemplateId } from '@/db/schema'
import { useTranslate } from '@/i18n/use-translate'

import { TEMPLATE_IDS } from '../templates/template-page'

interface TemplateFieldProps {
  value: TemplateId
  onChange(templateId: TemplateId): void
}

export function TemplateField({ value, onChange }: TemplateFieldProps): ReactNode {
  const t = useTranslate()
  const options = TEMPLATE_IDS.map((id) => ({ value: id, label: t(`printing.template.${id}`) }))
  return (
    <ChoiceField
      label={t('printing.template.label')}
      options={options}
      value={value}
      onChange={onChange}
    />
  )
}
