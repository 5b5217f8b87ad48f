import { useEffect, useEffectEvent, useState, type ReactNode } from 'react'

import type { BarcodeCameraProps, CameraProblem } from '@/platform/barcode-camera'
import { fontFamilies } from '@/theme/tokens'

import { readPreviewSetting } from './preview-storage'

const FRAME_INTERVAL_MS = 33
const PRESENTATION_DURATION_MS = 300

/**
 * Type a code into the viewfinder and press Enter: it is reported on every frame for a moment, as a
 * camera would. The preview setting `camera` is `denied` or `unavailable`.
 */
export function BarcodeCamera({
  isTorchOn,
  onCode,
  onProblemChange,
}: BarcodeCameraProps): ReactNode {
  const [presentation, setPresentation] = useState<{ code: string } | null>(null)
  const reportCode = useEffectEvent(onCode)
  const reportProblem = useEffectEvent(onProblemChange)

  useEffect(() => {
    reportProblem(readPreviewSetting('camera') as CameraProblem | null)
  }, [])

  useEffect(() => {
    if (!presentation) return
    reportCode(presentation.code)
    const frameTimer = setInterval(() => reportCode(presentation.code), FRAME_INTERVAL_MS)
    const endTimer = setTimeout(() => setPresentation(null), PRESENTATION_DURATION_MS)
    return () => {
      clearInterval(frameTimer)
      clearTimeout(endTimer)
    }
  }, [presentation])

  return (
    <input
      aria-label="Show a code to the camera"
      aria-busy={presentation !== null}
      placeholder="Preview: type a code, press Enter"
      onKeyDown={({ key, currentTarget }) => {
        if (key !== 'Enter') return
        setPresentation({ code: currentTarget.value })
        currentTarget.value = ''
      }}
      style={{
        flex: 1,
        border: 0,
        outline: 0,
        color: 'white',
        background: isTorchOn ? '#3a3a32' : 'black',
        textAlign: 'center',
        font: `13px ${fontFamilies.regular}`,
      }}
    />
  )
}
