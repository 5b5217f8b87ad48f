import type { ReactNode } from 'react'

import { Row } from '@/components/layout/flex'
import { Button } from '@/components/ui/button'
import { useTranslate } from '@/i18n/use-translate'

import type { AfterSave } from './use-document-saving'

interface SaveButtonsProps {
  onSave(afterSave: AfterSave): unknown
  isDisabled?: boolean
}

/** The last row of a payment sheet. */
export function SaveButtons({ onSave, isDisabled }: SaveButtonsProps): ReactNode {
  const t = useTranslate()
  return (
    <Row align="stretch">
      <Button
        grow={1}
        variant="secondary"
        label={t('common.save')}
        isDisabled={isDisabled}
        onPress={() => onSave('view')}
      />
      <Button
        grow={1}
        icon="print-outline"
        label={t('editor.saveAndPrint')}
        isDisabled={isDisabled}
        onPress={() => onSave('print')}
      />
    </Row>
  )
}
