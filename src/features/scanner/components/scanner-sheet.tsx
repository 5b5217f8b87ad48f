import { useState, type ReactNode } from 'react'

import { Sheet } from '@/components/overlay/sheet'
import { Notice } from '@/components/ui/notice'
import { useServices } from '@/hooks/use-services'
import { useTranslate } from '@/i18n/use-translate'
import type { CameraProblem } from '@/platform/barcode-camera'

import { normalizeBarcode } from '../barcodes'
import { createRepeatFilter } from '../repeat-filter'
import { TypedCodeField } from './typed-code-field'
import { Viewfinder } from './viewfinder'

interface ScannerSheetProps {
  onScan(code: string): void
  onClose(): void
  /** Ignores codes, for example while another sheet is above this one. */
  isPaused?: boolean
  /** Shown under the viewfinder, such as the lines scanned so far. */
  children?: ReactNode
}

/** Stays open between scans. */
export function ScannerSheet({
  onScan,
  onClose,
  isPaused = false,
  children,
}: ScannerSheetProps): ReactNode {
  const t = useTranslate()
  const { haptics, links } = useServices()
  const [problem, setProblem] = useState<CameraProblem | null>(null)
  const [isNewInView] = useState(createRepeatFilter)

  function acceptCode(text: string): void {
    const code = normalizeBarcode(text)
    if (isPaused || code === '') return
    haptics.signalSuccess()
    onScan(code)
  }

  function handleCameraCode(code: string): void {
    if (isNewInView(code, performance.now())) acceptCode(code)
  }

  return (
    <Sheet title={t('scanner.title')} onClose={onClose}>
      <Viewfinder
        isHidden={problem !== null}
        onCode={handleCameraCode}
        onProblemChange={setProblem}
      />
      {problem === 'unavailable' && <Notice message={t('scanner.unavailable')} />}
      {problem === 'denied' && (
        <Notice
          message={t('scanner.denied')}
          action={{ label: t('common.openSettings'), onPress: links.openAppSettings }}
        />
      )}
      {/* A remount focuses the field again, and Android opens the keyboard only on a new focus. */}
      <TypedCodeField
        key={`${problem}:${isPaused}`}
        onSubmit={acceptCode}
        autoFocus={!isPaused}
        opensKeyboard={problem !== null}
      />
      {children}
    </Sheet>
  )
}
