import { useState, type ReactNode } from 'react'

import { useFieldBinding } from '@/components/form/bound-fields'
import { TextField } from '@/components/form/text-field'
import { Notice } from '@/components/ui/notice'
import { ScanButton } from '@/features/scanner/components/scan-button'
import { ScannerSheet } from '@/features/scanner/components/scanner-sheet'
import { useLocalQuery } from '@/hooks/use-local-query'
import { useTranslate } from '@/i18n/use-translate'

import { findItemByBarcode } from '../item-repository'

/** Render inside the form's `barcode` field. `itemId` is undefined for a new item. */
export function BarcodeField({
  itemId,
  isSaved,
}: {
  itemId?: string
  isSaved: boolean
}): ReactNode {
  const t = useTranslate()
  const { onChange, ...binding } = useFieldBinding<string>()
  const [isScanning, setIsScanning] = useState(false)
  const { data: duplicate } = useLocalQuery(
    ['duplicateBarcode', binding.value, itemId],
    (context) => findItemByBarcode(context, binding.value, itemId),
  )

  function acceptCode(code: string): void {
    setIsScanning(false)
    onChange(code)
  }

  return (
    <>
      <TextField
        {...binding}
        kind="code"
        label={t('items.barcode')}
        onChangeText={onChange}
        trailing={<ScanButton onPress={() => setIsScanning(true)} />}
      />
      {/* Once saved, a new item would match itself while the screen closes. */}
      {duplicate && !isSaved && (
        <Notice message={t('items.duplicateBarcode', { name: duplicate.name })} />
      )}
      {isScanning && <ScannerSheet onScan={acceptCode} onClose={() => setIsScanning(false)} />}
    </>
  )
}
