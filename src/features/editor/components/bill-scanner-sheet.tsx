import { useState, type ReactNode } from 'react'

import { ListRow } from '@/components/data/list-row'
import { SheetRows } from '@/components/overlay/sheet-rows'
import { Button } from '@/components/ui/button'
import type { Item } from '@/db/schema'
import { calculateLineAmount } from '@/features/gst/document-totals'
import { ItemScannerSheet } from '@/features/scanner/components/item-scanner-sheet'
import { useTranslate } from '@/i18n/use-translate'
import { formatMoney } from '@/lib/number-format'

import { QuantityStepper } from './quantity-stepper'
import { TotalSummary } from './totals'
import { EditorContext, useEditor, useEditorState } from './use-editor'

interface BillScannerSheetProps {
  onItem(item: Item): void
  onClose(): void
}

/** The scanner, with the latest scanned line and the running total under it. */
export function BillScannerSheet({ onItem, onClose }: BillScannerSheetProps): ReactNode {
  const t = useTranslate()
  const editor = useEditor()
  const [itemId, setItemId] = useState<string>()
  const line = useEditorState(({ draft }) =>
    draft.lines.findLast((entry) => entry.itemId === itemId),
  )

  function acceptItem(item: Item): void {
    setItemId(item.id)
    onItem(item)
  }

  return (
    <ItemScannerSheet onItem={acceptItem} onClose={onClose}>
      {/* A sheet's children render in a portal, outside the editor's provider. */}
      <EditorContext value={editor}>
        {line && (
          <SheetRows>
            <ListRow
              title={line.description}
              subtitle={formatMoney(calculateLineAmount(line))}
              trailing={<QuantityStepper line={line} />}
            />
          </SheetRows>
        )}
        <TotalSummary />
      </EditorContext>
      <Button label={t('common.done')} onPress={onClose} />
    </ItemScannerSheet>
  )
}
