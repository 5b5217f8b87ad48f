import { useState, type ReactNode } from 'react'

import { Notice } from '@/components/ui/notice'
import type { Item } from '@/db/schema'
import { useServiceContext } from '@/features/businesses/components/use-workspace'
import { NewItemSheet } from '@/features/items/components/new-item-sheet'
import { findItemByBarcode } from '@/features/items/item-repository'
import { useFeedback } from '@/hooks/use-feedback'
import { useTranslate } from '@/i18n/use-translate'

import { ScannerSheet } from './scanner-sheet'

interface ItemScannerSheetProps {
  /** Called for each scanned item, and for one created from an unknown code. */
  onItem(item: Item): void
  onClose(): void
  children?: ReactNode
}

export function ItemScannerSheet({ onItem, onClose, children }: ItemScannerSheetProps): ReactNode {
  const t = useTranslate()
  const context = useServiceContext()
  const { showError } = useFeedback()
  // Later scans leave this notice in place, so that a missed item is noticed.
  const [unknownCode, setUnknownCode] = useState<string>()
  const [isCreating, setIsCreating] = useState(false)

  function acceptNewItem(item: Item): void {
    setUnknownCode(undefined)
    onItem(item)
  }

  async function lookUpCode(code: string): Promise<void> {
    const item = await findItemByBarcode(context, code)
    if (item) onItem(item)
    else setUnknownCode(code)
  }

  return (
    <>
      <ScannerSheet
        isPaused={isCreating}
        onScan={(code) => lookUpCode(code).catch(showError)}
        onClose={onClose}
      >
        {unknownCode !== undefined && (
          <Notice
            message={t('scanner.unknownCode', { code: unknownCode })}
            action={{ label: t('items.newItem'), onPress: () => setIsCreating(true) }}
          />
        )}
        {children}
      </ScannerSheet>
      {isCreating && (
        <NewItemSheet
          initialBarcode={unknownCode}
          onCreate={acceptNewItem}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  )
}
