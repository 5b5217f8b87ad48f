import type { ReactNode } from 'react'

import { IconButton } from '@/components/ui/icon-button'
import { useTranslate } from '@/i18n/use-translate'

export function ScanButton({ onPress }: { onPress(): void }): ReactNode {
  const t = useTranslate()
  return (
    <IconButton
      icon="barcode-outline"
      label={t('scanner.title')}
      color="primary"
      onPress={onPress}
    />
  )
}
