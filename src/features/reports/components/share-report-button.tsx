import { delay } from 'es-toolkit'
import { useRef, useState, type ReactNode } from 'react'

import { MenuSheet } from '@/components/overlay/menu-sheet'
import { Sheet } from '@/components/overlay/sheet'
import { Button } from '@/components/ui/button'
import { IconButton } from '@/components/ui/icon-button'
import { ProgressBar } from '@/components/ui/progress-bar'
import { useServiceContext } from '@/features/businesses/components/use-workspace'
import { usePdfSharing } from '@/features/printing/components/use-pdf-sharing'
import { useAction } from '@/hooks/use-action'
import { useServices } from '@/hooks/use-services'
import { useTranslate } from '@/i18n/use-translate'

import type { ReportRequest, ShareAction } from '../report-types'
import { PDF_SHARE_ACTION } from '../sharing/report-page'
import { EXCEL_SHARE_ACTION } from '../sharing/report-sheet'

/** Reading the rows comes before the progress that an action reports, and writing the file after. */
const INITIAL_PROGRESS = 0.1
const REPORTED_PROGRESS_SHARE = 0.75

export function ShareReportButton({ request }: { request: ReportRequest }): ReactNode {
  const t = useTranslate()
  const context = useServiceContext()
  const { fileSharing } = useServices()
  const { sharePdf } = usePdfSharing()
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  const [progress, setProgress] = useState<number | null>(null)
  const controllerRef = useRef<AbortController>(null)

  const sharing = useAction(async (action: ShareAction) => {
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

  const actions = [
    PDF_SHARE_ACTION,
    EXCEL_SHARE_ACTION,
    ...(request.report.extraShareActions ?? []),
  ]
  return (
    <>
      <IconButton
        icon="share-social-outline"
        label={t('common.share')}
        isDisabled={sharing.isRunning}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuSheet
          title={t('common.share')}
          actions={actions.map((action) => ({
            label: t(action.labelKey),
            icon: action.icon,
            onPress: () => sharing.run(action),
          }))}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {progress !== null && (
        <Sheet title={t('reports.share.preparing')} onClose={cancelSharing}>
          <ProgressBar fraction={progress} label={t('reports.share.preparing')} />
          <Button variant="outline" label={t('common.cancel')} onPress={cancelSharing} />
        </Sheet>
      )}
    </>
  )
}
