import type { ReactNode } from 'react'

import { confirmAction } from '@/components/overlay/dialog'
import { Sheet } from '@/components/overlay/sheet'
import { Button } from '@/components/ui/button'
import { ProgressBar } from '@/components/ui/progress-bar'
import { useServiceContext } from '@/features/businesses/components/use-workspace'
import { usePdfSharing } from '@/features/printing/components/use-pdf-sharing'
import { useAction, type Action } from '@/hooks/use-action'
import { useProgressTask } from '@/hooks/use-progress-task'
import { useServices } from '@/hooks/use-services'
import { useTranslate } from '@/i18n/use-translate'
import { scaleProgress } from '@/lib/progress'

import type { ReportRequest, ShareAction } from '../report-types'

/** Reading the rows comes before the progress that an action reports, and writing the file after. */
const ROWS_START_FRACTION = 0.1
const ROWS_END_FRACTION = 0.85

interface ReportSharing {
  sharing: Action<[ShareAction]>
  progressSheet: ReactNode
}

export function useReportSharing(request: ReportRequest): ReportSharing {
  const t = useTranslate()
  const context = useServiceContext()
  const { fileSharing } = useServices()
  const { sharePdf } = usePdfSharing()
  const task = useProgressTask()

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
    await task.run(async (reportProgress) => {
      const reportRowProgress = scaleProgress(
        reportProgress,
        ROWS_START_FRACTION,
        ROWS_END_FRACTION,
      )
      await reportRowProgress(0)
      const content = await action.createContent(context, request, reportRowProgress)
      await reportRowProgress(1)
      await ('bytes' in content ? fileSharing.shareFile(content) : sharePdf(content))
    })
  })

  const progressSheet = task.fraction !== null && (
    <Sheet title={t('reports.share.preparing')} onClose={task.cancel}>
      <ProgressBar fraction={task.fraction} label={t('reports.share.preparing')} />
      <Button variant="outline" label={t('common.cancel')} onPress={task.cancel} />
    </Sheet>
  )
  return { sharing, progressSheet }
}
