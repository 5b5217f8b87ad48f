import type { ReactNode } from 'react'

import { Sheet } from '@/components/overlay/sheet'
import { UpiQr } from '@/features/printing/components/upi-qr'
import { useTranslate } from '@/i18n/use-translate'
import { formatMoneyShort } from '@/lib/number-format'

import { SaveButtons } from './save-buttons'
import type { AfterSave } from './use-document-saving'

interface UpiSheetProps {
  amountPaise: number
  onSave(afterSave: AfterSave): unknown
  onClose(): void
}

export function UpiSheet({ amountPaise, onSave, onClose }: UpiSheetProps): ReactNode {
  const t = useTranslate()
  return (
    <Sheet
      title={t('editor.payment.title.in', { amount: formatMoneyShort(amountPaise) })}
      onClose={onClose}
    >
      <UpiQr amountPaise={amountPaise} />
      <SaveButtons onSave={onSave} />
    </Sheet>
  )
}
