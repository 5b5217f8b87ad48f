import { delay } from 'es-toolkit'
import { useRef, useState, type ReactNode } from 'react'

import { confirmAction } from '@/components/overlay/dialog'
import { Sheet } from '@/components/overlay/sheet'
import { Button } from '@/components/ui/button'
import { ProgressBar } from '@/components/ui/progress-bar'
import { useServiceContext } from '@/features/businesses/components/use-workspace'
import { usePdfSharing } from '@/features/printing/components/use-pdf-sharing'
import { useAction, type Action } from '@/hooks/use-action'
import { useServices } from '@/hooks/use-services'
import { useTranslate } from '@/i18n/use-translate'

import type { ReportRequest, ShareAction } from '../report-types'

/** Reading the rows comes before the progress that an action reports, and writing the file after. */
const INITIAL_PROGRESS = 0.1
const REPORTED_PROGRESS_SHARE = 0.75

interface ReportSharing {
  sharing: Action<[ShareAction]>
  progressSheet: ReactNode
}

export function useReportSharing(request: ReportRequest): ReportSharing {
  const t = useTranslate()
  const context = useServiceContext()
  const { fileSharing } = useServices()
  const { sharePdf } = usePdfSharing()
  const [progress, setProgress] = useState<number | null>(null)
  const controllerRef = useRef<AbortController>(null)

  async function confirmWarnings(action: ShareAction): Promise<boolean> {
    const warnings = (await action.listWarnings?.(context, request)) ?? []
    if (warnings.length === 0) return true
    return confirmAction({
      title: t('reports.share.warningTitle'),
      message: warnings.join('\n\n'),
      confirmLabel: t('common.share'),
    })
  }

  const sharing = useAction(async (action: ShareAction) => {
    if (!(await confirmWarnings(action))) return
    controllerRef.current = new AbortController()
    const { signal } = controllerRef.current
    setProgress(INITIAL_PROGRESS)
    try {
      const content = await action.createContent(context, request, async (fraction) => {
        // The timer lets the screen draw, and rejects after a cancel.
        await delay(0, { signal })
        setProgress(INITIAL_PROGRESS + fraction * REPORTED_PROGRESS_SHARE)
      })
      await delay(0, { signal })
      await ('bytes' in content ? fileSharing.shareFile(content) : sharePdf(content))
    } catch (error) {
      if (!signal.aborted) throw error
    } finally {
      setProgress(null)
    }
  })

  function cancelSharing(): void {
    controllerRef.current?.abort()
    setProgress(null)
  }

  const progressSheet = progress !== null && (
    <Sheet title={t('reports.share.preparing')} onClose={cancelSharing}>
      <ProgressBar fraction={progress} label={t('reports.share.preparing')} />
      <Button variant="outline" label={t('common.cancel')} onPress={cancelSharing} />
    </Sheet>
  )
  return { sharing, progressSheet }
}
