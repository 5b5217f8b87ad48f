import { useEffect, useEffectEvent, useState, type ReactNode } from 'react'

import { MenuSheet } from '@/components/overlay/menu-sheet'
import { Button } from '@/components/ui/button'
import { useServiceContext } from '@/features/businesses/components/use-workspace'
import { useAction } from '@/hooks/use-action'
import { useIsLocked } from '@/hooks/use-is-locked'
import { useTranslate } from '@/i18n/use-translate'

import type { ModelLoader } from '../models/print-model'
import { printerSettings, type PrinterSettings } from '../printer-settings'
import { usePrintActions } from './use-print-actions'

interface PrintButtonProps {
  loadModel: ModelLoader
  grow?: number
  hasCopies?: boolean
  /** Called once. If it returns true, the receipt prints without a tap. */
  shouldPrintOnMount?(settings: PrinterSettings): boolean
}

export function PrintButton({
  loadModel,
  grow,
  hasCopies = false,
  shouldPrintOnMount,
}: PrintButtonProps): ReactNode {
  const t = useTranslate()
  const { database } = useServiceContext()
  const { receipt, a4, allCopies, isRunning } = usePrintActions(loadModel)
  const [isMenuOpen, setIsMenuOpen] = useState(false)

  const isLocked = useIsLocked()
  const automaticPrint = useAction(async () => {
    // A link can ask for this print while the app is locked.
    if (isLocked) return
    if (shouldPrintOnMount?.(await printerSettings.read(database))) await receipt.onPress()
  })
  const runAutomaticPrint = useEffectEvent(automaticPrint.run)
  useEffect(() => void runAutomaticPrint(), [])

  return (
    <>
      <Button
        grow={grow}
        variant="secondary"
        icon="print-outline"
        label={t('common.print')}
        isBusy={isRunning}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuSheet
          title={t('common.print')}
          actions={[receipt, a4, hasCopies && allCopies]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  )
}
